import {
  buildAppRule,
  buildChildLimit,
  buildHeadphonesSchedule,
  buildSchedule,
  LAUNCHER,
  NOTES,
  PREMIUM,
} from '../../../test/fixtures';
import { startApp, startAppWithOverlay } from '../../../test/runtimeHarness';

test('the service is not required while nothing is on', async () => {
  expect((await startApp()).phone.state.service.isRequired).toBe(false);
});

test.each([
  ['the overlay', { overlayConfig: { enabled: true } }],
  ['a schedule', { schedules: [buildSchedule()] }],
  ['an app rule', { appRules: [buildAppRule({ hide: true })] }],
  ['the child limit', { hearingSettings: buildChildLimit() }],
  ['the hearing warning', PREMIUM],
])('the service is required for %s', async (_, records) => {
  expect((await startApp({ records })).phone.state.service.isRequired).toBe(true);
});

test('the service stays for the restore of an absent output', async () => {
  const app = await startApp({ records: { schedules: [buildHeadphonesSchedule()] } });
  await app.phone.setHeadphonesConnected(true);
  await app.phone.setHeadphonesConnected(false);
  await app.updateRecord('schedules', []);
  expect(app.phone.state.service.isRequired).toBe(true);
});

test("the service's text follows the language", async () => {
  const app = await startAppWithOverlay();
  await app.updateRecord('appSettings', { language: 'ar' });
  expect(app.phone.state.service.volumeUpLabel).toBe('رفع الصوت');
});

test.each([
  ['volUp', { indices: { speaker: 8 } }],
  ['power', { globalActions: ['lock'] }],
])(
  "a free user's notification runs %s inside an app that hides the overlay",
  async (name, expectedState) => {
    const { phone } = await startAppWithOverlay(
      {},
      { records: { appRules: [buildAppRule({ hide: true })] } },
    );
    await phone.setForegroundApp(NOTES);
    await phone.sendCommand({ name, source: 'notification' });
    expect(phone.state).toMatchObject({ ...expectedState, foregroundPackage: NOTES });
  },
);

test('a message for a notification action is a toast', async () => {
  const { phone } = await startAppWithOverlay({}, { permissions: { accessibility: false } });
  await phone.sendCommand({ name: 'power', source: 'notification' });
  expect(phone.state.toasts).toEqual(['Enable accessibility to use this']);
});

test('one notification action clears the dimming', async () => {
  const { phone } = await startApp({
    records: { ...PREMIUM, extrasSettings: { extraDimPct: 80 } },
  });
  await phone.sendCommand({
    name: phone.state.notifications[0].actionCommand,
    source: 'notification',
  });
  expect(phone.state).toMatchObject({ dimPct: 0, notifications: [] });
});

test('a widget tap with no process runs once the process is up', async () => {
  const app = await startApp({ records: PREMIUM });
  app.killProcess();
  await app.phone.sendCommand({ name: 'volUp', source: 'widget' });
  await app.startProcess();
  expect(app.getMediaIndex()).toBe(8);
});

test('the widget obeys the child limit', async () => {
  const app = await startApp({ records: { ...PREMIUM, hearingSettings: buildChildLimit() } });
  await app.phone.sendCommand({ name: 'volUp', source: 'widget' });
  expect(app.getMediaIndex()).toBe(7);
});

test('the tile is the master switch', async () => {
  const { phone } = await startApp({ records: PREMIUM });
  await phone.sendCommand({ name: 'toggleOverlay', source: 'tile' });
  expect(phone.state).toMatchObject({
    overlay: { isControlsVisible: true },
    service: { isOverlayEnabled: true },
  });
});

test.each([
  ['widget', 'volUp'],
  ['tile', 'toggleOverlay'],
])('the %s opens the Paywall for a free user', async (source, name) => {
  const app = await startApp();
  await app.phone.setForegroundApp(LAUNCHER);
  await app.phone.sendCommand({ name, source });
  expect([app.getState().requestedScreen, app.phone.state.foregroundPackage]).toEqual([
    'Paywall',
    'app.azrar',
  ]);
});
