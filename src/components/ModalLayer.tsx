import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../hooks/useColors';
import { useLayoutDirection } from '../hooks/useRuntime';
import { SPACING } from '../theme/metrics';

interface ModalLayerProps {
  label: string;
  isVisible: boolean;
  /** Called for the Back key and for a touch on the scrim. */
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A fading scrim. On Android a modal is its own window, so it needs its own gesture root. */
export function ModalLayer({ label, isVisible, onClose, style, children }: ModalLayerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame: ViewStyle = {
    direction: useLayoutDirection(),
    backgroundColor: useColors().scrim,
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.sm,
  };
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.layer, frame, style]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.sm },
});
