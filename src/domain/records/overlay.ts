import { z } from 'zod/v3';

import { DEFAULT_STYLE_ID, type StyleId, STYLES } from '../styles';
import { createIntegerSchema, createListSchema, createRecordSchema } from './schemaHelpers';

/** `posX` and `posY` are thousandths of the usable travel. */
export const POSITION_SCALE = 1000;

export const OVERLAY_RANGES = {
  size: { min: 24, max: 96 },
  alpha: { min: 0, max: 90 },
  spacing: { min: 0, max: 40 },
  roundness: { min: 0, max: 50 },
  barHeight: { min: 80, max: 400 },
  thickness: { min: 4, max: 40 },
  hideAfterSec: { min: 1, max: 30 },
};

const positionSchema = createIntegerSchema({ min: 0, max: POSITION_SCALE });

export const overlayConfigSchema = createRecordSchema({
  enabled: z.boolean().catch(false),
  mode: z.enum(['edge', 'bubble']).catch('edge'),
  styleId: z
    .custom<StyleId>((value) => STYLES.some(({ id }) => id === value))
    .catch(DEFAULT_STYLE_ID),
  size: createIntegerSchema(OVERLAY_RANGES.size).catch(48),
  /** Transparency in percent. */
  alpha: createIntegerSchema(OVERLAY_RANGES.alpha).catch(0),
  /** Null keeps the style's own accent. */
  color: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .nullable()
    .catch(null),
  spacing: createIntegerSchema(OVERLAY_RANGES.spacing).catch(8),
  roundness: createIntegerSchema(OVERLAY_RANGES.roundness).catch(32),
  barHeight: createIntegerSchema(OVERLAY_RANGES.barHeight).catch(180),
  thickness: createIntegerSchema(OVERLAY_RANGES.thickness).catch(28),
  /** Null is "never". */
  hideAfterSec: createIntegerSchema(OVERLAY_RANGES.hideAfterSec).nullable().catch(3),
  showNumbers: z.boolean().catch(true),
  tucked: z.boolean().catch(false),
  /** Measured from `edge`. */
  posX: positionSchema.catch(0),
  posY: positionSchema.catch(400),
  /** Null until the first drag: the side then follows the language. */
  edge: z.enum(['left', 'right']).nullable().catch(null),
  avoidKeyboard: z.boolean().catch(true),
});

export type OverlayConfig = z.infer<typeof overlayConfigSchema>;
export type Edge = NonNullable<OverlayConfig['edge']>;

const PANEL_BAR_IDS = [
  'media',
  'boost',
  'calls',
  'notifications',
  'brightness',
  'dimming',
] as const;

const panelBarSchema = z.object({
  id: z.enum(PANEL_BAR_IDS),
  order: z.number().int().catch(PANEL_BAR_IDS.length),
  visible: z.boolean().catch(true),
});

export type PanelBar = z.infer<typeof panelBarSchema>;
export type PanelBarId = PanelBar['id'];

/** Returns all six bars sorted by `order`, with at least one of them visible. */
function completePanelBars(storedBars: PanelBar[]): PanelBar[] {
  const bars = PANEL_BAR_IDS.map(
    (id, order) => storedBars.find((bar) => bar.id === id) ?? { id, order, visible: true },
  ).sort((first, second) => first.order - second.order);
  const hasVisibleBar = bars.some((bar) => bar.visible);
  return bars.map((bar, order) => ({ ...bar, order, visible: bar.visible || !hasVisibleBar }));
}

export const panelBarsSchema = createListSchema(panelBarSchema, (bar) => bar.id).transform(
  completePanelBars,
);

export const ACTION_IDS = [
  'volUp',
  'volDown',
  'power',
  'lock',
  'powerMenu',
  'screenshot',
  'flashlight',
  'back',
  'home',
  'recents',
  'notifications',
  'vibrate',
  'openPanel',
  'none',
] as const;
export const TARGET_IDS = ['volUp', 'volDown', 'power', 'bubble'] as const;
export const GESTURE_IDS = ['tap', 'double', 'long', 'swipeUp', 'swipeDown'] as const;

const gestureBindingSchema = z.object({
  target: z.enum(TARGET_IDS),
  gesture: z.enum(GESTURE_IDS),
  action: z.enum(ACTION_IDS),
});

export type GestureBinding = z.infer<typeof gestureBindingSchema>;
export type TargetId = GestureBinding['target'];
export type GestureId = GestureBinding['gesture'];
export type ActionId = GestureBinding['action'];

/** Holds only the bindings that differ from the defaults. */
export const gestureBindingsSchema = createListSchema(
  gestureBindingSchema,
  ({ target, gesture }) => `${target}:${gesture}`,
);
