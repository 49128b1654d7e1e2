import { isSameJson } from '../domain/collections';
import { isFlat, mapToDeviceBands } from '../domain/equalizer';
import { BOOST_RANGE, type SoundSettings } from '../domain/records';
import type { RuntimeContext } from './context';
import { throttle } from './timer';

const FRAME_MS = 17;

export interface SoundEffectsController {
  /**
   * Applies `change`, and stores it if `isFinal`. A change that the device refuses is dropped, so
   * that it cannot sound later by surprise.
   */
  editSound(change: Partial<SoundSettings>, isFinal: boolean): void;
  /** Sets both effects again, and so finds out whether the device still refuses them. */
  reapplyEffects(): void;
}

export function startSoundEffects(context: RuntimeContext): SoundEffectsController {
  const { device, store } = context;
  /** The values last sent to the device. Null forces a write. */
  let sentBoostPct: number | null = BOOST_RANGE.min;
  let sentBands: number[] | null = [];

  function applyBoost(boostPct: number) {
    if (boostPct === sentBoostPct) return;
    const isReleased = boostPct === BOOST_RANGE.min;
    // Releasing always succeeds, so it says nothing about an earlier refusal.
    const isStillRefused = isReleased && sentBoostPct !== null && store.getState().isBoostRefused;
    sentBoostPct = boostPct;
    store.setState({ isBoostRefused: device.setBoost(boostPct) === 'refused' || isStillRefused });
  }

  function writeBands(bands: number[]): boolean {
    if (bands.length === 0) return device.setEq([]) === 'applied';
    const layout = device.getEqualizerLayout();
    return layout !== null && device.setEq(mapToDeviceBands(bands, layout)) === 'applied';
  }

  function applyBands(bands: number[]) {
    if (isSameJson(bands, sentBands)) return;
    const isStillRefused =
      bands.length === 0 && sentBands !== null && store.getState().isEqualizerRefused;
    sentBands = bands;
    store.setState({ isEqualizerRefused: !writeBands(bands) || isStillRefused });
  }

  function applyEffects() {
    const { boostPct, bands } = store.getState().settings;
    applyBoost(boostPct);
    applyBands(isFlat(bands) ? [] : bands);
  }

  function reapplyEffects() {
    sentBoostPct = null;
    sentBands = null;
    applyEffects();
  }

  function isRefused(change: Partial<SoundSettings>): boolean {
    const { isBoostRefused, isEqualizerRefused } = store.getState();
    const raisesBoost = (change.boostPct ?? BOOST_RANGE.min) > BOOST_RANGE.min;
    return (isBoostRefused && raisesBoost) || (isEqualizerRefused && !isFlat(change.bands ?? []));
  }

  function editSound(change: Partial<SoundSettings>, isFinal: boolean) {
    store.stageRecord('soundSettings', change);
    if (isFinal) applyEffects();
    if (isRefused(change)) store.revertRecord('soundSettings');
    else if (isFinal) void store.updateRecord('soundSettings', change);
  }

  context.addCleanup(
    device.onHeadphones(reapplyEffects),
    device.onEffectControlChange(reapplyEffects),
  );
  const applyOncePerFrame = throttle(context.createTimer(), FRAME_MS, applyEffects);
  context.watch(({ settings }) => [settings.boostPct, ...settings.bands], applyOncePerFrame);

  return { editSound, reapplyEffects };
}
