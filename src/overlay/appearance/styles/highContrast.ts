import { BLACK, raiseLuminance, WHITE } from '../color';
import { createBoxLayer, createPatternPath } from '../drawing/layers';
import { createCirclePath, formatPath } from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

function createTicks(frame: BarFrame, stroke: string): Layer[] {
  const { thickness } = frame;
  const path = createPatternPath(
    frame,
    0.7,
    (x) => formatPath`M${x} ${thickness * 0.4}v${thickness * 0.2}`,
  );
  return [{ path, stroke, strokeWidth: thickness * 0.08, strokeCap: 'square' }];
}

export function createHighContrast({ color }: AppearanceOptions): Appearance {
  const accent = raiseLuminance(color ?? '#FFE600', 0.32);
  const outline = { paint: BLACK, opacity: 1, radius: 1.5 };
  return {
    key: {
      shape: createRoundedShape,
      fill: BLACK,
      decoration: (getOutline) => [{ path: getOutline(7), stroke: accent, strokeWidth: 7 }],
      glyph: { color: accent, strokeWidth: 10, scale: 1.08 },
    },
    getBubbleMark: (paint) => [
      { path: createCirclePath(50, 50, 23), stroke: paint, strokeWidth: 6 },
      { path: 'M50 27A23 23 0 0 1 50 73Z', fill: paint },
    ],
    bar: {
      cornerRatio: 0.22,
      track: BLACK,
      fill: accent,
      fillInsetRatio: 0.15,
      border: { paint: accent, width: 2.4 },
      glow: outline,
      trackDecoration: (frame) => createTicks(frame, WHITE),
      fillDecoration: (frame) => createTicks(frame, BLACK),
      trackGlyphColor: WHITE,
      fillGlyphColor: BLACK,
    },
    surface: createDarkSurface([BLACK, BLACK], {
      borderColor: WHITE,
      borderWidth: 2,
      secondaryTextColor: accent,
      controlColor: '#303030',
    }),
    backdrop: [createBoxLayer('#F4F4F4'), { path: 'M100 0V100H0Z', fill: '#2B2B2B' }],
  };
}
