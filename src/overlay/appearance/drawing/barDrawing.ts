import { BOX_SIZE } from '../constants';
import type { BarAppearance, BarDirection, BarFrame, BarThumb, Drawing, Layer } from '../types';
import { createGlowLayers } from './glow';
import { createRectPath, formatPath, getInsetRect } from './paths';

/** The thickness, in dp, at which borders and glows have their nominal size. */
const REFERENCE_THICKNESS = 28;
export const MIN_GLYPH_THICKNESS = 20;

function getDetailScale({ thickness }: BarFrame): number {
  return Math.min(1, Math.max(0.4, thickness / REFERENCE_THICKNESS));
}

function createOutline(bar: BarAppearance, frame: BarFrame, inset: number): string {
  if (bar.shape) return bar.shape(frame, inset);
  const rect = getInsetRect(frame.length, frame.thickness, inset);
  return createRectPath(rect, bar.cornerRatio * frame.thickness - inset);
}

function createBorderLayers(bar: BarAppearance, frame: BarFrame): Layer[] {
  if (!bar.border) return [];
  const strokeWidth = bar.border.width * getDetailScale(frame);
  const path = createOutline(bar, frame, strokeWidth / 2);
  return [{ path, stroke: bar.border.paint, strokeWidth }];
}

export function getFillInset(bar: BarAppearance, frame: BarFrame): number {
  return (bar.fillInsetRatio ?? 0) * frame.thickness;
}

/** The glyph shrinks if needed to fit inside an inset fill. */
export function getGlyphSize(bar: BarAppearance, frame: BarFrame): number {
  const fillThickness = frame.thickness - 2 * getFillInset(bar, frame);
  return Math.min(frame.thickness * 0.54, fillThickness * 0.68);
}

export function createTrackDrawing(bar: BarAppearance, frame: BarFrame): Drawing {
  const outline = createOutline(bar, frame, 0);
  // Bar coordinates rotate with the direction, so the glow has no offset.
  const glow = bar.glow && { ...bar.glow, offsetY: 0 };
  const glowLayers = glow ? createGlowLayers(outline, glow, getDetailScale(frame)) : [];
  return {
    background: [...glowLayers, { path: outline, fill: bar.track }],
    clipPath: outline,
    decoration: bar.trackDecoration?.(frame),
    foreground: createBorderLayers(bar, frame),
  };
}

/** The fill at ratio 1. The component reveals a part of it. */
export function createFillDrawing(bar: BarAppearance, frame: BarFrame): Drawing {
  const inset = getFillInset(bar, frame);
  const outline = createOutline(bar, frame, inset);
  return {
    background: [{ path: outline, fill: bar.fill }],
    clipPath: outline,
    decoration: bar.fillDecoration?.(frame),
    foreground: inset === 0 ? createBorderLayers(bar, frame) : [],
  };
}

/** Maps bar coordinates to those of the view. */
export function getBarTransform(direction: BarDirection, length: number): string | undefined {
  if (direction === 'up') return formatPath`matrix(0 -1 1 0 0 ${length})`;
  if (direction === 'left') return formatPath`matrix(-1 0 0 1 ${length} 0)`;
  return undefined;
}

export function getThumbTransform(thumb: BarThumb, direction: BarDirection): string | undefined {
  return thumb.isUpright ? undefined : getBarTransform(direction, BOX_SIZE);
}

/** Rounds `ratio` to whole segments. Any ratio above 0 keeps at least one. */
function quantizeRatio(ratio: number, segmentCount: number): number {
  return ratio === 0 ? 0 : Math.max(1, Math.round(ratio * segmentCount)) / segmentCount;
}

/** The distance from the origin to the end of the fill, in dp. */
export function getFillLength(bar: BarAppearance, frame: BarFrame, ratio: number): number {
  const inset = getFillInset(bar, frame);
  const [start, end] = bar.getLevelRange?.(frame) ?? [inset, frame.length - inset];
  const clampedRatio = Math.min(1, Math.max(0, ratio));
  const segmentCount = bar.getSegmentCount?.(frame);
  const level = segmentCount ? quantizeRatio(clampedRatio, segmentCount) : clampedRatio;
  return start + level * (end - start);
}

/** The distance from the origin to the thumb's center, or null if it would cover the glyph. */
export function getThumbPosition(thumb: BarThumb, frame: BarFrame, fillLength: number) {
  const halfSize = frame.thickness / 2;
  if (thumb.alignment === 'center') {
    const isInRange = fillLength > frame.glyphLength && fillLength < frame.length - halfSize / 2;
    return isInRange ? fillLength : null;
  }
  const position = Math.max(halfSize, fillLength - halfSize);
  return position - halfSize >= frame.glyphLength * 0.75 ? position : null;
}
