import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { type AnimatedRef, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../hooks/useColors';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import { GROUP_GAP, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { ScreenHeader } from './ScreenHeader';

const MAX_CONTENT_WIDTH = 640;

interface ScreenProps {
  title: string;
  hasLargeTitle?: boolean;
  /** The button at the end of the header bar. */
  action?: ReactNode;
  /** Drawn beside the large title. */
  accessory?: ReactNode;
  /** Stays above the scrolling content. */
  pinned?: ReactNode;
  children?: ReactNode;
}

function SaveFailureBanner() {
  const { t } = useTranslation();
  const { store } = useRuntime();
  if (!useAppState((state) => state.unsavedRecords.length > 0)) return null;
  const action = { label: t('common.tryAgain'), onPress: () => void store.retryFailedWrites() };
  return (
    <View style={styles.pinned}>
      <Banner text={t('messages.saveFailed')} action={action} />
    </View>
  );
}

/** The parts that the scrolling and the list screen share. */
function useScreenLayout({ title, hasLargeTitle = true, action, accessory, pinned }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const scrollOffset = useSharedValue(0);
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    scrollOffset.set(nativeEvent.contentOffset.y);
  const sideInset = Math.max(insets.left, insets.right);

  return {
    scrollProps: {
      onScroll,
      scrollEventThrottle: 16,
      // A keyboard can then scroll a screen that has no control.
      tabIndex: 0 as const,
      keyboardShouldPersistTaps: 'handled' as const,
      contentContainerStyle: [
        styles.content,
        { paddingBottom: (tabBarHeight ?? insets.bottom) + SPACING.lg },
      ],
    },
    largeTitle: hasLargeTitle && (
      <View style={styles.titleRow}>
        <AppText role="heading" variant="largeTitle" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
    ),
    renderFrame: (scrollView: ReactNode) => (
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { backgroundColor: colors.page, paddingHorizontal: sideInset }]}
      >
        <ScreenHeader
          title={title}
          hasBackButton={tabBarHeight === undefined}
          hasLargeTitle={hasLargeTitle}
          scrollOffset={scrollOffset}
          action={action}
        />
        <SaveFailureBanner />
        {pinned && <View style={styles.pinned}>{pinned}</View>}
        {scrollView}
      </KeyboardAvoidingView>
    ),
  };
}

export function Screen({
  scrollRef,
  ...props
}: ScreenProps & { scrollRef?: AnimatedRef<Animated.ScrollView> }) {
  const { scrollProps, largeTitle, renderFrame } = useScreenLayout(props);
  return renderFrame(
    <Animated.ScrollView ref={scrollRef} {...scrollProps}>
      {largeTitle}
      <View style={styles.sections}>{props.children}</View>
    </Animated.ScrollView>,
  );
}

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'initialNumToRender'
  | 'windowSize'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
>;

/** A screen around a virtualized list. `children` is drawn above the first item. */
export function ListScreen<Item>({ list, ...props }: ScreenProps & { list: ListProps<Item> }) {
  const { scrollProps, largeTitle, renderFrame } = useScreenLayout(props);
  return renderFrame(
    <FlatList
      {...scrollProps}
      windowSize={3}
      {...list}
      // Android would detach a focused field in the header when it scrolls out of view.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <>
          {largeTitle}
          <View style={styles.sections}>{props.children}</View>
        </>
      }
    />,
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
  },
  pinned: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flexShrink: 1 },
  sections: { flexGrow: 1, gap: GROUP_GAP, paddingTop: SPACING.sm },
});
