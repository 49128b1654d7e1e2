import type { ActionId, GestureBinding, GestureId, OverlayConfig, TargetId } from './records';

const DEFAULT_TAP_ACTIONS: Record<TargetId, ActionId> = {
  volUp: 'volUp',
  volDown: 'volDown',
  power: 'power',
  bubble: 'openPanel',
};

const TARGETS_BY_MODE: Record<OverlayConfig['mode'], [TargetId, ...TargetId[]]> = {
  edge: ['volUp', 'volDown', 'power'],
  bubble: ['bubble'],
};

/** From top to bottom. */
export function getTargets(mode: OverlayConfig['mode']) {
  return TARGETS_BY_MODE[mode];
}

export function getBoundAction(
  bindings: GestureBinding[],
  target: TargetId,
  gesture: GestureId,
): ActionId {
  const binding = bindings.find((item) => item.target === target && item.gesture === gesture);
  return binding?.action ?? (gesture === 'tap' ? DEFAULT_TAP_ACTIONS[target] : 'none');
}

export function setBinding(bindings: GestureBinding[], binding: GestureBinding): GestureBinding[] {
  const { target, gesture, action } = binding;
  const others = bindings.filter((item) => item.target !== target || item.gesture !== gesture);
  return action === getBoundAction([], target, gesture) ? others : [...others, binding];
}

export function isPremiumGesture(gesture: GestureId): boolean {
  return gesture !== 'tap';
}

/** What one touch on a target can do. */
export interface TouchActions extends Record<GestureId, ActionId> {
  /** If true, `long` repeats while the finger stays down. */
  isHoldRepeated: boolean;
}

/** Without a long-press binding, a hold acts as on the hardware key of the tap action. */
export function getTouchActions(bindings: GestureBinding[], target: TargetId): TouchActions {
  const tap = getBoundAction(bindings, target, 'tap');
  const actions = {
    tap,
    double: getBoundAction(bindings, target, 'double'),
    long: getBoundAction(bindings, target, 'long'),
    swipeUp: getBoundAction(bindings, target, 'swipeUp'),
    swipeDown: getBoundAction(bindings, target, 'swipeDown'),
    isHoldRepeated: false,
  };
  if (actions.long !== 'none') return actions;
  if (tap === 'power') return { ...actions, long: 'powerMenu' };
  if (tap === 'volUp' || tap === 'volDown') return { ...actions, long: tap, isHoldRepeated: true };
  return actions;
}

const ACCESSIBILITY_ACTIONS: ActionId[] = [
  'power',
  'lock',
  'powerMenu',
  'screenshot',
  'back',
  'home',
  'recents',
  'notifications',
];

export function isAccessibilityAction(action: ActionId): boolean {
  return ACCESSIBILITY_ACTIONS.includes(action);
}
