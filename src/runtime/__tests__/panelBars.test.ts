import { flushPromises } from '../../../dev/fakes/clock';
import { buildChildLimit, PREMIUM } from '../../../test/fixtures';
import { startAppWithOverlay } from '../../../test/runtimeHarness';
import { selectBarValue } from '../panelBars';

async function startWithPanel({ records = {}, ...options } = {}) {
  const app = await startAppWithOverlay(
    { mode: 'bubble' },
    { ...options, records: { ...PREMIUM, ...records } },
  );
  await app.tapKey('bubble');
  return app;
}

async function dragBar(app, barId, fromPct, toPct) {
  for (let pct = fromPct; pct < toPct; pct++) {
    app.runtime.panelBars.setBarValue(barId, pct, false);
    await app.phone.advanceTime(4);
  }
  app.runtime.panelBars.setBarValue(barId, toPct, true);
  await flushPromises();
}

test.each([
  ['media', 100, { indices: { speaker: 15 } }],
  ['calls', 0, { indices: { call: 1 } }],
  ['notifications', 100, { indices: { notification: 7 } }],
  ['boost', 150, { boostPct: 150 }],
  ['brightness', 100, { brightness: { level: 255, isAutomatic: false } }],
  ['dimming', 80, { dimPct: 80 }],
])('the %s bar reaches the device', async (barId, pct, expectedState) => {
  const app = await startWithPanel();
  app.runtime.panelBars.setBarValue(barId, pct, true);
  expect(app.phone.state).toMatchObject(expectedState);
});

test('a drag writes the volume only when the index changes', async () => {
  const app = await startWithPanel({ mediaIndex: 0 });
  await dragBar(app, 'media', 0, 100);
  expect(app.phone.state.volumeWrites).toHaveLength(15);
});

test.each([
  ['boost', 100, 180],
  ['dimming', 0, 80],
])('a drag of the %s bar writes to storage once', async (barId, fromPct, toPct) => {
  const app = await startWithPanel();
  app.storage.state.writeCount = 0;
  await dragBar(app, barId, fromPct, toPct);
  expect(app.storage.state.writeCount).toBe(1);
});

test("a screen reader's step changes a bar with few indices", async () => {
  const app = await startWithPanel();
  app.runtime.panelBars.stepBarValue('calls', -1);
  expect(app.phone.getVolume('call').index).toBe(3);
});

describe('under Do Not Disturb', () => {
  async function dragNotificationsBar() {
    const app = await startWithPanel();
    app.phone.state.faults.isDoNotDisturbOn = true;
    await dragBar(app, 'notifications', 90, 100);
    return app;
  }

  test('the Notifications bar keeps the real value and explains', async () => {
    const app = await dragNotificationsBar();
    expect([selectBarValue(app.getState(), 'notifications'), app.getMessage()]).toEqual([
      71,
      { kind: 'ringRefused' },
    ]);
  });

  test('the media volume still changes', async () => {
    const app = await dragNotificationsBar();
    await app.runAction('volUp');
    expect(app.getMediaIndex()).toBe(8);
  });
});

test('the Brightness bar asks for its permission at first use', async () => {
  const app = await startWithPanel({ permissions: { writeSettings: false } });
  await dragBar(app, 'brightness', 20, 30);
  expect(app.getMessage()).toEqual({ kind: 'brightnessPermissionRequired' });
});

test('an ignored brightness write shows why', async () => {
  const app = await startWithPanel();
  app.phone.state.faults.ignoresBrightnessWrites = true;
  await dragBar(app, 'brightness', 20, 30);
  expect(app.getMessage()).toEqual({ kind: 'brightnessRefused' });
});

test('a refused boost returns to 100% and explains', async () => {
  const app = await startWithPanel();
  app.phone.state.faults.refusesBoost = true;
  await dragBar(app, 'boost', 100, 150);
  expect([selectBarValue(app.getState(), 'boost'), app.getMessage()]).toEqual([
    100,
    { kind: 'boostRefused' },
  ]);
});

test('the Boost bar explains the child limit', async () => {
  const app = await startWithPanel({ records: { hearingSettings: buildChildLimit() } });
  await dragBar(app, 'boost', 100, 150);
  expect(app.getMessage()).toEqual({ kind: 'boostLimited' });
});
