import type { Device } from '../services/device';

/** One restartable device timer. */
export interface Timer {
  /** Replaces the pending callback, if there is one. */
  start(durationMs: number, callback: () => void): void;
  cancel(): void;
  isRunning(): boolean;
}

export function createTimer(device: Device): Timer {
  let cancelPending: (() => void) | null = null;

  function cancel() {
    cancelPending?.();
    cancelPending = null;
  }

  return {
    cancel,
    start(durationMs, callback) {
      cancel();
      cancelPending = device.startTimer(durationMs, () => {
        cancelPending = null;
        callback();
      });
    },
    isRunning: () => cancelPending !== null,
  };
}

/** Runs `callback` at once, then at most once per `intervalMs`. The last call is never dropped. */
export function throttle(timer: Timer, intervalMs: number, callback: () => void): () => void {
  let isCallPending = false;

  function runThrottled() {
    if (timer.isRunning()) {
      isCallPending = true;
      return;
    }
    isCallPending = false;
    timer.start(intervalMs, () => isCallPending && runThrottled());
    callback();
  }

  return runThrottled;
}
