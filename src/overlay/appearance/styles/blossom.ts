import { WHITE } from '../color';
import { createBoxLayer, getPatternPositions, placeMotif } from '../drawing/layers';
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from '../drawing/paint';
import {
  createCirclePath,
  createDotsPath,
  createPolygonPath,
  createRange,
  formatPath,
  getPolarPoint,
  getScatteredPoints,
  getStarPoints,
} from '../drawing/paths';
import { createBlossomShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer, Point } from '../types';

const PETAL_PATH = 'M50 96C10 66 18 20 40 6L50 20L60 6C82 20 90 66 50 96Z';
const BARK_COLOR = '#96625A';

function createFlower(petalColor: string, centerColor: string): Layer[] {
  return [
    { path: createBlossomShape(32, 0), fill: petalColor },
    { path: createPolygonPath(getStarPoints([50, 52], [21, 7], 5)), fill: centerColor },
  ];
}

function createStamens(radius: number, color: string): Layer[] {
  const tips = createRange(10).map((index) =>
    getPolarPoint([50, 52], radius * (index % 2 === 0 ? 1 : 0.72), index * 36),
  );
  return [
    {
      path: tips.map(([x, y]) => formatPath`M50 52L${x} ${y}`).join(''),
      stroke: color,
      strokeWidth: 1.8,
    },
    {
      path: createDotsPath([[50, 52, 6], ...tips.map(([x, y]) => [x, y, 2.8] as const)]),
      fill: color,
    },
  ];
}

/** A branch along the bar, with `motif` at the tips of twigs on alternating sides. */
function createBranch(frame: BarFrame, motif: Layer[], sizeRatio: number): Layer[] {
  const { length, thickness, glyphLength } = frame;
  const axisY = thickness / 2;
  const tips = getPatternPositions(frame, 0.6).map((x, index): Point => [
    x,
    thickness * (index % 2 === 0 ? 0.29 : 0.71),
  ]);
  if (tips.length === 0) return [];
  const span = length - glyphLength - thickness * 0.3;
  const bend = thickness * 0.06;
  const branch = formatPath`M${glyphLength} ${axisY}q${span / 4} ${bend} ${span / 2} 0t${span / 2} 0`;
  const twigs = tips.map(
    ([x, y]) =>
      formatPath`M${x - thickness * 0.3} ${axisY}Q${x - thickness * 0.08} ${axisY} ${x} ${y}`,
  );
  return [
    { path: branch, stroke: BARK_COLOR, strokeWidth: thickness * 0.06 },
    { path: twigs.join(''), stroke: BARK_COLOR, strokeWidth: thickness * 0.03 },
    ...tips.flatMap((tip, index) =>
      placeMotif(motif, tip, thickness * sizeRatio * (index % 3 === 1 ? 0.8 : 1), index * 25),
    ),
  ];
}

function scatterPetals(width: number, height: number, size: number, fill: string): Layer[] {
  return getScatteredPoints(width, height, 13).flatMap((point, index) =>
    placeMotif([{ path: PETAL_PATH, fill }], point, size * (0.7 + (index % 3) * 0.2), index * 67),
  );
}

export function createBlossom({ color }: AppearanceOptions): Appearance {
  const { shiftHue } = createColorMapping('#FF8FB5', color);
  const inkColor = shiftHue('#9C1650');
  const edgeColor = shiftHue('#EE6C9C');
  const flower = createFlower(WHITE, edgeColor);
  const bud = [{ path: createCirclePath(50, 50, 50), fill: shiftHue('#FF9DBE') }];
  const glow = { paint: shiftHue('#D9467F'), opacity: 0.28, radius: 5, offsetY: 1 };
  const creases = createRange(5).map((index) => {
    const [[startX, startY], [endX, endY]] = [
      getPolarPoint([50, 52], 24, 36 + index * 72),
      getPolarPoint([50, 52], 34, 36 + index * 72),
    ];
    return formatPath`M${startX} ${startY}L${endX} ${endY}`;
  });
  return {
    key: {
      shape: createBlossomShape,
      fill: createRadialGradient(
        [0.5, 0.54],
        0.56,
        [0.2, WHITE],
        [0.55, shiftHue('#FFD6E4')],
        [1, shiftHue('#FF8FB5')],
      ),
      border: { paint: edgeColor, width: 0.8 },
      glow,
      decoration: () => [
        { path: creases.join(''), stroke: edgeColor, strokeWidth: 1.4, opacity: 0.7 },
      ],
      glyph: { color: inkColor, strokeWidth: 7.5, scale: 0.76, offsetY: 2 },
    },
    getBubbleMark: (markColor) => createStamens(21, markColor),
    bar: {
      cornerRatio: 0.5,
      track: shiftHue('#FFF5F8'),
      fill: createHorizontalGradient(shiftHue('#FFA3C2'), shiftHue('#F970A2')),
      hasRoundedEnd: true,
      border: { paint: shiftHue('#F79BBC'), width: 1 },
      glow,
      trackDecoration: (frame) => createBranch(frame, bud, 0.18),
      fillDecoration: (frame) => createBranch(frame, flower, 0.56),
      trackGlyphColor: inkColor,
      fillGlyphColor: inkColor,
    },
    surface: createLightSurface([shiftHue('#FFFAFB'), shiftHue('#FFE6EE')], shiftHue('#6E1A3E'), {
      borderColor: shiftHue('#F9B8CF'),
      borderWidth: 1,
      controlColor: shiftHue('#FFD0E0'),
      decoration: [
        ...scatterPetals(256, 480, 18, shiftHue('#FFD3E2')),
        ...placeMotif(createFlower(shiftHue('#FFD3E2'), WHITE), [236, 462], 84, 15),
      ],
    }),
    backdrop: [
      createBoxLayer(createVerticalGradient('#A9DBF5', '#E9F1FB', '#FFE6EE')),
      ...scatterPetals(100, 100, 5, '#FFB3CD'),
      {
        path: 'M-2 30Q10 22 14 12T34 2M9 20L20 23M102 76Q90 82 86 96',
        stroke: BARK_COLOR,
        strokeWidth: 1.4,
      },
      ...(
        [
          [5, 25],
          [15, 9],
          [29, 4],
          [94, 80],
          [86, 94],
        ] as const
      ).flatMap((point, index) =>
        placeMotif(createFlower('#FFC6DA', edgeColor), point, 13, index * 30),
      ),
    ],
  };
}
