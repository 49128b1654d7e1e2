import { colord } from 'colord';

import { getLuminance, raiseLuminance, setLuminance } from './color';

/** Bounds the accent's lightness, so that black and white accents keep their shading. */
const MIN_LIGHTNESS = 14;
const MAX_LIGHTNESS = 76;

/** Above this luminance, a color may become lighter: darkened yellows and greens look muddy. */
const LIGHT_COLOR_LUMINANCE = 0.36;

/** Hue differences from the accent shrink by this factor, so that the chosen color dominates. */
const HUE_SPREAD = 0.5;

export interface ColorMapping {
  /** Follows the custom color's hue, saturation and lightness. For fills. */
  recolor: (color: string) => string;
  /** Follows its hue and saturation only, so that dark colors stay dark and light ones light. */
  shiftHue: (color: string) => string;
}

/** Maps 0 to 0, `source` to `target` and 100 to 100, linearly in between. */
function mapLightness(lightness: number, source: number, target: number): number {
  if (lightness <= source) return (lightness * target) / source;
  return target + ((lightness - source) * (100 - target)) / (100 - source);
}

/**
 * Maps the colors of a style designed around `defaultAccent` to those for `customColor`. Both
 * functions are the identity if `customColor` is null.
 */
export function createColorMapping(
  defaultAccent: string,
  customColor: string | null,
): ColorMapping {
  if (customColor === null) return { recolor: (color) => color, shiftHue: (color) => color };

  const source = colord(defaultAccent).toHsl();
  const target = colord(customColor).toHsl();
  const targetLightness = Math.min(MAX_LIGHTNESS, Math.max(MIN_LIGHTNESS, target.l));

  const mapHsl = (color: string) => {
    const { h, s, l, a } = colord(color).toHsl();
    const hueOffset = ((h - source.h + 540) % 360) - 180;
    return {
      h: (target.h + hueOffset * HUE_SPREAD + 360) % 360,
      s: Math.min(100, (s * target.s) / source.s),
      l,
      a,
    };
  };

  return {
    recolor: (color) => {
      const hsl = mapHsl(color);
      return colord({ ...hsl, l: mapLightness(hsl.l, source.l, targetLightness) }).toHex();
    },
    shiftHue: (color) => {
      const luminance = getLuminance(color);
      const adjustLuminance = luminance > LIGHT_COLOR_LUMINANCE ? raiseLuminance : setLuminance;
      return adjustLuminance(colord(mapHsl(color)).toHex(), luminance);
    },
  };
}
