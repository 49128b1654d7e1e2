/** Overlay geometry, in dp from the display's top left corner. Never mirrored. */
import { getTargets } from './bindings';
import type { Display } from './deviceState';
import { clamp } from './math';
import {
  type Edge,
  type Language,
  type OverlayConfig,
  POSITION_SCALE,
  type TargetId,
} from './records';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** The part of a tucked button's width that stays visible. */
export const TUCK_VISIBLE_RATIO = 0.3;
/** Releasing the group with this part of its width behind the edge tucks it. */
const TUCK_TRIGGER_RATIO = 0.3;
const MIN_TUCKED_TOUCH_WIDTH = 24;
const EDGE_MARGIN = 4;
const DOCK_DISTANCE = 24;
const KEYBOARD_GAP = 8;
/** In dp per second. */
const MIN_FLING_VELOCITY = 900;
const FLING_PROJECTION_SEC = 0.12;
/** A window clips its content, so it extends this far around it for glow and shadow. */
export const WINDOW_PADDING = 8;

export interface GroupLayout extends Size {
  targets: TargetId[];
  /** The keys are squares of side `width`, this far apart. */
  spacing: number;
  /** The horizontal window padding, which also widens the touch target of tucked keys. */
  paddingX: number;
}

export type Placement = Pick<OverlayConfig, 'posX' | 'posY' | 'tucked'> & { edge: Edge };

export function getPlacement(config: OverlayConfig, language: Language): Placement {
  const { posX, posY, tucked } = config;
  return { posX, posY, tucked, edge: config.edge ?? (language === 'ar' ? 'left' : 'right') };
}

/** The display inside the system bars, the cutout and the edge margin. */
export function getUsableArea(display: Display): Rect {
  return {
    x: display.insetLeft + EDGE_MARGIN,
    y: display.insetTop + EDGE_MARGIN,
    width: display.width - display.insetLeft - display.insetRight - 2 * EDGE_MARGIN,
    height: display.height - display.insetTop - display.insetBottom - 2 * EDGE_MARGIN,
  };
}

export function getGroupLayout(
  { mode, size, spacing }: Pick<OverlayConfig, 'mode' | 'size' | 'spacing'>,
  display: Display,
): GroupLayout {
  const targets = getTargets(mode);
  const fullHeight = targets.length * size + (targets.length - 1) * spacing;
  const scale = Math.min(1, getUsableArea(display).height / fullHeight);
  const width = Math.floor(size * scale);
  const scaledSpacing = Math.floor(spacing * scale);
  return {
    targets,
    width,
    height: targets.length * width + (targets.length - 1) * scaledSpacing,
    spacing: scaledSpacing,
    paddingX: Math.max(
      WINDOW_PADDING,
      Math.ceil(MIN_TUCKED_TOUCH_WIDTH - width * TUCK_VISIBLE_RATIO),
    ),
  };
}

export function getControlsFrame(position: Point, layout: GroupLayout): Rect {
  return {
    x: position.x - layout.paddingX,
    y: position.y - WINDOW_PADDING,
    width: layout.width + 2 * layout.paddingX,
    height: layout.height + 2 * WINDOW_PADDING,
  };
}

/** Returns the key nearest to `windowY`, so that the gaps and the padding also take touches. */
export function findTargetAt(windowY: number, layout: GroupLayout): TargetId {
  const index = Math.floor(
    (windowY - WINDOW_PADDING + layout.spacing / 2) / (layout.width + layout.spacing),
  );
  return layout.targets[clamp(index, 0, layout.targets.length - 1)] as TargetId;
}

/** The rectangle in which the group's top left corner can rest. */
function getTravel(group: Size, display: Display): Rect {
  const area = getUsableArea(display);
  return { ...area, width: area.width - group.width, height: area.height - group.height };
}

function getTuckedX(edge: Edge, group: Size, display: Display): number {
  return edge === 'left'
    ? display.insetLeft - group.width * (1 - TUCK_VISIBLE_RATIO)
    : display.width - display.insetRight - group.width * TUCK_VISIBLE_RATIO;
}

export interface GroupEnvironment {
  display: Display;
  /** 0 if the keyboard is closed or not to be avoided. */
  keyboardHeight: number;
}

/** The position of the group while it is slid out. */
export function getRestPosition(
  placement: Placement,
  group: Size,
  { display, keyboardHeight }: GroupEnvironment,
): Point {
  const travel = getTravel(group, display);
  const edgeDistance = placement.tucked ? 0 : (placement.posX / POSITION_SCALE) * travel.width;
  const x = travel.x + (placement.edge === 'left' ? edgeDistance : travel.width - edgeDistance);
  const y = travel.y + (placement.posY / POSITION_SCALE) * travel.height;
  const keyboardTop = display.height - keyboardHeight;
  const isCovered = keyboardHeight > 0 && y + group.height > keyboardTop;
  return { x, y: isCovered ? Math.max(travel.y, keyboardTop - KEYBOARD_GAP - group.height) : y };
}

export function getTuckedPosition(
  placement: Placement,
  group: Size,
  environment: GroupEnvironment,
): Point {
  return {
    x: getTuckedX(placement.edge, group, environment.display),
    y: getRestPosition(placement, group, environment).y,
  };
}

/** A drag can push the group behind a side as far as the tucked position, and no farther. */
export function clampDragPosition({ x, y }: Point, group: Size, display: Display): Point {
  const travel = getTravel(group, display);
  return {
    x: clamp(x, getTuckedX('left', group, display), getTuckedX('right', group, display)),
    y: clamp(y, travel.y, travel.y + travel.height),
  };
}

export interface Release {
  position: Point;
  /** In dp per second. */
  velocity: Point;
  wasTucked: boolean;
}

function toPositionScale(distance: number, travel: number): number {
  return travel > 0 ? Math.round(clamp(distance / travel, 0, 1) * POSITION_SCALE) : 0;
}

export function resolveRelease(
  { position, velocity, wasTucked }: Release,
  group: Size,
  display: Display,
): { placement: Placement; isBehindEdge: boolean } {
  const travel = getTravel(group, display);
  const distances = { left: position.x - travel.x, right: travel.x + travel.width - position.x };
  const isFlung = Math.abs(velocity.x) >= Math.max(MIN_FLING_VELOCITY, Math.abs(velocity.y));
  const isLeft = isFlung ? velocity.x < 0 : distances.left < distances.right;
  const edge = isLeft ? 'left' : 'right';
  const sideDistance = distances[edge] + EDGE_MARGIN;
  const isBehindEdge = -sideDistance >= group.width * TUCK_TRIGGER_RATIO;
  const isDocked = isFlung || sideDistance <= DOCK_DISTANCE;
  const y = position.y + (isFlung ? velocity.y * FLING_PROJECTION_SEC : 0);
  return {
    isBehindEdge,
    placement: {
      edge,
      posX: isDocked ? 0 : toPositionScale(distances[edge], travel.width),
      posY: toPositionScale(y - travel.y, travel.height),
      tucked: isBehindEdge || (isDocked && wasTucked),
    },
  };
}

export const MOVE_DIRECTIONS = ['moveUp', 'moveDown', 'switchSide'] as const;

/** The screen reader's substitute for a drag. */
export function movePlacement(
  placement: Placement,
  direction: (typeof MOVE_DIRECTIONS)[number],
): Placement {
  if (direction === 'switchSide') {
    return { ...placement, edge: placement.edge === 'left' ? 'right' : 'left' };
  }
  const distance = (direction === 'moveUp' ? -POSITION_SCALE : POSITION_SCALE) / 5;
  return { ...placement, posY: clamp(placement.posY + distance, 0, POSITION_SCALE) };
}
