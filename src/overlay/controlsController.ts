import { getTouchActions, type TouchActions } from '../domain/bindings';
import { clampDragPosition, findTargetAt, type Point, resolveRelease } from '../domain/geometry';
import { advanceRecognizer, IDLE_STATE, type TouchEvent } from '../domain/gestureRecognizer';
import type { ActionId, TargetId } from '../domain/records';
import { createContext } from '../runtime/context';
import type { Runtime } from '../runtime/runtime';
import type { HapticEffect } from '../services/haptics';
import {
  selectGroupLayout,
  selectGroupPosition,
  selectIsOverlayOnScreen,
  selectIsTuckedIn,
} from '../store/selectors';
import type { WindowMotion } from './windowMotion';

const ORIGIN: Point = { x: 0, y: 0 };
/** A finger that rested this long before its release has no velocity. */
const REST_DURATION_MS = 80;

/** Tucked keys run no action, so that a stray touch cannot lock the phone. */
const TUCKED_ACTIONS: TouchActions = {
  tap: 'none',
  double: 'none',
  long: 'none',
  swipeUp: 'none',
  swipeDown: 'none',
  isHoldRepeated: false,
};

export interface ControlsView {
  motion: Pick<WindowMotion, 'getPosition' | 'jumpTo' | 'springTo' | 'stop'>;
  setPressedTarget(target: TargetId | null): void;
  playHaptic(effect: HapticEffect): void;
}

interface ActiveTouch {
  /** The window moves under the finger, so only differences of screen points are meaningful. */
  startPoint: Point;
  startPosition: Point;
  offset: Point;
  lastMoveUptimeMs: number;
  wasTuckedIn: boolean;
}

export type ControlsController = ReturnType<typeof createControlsController>;

/** Connects the touches on the controls window to the recognizer, the actions and the motion. */
export function createControlsController(runtime: Runtime, view: ControlsView) {
  const { device, store, popover } = runtime;
  const { motion } = view;
  const context = createContext(device, store, runtime.i18n);
  const recognizerTimer = context.createTimer();
  let recognizerState = IDLE_STATE;
  let touch: ActiveTouch | null = null;

  function runAction(action: ActionId) {
    if (touch?.wasTuckedIn) popover.slideOut();
    else runtime.actions.runAction(action);
    view.playHaptic('impact');
  }

  function followFinger({ startPosition, offset }: ActiveTouch) {
    const state = store.getState();
    const position = { x: startPosition.x + offset.x, y: startPosition.y + offset.y };
    motion.jumpTo(clampDragPosition(position, selectGroupLayout(state), state.display));
    if (state.isDragging) return;
    view.setPressedTarget(null);
    store.setState({ isDragging: true });
  }

  function dispatch(event: TouchEvent) {
    const { state, actions = [], timeoutMs } = advanceRecognizer(recognizerState, event);
    recognizerState = state;
    if (timeoutMs !== undefined) {
      recognizerTimer.start(timeoutMs, () => dispatch({ type: 'timeout' }));
    } else if (state.phase === 'idle' || state.phase === 'dragging') recognizerTimer.cancel();
    if (state.phase === 'dragging' && touch) followFinger(touch);
    actions.forEach(runAction);
  }

  function dropGroup(velocity: Point) {
    const state = store.getState();
    const { placement, isBehindEdge } = resolveRelease(
      { position: motion.getPosition(), velocity, wasTucked: state.records.overlayConfig.tucked },
      selectGroupLayout(state),
      state.display,
    );
    store.setState({ isSlidOut: placement.tucked && !isBehindEdge });
    void store.updateRecord('overlayConfig', placement);
    if (placement.posX === 0) view.playHaptic('selection');
    return placement.posX === 0 ? velocity : ORIGIN;
  }

  function finishTouch(velocity: Point) {
    touch = null;
    view.setPressedTarget(null);
    store.setState({ isDragging: false });
    popover.endTouch();
    motion.springTo(selectGroupPosition(store.getState()), velocity);
  }

  function move(point: Point) {
    if (!touch) return;
    const offset = { x: point.x - touch.startPoint.x, y: point.y - touch.startPoint.y };
    if (offset.x === touch.offset.x && offset.y === touch.offset.y) return;
    touch.offset = offset;
    touch.lastMoveUptimeMs = device.getClock().uptimeMs;
    dispatch({ type: 'move', offset });
  }

  function cancel() {
    if (!touch) return;
    dispatch({ type: 'cancel' });
    finishTouch(ORIGIN);
  }

  return {
    cancel,
    /** `windowY` is measured from the top of the controls window. */
    press(point: Point, windowY: number) {
      cancel();
      const state = store.getState();
      const target = findTargetAt(windowY, selectGroupLayout(state));
      const wasTuckedIn = selectIsTuckedIn(state);
      motion.stop();
      const startPosition = motion.getPosition();
      touch = {
        startPoint: point,
        startPosition,
        offset: ORIGIN,
        lastMoveUptimeMs: 0,
        wasTuckedIn,
      };
      view.setPressedTarget(target);
      popover.beginTouch();
      const actions = wasTuckedIn
        ? TUCKED_ACTIONS
        : getTouchActions(state.settings.bindings, target);
      dispatch({ type: 'down', target, actions });
    },
    move,
    release(point: Point, velocity: Point) {
      move(point);
      if (!touch) return;
      const wasDragging = recognizerState.phase === 'dragging';
      const hasRested = device.getClock().uptimeMs - touch.lastMoveUptimeMs > REST_DURATION_MS;
      dispatch({ type: 'up' });
      finishTouch(wasDragging ? dropGroup(hasRested ? ORIGIN : velocity) : ORIGIN);
    },
    /** Keeps the window at the store's position until the returned function is called. */
    start(): () => void {
      context.watch(
        (state) => ({
          ...selectGroupLayout(state),
          display: state.display,
          isOnScreen: selectIsOverlayOnScreen(state),
        }),
        () => {
          // A hidden window reports no release, and a hold must not go on raising the volume.
          cancel();
          motion.jumpTo(selectGroupPosition(store.getState()));
        },
      );
      context.watch(selectGroupPosition, (position) => {
        if (touch) return;
        if (selectIsOverlayOnScreen(store.getState())) motion.springTo(position);
        else motion.jumpTo(position);
      });
      return () => {
        cancel();
        recognizerTimer.cancel();
        recognizerState = IDLE_STATE;
        motion.stop();
        context.dispose();
      };
    },
  };
}
