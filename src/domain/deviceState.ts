/** The values that the device reports and that the pure rules take as arguments. */

export interface Clock {
  /** Wall clock, in milliseconds since the epoch. */
  now: number;
  /** Milliseconds since boot, deep sleep included. A wall clock change does not affect it. */
  uptimeMs: number;
  /** Local time minus UTC at `now`. */
  utcOffsetMs: number;
  /** The next daylight saving transition, or null if the time zone has none. */
  nextOffsetChangeAt: number | null;
  uses24HourFormat: boolean;
}

export type PermissionName =
  'overlay' | 'accessibility' | 'notifications' | 'writeSettings' | 'exactAlarms';

export type Permissions = Record<PermissionName, boolean>;

/** Display size and the insets of the system bars and cutout, in dp. Never mirrored. */
export interface Display {
  width: number;
  height: number;
  insetTop: number;
  insetRight: number;
  insetBottom: number;
  insetLeft: number;
}

export interface ScreenState {
  isScreenOn: boolean;
  /** Updated only while the overlay windows exist; false otherwise. */
  isStatusBarHidden: boolean;
  isActivityResumed: boolean;
}

export interface ForegroundApp {
  packageName: string;
  isGame: boolean;
}

export interface InstalledApp {
  packageName: string;
  label: string;
}

export type VolumeStream = 'media' | 'call' | 'notification';

export interface VolumeLevel {
  index: number;
  minIndex: number;
  maxIndex: number;
  /** Identifies the active media output across restarts. Android stores one index per output. */
  outputId: string;
  /** True if the active media output is a wired or Bluetooth audio device. */
  isHeadphones: boolean;
  /** False just after a route change, while `index` may still belong to the previous output. */
  isOutputSettled: boolean;
}

export interface AudioState {
  isMediaPlaying: boolean;
  /** True while the phone rings or a call is in progress. */
  isInCall: boolean;
}

export interface Brightness {
  /** The raw system setting, from 1 to `maxLevel`. */
  level: number;
  maxLevel: number;
  isAutomatic: boolean;
}

export interface EqualizerLayout {
  centerFrequenciesHz: number[];
  minGainDb: number;
  maxGainDb: number;
}

/** Material You colors, as #RRGGBB. */
export interface WallpaperPalette {
  accent: string;
  container: string;
  onContainer: string;
}

export interface Capabilities {
  hasProximitySensor: boolean;
  canRequestWidget: boolean;
  canRequestTile: boolean;
  /** ISO 639-1 code of the system locale. */
  systemLanguage: string;
}
