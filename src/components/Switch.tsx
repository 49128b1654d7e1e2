import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '../hooks/useColors';
import { useIsRightToLeft } from '../hooks/useRuntime';
import { useSpringValue } from '../hooks/useSpringValue';
import { playHaptic } from '../services/haptics';
import { MIN_TOUCH_SIZE, RADII, THUMB_SHADOW } from '../theme/metrics';

const THUMB_TRAVEL = 20;

/** The drawing of a switch, for a row that is itself the control. */
export function SwitchFace({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  const travel = useIsRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const progress = useSpringValue(isOn ? 1 : 0);
  const fillStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, Math.min(1, progress.get())) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * travel }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: colors.track }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.green }, fillStyle]} />
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onFill }, thumbStyle]} />
    </View>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      style={styles.touchArea}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
    >
      <SwitchFace isOn={isOn} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: 51, height: 31, borderRadius: RADII.pill, flexDirection: 'row' },
  fill: { position: 'absolute', inset: 0, borderRadius: RADII.pill },
  thumb: { width: 27, height: 27, margin: 2, borderRadius: RADII.pill, boxShadow: THUMB_SHADOW },
});
