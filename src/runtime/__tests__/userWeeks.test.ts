/** One simulated week for each kind of user, with restarts, lapses and time offline. */
import {
  buildAppRule,
  buildChildLimit,
  buildHeadphonesSchedule,
  buildSchedule,
  GAME,
  LAUNCHER,
  PREMIUM,
  VIDEO,
} from '../../../test/fixtures';
import { startApp, startAppWithOverlay } from '../../../test/runtimeHarness';

/** From Tuesday to Monday. */
const WEEK = [12, 13, 14, 15, 16, 17, 18].map((day) => `2027-01-${day}`);

/** Restarts the process at 03:00 each night, and returns what `runDay` returns for each day. */
async function runWeek(app, runDay) {
  const results = [];
  for (const date of WEEK) {
    const advanceToTime = (time) => app.advanceTo(`${date}T${time}:00`);
    await advanceToTime('03:00');
    await app.restartProcess();
    results.push(await runDay(advanceToTime, date));
  }
  return results;
}

const repeatForDays = (dayCount, value) => Array(dayCount).fill(value);

test('an owner with broken keys can change the volume and lock the phone every day', async () => {
  const app = await startAppWithOverlay(
    { tucked: true },
    { billingMode: 'offline', mediaIndex: 0 },
  );

  const results = await runWeek(app, async (advanceToTime) => {
    await advanceToTime('08:00');
    await app.phone.setState({ isScreenOn: true });
    await app.phone.setPermission('overlay', false);
    await app.phone.setPermission('overlay', true);
    for (const target of ['volUp', 'volUp', 'power']) await app.tapKey(target);
    return [app.getMediaIndex(), app.phone.state.isScreenOn];
  });

  expect(results).toEqual([1, 2, 3, 4, 5, 6, 7].map((index) => [index, false]));
});

test("a customizer's style and swipe work on the days of an ad pass, and wait in between", async () => {
  const gestureBindings = [{ target: 'volUp', gesture: 'swipeUp', action: 'home' }];
  const app = await startAppWithOverlay({ styleId: 'neon' }, { records: { gestureBindings } });
  app.ads.store.setState({ presetOutcome: 'completed' });

  const results = await runWeek(app, async (advanceToTime, date) => {
    await advanceToTime('09:00');
    if (date === WEEK[0] || date === WEEK[5]) await app.runtime.advertising.watchRewardedAd();
    await advanceToTime('12:00');
    await app.dragKey('volUp', { y: -30 });
    return [app.getState().settings.styleId, app.phone.state.globalActions.splice(0)];
  });

  const [withPass, withoutPass] = [
    ['neon', ['home']],
    ['classic', []],
  ];
  expect(results).toEqual([withPass, ...repeatForDays(4, withoutPass), withPass, withoutPass]);
});

test("a parent's limit holds against guessed PINs, clock changes and a lapse", async () => {
  const entitlement = { status: 'trial', expiresAt: '2027-01-14T00:00:00' };
  const app = await startApp({ records: { entitlement, hearingSettings: buildChildLimit() } });

  const results = await runWeek(app, async (advanceToTime, date) => {
    await advanceToTime('16:00');
    for (const pin of ['0000', '1111', '2222', '3333', '4444']) app.runtime.pinLock.verifyPin(pin);
    await app.phone.setTime(`${date}T18:00:00`);
    await app.phone.setHeadphonesConnected(!app.phone.getVolume('media').isHeadphones);
    await app.phone.setSystemVolume('media', 15);
    return [app.getMediaIndex(), app.runtime.pinLock.verifyPin('1234')];
  });

  expect(results).toEqual(repeatForDays(7, [7, false]));
});

test("a routine user's rules give the same levels every day, and rest at the weekend", async () => {
  const schedules = [
    buildSchedule(),
    buildSchedule({
      id: 'work',
      start: '09:00',
      end: '17:00',
      days: [1, 2, 3, 4, 5],
      action: 'mute',
    }),
    buildHeadphonesSchedule({ action: 'setVolume', volumePct: 40 }),
  ];
  const appRules = [buildAppRule({ packageName: VIDEO, volumePct: 80 })];
  const app = await startApp({ mediaIndex: 10, records: { ...PREMIUM, schedules, appRules } });
  const { phone } = app;

  const results = await runWeek(app, async (advanceToTime) => {
    const indices = [];
    for (const runEvent of [
      () => advanceToTime('06:00'),
      () => advanceToTime('08:00'),
      () => phone.setHeadphonesConnected(true),
      () => phone.setHeadphonesConnected(false),
      () => advanceToTime('12:00'),
      () => phone.setForegroundApp(VIDEO),
      () => phone.setForegroundApp(LAUNCHER),
      () => advanceToTime('18:00'),
    ]) {
      await runEvent();
      indices.push(app.getMediaIndex());
    }
    return indices;
  });

  const workday = [3, 10, 6, 10, 0, 12, 0, 10];
  const weekendDay = [3, 10, 6, 10, 10, 12, 10, 10];
  expect(results).toEqual([...repeatForDays(4, workday), weekendDay, weekendDay, workday]);
});

test("a buyer's premium features last through a week that is mostly offline", async () => {
  const app = await startAppWithOverlay({}, { records: { smartSettings: { hideInGames: true } } });
  await app.runtime.entitlement.purchase('monthly');
  await app.phone.setForegroundApp(GAME);

  const results = await runWeek(app, async (advanceToTime, date) => {
    app.billing.state.mode = date === WEEK.at(-1) ? 'succeed' : 'offline';
    await advanceToTime('23:00');
    return [app.getState().tier.kind, app.phone.state.overlay.isControlsVisible];
  });

  expect(results).toEqual([...repeatForDays(6, ['trial', false]), ['premium', false]]);
});
