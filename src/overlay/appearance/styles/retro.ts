import { BLACK, mixColors, raiseLuminance, setLuminance, WHITE } from '../color';
import { createBoxLayer } from '../drawing/layers';
import { createGridPath, createRange, createRectPath } from '../drawing/paths';
import { createPixelShape } from '../drawing/shapes';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions, BarFrame } from '../types';

const SPEAKER_PIXELS = [
  '...#..#.',
  '..##...#',
  '####.#.#',
  '####.#.#',
  '####.#.#',
  '..##...#',
  '...#..#.',
];

function createSpeakerPath(pixelSize: number): string {
  const pixels = SPEAKER_PIXELS.flatMap((row, rowIndex) =>
    [...row].map((pixel, columnIndex) => {
      const [x, y] = [50 + (columnIndex - 4) * pixelSize, 48 + (rowIndex - 3.5) * pixelSize];
      return pixel === '#' ? createRectPath({ x, y, width: pixelSize, height: pixelSize }) : '';
    }),
  );
  return pixels.join('');
}

function getSegmentCount({ length, thickness, glyphLength }: BarFrame): number {
  return Math.max(5, Math.round((length - glyphLength) / Math.max(8, thickness * 0.36)));
}

/** The segments from `startRatio` up to `endRatio` of the scale. */
function createSegmentsPath(frame: BarFrame, startRatio: number, endRatio: number): string {
  const count = getSegmentCount(frame);
  const pitch = (frame.length - frame.glyphLength) / count;
  const margin = frame.thickness * 0.18;
  const segments = createRange(count)
    .filter((index) => index / count >= startRatio && index / count < endRatio)
    .map((index) =>
      createRectPath({
        x: frame.glyphLength + (index + 0.15) * pitch,
        y: margin,
        width: pitch * 0.7,
        height: frame.thickness - 2 * margin,
      }),
    );
  return segments.join('');
}

export function createRetro({ color }: AppearanceOptions): Appearance {
  const caseColor = color ? raiseLuminance(color, 0.2) : '#E4DAC0';
  const inkColor = '#26211E';
  const segmentColor = color ? raiseLuminance(color, 0.3) : '#4BE364';
  return {
    key: {
      shape: createPixelShape,
      fill: caseColor,
      decoration: (getOutline) => [
        {
          path: getOutline(3),
          stroke: mixColors(caseColor, WHITE, 0.7),
          strokeWidth: 7,
          strokeCap: 'square',
          transform: 'translate(5 5)',
        },
        {
          path: getOutline(3),
          stroke: mixColors(caseColor, BLACK, 0.3),
          strokeWidth: 9,
          strokeCap: 'square',
          transform: 'translate(-4 -6)',
        },
        { path: getOutline(0), stroke: inkColor, strokeWidth: 10, strokeCap: 'square' },
      ],
      glyph: {
        color: color ? inkColor : '#C2272D',
        strokeWidth: 8,
        isSquare: true,
        scale: 0.9,
        offsetY: -2,
      },
    },
    getBubbleMark: (fill) => [{ path: createSpeakerPath(6), fill }],
    bar: {
      cornerRatio: 0,
      track: '#1B1917',
      fill: '#1B1917',
      border: { paint: mixColors(caseColor, BLACK, 0.22), width: 2 },
      glow: { paint: inkColor, opacity: 1, radius: 1.5 },
      getLevelRange: ({ glyphLength, length }) => [glyphLength, length],
      getSegmentCount,
      trackDecoration: (frame) => [{ path: createSegmentsPath(frame, 0, 1), fill: '#38342F' }],
      fillDecoration: (frame) => [
        { path: createSegmentsPath(frame, 0, 0.55), fill: segmentColor },
        { path: createSegmentsPath(frame, 0.55, 0.8), fill: '#FFD23F' },
        { path: createSegmentsPath(frame, 0.8, 1), fill: '#FF5145' },
      ],
      trackGlyphColor: '#A8A092',
      fillGlyphColor: segmentColor,
    },
    surface: createLightSurface(
      [setLuminance(caseColor, 0.76), setLuminance(caseColor, 0.68)],
      inkColor,
      {
        borderColor: inkColor,
        borderWidth: 2.5,
        maxRadius: 4,
        decoration: [
          { path: 'M0 471H256V473.5H0Z', fill: '#F2B134' },
          { path: 'M0 473.5H256V476H0Z', fill: '#ED7D31' },
          { path: 'M0 476H256V480H0Z', fill: '#C2272D' },
        ],
      },
    ),
    backdrop: [
      createBoxLayer('#1F6F78'),
      { path: createGridPath(100, 100, 5), stroke: '#00000017', strokeWidth: 0.5 },
      { path: 'M0 20H5V15H15V20H20V25H0ZM80 40H85V35H95V40H100V45H80Z', fill: '#FFFFFF59' },
      { path: 'M0 80H10V85H20V90H70V85H85V75H100V100H0Z', fill: '#134B55' },
    ],
  };
}
