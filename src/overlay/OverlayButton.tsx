import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useRuntime } from '../hooks/useRuntime';
import { playHaptic } from '../services/haptics';

const MAX_PRESS_DISTANCE = 12;
const MAX_PRESS_DURATION_MS = 5000;

interface OverlayButtonProps {
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pressable relies on JS timers, which stop while no Activity is resumed. This button has none. */
export function OverlayButton({ label, onPress, style, children }: OverlayButtonProps) {
  const { popover } = useRuntime();
  const [isPressed, setIsPressed] = useState(false);
  const gesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_PRESS_DISTANCE)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .onBegin(() => {
      setIsPressed(true);
      popover.beginTouch();
    })
    // `onPress` comes last, because it can unmount this button and with it the gesture.
    .onFinalize((_event, isSuccess) => {
      setIsPressed(false);
      popover.endTouch();
      if (!isSuccess) return;
      playHaptic('impact');
      onPress();
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onPress}
        style={[style, isPressed && styles.pressed]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.55 },
});
