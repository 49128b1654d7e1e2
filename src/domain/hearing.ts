import type { Clock } from './deviceState';
import type { HearingSettings } from './records';
import { getLocalDate, getLocalMidnight, getLocalTime, MINUTE_MS } from './time';

const WARNING_INTERVAL_MS = 30 * MINUTE_MS;

export function isLoud(volumePct: number, boostPct: number, thresholdPct: number): boolean {
  return (volumePct * boostPct) / 100 >= thresholdPct;
}

export function getLoudMinutesToday(settings: HearingSettings, clock: Clock): number {
  const isStale = settings.loudDate !== null && settings.loudDate !== getLocalDate(clock);
  return isStale ? 0 : settings.loudMinutesToday;
}

/** Adds the `durationMs` that ends now. The part before midnight belongs to the previous day. */
export function addLoudTime(
  settings: HearingSettings,
  durationMs: number,
  clock: Clock,
): HearingSettings {
  const msSinceMidnight = getLocalTime(clock) - getLocalMidnight(clock);
  const addedMinutes = Math.min(durationMs, msSinceMidnight) / MINUTE_MS;
  return {
    ...settings,
    loudMinutesToday: getLoudMinutesToday(settings, clock) + addedMinutes,
    loudDate: getLocalDate(clock),
  };
}

/** The time until the next warning if loud playback continues; 0 if it is due. */
export function getWarningDelayMs(settings: HearingSettings, clock: Clock): number {
  const remainingMs = (settings.warnAfterMin - getLoudMinutesToday(settings, clock)) * MINUTE_MS;
  const sinceWarningMs = Math.abs(clock.now - (settings.lastWarningAt ?? -Infinity));
  return Math.round(Math.max(0, remainingMs, WARNING_INTERVAL_MS - sinceWarningMs));
}
