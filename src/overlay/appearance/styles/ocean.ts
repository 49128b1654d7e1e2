import { WHITE } from '../color';
import {
  BAR_SHADOW,
  createBoxLayer,
  createPatternPath,
  KEY_SHADOW,
  placeMotif,
} from '../drawing/layers';
import { createHorizontalGradient, createVerticalGradient } from '../drawing/paint';
import {
  createCirclePath,
  createDotsPath,
  createStarFieldPath,
  createWavePath,
} from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer, Paint } from '../types';

const FISH_PATH = 'M96 50Q66 16 28 44L6 28V72L28 56Q66 84 96 50Z';

function createBubbles(frame: BarFrame): Layer[] {
  const { thickness } = frame;
  const path = createPatternPath(frame, 0.55, (x, index) =>
    createCirclePath(
      x,
      thickness * (0.28 + ((index * 3) % 5) * 0.11),
      thickness * (0.05 + (index % 3) * 0.03),
    ),
  );
  return [{ path, fill: '#FFFFFF26', stroke: '#FFFFFFB3', strokeWidth: thickness * 0.025 }];
}

function createWaveLayer(y: number, x: number, fill: Paint): Layer {
  return { path: createWavePath({ x, y, width: 140, height: 100 - y }, 62, 3.6), fill };
}

export function createOcean({ color }: AppearanceOptions): Appearance {
  const { recolor, shiftHue } = createColorMapping('#0A84D0', color);
  const foamColor = shiftHue('#DDF8FF');
  const crestColor = shiftHue('#5FD8F0');
  return {
    key: {
      shape: createRoundedShape,
      fill: createVerticalGradient(recolor('#0C9BD8'), recolor('#0B62B8'), recolor('#083C8A')),
      border: { paint: shiftHue('#A8ECFFCC'), width: 1 },
      glow: { ...KEY_SHADOW, paint: shiftHue('#064A9A'), opacity: 0.3 },
      decoration: () => [
        { path: 'M0 0H100V26Q86 34 72 25T42 24T12 24T0 26Z', fill: crestColor },
        { path: 'M0 0H100V14Q88 8 74 16T46 15T18 16T0 14Z', fill: foamColor },
        createWaveLayer(84, -12, '#00123D40'),
        {
          path: createDotsPath([
            [80, 62, 4.5],
            [85, 48, 2.6],
            [18, 72, 3],
          ]),
          fill: '#FFFFFF26',
          stroke: '#FFFFFFB3',
          strokeWidth: 1.3,
        },
      ],
      glyph: { color: WHITE, strokeWidth: 7, scale: 0.9, offsetY: 7 },
    },
    getBubbleMark: (fill) => [
      ...placeMotif(
        [
          { path: FISH_PATH, fill },
          { path: createCirclePath(76, 46, 4.5), fill: recolor('#0B62B8') },
        ],
        [48, 57],
        48,
      ),
    ],
    bar: {
      cornerRatio: 0.5,
      track: '#F6ECD2',
      fill: createHorizontalGradient(recolor('#083C8A'), recolor('#0A84D0'), recolor('#0C9BD8')),
      border: { paint: shiftHue('#A8ECFF'), width: 1 },
      glow: BAR_SHADOW,
      trackDecoration: ({ length, thickness }) => [
        {
          path: createStarFieldPath(length, thickness, length / 6, thickness * 0.03),
          fill: '#00000026',
        },
      ],
      fillDecoration: createBubbles,
      thumb: {
        alignment: 'center',
        layers: [
          { path: 'M28 0H60V100H34Q14 76 30 50T28 0Z', fill: crestColor },
          {
            path: 'M48 0H66Q86 18 70 34Q88 52 70 68Q84 86 66 100H46Q58 76 46 50T48 0Z',
            fill: WHITE,
          },
        ],
      },
      trackGlyphColor: shiftHue('#083C8A'),
      fillGlyphColor: WHITE,
    },
    surface: createDarkSurface([shiftHue('#07406F'), shiftHue('#041C40')], {
      borderColor: shiftHue('#5FD8F080'),
      decoration: [
        {
          path: 'M40 0H84L10 330ZM130 0H160L110 280ZM200 0H246L214 360Z',
          fill: createVerticalGradient('#FFFFFF14', '#FFFFFF00'),
        },
        {
          path: createWavePath({ x: -20, y: 430, width: 300, height: 60 }, 130, 7),
          fill: shiftHue('#0A84D024'),
        },
        {
          path: createWavePath({ x: -70, y: 455, width: 340, height: 40 }, 130, 7),
          fill: shiftHue('#0A84D033'),
        },
      ],
    }),
    backdrop: [
      createBoxLayer(createVerticalGradient('#E3F9FF', '#B5ECF7')),
      createWaveLayer(44, -8, '#8FDFF0'),
      createWaveLayer(64, -30, '#62C8E8'),
      createWaveLayer(84, -14, '#3AA9DB'),
    ],
  };
}
