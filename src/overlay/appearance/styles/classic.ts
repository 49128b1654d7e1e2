import { BLACK, mixColors, raiseLuminance, setAlpha, WHITE } from '../color';
import { BAR_SHADOW, createBoxLayer, KEY_SHADOW } from '../drawing/layers';
import { createDiagonalGradient, createVerticalGradient } from '../drawing/paint';
import { createCirclePath } from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions } from '../types';

export function createClassic({ color }: AppearanceOptions): Appearance {
  const keyColor = color ?? '#1C1C20';
  const alpha = color ? 0.97 : 0.9;
  return {
    key: {
      shape: createRoundedShape,
      fill: createVerticalGradient(
        setAlpha(mixColors(keyColor, WHITE, 0.08), alpha),
        setAlpha(mixColors(keyColor, BLACK, 0.12), alpha),
      ),
      border: { paint: createVerticalGradient('#FFFFFF5C', '#FFFFFF2E'), width: 0.8 },
      glow: KEY_SHADOW,
      glyph: { color: WHITE, strokeWidth: 5.6 },
    },
    getBubbleMark: (fill) => [
      { path: createCirclePath(50, 50, 36), fill, opacity: 0.2 },
      { path: createCirclePath(50, 50, 28), fill, opacity: 0.36 },
      { path: createCirclePath(50, 50, 20), fill },
    ],
    bar: {
      cornerRatio: 0.5,
      track: '#2C2C31E6',
      fill: color ? raiseLuminance(color, 0.16) : WHITE,
      fillInsetRatio: 0.09,
      hasRoundedEnd: true,
      border: { paint: '#FFFFFF38', width: 0.8 },
      glow: BAR_SHADOW,
      trackGlyphColor: WHITE,
      fillGlyphColor: color ? WHITE : '#2C2C31',
    },
    surface: createDarkSurface(['#1C1C20FA', '#121215FA'], { secondaryTextColor: '#B4B4BC' }),
    backdrop: [
      createBoxLayer(createDiagonalGradient('#5AB2FF', '#3F6BF2', '#5B45D8')),
      { path: 'M0 62C30 40 58 84 100 44V100H0Z', fill: '#FFFFFF1F' },
      { path: 'M0 86C36 62 66 98 100 70V100H0Z', fill: '#FFFFFF1A' },
    ],
  };
}
