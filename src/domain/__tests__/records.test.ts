import * as fc from 'fast-check';

import { buildChildLimit, buildSchedule } from '../../../test/fixtures';
import { DEFAULT_RECORDS, parseRecord, RECORD_NAMES } from '../records';

test('an out-of-range field takes its default and the rest is kept', () => {
  expect(parseRecord('overlayConfig', { size: 500, spacing: 20 })).toMatchObject({
    size: 48,
    spacing: 20,
  });
});

test('an invalid list item does not take the list with it', () => {
  const schedules = [buildSchedule({ id: 'damaged', start: '25:99' }), null, buildSchedule()];
  expect(parseRecord('schedules', schedules)).toEqual([buildSchedule()]);
});

test('a damaged child limit switch stays on', () => {
  expect(parseRecord('hearingSettings', buildChildLimit({ childLimitOn: 'x' })).childLimitOn).toBe(
    true,
  );
});

test('the child limit is off at first launch', () => {
  expect(DEFAULT_RECORDS.hearingSettings.childLimitOn).toBe(false);
});

test('missing panel bars are added', () => {
  expect(
    parseRecord('panelBars', [{ id: 'calls', order: -1, visible: true }]).map(({ id }) => id),
  ).toEqual(['calls', 'media', 'boost', 'notifications', 'brightness', 'dimming']);
});

test('a panel with every bar hidden shows its bars again', () => {
  const hiddenBars = DEFAULT_RECORDS.panelBars.map((bar) => ({ ...bar, visible: false }));
  expect(parseRecord('panelBars', hiddenBars)).toEqual(DEFAULT_RECORDS.panelBars);
});

test.each(RECORD_NAMES)('any JSON parses to a valid %s record', (name) =>
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const record = parseRecord(name, value);
      expect(parseRecord(name, record)).toEqual(record);
    }),
    { seed: 20270110 },
  ),
);
