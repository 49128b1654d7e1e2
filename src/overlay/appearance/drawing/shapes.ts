import { BOX_SIZE } from '../constants';
import type { BarFrame, Point } from '../types';
import {
  createHexagonPath,
  createPolygonPath,
  createRange,
  createRectPath,
  formatPath,
  getInsetRect,
  getPolarPoint,
  getStarPoints,
} from './paths';

const HALF_SIZE = BOX_SIZE / 2;
const CENTER: Point = [HALF_SIZE, HALF_SIZE];

function getBoxRect(inset: number) {
  return getInsetRect(BOX_SIZE, BOX_SIZE, inset);
}

/** Scales `path` toward the center of the box. It must have only absolute commands and no arcs. */
function shrinkPath(path: string, inset: number): string {
  const scale = 1 - inset / HALF_SIZE;
  return path.replace(
    /-?[\d.]+/g,
    (value) => formatPath`${HALF_SIZE + (Number(value) - HALF_SIZE) * scale}`,
  );
}

/** Repeats the points of the top left corner, listed clockwise, in all four corners. */
function createSymmetricPolygon(cornerPoints: Point[], rounding = 0): string {
  const points = [
    ...cornerPoints,
    ...cornerPoints.map(([x, y]): Point => [BOX_SIZE - y, x]),
    ...cornerPoints.map(([x, y]): Point => [BOX_SIZE - x, BOX_SIZE - y]),
    ...cornerPoints.map(([x, y]): Point => [y, BOX_SIZE - x]),
  ];
  return createPolygonPath(points, rounding);
}

export function createRoundedShape(roundness: number, inset: number): string {
  return createRectPath(getBoxRect(inset), roundness - inset);
}

/** A superellipse-like outline with continuous corners. It becomes a circle at roundness 50. */
export function createSquircleShape(roundness: number, inset: number): string {
  const reach = Math.min(HALF_SIZE, roundness * 1.45);
  const handle = Math.max(reach * 0.16, roundness * 0.9 - 22.6);
  const [farReach, farHandle] = [BOX_SIZE - reach, BOX_SIZE - handle];
  const path = [
    formatPath`M0 ${reach}C0 ${handle} ${handle} 0 ${reach} 0`,
    formatPath`L${farReach} 0C${farHandle} 0 100 ${handle} 100 ${reach}`,
    formatPath`L100 ${farReach}C100 ${farHandle} ${farHandle} 100 ${farReach} 100`,
    formatPath`L${reach} 100C${handle} 100 0 ${farHandle} 0 ${farReach}Z`,
  ];
  return shrinkPath(path.join(''), inset);
}

export function createLeafShape(roundness: number, inset: number): string {
  const sideRadius = 18 + roundness * 0.8 - inset;
  const tipRadius = roundness * 0.2 - inset;
  return createRectPath(getBoxRect(inset), [sideRadius, tipRadius, sideRadius, tipRadius]);
}

export function createArchShape(roundness: number, inset: number): string {
  const topRadius = 18 + roundness - inset;
  const baseRadius = roundness * 0.4 - inset;
  return createRectPath(getBoxRect(inset), [topRadius, topRadius, baseRadius, baseRadius]);
}

export function createChamferedShape(roundness: number, inset: number): string {
  const cut = Math.max(inset, roundness * 0.586 + inset * 0.414);
  return createSymmetricPolygon(
    [
      [inset, cut],
      [cut, inset],
    ],
    0.06,
  );
}

export function createPixelShape(roundness: number, inset: number): string {
  const stepSize = 7;
  const stepCount = Math.round(roundness / 15);
  const points = createRange(stepCount + 1).flatMap((index): Point[] => {
    const x = inset + index * stepSize;
    const y = inset + (stepCount - index) * stepSize;
    const outerCorner: Point = [x, y];
    return index < stepCount ? [outerCorner, [x + stepSize, y]] : [outerCorner];
  });
  return createSymmetricPolygon(points);
}

export function createScallopedShape(radius: number): string {
  return createPolygonPath(getStarPoints(CENTER, [radius * 1.07, radius * 0.82], 9), 0.5);
}

export function createHeartShape(roundness: number, inset: number): string {
  const tipWidth = roundness * 0.36;
  const tipY = 97 - tipWidth * 0.6;
  const path = [
    'M50 17C45 9 37 5 28 5C12 5 0 18 0 36',
    formatPath`C0 58 ${22 - tipWidth * 0.5} ${tipY - 17 + tipWidth * 0.3} ${50 - tipWidth} ${tipY}`,
    formatPath`Q50 97 ${50 + tipWidth} ${tipY}C${78 + tipWidth * 0.5} ${tipY - 17 + tipWidth * 0.3} 100 58 100 36`,
    'C100 18 88 5 72 5C63 5 55 9 50 17Z',
  ];
  return shrinkPath(path.join(''), inset);
}

export function createHexagonShape(roundness: number, inset: number): string {
  const rounding = roundness / 170;
  return createHexagonPath(CENTER, HALF_SIZE * (1 + rounding / 4) - inset * 1.15, 0, rounding);
}

/** Five petals. Their notches become shallower and their sides fuller as `roundness` grows. */
export function createBlossomShape(roundness: number, inset: number): string {
  const center: Point = [HALF_SIZE, 52];
  const fullness = roundness / 50;
  const formatPoint = (radius: number, angle: number) => {
    const [x, y] = getPolarPoint(center, radius, angle);
    return formatPath`${x} ${y}`;
  };
  const sideRadius = 46 + 6 * fullness;
  const sideAngle = 25 + 6 * fullness;
  const petals = createRange(5).map((index) => {
    const angle = index * 72;
    return [
      `Q${formatPoint(sideRadius, angle - sideAngle)} ${formatPoint(52, angle - 8)}`,
      `L${formatPoint(43 + 5 * fullness, angle)}L${formatPoint(52, angle + 8)}`,
      `Q${formatPoint(sideRadius, angle + sideAngle)} ${formatPoint(33, angle + 36)}`,
    ].join('');
  });
  return shrinkPath(`M${formatPoint(33, -36)}${petals.join('')}Z`, inset);
}

/** A dome with a finial, a body that bulges with `roundness`, and a foot. */
export function createLanternShape(roundness: number, inset: number): string {
  const bulge = roundness * 0.3;
  const path = [
    'M50 0C54 9 74 9 79 23L90 25L90 31L86 31',
    formatPath`Q${84 + bulge} 58 76 84L83 94L83 100L17 100L17 94L24 84Q${16 - bulge} 58 14 31`,
    'L10 31L10 25L21 23C26 9 46 9 50 0Z',
  ];
  return shrinkPath(path.join(''), inset);
}

/** A fruit slice: a straight cut on top and a round rind below. */
export function createSliceShape(roundness: number, inset: number): string {
  const cutRadius = roundness * 0.3 - inset;
  const rindRadius = 22 + roundness * 0.9 - inset;
  const rect = { ...getBoxRect(inset), y: 5 + inset, height: 90 - 2 * inset };
  return createRectPath(rect, [cutRadius, cutRadius, rindRadius, rindRadius]);
}

export function createLeafBarShape({ length, thickness }: BarFrame, inset: number): string {
  const sideRadius = thickness / 2 - inset;
  const tipRadius = thickness / 10 - inset;
  const rect = getInsetRect(length, thickness, inset);
  return createRectPath(rect, [sideRadius, tipRadius, sideRadius, tipRadius]);
}

/** Cuts each corner by the given fractions of the thickness, along and across the bar. */
export function createChamferedBarShape(frame: BarFrame, inset: number, cutRatios: Point): string {
  const { x, y, width, height } = getInsetRect(frame.length, frame.thickness, inset);
  const [cutX, cutY] = [cutRatios[0] * height, cutRatios[1] * height];
  return [
    formatPath`M${x} ${y + cutY}l${cutX} ${-cutY}H${x + width - cutX}l${cutX} ${cutY}`,
    formatPath`V${y + height - cutY}l${-cutX} ${cutY}H${x + cutX}l${-cutX} ${-cutY}Z`,
  ].join('');
}

/** A square base at the origin and a pointed arch at the full end. */
export function createArchBarShape({ length, thickness }: BarFrame, inset: number): string {
  const { x, y, width, height } = getInsetRect(length, thickness, inset);
  const [archLength, radius] = [height * 0.8, height * 0.18];
  return [
    formatPath`M${x + radius} ${y}H${x + width - archLength}`,
    formatPath`c${archLength * 0.6} 0 ${archLength * 0.65} ${height * 0.38} ${archLength} ${height / 2}`,
    formatPath`c${-archLength * 0.35} ${height * 0.12} ${-archLength * 0.4} ${height / 2} ${-archLength} ${height / 2}`,
    formatPath`H${x + radius}q${-radius} 0 ${-radius} ${-radius}V${y + radius}q0 ${-radius} ${radius} ${-radius}Z`,
  ].join('');
}
