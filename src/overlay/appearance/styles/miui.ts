import { WHITE } from '../color';
import { BAR_SHADOW, createBoxLayer } from '../drawing/layers';
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from '../drawing/paint';
import { createCirclePath, createDotsPath } from '../drawing/paths';
import { createSquircleShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

function createMenuDots({ length, thickness }: BarFrame, fill: string): Layer[] {
  const path = createDotsPath(
    [0.32, 0.5, 0.68].map((ratio) => [
      length - thickness * 0.42,
      thickness * ratio,
      thickness * 0.048,
    ]),
  );
  return [{ path, fill }];
}

export function createMiui({ color }: AppearanceOptions): Appearance {
  const { recolor } = createColorMapping('#FF6900', color);
  return {
    key: {
      shape: createSquircleShape,
      fill: createVerticalGradient(recolor('#FA6A0A'), recolor('#F04E00')),
      glow: { paint: recolor('#E04A00'), opacity: 0.34, radius: 5.5, offsetY: 2 },
      decoration: () => [
        { path: 'M0 0H100V34Q50 44 0 34Z', fill: createVerticalGradient('#FFFFFF38', '#FFFFFF00') },
      ],
      glyph: { color: WHITE, strokeWidth: 8 },
    },
    getBubbleMark: (fill) => [
      {
        path: createDotsPath([
          [30, 50, 6.5],
          [50, 50, 6.5],
          [70, 50, 6.5],
        ]),
        fill,
      },
    ],
    bar: {
      cornerRatio: 0.26,
      track: '#ECECEFFA',
      fill: createHorizontalGradient(recolor('#F04E00'), recolor('#FA6A0A')),
      glow: BAR_SHADOW,
      trackDecoration: (frame) => createMenuDots(frame, '#9A9AA2'),
      fillDecoration: (frame) => createMenuDots(frame, WHITE),
      trackGlyphColor: '#6B6B73',
      fillGlyphColor: WHITE,
    },
    surface: createLightSurface([WHITE, '#FAFAFB'], '#1A1A1A', {
      borderWidth: 0,
      controlColor: '#ECECEF',
    }),
    backdrop: [
      createBoxLayer(createDiagonalGradient('#2A2333', '#15131C')),
      {
        path: createCirclePath(20, 122, 66),
        fill: createDiagonalGradient('#F2A777', '#8A3B2A', '#2A1620'),
      },
    ],
  };
}
