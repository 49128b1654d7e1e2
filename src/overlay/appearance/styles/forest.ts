import {
  BAR_SHADOW,
  createAxisLayer,
  createBoxLayer,
  createPatternPath,
  KEY_SHADOW,
  placeMotif,
} from '../drawing/layers';
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from '../drawing/paint';
import { createPinePath, createRange, formatPath } from '../drawing/paths';
import { createLeafBarShape, createLeafShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

const LEAF_PATH = 'M12 88C4 40 34 10 90 10C90 66 60 96 12 88Z';

function createVine(frame: BarFrame, color: string): Layer[] {
  const { thickness } = frame;
  const leaves = createPatternPath(frame, 0.42, (x, index) => {
    const reach = thickness * (index % 2 === 0 ? 0.3 : -0.3);
    const length = thickness * 0.36;
    return formatPath`M${x - length} ${thickness / 2}q0 ${reach} ${length} ${reach}q0 ${-reach} ${-length} ${-reach}Z`;
  });
  return [createAxisLayer(frame, color, thickness * 0.04), { path: leaves, fill: color }];
}

function createTreeLine(width: number, baseY: number, height: number, count: number): string {
  const trees = createRange(count + 1).map((index) =>
    createPinePath((index * width) / count, baseY, height * (0.7 + ((index * 7) % 4) * 0.1)),
  );
  return trees.join('');
}

export function createForest({ color }: AppearanceOptions): Appearance {
  const { recolor, shiftHue } = createColorMapping('#2F8049', color);
  const creamColor = shiftHue('#F4FBE3');
  return {
    key: {
      shape: createLeafShape,
      fill: createDiagonalGradient(recolor('#43964F'), recolor('#1C5C3A')),
      border: { paint: shiftHue('#B5DD8C99'), width: 1 },
      glow: KEY_SHADOW,
      decoration: () => [
        { path: 'M0 100L100 0V100Z', fill: '#0000001A' },
        {
          path: 'M0 100L100 0M20 80L14 42M20 80L58 86M42 58L36 16M42 58L84 64M64 36L61 6M64 36L94 39',
          stroke: '#FFFFFF24',
          strokeWidth: 2,
        },
      ],
      glyph: { color: creamColor, strokeWidth: 6.5, shadowColor: '#00000033' },
    },
    getBubbleMark: (fill) => [{ path: createPinePath(50, 76, 54), fill }],
    bar: {
      cornerRatio: 0.5,
      shape: createLeafBarShape,
      track: shiftHue('#173626'),
      fill: createHorizontalGradient(recolor('#2F8049'), recolor('#559F45')),
      border: { paint: shiftHue('#B5DD8C66'), width: 1 },
      glow: BAR_SHADOW,
      trackDecoration: (frame) => createVine(frame, shiftHue('#27523A')),
      fillDecoration: (frame) => createVine(frame, shiftHue('#C4EA9B')),
      trackGlyphColor: creamColor,
      fillGlyphColor: creamColor,
    },
    surface: createDarkSurface([shiftHue('#0E2419'), shiftHue('#17382A')], {
      borderColor: shiftHue('#B5DD8C55'),
      textColor: creamColor,
      decoration: [
        { path: createTreeLine(256, 490, 100, 6), fill: '#00000040' },
        ...placeMotif([{ path: LEAF_PATH, fill: '#FFFFFF0A' }], [236, 30], 110, 170),
      ],
    }),
    backdrop: [
      createBoxLayer(createVerticalGradient('#EEF5D8', '#BFDDB4')),
      { path: createTreeLine(100, 98, 52, 5), fill: '#A3CB9F' },
      { path: createTreeLine(100, 106, 34, 8), fill: '#7DB287' },
    ],
  };
}
