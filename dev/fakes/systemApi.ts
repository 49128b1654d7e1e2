import type { Device, GlobalAction, GlobalActionResult } from '../../src/services/device';
import { AZRAR_PACKAGE, createIconUri, GAME_PACKAGE, VIDEO_PACKAGE } from './installedApps';
import type { PhoneState } from './phoneState';

const WALLPAPER_PALETTE = { accent: '#4F6BC4', container: '#DBE1FF', onContainer: '#00174B' };

function isActivityResumed(state: PhoneState): boolean {
  const isInFront = state.foregroundPackage === AZRAR_PACKAGE && state.systemPage === null;
  return state.isActivityAlive && state.isScreenOn && isInFront;
}

export function isFullScreenApp(packageName: string): boolean {
  return packageName === VIDEO_PACKAGE || packageName === GAME_PACKAGE;
}

/** The read-only calls. */
export function createQueryApi(state: PhoneState) {
  return {
    canDrawOverlays: () => state.permissions.overlay,
    getPermissions: () => ({ ...state.permissions }),
    getCapabilities: () => ({ ...state.capabilities }),
    getDisplay: () => state.display,
    getWallpaperPalette: () => WALLPAPER_PALETTE,
    getKeyboardHeight: () => state.keyboardHeight,
    getBrightness: () => state.brightness,
    getScreenState: () => ({
      isScreenOn: state.isScreenOn,
      isStatusBarHidden: isFullScreenApp(state.foregroundPackage),
      isActivityResumed: isActivityResumed(state),
    }),
    getForegroundApp() {
      const packageName = state.foregroundPackage;
      if (!state.permissions.accessibility) return null;
      return { packageName, isGame: packageName === GAME_PACKAGE };
    },
    async getInstalledApps() {
      if (state.faults.appList === 'pending') await new Promise(() => undefined);
      if (state.faults.appList === 'failing') throw new Error('The package manager did not answer');
      return state.installedApps.map(({ packageName, label }) => ({ packageName, label }));
    },
    async getAppIconUri(packageName) {
      const app = state.installedApps.find((other) => other.packageName === packageName);
      return app ? createIconUri(app) : null;
    },
  } satisfies Partial<Device>;
}

/** The calls that change the phone. `update` applies a change and sends the resulting events. */
export function createSystemApi(state: PhoneState, update: (change: Partial<PhoneState>) => void) {
  function runGlobalAction(action: GlobalAction | 'lock'): GlobalActionResult {
    if (!state.permissions.accessibility) return 'accessibilityRequired';
    if (state.faults.refusesGlobalActions) return 'refused';
    update({
      globalActions: [...state.globalActions, action],
      isScreenOn: state.isScreenOn && action !== 'lock',
    });
    return 'performed';
  }

  const getOtherNotifications = (id: string) =>
    state.notifications.filter((item) => item.id !== id);

  return {
    requestPermission: (name) => update({ systemPage: name }),
    openAppInfo: () => update({ systemPage: 'appInfo' }),
    requestWidget: () => update({ systemPage: 'addWidget' }),
    requestTile: () => update({ systemPage: 'addTile' }),
    openApp: () => update({ foregroundPackage: AZRAR_PACKAGE, isActivityAlive: true }),

    showOverlay: (config) => update({ overlay: state.permissions.overlay ? config : null }),
    hideOverlay: () => update({ overlay: null }),
    setWindowFrame: (windowId, frame) => update({ frames: { ...state.frames, [windowId]: frame } }),
    setDimLevel: (dimPct) => update({ dimPct }),
    requestRendering() {
      state.callCounts.requestRendering += 1;
    },
    setBrightness(level, isAutomatic) {
      state.callCounts.setBrightness += 1;
      if (state.permissions.writeSettings && !state.faults.ignoresBrightnessWrites) {
        update({ brightness: { ...state.brightness, level, isAutomatic } });
      }
      return state.brightness;
    },
    setProximityEnabled: (isProximityEnabled) => update({ isProximityEnabled }),

    lockScreen: () => runGlobalAction('lock'),
    performGlobalAction: runGlobalAction,
    toggleFlashlight() {
      if (state.faults.flashlight !== 'ready') return state.faults.flashlight;
      update({ isFlashlightOn: !state.isFlashlightOn });
      return state.isFlashlightOn ? 'on' : 'off';
    },

    setServiceState: (service) => update({ service }),
    postNotification(notification) {
      state.callCounts.postNotification += 1;
      if (!state.permissions.notifications) return;
      update({ notifications: [...getOtherNotifications(notification.id), notification] });
    },
    cancelNotification: (id) => update({ notifications: getOtherNotifications(id) }),
    showToast: (text) => update({ toasts: [...state.toasts, text] }),
  } satisfies Partial<Device>;
}
