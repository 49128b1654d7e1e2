import { buildChildLimit, PREMIUM } from '../../../test/fixtures';
import { startApp } from '../../../test/runtimeHarness';
import { selectBoostPct } from '../../store/selectors';

const SOUND = { boostPct: 150, bands: [6, 6, 0, -3, 2], preset: 'custom' };
const DEVICE_BANDS = [6, 6, 6, 0, -3, 2];

const startWithSound = (records = {}) =>
  startApp({ records: { ...PREMIUM, soundSettings: SOUND, ...records } });

async function setFaults(app, faults) {
  Object.assign(app.phone.state.faults, faults);
  await app.phone.emitEvent('onEffectControlChange');
}

test('the effects come back after a restart', async () => {
  const app = await startWithSound();
  await app.restartProcess();
  expect(app.phone.state).toMatchObject({ boostPct: 150, equalizerBands: DEVICE_BANDS });
});

test('the effects come back after an output change', async () => {
  const { phone } = await startWithSound();
  await phone.setState({ boostPct: 100, equalizerBands: [] });
  await phone.setHeadphonesConnected(true);
  expect(phone.state).toMatchObject({ boostPct: 150, equalizerBands: DEVICE_BANDS });
});

test('neutral settings release the effects', async () => {
  const app = await startWithSound();
  app.runtime.soundEffects.editSound({ boostPct: 100, bands: [0, 0, 0, 0, 0] }, true);
  expect(app.phone.state).toMatchObject({ boostPct: 100, equalizerBands: [] });
});

test('the child limit removes all gain and keeps the stored values', async () => {
  const app = await startWithSound({ hearingSettings: buildChildLimit() });
  expect([app.phone.state, app.getState().records.soundSettings]).toMatchObject([
    { boostPct: 100, equalizerBands: [0, 0, 0, 0, -3, 0] },
    SOUND,
  ]);
});

test('a lost boost is shown as 100%', async () => {
  const app = await startWithSound();
  await setFaults(app, { refusesBoost: true });
  expect(selectBoostPct(app.getState())).toBe(100);
});

test('a lost equalizer is reported', async () => {
  const app = await startWithSound();
  await setFaults(app, { refusesEqualizer: true });
  expect(app.getState().isEqualizerRefused).toBe(true);
});

test('a lost boost returns with the control of the effect', async () => {
  const app = await startWithSound();
  await setFaults(app, { refusesBoost: true });
  await setFaults(app, { refusesBoost: false });
  expect(app.phone.state.boostPct).toBe(150);
});

test('a boost that was refused when it was set never sounds later', async () => {
  const app = await startApp({ records: PREMIUM });
  await setFaults(app, { refusesBoost: true });
  app.runtime.soundEffects.editSound({ boostPct: 190 }, false);
  app.runtime.soundEffects.editSound({ boostPct: 200 }, true);
  await setFaults(app, { refusesBoost: false });
  expect(app.phone.state.boostPct).toBe(100);
});

test('a fader drag makes at most one device call per frame', async () => {
  const app = await startApp({ records: PREMIUM });
  await app.phone.advanceTime(100);
  for (let gainDb = 1; gainDb <= 15; gainDb++) {
    app.runtime.soundEffects.editSound({ bands: [gainDb, 0, 0, 0, 0] }, false);
    await app.phone.advanceTime(2);
  }
  expect(app.phone.state.callCounts.setEq).toBe(2);
});
