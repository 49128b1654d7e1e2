import { startAppWithOverlay } from '../../../test/runtimeHarness';

async function startWithPanel(overlayConfig = {}) {
  const app = await startAppWithOverlay({ mode: 'bubble', ...overlayConfig });
  await app.tapKey('bubble');
  return app;
}

test.each([
  ['the idle timeout', (app) => app.phone.advanceTime(3000)],
  ['an outside touch', (app) => app.phone.emitEvent('onOutsideTouch')],
  ['a second tap on the bubble', (app) => app.tapKey('bubble')],
  ['a drag of the bubble', (app) => app.dragKey('bubble', { y: 50 })],
  ['a shortcut that leaves the app', (app) => app.runAction('home')],
])('the panel closes on %s', async (_, closePanel) => {
  const app = await startWithPanel();
  await closePanel(app);
  expect(app.isPopoverOpen()).toBe(false);
});

test('the panel stays open while a finger is on it', async () => {
  const app = await startWithPanel();
  app.runtime.popover.beginTouch();
  await app.phone.advanceTime(60_000);
  expect(app.isPopoverOpen()).toBe(true);
});

test('each touch restarts the idle timeout', async () => {
  const app = await startAppWithOverlay();
  await app.tapKey('volUp');
  await app.phone.advanceTime(2000);
  await app.tapKey('volUp');
  await app.phone.advanceTime(2999);
  expect(app.isPopoverOpen()).toBe(true);
});

test('with the timeout "never", an outside touch closes the level bar', async () => {
  const app = await startAppWithOverlay({ hideAfterSec: null });
  await app.tapKey('volUp');
  await app.phone.emitEvent('onOutsideTouch');
  expect(app.isPopoverOpen()).toBe(false);
});

test('a message outlasts a 1 s timeout', async () => {
  const app = await startAppWithOverlay(
    { hideAfterSec: 1 },
    { permissions: { accessibility: false } },
  );
  await app.tapKey('power');
  await app.phone.advanceTime(4999);
  expect(app.getMessage()).not.toBeNull();
});

test('a change of the popover requests rendering', async () => {
  const app = await startAppWithOverlay();
  app.phone.state.callCounts.requestRendering = 0;
  await app.phone.sendCommand({ name: 'volUp', source: 'notification' });
  expect(app.phone.state.callCounts.requestRendering).toBeGreaterThan(0);
});
