import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconSquare } from '../../components/IconSquare';
import { getLoudMinutesToday } from '../../domain/hearing';
import { MINUTE_MS } from '../../domain/time';
import { useColors } from '../../hooks/useColors';
import { useAppState } from '../../hooks/useRuntime';
import { useTicker } from '../../hooks/useTicker';
import { RADII, SPACING } from '../../theme/metrics';

const CAUTION_RATIO = 0.75;

export function ListeningCard() {
  const { t } = useTranslation();
  const colors = useColors();
  const settings = useAppState((state) => state.records.hearingSettings);
  const minuteCount = Math.floor(getLoudMinutesToday(settings, useTicker(MINUTE_MS)));
  const ratio = Math.min(1, minuteCount / settings.warnAfterMin);
  const progressColor = ratio < CAUTION_RATIO ? colors.green : colors.orange;
  const minutes = t('units.minutes', { count: minuteCount });
  return (
    <View style={[styles.card, { backgroundColor: colors.group }]}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="subhead" color="secondaryText">
            {t('hearing.today')}
          </AppText>
          <AppText variant="title">{minutes}</AppText>
        </View>
        <IconSquare name="ear" color="pink" size={44} />
      </View>
      <View
        role="progressbar"
        aria-label={t('hearing.today')}
        aria-valuemin={0}
        aria-valuemax={settings.warnAfterMin}
        aria-valuenow={Math.min(minuteCount, settings.warnAfterMin)}
        aria-valuetext={minutes}
        style={[styles.track, { backgroundColor: colors.pressed }]}
      >
        <View
          style={[
            styles.fill,
            { flex: ratio, backgroundColor: ratio < 1 ? progressColor : colors.red },
          ]}
        />
      </View>
      <AppText variant="footnote" color={ratio < 1 ? 'secondaryText' : 'destructiveText'}>
        {ratio < 1
          ? t('hearing.progress', { minutes: t('units.minutes', { count: settings.warnAfterMin }) })
          : t('hearing.overLimit')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: 10, borderRadius: RADII.card },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  track: { height: 10, flexDirection: 'row', borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { borderRadius: RADII.pill },
});
