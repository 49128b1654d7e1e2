import type { WallpaperPalette } from '../../../domain/deviceState';
import { limitLuminance, mixColors, setLuminance, WHITE } from '../color';
import {
  BAR_SHADOW,
  createBoxLayer,
  createPatternPath,
  KEY_SHADOW,
  placeMotif,
} from '../drawing/layers';
import { createCirclePath } from '../drawing/paths';
import { createRoundedShape, createScallopedShape } from '../drawing/shapes';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions } from '../types';

const DEFAULT_PALETTE: WallpaperPalette = {
  accent: '#6750A4',
  container: '#EADDFF',
  onContainer: '#21005D',
};

function derivePalette(accent: string): WallpaperPalette {
  return {
    accent: limitLuminance(accent, 0.42),
    container: mixColors(accent, WHITE, 0.8),
    onContainer: limitLuminance(accent, 0.02),
  };
}

export function createMaterialYou({ color, wallpaperPalette }: AppearanceOptions): Appearance {
  const { accent, container, onContainer } = color
    ? derivePalette(color)
    : (wallpaperPalette ?? DEFAULT_PALETTE);
  const surfaceColor = setLuminance(container, 0.92);
  return {
    key: {
      shape: createRoundedShape,
      fill: container,
      glow: KEY_SHADOW,
      plate: { path: createScallopedShape(41), fill: accent },
      glyph: { color: WHITE, strokeWidth: 6.5, scale: 0.88 },
    },
    getBubbleMark: (stroke) => [
      { path: 'M36 44V56M45.3 35V65M54.7 40V60M64 46V54', stroke, strokeWidth: 5.5 },
    ],
    bar: {
      cornerRatio: 0.36,
      track: container,
      fill: accent,
      glow: BAR_SHADOW,
      trackDecoration: (frame) => [
        {
          path: createPatternPath(frame, 0.9, (x) =>
            createCirclePath(x, frame.thickness / 2, frame.thickness * 0.055),
          ),
          fill: accent,
        },
      ],
      fillDecoration: (frame) => [
        {
          path: createPatternPath(frame, 0.9, (x) =>
            createCirclePath(x, frame.thickness / 2, frame.thickness * 0.055),
          ),
          fill: container,
        },
      ],
      thumb: {
        alignment: 'center',
        layers: [
          { path: 'M18 0H82V100H18Q32 100 32 86V14Q32 0 18 0Z', fill: container },
          { path: 'M52 9V91', stroke: accent, strokeWidth: 14 },
        ],
      },
      trackGlyphColor: onContainer,
      fillGlyphColor: WHITE,
    },
    surface: createLightSurface([surfaceColor, surfaceColor], limitLuminance(accent, 0.04), {
      borderWidth: 0,
      controlColor: setLuminance(container, 0.74),
    }),
    backdrop: [
      createBoxLayer(mixColors(accent, container, 0.55)),
      ...placeMotif(
        [{ path: createScallopedShape(50), fill: container, opacity: 0.45 }],
        [8, 12],
        70,
      ),
      ...placeMotif([{ path: createScallopedShape(50), fill: accent, opacity: 0.3 }], [92, 94], 80),
    ],
  };
}
