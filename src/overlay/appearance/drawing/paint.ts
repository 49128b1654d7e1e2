import type { Gradient, GradientStop, Paint, Point } from '../types';

/** Evenly spaced colors, or `[offset, color]` pairs. */
type StopList = readonly (string | readonly [offset: number, color: string])[];

function createStops(stops: StopList): GradientStop[] {
  return stops.map((stop, index) =>
    typeof stop === 'string'
      ? { offset: index / (stops.length - 1), color: stop }
      : { offset: stop[0], color: stop[1] },
  );
}

/** Top to bottom. On a bar, it runs across the thickness. */
export function createVerticalGradient(...stops: StopList): Gradient {
  return { kind: 'linear', stops: createStops(stops), start: [0, 0], end: [0, 1] };
}

/** Left to right. On a bar, it runs along the length from the origin. */
export function createHorizontalGradient(...stops: StopList): Gradient {
  return { kind: 'linear', stops: createStops(stops), start: [0, 0], end: [1, 0] };
}

export function createDiagonalGradient(...stops: StopList): Gradient {
  return { kind: 'linear', stops: createStops(stops), start: [0, 0], end: [1, 1] };
}

export function createRadialGradient(center: Point, radius: number, ...stops: StopList): Gradient {
  return { kind: 'radial', stops: createStops(stops), center, radius };
}

export function getPaintColors(paint: Paint): string[] {
  return typeof paint === 'string' ? [paint] : paint.stops.map(({ color }) => color);
}

export function mapPaintColors(paint: Paint, mapColor: (color: string) => string): Paint {
  if (typeof paint === 'string') return mapColor(paint);
  return { ...paint, stops: paint.stops.map((stop) => ({ ...stop, color: mapColor(stop.color) })) };
}
