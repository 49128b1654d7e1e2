import { BOX_SIZE } from '../constants';
import type { KeyAppearance, KeyGlyph, Layer } from '../types';
import { createGlowLayers } from './glow';
import { formatPath } from './paths';

/** The key size, in dp, at which borders and glows have their nominal size. */
const REFERENCE_SIZE = 48;

/** The main glyphs are paths rather than font icons, so that each style sets their stroke. */
const ROUND_GLYPH_PATHS: Partial<Record<string, string>> = {
  add: 'M32 50H68M50 32V68',
  remove: 'M32 50H68',
  power: 'M50 30V48M38 37.6A18 18 0 1 0 62 37.6',
};

const SQUARE_GLYPH_PATHS: Partial<Record<string, string>> = {
  add: 'M34 50H66M50 34V66',
  remove: 'M34 50H66',
  power: 'M50 31V49M37 39H33V62H39V68H61V62H67V39H63',
};

export interface Drawing {
  /** Drawn first, without clipping. */
  background: Layer[];
  clipPath?: string;
  /** Clipped to `clipPath`. */
  decoration?: Layer[];
  foreground?: Layer[];
}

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

  const { scale = 1, offsetY = 0, strokeWidth } = glyph;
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
