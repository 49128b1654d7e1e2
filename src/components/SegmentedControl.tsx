import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '../hooks/useColors';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useIsRightToLeft } from '../hooks/useRuntime';
import { useSpringValue } from '../hooks/useSpringValue';
import { playHaptic } from '../services/haptics';
import { MIN_TOUCH_SIZE, SPACING, SPRINGS } from '../theme/metrics';
import { AppText } from './AppText';

/** The control is drawn this far inside its touch area. */
const VERTICAL_INSET = 6;

export interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const colors = useColors();
  const { size, viewProps } = useMeasuredSize();
  const segmentWidth = size.width / options.length;
  const stride = useIsRightToLeft() ? -segmentWidth : segmentWidth;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const position = useSpringValue(selectedIndex, SPRINGS.sheet);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * stride }],
  }));

  return (
    <View {...viewProps} role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors.pressed }]}>
        <Animated.View style={[styles.thumbFrame, { width: segmentWidth }, thumbStyle]}>
          <View style={[styles.thumb, { backgroundColor: colors.segmentThumb }]} />
        </Animated.View>
      </View>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          onPress={() => {
            playHaptic('selection');
            onChange(option.value);
          }}
        >
          <AppText
            variant="subhead"
            isStrong={option.value === value}
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: VERTICAL_INSET,
    bottom: VERTICAL_INSET,
    width: '100%',
    flexDirection: 'row',
    borderRadius: 9,
  },
  thumbFrame: { padding: 2 },
  thumb: { flex: 1, borderRadius: 7, boxShadow: '0px 1px 3px rgba(0,0,0,0.16)' },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
  },
  pressed: { opacity: 0.6 },
});
