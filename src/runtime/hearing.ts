import { addLoudTime, getWarningDelayMs, isLoud } from '../domain/hearing';
import { MINUTE_MS, SECOND_MS } from '../domain/time';
import { getVolumePct } from '../domain/volumeLevels';
import { selectBoostPct } from '../store/selectors';
import type { AppState } from '../store/state';
import type { RuntimeContext } from './context';
import type { Scheduler } from './scheduler';

/** The counter is stored this often during loud playback, so a killed process loses little. */
const CHECKPOINT_INTERVAL_MS = MINUTE_MS;

function selectIsLoud(state: AppState): boolean {
  const { thresholdPct } = state.records.hearingSettings;
  return (
    state.settings.isHearingWarningOn &&
    state.audio.isMediaPlaying &&
    isLoud(getVolumePct(state.volumes.media), selectBoostPct(state), thresholdPct)
  );
}

/** Counts loud playback by uptime and posts the warning. */
export function startHearing(context: RuntimeContext, scheduler: Scheduler): void {
  const { device, store, i18n } = context;
  const checkpointTimer = context.createTimer();
  let loudSinceUptimeMs: number | null = null;

  function postWarning(minuteCount: number) {
    device.postNotification({
      id: 'hearing',
      title: i18n.t('notifications.hearingTitle'),
      body: i18n.t('notifications.hearingBody', { count: Math.round(minuteCount) }),
      isAlert: true,
      actionLabel: i18n.t('actions.volDown'),
      actionCommand: 'volDown',
    });
  }

  function updateCounter() {
    const state = store.getState();
    const clock = device.getClock();
    const isLoudNow = selectIsLoud(state);
    let settings = state.records.hearingSettings;
    if (loudSinceUptimeMs !== null) {
      settings = addLoudTime(settings, clock.uptimeMs - loudSinceUptimeMs, clock);
    }
    loudSinceUptimeMs = isLoudNow ? clock.uptimeMs : null;

    if (isLoudNow && getWarningDelayMs(settings, clock) === 0) {
      postWarning(settings.loudMinutesToday);
      settings = { ...settings, lastWarningAt: clock.now };
    }
    if (isLoudNow) checkpointTimer.start(CHECKPOINT_INTERVAL_MS, updateCounter);
    else checkpointTimer.cancel();
    // Whole seconds keep the alarm from being set again for a rounding difference.
    const warningAt =
      Math.ceil((clock.now + getWarningDelayMs(settings, clock)) / SECOND_MS) * SECOND_MS;
    scheduler.setDeadline('hearingWarning', isLoudNow ? warningAt : null);
    if (settings !== state.records.hearingSettings) {
      void store.updateRecord('hearingSettings', settings);
    }
  }

  context.watch(
    (state) => [selectIsLoud(state), state.clock, state.records.hearingSettings.warnAfterMin],
    updateCounter,
  );
}
