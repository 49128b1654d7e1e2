import { buildAppRule, LAUNCHER, NOTES, VIDEO } from '../../../test/fixtures';
import { startApp } from '../../../test/runtimeHarness';

const USER_BRIGHTNESS = { level: 120, isAutomatic: true };

async function openAppWithRule(options = {}) {
  const appRules = [
    buildAppRule({ brightnessPct: 100 }),
    buildAppRule({ packageName: VIDEO, brightnessPct: 0 }),
  ];
  const app = await startApp({ ...options, records: { appRules } });
  await app.phone.setForegroundApp(NOTES);
  return app;
}

test('an app rule sets a manual brightness', async () => {
  expect((await openAppWithRule()).phone.state.brightness).toMatchObject({
    level: 255,
    isAutomatic: false,
  });
});

test("leaving a second app with a rule restores the user's level and mode", async () => {
  const { phone } = await openAppWithRule();
  await phone.setForegroundApp(VIDEO);
  await phone.setForegroundApp(LAUNCHER);
  expect(phone.state.brightness).toMatchObject(USER_BRIGHTNESS);
});

test('the brightness is restored after a process death', async () => {
  const app = await openAppWithRule();
  app.killProcess();
  await app.phone.setForegroundApp(LAUNCHER);
  await app.startProcess();
  expect(app.phone.state.brightness).toMatchObject(USER_BRIGHTNESS);
});

test('0% never turns the backlight off', async () => {
  const { phone } = await openAppWithRule();
  await phone.setForegroundApp(VIDEO);
  expect(phone.state.brightness.level).toBe(1);
});

test('a rule applies when its permission is granted', async () => {
  const { phone } = await openAppWithRule({ permissions: { writeSettings: false } });
  await phone.setPermission('writeSettings', true);
  expect(phone.state.brightness.level).toBe(255);
});
