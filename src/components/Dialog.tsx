import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';

interface DialogRequest {
  title: string;
  body?: string;
  /** Without it, the dialog has only an OK button. */
  confirm?: { label: string; isDestructive?: boolean; onPress(): void };
  cancelLabel?: string;
}

const ShowDialogProvider = createContext<(request: DialogRequest) => void>(() => {
  throw new Error('useShowDialog must be called inside DialogHost');
});

export function useShowDialog() {
  return useContext(ShowDialogProvider);
}

function DialogButton({ label, isDestructive, onPress }: NonNullable<DialogRequest['confirm']>) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { borderTopColor: colors.separator },
        pressed && { backgroundColor: colors.track },
      ]}
    >
      <AppText color={isDestructive ? 'destructiveText' : 'accentText'} isCentered>
        {label}
      </AppText>
    </Pressable>
  );
}

export function DialogHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const colors = useColors();
  // The request outlives `isVisible`, so that the text stays during the fade.
  const [request, setRequest] = useState<DialogRequest>({ title: '' });
  const [isVisible, setIsVisible] = useState(false);
  const { title, body, confirm, cancelLabel } = request;
  const closeDialog = () => setIsVisible(false);
  const showDialog = useCallback((nextRequest: DialogRequest) => {
    setRequest(nextRequest);
    setIsVisible(true);
  }, []);

  return (
    <ShowDialogProvider value={showDialog}>
      {children}
      <ModalLayer label={title} isVisible={isVisible} onClose={closeDialog} style={styles.layer}>
        <View style={[styles.dialog, { backgroundColor: colors.raised }]}>
          <ScrollView>
            <View style={styles.texts}>
              <AppText role="heading" variant="headline" isCentered>
                {title}
              </AppText>
              {body && (
                <AppText variant="footnote" isCentered>
                  {body}
                </AppText>
              )}
            </View>
            {confirm && (
              <DialogButton
                {...confirm}
                onPress={() => {
                  closeDialog();
                  if (isVisible) confirm.onPress();
                }}
              />
            )}
            <DialogButton
              label={cancelLabel ?? t(confirm ? 'common.cancel' : 'common.ok')}
              onPress={closeDialog}
            />
          </ScrollView>
        </View>
      </ModalLayer>
    </ShowDialogProvider>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'center' },
  dialog: { width: 270, flexShrink: 1, borderRadius: RADII.sheet, overflow: 'hidden' },
  texts: { padding: SPACING.md, paddingTop: 20, gap: SPACING.xs },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
