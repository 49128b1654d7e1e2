import { WINDOW_PADDING } from '../../domain/geometry';

/** How far a glow or shadow may extend outside a component's layout box, in dp. */
export const GLOW_MARGIN = WINDOW_PADDING;

/** The side of the square coordinate system of keys, thumbs, motifs and backdrops. */
export const BOX_SIZE = 100;

export const SURFACE_BOX = { width: 256, height: 480 } as const;

export const MIN_GLYPH_CONTRAST = 3;
