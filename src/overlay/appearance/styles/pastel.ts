import { limitLuminance, WHITE } from '../color';
import { createBoxLayer, createPatternPath } from '../drawing/layers';
import { createDiagonalGradient, createHorizontalGradient } from '../drawing/paint';
import { createDotsPath, createSparklePath, formatPath } from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

function createCandyStripes(frame: BarFrame): Layer[] {
  const { thickness } = frame;
  const path = createPatternPath(
    frame,
    0.75,
    (x) =>
      formatPath`M${x} 0h${thickness * 0.3}l${-thickness * 0.5} ${thickness}h${-thickness * 0.3}Z`,
  );
  return [{ path, fill: '#FFFFFF66' }];
}

export function createPastel({ color }: AppearanceOptions): Appearance {
  const { shiftHue } = createColorMapping('#D9BDFF', color);
  const colors = ['#FFB8D9', '#D9BDFF', '#A9DEFF'].map(shiftHue);
  const inkColor = shiftHue('#5E4291');
  const glow = { paint: shiftHue('#8F6BD1'), opacity: 0.3, radius: 5.5, offsetY: 1.5 };
  return {
    key: {
      shape: createRoundedShape,
      fill: createDiagonalGradient(...colors),
      border: { paint: WHITE, width: 2.6 },
      glow,
      decoration: () => [
        { path: 'M19 38Q22 24 35 19', stroke: '#FFFFFFCC', strokeWidth: 5 },
        { path: createSparklePath(76, 72, 7), fill: WHITE },
      ],
      glyph: { color: inkColor, strokeWidth: 8.5, scale: 0.88 },
    },
    getBubbleMark: (stroke) => [
      {
        path: createDotsPath([
          [28, 58, 6],
          [72, 58, 6],
        ]),
        fill: '#FF8DBBAA',
      },
      { path: 'M37 45V49M63 45V49M42 59Q50 67 58 59', stroke, strokeWidth: 5.5 },
    ],
    bar: {
      cornerRatio: 0.5,
      track: shiftHue('#FBF6FF'),
      fill: createHorizontalGradient(
        ...['#FFA6CF', '#CBA8FF', '#8FD3FF'].map((stop) => limitLuminance(shiftHue(stop), 0.6)),
      ),
      fillInsetRatio: 0.1,
      hasRoundedEnd: true,
      border: { paint: WHITE, width: 2 },
      glow,
      fillDecoration: createCandyStripes,
      trackGlyphColor: inkColor,
      fillGlyphColor: inkColor,
    },
    surface: createLightSurface([shiftHue('#FFEAF4'), shiftHue('#E4EEFF')], inkColor, {
      borderColor: WHITE,
      borderWidth: 2.5,
      controlColor: WHITE,
    }),
    backdrop: [
      createBoxLayer(createDiagonalGradient('#FFF0C9', '#FFD9E8', '#CDF3E6')),
      {
        path: createDotsPath([
          [4, 98, 18],
          [28, 102, 16],
          [52, 106, 15],
          [78, 100, 16],
          [100, 94, 16],
        ]),
        fill: '#FFFFFFB3',
      },
      { path: createSparklePath(12, 18, 4) + createSparklePath(89, 30, 3), fill: WHITE },
    ],
  };
}
