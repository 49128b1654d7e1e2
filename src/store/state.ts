import type {
  AudioState,
  Brightness,
  Capabilities,
  Clock,
  Display,
  ForegroundApp,
  Permissions,
  ScreenState,
  VolumeLevel,
  VolumeStream,
  WallpaperPalette,
} from '../domain/deviceState';
import { type EffectiveSettings, getEffectiveSettings } from '../domain/effectiveSettings';
import type { Tier } from '../domain/entitlement';
import type { Size } from '../domain/geometry';
import type { Message } from '../domain/messages';
import { DEFAULT_RECORDS, type RecordName, type Records } from '../domain/records';
import type { VolumeRule } from '../domain/volumeRules';
import type { Device } from '../services/device';

/** The last values read from the device. */
interface DeviceState {
  capabilities: Capabilities;
  /** Read at each deadline, clock change and wake-up; not continuously. */
  clock: Clock;
  permissions: Permissions;
  display: Display;
  wallpaperPalette: WallpaperPalette | null;
  keyboardHeight: number;
  screen: ScreenState;
  audio: AudioState;
  foregroundApp: ForegroundApp | null;
  volumes: Record<VolumeStream, VolumeLevel>;
  brightness: Brightness;
}

export interface PopoverContent {
  /** The stream of the level bar, the panel, or null for a message alone. */
  view: VolumeStream | 'panel' | null;
  message: Message | null;
}

interface OverlayState {
  /** Tucked buttons are slid out until the idle timeout. */
  isSlidOut: boolean;
  isDragging: boolean;
  /** True for a moment after each touch. Looping styles animate only then. */
  isInUse: boolean;
  /** A closed popover holds the view that is likely to be opened next, so that it opens at once. */
  popover: PopoverContent;
  popoverPhase: 'open' | 'closing' | 'closed';
  /** Null until React has measured `popover`. */
  popoverSize: Size | null;
  isFullScreenVideo: boolean;
  isCapturingScreenshot: boolean;
  isAdShowing: boolean;
}

interface RuleState {
  volumeRule: VolumeRule | null;
  activeScheduleId: string | null;
  /** The device did not accept the level of the current rule or restore. */
  hasRuleFailed: boolean;
  /** The user tried to go above the level of `volumeRule`. */
  isOverridePending: boolean;
  isBoostRefused: boolean;
  isEqualizerRefused: boolean;
  /** The uptime at which the PIN lockout ends. */
  lockoutEndUptimeMs: number | null;
}

export interface AppState extends DeviceState, OverlayState, RuleState {
  records: Records;
  /** These hold their defaults in `records` and are never written. */
  unreadableRecords: RecordName[];
  unsavedRecords: RecordName[];
  tier: Tier;
  /** Derived from `records` and `tier`. */
  settings: EffectiveSettings;
  isPurchasing: boolean;
  /** A screen that the overlay, the widget or the tile asked the settings app to open. */
  requestedScreen: 'Paywall' | 'Accessibility' | null;
}

export function readVolumes(device: Device): DeviceState['volumes'] {
  return {
    media: device.getVolume('media'),
    call: device.getVolume('call'),
    notification: device.getVolume('notification'),
  };
}

export function createInitialState(device: Device): AppState {
  return {
    capabilities: device.getCapabilities(),
    clock: device.getClock(),
    permissions: device.getPermissions(),
    display: device.getDisplay(),
    wallpaperPalette: device.getWallpaperPalette(),
    keyboardHeight: device.getKeyboardHeight(),
    screen: device.getScreenState(),
    audio: device.getAudioState(),
    foregroundApp: device.getForegroundApp(),
    volumes: readVolumes(device),
    brightness: device.getBrightness(),

    isSlidOut: false,
    isDragging: false,
    isInUse: false,
    popover: { view: null, message: null },
    popoverPhase: 'closed',
    popoverSize: null,
    isFullScreenVideo: false,
    isCapturingScreenshot: false,
    isAdShowing: false,

    volumeRule: null,
    activeScheduleId: null,
    hasRuleFailed: false,
    isOverridePending: false,
    isBoostRefused: false,
    isEqualizerRefused: false,
    lockoutEndUptimeMs: null,

    records: DEFAULT_RECORDS,
    unreadableRecords: [],
    unsavedRecords: [],
    tier: { kind: 'free' },
    settings: getEffectiveSettings(DEFAULT_RECORDS, false),
    isPurchasing: false,
    requestedScreen: null,
  };
}
