import type { Clock } from '../../src/domain/deviceState';

const MICROTASK_FLUSH_COUNT = 30;

/** Lets pending promise chains, such as a storage write and the evaluation after it, finish. */
export async function flushPromises(): Promise<void> {
  for (let count = 0; count < MICROTASK_FLUSH_COUNT; count++) await Promise.resolve();
}

function parseLocalTime(localIsoTime: string): number {
  const time = Date.parse(`${localIsoTime}Z`);
  if (Number.isNaN(time)) throw new Error(`localIsoTime is not valid: ${localIsoTime}`);
  return time;
}

interface PendingTimer {
  dueUptimeMs: number;
  callback: () => void;
}

export type FakeClock = ReturnType<typeof createFakeClock>;

/** With `isRealTime` the clock also runs by itself; otherwise only `advance` moves it. */
export function createFakeClock(localIsoTime: string, isRealTime: boolean) {
  const timers = new Set<PendingTimer>();
  const startedAt = performance.now();
  const format = { uses24HourFormat: true };
  let skippedMs = 0;
  let bootTime = parseLocalTime(localIsoTime);
  let utcOffsetMs = 0;
  let realTimeout: ReturnType<typeof setTimeout> | undefined;

  const getUptimeMs = () =>
    skippedMs + (isRealTime ? Math.floor(performance.now() - startedAt) : 0);

  function findNextTimer(): PendingTimer | undefined {
    let next: PendingTimer | undefined;
    for (const timer of timers) if (!next || timer.dueUptimeMs < next.dueUptimeMs) next = timer;
    return next;
  }

  function scheduleRealTimeout() {
    if (!isRealTime) return;
    clearTimeout(realTimeout);
    const next = findNextTimer();
    const maxDelayMs = 2 ** 31 - 1;
    const delayMs = next && Math.min(next.dueUptimeMs - getUptimeMs(), maxDelayMs);
    if (next) realTimeout = setTimeout(() => void advance(0), delayMs);
  }

  async function advance(durationMs: number) {
    let remainingMs = durationMs;
    await flushPromises();
    for (let timer = findNextTimer(); timer; timer = findNextTimer()) {
      const delayMs = Math.max(0, timer.dueUptimeMs - getUptimeMs());
      if (delayMs > remainingMs) break;
      remainingMs -= delayMs;
      skippedMs += delayMs;
      timers.delete(timer);
      timer.callback();
      await flushPromises();
    }
    skippedMs += remainingMs;
    scheduleRealTimeout();
  }

  return {
    format,
    advance,
    read: (): Clock => {
      const uptimeMs = getUptimeMs();
      return {
        now: bootTime + uptimeMs,
        uptimeMs,
        utcOffsetMs,
        nextOffsetChangeAt: null,
        ...format,
      };
    },
    startTimer(durationMs: number, callback: () => void): () => void {
      const timer = { dueUptimeMs: getUptimeMs() + durationMs, callback };
      timers.add(timer);
      scheduleRealTimeout();
      return () => {
        timers.delete(timer);
        scheduleRealTimeout();
      };
    },
    setLocalTime(nextLocalIsoTime: string) {
      bootTime = parseLocalTime(nextLocalIsoTime) - utcOffsetMs - getUptimeMs();
    },
    setUtcOffset(offsetMs: number) {
      utcOffsetMs = offsetMs;
    },
    getTimerCount: () => timers.size,
    dispose() {
      timers.clear();
      scheduleRealTimeout();
    },
  };
}
