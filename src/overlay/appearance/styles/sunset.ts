import { setAlpha, WHITE } from '../color';
import {
  BAR_SHADOW,
  createBoxLayer,
  createLightLayer,
  getPatternPositions,
  placeMotif,
} from '../drawing/layers';
import { createHorizontalGradient, createVerticalGradient } from '../drawing/paint';
import { createCirclePath, createRectPath } from '../drawing/paths';
import { createArchShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

const PALM: Layer[] = [
  {
    path: 'M44 100Q42 62 52 32L55 33Q48 64 51 100ZM53 32Q30 22 12 46Q34 32 53 35Q30 36 26 62Q38 42 54 36Q72 42 76 62Q80 36 56 33Q76 28 94 42Q80 18 55 30Q62 14 78 10Q56 6 53 29Q44 8 24 14Q44 18 53 32Z',
    fill: '#2B0F45',
  },
];

function createHorizonBands(frame: BarFrame, fill: string): Layer[] {
  const positions = getPatternPositions(frame, 0.34);
  const bands = positions.map((x, index) => {
    const width = frame.thickness * 0.16 * (1 - index / (positions.length * 0.7));
    return width > 0 ? createRectPath({ x, y: 0, width, height: frame.thickness }) : '';
  });
  return [{ path: bands.join(''), fill }];
}

export function createSunset({ color }: AppearanceOptions): Appearance {
  const { shiftHue } = createColorMapping('#F0506E', color);
  const duskColor = shiftHue('#3A1560');
  const sunPaint = createVerticalGradient(shiftHue('#FFEE8A'), shiftHue('#FFA24A'));
  return {
    key: {
      shape: createArchShape,
      fill: createVerticalGradient(...['#4B1D8F', '#B5298A', '#F0506E', '#F26A3D'].map(shiftHue)),
      border: { paint: shiftHue('#FFC58FCC'), width: 1 },
      glow: { paint: shiftHue('#E0407A'), opacity: 0.32, radius: 5.5, offsetY: 1.5 },
      decoration: () => [
        createLightLayer([50, 84], 44, shiftHue('#FFB04A99')),
        { path: createCirclePath(50, 86, 20), fill: sunPaint },
        { path: 'M0 82H100V100H0Z', fill: duskColor },
        { path: 'M32 86.5H68M40 92H60', stroke: shiftHue('#FFB65C'), strokeWidth: 2.4 },
      ],
      glyph: { color: WHITE, strokeWidth: 7, scale: 0.86, offsetY: -9 },
    },
    getBubbleMark: (stroke) => [
      {
        path: 'M26 44Q35 36 41 47Q47 36 56 44M54 29Q60 24 64 31Q68 24 74 29',
        stroke,
        strokeWidth: 3.6,
      },
    ],
    bar: {
      cornerRatio: 0.5,
      track: duskColor,
      fill: createHorizontalGradient(...['#8A25A0', '#E8397A', '#F26A3D'].map(shiftHue)),
      hasRoundedEnd: true,
      border: { paint: shiftHue('#FFC58F99'), width: 1 },
      glow: BAR_SHADOW,
      fillDecoration: (frame) => createHorizonBands(frame, setAlpha(duskColor, 0.7)),
      thumb: {
        alignment: 'inside',
        isUpright: true,
        layers: [
          { path: createCirclePath(50, 50, 39), fill: sunPaint },
          { path: 'M12 56H88M16 68H84M26 80H74', stroke: shiftHue('#E8397A'), strokeWidth: 4.5 },
        ],
      },
      trackGlyphColor: WHITE,
      fillGlyphColor: WHITE,
    },
    surface: createDarkSurface([shiftHue('#22103F'), shiftHue('#661A50')], {
      borderColor: shiftHue('#FFA27A99'),
      decoration: [
        { path: createCirclePath(128, 486, 84), fill: shiftHue('#FF7A4A1F') },
        ...placeMotif(PALM, [222, 420], 124),
      ],
    }),
    backdrop: [
      createBoxLayer(createVerticalGradient('#FF9DB0', '#FFC48A', '#FFE6A8')),
      { path: createCirclePath(50, 84, 36), fill: '#FFF6D0B3' },
      { path: 'M0 84H100V100H0Z', fill: createVerticalGradient('#D9608F', '#8A3A8F') },
      ...placeMotif(PALM, [6, 74], 54),
    ],
  };
}
