import { mixColors, raiseLuminance, setAlpha, WHITE } from '../color';
import { createBoxLayer, createLightLayer, createStripePath } from '../drawing/layers';
import { createVerticalGradient } from '../drawing/paint';
import { createRange, formatPath } from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions, Layer } from '../types';

function createTube(path: string, color: string, width: number): Layer[] {
  return [
    { path, stroke: color, strokeWidth: width * 4.5, opacity: 0.12 },
    { path, stroke: color, strokeWidth: width * 2.8, opacity: 0.24 },
    { path, stroke: color, strokeWidth: width * 1.5 },
    { path, stroke: mixColors(color, WHITE, 0.8), strokeWidth: width * 0.6 },
  ];
}

function createBrickPath(): string {
  const rows = createRange(11).map((rowIndex) => {
    const joints = createRange(6).map(
      (index) => formatPath`M${index * 20 + (rowIndex % 2) * 10} ${rowIndex * 10}v10`,
    );
    return formatPath`M0 ${rowIndex * 10}H100` + joints.join('');
  });
  return rows.join('');
}

export function createNeon({ color }: AppearanceOptions): Appearance {
  const tubeColor = raiseLuminance(color ?? '#FF2BD6', 0.2);
  const lightColor = color ? raiseLuminance(color, 0.45) : '#19E8FF';
  const glow = { paint: tubeColor, opacity: 0.8, radius: 8 };
  return {
    key: {
      shape: createRoundedShape,
      fill: '#10061F',
      glow,
      decoration: (getOutline) => createTube(getOutline(2.6), tubeColor, 3.6),
      glyph: { color: mixColors(lightColor, WHITE, 0.8), strokeWidth: 3.8, haloColor: lightColor },
    },
    getBubbleMark: () => createTube('M55 25L35 54H49L45 75L65 46H51Z', lightColor, 3),
    bar: {
      cornerRatio: 0.5,
      track: '#10061F',
      fill: createVerticalGradient(lightColor, mixColors(lightColor, WHITE, 0.85), lightColor),
      fillInsetRatio: 0.16,
      hasRoundedEnd: true,
      border: { paint: mixColors(tubeColor, WHITE, 0.3), width: 1.6 },
      glow,
      trackDecoration: (frame) => [
        {
          path: createStripePath(frame, 0, 1),
          fill: createVerticalGradient(
            setAlpha(tubeColor, 0.3),
            [0.3, setAlpha(tubeColor, 0)],
            [0.7, setAlpha(tubeColor, 0)],
            [1, setAlpha(tubeColor, 0.3)],
          ),
        },
      ],
      trackGlyphColor: lightColor,
      fillGlyphColor: '#10061F',
    },
    surface: createDarkSurface(['#150828', '#090313'], {
      borderColor: tubeColor,
      borderWidth: 1.5,
      glowColor: tubeColor,
      secondaryTextColor: lightColor,
    }),
    backdrop: [
      createBoxLayer('#120A22'),
      createLightLayer([75, 30], 70, setAlpha(tubeColor, 0.28)),
      createLightLayer([15, 90], 60, setAlpha(lightColor, 0.2)),
      { path: createBrickPath(), stroke: '#00000066', strokeWidth: 0.8 },
    ],
  };
}
