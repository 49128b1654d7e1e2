import type { TouchActions } from './bindings';
import type { Point } from './geometry';
import type { ActionId, TargetId } from './records';

const TOUCH_SLOP = 8;
const MIN_SWIPE_DISTANCE = 24;
const SWIPE_TIMEOUT_MS = 300;
const DOUBLE_TAP_TIMEOUT_MS = 300;
const HOLD_TIMEOUT_MS = 500;
const REPEAT_INTERVAL_MS = 150;

export type TouchEvent =
  | { type: 'down'; target: TargetId; actions: TouchActions }
  /** `offset` is measured from the touch-down point. */
  | { type: 'move'; offset: Point }
  | { type: 'up' }
  | { type: 'cancel' }
  | { type: 'timeout' };

interface Touch {
  target: TargetId;
  actions: TouchActions;
}

export type RecognizerState =
  | { phase: 'idle' | 'dragging' }
  | { phase: 'pressed'; touch: Touch; canSwipe: boolean; hasPendingTap: boolean }
  | { phase: 'swiping'; touch: Touch; offset: Point }
  | { phase: 'repeating' | 'awaitingSecondTap'; touch: Touch };

export interface Transition {
  state: RecognizerState;
  /** The actions to run now, in order. */
  actions?: ActionId[];
  /** Replaces the pending timeout with one of this duration. */
  timeoutMs?: number;
}

export const IDLE_STATE: RecognizerState = { phase: 'idle' };
const DRAGGING_STATE: RecognizerState = { phase: 'dragging' };

type StateOf<Phase> = Extract<RecognizerState, { phase: Phase }>;

function exceedsSlop({ x, y }: Point): boolean {
  return Math.hypot(x, y) > TOUCH_SLOP;
}

function getSwipeAction({ actions }: Touch, { x, y }: Point): ActionId {
  if (Math.abs(y) <= Math.abs(x)) return 'none';
  return y < 0 ? actions.swipeUp : actions.swipeDown;
}

function startPress(touch: Touch, hasPendingTap: boolean): Transition {
  const canSwipe = touch.actions.swipeUp !== 'none' || touch.actions.swipeDown !== 'none';
  return {
    state: { phase: 'pressed', touch, canSwipe, hasPendingTap },
    timeoutMs: canSwipe ? SWIPE_TIMEOUT_MS : HOLD_TIMEOUT_MS,
  };
}

function repeatHold(touch: Touch): Transition {
  return {
    state: { phase: 'repeating', touch },
    actions: [touch.actions.long],
    timeoutMs: REPEAT_INTERVAL_MS,
  };
}

function trackSwipe(touch: Touch, offset: Point): Transition {
  const isSwipeBound = getSwipeAction(touch, offset) !== 'none';
  return { state: isSwipeBound ? { phase: 'swiping', touch, offset } : DRAGGING_STATE };
}

function releasePress({ touch, hasPendingTap }: StateOf<'pressed'>): Transition {
  if (hasPendingTap) return { state: IDLE_STATE, actions: [touch.actions.double] };
  if (touch.actions.double === 'none') return { state: IDLE_STATE, actions: [touch.actions.tap] };
  return { state: { phase: 'awaitingSecondTap', touch }, timeoutMs: DOUBLE_TAP_TIMEOUT_MS };
}

function expirePress(state: StateOf<'pressed'>): Transition {
  const { actions } = state.touch;
  if (state.canSwipe) {
    return { state: { ...state, canSwipe: false }, timeoutMs: HOLD_TIMEOUT_MS - SWIPE_TIMEOUT_MS };
  }
  if (actions.long === 'none') return { state };
  if (actions.isHoldRepeated) return repeatHold(state.touch);
  return { state: IDLE_STATE, actions: [actions.long] };
}

function continuePress(state: StateOf<'pressed'>, event: TouchEvent): Transition {
  if (event.type === 'timeout') return expirePress(state);
  if (event.type !== 'move') return { state: IDLE_STATE };
  if (!exceedsSlop(event.offset)) return { state };
  return state.canSwipe ? trackSwipe(state.touch, event.offset) : { state: DRAGGING_STATE };
}

function prependTap(touch: Touch, transition: Transition): Transition {
  return { ...transition, actions: [touch.actions.tap, ...(transition.actions ?? [])] };
}

function advancePressed(state: StateOf<'pressed'>, event: TouchEvent): Transition {
  if (event.type === 'up') return releasePress(state);
  const transition = continuePress(state, event);
  const isDoubleTapRuledOut = state.hasPendingTap && transition.state.phase !== 'pressed';
  return isDoubleTapRuledOut ? prependTap(state.touch, transition) : transition;
}

function advanceSwiping({ touch, offset }: StateOf<'swiping'>, event: TouchEvent): Transition {
  if (event.type === 'move') return trackSwipe(touch, event.offset);
  if (event.type === 'timeout') return { state: DRAGGING_STATE };
  const isSwipe = event.type === 'up' && Math.abs(offset.y) >= MIN_SWIPE_DISTANCE;
  return { state: IDLE_STATE, actions: isSwipe ? [getSwipeAction(touch, offset)] : [] };
}

/** The pure state machine that turns the events of one finger into actions or a drag. */
export function advanceRecognizer(state: RecognizerState, event: TouchEvent): Transition {
  switch (state.phase) {
    case 'idle':
      return event.type === 'down' ? startPress(event, false) : { state };
    case 'pressed':
      return advancePressed(state, event);
    case 'swiping':
      return advanceSwiping(state, event);
    case 'repeating':
      if (event.type === 'timeout') return repeatHold(state.touch);
      if (event.type !== 'move') return { state: IDLE_STATE };
      return { state: exceedsSlop(event.offset) ? DRAGGING_STATE : state };
    case 'dragging':
      return { state: event.type === 'up' || event.type === 'cancel' ? IDLE_STATE : state };
    case 'awaitingSecondTap':
      if (event.type !== 'down') return prependTap(state.touch, { state: IDLE_STATE });
      if (event.target === state.touch.target) return startPress(event, true);
      return prependTap(state.touch, startPress(event, false));
  }
}
