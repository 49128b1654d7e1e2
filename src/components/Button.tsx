import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { useColors } from '../hooks/useColors';
import { playHaptic } from '../services/haptics';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  filled: { fill: 'accentFill', text: 'onFill' },
  tinted: { fill: 'accentTint', text: 'accentText' },
  /** For the gray page, on which a tint has too little contrast. */
  secondary: { fill: 'group', text: 'accentText' },
  plain: { fill: null, text: 'accentText' },
} satisfies Record<string, { fill: ColorName | null; text: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'filled', icon, isDisabled = false, isBusy = false } = props;
  const colors = useColors();
  const { fill, text } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => {
        playHaptic('impact');
        onPress();
      }}
      style={({ pressed }) => [
        styles.button,
        fill && { backgroundColor: colors[fill] },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={colors[text]} />}
      <AppText color={text} isStrong={variant !== 'plain'} isCentered style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: 26,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
