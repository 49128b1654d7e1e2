import { getPopoverFrame } from '../domain/popoverGeometry';
import { SECOND_MS } from '../domain/time';
import {
  selectGroupEnvironment,
  selectIsOverlayOnScreen,
  selectLanguage,
  selectOverlayStatus,
  selectRestRect,
} from '../store/selectors';
import type { AppState } from '../store/state';
import type { RuntimeContext } from './context';

/** Longer than the slowest spring. */
const RENDERING_DURATION_MS = 1.5 * SECOND_MS;
const FULL_SCREEN_DELAY_MS = SECOND_MS;

function selectWindowState(state: AppState) {
  const status = selectOverlayStatus(state);
  if (status === 'off' || status === 'permissionMissing') return null;
  const isControlsVisible = status === 'visible';
  const hasPopover =
    state.popoverPhase !== 'closed' && state.popoverSize !== null && !state.isDragging;
  return { isControlsVisible, isPopoverVisible: isControlsVisible && hasPopover };
}

/** Everything that the two overlay roots draw or animate. */
function selectRenderedState(state: AppState): unknown[] {
  if (!selectIsOverlayOnScreen(state)) return [];
  const { records, settings } = state;
  return [
    records.overlayConfig,
    records.gestureBindings,
    selectLanguage(state),
    state.tier,
    state.display,
    state.wallpaperPalette,
    state.keyboardHeight,
    state.isSlidOut,
    state.isInUse,
    state.popover,
    state.popoverPhase,
    state.volumes,
    state.brightness,
    state.isBoostRefused,
    settings.boostPct,
    settings.dimPct,
    records.panelBars,
  ];
}

function startFullScreenDetection({ store, watch, createTimer }: RuntimeContext) {
  const timer = createTimer();
  watch(
    ({ settings, screen, audio }) =>
      settings.hideInVideo && screen.isStatusBarHidden && audio.isMediaPlaying,
    (isFullScreen) => {
      timer.cancel();
      if (!isFullScreen) store.setState({ isFullScreenVideo: false });
      else timer.start(FULL_SCREEN_DELAY_MS, () => store.setState({ isFullScreenVideo: true }));
    },
  );
}

/** Derives the three windows from the store. The controls' frame follows its own animation. */
export function startWindows(context: RuntimeContext): void {
  const { device, watch } = context;
  startFullScreenDetection(context);

  watch(
    (state) =>
      state.permissions.overlay && !state.isCapturingScreenshot ? state.settings.dimPct : 0,
    (dimPct) => device.setDimLevel(dimPct),
  );
  watch(
    (state) =>
      state.popoverSize &&
      getPopoverFrame(state.popoverSize, selectRestRect(state), selectGroupEnvironment(state)),
    (frame) => frame && device.setWindowFrame('popover', frame),
  );
  watch(selectWindowState, (config) =>
    config ? device.showOverlay(config) : device.hideOverlay(),
  );
  watch(selectRenderedState, (renderedState) => {
    if (renderedState.length > 0) device.requestRendering(RENDERING_DURATION_MS);
  });
}
