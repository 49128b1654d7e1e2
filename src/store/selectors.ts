import {
  getGroupLayout,
  getPlacement,
  getRestPosition,
  getTuckedPosition,
  type GroupEnvironment,
  type GroupLayout,
  type Placement,
  type Point,
  type Rect,
} from '../domain/geometry';
import { type AppRule, BOOST_RANGE, type Language } from '../domain/records';
import type { AppState } from './state';

export function selectIsPremium(state: AppState): boolean {
  return state.tier.kind !== 'free';
}

export function selectLanguage({ records, capabilities }: AppState): Language {
  return records.appSettings.language ?? (capabilities.systemLanguage === 'ar' ? 'ar' : 'en');
}

export function selectForegroundRule({ settings, foregroundApp }: AppState): AppRule | undefined {
  return settings.appRules.find((rule) => rule.packageName === foregroundApp?.packageName);
}

/** The boost that the device really applies. */
export function selectBoostPct(state: AppState): number {
  return state.isBoostRefused ? BOOST_RANGE.min : state.settings.boostPct;
}

export type OverlayStatus = 'off' | 'permissionMissing' | 'hidden' | 'visible';

export function selectOverlayStatus(state: AppState): OverlayStatus {
  if (!state.records.overlayConfig.enabled) return 'off';
  if (!state.permissions.overlay) return 'permissionMissing';
  const isHidden =
    state.isCapturingScreenshot ||
    state.isAdShowing ||
    state.isFullScreenVideo ||
    (state.settings.hideInGames && state.foregroundApp?.isGame) ||
    selectForegroundRule(state)?.hide;
  return isHidden ? 'hidden' : 'visible';
}

export function selectIsOverlayOnScreen(state: AppState): boolean {
  return selectOverlayStatus(state) === 'visible' && state.screen.isScreenOn;
}

export function selectGroupLayout(state: AppState): GroupLayout {
  return getGroupLayout(state.records.overlayConfig, state.display);
}

export function selectPlacement(state: AppState): Placement {
  return getPlacement(state.records.overlayConfig, selectLanguage(state));
}

export function selectIsTuckedIn(state: AppState): boolean {
  return state.records.overlayConfig.tucked && !state.isSlidOut;
}

export function selectGroupEnvironment({
  display,
  keyboardHeight,
  records,
}: AppState): GroupEnvironment {
  return { display, keyboardHeight: records.overlayConfig.avoidKeyboard ? keyboardHeight : 0 };
}

/** The group's rectangle while it is slid out. The popover is placed beside it. */
export function selectRestRect(state: AppState): Rect {
  const layout = selectGroupLayout(state);
  const position = getRestPosition(selectPlacement(state), layout, selectGroupEnvironment(state));
  return { ...position, width: layout.width, height: layout.height };
}

/** Where the group is, or moves to, while no finger holds it. */
export function selectGroupPosition(state: AppState): Point {
  const getPosition = selectIsTuckedIn(state) ? getTuckedPosition : getRestPosition;
  return getPosition(
    selectPlacement(state),
    selectGroupLayout(state),
    selectGroupEnvironment(state),
  );
}
