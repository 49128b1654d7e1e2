import { readVolumes } from '../store/state';
import type { RuntimeContext } from './context';

/** Keeps the store's copy of the device state current. */
export function startDeviceMirror({ device, store, addCleanup }: RuntimeContext): void {
  const readers = {
    permissions: () =>
      store.setState({
        permissions: device.getPermissions(),
        foregroundApp: device.getForegroundApp(),
      }),
    display: () =>
      store.setState({
        display: device.getDisplay(),
        wallpaperPalette: device.getWallpaperPalette(),
      }),
    keyboard: () => store.setState({ keyboardHeight: device.getKeyboardHeight() }),
    screen: () => store.setState({ screen: device.getScreenState() }),
    audio: () => store.setState({ audio: device.getAudioState() }),
    foregroundApp: () => store.setState({ foregroundApp: device.getForegroundApp() }),
    volumes: () => store.setState({ volumes: readVolumes(device) }),
  };

  addCleanup(
    device.onPermissionsChange(readers.permissions),
    device.onDisplayChange(readers.display),
    device.onKeyboardHeight(readers.keyboard),
    device.onScreenStateChange(readers.screen),
    device.onAudioStateChange(readers.audio),
    device.onForegroundApp(readers.foregroundApp),
    device.onVolumeChange(readers.volumes),
    device.onHeadphones(readers.volumes),
  );
  // The events sent while the records were loading had no listener.
  for (const read of Object.values(readers)) read();
}
