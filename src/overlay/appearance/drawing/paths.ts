import type { Point } from '../types';

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Clockwise from the top left corner. */
type CornerRadii = readonly [number, number, number, number];

/** A template tag for path data. It rounds numbers, so that none is written with an exponent. */
export function formatPath(parts: TemplateStringsArray, ...values: number[]): string {
  return parts.map((part, index) => part + formatNumber(values[index])).join('');
}

function formatNumber(value: number | undefined): string {
  return value === undefined ? '' : String(Number(value.toFixed(3)));
}

export function createRange(count: number): number[] {
  return Array.from({ length: Math.max(0, Math.floor(count)) }, (_, index) => index);
}

export function getInsetRect(width: number, height: number, inset: number): Rect {
  return { x: inset, y: inset, width: width - 2 * inset, height: height - 2 * inset };
}

export function createRectPath({ x, y, width, height }: Rect, radius: number | CornerRadii = 0) {
  const getRadius = (cornerIndex: 0 | 1 | 2 | 3) => {
    const value = typeof radius === 'number' ? radius : radius[cornerIndex];
    return Math.max(0, Math.min(value, width / 2, height / 2));
  };
  const createArc = (arcRadius: number, deltaX: number, deltaY: number) =>
    arcRadius === 0
      ? ''
      : formatPath`a${arcRadius} ${arcRadius} 0 0 1 ${deltaX * arcRadius} ${deltaY * arcRadius}`;
  return [
    formatPath`M${x + getRadius(0)} ${y}H${x + width - getRadius(1)}`,
    createArc(getRadius(1), 1, 1),
    formatPath`V${y + height - getRadius(2)}`,
    createArc(getRadius(2), -1, 1),
    formatPath`H${x + getRadius(3)}`,
    createArc(getRadius(3), -1, -1),
    formatPath`V${y + getRadius(0)}`,
    createArc(getRadius(0), 1, -1),
    'Z',
  ].join('');
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const createHalf = (deltaX: number) => formatPath`a${radius} ${radius} 0 1 1 ${deltaX} 0`;
  return formatPath`M${x - radius} ${y}` + createHalf(2 * radius) + createHalf(-2 * radius) + 'Z';
}

/** `angle` is in degrees, clockwise from the top. */
export function getPolarPoint([x, y]: Point, radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

/** `rounding`, from 0 to 0.5, is the fraction of each side that a corner's curve replaces. */
export function createPolygonPath(points: readonly Point[], rounding = 0): string {
  const corners = points.map((point, index) => {
    const [x, y] = point;
    const [previousX, previousY] = points[(index + points.length - 1) % points.length] ?? point;
    const [nextX, nextY] = points[(index + 1) % points.length] ?? point;
    const start = formatPath`${x + (previousX - x) * rounding} ${y + (previousY - y) * rounding}`;
    if (rounding === 0) return start;
    const end = formatPath`${x + (nextX - x) * rounding} ${y + (nextY - y) * rounding}`;
    return `${start}${formatPath`Q${x} ${y}`} ${end}`;
  });
  return `M${corners.join('L')}Z`;
}
