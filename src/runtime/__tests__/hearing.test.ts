import { PREMIUM } from '../../../test/fixtures';
import { startApp } from '../../../test/runtimeHarness';
import { getLoudMinutesToday } from '../../domain/hearing';
import { MINUTE_MS } from '../../domain/time';

async function startPlayback({ mediaIndex = 12, records = PREMIUM, ...options } = {}) {
  const app = await startApp({ mediaIndex, records, ...options });
  await app.phone.setState({ isMediaPlaying: true });
  return app;
}

const advanceMinutes = (app, minuteCount) => app.phone.advanceTime(minuteCount * MINUTE_MS);
const getWarningCount = (app) => app.phone.state.callCounts.postNotification;
const getLoudMinutes = (app) =>
  getLoudMinutesToday(app.getState().records.hearingSettings, app.phone.clock.read());

test('the warning comes after 60 minutes at the threshold', async () => {
  const app = await startPlayback();
  await advanceMinutes(app, 59);
  const countBefore = getWarningCount(app);
  await advanceMinutes(app, 1);
  expect([countBefore, app.getNotificationIds()]).toEqual([0, ['hearing']]);
});

test('the warning repeats once per 30 minutes', async () => {
  const app = await startPlayback();
  await advanceMinutes(app, 119);
  expect(getWarningCount(app)).toBe(2);
});

test('playback below the threshold is not counted', async () => {
  const app = await startPlayback({ mediaIndex: 11 });
  await advanceMinutes(app, 10);
  expect(getLoudMinutes(app)).toBe(0);
});

test('boost counts toward the threshold', async () => {
  const app = await startPlayback({
    mediaIndex: 9,
    records: { ...PREMIUM, soundSettings: { boostPct: 150 } },
  });
  await advanceMinutes(app, 10);
  expect(getLoudMinutes(app)).toBe(10);
});

test('a pause is not counted', async () => {
  const app = await startPlayback();
  await advanceMinutes(app, 1.5);
  await app.phone.setState({ isMediaPlaying: false });
  await advanceMinutes(app, 30);
  expect(getLoudMinutes(app)).toBe(1.5);
});

test('a clock change is not counted', async () => {
  const app = await startPlayback();
  await app.phone.setTime('2027-01-11T23:00:00');
  expect(getLoudMinutes(app)).toBe(0);
});

test('the counter survives a restart', async () => {
  const app = await startPlayback();
  await advanceMinutes(app, 20);
  await app.restartProcess();
  expect(getLoudMinutes(app)).toBe(20);
});

test('the counter resets at midnight', async () => {
  const app = await startPlayback({ now: '2027-01-11T23:30:00' });
  await advanceMinutes(app, 35);
  expect(getLoudMinutes(app)).toBe(5);
});

test('a free user is not warned', async () => {
  const app = await startPlayback({ records: {} });
  await advanceMinutes(app, 120);
  expect(getWarningCount(app)).toBe(0);
});
