import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../domain/messages';
import { useIsRightToLeft, useRuntime } from '../hooks/useRuntime';
import { formatMessage } from '../i18n/format';
import type { Runtime } from '../runtime/runtime';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { SurfaceFace } from './appearance';
import { OverlayButton } from './OverlayButton';
import { OverlayText } from './OverlayText';
import { useAppearance } from './useAppearance';

function getMessageAction({ kind }: Message, { actions, device, popover, volume }: Runtime) {
  switch (kind) {
    case 'ruleBound':
      return { name: 'override', run: volume.overrideRule } as const;
    case 'accessibilityRequired':
      return { name: 'enable', run: () => actions.openScreen('Accessibility') } as const;
    case 'brightnessPermissionRequired':
      return {
        name: 'allow',
        run() {
          popover.close();
          device.requestPermission('writeSettings');
        },
      } as const;
    default:
      return null;
  }
}

interface MessageCardProps {
  message: Message;
  width: number;
  /** Adds a Close button. */
  onDismiss?(): void;
}

export function MessageCard({ message, width, onDismiss }: MessageCardProps) {
  const { t } = useTranslation();
  const appearance = useAppearance();
  const isRightToLeft = useIsRightToLeft();
  const action = getMessageAction(message, useRuntime());

  const renderButton = (label: string, onPress: () => void) => (
    <OverlayButton
      label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: appearance.surface.controlColor }]}
    >
      <OverlayText appearance={appearance} variant="subhead" isStrong isCentered>
        {label}
      </OverlayText>
    </OverlayButton>
  );

  return (
    <View testID="overlay-message" role="alert" aria-live="polite" style={{ width }}>
      <SurfaceFace appearance={appearance} radius={RADII.sheet} style={styles.card}>
        <OverlayText appearance={appearance} variant="subhead" isCentered>
          {formatMessage(message, t)}
        </OverlayText>
        {(action || onDismiss) && (
          <View style={[styles.buttons, isRightToLeft && styles.reversed]}>
            {onDismiss && renderButton(t('common.close'), onDismiss)}
            {action && renderButton(t(`messages.${action.name}`), action.run)}
          </View>
        )}
      </SurfaceFace>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  reversed: { flexDirection: 'row-reverse' },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.group,
  },
});
