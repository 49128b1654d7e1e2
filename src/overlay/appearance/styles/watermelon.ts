import { WHITE } from '../color';
import {
  BAR_SHADOW,
  createBoxLayer,
  createPatternPath,
  createStripePath,
  getPatternPositions,
  KEY_SHADOW,
  placeMotif,
} from '../drawing/layers';
import { createVerticalGradient } from '../drawing/paint';
import { createRange, createRectPath, formatPath, getScatteredPoints } from '../drawing/paths';
import { createSliceShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

const SEED_PATH = 'M50 4C70 34 78 50 78 68A28 28 0 0 1 22 68C22 50 30 34 50 4Z';
const SEED: Layer[] = [{ path: SEED_PATH, fill: '#2E1218' }];
const RIND_COLOR = '#1E8A43';
const STRIPE_COLOR = '#0F5F2E';
const PITH_COLOR = '#EEFAD2';

const KEY_SEEDS = [
  { point: [19, 24], angle: 80 },
  { point: [81, 24], angle: -80 },
  { point: [23, 53], angle: 55 },
  { point: [77, 53], angle: -55 },
  { point: [39, 71], angle: 20 },
  { point: [61, 71], angle: -20 },
] as const;

function createFlesh(frame: BarFrame): Layer[] {
  const { thickness } = frame;
  const seeds = getPatternPositions(frame, 0.62).flatMap((x, index) =>
    placeMotif(
      SEED,
      [x, thickness * (index % 2 === 0 ? 0.28 : 0.5)],
      thickness * 0.23,
      index % 2 === 0 ? 16 : -16,
    ),
  );
  return [
    ...seeds,
    { path: createStripePath(frame, 0.81, 1), fill: PITH_COLOR },
    { path: createStripePath(frame, 0.88, 1), fill: RIND_COLOR },
  ];
}

function createSkin(frame: BarFrame): Layer[] {
  const step = frame.thickness / 4;
  const path = createPatternPath(
    frame,
    0.6,
    (x) => formatPath`M${x} 0q${step * 0.6} ${step / 2} 0 ${step}t0 ${step}t0 ${step}t0 ${step}`,
  );
  return [{ path, stroke: STRIPE_COLOR, strokeWidth: frame.thickness * 0.2 }];
}

export function createWatermelon({ color }: AppearanceOptions): Appearance {
  const { recolor, shiftHue } = createColorMapping('#F5384F', color);
  const flesh = createVerticalGradient(recolor('#EE2A48'), recolor('#FA5565'));
  return {
    key: {
      shape: createSliceShape,
      fill: flesh,
      glow: KEY_SHADOW,
      decoration: (getOutline) => [
        // The outline is moved up, so that the rind follows only the sides and the bottom.
        ...[
          { stroke: PITH_COLOR, strokeWidth: 24 },
          { stroke: '#7CCB55', strokeWidth: 16 },
          { stroke: RIND_COLOR, strokeWidth: 11 },
        ].map((band) => ({
          ...band,
          path: getOutline(0),
          transform: 'translate(0 -30) scale(1 1.316)',
        })),
        ...KEY_SEEDS.flatMap(({ point, angle }) => placeMotif(SEED, point, 10.5, angle)),
      ],
      glyph: { color: WHITE, strokeWidth: 8.5, scale: 0.8, offsetY: -10 },
    },
    getBubbleMark: (stroke) => [
      { path: 'M39 31V36M61 31V36M41 47Q50 57 59 47', stroke, strokeWidth: 5.5 },
    ],
    bar: {
      cornerRatio: 0.5,
      track: '#2C9A4D',
      fill: flesh,
      border: { paint: STRIPE_COLOR, width: 1.1 },
      glow: BAR_SHADOW,
      trackDecoration: createSkin,
      fillDecoration: createFlesh,
      thumb: {
        alignment: 'center',
        layers: [{ path: 'M50 0V86', stroke: PITH_COLOR, strokeWidth: 9, strokeCap: 'square' }],
      },
      trackGlyphColor: WHITE,
      fillGlyphColor: WHITE,
    },
    surface: createLightSurface([shiftHue('#FFE1E3'), shiftHue('#FFF3EE')], '#3A141C', {
      borderColor: RIND_COLOR,
      borderWidth: 2.5,
      controlColor: '#CFEFB4',
      decoration: getScatteredPoints(256, 480, 16).flatMap((point, index) =>
        placeMotif([{ path: SEED_PATH, fill: shiftHue('#FFC9CE') }], point, 15, index * 47),
      ),
    }),
    backdrop: [
      createBoxLayer('#FFF8E1'),
      ...createRange(5).flatMap((index) => [
        {
          path: createRectPath({ x: 5 + index * 20, y: 0, width: 10, height: 100 }),
          fill: '#7FD6A352',
        },
        {
          path: createRectPath({ x: 0, y: 5 + index * 20, width: 100, height: 10 }),
          fill: '#7FD6A352',
        },
      ]),
    ],
  };
}
