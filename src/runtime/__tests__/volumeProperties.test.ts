import * as fc from 'fast-check';

import {
  buildAppRule,
  buildChildLimit,
  buildHeadphonesSchedule,
  buildSchedule,
  LAUNCHER,
  NOTES,
  PREMIUM,
} from '../../../test/fixtures';
import { createApp } from '../../../test/runtimeHarness';
import { MINUTE_MS } from '../../domain/time';

const SETTINGS = { seed: 20270110, numRuns: 150 };

const pct = fc.integer({ min: 0, max: 100 });
const time = fc.integer({ min: 0, max: 23 }).map((hour) => `${String(hour).padStart(2, '0')}:00`);
const action = fc.constantFrom('setVolume', 'mute', 'restore');
const schedule = fc.oneof(
  fc.record({ id: fc.uuid(), start: time, end: time, action, volumePct: pct }).map(buildSchedule),
  fc.record({ id: fc.uuid(), action, volumePct: pct }).map(buildHeadphonesSchedule),
);
const setup = fc.record({
  maxIndex: fc.constantFrom(7, 15, 16, 25, 30, 150),
  limitPct: fc.integer({ min: 15, max: 100 }),
  appPct: pct,
  schedules: fc.array(schedule, { maxLength: 4 }),
});

const deviceEvent = fc.oneof(
  fc
    .integer({ min: 1, max: 600 })
    .map((minutes) => (app) => app.phone.advanceTime(minutes * MINUTE_MS)),
  fc.boolean().map((isConnected) => (app) => app.phone.setHeadphonesConnected(isConnected)),
  fc
    .constantFrom(NOTES, LAUNCHER)
    .map((packageName) => (app) => app.phone.setForegroundApp(packageName)),
  fc.constant((app) => app.restartProcess()),
);
const userEvent = fc.oneof(
  fc.constantFrom('volUp', 'volDown').map((actionId) => (app) => app.runAction(actionId)),
  fc.nat(150).map((index) => (app) => app.phone.setSystemVolume('media', index)),
  fc.constant((app) => app.runtime.volume.overrideRule()),
);
const anyEvents = fc.array(fc.oneof(deviceEvent, userEvent), { maxLength: 30, size: 'max' });

async function runEvents({ maxIndex, limitPct, appPct, schedules }, events) {
  const hearingSettings = buildChildLimit({ maxVolumePct: limitPct });
  const appRules = [buildAppRule({ volumePct: appPct })];
  const app = createApp({
    maxIndex,
    records: { ...PREMIUM, hearingSettings, schedules, appRules },
  });
  const initialIndices = { ...app.phone.state.indices };
  await app.startProcess();
  for (const runEvent of events) await runEvent(app);
  await app.phone.advanceTime(1000);
  return { app, initialIndices, limitIndex: Math.floor((limitPct * maxIndex) / 100) };
}

test('the app never writes an index above the child limit', () =>
  fc.assert(
    fc.asyncProperty(setup, anyEvents, async (options, events) => {
      const { app, limitIndex } = await runEvents(options, events);
      expect(app.phone.state.volumeWrites.filter(({ index }) => index > limitIndex)).toEqual([]);
    }),
    SETTINGS,
  ));

test('after the last rule each output is at its saved index, and no rule state remains', () =>
  fc.assert(
    fc.asyncProperty(
      setup,
      fc.array(deviceEvent, { maxLength: 30, size: 'max' }),
      async (options, events) => {
        const { app, initialIndices, limitIndex } = await runEvents(options, events);
        await app.updateRecord('schedules', []);
        await app.updateRecord('appRules', []);
        await app.phone.setHeadphonesConnected(true);
        await app.phone.setHeadphonesConnected(false);

        expect([app.phone.state.indices, app.getState().records.volumeRuleState]).toMatchObject([
          {
            speaker: Math.min(initialIndices.speaker, limitIndex),
            headphones: Math.min(initialIndices.headphones, limitIndex),
          },
          { savedVolumes: [], overriddenRuleKey: null },
        ]);
      },
    ),
    SETTINGS,
  ));

test.each(['onVolumeChange', 'onHeadphones', 'onAlarm'])(
  'a late or repeated %s causes no write',
  (eventName) =>
    fc.assert(
      fc.asyncProperty(setup, anyEvents, async (options, events) => {
        const { app } = await runEvents(options, events);
        const getWriteCounts = () => [
          app.phone.state.volumeWrites.length,
          app.storage.state.writeCount,
        ];
        const expectedCounts = getWriteCounts();

        await app.phone.emitEvent(eventName);
        await app.phone.emitEvent(eventName);

        expect(getWriteCounts()).toEqual(expectedCounts);
      }),
      SETTINGS,
    ),
);
