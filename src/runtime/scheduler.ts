import { getEarliestTime } from '../domain/time';
import type { RuntimeContext } from './context';

type DeadlineName = 'schedule' | 'tier' | 'billingRefresh' | 'hearingWarning';

export interface Scheduler {
  /** At wall clock `time`, the store's `clock` changes; controllers watch that. Null cancels. */
  setDeadline(name: DeadlineName, time: number | null): void;
}

/** Keeps the device's single alarm at the nearest deadline. */
export function startScheduler({ device, store, addCleanup, watch }: RuntimeContext): Scheduler {
  const deadlines = new Map<DeadlineName, number | null>();
  /** Undefined while the device's alarm is unknown or has fired. */
  let alarmTime: number | null | undefined;

  function updateAlarm() {
    const time = getEarliestTime([...deadlines.values()]);
    if (time === alarmTime) return;
    alarmTime = time;
    device.setAlarm(time);
  }

  function advanceClock() {
    store.refreshClock();
    alarmTime = undefined;
    updateAlarm();
  }

  addCleanup(device.onAlarm(advanceClock), device.onClockChange(advanceClock));
  // An inexact alarm can be late, so a wake-up also checks the time. A new grant makes it exact.
  watch(
    ({ screen, audio, permissions }) => [
      audio.isMediaPlaying,
      screen.isScreenOn,
      screen.isActivityResumed,
      permissions.exactAlarms,
    ],
    advanceClock,
  );

  return {
    setDeadline(name, time) {
      deadlines.set(name, time);
      updateAlarm();
    },
  };
}
