import type { IconName } from '../components/Icon';
import type { ActionId, PanelBarId } from '../domain/records';

export const ACTION_ICONS: Record<ActionId, IconName> = {
  volUp: 'add',
  volDown: 'remove',
  power: 'power',
  lock: 'lock-closed',
  powerMenu: 'power',
  screenshot: 'scan',
  flashlight: 'flashlight',
  back: 'arrow-undo',
  home: 'home',
  recents: 'albums',
  notifications: 'notifications',
  vibrate: 'phone-portrait',
  openPanel: 'options',
  none: 'ban',
};

export const BAR_ICONS: Record<PanelBarId, IconName> = {
  media: 'musical-notes',
  boost: 'flash',
  calls: 'call',
  notifications: 'notifications',
  brightness: 'sunny',
  dimming: 'moon',
};
