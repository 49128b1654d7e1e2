import { raiseLuminance, WHITE } from '../color';
import { BAR_SHADOW, createBoxLayer, KEY_SHADOW } from '../drawing/layers';
import { createDiagonalGradient, createVerticalGradient } from '../drawing/paint';
import { createDotsPath, createRectPath } from '../drawing/paths';
import { createSquircleShape } from '../drawing/shapes';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions } from '../types';

export function createIos({ color }: AppearanceOptions): Appearance {
  return {
    key: {
      shape: createSquircleShape,
      fill: color ?? createVerticalGradient('#FCFCFEF7', '#E6E6ECF7'),
      border: { paint: '#0000001A', width: 0.6 },
      glow: KEY_SHADOW,
      glyph: { color: color ? WHITE : '#48484E', strokeWidth: 7 },
    },
    getBubbleMark: (paint) => [
      {
        path: createRectPath({ x: 29, y: 29, width: 42, height: 18 }, 9),
        stroke: paint,
        strokeWidth: 3.4,
      },
      {
        path: createRectPath({ x: 29, y: 54, width: 42, height: 18 }, 9),
        stroke: paint,
        strokeWidth: 3.4,
      },
      {
        path: createDotsPath([
          [38.5, 38, 5],
          [61.5, 63, 5],
        ]),
        fill: paint,
      },
    ],
    bar: {
      cornerRatio: 0.34,
      track: '#5A5A62E6',
      fill: color ? raiseLuminance(color, 0.28) : '#FAFAFC',
      border: { paint: '#0000001F', width: 0.6 },
      glow: { ...BAR_SHADOW, opacity: 0.24 },
      trackGlyphColor: WHITE,
      fillGlyphColor: color ? WHITE : '#007AFF',
    },
    surface: createLightSurface(['#E3E3E9F7', '#D4D4DCF7'], '#1C1C1E', {
      borderColor: '#FFFFFF80',
      controlColor: '#FAFAFC',
    }),
    backdrop: [
      createBoxLayer(createVerticalGradient('#0E7C9B', '#123B7A')),
      {
        path: 'M0 18C44 6 52 62 100 46V100H0Z',
        fill: createDiagonalGradient('#FF9A5A', '#E8416F'),
      },
      {
        path: 'M0 66C40 44 62 96 100 76V100H0Z',
        fill: createDiagonalGradient('#B52F7C', '#4A2A96'),
      },
    ],
  };
}
