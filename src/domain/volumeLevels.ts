import type { VolumeLevel } from './deviceState';
import { clamp } from './math';

const MAX_SINGLE_STEP_INDEX_COUNT = 30;
const STEP_COUNT = 15;

export type VolumeRequest = { kind: 'step'; direction: 1 | -1 } | { kind: 'set'; pct: number };

export function getVolumePct({ index, maxIndex }: Pick<VolumeLevel, 'index' | 'maxIndex'>): number {
  return maxIndex > 0 ? Math.round((index / maxIndex) * 100) : 0;
}

export function getRequestedIndex(request: VolumeRequest, level: VolumeLevel): number {
  const { index, minIndex, maxIndex } = level;
  const stepSize = maxIndex > MAX_SINGLE_STEP_INDEX_COUNT ? Math.round(maxIndex / STEP_COUNT) : 1;
  const requestedIndex =
    request.kind === 'step'
      ? index + request.direction * stepSize
      : Math.round((request.pct / 100) * maxIndex);
  return clamp(requestedIndex, minIndex, maxIndex);
}

/** Rounds to the nearest index, but never rounds an audible level to silence. */
export function getRuleIndex(pct: number, { minIndex, maxIndex }: VolumeLevel): number {
  return Math.max(Math.round((pct * maxIndex) / 100), pct > 0 ? 1 : 0, minIndex);
}

/** Rounds down, so that the index never exceeds `limitPct`. */
export function getLimitIndex(
  limitPct: number | null,
  { minIndex, maxIndex }: VolumeLevel,
): number {
  return Math.max(Math.floor(((limitPct ?? 100) * maxIndex) / 100), minIndex);
}
