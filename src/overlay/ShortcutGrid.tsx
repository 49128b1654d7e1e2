import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import type { ActionId } from '../domain/records';
import { useIsRightToLeft, useRuntime } from '../hooks/useRuntime';
import { RADII, SPACING } from '../theme/metrics';
import { ACTION_ICONS } from './icons';
import { OverlayButton } from './OverlayButton';
import { OverlayText } from './OverlayText';
import { PANEL_BAR_WIDTH } from './PanelBarFace';
import { useAppearance } from './useAppearance';

const SHORTCUTS: ActionId[] = [
  'lock',
  'powerMenu',
  'screenshot',
  'flashlight',
  'vibrate',
  'notifications',
  'back',
  'home',
  'recents',
];

export const ShortcutGrid = memo(function ShortcutGrid() {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  const appearance = useAppearance();
  const { controlColor, textColor } = appearance.surface;
  return (
    <View style={[styles.grid, useIsRightToLeft() && styles.reversed]}>
      {SHORTCUTS.map((action) => (
        <OverlayButton
          key={action}
          label={t(`actions.${action}`)}
          onPress={() => actions.runAction(action)}
          style={[styles.shortcut, { backgroundColor: controlColor }]}
        >
          <Icon name={ACTION_ICONS[action]} size={19} color={textColor} />
          <OverlayText
            appearance={appearance}
            variant="micro"
            isCentered
            maxFontSizeMultiplier={1.1}
          >
            {t(`actions.${action}`)}
          </OverlayText>
        </OverlayButton>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { width: PANEL_BAR_WIDTH, flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  reversed: { flexDirection: 'row-reverse' },
  shortcut: {
    flexGrow: 1,
    flexBasis: 70,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
    gap: 1,
    borderRadius: RADII.group,
  },
});
