import { WHITE } from '../color';
import { createBoxLayer, MIN_PATTERN_THICKNESS, placeMotif } from '../drawing/layers';
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from '../drawing/paint';
import { createCirclePath, createHexagonPath, createRange, type Rect } from '../drawing/paths';
import { createChamferedBarShape, createHexagonShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

const WAX_DARK_COLOR = '#3D2205';

const BEE: Layer[] = [
  {
    path: 'M48 40C20 20 36 0 48 12C54 18 52 30 48 40ZM52 40C52 6 80 10 72 26C68 34 60 38 52 40Z',
    fill: WHITE,
    stroke: WAX_DARK_COLOR,
    strokeWidth: 3.5,
  },
  {
    path: 'M16 60C16 30 86 28 86 60C86 90 16 88 16 60Z',
    fill: '#FFDD4A',
    stroke: WAX_DARK_COLOR,
    strokeWidth: 4.5,
  },
  { path: 'M35 43Q30 60 35 77M54 40Q49 60 54 79', stroke: WAX_DARK_COLOR, strokeWidth: 9 },
  { path: `${createCirclePath(72, 56, 4.2)}M17 54L4 60L17 66Z`, fill: WAX_DARK_COLOR },
];

/** Hexagons of circumradius `radius` that tile `rect`, each shrunk by `scale` to leave a wall. */
function createCombPath(rect: Rect, radius: number, scale: number): string {
  const [pitchX, pitchY] = [radius * Math.sqrt(3), radius * 1.5];
  const cells = createRange(rect.height / pitchY + 1.01).flatMap((rowIndex) =>
    createRange(rect.width / pitchX + 1.5).map((columnIndex) => {
      const x = rect.x + (columnIndex + (rowIndex % 2) / 2) * pitchX;
      return createHexagonPath([x, rect.y + rowIndex * pitchY], radius * scale);
    }),
  );
  return cells.join('');
}

function createBarCells(frame: BarFrame, fill: string): Layer[] {
  if (frame.thickness < MIN_PATTERN_THICKNESS) return [];
  const radius = frame.thickness / 3;
  const x = frame.glyphLength === 0 ? 0 : frame.glyphLength + radius * 0.7;
  return [
    {
      path: createCombPath(
        { x, y: 0, width: frame.length - x, height: frame.thickness },
        radius,
        0.84,
      ),
      fill,
    },
  ];
}

export function createHoneycomb({ color }: AppearanceOptions): Appearance {
  const { shiftHue } = createColorMapping('#FFB41F', color);
  const inkColor = shiftHue(WAX_DARK_COLOR);
  const rimColor = shiftHue('#B86A06');
  const glow = { paint: shiftHue('#B86A06'), opacity: 0.34, radius: 5, offsetY: 1.5 };
  return {
    key: {
      shape: createHexagonShape,
      fill: createVerticalGradient(shiftHue('#FFD95C'), shiftHue('#FFB41F')),
      border: { paint: rimColor, width: 1.3 },
      glow,
      decoration: (getOutline) => [
        {
          path: createCombPath({ x: -2, y: 5, width: 100, height: 100 }, 15, 0.88),
          fill: '#FFFFFF38',
        },
        { path: getOutline(5), stroke: shiftHue('#FFF0B3'), strokeWidth: 3 },
        {
          path: 'M0 0H100V34H88V44A5 5 0 0 1 78 44V28A5 5 0 0 0 68 26Q62 30 58 22Q50 14 40 21Q32 20 30 27V33A5 5 0 0 1 20 33Q16 26 12 34H0Z',
          fill: createVerticalGradient(shiftHue('#F59A0B'), shiftHue('#DB7600')),
        },
        { path: 'M28 18L46 8M83 33V42', stroke: '#FFFFFFB3', strokeWidth: 2.6 },
      ],
      glyph: { color: inkColor, strokeWidth: 7.5, scale: 0.84, offsetY: 4 },
    },
    getBubbleMark: () => placeMotif(BEE, [50, 54], 54, -12),
    bar: {
      cornerRatio: 0.5,
      shape: (frame, inset) => createChamferedBarShape(frame, inset, [0.29, 0.5]),
      track: inkColor,
      fill: createHorizontalGradient(shiftHue('#FFB41F'), shiftHue('#E8890A')),
      border: { paint: rimColor, width: 1.3 },
      glow,
      trackDecoration: (frame) => createBarCells(frame, shiftHue('#5C360B')),
      fillDecoration: (frame) => createBarCells(frame, shiftHue('#FFD95C')),
      thumb: { alignment: 'center', isUpright: true, layers: placeMotif(BEE, [50, 52], 88, -12) },
      trackGlyphColor: shiftHue('#FFD95C'),
      fillGlyphColor: inkColor,
    },
    surface: createLightSurface([shiftHue('#FFF8E0'), shiftHue('#FFE6A3')], inkColor, {
      borderColor: shiftHue('#E8A220'),
      borderWidth: 1.5,
      controlColor: shiftHue('#FFCB47'),
      decoration: [
        {
          path: createCombPath({ x: 0, y: 0, width: 256, height: 480 }, 32, 0.93),
          fill: '#FFFFFF59',
        },
      ],
    }),
    backdrop: [
      createBoxLayer('#2B1803'),
      {
        path: createCombPath({ x: 0, y: 0, width: 100, height: 112 }, 11, 0.9),
        fill: createDiagonalGradient('#8A4F08', '#452706', '#6B3C06'),
      },
    ],
  };
}
