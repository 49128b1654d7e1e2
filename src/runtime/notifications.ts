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
  const { device, i18n, watch } = context;

  /** `select` returns a falsy value while the state is inactive. */
  function mirrorState<Value>(
    id: NotificationId,
    select: (state: AppState) => Value | false | null,
    createContent: (value: Value) => Content,
  ) {
    watch(
      (state) => {
        const value = select(state);
        // A new language or a new grant posts the notification again.
        return value
          ? { value, language: selectLanguage(state), isAllowed: state.permissions.notifications }
          : null;
      },
      (active) => {
        if (active) device.postNotification({ id, ...createContent(active.value) });
        else device.cancelNotification(id);
      },
    );
  }

  startRevocationNotice(context);
  mirrorState(
    'override',
    (state) => state.isOverridePending && state.volumeRule,
    ({ name, pct }) => ({
      title: formatMessage({ kind: 'ruleBound', name, pct }, i18n.t),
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
