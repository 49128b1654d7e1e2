import { createI18n } from '../i18n';
import type { Ads } from '../services/ads';
import type { Billing } from '../services/billing';
import type { Device } from '../services/device';
import type { KeyValueStorage } from '../services/storage';
import { selectLanguage } from '../store/selectors';
import { createInitialState } from '../store/state';
import { createAppStore } from '../store/store';
import { createActions } from './actions';
import { createAdvertising } from './advertising';
import { startBrightness } from './brightness';
import { startCommands } from './commands';
import { createContext } from './context';
import { startDeviceMirror } from './deviceMirror';
import { startEntitlement } from './entitlement';
import { startHearing } from './hearing';
import { startNotifications } from './notifications';
import { createPanelBars } from './panelBars';
import { startPinLock } from './pinLock';
import { startPopover } from './popover';
import { startProximity } from './proximity';
import { startScheduler } from './scheduler';
import { startService } from './service';
import { startSoundEffects } from './soundEffects';
import { startStorageRecovery } from './storageRecovery';
import { startVolume } from './volume';
import { startWindows } from './windows';

export interface RuntimeDependencies {
  device: Device;
  billing: Billing;
  ads: Ads;
  storage: KeyValueStorage;
  /** The haptic pulse of the vibrate action. */
  playPulse: () => void;
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;

/** Loads the records and starts every controller. It needs neither React nor an Activity. */
export async function startRuntime(dependencies: RuntimeDependencies) {
  const { device, billing, ads, storage, playPulse } = dependencies;
  const store = createAppStore(createInitialState(device), storage, () => device.getClock());
  await store.loadRecords();

  const i18n = createI18n();
  const context = createContext(device, store, i18n);
  context.watch(selectLanguage, (language) => void i18n.changeLanguage(language));
  startDeviceMirror(context);
  // The service comes first: without it, Android 17 ignores volume writes from the background.
  startService(context);

  const scheduler = startScheduler(context);
  const entitlement = startEntitlement(context, scheduler, billing);
  const popover = startPopover(context);
  const volume = startVolume(context, scheduler, popover);
  const brightness = startBrightness(context, popover);
  const soundEffects = startSoundEffects(context);
  const actions = createActions(context, { popover, volume, playPulse });
  const panelBars = createPanelBars(context, { brightness, popover, soundEffects, volume });
  const pinLock = startPinLock(context);
  const advertising = createAdvertising(context, ads);
  startWindows(context);
  startHearing(context, scheduler);
  startProximity(context);
  startNotifications(context);
  startStorageRecovery(context, popover);
  startCommands(context, { actions, popover, volume });
  device.notifyRuntimeReady();

  return {
    device,
    store,
    i18n,
    ads,
    actions,
    advertising,
    entitlement,
    panelBars,
    pinLock,
    popover,
    soundEffects,
    volume,
    dispose: context.dispose,
  };
}
