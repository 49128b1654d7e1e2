import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { WINDOW_PADDING } from '../domain/geometry';
import { clamp } from '../domain/math';
import { getWidthBeside, isOnLeftHalf } from '../domain/popoverGeometry';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import { POPOVER_FADE_MS } from '../runtime/popover';
import { selectRestRect } from '../store/selectors';
import type { PopoverContent } from '../store/state';
import { SPACING, SPRINGS } from '../theme/metrics';
import { LevelBar } from './LevelBar';
import { LEVEL_BAR_WIDTH } from './LevelBarFace';
import { MessageCard } from './MessageCard';
import { Panel } from './Panel';

const MESSAGE_WIDTH_RANGE = { min: 150, max: 190 };
const OPENING_SCALE = 0.94;

/** The content is opaque in its first frame, so that the number is readable at once. */
function Transition({ children }: { children: ReactNode }) {
  const phase = useAppState((state) => state.popoverPhase);
  const scale = useSharedValue(OPENING_SCALE);
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = { duration: POPOVER_FADE_MS, reduceMotion: ReduceMotion.Never };
    scale.set(withSpring(phase === 'open' ? 1 : OPENING_SCALE, SPRINGS.sheet));
    opacity.set(phase === 'closing' ? withTiming(0, fade) : 1);
  }, [phase, opacity, scale]);
  const style = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** The level bar stays next to the keys, and a message goes on its far side. */
function LevelAndMessage({ view, message }: PopoverContent) {
  const { isLeft, widthBeside } = useAppState((state) => ({
    isLeft: isOnLeftHalf(selectRestRect(state), state.display),
    widthBeside: getWidthBeside(selectRestRect(state), state.display),
  }));
  const freeWidth = widthBeside - (view ? LEVEL_BAR_WIDTH + SPACING.sm : 0);
  const width = clamp(Math.floor(freeWidth), MESSAGE_WIDTH_RANGE.min, MESSAGE_WIDTH_RANGE.max);
  const contentWidth = (view ? LEVEL_BAR_WIDTH : 0) + (message ? width : 0);
  const gapWidth = view && message ? SPACING.sm : 0;
  return (
    <View style={[styles.row, !isLeft && styles.reversed, { width: contentWidth + gapWidth }]}>
      {view && view !== 'panel' && <LevelBar stream={view} />}
      {message && <MessageCard message={message} width={width} />}
    </View>
  );
}

/**
 * The root of the popover window: the level bar, the panel and messages. It reports the size of
 * its content, from which the runtime places the window and then shows it.
 */
export function PopoverWindow() {
  const { store } = useRuntime();
  const ref = useRef<View>(null);
  const { view, message } = useAppState((state) => state.popover);
  const isMeasured = useAppState((state) => state.popoverSize !== null);

  function reportSize() {
    if (!ref.current) return;
    const { offsetWidth: width, offsetHeight: height } = ref.current;
    store.setState({ popoverSize: { width, height } });
  }
  useLayoutEffect(reportSize, [store, view, message, isMeasured]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <View ref={ref} collapsable={false} style={styles.content} onLayout={reportSize}>
        <Transition>
          {view === 'panel' ? (
            <Panel message={message} />
          ) : (
            <LevelAndMessage view={view} message={message} />
          )}
        </Transition>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // In a column, Yoga would limit the content to the window's previous width.
  root: { flex: 1, flexDirection: 'row' },
  content: { position: 'absolute', top: WINDOW_PADDING, left: WINDOW_PADDING },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  reversed: { flexDirection: 'row-reverse' },
});
