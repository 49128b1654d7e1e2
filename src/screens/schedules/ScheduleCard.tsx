import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { SwipeableRow } from '../../components/SwipeableRow';
import { Switch } from '../../components/Switch';
import { upsertItem } from '../../domain/collections';
import type { Schedule } from '../../domain/records';
import { useColors } from '../../hooks/useColors';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { formatTimeOfDay } from '../../i18n/format';
import { SPACING } from '../../theme/metrics';
import { DayCircle } from './DayCircle';
import { useDeleteSchedule } from './useDeleteSchedule';
import { WEEKDAY_OPTIONS } from './weekdays';

function StatusBadge({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const { isPaused, isActive, hasRuleFailed } = useAppState((state) => ({
    isPaused: schedule.enabled && !state.settings.schedules.includes(schedule),
    isActive: state.activeScheduleId === schedule.id,
    hasRuleFailed: state.hasRuleFailed,
  }));
  if (isPaused) return <Badge label={t('common.paused')} tone="neutral" icon="lock-closed" />;
  if (!isActive) return null;
  if (hasRuleFailed) {
    return <Badge label={t('schedules.notApplied')} tone="destructive" icon="alert-circle" />;
  }
  return <Badge label={t('schedules.activeNow')} tone="success" icon="pulse" />;
}

function TriggerHeading({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const colors = useColors();
  const uses24HourFormat = useAppState((state) => state.clock.uses24HourFormat);
  const color = schedule.enabled ? 'text' : 'secondaryText';
  const [start, end] = [schedule.start, schedule.end].map((time) =>
    formatTimeOfDay(time, uses24HourFormat, t),
  );
  // Separate texts, so that the row's direction orders them and each time stays on one line.
  const parts = schedule.trigger === 'time' ? [start, '–', end] : [t('schedules.headphones')];
  return (
    <View style={styles.heading}>
      {schedule.trigger === 'headphones' && <Icon name="headset" size={26} color={colors[color]} />}
      {parts.map((part, index) => (
        <AppText
          key={index}
          variant={uses24HourFormat ? 'title' : 'subtitle'}
          color={color}
          maxFontSizeMultiplier={1.15}
        >
          {part}
        </AppText>
      ))}
    </View>
  );
}

function DaySummary({ days }: { days: number[] }) {
  const { t } = useTranslation();
  const selectedDays = WEEKDAY_OPTIONS.filter(({ day }) => days.includes(day));
  const label = selectedDays
    .map(({ key }) => t(`weekdays.long.${key}`))
    .join(t('common.separator'));
  return (
    <View role="img" aria-label={label} style={styles.days}>
      {WEEKDAY_OPTIONS.map(({ key, day }) => (
        <DayCircle key={key} letter={t(`weekdays.narrow.${key}`)} isSelected={days.includes(day)} />
      ))}
    </View>
  );
}

export const ScheduleCard = memo(function ScheduleCard({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useRuntime();
  const colors = useColors();
  const deleteSchedule = useDeleteSchedule();
  const { id, name, action, volumePct } = schedule;
  const actionText =
    action === 'setVolume'
      ? t('schedules.setVolume', { pct: volumePct })
      : t(`scheduleForm.actions.${action}`);

  function setEnabled(enabled: boolean) {
    const { schedules } = store.getState().records;
    void store.updateRecord('schedules', upsertItem(schedules, { ...schedule, enabled }, 'id'));
  }

  return (
    <View style={styles.item}>
      <SwipeableRow actionLabel={t('common.delete')} onAction={() => deleteSchedule(schedule)}>
        {(isSwiped) => (
          <View style={[styles.card, { backgroundColor: colors.group }]}>
            <Pressable
              role="button"
              accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
              onAccessibilityAction={() => deleteSchedule(schedule)}
              onPress={() => isSwiped || navigation.navigate('ScheduleForm', { scheduleId: id })}
              style={({ pressed }) => [styles.details, pressed && !isSwiped && styles.pressed]}
            >
              <View style={styles.titleRow}>
                <AppText variant="headline" style={styles.name}>
                  {name}
                </AppText>
                <StatusBadge schedule={schedule} />
              </View>
              <TriggerHeading schedule={schedule} />
              <AppText variant="subhead" color="secondaryText">
                {actionText}
              </AppText>
              {schedule.trigger === 'time' && <DaySummary days={schedule.days} />}
            </Pressable>
            <Switch
              label={t('schedules.enable', { name })}
              isOn={schedule.enabled}
              onChange={setEnabled}
            />
          </View>
        )}
      </SwipeableRow>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { marginBottom: 12 },
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.md },
  details: { flex: 1, gap: 2, padding: SPACING.md, paddingEnd: SPACING.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1, maxWidth: '100%' },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  days: { flexDirection: 'row', gap: SPACING.xs, marginTop: 6 },
  pressed: { opacity: 0.6 },
});
