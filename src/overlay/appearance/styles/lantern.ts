import { createBoxLayer, createPatternPath, placeMotif } from '../drawing/layers';
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from '../drawing/paint';
import {
  createDotsPath,
  createPolygonPath,
  createStarFieldPath,
  getStarPoints,
} from '../drawing/paths';
import { createArchBarShape, createLanternShape } from '../drawing/shapes';
import { createColorMapping } from '../recolor';
import { createDarkSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame, Layer, Point } from '../types';

const CRESCENT_PATH = 'M58 12A39 39 0 1 0 86 66A31 31 0 0 1 58 12Z';
const SKYLINE_PATH =
  'M0 100V90H8V74L10.5 66L13 74V90H22C20 82 28 80 30 76C32 80 40 82 38 90H40C34 78 50 74 53 67C56 74 72 78 66 90H84V72L86.5 63L89 72V90H100V100Z';

function createEightPointStar(center: Point, radius: number): string {
  return createPolygonPath(getStarPoints(center, [radius, radius * 0.76], 8));
}

function createLattice(frame: BarFrame, stroke: string): Layer[] {
  const { thickness } = frame;
  const createStars = (radiusRatio: number) =>
    createPatternPath(frame, 0.74, (x) =>
      createEightPointStar([x, thickness / 2], thickness * radiusRatio),
    );
  return [
    { path: createStars(0.36), stroke, strokeWidth: thickness * 0.035 },
    { path: createStars(0.13), fill: stroke },
  ];
}

export function createLantern({ color }: AppearanceOptions): Appearance {
  const { shiftHue } = createColorMapping('#FFB52E', color);
  const brass = createHorizontalGradient('#8A5612', '#F3CF74', '#C8922F', '#7A4A0E');
  const lightColor = shiftHue('#FFB52E');
  const inkColor = '#43200A';
  const nightColor = '#151A4A';
  return {
    key: {
      shape: createLanternShape,
      fill: createRadialGradient(
        [0.5, 0.58],
        0.52,
        shiftHue('#FFF8D6'),
        shiftHue('#FFD466'),
        shiftHue('#F5921E'),
      ),
      border: { paint: '#7A4A0E', width: 1 },
      glow: { paint: lightColor, opacity: 0.55, radius: 8 },
      decoration: () => [
        { path: 'M0 31H27Q22 58 33 84H0Z', fill: shiftHue('#E0401ECC') },
        { path: 'M100 31H73Q78 58 67 84H100Z', fill: shiftHue('#E0401ECC') },
        { path: 'M27 31Q22 58 33 84M73 31Q78 58 67 84', stroke: '#8A5612', strokeWidth: 2.2 },
        { path: 'M0 0H100V31H0ZM0 84H100V100H0Z', fill: brass },
        { path: 'M10 24.5H90M10 31H90M20 84H80M17 93.5H83', stroke: '#6B3F0A', strokeWidth: 1.4 },
        {
          path:
            createEightPointStar([50, 15], 4.6) +
            createDotsPath([
              [37, 18, 2],
              [63, 18, 2],
            ]),
          fill: '#FFF8D6',
        },
      ],
      glyph: { color: inkColor, strokeWidth: 8, scale: 0.76, offsetY: 7.5 },
    },
    getBubbleMark: (fill) =>
      placeMotif(
        [{ path: CRESCENT_PATH + createPolygonPath(getStarPoints([76, 34], [15, 6.5], 5)), fill }],
        [50, 57],
        40,
      ),
    bar: {
      cornerRatio: 0.18,
      shape: createArchBarShape,
      track: nightColor,
      fill: createVerticalGradient(shiftHue('#F5921E'), shiftHue('#FFE9A0'), shiftHue('#F5921E')),
      border: { paint: '#D9A845', width: 1.4 },
      glow: { paint: lightColor, opacity: 0.32, radius: 6 },
      trackDecoration: (frame) => createLattice(frame, '#D9A84559'),
      fillDecoration: (frame) => createLattice(frame, shiftHue('#A3500F')),
      trackGlyphColor: '#F3CF74',
      fillGlyphColor: inkColor,
    },
    surface: createDarkSurface(['#0D1136', '#2A1C5C'], {
      borderColor: '#D9A845',
      borderWidth: 1.2,
      textColor: '#FFF3D1',
      secondaryTextColor: '#EBCB85',
      decoration: [
        { path: createStarFieldPath(256, 400, 34, 1.2), fill: '#FFE9A038' },
        { path: SKYLINE_PATH, fill: '#070920B3', transform: 'translate(0 224) scale(2.56)' },
      ],
    }),
    backdrop: [
      createBoxLayer(createVerticalGradient('#0D1136', '#33206B', '#7A3570')),
      { path: createStarFieldPath(100, 70, 26, 0.55), fill: '#FFE9A0CC' },
      ...placeMotif([{ path: CRESCENT_PATH, fill: '#FFE9A0' }], [13, 16], 16),
      { path: SKYLINE_PATH, fill: '#0A0C2B' },
    ],
  };
}
