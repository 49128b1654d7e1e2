import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Switch } from '../../components/Switch';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { type OverlayStatus, selectOverlayStatus } from '../../store/selectors';
import type { ColorName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { MiniPhone } from './MiniPhone';

const MODES = ['edge', 'bubble'] as const;

const STATUS_COLORS: Record<OverlayStatus, ColorName> = {
  off: 'secondaryText',
  permissionMissing: 'destructiveText',
  hidden: 'secondaryText',
  visible: 'successText',
};

export function HeroCard() {
  const { t } = useTranslation();
  const { store, device } = useRuntime();
  const status = useAppState(selectOverlayStatus);
  const mode = useAppState((state) => state.records.overlayConfig.mode);
  const isStacked = useIsLargeText();

  function setEnabled(enabled: boolean) {
    void store.updateRecord('overlayConfig', { enabled });
    if (enabled && !device.canDrawOverlays()) device.requestPermission('overlay');
  }

  return (
    <View style={[styles.card, { backgroundColor: useColors().group }]}>
      <View style={[styles.summary, isStacked && styles.stacked]}>
        <MiniPhone />
        <View style={styles.controls}>
          <AppText variant="subtitle">{t('home.masterSwitch')}</AppText>
          <AppText accessibilityLiveRegion="polite" variant="subhead" color={STATUS_COLORS[status]}>
            {t(`home.status.${status}`)}
          </AppText>
          <Switch label={t('home.masterSwitch')} isOn={status !== 'off'} onChange={setEnabled} />
        </View>
      </View>
      <SegmentedControl
        label={t('home.mode')}
        options={MODES.map((value) => ({ value, label: t(`home.modes.${value}`) }))}
        value={mode}
        onChange={(nextMode) => void store.updateRecord('overlayConfig', { mode: nextMode })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.md, paddingBottom: 10, gap: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  controls: { flexShrink: 1, maxWidth: '100%', alignItems: 'flex-start', gap: SPACING.xs },
});
