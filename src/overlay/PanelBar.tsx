import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { PanelBarId } from '../domain/records';
import { useAppState, useIsRightToLeft, useRuntime } from '../hooks/useRuntime';
import { formatPercent } from '../i18n/format';
import { getBarRange, selectBarValue } from '../runtime/panelBars';
import { OverlayButton } from './OverlayButton';
import { PANEL_BAR_WIDTH, PanelBarFace, useIsBarLocked } from './PanelBarFace';
import { useOverlaySlider } from './useOverlaySlider';

function AdjustableBar({ barId }: { barId: PanelBarId }) {
  const { t } = useTranslation();
  const { panelBars } = useRuntime();
  const value = useAppState((state) => selectBarValue(state, barId));
  const { gesture, accessibilityProps } = useOverlaySlider({
    label: t(`bars.${barId}`),
    value,
    valueText: formatPercent(value),
    range: getBarRange(barId),
    direction: useIsRightToLeft() ? 'left' : 'right',
    travel: PANEL_BAR_WIDTH,
    onChange: (pct, isFinal) => panelBars.setBarValue(barId, pct, isFinal),
    onAdjust: (direction) => panelBars.stepBarValue(barId, direction),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...accessibilityProps}>
        <PanelBarFace barId={barId} />
      </View>
    </GestureDetector>
  );
}

export const PanelBar = memo(function PanelBar({ barId }: { barId: PanelBarId }) {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  if (!useIsBarLocked(barId)) return <AdjustableBar barId={barId} />;
  return (
    <OverlayButton
      label={t('common.locked', { name: t(`bars.${barId}`) })}
      onPress={() => actions.openScreen('Paywall')}
    >
      <PanelBarFace barId={barId} />
    </OverlayButton>
  );
});
