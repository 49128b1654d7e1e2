import { flushPromises } from '../../../dev/fakes/clock';
import { AZRAR, buildAppRule, buildSchedule, LAUNCHER, PREMIUM } from '../../../test/fixtures';
import { startApp, startAppWithOverlay } from '../../../test/runtimeHarness';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

const getTierKind = (app) => app.getState().tier.kind;

async function watchAd(app, presetOutcome = 'completed') {
  app.ads.store.setState({ presetOutcome });
  await app.runtime.advertising.watchRewardedAd();
  await flushPromises();
}

describe('the ad pass', () => {
  test('lasts 24 hours, also with the app closed', async () => {
    const app = await startApp();
    await watchAd(app);
    await app.restartProcess();
    await app.phone.advanceTime(DAY_MS - 1);
    const kindBeforeEnd = getTierKind(app);
    await app.phone.advanceTime(1);
    expect([kindBeforeEnd, getTierKind(app)]).toEqual(['adPass', 'free']);
  });

  test.each(['closed', 'failed'])('is not granted for a %s ad', async (outcome) => {
    const app = await startApp();
    await watchAd(app, outcome);
    expect(getTierKind(app)).toBe('free');
  });

  test('does not stack', async () => {
    const app = await startApp();
    await watchAd(app);
    await app.phone.advanceTime(HOUR_MS);
    await watchAd(app);
    expect(app.getState().tier.endsAt).toBe(app.phone.clock.read().now + DAY_MS);
  });

  test('is not extended by a clock set back', async () => {
    const app = await startApp();
    await watchAd(app);
    await app.phone.setTime('2026-01-01T00:00:00');
    await app.phone.advanceTime(DAY_MS);
    expect(getTierKind(app)).toBe('free');
  });

  test('survives a billing refresh', async () => {
    const app = await startApp();
    await watchAd(app);
    await app.runtime.entitlement.restorePurchases();
    expect(getTierKind(app)).toBe('adPass');
  });

  test('does not replace a trial', async () => {
    const app = await startApp();
    await app.runtime.entitlement.purchase('yearly');
    await watchAd(app);
    expect(getTierKind(app)).toBe('trial');
  });
});

describe('a purchase', () => {
  test.each([
    [true, 'premium'],
    [false, 'free'],
  ])('with willRenew %s is %s after the trial', async (willRenew, expectedKind) => {
    const app = await startApp();
    await app.runtime.entitlement.purchase('yearly');
    app.billing.state.willRenew = willRenew;
    await app.phone.advanceTime(7 * DAY_MS);
    expect(getTierKind(app)).toBe(expectedKind);
  });

  test.each([
    ['offline', 'Offline'],
    ['decline', 'Declined'],
  ])('in billing mode %s changes nothing', async (billingMode, expectedOutcome) => {
    const app = await startApp({ billingMode });
    expect([await app.runtime.entitlement.purchase('yearly'), getTierKind(app)]).toEqual([
      expectedOutcome,
      'free',
    ]);
  });

  test('pressed twice is made once', async () => {
    const app = await startApp({ billingMode: 'slow' });
    void app.runtime.entitlement.purchase('yearly');
    void app.runtime.entitlement.purchase('yearly');
    await app.phone.advanceTime(3000);
    expect(app.billing.state.purchaseCount).toBe(1);
  });

  test('is not undone by an older, slower refresh', async () => {
    const app = await startApp({ billingMode: 'slow' });
    app.billing.state.mode = 'succeed';
    await app.runtime.entitlement.purchase('yearly');
    await app.phone.advanceTime(3000);
    expect(getTierKind(app)).toBe('trial');
  });
});

test('premium holds for 7 days offline, and no longer', async () => {
  const app = await startApp({ billingMode: 'offline', records: PREMIUM });
  await app.phone.advanceTime(7 * DAY_MS - 1);
  const kindBeforeEnd = getTierKind(app);
  await app.phone.advanceTime(1);
  expect([kindBeforeEnd, getTierKind(app)]).toEqual(['premium', 'free']);
});

test('the daily refresh keeps premium for a user who never opens the app', async () => {
  const app = await startApp({ records: PREMIUM });
  await app.restartProcess();
  await app.phone.advanceTime(30 * DAY_MS);
  expect(getTierKind(app)).toBe('premium');
});

test('opening the app picks up a purchase from another phone', async () => {
  const app = await startApp();
  await app.phone.setForegroundApp(LAUNCHER);
  app.billing.state.account = { status: 'premium', expiresAt: null };
  await app.phone.setForegroundApp(AZRAR);
  expect(getTierKind(app)).toBe('premium');
});

describe('a lapse', () => {
  const RECORDS = {
    entitlement: { adPassUntil: '2027-01-11T21:30:00' },
    overlayConfig: { styleId: 'neon' },
    soundSettings: { boostPct: 150 },
    extrasSettings: { extraDimPct: 40 },
    schedules: ['off', 'a', 'b', 'c'].map((id) => buildSchedule({ id, enabled: id !== 'off' })),
    appRules: ['a', 'b', 'c', 'd'].map((packageName) => buildAppRule({ packageName })),
  };

  async function startLapsedApp(records = RECORDS) {
    const app = await startApp({ records });
    await app.phone.advanceTime(30 * MINUTE_MS);
    return app;
  }

  test('writes nothing', async () => {
    expect((await startLapsedApp()).storage.state.writeCount).toBe(0);
  });

  test.each([
    ['neon', 'classic'],
    ['forest', 'forest'],
  ])('turns the style %s into %s', async (styleId, expectedId) => {
    const app = await startLapsedApp({ ...RECORDS, overlayConfig: { styleId } });
    expect(app.getState().settings.styleId).toBe(expectedId);
  });

  test('ends the premium effects', async () => {
    expect((await startLapsedApp()).phone.state).toMatchObject({ boostPct: 100, dimPct: 0 });
  });

  test('keeps the oldest 2 enabled schedules and 3 app rules', async () => {
    expect((await startLapsedApp()).getState().settings).toMatchObject({
      schedules: [{ id: 'a' }, { id: 'b' }],
      appRules: [{ packageName: 'a' }, { packageName: 'b' }, { packageName: 'c' }],
    });
  });

  test('is undone by a renewal', async () => {
    const app = await startLapsedApp();
    await watchAd(app);
    expect(app.getState().settings).toMatchObject({ styleId: 'neon', boostPct: 150, dimPct: 40 });
  });
});

describe('an interstitial', () => {
  async function returnHomeAfterSave(app) {
    app.ads.store.setState({ presetOutcome: 'completed' });
    app.runtime.advertising.setInterstitialAllowed(true);
    await app.runtime.advertising.showInterstitialIfDue();
    return app.ads.store.getState().interstitialCount;
  }

  test('needs a saved change', async () => {
    const app = await startApp();
    void app.runtime.advertising.showInterstitialIfDue();
    expect(app.ads.store.getState().currentAd).toBeNull();
  });

  test('is not shown to a premium user', async () => {
    expect(await returnHomeAfterSave(await startApp({ records: PREMIUM }))).toBe(0);
  });

  test('is shown once in 5 minutes, also across a restart', async () => {
    const app = await startApp();
    await returnHomeAfterSave(app);
    await app.restartProcess();
    await app.phone.advanceTime(5 * MINUTE_MS - 1);
    const countInsideCap = await returnHomeAfterSave(app);
    await app.phone.advanceTime(1);
    expect([countInsideCap, await returnHomeAfterSave(app)]).toEqual([1, 2]);
  });
});

test('the overlay hides during a full-screen ad', async () => {
  const app = await startAppWithOverlay();
  void app.runtime.advertising.watchRewardedAd();
  expect(app.phone.state.overlay.isControlsVisible).toBe(false);
});
