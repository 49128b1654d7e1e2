import { mixColors, WHITE } from '../color';
import {
  BAR_SHADOW,
  createBoxLayer,
  createPatternPath,
  getPatternPositions,
  KEY_SHADOW,
  placeMotif,
} from '../drawing/layers';
import { createHorizontalGradient, createVerticalGradient } from '../drawing/paint';
import {
  createCirclePath,
  createPinePath,
  createStarFieldPath,
  createWavePath,
  formatPath,
} from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

const CLOUD: Layer[] = [
  { path: 'M20 68A14 14 0 0 1 22 40A22 22 0 0 1 63 36A16 16 0 1 1 76 68Z', fill: '#FFFFFFD9' },
];

/** Mountains above a meadow, in the lower part of a 100 × 100 box. */
function createLandscape(mapColor: (color: string) => string): Layer[] {
  return [
    { path: 'M-4 84L17 58L36 79L52 70L62 76L83 52L106 80V104H-4Z', fill: mapColor('#27509B') },
    {
      path: 'M17 58L24 66L19 64.5L16 68L13 65L10 66.5ZM83 52L91 62L86 60L83 64L79 60L75 61Z',
      fill: '#EAF4FF',
    },
    { path: 'M-4 83Q24 74 54 86T104 82V104H-4Z', fill: mapColor('#2E9A62') },
    { path: 'M-4 96Q40 84 104 94V104H-4Z', fill: mapColor('#1C7549') },
    { path: createPinePath(22, 92, 19) + createPinePath(76, 93, 17), fill: mapColor('#0F5136') },
  ];
}

function createBarScenery(frame: BarFrame, mapColor: (color: string) => string): Layer[] {
  const { thickness, uprightAngle } = frame;
  const isVertical = uprightAngle !== 0;
  const clouds = getPatternPositions(frame, 1.15).flatMap((x, index) => {
    const y = isVertical ? 0.32 + (index % 2) * 0.36 : 0.24 + (index % 2) * 0.1;
    return placeMotif(CLOUD, [x + thickness * 0.3, y * thickness], thickness * 0.5, uprightAngle);
  });
  if (isVertical) {
    const hillHeight = thickness * 1.3;
    const hills = [
      {
        path: createWavePath({ x: -20, y: 0, width: 140, height: 150 }, 150, 6),
        fill: '#23865A',
      },
      { path: createPinePath(28, 4, 46) + createPinePath(70, 12, 36), fill: '#0F5136' },
    ];
    return [
      ...clouds,
      ...placeMotif(hills, [hillHeight - thickness / 2, thickness / 2], thickness, uprightAngle),
    ];
  }
  const peaks = createPatternPath(frame, 0.95, (x, index) => {
    const height = thickness * (index % 2 === 0 ? 0.62 : 0.48);
    return formatPath`M${x - height} ${thickness}l${height} ${-height}l${height} ${height}Z`;
  });
  const meadow = { x: 0, y: thickness * 0.84, width: frame.length, height: thickness };
  return [
    ...clouds,
    { path: peaks, fill: mapColor('#27509B') },
    { path: createWavePath(meadow, thickness * 2.4, thickness * 0.05), fill: '#2E9A62' },
  ];
}

export function createScene({ color }: AppearanceOptions): Appearance {
  const { shiftHue } = createColorMapping('#2B7FE0', color);
  const sun = [
    { path: createCirclePath(50, 50, 42), fill: '#FFE68059' },
    { path: createCirclePath(50, 50, 30), fill: '#FFD84A' },
  ];
  return {
    key: {
      shape: createRoundedShape,
      fill: createVerticalGradient(shiftHue('#1E63D0'), shiftHue('#3D97EC')),
      border: { paint: WHITE, width: 1.4 },
      glow: KEY_SHADOW,
      decoration: () => [
        ...placeMotif(sun, [76, 24], 26),
        ...placeMotif(CLOUD, [21, 27], 24),
        ...createLandscape(shiftHue),
      ],
      glyph: { color: WHITE, strokeWidth: 7.5, scale: 0.86, offsetY: -4, shadowColor: '#0B2A6659' },
    },
    getBubbleMark: (stroke) => [{ path: 'M36 46Q44 38 50 48Q56 38 64 46', stroke, strokeWidth: 4 }],
    bar: {
      cornerRatio: 0.5,
      track: shiftHue('#1A2A55'),
      fill: createHorizontalGradient(shiftHue('#3D97EC'), shiftHue('#2B7FE0')),
      hasRoundedEnd: true,
      border: { paint: WHITE, width: 1.2 },
      glow: BAR_SHADOW,
      trackDecoration: ({ length, thickness }) => [
        {
          path: createStarFieldPath(length, thickness, length / 9, thickness * 0.035),
          fill: '#FFFFFFB3',
        },
      ],
      fillDecoration: (frame) => createBarScenery(frame, shiftHue),
      thumb: { alignment: 'inside', layers: sun },
      trackGlyphColor: WHITE,
      fillGlyphColor: WHITE,
    },
    surface: createLightSurface([shiftHue('#C4E3FF'), shiftHue('#F0F9FF')], shiftHue('#12305F'), {
      borderColor: WHITE,
      borderWidth: 1.5,
      controlColor: WHITE,
      decoration: [
        ...placeMotif(CLOUD, [170, 26], 56),
        { path: 'M0 440L52 388L104 436L180 372L256 438V480H0Z', fill: shiftHue('#CFE3FA') },
        { path: 'M0 446Q70 424 140 448T256 440V480H0Z', fill: shiftHue('#BCE8C9') },
      ],
    }),
    backdrop: [
      createBoxLayer(createVerticalGradient('#9AD2FF', '#FFF1D6')),
      ...placeMotif(CLOUD, [14, 20], 26),
      ...placeMotif(CLOUD, [90, 36], 20),
      ...createLandscape((landColor) => mixColors(landColor, '#D8EEF5', 0.5)),
    ],
  };
}
