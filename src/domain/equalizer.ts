import type { EqualizerLayout } from './deviceState';
import { clamp } from './math';
import { BAND_FREQUENCIES_HZ, type PRESET_IDS } from './records';

/** Gains in dB, in the order of `BAND_FREQUENCIES_HZ`. */
export const PRESET_BANDS: Record<(typeof PRESET_IDS)[number], number[]> = {
  flat: [0, 0, 0, 0, 0],
  bass: [7, 4, 0, 0, 0],
  voice: [-4, -1, 4, 5, 0],
  treble: [0, 0, 0, 4, 7],
  rock: [5, 2, -2, 2, 5],
  pop: [-1, 2, 5, 2, -1],
  night: [-8, -3, 1, 0, -4],
};

export function isFlat(bands: number[]): boolean {
  return bands.every((gainDb) => gainDb === 0);
}

/** Interpolates linearly over log frequency, and holds the end values. */
function getGainAt(frequencyHz: number, bands: number[]): number {
  const points = BAND_FREQUENCIES_HZ.map((hz, index) => ({ hz, gainDb: bands[index] ?? 0 }));
  const upper = points.find(({ hz }) => hz >= frequencyHz);
  const lower = points.findLast(({ hz }) => hz < frequencyHz);
  if (!lower || !upper) return (lower ?? upper)?.gainDb ?? 0;
  const ratio = Math.log(frequencyHz / lower.hz) / Math.log(upper.hz / lower.hz);
  return lower.gainDb + ratio * (upper.gainDb - lower.gainDb);
}

export function mapToDeviceBands(bands: number[], layout: EqualizerLayout): number[] {
  return layout.centerFrequenciesHz.map((frequencyHz) =>
    clamp(getGainAt(frequencyHz, bands), layout.minGainDb, layout.maxGainDb),
  );
}
