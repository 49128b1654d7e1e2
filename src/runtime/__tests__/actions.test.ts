import { PREMIUM } from '../../../test/fixtures';
import { startAppWithOverlay } from '../../../test/runtimeHarness';

const NO_ACCESSIBILITY = { permissions: { accessibility: false } };

test.each(['lock', 'powerMenu', 'back', 'home', 'recents', 'notifications'])(
  '%s runs the accessibility action',
  async (action) => {
    const app = await startAppWithOverlay();
    await app.runAction(action);
    expect(app.phone.state.globalActions).toEqual([action]);
  },
);

test.each(['power', 'lock', 'powerMenu', 'screenshot', 'back', 'home', 'recents', 'notifications'])(
  '%s asks for accessibility when it is off',
  async (action) => {
    const app = await startAppWithOverlay({}, NO_ACCESSIBILITY);
    await app.runAction(action);
    expect(app.getMessage()).toEqual({ kind: 'accessibilityRequired' });
  },
);

test('the volume works without accessibility', async () => {
  const app = await startAppWithOverlay({}, NO_ACCESSIBILITY);
  await app.runAction('volDown');
  expect(app.getMediaIndex()).toBe(6);
});

test('a refused global action shows why', async () => {
  const app = await startAppWithOverlay();
  app.phone.state.faults.refusesGlobalActions = true;
  await app.runAction('back');
  expect(app.getMessage()).toEqual({ kind: 'actionRefused' });
});

describe('a screenshot', () => {
  async function startCapture() {
    const app = await startAppWithOverlay(
      {},
      { records: { ...PREMIUM, extrasSettings: { extraDimPct: 50 } } },
    );
    await app.runAction('screenshot');
    await app.phone.advanceTime(250);
    return app;
  }

  test('is taken without the buttons and the dim layer', async () => {
    expect((await startCapture()).phone.state).toMatchObject({
      globalActions: ['screenshot'],
      overlay: { isControlsVisible: false },
      dimPct: 0,
    });
  });

  test('brings both back', async () => {
    const { phone } = await startCapture();
    await phone.advanceTime(1000);
    expect(phone.state).toMatchObject({ overlay: { isControlsVisible: true }, dimPct: 50 });
  });
});

test('flashlight turns the torch on', async () => {
  const app = await startAppWithOverlay();
  await app.runAction('flashlight');
  expect(app.phone.state.isFlashlightOn).toBe(true);
});

test.each([
  ['busy', 'flashlightBusy'],
  ['missing', 'flashlightMissing'],
])('a %s flashlight shows why', async (fault, kind) => {
  const app = await startAppWithOverlay();
  app.phone.state.faults.flashlight = fault;
  await app.runAction('flashlight');
  expect(app.getMessage()).toEqual({ kind });
});

test('vibrate switches the ringer with a pulse', async () => {
  const app = await startAppWithOverlay();
  await app.runAction('vibrate');
  expect([app.phone.state.isVibrateOn, app.pulseCount]).toEqual([true, 1]);
});

test('openPanel works with the edge buttons', async () => {
  const app = await startAppWithOverlay({ mode: 'edge' });
  await app.runAction('openPanel');
  expect(app.getState().popover.view).toBe('panel');
});
