import { buildAppRule, GAME, LAUNCHER, NOTES, PREMIUM, VIDEO } from '../../../test/fixtures';
import { startApp, startAppWithOverlay } from '../../../test/runtimeHarness';

const isVisible = ({ phone }) => phone.state.overlay?.isControlsVisible ?? false;
const startWithSmartSettings = (smartSettings) =>
  startAppWithOverlay({}, { records: { ...PREMIUM, smartSettings } });

describe('auto-hide', () => {
  test('is off by default', async () => {
    const app = await startWithSmartSettings({});
    await app.phone.setForegroundApp(GAME);
    expect(isVisible(app)).toBe(true);
  });

  test('hides the overlay in a game', async () => {
    const app = await startWithSmartSettings({ hideInGames: true });
    await app.phone.setForegroundApp(GAME);
    expect(isVisible(app)).toBe(false);
  });

  test('hides the overlay after 1 s of full-screen video', async () => {
    const app = await startWithSmartSettings({ hideInVideo: true });
    await app.phone.setForegroundApp(VIDEO);
    await app.phone.advanceTime(999);
    const wasVisible = isVisible(app);
    await app.phone.advanceTime(1);
    expect([wasVisible, isVisible(app)]).toEqual([true, false]);
  });

  test('ends at once when the video is left', async () => {
    const app = await startWithSmartSettings({ hideInVideo: true });
    await app.phone.setForegroundApp(VIDEO);
    await app.phone.advanceTime(1000);
    await app.phone.setForegroundApp(LAUNCHER);
    expect(isVisible(app)).toBe(true);
  });

  test('by an app rule ends when accessibility is turned off', async () => {
    const app = await startAppWithOverlay(
      {},
      { records: { appRules: [buildAppRule({ hide: true })] } },
    );
    await app.phone.setForegroundApp(NOTES);
    await app.phone.setPermission('accessibility', false);
    expect(isVisible(app)).toBe(true);
  });
});

describe('a revoked overlay permission', () => {
  async function revokePermission() {
    const app = await startAppWithOverlay();
    await app.phone.setPermission('overlay', false);
    return app;
  }

  test('stops the overlay', async () => {
    expect((await revokePermission()).phone.state.overlay).toBeNull();
  });

  test('is notified once, also across a restart', async () => {
    const app = await revokePermission();
    await app.restartProcess();
    expect([app.getNotificationIds(), app.phone.state.callCounts.postNotification]).toEqual([
      ['overlayRevoked'],
      1,
    ]);
  });

  test('is undone by a new grant', async () => {
    const app = await revokePermission();
    await app.phone.setPermission('overlay', true);
    expect([isVisible(app), app.getNotificationIds()]).toEqual([true, []]);
  });
});

test('switching on before the first grant is not reported as a revocation', async () => {
  const app = await startApp({ permissions: { overlay: false } });
  await app.updateRecord('overlayConfig', { enabled: true });
  expect(app.getNotificationIds()).toEqual([]);
});

test('the dim layer does not depend on the master switch', async () => {
  const { phone } = await startApp({
    records: { ...PREMIUM, extrasSettings: { extraDimPct: 60 } },
  });
  expect(phone.state).toMatchObject({ overlay: null, dimPct: 60 });
});
