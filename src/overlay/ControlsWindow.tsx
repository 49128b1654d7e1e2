import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type PanGestureHandlerEventPayload,
  State,
} from 'react-native-gesture-handler';
import { makeMutable, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getControlsFrame, WINDOW_PADDING } from '../domain/geometry';
import type { TargetId } from '../domain/records';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import type { Runtime } from '../runtime/runtime';
import { playHaptic } from '../services/haptics';
import { selectGroupLayout } from '../store/selectors';
import { ControlKey } from './ControlKey';
import { type ControlsController, createControlsController } from './controlsController';
import { createWindowMotion } from './windowMotion';

type PanEvent = PanGestureHandlerEventPayload & { state: State; numberOfPointers: number };

/** One gesture that only reports the finger. The controller's recognizer interprets it. */
function createTouchGesture(controller: ControlsController) {
  const getPoint = (event: PanEvent) => ({ x: event.absoluteX, y: event.absoluteY });
  // Methods of an object, because the worklets plugin would compile plain callbacks to worklets.
  const handlers = {
    begin: (event: PanEvent) => controller.press(getPoint(event), event.y),
    update: (event: PanEvent) => controller.move(getPoint(event)),
    finalize(event: PanEvent) {
      if (event.state === State.CANCELLED || event.numberOfPointers > 1) controller.cancel();
      else controller.release(getPoint(event), { x: event.velocityX, y: event.velocityY });
    },
  };
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(handlers.begin)
    .onStart(handlers.update)
    .onUpdate(handlers.update)
    .onFinalize(handlers.finalize);
}

function createControls(runtime: Runtime) {
  const { device, store } = runtime;
  const pressedTarget = makeMutable<TargetId | null>(null);
  const motion = createWindowMotion((position) => {
    const frame = getControlsFrame(position, selectGroupLayout(store.getState()));
    device.setWindowFrame('controls', frame);
  });
  const controller = createControlsController(runtime, {
    motion,
    playHaptic,
    setPressedTarget: (target) => pressedTarget.set(target),
  });
  return { pressedTarget, motion, controller, gesture: createTouchGesture(controller) };
}

/** The root of the controls window: the three edge buttons, or the bubble. */
export function ControlsWindow() {
  const runtime = useRuntime();
  const [{ pressedTarget, motion, controller, gesture }] = useState(() => createControls(runtime));
  const layout = useAppState(selectGroupLayout);
  const transparencyPct = useAppState((state) => state.records.overlayConfig.alpha);
  const { x, y, forwardSpringFrame } = motion;

  useLayoutEffect(() => controller.start(), [controller]);
  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get() }),
    (frame) => scheduleOnRN(forwardSpringFrame, frame),
  );

  // The opacity is on a child, because a view that is almost transparent gets no gestures.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <View
            needsOffscreenAlphaCompositing
            style={[styles.keys, { gap: layout.spacing, opacity: 1 - transparencyPct / 100 }]}
          >
            {layout.targets.map((target) => (
              <ControlKey
                key={target}
                target={target}
                size={layout.width}
                pressedTarget={pressedTarget}
              />
            ))}
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1 },
  keys: { alignItems: 'center', paddingVertical: WINDOW_PADDING },
});
