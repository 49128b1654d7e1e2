import type { WallpaperPalette } from '../../domain/deviceState';

export type Point = readonly [x: number, y: number];

export interface GradientStop {
  offset: number;
  color: string;
}

/** Points are fractions of the painted path's bounding box. */
export type Gradient =
  | { kind: 'linear'; stops: readonly GradientStop[]; start: Point; end: Point }
  | { kind: 'radial'; stops: readonly GradientStop[]; center: Point; radius: number };

/** A #RRGGBB or #RRGGBBAA color, or a gradient of such colors. */
export type Paint = string | Gradient;

/** One SVG path. Layers are painted in list order. */
export interface Layer {
  path: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  strokeCap?: 'round' | 'square';
  opacity?: number;
  transform?: string;
}

export interface Drawing {
  background: Layer[];
  clipPath?: string;
  /** Drawn between the background and the foreground, and clipped to `clipPath`. */
  decoration?: Layer[];
  foreground?: Layer[];
}

export interface Border {
  paint: Paint;
  /** In dp, on a 48 dp key or a 28 dp thick bar. Smaller shapes get a thinner border. */
  width: number;
}

/** A glow or, with a dark paint, a shadow. `radius + offsetY` must not exceed GLOW_MARGIN. */
export interface Glow {
  paint: Paint;
  /** The opacity at the edge of the shape. */
  opacity: number;
  radius: number;
  offsetY?: number;
}

/** Returns a path in the 100 × 100 key box, shrunk by `inset` on every side. */
export type KeyShape = (roundness: number, inset: number) => string;

export interface KeyGlyph {
  color: string;
  /** The stroke width of the plus, minus and power glyphs, in the key box. */
  strokeWidth: number;
  isSquare?: boolean;
  scale?: number;
  offsetY?: number;
  haloColor?: string;
  /** The color of a copy drawn just below the glyph, for a raised or engraved look. */
  shadowColor?: string;
}

/** All paths are in a 100 × 100 box. */
export interface KeyAppearance {
  shape: KeyShape;
  fill: Paint;
  border?: Border;
  glow?: Glow;
  /** A shape between the fill and the glyph. If present, it is the glyph's background. */
  plate?: { path: string; fill: Paint };
  /** Drawn over the fill and clipped to the shape. `getOutline` returns the inset shape. */
  decoration?: (getOutline: (inset: number) => string) => Layer[];
  glyph: KeyGlyph;
  /** The paints that the border and the glow cycle through while the key animates. */
  cyclePaints?: readonly [Paint, Paint];
}

export type BarDirection = 'up' | 'right' | 'left';

/** Bar paths are in dp: x runs from the origin to `length`, and y from 0 to `thickness`. */
export interface BarFrame {
  length: number;
  thickness: number;
  /** The length at the origin that the glyph occupies, or 0 without a glyph. */
  glyphLength: number;
  /** The rotation, in degrees, that makes a motif upright on screen. */
  uprightAngle: number;
}

export interface BarThumb {
  /** Layers in a 100 × 100 box that is scaled to the thickness of the bar. */
  layers: Layer[];
  /** 'inside' ends the thumb at the level; 'center' centers it on the level. */
  alignment: 'inside' | 'center';
  isUpright?: boolean;
}

export interface BarAppearance {
  /** The corner radius, as a fraction of the thickness. */
  cornerRatio: number;
  /** Replaces the rounded rectangle. */
  shape?: (frame: BarFrame, inset: number) => string;
  track: Paint;
  fill: Paint;
  /** The gap between the outline and the fill, as a fraction of the thickness. */
  fillInsetRatio?: number;
  /** If true, the fill ends in the bar's corner radius instead of a straight edge. */
  hasRoundedEnd?: boolean;
  border?: Border;
  glow?: Glow;
  trackDecoration?: (frame: BarFrame) => Layer[];
  fillDecoration?: (frame: BarFrame) => Layer[];
  thumb?: BarThumb;
  /** The positions of ratio 0 and ratio 1. By default, they are the two ends of the bar. */
  getLevelRange?: (frame: BarFrame) => readonly [start: number, end: number];
  /** For a segmented bar: the number of equal steps in the level range. */
  getSegmentCount?: (frame: BarFrame) => number;
  trackGlyphColor: string;
  fillGlyphColor: string;
  /** The paints that the fill cycles through while the bar animates. */
  cyclePaints?: readonly [Paint, Paint];
}

export interface SurfaceAppearance {
  /** The top and bottom colors of the background. */
  colors: readonly [string, string];
  borderColor: string;
  borderWidth: number;
  glowColor?: string;
  /** Caps the corner radius, for angular styles. */
  maxRadius?: number;
  /** Layers in a 256 × 480 box that covers the surface and is anchored to its bottom edge. */
  decoration?: Layer[];
  textColor: string;
  secondaryTextColor: string;
  controlColor: string;
}

export interface Appearance {
  key: KeyAppearance;
  /** The bubble's own mark, in the key box. */
  getBubbleMark: (glyphColor: string) => Layer[];
  bar: BarAppearance;
  surface: SurfaceAppearance;
  /** Layers in a 100 × 100 box. */
  backdrop: Layer[];
}

export interface AppearanceOptions {
  /** A #RRGGBB color that replaces the style's accent. */
  color: string | null;
  wallpaperPalette: WallpaperPalette | null;
}

export type StyleDefinition = (options: AppearanceOptions) => Appearance;
