import { startAppWithOverlay } from '../../../test/runtimeHarness';

/** The display is 390 by 844, and the group is 48 by 160. */
const RIGHT_DOCK_X = 338;
const LEFT_DOCK_X = 4;
const RIGHT_TUCKED_X = 390 - 0.3 * 48;
const LANDSCAPE = {
  width: 844,
  height: 390,
  insetTop: 24,
  insetRight: 48,
  insetBottom: 0,
  insetLeft: 0,
};

const getConfig = (app) => app.getState().records.overlayConfig;

describe('a drag', () => {
  test('leaves the group where it is released', async () => {
    const app = await startAppWithOverlay();
    const { y } = app.motion.position;
    await app.dragKey('power', { x: -150, y: 100 });
    expect(app.motion.position).toEqual({
      x: expect.closeTo(RIGHT_DOCK_X - 150, 0),
      y: expect.closeTo(y + 100, 0),
    });
  });

  test('runs no action', async () => {
    const app = await startAppWithOverlay();
    await app.dragKey('power', { y: 100 });
    expect(app.phone.state.globalActions).toEqual([]);
  });

  test('writes to storage once, on release', async () => {
    const app = await startAppWithOverlay();
    app.storage.state.writeCount = 0;
    app.pressKey('power');
    for (let step = 1; step <= 100; step++) {
      app.moveFinger({ x: -step, y: step });
      await app.phone.advanceTime(20);
    }
    const countBeforeRelease = app.storage.state.writeCount;
    await app.releaseKey();
    expect([countBeforeRelease, app.storage.state.writeCount]).toEqual([0, 1]);
  });

  test('docks within 24 dp of a side', async () => {
    const app = await startAppWithOverlay();
    await app.dragKey('power', { x: 22 - RIGHT_DOCK_X });
    expect(app.motion.position.x).toBe(LEFT_DOCK_X);
  });

  test('docks at the side it is flung toward, with the release velocity', async () => {
    const app = await startAppWithOverlay();
    await app.dragKey('power', { x: -60 }, { x: -2000, y: 0 });
    expect(app.motion).toMatchObject({
      position: { x: LEFT_DOCK_X },
      springVelocity: { x: -2000 },
    });
  });

  test('is no fling if the finger rested before its release', async () => {
    const app = await startAppWithOverlay();
    app.pressKey('power');
    app.moveFinger({ x: -60, y: 0 });
    await app.phone.advanceTime(200);
    await app.releaseKey({ x: -2000, y: 0 });
    expect(getConfig(app).edge).toBe('right');
  });

  test('is kept across a restart', async () => {
    const app = await startAppWithOverlay();
    await app.dragKey('power', { x: -250, y: 120 });
    const { position } = app.motion;
    await app.restartProcess();
    expect(app.motion.position).toEqual(position);
  });

  test.each([
    ['a rotation', (phone) => phone.setState({ display: LANDSCAPE })],
    ['a revoked permission', (phone) => phone.setPermission('overlay', false)],
  ])('is dropped by %s', async (_, interruptDrag) => {
    const app = await startAppWithOverlay();
    const config = getConfig(app);
    app.pressKey('power');
    app.moveFinger({ x: -100, y: 300 });
    await interruptDrag(app.phone);
    await app.releaseKey();
    expect(app.getState()).toMatchObject({ isDragging: false, records: { overlayConfig: config } });
  });
});

describe('tucking', () => {
  test('follows a release with 30% behind the edge', async () => {
    const app = await startAppWithOverlay();
    await app.dragKey('power', { x: 19 });
    expect(app.motion.position.x).toBe(RIGHT_TUCKED_X);
  });

  test('does not follow a release with less behind the edge', async () => {
    const app = await startAppWithOverlay();
    await app.dragKey('power', { x: 18 });
    expect(app.motion.position.x).toBe(RIGHT_DOCK_X);
  });

  test('ends with a release away from both edges', async () => {
    const app = await startAppWithOverlay({ tucked: true });
    await app.dragKey('power', { x: -150 });
    expect(getConfig(app).tucked).toBe(false);
  });

  test('makes a tap slide the group out and run no action', async () => {
    const app = await startAppWithOverlay({ tucked: true });
    await app.tapKey('power');
    expect([app.motion.position.x, app.phone.state.globalActions]).toEqual([RIGHT_DOCK_X, []]);
  });

  test('returns after the idle timeout', async () => {
    const app = await startAppWithOverlay({ tucked: true });
    await app.tapKey('power');
    await app.phone.advanceTime(3000);
    expect(app.motion.position.x).toBe(RIGHT_TUCKED_X);
  });

  test('waits for the end of a touch', async () => {
    const app = await startAppWithOverlay({ tucked: true });
    await app.tapKey('volDown');
    app.pressKey('volDown');
    await app.phone.advanceTime(10_000);
    await app.releaseKey();
    expect(app.motion.position.x).toBe(RIGHT_DOCK_X);
  });

  test('does not return with the timeout "never"', async () => {
    const app = await startAppWithOverlay({ tucked: true, hideAfterSec: null });
    await app.tapKey('power');
    await app.phone.advanceTime(60_000);
    expect(app.motion.position.x).toBe(RIGHT_DOCK_X);
  });

  test('leaves no timer running', async () => {
    const app = await startAppWithOverlay({ tucked: true });
    await app.tapKey('volUp');
    await app.tapKey('volUp');
    await app.phone.advanceTime(4000);
    expect(app.phone.clock.getTimerCount()).toBe(0);
  });
});

describe('the keyboard', () => {
  test('lifts a covered group to 8 dp above it', async () => {
    const app = await startAppWithOverlay({ posY: 1000 });
    await app.phone.setKeyboardHeight(300);
    expect(app.motion.position.y).toBe(844 - 300 - 8 - 160);
  });

  test('lifts a tucked group and leaves it tucked', async () => {
    const app = await startAppWithOverlay({ posY: 1000, tucked: true });
    await app.phone.setKeyboardHeight(300);
    expect(app.motion.position).toEqual({ x: RIGHT_TUCKED_X, y: 376 });
  });

  test.each([
    ['a group that it does not cover', { posY: 0 }],
    ['a group with avoidKeyboard off', { posY: 1000, avoidKeyboard: false }],
  ])('does not move %s', async (_, overlayConfig) => {
    const app = await startAppWithOverlay(overlayConfig);
    const { position } = app.motion;
    await app.phone.setKeyboardHeight(300);
    expect(app.motion.position).toEqual(position);
  });

  test('changes no stored position', async () => {
    const app = await startAppWithOverlay({ posY: 1000 });
    await app.phone.setKeyboardHeight(300);
    await app.tapKey('volUp');
    expect(getConfig(app).posY).toBe(1000);
  });
});

test('a rotation keeps the group docked inside the system bars', async () => {
  const app = await startAppWithOverlay({ posY: 1000 });
  await app.phone.setState({ display: LANDSCAPE });
  expect(app.motion.position).toEqual({ x: 844 - 48 - 4 - 48, y: 390 - 4 - 160 });
});

test('the default side follows the language', async () => {
  const app = await startAppWithOverlay();
  await app.updateRecord('appSettings', { language: 'ar' });
  expect(app.motion.position.x).toBe(LEFT_DOCK_X);
});

test('the side stops following the language after a drag', async () => {
  const app = await startAppWithOverlay();
  await app.dragKey('power', { y: 50 });
  await app.updateRecord('appSettings', { language: 'ar' });
  expect(app.motion.position.x).toBe(RIGHT_DOCK_X);
});
