import { NOTES, PREMIUM, buildAppRule } from '../../../test/fixtures';
import { startAppWithOverlay } from '../../../test/runtimeHarness';

function startWithBinding(binding, overlayConfig = {}) {
  const gestureBindings = [{ target: 'volUp', action: 'home', ...binding }];
  return startAppWithOverlay(overlayConfig, { records: { ...PREMIUM, gestureBindings } });
}

async function holdKey(app, target, durationMs) {
  app.pressKey(target);
  await app.phone.advanceTime(durationMs);
}

describe('a tap', () => {
  test('acts on release, with no delay', async () => {
    const app = await startAppWithOverlay();
    await app.tapKey('volUp');
    expect(app.getMediaIndex()).toBe(8);
  });

  test('may last up to 499 ms', async () => {
    const app = await startAppWithOverlay();
    await holdKey(app, 'power', 499);
    await app.releaseKey();
    expect(app.phone.state.globalActions).toEqual(['lock']);
  });

  test('waits 300 ms only where a double tap is bound', async () => {
    const app = await startWithBinding({ gesture: 'double' });
    await app.tapKey('volUp');
    await app.phone.advanceTime(299);
    const indexBeforeTimeout = app.getMediaIndex();
    await app.phone.advanceTime(1);
    expect([indexBeforeTimeout, app.getMediaIndex()]).toEqual([7, 8]);
  });

  test('that waits is not lost to a touch on another key', async () => {
    const app = await startWithBinding({ gesture: 'double' });
    await app.tapKey('volUp');
    app.pressKey('power');
    expect(app.getMediaIndex()).toBe(8);
  });
});

test('a double tap runs only its own action', async () => {
  const app = await startWithBinding({ gesture: 'double' });
  await app.tapKey('volUp');
  await app.tapKey('volUp');
  await app.phone.advanceTime(1000);
  expect(app.phone.state).toMatchObject({ globalActions: ['home'], volumeWrites: [] });
});

test("a free user's stored double tap does not delay the tap", async () => {
  const gestureBindings = [{ target: 'volUp', gesture: 'double', action: 'home' }];
  const app = await startAppWithOverlay({}, { records: { gestureBindings } });
  await app.tapKey('volUp');
  expect(app.getMediaIndex()).toBe(8);
});

describe('a hold', () => {
  test('repeats the volume every 150 ms after 500 ms', async () => {
    const app = await startAppWithOverlay();
    await holdKey(app, 'volUp', 800);
    await app.releaseKey();
    await app.phone.advanceTime(1000);
    expect(app.getMediaIndex()).toBe(10);
  });

  test('on power with 3 dp of drift opens the power menu once', async () => {
    const app = await startAppWithOverlay();
    app.pressKey('power');
    app.moveFinger({ x: 3, y: 0 });
    await app.phone.advanceTime(600);
    await app.releaseKey();
    expect(app.phone.state.globalActions).toEqual(['powerMenu']);
  });

  test('yields to a long-press binding', async () => {
    const app = await startWithBinding({ gesture: 'long' });
    await holdKey(app, 'volUp', 1000);
    expect(app.phone.state).toMatchObject({ globalActions: ['home'], volumeWrites: [] });
  });

  test('stops repeating when the finger moves past the slop', async () => {
    const app = await startAppWithOverlay();
    await holdKey(app, 'volUp', 500);
    app.moveFinger({ x: -40, y: 0 });
    await app.phone.advanceTime(1000);
    expect(app.getMediaIndex()).toBe(8);
  });

  test.each([
    ['the touch is canceled', (app) => app.controls.cancel()],
    ['the screen turns off', (app) => app.phone.setState({ isScreenOn: false })],
    ['an app rule hides the overlay', (app) => app.phone.setForegroundApp(NOTES)],
    ['the permission is revoked', (app) => app.phone.setPermission('overlay', false)],
  ])('stops repeating when %s', async (_, interruptTouch) => {
    const app = await startAppWithOverlay(
      {},
      { records: { appRules: [buildAppRule({ hide: true })] } },
    );
    await holdKey(app, 'volUp', 500);
    await interruptTouch(app);
    await app.phone.advanceTime(2000);
    expect(app.getMediaIndex()).toBe(8);
  });
});

describe('a vertical move with a swipe binding', () => {
  test('is a swipe if it is released within 300 ms', async () => {
    const app = await startWithBinding({ gesture: 'swipeUp' });
    const { position } = app.motion;
    await app.dragKey('volUp', { y: -30 });
    expect([app.phone.state.globalActions, app.motion.position]).toEqual([['home'], position]);
  });

  test('does nothing if it is shorter than 24 dp', async () => {
    const app = await startWithBinding({ gesture: 'swipeUp' });
    await app.dragKey('volUp', { y: -20 });
    expect(app.phone.state).toMatchObject({ globalActions: [], volumeWrites: [] });
  });

  test('becomes a drag after 300 ms', async () => {
    const app = await startWithBinding({ gesture: 'swipeUp' });
    const { y } = app.motion.position;
    app.pressKey('volUp');
    app.moveFinger({ x: 0, y: -30 });
    await app.phone.advanceTime(300);
    expect(app.motion.position.y).toBe(y - 30);
  });

  test('drags at once in the unbound direction', async () => {
    const app = await startWithBinding({ gesture: 'swipeUp' });
    const { y } = app.motion.position;
    app.pressKey('volUp');
    app.moveFinger({ x: 0, y: 30 });
    expect(app.motion.position.y).toBe(y + 30);
  });
});

test('a canceled inward swipe on tucked keys runs nothing and saves nothing', async () => {
  const app = await startWithBinding({ gesture: 'swipeUp' }, { tucked: true });
  const { position } = app.motion;
  const { writeCount } = app.storage.state;

  app.pressKey('volUp');
  app.moveFinger({ x: -60, y: -10 });
  app.controls.cancel();
  await app.phone.advanceTime(2000);

  expect({ ...app.phone.state, ...app.storage.state, ...app.motion }).toMatchObject({
    globalActions: [],
    volumeWrites: [],
    writeCount,
    position,
  });
});
