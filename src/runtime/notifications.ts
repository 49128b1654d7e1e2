import { formatMessage } from '../i18n/format';
import type { AppNotification, NotificationId } from '../services/device';
import { selectLanguage, selectOverlayStatus } from '../store/selectors';
import type { AppState } from '../store/state';
import type { RuntimeContext } from './context';

type Content = Omit<AppNotification, 'id'>;

const NO_ACTION = { actionLabel: null, actionCommand: null };

/** Posts once per revocation, also across restarts, and only if the overlay had been running. */
function startRevocationNotice({ device, store, i18n, watch }: RuntimeContext) {
  let wasSwitchedOff = false;
  watch(selectOverlayStatus, (status) => {
    const isRevoked = status === 'permissionMissing';
    const { isRevocationNotified } = store.getState().records.appSettings;
    if (isRevoked && !isRevocationNotified && !wasSwitchedOff) {
      device.postNotification({
        id: 'overlayRevoked',
        title: i18n.t('notifications.revokedTitle'),
        body: i18n.t('notifications.revokedBody'),
        isAlert: true,
        ...NO_ACTION,
      });
    }
    if (!isRevoked && isRevocationNotified) device.cancelNotification('overlayRevoked');
    wasSwitchedOff = status === 'off';
    void store.updateRecord('appSettings', { isRevocationNotified: isRevoked });
  });
}

/** Keeps the notifications that mirror a state in the shade for as long as that state lasts. */
export function startNotifications(context: RuntimeContext): void {
  const { device, store, i18n, watch } = context;

  function mirrorState(
    id: NotificationId,
    selectIsActive: (state: AppState) => boolean,
    createContent: (state: AppState) => Content,
  ) {
    watch(
      (state) => selectIsActive(state) && [selectLanguage(state), state.permissions.notifications],
      (isActive) => {
        if (isActive) device.postNotification({ id, ...createContent(store.getState()) });
        else device.cancelNotification(id);
      },
    );
  }

  startRevocationNotice(context);
  mirrorState(
    'override',
    (state) => state.isOverridePending,
    ({ volumeRule }) => ({
      title: formatMessage({ name: '', pct: 0, ...volumeRule, kind: 'ruleBound' }, i18n.t),
      body: i18n.t('notifications.overrideBody'),
      isAlert: false,
      actionLabel: i18n.t('messages.override'),
      actionCommand: 'override',
    }),
  );
  mirrorState(
    'dim',
    (state) => state.settings.dimPct > 0 && state.permissions.overlay,
    () => ({
      title: i18n.t('notifications.dimTitle'),
      body: i18n.t('notifications.dimBody'),
      isAlert: false,
      actionLabel: i18n.t('notifications.clearDim'),
      actionCommand: 'clearDim',
    }),
  );
  mirrorState(
    'ruleFailure',
    (state) => state.hasRuleFailed,
    () => ({
      title: i18n.t('notifications.ruleFailureTitle'),
      body: i18n.t('notifications.ruleFailureBody'),
      isAlert: true,
      ...NO_ACTION,
    }),
  );
}
