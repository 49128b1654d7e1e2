import { Pressable, StyleSheet } from 'react-native';

import { useColors } from '../hooks/useColors';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface HeaderButtonProps {
  label: string;
  /** Replaces the visible label. */
  icon?: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

export function HeaderButton({ label, icon, isDisabled, onPress }: HeaderButtonProps) {
  const { accentText } = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, (pressed || isDisabled) && styles.dimmed]}
    >
      {icon ? (
        <Icon name={icon} size={28} color={accentText} />
      ) : (
        <AppText
          variant="headline"
          color="accentText"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { paddingHorizontal: 12 },
  dimmed: { opacity: 0.35 },
});
