import { Pressable, StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { playHaptic } from '../services/haptics';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface ChipProps {
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** One option of a radio group. */
export function Chip({ label, isSelected, isDisabled, onPress }: ChipProps) {
  const colors = useColors();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      style={({ pressed }) => [styles.touchArea, (pressed || isDisabled) && styles.dimmed]}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <View
        style={[styles.chip, { backgroundColor: colors[isSelected ? 'accentFill' : 'pressed'] }]}
      >
        <AppText variant="subhead" color={isSelected ? 'onFill' : 'text'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.pill },
  dimmed: { opacity: 0.5 },
});
