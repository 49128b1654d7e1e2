import type { Display } from './deviceState';
import {
  getUsableArea,
  type GroupEnvironment,
  type Rect,
  type Size,
  WINDOW_PADDING,
} from './geometry';
import { clamp } from './math';

/** Keeps the popover window clear of the controls window, which would lose those touches. */
const CONTROLS_GAP = 2 * WINDOW_PADDING;

export function isOnLeftHalf(group: Rect, display: Display): boolean {
  return group.x + group.width / 2 < display.width / 2;
}

/** The width between the group and the far side of the display. */
export function getWidthBeside(group: Rect, display: Display): number {
  const area = getUsableArea(display);
  const width = isOnLeftHalf(group, display)
    ? area.x + area.width - group.x - group.width
    : group.x - area.x;
  return width - CONTROLS_GAP;
}

/**
 * Places `content` beside the group, toward the display center; if it is too wide for that, above
 * or below the group. The result is always inside the usable area, if necessary over the group,
 * and above the keyboard where it fits.
 */
export function getPopoverFrame(
  content: Size,
  group: Rect,
  { display, keyboardHeight }: GroupEnvironment,
): Rect {
  const area = getUsableArea(display);
  const fitsBeside = content.width <= getWidthBeside(group, display);
  const isInUpperHalf = group.y + group.height / 2 < area.y + area.height / 2;
  const sideX = isOnLeftHalf(group, display)
    ? group.x + group.width + CONTROLS_GAP
    : group.x - CONTROLS_GAP - content.width;
  const centeredY = group.y + (group.height - content.height) / 2;
  const stackedY = isInUpperHalf
    ? group.y + group.height + CONTROLS_GAP
    : group.y - CONTROLS_GAP - content.height;
  const x = clamp(sideX, area.x, area.x + area.width - content.width);
  const bottom = Math.min(area.y + area.height, display.height - keyboardHeight - WINDOW_PADDING);
  const y = clamp(fitsBeside ? centeredY : stackedY, area.y, bottom - content.height);
  return {
    x: x - WINDOW_PADDING,
    y: y - WINDOW_PADDING,
    width: content.width + 2 * WINDOW_PADDING,
    height: content.height + 2 * WINDOW_PADDING,
  };
}
