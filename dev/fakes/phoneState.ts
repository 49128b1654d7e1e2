import type {
  Brightness,
  Capabilities,
  Display,
  PermissionName,
  Permissions,
  VolumeStream,
} from '../../src/domain/deviceState';
import type { ActionId } from '../../src/domain/records';
import type {
  AppNotification,
  OverlayVisibility,
  ServiceState,
  WindowFrame,
  WindowId,
} from '../../src/services/device';
import { AZRAR_PACKAGE, INSTALLED_APPS } from './installedApps';

export interface PhoneOptions {
  maxIndex?: number;
  permissions?: Partial<Permissions>;
}

export type OutputId = 'speaker' | 'headphones';

const PORTRAIT_DISPLAY: Display = {
  width: 390,
  height: 844,
  insetTop: 24,
  insetRight: 0,
  insetBottom: 16,
  insetLeft: 0,
};

/** What a process owns, and loses when it dies. */
export function createProcessState() {
  return {
    overlay: null as OverlayVisibility | null,
    frames: {} as Partial<Record<WindowId, WindowFrame>>,
    dimPct: 0,
    boostPct: 100,
    equalizerBands: [] as number[],
    isProximityEnabled: false,
  };
}

export type PhoneState = ReturnType<typeof createPhoneState>;

/** Everything that Android holds. Tests read it, and set its `faults`. */
export function createPhoneState({ maxIndex = 30, permissions }: PhoneOptions) {
  return {
    ...createProcessState(),
    permissions: {
      overlay: false,
      accessibility: false,
      notifications: false,
      writeSettings: false,
      exactAlarms: true,
      ...permissions,
    } satisfies Permissions,
    capabilities: {
      hasProximitySensor: true,
      canRequestWidget: true,
      canRequestTile: true,
      systemLanguage: 'en',
    } as Capabilities,
    faults: {
      ignoresVolumeWrites: false,
      ignoresBrightnessWrites: false,
      isDoNotDisturbOn: false,
      refusesBoost: false,
      refusesEqualizer: false,
      refusesGlobalActions: false,
      appList: 'ready' as 'ready' | 'pending' | 'failing',
      flashlight: 'ready' as 'ready' | 'busy' | 'missing',
      /** How long the index lags behind a route change. */
      routeDelayMs: 0,
    },

    display: PORTRAIT_DISPLAY,
    keyboardHeight: 0,
    isScreenOn: true,
    isNear: false,
    foregroundPackage: AZRAR_PACKAGE,
    isActivityAlive: true,
    installedApps: INSTALLED_APPS,
    brightness: { level: 120, maxLevel: 255, isAutomatic: true } as Brightness,

    outputId: 'speaker' as OutputId,
    /** The output that volume calls reach; it follows `outputId` after `routeDelayMs`. */
    routedOutputId: 'speaker' as OutputId,
    mediaMaxIndex: maxIndex,
    indices: {
      speaker: Math.floor(maxIndex / 2),
      headphones: Math.min(9, maxIndex),
      call: 4,
      notification: 5,
    },
    isMediaPlaying: false,
    isInCall: false,
    isVibrateOn: false,
    isFlashlightOn: false,

    service: null as ServiceState | null,
    alarmTime: null as number | null,
    /** The system page or dialog that the app opened. */
    systemPage: null as PermissionName | 'appInfo' | 'addWidget' | 'addTile' | null,
    notifications: [] as AppNotification[],
    toasts: [] as string[],
    globalActions: [] as ActionId[],
    volumeWrites: [] as { stream: VolumeStream; outputId: OutputId; index: number }[],
    callCounts: {
      requestRendering: 0,
      setBoost: 0,
      setEq: 0,
      setBrightness: 0,
      postNotification: 0,
    },
  };
}
