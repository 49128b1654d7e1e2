import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Paint } from '../types';

const CYCLE_DURATION_MS = 2400;

interface PaintCycleProps {
  paints: readonly [Paint, Paint];
  renderPaint: (paint: Paint) => ReactNode;
}

/**
 * Cross-fades two repainted copies over the static drawing for as long as it is mounted. Only
 * opacity animates, so no SVG is rasterized again.
 */
export function PaintCycle({ paints, renderPaint }: PaintCycleProps) {
  const phase = useSharedValue(0);

  useEffect(() => {
    const cycle = withTiming(3, { duration: CYCLE_DURATION_MS, easing: Easing.linear });
    phase.set(withRepeat(cycle, -1));
    return () => cancelAnimation(phase);
  }, [phase]);

  const firstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(phase.get(), [0, 1, 1.7, 2, 3], [0, 1, 1, 0, 0]),
  }));
  const secondStyle = useAnimatedStyle(() => ({
    opacity: interpolate(phase.get(), [0, 1, 2, 3], [0, 0, 1, 0]),
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, firstStyle]}>
        {renderPaint(paints[0])}
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, secondStyle]}>
        {renderPaint(paints[1])}
      </Animated.View>
    </>
  );
}
