import type { Command } from '../services/device';
import { selectIsPremium } from '../store/selectors';
import type { ActionController } from './actions';
import type { RuntimeContext } from './context';
import type { PopoverController } from './popover';
import type { VolumeController } from './volume';

interface CommandDependencies {
  actions: ActionController;
  popover: PopoverController;
  volume: VolumeController;
}

/** Runs the commands of the notifications, the widget and the tile. */
export function startCommands(
  { device, store, addCleanup }: RuntimeContext,
  { actions, popover, volume }: CommandDependencies,
): void {
  function toggleOverlay() {
    const enabled = !store.getState().records.overlayConfig.enabled;
    void store.updateRecord('overlayConfig', { enabled });
    if (enabled && !device.canDrawOverlays()) device.openApp();
  }

  function runCommand({ name, source }: Command) {
    if (source !== 'notification' && !selectIsPremium(store.getState())) {
      actions.openScreen('Paywall');
    } else if (name === 'override') {
      volume.overrideRule();
    } else if (name === 'clearDim') {
      void store.updateRecord('extrasSettings', { extraDimPct: 0 });
    } else if (name === 'toggleOverlay') {
      toggleOverlay();
    } else {
      const message = actions.performAction(name);
      // The open shade covers the overlay, but not a toast.
      if (message && source === 'notification') popover.showToast(message);
      else popover.showMessage(message);
    }
  }

  addCleanup(device.onCommand(runCommand));
}
