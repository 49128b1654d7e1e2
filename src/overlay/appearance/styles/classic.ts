import { BLACK, mixColors, raiseLuminance, setAlpha, WHITE } from '../color';
import { createDiagonalGradient, createVerticalGradient } from '../drawing/paint';
import { createCirclePath } from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import type { Appearance, AppearanceOptions } from '../types';

export function createClassic({ color }: AppearanceOptions): Appearance {
  const keyColor = color ?? '#1C1C20';
  return {
    key: {
      shape: createRoundedShape,
      fill: createVerticalGradient(
        setAlpha(mixColors(keyColor, WHITE, 0.08), 0.9),
        setAlpha(mixColors(keyColor, BLACK, 0.12), 0.92),
      ),
      border: { paint: createVerticalGradient('#FFFFFF5C', '#FFFFFF2E'), width: 0.8 },
      glow: { paint: BLACK, opacity: 0.2, radius: 5, offsetY: 1.5 },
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
      fill: color ? raiseLuminance(color, 0.14) : WHITE,
      fillInsetRatio: 0.07,
      border: { paint: '#FFFFFF38', width: 0.8 },
      glow: { paint: BLACK, opacity: 0.16, radius: 5 },
      trackGlyphColor: WHITE,
      fillGlyphColor: color ? WHITE : '#2C2C31',
    },
    surface: {
      colors: ['#1C1C20F7', '#121215F7'],
      borderColor: '#FFFFFF30',
      borderWidth: 0.8,
      textColor: WHITE,
      secondaryTextColor: '#B4B4BC',
      controlColor: '#37373D',
    },
    backdrop: [
      { path: 'M0 0H100V100H0Z', fill: createDiagonalGradient('#5AB2FF', '#3F6BF2', '#5B45D8') },
      { path: 'M0 62C30 40 58 84 100 44V100H0Z', fill: '#FFFFFF1F' },
      { path: 'M0 86C36 62 66 98 100 70V100H0Z', fill: '#FFFFFF1A' },
    ],
  };
}
