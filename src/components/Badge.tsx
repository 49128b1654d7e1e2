import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const TONES = {
  accent: { fill: 'accentTint', text: 'accentText' },
  success: { fill: 'successTint', text: 'successText' },
  destructive: { fill: 'destructiveTint', text: 'destructiveText' },
  neutral: { fill: 'page', text: 'secondaryText' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Tone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const colors = useColors();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={12} color={colors[text]} />}
      <AppText variant="caption" color={text} isStrong style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: 12,
  },
  label: { flexShrink: 1 },
});
