import { getBrightnessPct } from '../domain/brightness';
import type { VolumeStream } from '../domain/deviceState';
import { clamp, type Range } from '../domain/math';
import type { Message } from '../domain/messages';
import { BOOST_RANGE, DIM_RANGE, type PanelBarId, PERCENT_RANGE } from '../domain/records';
import { getVolumePct } from '../domain/volumeLevels';
import { selectBoostPct } from '../store/selectors';
import type { AppState } from '../store/state';
import type { BrightnessController } from './brightness';
import type { RuntimeContext } from './context';
import type { PopoverController } from './popover';
import type { SoundEffectsController } from './soundEffects';
import type { VolumeController } from './volume';

const BAR_STREAMS = {
  media: 'media',
  calls: 'call',
  notifications: 'notification',
} satisfies Partial<Record<PanelBarId, VolumeStream>>;

const STEP_PCT = 10;

function isVolumeBar(barId: PanelBarId): barId is keyof typeof BAR_STREAMS {
  return barId in BAR_STREAMS;
}

export function getBarRange(barId: PanelBarId): Range {
  if (barId === 'boost') return BOOST_RANGE;
  return barId === 'dimming' ? DIM_RANGE : PERCENT_RANGE;
}

/** The value that the device really has, in percent. */
export function selectBarValue(state: AppState, barId: PanelBarId): number {
  if (barId === 'boost') return selectBoostPct(state);
  if (barId === 'dimming') return state.settings.dimPct;
  if (barId === 'brightness') return getBrightnessPct(state.brightness);
  return getVolumePct(state.volumes[BAR_STREAMS[barId]]);
}

export interface PanelBarController {
  /** Applies a drag of a bar. Only the call with `isFinal` writes to storage. */
  setBarValue(barId: PanelBarId, pct: number, isFinal: boolean): void;
  /** Applies the screen reader's increment or decrement. */
  stepBarValue(barId: PanelBarId, direction: 1 | -1): void;
}

interface PanelBarDependencies {
  brightness: BrightnessController;
  popover: PopoverController;
  soundEffects: SoundEffectsController;
  volume: VolumeController;
}

export function createPanelBars(
  { store }: RuntimeContext,
  { brightness, popover, soundEffects, volume }: PanelBarDependencies,
): PanelBarController {
  function setBoost(boostPct: number, isFinal: boolean): Message | null {
    if (store.getState().settings.limitPct !== null) return { kind: 'boostLimited' };
    soundEffects.editSound({ boostPct }, isFinal);
    return store.getState().isBoostRefused ? { kind: 'boostRefused' } : null;
  }

  function applyValue(barId: PanelBarId, pct: number, isFinal: boolean): Message | null {
    switch (barId) {
      case 'boost':
        return setBoost(pct, isFinal);
      case 'brightness':
        return brightness.changeBrightness(pct);
      case 'dimming':
        store.editRecord('extrasSettings', { extraDimPct: pct }, isFinal);
        return null;
      default:
        return volume.changeVolume(BAR_STREAMS[barId], { kind: 'set', pct });
    }
  }

  return {
    setBarValue(barId, pct, isFinal) {
      popover.showMessage(applyValue(barId, pct, isFinal));
    },
    stepBarValue(barId, direction) {
      if (isVolumeBar(barId)) {
        popover.showMessage(volume.changeVolume(BAR_STREAMS[barId], { kind: 'step', direction }));
        return;
      }
      const { min, max } = getBarRange(barId);
      const pct = clamp(selectBarValue(store.getState(), barId) + direction * STEP_PCT, min, max);
      popover.showMessage(applyValue(barId, pct, true));
    },
  };
}
