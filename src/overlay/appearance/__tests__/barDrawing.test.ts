import type { StyleId } from '../../../domain/styles';
import { getFillLength } from '../drawing/barDrawing';
import { getAppearance } from '../getAppearance';
import type { BarFrame } from '../types';

const FRAME: BarFrame = { length: 200, thickness: 20, glyphLength: 0, uprightAngle: 0 };

function measureFill(styleId: StyleId, ratio: number): number {
  const { bar } = getAppearance(styleId, { color: null, wallpaperPalette: null });
  return getFillLength(bar, FRAME, ratio);
}

test('fills a continuous bar in proportion to the ratio', () => {
  expect(measureFill('ios', 0.25)).toBe(50);
});

test('clamps a ratio outside 0 to 1', () => {
  expect([measureFill('ios', -1), measureFill('ios', 2)]).toEqual([0, 200]);
});

test('ends a segmented fill on a segment boundary', () => {
  expect(measureFill('retro', 0.41)).toBeCloseTo(80);
});

test('lights one segment for the lowest level above zero', () => {
  expect(measureFill('retro', 0.001)).toBeCloseTo(8);
});
