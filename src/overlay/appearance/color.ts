import { colord } from 'colord';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

export function setAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toHex();
}

/** Interpolates in sRGB from `color` (ratio 0) to `target` (ratio 1). Keeps the alpha of `color`. */
export function mixColors(color: string, target: string, ratio: number): string {
  const from = colord(color).toRgb();
  const to = colord(target).toRgb();
  return colord({
    r: from.r + (to.r - from.r) * ratio,
    g: from.g + (to.g - from.g) * ratio,
    b: from.b + (to.b - from.b) * ratio,
    a: from.a,
  }).toHex();
}

/** Returns the color that results from drawing `color` over the opaque `background`. */
function compositeColor(color: string, background: string): string {
  return mixColors(background, color, colord(color).alpha());
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** The WCAG relative luminance, unrounded. Ignores alpha. */
export function getLuminance(color: string): number {
  const { r, g, b } = colord(color).toRgb();
  return 0.2126 * linearizeChannel(r) + 0.7152 * linearizeChannel(g) + 0.0722 * linearizeChannel(b);
}

/** The WCAG contrast ratio. A translucent `background` is measured over both white and black. */
export function getContrast(foreground: string, background: string): number {
  const foregroundValue = getLuminance(foreground) + 0.05;
  const ratios = [WHITE, BLACK].map((base) => {
    const backgroundValue = getLuminance(compositeColor(background, base)) + 0.05;
    return Math.max(foregroundValue / backgroundValue, backgroundValue / foregroundValue);
  });
  return Math.min(...ratios);
}

/** Mixes `color` with white or black until its relative luminance is `luminance`. */
export function setLuminance(color: string, luminance: number): string {
  const isTooDark = getLuminance(color) < luminance;
  const target = isTooDark ? WHITE : BLACK;
  let lowRatio = 0;
  let highRatio = 1;
  while (highRatio - lowRatio > 1 / 256) {
    const ratio = (lowRatio + highRatio) / 2;
    if (getLuminance(mixColors(color, target, ratio)) < luminance === isTooDark) {
      lowRatio = ratio;
    } else {
      highRatio = ratio;
    }
  }
  return mixColors(color, target, highRatio);
}

/** Lightens `color` if needed, so that it stands out on a dark background. */
export function raiseLuminance(color: string, minLuminance: number): string {
  return getLuminance(color) < minLuminance ? setLuminance(color, minLuminance) : color;
}

/** Darkens `color` if needed, so that it stands out on a light background. */
export function limitLuminance(color: string, maxLuminance: number): string {
  return getLuminance(color) > maxLuminance ? setLuminance(color, maxLuminance) : color;
}
