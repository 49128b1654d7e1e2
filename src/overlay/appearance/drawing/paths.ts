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

/** A star, or with equal radii a regular polygon of `2 * tipCount` sides. The first tip is on top. */
export function getStarPoints(center: Point, radii: Point, tipCount: number, angle = 0): Point[] {
  return createRange(tipCount * 2).map((index) =>
    getPolarPoint(center, index % 2 === 0 ? radii[0] : radii[1], angle + (index * 180) / tipCount),
  );
}

export function createHexagonPath(center: Point, radius: number, angle = 0, rounding = 0): string {
  return createPolygonPath(getStarPoints(center, [radius, radius], 3, angle), rounding);
}

export function createSparklePath(x: number, y: number, radius: number): string {
  const tips = createRange(5).map((index) => getPolarPoint([x, y], radius, index * 90));
  const sides = tips.slice(1).map(([tipX, tipY]) => formatPath`Q${x} ${y} ${tipX} ${tipY}`);
  return `${formatPath`M${x} ${y - radius}`}${sides.join('')}Z`;
}

export function createDotsPath(dots: readonly (readonly [x: number, y: number, radius: number])[]) {
  return dots.map(([x, y, radius]) => createCirclePath(x, y, radius)).join('');
}

export function createGridPath(width: number, height: number, spacing: number): string {
  const columns = createRange(width / spacing + 1).map(
    (index) => formatPath`M${index * spacing} 0V${height}`,
  );
  const rows = createRange(height / spacing + 1).map(
    (index) => formatPath`M0 ${index * spacing}H${width}`,
  );
  return [...columns, ...rows].join('');
}

/** The area of `rect` below a wave that oscillates around its top edge. */
export function createWavePath(rect: Rect, wavelength: number, amplitude: number): string {
  const halfWaves = createRange(Math.ceil((2 * rect.width) / wavelength)).map((index) => {
    const controlY = (index % 2 === 0 ? -2 : 2) * amplitude;
    return formatPath`q${wavelength / 4} ${controlY} ${wavelength / 2} 0`;
  });
  const start = formatPath`M${rect.x} ${rect.y}`;
  return start + halfWaves.join('') + formatPath`v${rect.height}H${rect.x}Z`;
}

/** Spreads `count` points evenly but irregularly, with the R2 low-discrepancy sequence. */
export function getScatteredPoints(width: number, height: number, count: number): Point[] {
  return createRange(count).map((index) => [
    ((0.3 + index * 0.7548777) % 1) * width,
    ((0.1 + index * 0.5698403) % 1) * height,
  ]);
}

export function createStarFieldPath(width: number, height: number, count: number, radius: number) {
  return getScatteredPoints(width, height, count)
    .map(([x, y], index) => createCirclePath(x, y, radius * (index % 3 === 0 ? 1 : 0.55)))
    .join('');
}

export function createPinePath(x: number, baseY: number, height: number): string {
  const rightSide: Point[] = [
    [0.16, 0.7],
    [0.08, 0.7],
    [0.25, 0.42],
    [0.14, 0.42],
    [0.33, 0.12],
    [0.04, 0.12],
    [0.04, 0],
  ];
  const leftSide = rightSide.map(([offsetX, offsetY]): Point => [-offsetX, offsetY]).reverse();
  const outline: Point[] = [[0, 1], ...rightSide, ...leftSide];
  return createPolygonPath(
    outline.map(([offsetX, offsetY]) => [x + offsetX * height, baseY - offsetY * height]),
  );
}
