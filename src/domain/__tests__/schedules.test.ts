import { buildHeadphonesSchedule, buildSchedule } from '../../../test/fixtures';
import { findActiveSchedule, getNextBoundary, validateSchedule } from '../schedules';

const parseTime = (isoTime) => Date.parse(`${isoTime}Z`);
const buildClock = (isoTime, overrides = {}) => ({
  now: parseTime(isoTime),
  utcOffsetMs: 0,
  nextOffsetChangeAt: null,
  ...overrides,
});

test('a tie goes to the schedule that was created later', () => {
  const schedules = [buildSchedule({ id: 'first' }), buildSchedule({ id: 'second' })];
  expect(findActiveSchedule(schedules, buildClock('2027-01-11T23:00'), null).schedule.id).toBe(
    'second',
  );
});

test('the next boundary of a weekly schedule can be a week away', () => {
  const schedules = [buildSchedule({ start: '09:00', end: '10:00', days: [1] })];
  expect(getNextBoundary(schedules, buildClock('2027-01-11T10:00'))).toBe(
    parseTime('2027-01-18T09:00'),
  );
});

test('a daylight saving change comes before a later boundary', () => {
  const nextOffsetChangeAt = parseTime('2027-03-28T01:00');
  const clock = buildClock('2027-03-27T23:00', { nextOffsetChangeAt });
  expect(getNextBoundary([buildSchedule()], clock)).toBe(nextOffsetChangeAt);
});

test('a headphones schedule needs no alarm', () => {
  expect(getNextBoundary([buildHeadphonesSchedule()], buildClock('2027-01-11T10:00'))).toBeNull();
});

test.each([
  ['a blank name', { name: '  ' }, { name: 'nameEmpty' }],
  ['a name of 61 characters', { name: 'x'.repeat(61) }, { name: 'nameTooLong' }],
  ['no weekday', { days: [] }, { days: 'noDays' }],
  ['an equal start and end', { end: '22:00' }, { time: 'sameTime' }],
])('validation rejects %s', (_, overrides, expectedErrors) => {
  expect(validateSchedule(buildSchedule(overrides))).toEqual(expectedErrors);
});

test('validation counts an emoji as one character', () => {
  expect(validateSchedule(buildSchedule({ name: '🌙'.repeat(60) }))).toEqual({});
});

test('validation ignores the times and days of a headphones schedule', () => {
  expect(validateSchedule(buildHeadphonesSchedule({ days: [], end: '22:00' }))).toEqual({});
});
