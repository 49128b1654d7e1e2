import { runStress } from '../../../test/stress';

const EVENT_COUNT = Number(process.env.STRESS_EVENT_COUNT ?? 3000);
const SEED = Number(process.env.STRESS_SEED ?? 20270110);
/** Room for the runtime's fixed set of timers, its alarm, and the fake's late events. */
const MAX_TIMER_COUNT = 40;
const TIMEOUT_MS = 30 * 60 * 1000;

describe(`after ${EVENT_COUNT} random events`, () => {
  let report;
  beforeAll(async () => {
    report = await runStress(EVENT_COUNT, SEED);
  }, TIMEOUT_MS);

  test('the volume was written', () => {
    expect(report.volumeWriteCount).toBeGreaterThan(EVENT_COUNT / 100);
  });

  test('no write was above the child limit', () => {
    expect(report.writesAboveLimit).toEqual([]);
  });

  test('every record in storage equals the one in memory', () => {
    expect(report.lostRecords).toEqual([]);
  });

  test('the listeners have not grown', () => {
    expect(report.listenerGrowth).toBe(0);
  });

  test('the timers have not grown', () => {
    expect(report.maxTimerCount).toBeLessThan(MAX_TIMER_COUNT);
  });
});
