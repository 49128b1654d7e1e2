import type {
  AudioState,
  Brightness,
  Capabilities,
  Clock,
  Display,
  EqualizerLayout,
  ForegroundApp,
  InstalledApp,
  PermissionName,
  Permissions,
  ScreenState,
  VolumeLevel,
  VolumeStream,
  WallpaperPalette,
} from '../domain/deviceState';

export type Unsubscribe = () => void;

/** A change event has no payload: events arrive late, so the listener reads the current value. */
type ChangeEvent = (listener: () => void) => Unsubscribe;

interface TimeApi {
  getClock(): Clock;
  /** The wall clock, the time zone or the 12/24-hour setting changed. */
  onClockChange: ChangeEvent;
  /** Unlike a JS timer, it also fires while no Activity is resumed. Returns its cancel function. */
  startTimer(durationMs: number, callback: () => void): () => void;
  /** Replaces the single wall clock alarm; null cancels it. Exact when Android allows it. */
  setAlarm(time: number | null): void;
  /** The alarm fired, or a minute tick found it overdue. */
  onAlarm: ChangeEvent;
}

interface PermissionApi {
  canDrawOverlays(): boolean;
  getPermissions(): Permissions;
  onPermissionsChange: ChangeEvent;
  /** Opens the system dialog or settings page that grants `name`. */
  requestPermission(name: PermissionName): void;
  /** Opens App info, which has "Allow restricted settings", "Clear storage" and "Battery". */
  openAppInfo(): void;
}

export type WindowId = 'controls' | 'popover';

/** Display coordinates in dp, from the top left corner. The frame may be partly off screen. */
export interface WindowFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface OverlayVisibility {
  isControlsVisible: boolean;
  isPopoverVisible: boolean;
}

interface WindowApi {
  /**
   * Creates both overlay windows if they do not exist, and sets their visibility. A hidden window
   * keeps its React surface and takes no touch. A window stays hidden until it has a frame.
   */
  showOverlay(config: OverlayVisibility): void;
  /** Removes both overlay windows and stops the keyboard and status bar polling. */
  hideOverlay(): void;
  /** Applies at most one update per display frame. */
  setWindowFrame(windowId: WindowId, frame: WindowFrame): void;
  /** A touch landed outside both overlay windows while the popover was visible. */
  onOutsideTouch: ChangeEvent;
  /** Sets the opacity of the dim window, from 0 to 80. */
  setDimLevel(pct: number): void;
  /** Lets React mount and animate for `durationMs` while no Activity is resumed. */
  requestRendering(durationMs: number): void;
}

interface ScreenApi {
  getDisplay(): Display;
  /** Null below Android 12. */
  getWallpaperPalette(): WallpaperPalette | null;
  /** The display size, the insets or the wallpaper palette changed. */
  onDisplayChange: ChangeEvent;
  /** The distance in dp from the display's bottom edge to the keyboard's top edge; 0 if closed. */
  getKeyboardHeight(): number;
  onKeyboardHeight: ChangeEvent;
  getScreenState(): ScreenState;
  onScreenStateChange: ChangeEvent;
  getBrightness(): Brightness;
  /** Returns the brightness read back, which is unchanged if the write was refused. */
  setBrightness(level: number, isAutomatic: boolean): Brightness;
  setProximityEnabled(isEnabled: boolean): void;
  /** Reports the initial reading after `setProximityEnabled(true)`, then each change. */
  onProximity(listener: (isNear: boolean) => void): Unsubscribe;
}

export type EffectResult = 'applied' | 'refused';

interface AudioApi {
  getVolume(stream: VolumeStream): VolumeLevel;
  /**
   * Writes the index round(pct / 100 * maxIndex); `pct` may be fractional. Returns the level read
   * back, which is unchanged if Android refused or ignored the write.
   */
  setVolume(stream: VolumeStream, pct: number): VolumeLevel;
  /** Also fires, late, for the app's own writes. */
  onVolumeChange: ChangeEvent;
  /** The media output changed. Fires again when `isOutputSettled` becomes true. */
  onHeadphones: ChangeEvent;
  getAudioState(): AudioState;
  onAudioStateChange: ChangeEvent;
  /** Sets the loudness effect of the global output session. 100 releases the effect. */
  setBoost(pct: number): EffectResult;
  /** Null if the device refuses an equalizer on the global output session. */
  getEqualizerLayout(): EqualizerLayout | null;
  /** Takes one gain in dB per band of `getEqualizerLayout`. An empty array releases the effect. */
  setEq(bands: number[]): EffectResult;
  /** An effect lost or regained control of the audio engine and must be set again. */
  onEffectControlChange: ChangeEvent;
}

export type GlobalAction =
  'powerMenu' | 'screenshot' | 'back' | 'home' | 'recents' | 'notifications';
export type GlobalActionResult = 'performed' | 'accessibilityRequired' | 'refused';
export type FlashlightResult = 'on' | 'off' | 'busy' | 'missing';
export type RingerResult = 'vibrate' | 'normal' | 'refused';

interface ActionApi {
  lockScreen(): GlobalActionResult;
  performGlobalAction(action: GlobalAction): GlobalActionResult;
  toggleFlashlight(): FlashlightResult;
  toggleVibrateMode(): RingerResult;
}

interface AppApi {
  /** Null while the accessibility service is off or has seen no app yet. */
  getForegroundApp(): ForegroundApp | null;
  onForegroundApp: ChangeEvent;
  /** The launchable apps other than Azrar, in no particular order. */
  getInstalledApps(): Promise<InstalledApp[]>;
  /** An image URI, or null if `packageName` is not installed. */
  getAppIconUri(packageName: string): Promise<string | null>;
  /** Brings Azrar's Activity to the front. */
  openApp(): void;
}

export type CommandName =
  'volUp' | 'volDown' | 'power' | 'lock' | 'override' | 'clearDim' | 'toggleOverlay';

export interface Command {
  name: CommandName;
  source: 'notification' | 'widget' | 'tile';
}

/** Kotlin persists this record, because it needs the values before JS has started. */
export interface ServiceState {
  /** The foreground service runs, and restarts after boot and update, while this is true. */
  isRequired: boolean;
  /** The state of the quick settings tile. */
  isOverlayEnabled: boolean;
  /** If true, the runtime answers a widget or tile command with `openApp`. */
  isPremiumRequired: boolean;
  isRightToLeft: boolean;
  serviceChannelName: string;
  alertChannelName: string;
  notificationTitle: string;
  notificationBody: string;
  volumeDownLabel: string;
  volumeUpLabel: string;
  powerLabel: string;
  lockLabel: string;
  tileLabel: string;
  tileSubtitle: string;
}

export type NotificationId = 'overlayRevoked' | 'override' | 'dim' | 'hearing' | 'ruleFailure';

export interface AppNotification {
  /** A notification replaces the previous one with the same id. A tap on it opens the app. */
  id: NotificationId;
  title: string;
  body: string;
  /** True posts to the high-importance channel; false to the silent service channel. */
  isAlert: boolean;
  /** The one action button, or null in both fields. */
  actionLabel: string | null;
  actionCommand: CommandName | null;
}

interface ServiceApi {
  getCapabilities(): Capabilities;
  setServiceState(state: ServiceState): void;
  /** Kotlin queues commands until this call. */
  notifyRuntimeReady(): void;
  onCommand(listener: (command: Command) => void): Unsubscribe;
  postNotification(notification: AppNotification): void;
  cancelNotification(id: NotificationId): void;
  showToast(text: string): void;
  /** Asks the launcher to pin the widget. Requires `canRequestWidget`. */
  requestWidget(): void;
  /** Asks Android to add the quick settings tile. Requires `canRequestTile`. */
  requestTile(): void;
}

/** Everything that the app asks of Android. No method needs an Activity or throws on a refusal. */
export type Device = TimeApi &
  PermissionApi &
  WindowApi &
  ScreenApi &
  AudioApi &
  ActionApi &
  AppApi &
  ServiceApi;
