import type { ReactNode } from 'react';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useColors } from '../hooks/useColors';
import { useLayoutDirection } from '../hooks/useRuntime';
import { RADII } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface SwipeableRowProps {
  actionLabel: string;
  onAction(): void;
  /** Receives true from the start of a swipe until the row has closed; a press must then not act. */
  children(isSwiped: boolean): ReactNode;
}

/** A swipe toward the start side reveals one destructive action. */
export function SwipeableRow({ actionLabel, onAction, children }: SwipeableRowProps) {
  const colors = useColors();
  const direction = useLayoutDirection();
  const [isSwiped, setIsSwiped] = useState(false);

  const renderAction = (_progress: unknown, _offset: unknown, swipeable: SwipeableMethods) => (
    <Pressable
      role="button"
      aria-hidden={!isSwiped}
      tabIndex={isSwiped ? 0 : -1}
      style={[styles.action, { backgroundColor: colors.destructiveFill }]}
      onPress={() => {
        swipeable.close();
        onAction();
      }}
    >
      <Icon name="trash" size={22} color={colors.onFill} />
      <AppText variant="footnote" color="onFill" maxFontSizeMultiplier={1.3}>
        {actionLabel}
      </AppText>
    </Pressable>
  );

  // The library measures its actions in a left-to-right layout, so only the content is mirrored.
  return (
    <View style={[styles.frame, { direction: 'ltr' }]}>
      <Swipeable
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={direction === 'rtl' ? renderAction : undefined}
        renderRightActions={direction === 'rtl' ? undefined : renderAction}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <View style={{ direction }}>{children(isSwiped)}</View>
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.group, overflow: 'hidden' },
  action: { width: 74, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
