import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { HeaderButton } from '../../components/HeaderButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { isSameJson, upsertItem } from '../../domain/collections';
import type { Schedule } from '../../domain/records';
import { createSchedule, MAX_NAME_LENGTH, validateSchedule } from '../../domain/schedules';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { useFormExit } from '../../navigation/useFormExit';
import { playHaptic } from '../../services/haptics';
import { SPACING } from '../../theme/metrics';
import { PercentSliderRow } from '../common/PercentSliderRow';
import { SegmentedRow } from './SegmentedRow';
import { TriggerFields } from './TriggerFields';
import { useDeleteSchedule } from './useDeleteSchedule';

const ACTIONS = ['setVolume', 'mute', 'restore'] as const;

export function ScheduleFormScreen({ route }: ScreenProps<'ScheduleForm'>) {
  const scheduleId = route.params?.scheduleId;
  const { t } = useTranslation();
  const { store } = useRuntime();
  const deleteSchedule = useDeleteSchedule();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [initialSchedule] = useState(() => {
    const stored = store.getState().records.schedules.find(({ id }) => id === scheduleId);
    const blank = createSchedule(randomUUID());
    return stored ? { ...stored, volumePct: stored.volumePct ?? blank.volumePct } : blank;
  });
  const [schedule, setSchedule] = useState(initialSchedule);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const closeSavedForm = useFormExit(!isSameJson(schedule, initialSchedule));
  const errors = wasSubmitted ? validateSchedule(schedule) : {};
  const editSchedule = (change: Partial<Schedule>) => setSchedule({ ...schedule, ...change });

  function saveSchedule() {
    setWasSubmitted(true);
    if (Object.keys(validateSchedule(schedule)).length > 0) {
      playHaptic('error');
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    const saved = { ...schedule, name: schedule.name.trim() };
    void store.updateRecord(
      'schedules',
      upsertItem(store.getState().records.schedules, saved, 'id'),
    );
    closeSavedForm();
  }

  return (
    <Screen
      title={t(scheduleId ? 'scheduleForm.editTitle' : 'scheduleForm.newTitle')}
      hasLargeTitle={false}
      scrollRef={scrollRef}
      action={<HeaderButton label={t('common.save')} onPress={saveSchedule} />}
    >
      <ListGroup
        header={t('scheduleForm.name')}
        error={errors.name && t(`scheduleForm.errors.${errors.name}`, { max: MAX_NAME_LENGTH })}
      >
        <TextField
          label={t('scheduleForm.name')}
          placeholder={t('scheduleForm.namePlaceholder')}
          value={schedule.name}
          enterKeyHint="done"
          style={styles.name}
          onChangeText={(name) => editSchedule({ name })}
        />
      </ListGroup>
      <TriggerFields schedule={schedule} errors={errors} onEdit={editSchedule} />
      <ListGroup
        header={t('scheduleForm.action')}
        footer={t(
          schedule.action === 'restore' ? 'scheduleForm.restoreFooter' : 'scheduleForm.mediaFooter',
        )}
      >
        <SegmentedRow
          label={t('scheduleForm.action')}
          options={ACTIONS.map((value) => ({ value, label: t(`scheduleForm.actions.${value}`) }))}
          value={schedule.action}
          onChange={(action) => editSchedule({ action })}
        />
        {schedule.action === 'setVolume' && (
          <PercentSliderRow
            label={t('scheduleForm.volume')}
            value={schedule.volumePct ?? 0}
            step={5}
            onChange={(volumePct) => editSchedule({ volumePct })}
          />
        )}
      </ListGroup>
      {scheduleId && (
        <ListGroup>
          <ListRow
            title={t('scheduleForm.delete')}
            titleColor="destructiveText"
            onPress={() => deleteSchedule(initialSchedule, closeSavedForm)}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: SPACING.md },
});
