import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  body?: string;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  iconColor = 'chevron',
  title,
  body,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={56} color={useColors()[iconColor]} />
      <AppText role="heading" variant="subtitle" isCentered style={styles.text}>
        {title}
      </AppText>
      {body && (
        <AppText variant="subhead" color="secondaryText" isCentered style={styles.text}>
          {body}
        </AppText>
      )}
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

export function LoadingState({ label }: { label: string }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={useColors().chevron} />
      <AppText variant="subhead" color="secondaryText" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  text: { width: '100%', maxWidth: 320 },
  buttons: { marginTop: SPACING.md, gap: SPACING.sm, minWidth: 200, maxWidth: '100%' },
});
