import { WHITE } from '../color';
import { createBoxLayer, getPatternPositions, placeMotif } from '../drawing/layers';
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createRadialGradient,
} from '../drawing/paint';
import { createCirclePath, getScatteredPoints } from '../drawing/paths';
import { createHeartShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

function createHeartMotif(fill: string): Layer[] {
  return [{ path: createHeartShape(20, 0), fill }];
}

function createHeartRow(frame: BarFrame, color: string): Layer[] {
  const { thickness, uprightAngle } = frame;
  return getPatternPositions(frame, 0.8).flatMap((x, index) =>
    placeMotif(
      createHeartMotif(color),
      [x, thickness / 2],
      thickness * (index % 2 === 0 ? 0.36 : 0.24),
      uprightAngle,
    ),
  );
}

function scatterHearts(width: number, height: number, size: number, color: string): Layer[] {
  return getScatteredPoints(width, height, 14).flatMap((point, index) =>
    placeMotif(
      createHeartMotif(color),
      point,
      size * (0.6 + (index % 3) * 0.3),
      ((index * 23) % 60) - 30,
    ),
  );
}

export function createHeart({ color }: AppearanceOptions): Appearance {
  const { recolor, shiftHue } = createColorMapping('#F2295B', color);
  const glow = { paint: recolor('#E01A50'), opacity: 0.32, radius: 5.5, offsetY: 1.5 };
  return {
    key: {
      shape: createHeartShape,
      fill: createRadialGradient(
        [0.35, 0.25],
        0.85,
        recolor('#FF557E'),
        recolor('#F2295B'),
        recolor('#BF0F42'),
      ),
      border: { paint: shiftHue('#FFC2D2B3'), width: 0.9 },
      glow,
      decoration: () => [{ path: 'M11 34Q12 19 26 16', stroke: '#FFFFFFB3', strokeWidth: 5 }],
      glyph: { color: WHITE, strokeWidth: 8, scale: 0.82, offsetY: -1, shadowColor: '#00000024' },
    },
    getBubbleMark: (stroke) => [
      { path: 'M22 50H37L44 36L54 64L61 50H78', stroke, strokeWidth: 5.5 },
    ],
    bar: {
      cornerRatio: 0.5,
      track: shiftHue('#FFE3EB'),
      fill: createHorizontalGradient(recolor('#DB1A4F'), recolor('#FF557E')),
      hasRoundedEnd: true,
      border: { paint: shiftHue('#FF9DB8'), width: 1 },
      glow,
      trackDecoration: (frame) => createHeartRow(frame, shiftHue('#FFB3C7')),
      fillDecoration: (frame) => createHeartRow(frame, '#FFFFFF59'),
      thumb: {
        alignment: 'inside',
        isUpright: true,
        layers: [
          { path: createCirclePath(50, 50, 44), fill: WHITE },
          ...placeMotif(createHeartMotif(shiftHue('#F2295B')), [50, 53], 56),
        ],
      },
      trackGlyphColor: shiftHue('#C4134A'),
      fillGlyphColor: WHITE,
    },
    surface: createLightSurface([shiftHue('#FFF6F8'), shiftHue('#FFE2EA')], shiftHue('#7A0C30'), {
      borderColor: shiftHue('#FFB3C7'),
      borderWidth: 1.2,
      controlColor: shiftHue('#FFCCD9'),
      decoration: scatterHearts(256, 480, 30, shiftHue('#FFD3DF99')),
    }),
    backdrop: [
      createBoxLayer(createDiagonalGradient('#FFE4EC', '#FFB9CE')),
      ...scatterHearts(100, 100, 11, '#FFFFFF80'),
    ],
  };
}
