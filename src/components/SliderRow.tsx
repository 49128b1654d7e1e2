import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useColors } from '../hooks/useColors';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useIsRightToLeft } from '../hooks/useRuntime';
import { type SliderOptions, useSlider } from '../hooks/useSlider';
import { MIN_TOUCH_SIZE, RADII, SPACING, THUMB_SHADOW } from '../theme/metrics';
import { AppText } from './AppText';

export const THUMB_SIZE = 28;

export function SliderThumb() {
  return <View style={[styles.thumb, { backgroundColor: useColors().onFill }]} />;
}

interface SliderRowProps extends Omit<SliderOptions, 'direction' | 'travel' | 'travelInset'> {
  /** Replaces the track and its fill, from `range.min` to `range.max`. */
  trackColors?: readonly [string, string, ...string[]];
}

export function SliderRow({ trackColors, ...options }: SliderRowProps) {
  const colors = useColors();
  const isRightToLeft = useIsRightToLeft();
  const { size, viewProps } = useMeasuredSize();
  const travel = Math.max(0, size.width - THUMB_SIZE);
  const { gesture, accessibilityProps, ratio } = useSlider({
    ...options,
    direction: isRightToLeft ? 'left' : 'right',
    travel,
    travelInset: THUMB_SIZE / 2,
  });
  const thumbOffset = ratio * travel;

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.labels}>
        <AppText color={options.isDisabled ? 'secondaryText' : 'text'} style={styles.label}>
          {options.label}
        </AppText>
        <AppText color="secondaryText" style={styles.value}>
          {options.valueText}
        </AppText>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View {...accessibilityProps} style={options.isDisabled && styles.disabled}>
          <View {...viewProps} style={styles.touchArea}>
            {trackColors ? (
              <LinearGradient
                colors={trackColors}
                start={{ x: isRightToLeft ? 1 : 0, y: 0 }}
                end={{ x: isRightToLeft ? 0 : 1, y: 0 }}
                style={[styles.track, styles.gradientTrack]}
              />
            ) : (
              <View style={[styles.track, { backgroundColor: colors.track }]}>
                <View
                  style={{ width: thumbOffset + THUMB_SIZE / 2, backgroundColor: colors.blue }}
                />
              </View>
            )}
            <View
              style={{ transform: [{ translateX: isRightToLeft ? -thumbOffset : thumbOffset }] }}
            >
              <SliderThumb />
            </View>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingTop: 12 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
  touchArea: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  track: {
    position: 'absolute',
    width: '100%',
    height: 4,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  gradientTrack: { height: 12 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    boxShadow: THUMB_SHADOW,
  },
  disabled: { opacity: 0.4 },
});
