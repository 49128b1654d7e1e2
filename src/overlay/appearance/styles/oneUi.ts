import { BLACK, mixColors, raiseLuminance, WHITE } from '../color';
import { BAR_SHADOW, createBoxLayer, KEY_SHADOW, placeMotif } from '../drawing/layers';
import { createDiagonalGradient, createHorizontalGradient } from '../drawing/paint';
import { createCirclePath, createDotsPath } from '../drawing/paths';
import { createSquircleShape } from '../drawing/shapes';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions } from '../types';

export function createOneUi({ color }: AppearanceOptions): Appearance {
  const accent = color ?? '#2B74F5';
  const plateColor = mixColors('#232733', accent, 0.1);
  const fillColor = raiseLuminance(accent, 0.15);
  return {
    key: {
      shape: createSquircleShape,
      fill: plateColor,
      border: { paint: '#FFFFFF24', width: 0.8 },
      glow: KEY_SHADOW,
      plate: { path: createCirclePath(50, 50, 36), fill: fillColor },
      glyph: { color: WHITE, strokeWidth: 6, scale: 0.82 },
    },
    getBubbleMark: (fill) => [
      {
        path: createDotsPath([
          [40.5, 40.5, 6.5],
          [59.5, 40.5, 6.5],
          [40.5, 59.5, 6.5],
          [59.5, 59.5, 6.5],
        ]),
        fill,
      },
    ],
    bar: {
      cornerRatio: 0.5,
      track: mixColors(plateColor, WHITE, 0.1),
      fill: createHorizontalGradient(fillColor, mixColors(fillColor, WHITE, 0.2)),
      hasRoundedEnd: true,
      glow: BAR_SHADOW,
      thumb: {
        alignment: 'inside',
        layers: [
          { path: createCirclePath(50, 50, 31), fill: plateColor, stroke: WHITE, strokeWidth: 13 },
        ],
      },
      trackGlyphColor: WHITE,
      fillGlyphColor: WHITE,
    },
    surface: createDarkSurface([
      mixColors(plateColor, BLACK, 0.45),
      mixColors(plateColor, BLACK, 0.55),
    ]),
    backdrop: [
      createBoxLayer(createDiagonalGradient('#DCE8FF', '#B9C4F5')),
      ...placeMotif([{ path: createSquircleShape(36, 0), fill: '#FFFFFF73' }], [10, 20], 66, 24),
      ...placeMotif([{ path: createSquircleShape(36, 0), fill: '#7C93F066' }], [92, 88], 74, 24),
    ],
  };
}
