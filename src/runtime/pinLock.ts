import { MAX_PIN_ATTEMPTS, matchesPin } from '../domain/pin';
import { PIN_LOCKOUT_MS } from '../domain/records';
import { SECOND_MS } from '../domain/time';
import type { RuntimeContext } from './context';

/** A restart during a lockout repeats at most this much of it. */
const CHECKPOINT_INTERVAL_MS = 10 * SECOND_MS;

export interface PinLockController {
  /** Counts a wrong `pin` as a failed attempt. Returns false for any `pin` during a lockout. */
  verifyPin(pin: string): boolean;
}

/** The lockout is a stored duration that counts down by uptime, so no clock change shortens it. */
export function startPinLock(context: RuntimeContext): PinLockController {
  const { device, store } = context;
  const checkpointTimer = context.createTimer();

  function countDown(endUptimeMs: number) {
    const lockoutRemainingMs = Math.max(0, endUptimeMs - device.getClock().uptimeMs);
    store.setState({ lockoutEndUptimeMs: lockoutRemainingMs > 0 ? endUptimeMs : null });
    void store.updateRecord('hearingSettings', { lockoutRemainingMs });
    if (lockoutRemainingMs === 0) return;
    const delayMs = Math.min(lockoutRemainingMs, CHECKPOINT_INTERVAL_MS);
    checkpointTimer.start(delayMs, () => countDown(endUptimeMs));
  }

  context.watch(
    ({ records }) => records.hearingSettings.lockoutRemainingMs > 0,
    (isLockedOut) => {
      const { lockoutRemainingMs } = store.getState().records.hearingSettings;
      if (isLockedOut) countDown(device.getClock().uptimeMs + lockoutRemainingMs);
    },
  );

  return {
    verifyPin(pin) {
      const { pinHash, failedPinCount, lockoutRemainingMs } =
        store.getState().records.hearingSettings;
      if (lockoutRemainingMs > 0) return false;
      const isCorrect = pinHash !== null && matchesPin(pin, pinHash);
      const nextCount = isCorrect ? 0 : failedPinCount + 1;
      void store.updateRecord(
        'hearingSettings',
        nextCount >= MAX_PIN_ATTEMPTS
          ? { failedPinCount: 0, lockoutRemainingMs: PIN_LOCKOUT_MS }
          : { failedPinCount: nextCount },
      );
      return isCorrect;
    },
  };
}
