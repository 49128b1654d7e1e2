import { WHITE } from '../color';
import { BAR_SHADOW, createBoxLayer, createPatternPath, KEY_SHADOW } from '../drawing/layers';
import { createDiagonalGradient } from '../drawing/paint';
import {
  createCirclePath,
  createGridPath,
  createRange,
  formatPath,
  getPolarPoint,
} from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer, Point } from '../types';

function createRuler(frame: BarFrame, stroke: string): Layer[] {
  const { thickness } = frame;
  const path = createPatternPath(
    frame,
    0.18,
    (x, index) => formatPath`M${x} 0v${thickness * (index % 5 === 0 ? 0.46 : 0.24)}`,
  );
  return [{ path, stroke, strokeWidth: thickness * 0.032, strokeCap: 'square' }];
}

function createHatching(frame: BarFrame, stroke: string): Layer[] {
  const height = frame.thickness * 0.34;
  const path = createPatternPath(
    frame,
    0.2,
    (x) => formatPath`M${x} ${frame.thickness}l${height} ${-height}`,
  );
  return [{ path, stroke, strokeWidth: frame.thickness * 0.025, opacity: 0.6 }];
}

function createDashedCirclePath(center: Point, radius: number): string {
  const dashes = createRange(20).map((index) => {
    const [startX, startY] = getPolarPoint(center, radius, index * 18 - 5);
    const [endX, endY] = getPolarPoint(center, radius, index * 18 + 5);
    return formatPath`M${startX} ${startY}L${endX} ${endY}`;
  });
  return dashes.join('');
}

export function createBlueprint({ color }: AppearanceOptions): Appearance {
  const { shiftHue } = createColorMapping('#1655C0', color);
  const paperColor = shiftHue('#1655C0');
  const pencilColor = '#FFD84D';
  return {
    key: {
      shape: (roundness, inset) => createRoundedShape(roundness * (roundness / 50), inset),
      fill: createDiagonalGradient(shiftHue('#1E66D8'), shiftHue('#10449F')),
      border: { paint: WHITE, width: 1.2 },
      glow: { ...KEY_SHADOW, paint: shiftHue('#0A2A66'), opacity: 0.34 },
      decoration: () => [
        { path: createGridPath(100, 100, 12.5), stroke: '#FFFFFF30', strokeWidth: 0.9 },
        { path: createDashedCirclePath([50, 50], 33), stroke: '#FFFFFFCC', strokeWidth: 1.4 },
        { path: 'M50 3V12M50 88V97M3 50H12M88 50H97', stroke: pencilColor, strokeWidth: 2.2 },
        {
          path: 'M12 22V12H22M78 12H88V22M88 78V88H78M22 88H12V78',
          stroke: '#FFFFFF99',
          strokeWidth: 1.4,
          strokeCap: 'square',
        },
      ],
      glyph: { color: WHITE, strokeWidth: 4.8, scale: 0.92 },
    },
    getBubbleMark: (stroke) => [
      {
        path: 'M50 28L69 39V61L50 72L31 61V39ZM31 39L50 50L69 39M50 50V72',
        stroke,
        strokeWidth: 3,
      },
    ],
    bar: {
      cornerRatio: 0.08,
      track: paperColor,
      fill: shiftHue('#EAF3FF'),
      fillInsetRatio: 0.1,
      border: { paint: WHITE, width: 1.1 },
      glow: { ...BAR_SHADOW, paint: shiftHue('#0A2A66'), opacity: 0.34 },
      trackDecoration: (frame) => createRuler(frame, '#FFFFFFCC'),
      fillDecoration: (frame) => [
        ...createRuler(frame, paperColor),
        ...createHatching(frame, paperColor),
      ],
      thumb: {
        alignment: 'center',
        layers: [{ path: 'M32 0H68L54 24V76L68 100H32L46 76V24Z', fill: pencilColor }],
      },
      trackGlyphColor: WHITE,
      fillGlyphColor: paperColor,
    },
    surface: createDarkSurface([shiftHue('#0F3C8F'), shiftHue('#0B2E70')], {
      borderColor: WHITE,
      borderWidth: 1.2,
      maxRadius: 8,
      secondaryTextColor: '#FFE68F',
      decoration: [
        { path: createGridPath(256, 480, 16), stroke: '#FFFFFF14', strokeWidth: 0.8 },
        {
          path: createDashedCirclePath([230, 456], 70) + createCirclePath(230, 456, 48),
          stroke: '#FFFFFF24',
          strokeWidth: 1,
        },
      ],
    }),
    backdrop: [
      createBoxLayer(shiftHue('#0C327A')),
      { path: createGridPath(100, 100, 5), stroke: '#FFFFFF17', strokeWidth: 0.25 },
      { path: createGridPath(100, 100, 25), stroke: '#FFFFFF2E', strokeWidth: 0.35 },
      {
        path: `${createDashedCirclePath([96, 94], 24)}${createCirclePath(96, 94, 15)}M8 14V86M5 14H11M5 86H11M6 18L8 14L10 18M6 82L8 86L10 82`,
        stroke: '#FFFFFF8C',
        strokeWidth: 0.45,
      },
    ],
  };
}
