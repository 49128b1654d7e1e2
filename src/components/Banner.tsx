import { Pressable, StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { type Tone, TONES } from './Badge';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress(): void };
}

export function Banner({ text, tone = 'destructive', icon = 'alert-circle', action }: BannerProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { fill, text: textColor } = TONES[tone];
  const frame = [
    styles.banner,
    { backgroundColor: colors[fill], borderColor: `${colors[textColor]}33` },
  ];
  const content = (
    <>
      <Icon name={icon} size={20} color={colors[textColor]} />
      <View style={styles.texts}>
        <AppText
          variant="footnote"
          color={textColor}
          style={isLargeText ? styles.largeText : styles.text}
        >
          {text}
        </AppText>
        {action && (
          <AppText variant="subhead" color={textColor} isStrong>
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );
  if (!action) {
    return (
      <View role="alert" aria-live="polite" style={frame}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={action.onPress}
      style={({ pressed }) => [frame, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.group,
    borderWidth: 1,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  largeText: { width: '100%' },
  pressed: { opacity: 0.7 },
});
