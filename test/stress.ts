import * as fc from 'fast-check';

import { flushPromises } from '../dev/fakes/clock';
import { isSameJson, upsertItem } from '../src/domain/collections';
import { ACTION_IDS, GESTURE_IDS, RECORD_NAMES, TARGET_IDS } from '../src/domain/records';
import { HOUR_MS } from '../src/domain/time';
import { loadRecord } from '../src/store/persistence';
import {
  AZRAR,
  buildAppRule,
  buildChildLimit,
  buildSchedule,
  GAME,
  LAUNCHER,
  NOTES,
  VIDEO,
} from './fixtures';
import { startAppWithOverlay } from './runtimeHarness';

const LIMIT_INDEX = 7;
const BATCH_SIZE = 5000;

const pct = fc.nat(100);
const time = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:30`);
const packageName = fc.constantFrom(AZRAR, LAUNCHER, NOTES, GAME, VIDEO);
const key = fc.constantFrom('volUp', 'volDown', 'power');
const offset = fc.record({
  x: fc.integer({ min: -500, max: 500 }),
  y: fc.integer({ min: -900, max: 900 }),
});

/** Pairs the arbitraries of an event's arguments with the function that runs it. */
function defineEvent(argumentArbitraries, run) {
  return fc.tuple(...argumentArbitraries).map((args) => (app) => run(app, ...args));
}

function upsertRecordItem(app, name, item, keyField) {
  return app.updateRecord(name, upsertItem(app.getState().records[name], item, keyField));
}

async function restartAfterWrites(app) {
  app.storage.state.isWriteFailing = false;
  await app.runtime.store.retryFailedWrites();
  await app.restartProcess();
}

const DEVICE_EVENTS = [
  defineEvent([fc.oneof(fc.nat(2000), fc.nat(HOUR_MS))], (app, durationMs) =>
    app.phone.advanceTime(durationMs),
  ),
  defineEvent([fc.integer({ min: 10, max: 28 }), time], (app, day, hour) =>
    app.phone.setTime(`2027-01-${day}T${hour}:00`),
  ),
  defineEvent([fc.integer({ min: -12, max: 12 })], (app, hours) =>
    app.phone.setUtcOffset(hours * HOUR_MS),
  ),
  defineEvent([packageName], (app, name) => app.phone.setForegroundApp(name)),
  defineEvent([fc.boolean()], (app, isConnected) => app.phone.setHeadphonesConnected(isConnected)),
  defineEvent([fc.nat(15)], (app, index) => app.phone.setSystemVolume('media', index)),
  defineEvent([fc.nat(400)], (app, height) => app.phone.setKeyboardHeight(height)),
  defineEvent(
    [fc.constantFrom('isScreenOn', 'isNear', 'isInCall', 'isMediaPlaying'), fc.boolean()],
    (app, field, value) => app.phone.setState({ [field]: value }),
  ),
  defineEvent(
    [fc.constantFrom('overlay', 'accessibility', 'notifications', 'writeSettings'), fc.nat(3)],
    (app, name, roll) => app.phone.setPermission(name, roll > 0),
  ),
  defineEvent(
    [
      fc.constantFrom(
        'ignoresVolumeWrites',
        'isDoNotDisturbOn',
        'refusesBoost',
        'refusesEqualizer',
      ),
      fc.nat(3),
    ],
    (app, name, roll) => (app.phone.state.faults[name] = roll === 0),
  ),
  defineEvent(
    [fc.constantFrom(0, 600)],
    (app, delayMs) => (app.phone.state.faults.routeDelayMs = delayMs),
  ),
  defineEvent([fc.nat(5)], (app, roll) => (app.storage.state.isWriteFailing = roll === 0)),
  defineEvent(
    [fc.constantFrom('succeed', 'slow', 'offline', 'decline')],
    (app, mode) => (app.billing.state.mode = mode),
  ),
  defineEvent([fc.nat(9)], (app, roll) => roll === 0 && restartAfterWrites(app)),
];

const USER_EVENTS = [
  defineEvent([key], (app, target) => app.tapKey(target)),
  defineEvent([key], (app, target) => app.pressKey(target)),
  defineEvent([], (app) => app.controls.cancel()),
  defineEvent([key, offset, offset], (app, target, distance, velocity) =>
    app.dragKey(target, distance, velocity),
  ),
  defineEvent([fc.constantFrom(...ACTION_IDS)], (app, action) => app.runAction(action)),
  defineEvent(
    [fc.constantFrom('media', 'calls', 'notifications', 'brightness', 'dimming'), fc.nat(80)],
    (app, barId, value) => app.runtime.panelBars.setBarValue(barId, value, true),
  ),
  defineEvent([pct, fc.integer({ min: -15, max: 15 })], (app, boost, gainDb) =>
    app.runtime.soundEffects.editSound(
      { boostPct: 100 + boost, bands: [gainDb, 0, 0, 0, 0] },
      true,
    ),
  ),
  defineEvent(
    [
      fc.constantFrom('volUp', 'power', 'override', 'clearDim', 'toggleOverlay'),
      fc.constantFrom('notification', 'widget'),
    ],
    (app, name, source) => app.phone.sendCommand({ name, source }),
  ),
  defineEvent(
    [
      fc.record({
        id: fc.constantFrom('a', 'b', 'c', 'd'),
        trigger: fc.constantFrom('time', 'headphones'),
        start: time,
        end: time,
        action: fc.constantFrom('setVolume', 'mute', 'restore'),
        volumePct: pct,
        enabled: fc.boolean(),
      }),
    ],
    (app, fields) => upsertRecordItem(app, 'schedules', buildSchedule(fields), 'id'),
  ),
  defineEvent(
    [
      fc.record({
        packageName,
        hide: fc.boolean(),
        volumePct: fc.option(pct),
        brightnessPct: fc.option(pct),
      }),
    ],
    (app, fields) => upsertRecordItem(app, 'appRules', buildAppRule(fields), 'packageName'),
  ),
  defineEvent(
    [
      fc.record({
        target: fc.constantFrom(...TARGET_IDS),
        gesture: fc.constantFrom(...GESTURE_IDS),
        action: fc.constantFrom(...ACTION_IDS),
      }),
    ],
    (app, binding) => app.updateRecord('gestureBindings', [{ ...binding }]),
  ),
  defineEvent([fc.boolean(), fc.boolean()], (app, hideInGames, hideInVideo) =>
    app.updateRecord('smartSettings', { hideInGames, hideInVideo }),
  ),
  defineEvent([fc.boolean()], (app, proximityOff) =>
    app.updateRecord('extrasSettings', { proximityOff }),
  ),
  defineEvent([fc.constantFrom('0000', '1234')], (app, pin) => app.runtime.pinLock.verifyPin(pin)),
  defineEvent(
    [fc.nat(3)],
    (app, roll) => roll === 0 && void app.runtime.entitlement.purchase('yearly'),
  ),
  defineEvent([], (app) => (app.billing.state.account = { status: 'free', expiresAt: null })),
];

async function findLostRecords(app) {
  app.storage.state.isWriteFailing = false;
  await app.runtime.store.retryFailedWrites();
  await flushPromises();
  const storedRecords = await Promise.all(
    RECORD_NAMES.map((name) => loadRecord(app.storage, name)),
  );
  return RECORD_NAMES.filter(
    (name, index) => !isSameJson(storedRecords[index], app.getState().records[name]),
  );
}

/** Sends `eventCount` seeded random events through the real runtime, with a child limit of 50%. */
export async function runStress(eventCount, seed) {
  const app = await startAppWithOverlay({}, { records: { hearingSettings: buildChildLimit() } });
  const anyEvent = fc.oneof(...DEVICE_EVENTS, ...USER_EVENTS);
  const initialListenerCount = app.phone.getListenerCount();
  const report = { volumeWriteCount: 0, writesAboveLimit: [], lostRecords: [], maxTimerCount: 0 };

  for (let doneCount = 0; doneCount < eventCount; doneCount += BATCH_SIZE) {
    const numRuns = Math.min(BATCH_SIZE, eventCount - doneCount);
    for (const runEvent of fc.sample(anyEvent, {
      seed: seed + doneCount,
      numRuns,
      unbiased: true,
    })) {
      await runEvent(app);
      await flushPromises();
      report.maxTimerCount = Math.max(report.maxTimerCount, app.phone.clock.getTimerCount());
    }
    const mediaWrites = app.phone.state.volumeWrites
      .splice(0)
      .filter(({ stream }) => stream === 'media');
    report.volumeWriteCount += mediaWrites.length;
    report.writesAboveLimit.push(...mediaWrites.filter(({ index }) => index > LIMIT_INDEX));
    report.lostRecords.push(...(await findLostRecords(app)));
    await app.phone.setState({ toasts: [], globalActions: [] });
  }
  return { ...report, listenerGrowth: app.phone.getListenerCount() - initialListenerCount };
}
