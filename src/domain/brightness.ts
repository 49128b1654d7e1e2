import type { Brightness } from './deviceState';

/** Approximates the non-linear scale of Android's own brightness slider. */
const GAMMA = 2.2;

export function getBrightnessLevel(pct: number, maxLevel: number): number {
  return Math.round(1 + (maxLevel - 1) * (pct / 100) ** GAMMA);
}

export function getBrightnessPct({ level, maxLevel }: Brightness): number {
  const ratio = Math.max(0, level - 1) / (maxLevel - 1);
  return Math.round(100 * Math.min(1, ratio) ** (1 / GAMMA));
}
