import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '../hooks/useColors';
import { useSpringValue } from '../hooks/useSpringValue';
import { RADII, SPACING, SPRINGS } from '../theme/metrics';
import { AppText } from './AppText';
import { HeaderButton } from './HeaderButton';
import { ModalLayer } from './ModalLayer';

const SLIDE_DISTANCE = 160;

interface SheetProps {
  title: string;
  isVisible: boolean;
  closeLabel?: string;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, isVisible, closeLabel, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const offset = useSpringValue(isVisible ? 0 : SLIDE_DISTANCE, SPRINGS.sheet);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <ModalLayer label={title} isVisible={isVisible} onClose={onClose} style={styles.layer}>
      <Animated.View style={[styles.sheet, { backgroundColor: colors.group }, slideStyle]}>
        <View style={[styles.header, { borderBottomColor: colors.separator }]}>
          <AppText role="heading" variant="headline" style={styles.title}>
            {title}
          </AppText>
          <HeaderButton label={closeLabel ?? t('common.cancel')} onPress={onClose} />
        </View>
        <ScrollView>{children}</ScrollView>
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    paddingVertical: 2,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
});
