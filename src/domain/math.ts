export interface Range {
  min: number;
  max: number;
}

/** Returns `min` if `min` is greater than `max`. */
export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}
