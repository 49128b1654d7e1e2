import { BLACK, setAlpha } from '../color';
import { BOX_SIZE } from '../constants';
import type { BarFrame, Glow, Layer, Paint, Point } from '../types';
import { createRadialGradient } from './paint';
import { createCirclePath, createRange, createRectPath, formatPath } from './paths';

/** Thinner bars are too small for a repeated motif. */
export const MIN_PATTERN_THICKNESS = 10;

export const KEY_SHADOW: Glow = { paint: BLACK, opacity: 0.2, radius: 5, offsetY: 1.5 };
export const BAR_SHADOW: Glow = { paint: BLACK, opacity: 0.16, radius: 5 };

export function createBoxLayer(fill: Paint): Layer {
  return { path: createRectPath({ x: 0, y: 0, width: BOX_SIZE, height: BOX_SIZE }), fill };
}

/** A disc that fades from `color` at its center to transparent. */
export function createLightLayer([x, y]: Point, radius: number, color: string): Layer {
  const fill = createRadialGradient([0.5, 0.5], 0.5, color, setAlpha(color, 0));
  return { path: createCirclePath(x, y, radius), fill };
}

/** Centers a motif, drawn in a 100 × 100 box, on a point, with side `size` and rotation `angle`. */
export function placeMotif(motif: Layer[], [x, y]: Point, size: number, angle = 0): Layer[] {
  const placement = formatPath`translate(${x} ${y}) rotate(${angle}) scale(${size / BOX_SIZE})`;
  return motif.map((layer) => ({
    ...layer,
    transform: `${placement} translate(-50 -50) ${layer.transform ?? ''}`.trim(),
  }));
}

/** Evenly spaced positions between the glyph and the full end, about `pitchRatio` thicknesses apart. */
export function getPatternPositions(frame: BarFrame, pitchRatio: number): number[] {
  if (frame.thickness < MIN_PATTERN_THICKNESS) return [];
  const span = frame.length - frame.glyphLength;
  const count = Math.round(span / (frame.thickness * pitchRatio));
  return createRange(count).map((index) => frame.glyphLength + (span * (index + 0.5)) / count);
}

/** Joins the paths that `createPath` returns for each pattern position. */
export function createPatternPath(
  frame: BarFrame,
  pitchRatio: number,
  createPath: (x: number, index: number) => string,
): string {
  return getPatternPositions(frame, pitchRatio).map(createPath).join('');
}

/** A stripe along the whole bar, between two fractions of its thickness. */
export function createStripePath(frame: BarFrame, startRatio: number, endRatio: number): string {
  const { length, thickness } = frame;
  const height = (endRatio - startRatio) * thickness;
  return createRectPath({ x: 0, y: startRatio * thickness, width: length, height });
}

/** A rounded line along the bar's axis, from the glyph to the full end. */
export function createAxisLayer(frame: BarFrame, stroke: string, strokeWidth: number): Layer {
  const halfThickness = frame.thickness / 2;
  const start = Math.max(frame.glyphLength + strokeWidth / 2, halfThickness);
  const path = formatPath`M${start} ${halfThickness}H${frame.length - halfThickness}`;
  return { path, stroke, strokeWidth };
}
