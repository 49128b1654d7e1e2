import { limitLuminance, WHITE } from '../color';
import { createBoxLayer } from '../drawing/layers';
import { createCirclePath, formatPath } from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

function getLevelRange({ length, thickness, glyphLength }: BarFrame): [number, number] {
  return [Math.max(glyphLength + thickness * 0.2, thickness / 2), length - thickness / 2];
}

function createLine(frame: BarFrame, stroke: string, widthRatio: number): Layer[] {
  const [start, end] = getLevelRange(frame);
  const path = formatPath`M${start} ${frame.thickness / 2}H${end}`;
  return [{ path, stroke, strokeWidth: Math.max(2, frame.thickness * widthRatio) }];
}

export function createMinimal({ color }: AppearanceOptions): Appearance {
  const inkColor = color ? limitLuminance(color, 0.24) : '#18181B';
  const border = { paint: color ? inkColor : '#C9C9CF', width: 0.8 };
  return {
    key: {
      shape: createRoundedShape,
      fill: WHITE,
      border,
      glyph: { color: inkColor, strokeWidth: 3.4, scale: 0.92 },
    },
    getBubbleMark: (paint) => [
      { path: createCirclePath(50, 50, 21), stroke: paint, strokeWidth: 3 },
      { path: createCirclePath(50, 50, 5), fill: paint },
    ],
    bar: {
      cornerRatio: 0.5,
      track: WHITE,
      fill: WHITE,
      getLevelRange,
      border,
      trackDecoration: (frame) => createLine(frame, '#D9D9DE', 0.06),
      fillDecoration: (frame) => createLine(frame, inkColor, 0.085),
      thumb: {
        alignment: 'center',
        layers: [{ path: createCirclePath(50, 50, 19), fill: inkColor }],
      },
      trackGlyphColor: inkColor,
      fillGlyphColor: inkColor,
    },
    surface: createLightSurface([WHITE, WHITE], '#18181B', { controlColor: '#F1F1F3' }),
    backdrop: [createBoxLayer('#E9E7E3'), { path: createCirclePath(86, 90, 44), fill: '#DEDBD5' }],
  };
}
