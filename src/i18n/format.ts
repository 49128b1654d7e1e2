import type { TFunction } from 'i18next';

import type { Message } from '../domain/messages';
import { DAY_MS, HOUR_MS, MINUTE_MS, parseTimeOfDay, SECOND_MS } from '../domain/time';

const NAME_MARKER = '\uFFFC';

/** `time` is HH:mm. */
export function formatTimeOfDay(time: string, uses24HourFormat: boolean, t: TFunction): string {
  if (uses24HourFormat) return time;
  const { hour } = parseTimeOfDay(time);
  return t(hour < 12 ? 'units.am' : 'units.pm', { time: `${hour % 12 || 12}${time.slice(2)}` });
}

/** Uses the largest unit that suits `durationMs`, rounded up. */
export function formatRemainingTime(durationMs: number, t: TFunction): string {
  if (durationMs > DAY_MS) return t('units.daysLeft', { count: Math.ceil(durationMs / DAY_MS) });
  if (durationMs > HOUR_MS) return t('units.hoursLeft', { count: Math.ceil(durationMs / HOUR_MS) });
  return t('units.minutesLeft', { count: Math.max(1, Math.ceil(durationMs / MINUTE_MS)) });
}

/** Returns m:ss, rounded up. */
export function formatCountdown(durationMs: number): string {
  const secondCount = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function formatPercent(pct: number): string {
  return `${pct}%`;
}

export function formatMessage(message: Message, t: TFunction): string {
  if (message.kind !== 'ruleBound') return t(`messages.${message.kind}`, { replace: message });
  // The user's text goes in last, because i18next would fill a "{{pct}}" inside it.
  const text = t('messages.ruleBound', { name: NAME_MARKER, pct: message.pct });
  return text.replace(NAME_MARKER, () => message.name);
}
