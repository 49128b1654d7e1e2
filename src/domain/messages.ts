import type { VolumeNotice } from './volumeRules';

/** What the overlay, or a toast in its place, tells the user. The catalogs hold the text. */
export type Message =
  | VolumeNotice
  | {
      kind:
        | 'accessibilityRequired'
        | 'actionRefused'
        | 'volumeRefused'
        | 'ringRefused'
        | 'brightnessPermissionRequired'
        | 'brightnessRefused'
        | 'boostRefused'
        | 'boostLimited'
        | 'flashlightBusy'
        | 'flashlightMissing'
        | 'vibrateOn'
        | 'vibrateOff'
        | 'saveFailed';
    };
