import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

interface LockedAreaProps {
  /** The name of the feature. */
  name: string;
  isLocked: boolean;
  onPress(): void;
  children: ReactNode;
}

/** While locked, a touch anywhere on the disabled `children` calls `onPress`. */
export function LockedArea({ name, isLocked, onPress, children }: LockedAreaProps) {
  const { t } = useTranslation();
  return (
    <View>
      {children}
      {isLocked && (
        <Pressable
          role="button"
          aria-label={t('common.locked', { name })}
          style={StyleSheet.absoluteFill}
          onPress={onPress}
        />
      )}
    </View>
  );
}
