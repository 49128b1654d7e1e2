import type { Clock } from './deviceState';
import { type Schedule, WEEKDAYS } from './records';
import {
  DAY_MS,
  getEarliestTime,
  getLocalMidnight,
  getLocalTime,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
  parseTimeOfDay,
} from './time';

export const MAX_NAME_LENGTH = 60;

/** The half-open range [start, end), in local time. */
interface Occurrence {
  start: number;
  end: number;
}

function getMsAfterMidnight(text: string): number {
  const { hour, minute } = parseTimeOfDay(text);
  return hour * HOUR_MS + minute * MINUTE_MS;
}

/** Returns the occurrence that is in progress, or else the next one. */
function findOccurrence(schedule: Schedule, clock: Clock): Occurrence | null {
  const startOffset = getMsAfterMidnight(schedule.start);
  const duration = (getMsAfterMidnight(schedule.end) - startOffset + DAY_MS) % DAY_MS;
  for (let dayOffset = -1; dayOffset <= 7; dayOffset++) {
    const start = getLocalMidnight(clock) + dayOffset * DAY_MS + startOffset;
    const end = start + duration;
    if (end > getLocalTime(clock) && schedule.days.includes(getWeekday(start))) {
      return { start, end };
    }
  }
  return null;
}

export interface ActiveSchedule {
  schedule: Schedule;
  /** Identifies this run of the schedule. */
  runId: number;
}

/** The latest start wins; a tie goes to the later item of `schedules`. */
export function findActiveSchedule(
  schedules: Schedule[],
  clock: Clock,
  headphonesConnectedAt: number | null,
): ActiveSchedule | null {
  let active: ActiveSchedule | null = null;
  let latestStart = -Infinity;
  for (const schedule of schedules) {
    const isTimed = schedule.trigger === 'time';
    const runId = isTimed
      ? (findOccurrence(schedule, clock)?.start ?? null)
      : headphonesConnectedAt;
    if (runId === null) continue;
    const start = isTimed ? runId : Math.min(runId, clock.now) + clock.utcOffsetMs;
    if (start <= getLocalTime(clock) && start >= latestStart) {
      active = { schedule, runId };
      latestStart = start;
    }
  }
  return active;
}

/** The wall clock time of the next start or end, or of a daylight saving change before it. */
export function getNextBoundary(schedules: Schedule[], clock: Clock): number | null {
  const boundary = getEarliestTime(
    schedules.map((schedule) => {
      const occurrence = schedule.trigger === 'time' ? findOccurrence(schedule, clock) : null;
      if (!occurrence) return null;
      const { start, end } = occurrence;
      return (start > getLocalTime(clock) ? start : end) - clock.utcOffsetMs;
    }),
  );
  return boundary === null ? null : getEarliestTime([boundary, clock.nextOffsetChangeAt]);
}

/** The form's initial values: a quiet night, every day. */
export function createSchedule(id: string): Schedule {
  return {
    id,
    name: '',
    trigger: 'time',
    start: '22:00',
    end: '07:00',
    days: WEEKDAYS,
    action: 'setVolume',
    volumePct: 20,
    enabled: true,
  };
}

export function isOvernight({ start, end }: Pick<Schedule, 'start' | 'end'>): boolean {
  return end < start;
}

export interface ScheduleErrors {
  name?: 'nameEmpty' | 'nameTooLong';
  time?: 'sameTime';
  days?: 'noDays';
}

export function validateSchedule(schedule: Schedule): ScheduleErrors {
  const errors: ScheduleErrors = {};
  const nameLength = [...schedule.name.trim()].length;
  if (nameLength === 0) errors.name = 'nameEmpty';
  if (nameLength > MAX_NAME_LENGTH) errors.name = 'nameTooLong';
  if (schedule.trigger === 'time' && schedule.start === schedule.end) errors.time = 'sameTime';
  if (schedule.trigger === 'time' && schedule.days.length === 0) errors.days = 'noDays';
  return errors;
}
