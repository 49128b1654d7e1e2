import { SECOND_MS } from '../domain/time';
import type { RuntimeContext } from './context';
import type { PopoverController } from './popover';

const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

/** Repeats failed reads and writes, and reports a failed write while the app is closed. */
export function startStorageRecovery(context: RuntimeContext, popover: PopoverController): void {
  const { store, watch } = context;
  const retryTimer = context.createTimer();

  function scheduleRetry(delayMs: number) {
    retryTimer.start(delayMs, () => {
      scheduleRetry(Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
      if (store.getState().unreadableRecords.length > 0) void store.loadRecords();
      void store.retryFailedWrites();
    });
  }

  watch(
    (state) => state.unreadableRecords.length + state.unsavedRecords.length > 0,
    (hasFailure) => (hasFailure ? scheduleRetry(2 * SECOND_MS) : retryTimer.cancel()),
  );
  watch(
    (state) => state.unsavedRecords.length > 0,
    (hasFailedWrite) => {
      const isAppClosed = !store.getState().screen.isActivityResumed;
      if (hasFailedWrite && isAppClosed) popover.showMessage({ kind: 'saveFailed' });
    },
  );
}
