import type { Message } from '../domain/messages';
import type { ActionId } from '../domain/records';
import type { FlashlightResult, GlobalActionResult, RingerResult } from '../services/device';
import type { AppState } from '../store/state';
import type { RuntimeContext } from './context';
import type { PopoverController } from './popover';
import type { VolumeController } from './volume';

/** The overlay is hidden this long before a screenshot, and this long after it. */
const CAPTURE_DELAY_MS = 250;
const CAPTURE_DURATION_MS = 1000;

const RESULT_MESSAGES: Record<GlobalActionResult | FlashlightResult, Message | null> = {
  performed: null,
  accessibilityRequired: { kind: 'accessibilityRequired' },
  refused: { kind: 'actionRefused' },
  on: null,
  off: null,
  busy: { kind: 'flashlightBusy' },
  missing: { kind: 'flashlightMissing' },
};

const RINGER_MESSAGES: Record<RingerResult, Message> = {
  vibrate: { kind: 'vibrateOn' },
  normal: { kind: 'vibrateOff' },
  refused: { kind: 'ringRefused' },
};

export interface ActionController {
  /** Returns what the user must be told, and leaves it to the caller to show it. */
  performAction(action: ActionId): Message | null;
  /** Performs `action` and shows its message. */
  runAction(action: ActionId): void;
  openScreen(screen: NonNullable<AppState['requestedScreen']>): void;
}

interface ActionDependencies {
  popover: PopoverController;
  volume: VolumeController;
  playPulse: () => void;
}

export function createActions(
  context: RuntimeContext,
  { popover, volume, playPulse }: ActionDependencies,
): ActionController {
  const { device, store } = context;
  const captureTimer = context.createTimer();

  function stepVolume(direction: 1 | -1): Message | null {
    const stream = store.getState().audio.isInCall ? 'call' : 'media';
    const message = volume.changeVolume(stream, { kind: 'step', direction });
    popover.showLevel(stream);
    return message;
  }

  function finishGlobalAction(result: GlobalActionResult): Message | null {
    if (result === 'performed') popover.close();
    return RESULT_MESSAGES[result];
  }

  function captureScreenshot(): Message | null {
    if (!store.getState().permissions.accessibility) return RESULT_MESSAGES.accessibilityRequired;
    const endCapture = () => store.setState({ isCapturingScreenshot: false });
    store.setState({ isCapturingScreenshot: true });
    captureTimer.start(CAPTURE_DELAY_MS, () => {
      const failure = RESULT_MESSAGES[device.performGlobalAction('screenshot')];
      if (!failure) return captureTimer.start(CAPTURE_DURATION_MS, endCapture);
      endCapture();
      popover.showMessage(failure);
    });
    return null;
  }

  function toggleVibrateMode(): Message {
    const result = device.toggleVibrateMode();
    if (result !== 'refused') playPulse();
    return RINGER_MESSAGES[result];
  }

  function performAction(action: ActionId): Message | null {
    switch (action) {
      case 'volUp':
        return stepVolume(1);
      case 'volDown':
        return stepVolume(-1);
      case 'power':
      case 'lock':
        return finishGlobalAction(device.lockScreen());
      case 'screenshot':
        return captureScreenshot();
      case 'flashlight':
        return RESULT_MESSAGES[device.toggleFlashlight()];
      case 'vibrate':
        return toggleVibrateMode();
      case 'openPanel':
        popover.togglePanel();
        return null;
      case 'none':
        return null;
      default:
        return finishGlobalAction(device.performGlobalAction(action));
    }
  }

  return {
    performAction,
    runAction(action) {
      popover.showMessage(performAction(action));
    },
    openScreen(requestedScreen) {
      popover.close();
      store.setState({ requestedScreen });
      device.openApp();
    },
  };
}
