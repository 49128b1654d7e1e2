import { colord } from 'colord';

import { raiseLuminance, WHITE } from '../color';
import { createBoxLayer, createPatternPath } from '../drawing/layers';
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from '../drawing/paint';
import { createCirclePath, createGridPath, createRange, formatPath } from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer } from '../types';

/** Six hues around the color wheel, or around `color`, rotated by `phase` thirds of a cycle. */
function getSpectrum(color: string | null, phase: number): string[] {
  return createRange(6).map((index) => {
    const turn = index / 6 + phase / 3;
    const { h, s } = colord(color ?? '#FF0000').toHsl();
    const hue = color ? h + 32 * Math.sin(turn * 2 * Math.PI) : turn * 360;
    return raiseLuminance(colord({ h: (hue + 360) % 360, s, l: 56 }).toHex(), 0.18);
  });
}

function createChevrons(frame: BarFrame, stroke: string): Layer[] {
  const { thickness } = frame;
  const path = createPatternPath(
    frame,
    0.55,
    (x) =>
      formatPath`M${x - thickness * 0.14} 0l${thickness * 0.28} ${thickness / 2}l${-thickness * 0.28} ${thickness / 2}`,
  );
  return [{ path, stroke, strokeWidth: thickness * 0.08, strokeCap: 'square' }];
}

export function createRgb({ color }: AppearanceOptions): Appearance {
  const createRing = (phase: number) => createDiagonalGradient(...getSpectrum(color, phase));
  const createStrip = (phase: number) => createHorizontalGradient(...getSpectrum(color, phase));
  const [ring, strip] = [createRing(0), createStrip(0)];
  return {
    key: {
      shape: createRoundedShape,
      fill: '#0B0B0F',
      border: { paint: ring, width: 2.4 },
      glow: { paint: ring, opacity: 0.7, radius: 7 },
      decoration: (getOutline) => [
        {
          path: getOutline(13),
          fill: createVerticalGradient('#34343D', '#17171C'),
          stroke: '#FFFFFF1F',
          strokeWidth: 1.2,
        },
      ],
      glyph: { color: WHITE, strokeWidth: 6, scale: 0.88 },
      cyclePaints: [createRing(1), createRing(2)],
    },
    getBubbleMark: () => [
      { path: createCirclePath(50, 50, 19), stroke: ring, strokeWidth: 7 },
      { path: createCirclePath(50, 50, 6), fill: WHITE },
    ],
    bar: {
      cornerRatio: 0.25,
      track: '#121217',
      fill: strip,
      fillInsetRatio: 0.13,
      border: { paint: strip, width: 1 },
      glow: { paint: strip, opacity: 0.45, radius: 6 },
      trackDecoration: (frame) => createChevrons(frame, '#FFFFFF12'),
      fillDecoration: (frame) => createChevrons(frame, '#121217'),
      trackGlyphColor: WHITE,
      fillGlyphColor: '#0B0B0F',
      cyclePaints: [createStrip(1), createStrip(2)],
    },
    surface: createDarkSurface(['#17171C', '#09090C'], {
      maxRadius: 16,
      decoration: [{ path: 'M0 476H256V480H0Z', fill: strip }],
    }),
    backdrop: [
      createBoxLayer('#0B0B10'),
      { ...createBoxLayer(ring), opacity: 0.16 },
      { path: createGridPath(100, 100, 12.5), stroke: '#0B0B10', strokeWidth: 2.2 },
    ],
  };
}
