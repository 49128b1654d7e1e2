import { isSameJson } from '../domain/collections';
import type { VolumeStream } from '../domain/deviceState';
import type { Message } from '../domain/messages';
import { SECOND_MS } from '../domain/time';
import { formatMessage } from '../i18n/format';
import { selectIsOverlayOnScreen } from '../store/selectors';
import { type AppState, type PopoverContent, readVolumes } from '../store/state';
import type { RuntimeContext } from './context';

export const POPOVER_FADE_MS = 150;
/** A message must stay long enough to be read and answered, whatever the idle timeout. */
const MIN_MESSAGE_DURATION_MS = 5 * SECOND_MS;
const IN_USE_DURATION_MS = SECOND_MS;
const TOAST_INTERVAL_MS = 2 * SECOND_MS;

/** The level bar, the panel, messages, and the idle timeout that closes them and tucks the keys. */
export interface PopoverController {
  showLevel(stream: VolumeStream): void;
  togglePanel(): void;
  /** Draws `message` in the overlay, or shows a toast if the overlay is not on screen. */
  showMessage(message: Message | null): void;
  showToast(message: Message): void;
  dismissMessage(): void;
  close(): void;
  slideOut(): void;
  /** Suspends the idle timeout until `endTouch`. */
  beginTouch(): void;
  endTouch(): void;
}

export function startPopover(context: RuntimeContext): PopoverController {
  const { device, store, i18n } = context;
  const idleTimer = context.createTimer();
  const fadeTimer = context.createTimer();
  const usageTimer = context.createTimer();
  let isTouching = false;
  let lastToast = { kind: '', uptimeMs: 0 };

  const isOverlayVisible = () => selectIsOverlayOnScreen(store.getState());

  function getOpenContent(): PopoverContent {
    const { popover, popoverPhase } = store.getState();
    return popoverPhase === 'open' ? popover : { view: null, message: null };
  }

  function setContent(content: PopoverContent, popoverPhase: AppState['popoverPhase']) {
    const state = store.getState();
    // A hidden window is measured again before it shows other content. A visible one is resized.
    const isSizeStale = state.popoverPhase === 'closed' && !isSameJson(content, state.popover);
    fadeTimer.cancel();
    store.setState({
      popover: content,
      popoverPhase,
      popoverSize: isSizeStale ? null : state.popoverSize,
    });
  }

  function finishClosing() {
    const view = store.getState().records.overlayConfig.mode === 'bubble' ? 'panel' : 'media';
    store.setState({ popoverPhase: 'closed' });
    setContent({ view, message: null }, 'closed');
  }

  function close() {
    if (store.getState().popoverPhase !== 'open') return;
    store.setState({ popoverPhase: 'closing' });
    // The finger that was on the popover sends no release once its window is hidden.
    isTouching = false;
    fadeTimer.start(POPOVER_FADE_MS, finishClosing);
    restartIdleTimer();
  }

  function restartIdleTimer() {
    const { records, popoverPhase, isSlidOut } = store.getState();
    const { hideAfterSec } = records.overlayConfig;
    if (isTouching || hideAfterSec === null || !(popoverPhase === 'open' || isSlidOut)) {
      idleTimer.cancel();
      return;
    }
    const minDurationMs = getOpenContent().message ? MIN_MESSAGE_DURATION_MS : 0;
    idleTimer.start(Math.max(hideAfterSec * SECOND_MS, minDurationMs), () => {
      store.setState({ isSlidOut: false });
      close();
    });
  }

  function open(content: PopoverContent) {
    if (!isOverlayVisible()) return;
    setContent(content, 'open');
    restartIdleTimer();
  }

  function showToast(message: Message) {
    const { uptimeMs } = device.getClock();
    if (message.kind === lastToast.kind && uptimeMs - lastToast.uptimeMs < TOAST_INTERVAL_MS) {
      return;
    }
    lastToast = { kind: message.kind, uptimeMs };
    device.showToast(formatMessage(message, i18n.t));
  }

  function dismissMessage() {
    const { view, message } = getOpenContent();
    if (message && view) open({ view, message: null });
    else if (message) close();
  }

  context.addCleanup(
    device.onOutsideTouch(() => {
      const hasTimeout = store.getState().records.overlayConfig.hideAfterSec !== null;
      if (getOpenContent().view === 'panel' || !hasTimeout) close();
    }),
  );
  context.watch(({ records }) => records.overlayConfig.hideAfterSec, restartIdleTimer);
  context.watch(selectIsOverlayOnScreen, (isOnScreen) => {
    if (isOnScreen) return;
    isTouching = false;
    idleTimer.cancel();
    store.setState({ isSlidOut: false });
    finishClosing();
  });
  // A drag hides the popover window. It is closed only on release, to spare a commit.
  context.watch(
    (state) => state.isDragging,
    (isDragging) => !isDragging && finishClosing(),
  );
  context.watch(({ records }) => records.overlayConfig.mode, finishClosing);

  return {
    close,
    showToast,
    dismissMessage,
    showLevel(stream) {
      open({ view: getOpenContent().view === 'panel' ? 'panel' : stream, message: null });
    },
    togglePanel() {
      if (getOpenContent().view === 'panel') return close();
      store.setState({ volumes: readVolumes(device), brightness: device.getBrightness() });
      open({ view: 'panel', message: null });
    },
    showMessage(message) {
      if (!message) dismissMessage();
      else if (isOverlayVisible()) open({ view: getOpenContent().view, message });
      else showToast(message);
    },
    slideOut() {
      store.setState({ isSlidOut: true });
      restartIdleTimer();
    },
    beginTouch() {
      isTouching = true;
      idleTimer.cancel();
    },
    endTouch() {
      isTouching = false;
      store.setState({ isInUse: true });
      usageTimer.start(IN_USE_DURATION_MS, () => store.setState({ isInUse: false }));
      restartIdleTimer();
    },
  };
}
