import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../hooks/useColors';
import { useIsRightToLeft } from '../hooks/useRuntime';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { HeaderButton } from './HeaderButton';

/** The scroll offsets between which the large title passes under the bar. */
const COLLAPSE_OFFSETS = [24, 44];

interface ScreenHeaderProps {
  title: string;
  hasBackButton: boolean;
  /** If false, the bar always shows the title. */
  hasLargeTitle: boolean;
  scrollOffset: SharedValue<number>;
  action?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader(props: ScreenHeaderProps) {
  const { title, hasBackButton, hasLargeTitle, scrollOffset, action } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const backIcon = useIsRightToLeft() ? 'chevron-forward' : 'chevron-back';
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), COLLAPSE_OFFSETS, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: hasLargeTitle ? interpolate(scrollOffset.get(), COLLAPSE_OFFSETS, [0, 1], 'clamp') : 1,
  }));
  const backgroundColors = { backgroundColor: colors.bar, borderBottomColor: colors.separator };

  return (
    <View style={{ paddingTop: top }}>
      <Animated.View style={[styles.background, backgroundColors, backgroundStyle]} />
      <View style={styles.bar}>
        <View style={styles.side}>
          {hasBackButton && (
            <HeaderButton label={t('common.back')} icon={backIcon} onPress={navigation.goBack} />
          )}
        </View>
        <Animated.View aria-hidden={hasLargeTitle} style={[styles.title, titleStyle]}>
          <AppText role="heading" variant="headline" isCentered maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        </Animated.View>
        <View style={[styles.side, styles.endSide]}>{action}</View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, borderBottomWidth: StyleSheet.hairlineWidth },
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: { flexGrow: 1, minWidth: 66, flexDirection: 'row' },
  endSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
