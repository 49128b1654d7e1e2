import type { TFunction } from 'i18next';

import { isFlat } from '../domain/equalizer';
import { BOOST_RANGE } from '../domain/records';
import type { ServiceState } from '../services/device';
import { selectIsPremium, selectLanguage, selectOverlayStatus } from '../store/selectors';
import type { AppState } from '../store/state';
import type { RuntimeContext } from './context';

function selectIsServiceRequired({ records, settings }: AppState): boolean {
  return (
    records.overlayConfig.enabled ||
    settings.schedules.length > 0 ||
    settings.appRules.length > 0 ||
    settings.limitPct !== null ||
    settings.isHearingWarningOn ||
    settings.boostPct > BOOST_RANGE.min ||
    !isFlat(settings.bands) ||
    settings.dimPct > 0 ||
    settings.isProximityOn ||
    records.volumeRuleState.savedVolumes.length > 0 ||
    records.brightnessRuleState.savedBrightness !== null
  );
}

function selectServiceInputs(state: AppState) {
  // Defaults in place of unread records would stop the service, and its restart after boot.
  if (state.unreadableRecords.length > 0) return null;
  const status = selectOverlayStatus(state);
  return {
    isRequired: selectIsServiceRequired(state),
    isOverlayEnabled: status !== 'off',
    isOverlayRunning: status === 'visible' || status === 'hidden',
    isPremium: selectIsPremium(state),
    language: selectLanguage(state),
  };
}

function createServiceState(
  inputs: NonNullable<ReturnType<typeof selectServiceInputs>>,
  t: TFunction,
): ServiceState {
  return {
    isRequired: inputs.isRequired,
    isOverlayEnabled: inputs.isOverlayEnabled,
    isPremiumRequired: !inputs.isPremium,
    isRightToLeft: inputs.language === 'ar',
    serviceChannelName: t('notifications.serviceChannel'),
    alertChannelName: t('notifications.alertChannel'),
    notificationTitle: t(
      inputs.isOverlayRunning ? 'notifications.overlayTitle' : 'notifications.rulesTitle',
    ),
    notificationBody: t('notifications.serviceBody'),
    volumeDownLabel: t('notifications.volumeDown'),
    volumeUpLabel: t('notifications.volumeUp'),
    powerLabel: t('actions.power'),
    lockLabel: t('actions.lock'),
    tileLabel: t('home.masterSwitch'),
    tileSubtitle: t(inputs.isOverlayEnabled ? 'common.on' : 'common.off'),
  };
}

/** Tells Kotlin whether the service must run, and the text of its notification, widget and tile. */
export function startService({ device, i18n, watch }: RuntimeContext): void {
  watch(selectServiceInputs, (inputs) => {
    if (inputs) device.setServiceState(createServiceState(inputs, i18n.t));
  });
}
