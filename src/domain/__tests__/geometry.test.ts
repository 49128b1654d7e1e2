import * as fc from 'fast-check';

import {
  clampDragPosition,
  getControlsFrame,
  getGroupLayout,
  getRestPosition,
  getTuckedPosition,
  movePlacement,
  resolveRelease,
} from '../geometry';
import { getPopoverFrame } from '../popoverGeometry';
import { OVERLAY_RANGES } from '../records';

const SETTINGS = { seed: 20270110, numRuns: 2000 };
const TOLERANCE = 1e-6;

const inset = fc.nat(60);
const side = fc.integer({ min: 280, max: 1400 });
const position = fc.nat(1000);
const scene = fc
  .record({
    display: fc.record({
      width: side,
      height: side,
      insetTop: inset,
      insetRight: inset,
      insetBottom: inset,
      insetLeft: inset,
    }),
    keyboardHeight: fc.nat(900),
    config: fc.record({
      mode: fc.constantFrom('edge', 'bubble'),
      size: fc.integer(OVERLAY_RANGES.size),
      spacing: fc.integer(OVERLAY_RANGES.spacing),
    }),
    placement: fc.record({
      edge: fc.constantFrom('left', 'right'),
      posX: position,
      posY: position,
      tucked: fc.boolean(),
    }),
  })
  .map((values) => ({ ...values, layout: getGroupLayout(values.config, values.display) }));
const point = fc.record({
  x: fc.integer({ min: -3000, max: 3000 }),
  y: fc.integer({ min: -3000, max: 3000 }),
});

function getVisibleWidth({ x, width }, display) {
  return Math.min(x + width, display.width - display.insetRight) - Math.max(x, display.insetLeft);
}

function isInsideSystemBars(rect, display) {
  return (
    getVisibleWidth(rect, display) >= rect.width - TOLERANCE &&
    rect.y >= display.insetTop &&
    rect.y + rect.height <= display.height - display.insetBottom
  );
}

test('the group rests inside the system bars', () =>
  fc.assert(
    fc.property(scene, ({ placement, layout, ...environment }) => {
      const rect = { ...layout, ...getRestPosition(placement, layout, environment) };
      expect(isInsideSystemBars(rect, environment.display)).toBe(true);
    }),
    SETTINGS,
  ));

test('the group is above the keyboard wherever it fits there', () =>
  fc.assert(
    fc.property(scene, ({ placement, layout, display, keyboardHeight }) => {
      const keyboardTop = display.height - keyboardHeight;
      fc.pre(keyboardTop >= display.insetTop + 4 + layout.height);
      const { y } = getRestPosition(placement, layout, { display, keyboardHeight });
      expect(y + layout.height).toBeLessThanOrEqual(keyboardTop);
    }),
    SETTINGS,
  ));

test('a tucked group shows 30% of its width', () =>
  fc.assert(
    fc.property(scene, ({ placement, layout, ...environment }) => {
      const rect = { ...layout, ...getTuckedPosition(placement, layout, environment) };
      expect(getVisibleWidth(rect, environment.display)).toBeCloseTo(0.3 * layout.width);
    }),
    SETTINGS,
  ));

test('a tucked group takes touches on at least 24 dp', () =>
  fc.assert(
    fc.property(scene, ({ placement, layout, ...environment }) => {
      const frame = getControlsFrame(getTuckedPosition(placement, layout, environment), layout);
      expect(getVisibleWidth(frame, environment.display)).toBeGreaterThan(24 - TOLERANCE);
    }),
    SETTINGS,
  ));

test('any release gives a position that can be stored', () =>
  fc.assert(
    fc.property(scene, point, point, ({ layout, display }, dragPosition, velocity) => {
      const release = {
        position: clampDragPosition(dragPosition, layout, display),
        velocity,
        wasTucked: false,
      };
      const { posX, posY } = resolveRelease(release, layout, display).placement;
      expect(
        [posX, posY].every((value) => Number.isInteger(value) && value >= 0 && value <= 1000),
      ).toBe(true);
    }),
    SETTINGS,
  ));

test('a popover that fits the display is inside the system bars', () =>
  fc.assert(
    fc.property(scene, ({ placement, layout, ...environment }) => {
      const group = { ...layout, ...getRestPosition(placement, layout, environment) };
      const content = { width: 150, height: 150 };
      const { x, y } = getPopoverFrame(content, group, environment);
      expect(isInsideSystemBars({ ...content, x: x + 8, y: y + 8 }, environment.display)).toBe(
        true,
      );
    }),
    SETTINGS,
  ));

test("a screen reader's move stops at the top", () => {
  const placement = { edge: 'left', posX: 0, posY: 100, tucked: false };
  expect(movePlacement(placement, 'moveUp').posY).toBe(0);
});
