import type { Glow, Layer } from '../types';
import { createRange, formatPath } from './paths';

const STROKE_COUNT = 8;

/**
 * Approximates a blur around `path` with stacked translucent strokes, which Android draws faster
 * than an SVG filter. `unitsPerDp` converts the dp values of `glow` to the units of `path`.
 */
export function createGlowLayers(path: string, glow: Glow, unitsPerDp: number): Layer[] {
  const weightSum = (STROKE_COUNT * (STROKE_COUNT + 1)) / 2;
  return createRange(STROKE_COUNT).map((index) => ({
    path,
    stroke: glow.paint,
    strokeWidth: (2 * glow.radius * unitsPerDp * (index + 1)) / STROKE_COUNT,
    opacity: (glow.opacity * (STROKE_COUNT - index)) / weightSum,
    transform: formatPath`translate(0 ${(glow.offsetY ?? 0) * unitsPerDp})`,
  }));
}
