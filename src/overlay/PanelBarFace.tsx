import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { isPremiumBar } from '../domain/effectiveSettings';
import type { PanelBarId } from '../domain/records';
import { useAppState, useIsRightToLeft } from '../hooks/useRuntime';
import { formatPercent } from '../i18n/format';
import { getBarRange, selectBarValue } from '../runtime/panelBars';
import { selectIsPremium } from '../store/selectors';
import { SPACING } from '../theme/metrics';
import { BarFace } from './appearance';
import { BAR_ICONS } from './icons';
import { OverlayText } from './OverlayText';
import { useAppearance, useIsAnimating } from './useAppearance';

export const PANEL_BAR_WIDTH = 232;
const PANEL_BAR_HEIGHT = 30;

export function useIsBarLocked(barId: PanelBarId): boolean {
  return useAppState((state) => isPremiumBar(barId) && !selectIsPremium(state));
}

/** The drawing of one labeled bar, at its current value. The panel editor also shows it. */
export function PanelBarFace({ barId }: { barId: PanelBarId }) {
  const { t } = useTranslation();
  const appearance = useAppearance();
  const isRightToLeft = useIsRightToLeft();
  const isLocked = useIsBarLocked(barId);
  const showNumbers = useAppState((state) => state.records.overlayConfig.showNumbers);
  const value = useAppState((state) => selectBarValue(state, barId));
  const { min, max } = getBarRange(barId);
  const color = appearance.surface.secondaryTextColor;

  // The overlay's layout is never mirrored, so the row is reversed explicitly.
  return (
    <View style={[styles.bar, { direction: 'ltr' }]}>
      <View style={[styles.labels, isRightToLeft && styles.reversed]}>
        <OverlayText appearance={appearance} variant="caption" isStrong>
          {t(`bars.${barId}`)}
        </OverlayText>
        {isLocked && <Icon name="lock-closed" size={12} color={color} />}
        {!isLocked && showNumbers && (
          <OverlayText appearance={appearance} variant="caption" style={[styles.value, { color }]}>
            {formatPercent(value)}
          </OverlayText>
        )}
      </View>
      <BarFace
        appearance={appearance}
        width={PANEL_BAR_WIDTH}
        height={PANEL_BAR_HEIGHT}
        ratio={(value - min) / (max - min)}
        direction={isRightToLeft ? 'left' : 'right'}
        icon={BAR_ICONS[barId]}
        isAnimating={useIsAnimating()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: PANEL_BAR_WIDTH, minHeight: 54, gap: 2 },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  reversed: { flexDirection: 'row-reverse' },
  value: { fontVariant: ['tabular-nums'] },
});
