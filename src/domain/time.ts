import type { Clock } from './deviceState';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since local midnight of 1970-01-01. Every local day is `DAY_MS` long on this axis. */
export function getLocalTime(clock: Clock): number {
  return clock.now + clock.utcOffsetMs;
}

export function getLocalMidnight(clock: Clock): number {
  return Math.floor(getLocalTime(clock) / DAY_MS) * DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(localTime: number): number {
  return new Date(localTime).getUTCDay();
}

/** Returns YYYY-MM-DD. */
export function getLocalDate(clock: Clock): string {
  return new Date(getLocalTime(clock)).toISOString().slice(0, 10);
}

/** Returns YYYY-MM. */
export function getLocalMonth(clock: Clock): string {
  return getLocalDate(clock).slice(0, 7);
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** `text` is HH:mm. */
export function parseTimeOfDay(text: string): TimeOfDay {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) };
}

export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

export function getEarliestTime(times: (number | null)[]): number | null {
  const definedTimes = times.filter((time) => time !== null);
  return definedTimes.length > 0 ? Math.min(...definedTimes) : null;
}
