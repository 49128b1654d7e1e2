import { createI18n } from '..';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { ar } from '../ar';
import { formatMessage, formatRemainingTime, formatTimeOfDay } from '../format';

const t = createI18n().getFixedT('en');

function getStrings(catalog) {
  return Object.values(catalog).flatMap((value) =>
    typeof value === 'string' ? value : getStrings(value),
  );
}

test('the Arabic catalog has no Latin letter outside its placeholders', () => {
  expect(getStrings(ar).filter((text) => /[a-z]/i.test(text.replace(/{{\w+}}/g, '')))).toEqual([]);
});

test('Arabic plurals are right on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  let texts;
  jest.isolateModules(() => {
    const translate = require('..').createI18n().getFixedT('ar');
    texts = [1, 2, 3, 11].map((count) => translate('units.daysLeft', { count }));
  });
  Intl.PluralRules = PluralRules;
  expect(texts).toEqual(['بقي يوم', 'بقي يومان', 'بقيت 3 أيام', 'بقي 11 يومًا']);
});

test.each(['<b>A & B</b>', '$t(common.ok)', '{{pct}}'])(
  'the name %s stays text in a message',
  (name) => {
    expect(formatMessage({ kind: 'ruleBound', name, pct: 20 }, t)).toBe(
      `${name} keeps the volume at 20%`,
    );
  },
);

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['22:30', '10:30 PM'],
])('%s is %s on a 12-hour phone', (time, expected) => {
  expect(formatTimeOfDay(time, false, t)).toBe(expected);
});

test.each([
  [7 * DAY_MS, '7 days left'],
  [24 * HOUR_MS, '24 hours left'],
  [1, '1 minute left'],
])('%i ms is "%s"', (durationMs, expected) => {
  expect(formatRemainingTime(durationMs, t)).toBe(expected);
});
