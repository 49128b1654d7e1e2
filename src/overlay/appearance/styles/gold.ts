import { setAlpha, WHITE } from '../color';
import { BAR_SHADOW, createBoxLayer, createPatternPath, KEY_SHADOW } from '../drawing/layers';
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from '../drawing/paint';
import {
  createCirclePath,
  createPolygonPath,
  createRange,
  createSparklePath,
  formatPath,
  getPolarPoint,
  getStarPoints,
} from '../drawing/paths';
import { createChamferedBarShape, createChamferedShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer, Point } from '../types';

function createDiamonds(frame: BarFrame, fill: string): Layer[] {
  const { thickness } = frame;
  const path = createPatternPath(frame, 0.9, (x) =>
    createPolygonPath(getStarPoints([x, thickness / 2], [thickness * 0.09, thickness * 0.16], 2)),
  );
  return [{ path, fill }];
}

function createRays(origin: Point, length: number): string {
  const rays = createRange(15).map((index) => {
    const [x, y] = getPolarPoint(origin, length, (index - 7) * 12);
    return formatPath`M${origin[0]} ${origin[1]}L${x} ${y}`;
  });
  return (
    rays.join('') +
    [0.16, 0.2, 0.42].map((ratio) => createCirclePath(...origin, length * ratio)).join('')
  );
}

export function createGold({ color }: AppearanceOptions): Appearance {
  const { shiftHue } = createColorMapping('#E0B040', color);
  const metalColors = ['#FFF3BF', '#E9BE52', '#C48E26', '#F7DC86', '#BD8620'].map(shiftHue);
  const bevel = createDiagonalGradient(
    ...['#FFFBE0', '#D9A53A', '#8A5A10', '#E8C363', '#6E450A'].map(shiftHue),
  );
  const inkColor = shiftHue('#4A2E04');
  const lineColor = shiftHue('#E0B040');
  return {
    key: {
      shape: createChamferedShape,
      fill: createDiagonalGradient(...metalColors),
      border: { paint: shiftHue('#7A5210'), width: 0.6 },
      glow: { ...KEY_SHADOW, opacity: 0.3 },
      decoration: (getOutline) => [
        { path: 'M0 62L62 0H78L0 78Z', fill: '#FFFFFF38' },
        { path: getOutline(4.5), stroke: bevel, strokeWidth: 9 },
        {
          path: getOutline(9.5),
          stroke: createDiagonalGradient(shiftHue('#9A6A16'), shiftHue('#FFF6D0')),
          strokeWidth: 1.6,
        },
        { path: createSparklePath(24, 20, 10), fill: WHITE },
      ],
      glyph: { color: inkColor, strokeWidth: 6.4, scale: 0.92, shadowColor: shiftHue('#FFF6D0') },
    },
    getBubbleMark: (fill) => [
      { path: 'M31 61L27 38L41 48L50 31L59 48L73 38L69 61ZM31 65H69V70H31Z', fill },
    ],
    bar: {
      cornerRatio: 0.2,
      shape: (frame, inset) => createChamferedBarShape(frame, inset, [0.24, 0.24]),
      track: '#17130C',
      fill: createVerticalGradient(...metalColors),
      fillInsetRatio: 0.12,
      border: { paint: createHorizontalGradient(...metalColors), width: 1.4 },
      glow: BAR_SHADOW,
      trackDecoration: (frame) => createDiamonds(frame, setAlpha(lineColor, 0.45)),
      fillDecoration: (frame) => createDiamonds(frame, setAlpha(inkColor, 0.55)),
      trackGlyphColor: lineColor,
      fillGlyphColor: inkColor,
    },
    surface: createDarkSurface(['#1D1810', '#0C0A06'], {
      borderColor: lineColor,
      borderWidth: 1.2,
      maxRadius: 12,
      textColor: shiftHue('#FFEFC2'),
      secondaryTextColor: shiftHue('#DDBB6B'),
      controlColor: shiftHue('#3A2E14'),
      decoration: [
        { path: createRays([128, 480], 540), stroke: setAlpha(lineColor, 0.1), strokeWidth: 1 },
      ],
    }),
    backdrop: [
      createBoxLayer(createVerticalGradient('#0E0C08', '#2A2110')),
      { path: createRays([50, 104], 130), stroke: setAlpha(lineColor, 0.24), strokeWidth: 0.4 },
    ],
  };
}
