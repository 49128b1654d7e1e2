import { BOX_SIZE } from '../constants';
import type { Drawing, KeyAppearance, KeyGlyph, Layer } from '../types';
import { createGlowLayers } from './glow';
import { formatPath } from './paths';

/** The key size, in dp, at which borders and glows have their nominal size. */
const REFERENCE_SIZE = 48;

/** The main glyphs are paths rather than font icons, so that each style sets their stroke. */
const ROUND_GLYPH_PATHS: Partial<Record<string, string>> = {
  add: 'M32 50H68M50 32V68',
  remove: 'M32 50H68',
  power: 'M50 30V48M36.5 37.6A19 19 0 1 0 63.5 37.6',
};

/** A wider stroke would close the gaps of the power glyph. */
const MAX_POWER_STROKE_WIDTH = 7.5;

const SQUARE_GLYPH_PATHS: Partial<Record<string, string>> = {
  add: 'M34 50H66M50 34V66',
  remove: 'M34 50H66',
  power: 'M50 29V48M37 37v1M63 37v1M30 45V57M70 45V57M37 64v1M63 64v1M44 71H56',
};

export function createKeyDrawing(key: KeyAppearance, size: number, roundness: number): Drawing {
  const unitsPerDp = BOX_SIZE / Math.max(size, REFERENCE_SIZE);
  const getOutline = (inset: number) => key.shape(roundness, inset);
  const outline = getOutline(0);
  const glowLayers = key.glow ? createGlowLayers(outline, key.glow, unitsPerDp) : [];
  const strokeWidth = (key.border?.width ?? 0) * unitsPerDp;
  return {
    background: [
      ...glowLayers,
      { path: outline, fill: key.fill },
      ...(key.plate ? [key.plate] : []),
    ],
    clipPath: outline,
    decoration: key.decoration?.(getOutline),
    foreground: key.border && [
      { path: getOutline(strokeWidth / 2), stroke: key.border.paint, strokeWidth },
    ],
  };
}

/** Returns null if `iconName` has no path, in which case the icon font draws it. */
export function createGlyphLayers(glyph: KeyGlyph, iconName: string): Layer[] | null {
  const path = (glyph.isSquare ? SQUARE_GLYPH_PATHS : ROUND_GLYPH_PATHS)[iconName];
  if (path === undefined) return null;

  const { scale = 1, offsetY = 0 } = glyph;
  const maxStrokeWidth = iconName === 'power' ? MAX_POWER_STROKE_WIDTH : Infinity;
  const strokeWidth = Math.min(glyph.strokeWidth, maxStrokeWidth);
  const origin = (BOX_SIZE / 2) * (1 - scale);
  const createLayer = (stroke: string, extraOffsetY = 0): Layer => ({
    path,
    stroke,
    strokeWidth,
    strokeCap: glyph.isSquare ? 'square' : 'round',
    transform: formatPath`translate(${origin} ${origin + offsetY + extraOffsetY}) scale(${scale})`,
  });

  const layers: Layer[] = [];
  if (glyph.haloColor) {
    for (const spread of [16, 12, 8, 5, 2.5]) {
      const opacity = spread > 5 ? 0.1 : 0.3;
      layers.push({ ...createLayer(glyph.haloColor), strokeWidth: strokeWidth + spread, opacity });
    }
  }
  if (glyph.shadowColor) layers.push(createLayer(glyph.shadowColor, 2.2));
  return [...layers, createLayer(glyph.color)];
}
