import { colord } from 'colord';

import { BLACK, getContrast, getLuminance, mixColors, setAlpha, WHITE } from './color';
import { MIN_GLYPH_CONTRAST } from './constants';
import { getPaintColors, mapPaintColors } from './drawing/paint';
import type { Appearance, KeyAppearance, Paint } from './types';

/** The luminance at which white and black have the same contrast. */
const MIDDLE_LUMINANCE = 0.18;
const ADJUSTMENT_STEP = 0.05;

function getAverageContrast(color: string, paint: Paint): number {
  const ratios = getPaintColors(paint).map((background) => getContrast(color, background));
  return ratios.reduce((sum, ratio) => sum + ratio) / ratios.length;
}

/** Keeps `preferredColor` if it is legible on `paint`; otherwise returns white or near black. */
function selectGlyphColor(preferredColor: string, paint: Paint): string {
  const legibleColor = [preferredColor, WHITE].find(
    (color) => getAverageContrast(color, paint) >= MIN_GLYPH_CONTRAST,
  );
  return legibleColor ?? mixColors(BLACK, preferredColor, 0.1);
}

/** Moves `background` toward opaque white or black until `glyphColor` is legible on it. */
function adjustBackground(background: string, glyphColor: string): string {
  if (getContrast(glyphColor, background) >= MIN_GLYPH_CONTRAST) return background;

  const target = getLuminance(glyphColor) > MIDDLE_LUMINANCE ? BLACK : WHITE;
  const alpha = colord(background).alpha();
  for (let ratio = ADJUSTMENT_STEP; ratio < 1; ratio += ADJUSTMENT_STEP) {
    const candidate = setAlpha(mixColors(background, target, ratio), alpha + (1 - alpha) * ratio);
    if (getContrast(glyphColor, candidate) >= MIN_GLYPH_CONTRAST) return candidate;
  }
  return target;
}

function resolveGlyphContrast(preferredColor: string, paint: Paint) {
  const glyphColor = selectGlyphColor(preferredColor, paint);
  return {
    glyphColor,
    paint: mapPaintColors(paint, (color) => adjustBackground(color, glyphColor)),
  };
}

function enforceKeyContrast(key: KeyAppearance): KeyAppearance {
  const { glyphColor, paint } = resolveGlyphContrast(key.glyph.color, key.plate?.fill ?? key.fill);
  const glyph = { ...key.glyph, color: glyphColor };
  return key.plate
    ? { ...key, glyph, plate: { ...key.plate, fill: paint } }
    : { ...key, glyph, fill: paint };
}

/** Guarantees MIN_GLYPH_CONTRAST between each glyph and every color of the paint below it. */
export function enforceGlyphContrast(appearance: Appearance): Appearance {
  const { key, bar } = appearance;
  const barTrack = resolveGlyphContrast(bar.trackGlyphColor, bar.track);
  const barFill = resolveGlyphContrast(bar.fillGlyphColor, bar.fill);
  return {
    ...appearance,
    key: enforceKeyContrast(key),
    bar: {
      ...bar,
      track: barTrack.paint,
      trackGlyphColor: barTrack.glyphColor,
      fill: barFill.paint,
      fillGlyphColor: barFill.glyphColor,
    },
  };
}
