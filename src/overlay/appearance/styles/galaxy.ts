import { setAlpha, WHITE } from '../color';
import {
  createBoxLayer,
  createLightLayer,
  createPatternPath,
  createStripePath,
  placeMotif,
} from '../drawing/layers';
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from '../drawing/paint';
import {
  createCirclePath,
  createSparklePath,
  createStarFieldPath,
  formatPath,
} from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

function createPlanet(bodyColors: string[], ringColor: string): Layer[] {
  const tilt = 'rotate(-22 50 50)';
  return [
    { path: 'M6 50A44 12 0 0 1 94 50', stroke: ringColor, strokeWidth: 5, transform: tilt },
    { path: createCirclePath(50, 50, 27), fill: createDiagonalGradient(...bodyColors) },
    { path: 'M6 50A44 12 0 0 0 94 50', stroke: ringColor, strokeWidth: 5, transform: tilt },
  ];
}

function createStars({ length, thickness, glyphLength }: BarFrame, fill: string): Layer {
  const span = length - glyphLength;
  return {
    path: createStarFieldPath(span, thickness, span / 6, thickness * 0.034),
    fill,
    transform: formatPath`translate(${glyphLength} 0)`,
  };
}

export function createGalaxy({ color }: AppearanceOptions): Appearance {
  const { shiftHue } = createColorMapping('#7B3FF2', color);
  const [pinkColor, violetColor, cyanColor] = [
    shiftHue('#F0409F'),
    shiftHue('#7B3FF2'),
    shiftHue('#1E9BF0'),
  ];
  const spaceColor = shiftHue('#0C0830');
  const rim = createDiagonalGradient(shiftHue('#FFA8E2'), shiftHue('#9C7BFF'), shiftHue('#7FE3FF'));
  const planet = createPlanet(['#FFE9B8', '#FF9E7A', '#D9468F'], '#FFFFFFE6');
  return {
    key: {
      shape: createRoundedShape,
      fill: createDiagonalGradient(shiftHue('#2A1170'), spaceColor),
      border: { paint: rim, width: 1.1 },
      glow: { paint: violetColor, opacity: 0.55, radius: 7.5 },
      decoration: () => [
        createLightLayer([14, 92], 62, pinkColor),
        createLightLayer([96, 14], 56, cyanColor),
        createLightLayer([52, 54], 40, setAlpha(violetColor, 0.55)),
        { path: createStarFieldPath(100, 100, 26, 1.1), fill: '#FFFFFFCC' },
        {
          path: 'M4 50A46 17 0 0 0 96 50A46 17 0 0 0 4 50',
          stroke: createHorizontalGradient('#FFFFFFB3', '#FFFFFF00', '#FFFFFFB3'),
          strokeWidth: 1.4,
          transform: 'rotate(-32 50 50)',
        },
        { path: createSparklePath(24, 22, 8) + createSparklePath(77, 78, 5.5), fill: WHITE },
        { path: createCirclePath(83, 24, 4.5), fill: '#FFD9A0' },
      ],
      glyph: { color: WHITE, strokeWidth: 5.6, scale: 0.9, haloColor: shiftHue('#B79CFF') },
    },
    getBubbleMark: () => placeMotif(planet, [50, 50], 74),
    bar: {
      cornerRatio: 0.5,
      track: spaceColor,
      fill: createHorizontalGradient(shiftHue('#2B6BF2'), [0.35, violetColor], [0.8, pinkColor]),
      hasRoundedEnd: true,
      border: { paint: rim, width: 1 },
      glow: { paint: violetColor, opacity: 0.45, radius: 7 },
      trackDecoration: (frame) => [createStars(frame, '#FFFFFF80')],
      fillDecoration: (frame) => [
        {
          path: createStripePath(frame, 0, 1),
          fill: createVerticalGradient(
            setAlpha(spaceColor, 0.55),
            setAlpha(spaceColor, 0),
            setAlpha(spaceColor, 0.55),
          ),
        },
        createStars(frame, WHITE),
        {
          path: createPatternPath(frame, 1.3, (x, index) =>
            createSparklePath(
              x,
              frame.thickness * (index % 2 === 0 ? 0.36 : 0.64),
              frame.thickness * 0.17,
            ),
          ),
          fill: WHITE,
        },
      ],
      thumb: { alignment: 'inside', isUpright: true, layers: planet },
      trackGlyphColor: WHITE,
      fillGlyphColor: WHITE,
    },
    surface: createDarkSurface([shiftHue('#150C45'), shiftHue('#080522')], {
      borderColor: shiftHue('#9C7BFF'),
      glowColor: setAlpha(violetColor, 0.7),
      decoration: [
        createLightLayer([10, 450], 190, setAlpha(pinkColor, 0.3)),
        createLightLayer([256, 60], 190, setAlpha(cyanColor, 0.26)),
        { path: createStarFieldPath(256, 480, 70, 1.1), fill: '#FFFFFF40' },
      ],
    }),
    backdrop: [
      createBoxLayer('#07051F'),
      createLightLayer([8, 88], 66, setAlpha(pinkColor, 0.5)),
      createLightLayer([96, 8], 66, setAlpha(cyanColor, 0.45)),
      createLightLayer([50, 50], 50, setAlpha(violetColor, 0.3)),
      {
        path: createStarFieldPath(100, 100, 60, 0.45) + createSparklePath(12, 24, 3),
        fill: '#FFFFFFD9',
      },
      ...placeMotif(planet, [89, 86], 17),
    ],
  };
}
