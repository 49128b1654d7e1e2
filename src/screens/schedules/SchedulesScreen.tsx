import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { GroupFooter } from '../../components/ListGroup';
import { ListScreen } from '../../components/Screen';
import { useAppState } from '../../hooks/useRuntime';
import { useListGate } from '../../navigation/useListGate';
import { SPACING } from '../../theme/metrics';
import { PermissionBanner } from '../common/PermissionBanner';
import { PremiumBanner } from '../common/PremiumBanner';
import { ScheduleCard } from './ScheduleCard';

export function SchedulesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireRoom = useListGate('schedules');
  const schedules = useAppState((state) => state.records.schedules);
  const { hasPausedSchedule, needsExactAlarms } = useAppState(({ settings, permissions }) => ({
    hasPausedSchedule:
      schedules.filter((schedule) => schedule.enabled).length > settings.schedules.length,
    needsExactAlarms:
      !permissions.exactAlarms && settings.schedules.some(({ trigger }) => trigger === 'time'),
  }));
  const addSchedule = () => requireRoom(() => navigation.navigate('ScheduleForm'));

  return (
    <ListScreen
      title={t('schedules.title')}
      action={<HeaderButton label={t('schedules.add')} icon="add" onPress={addSchedule} />}
      list={{
        data: schedules,
        initialNumToRender: 5,
        keyExtractor: (schedule) => schedule.id,
        renderItem: ({ item }) => <ScheduleCard schedule={item} />,
        ListFooterComponent:
          schedules.length > 0 ? <GroupFooter text={t('schedules.footer')} /> : null,
        ListEmptyComponent: (
          <EmptyState
            icon="time"
            iconColor="indigo"
            title={t('schedules.emptyTitle')}
            body={t('schedules.emptyBody')}
          >
            <Button label={t('schedules.createFirst')} onPress={addSchedule} />
          </EmptyState>
        ),
      }}
    >
      {(hasPausedSchedule || needsExactAlarms) && (
        <View style={styles.banners}>
          {needsExactAlarms && <PermissionBanner name="exactAlarms" tone="accent" />}
          {hasPausedSchedule && <PremiumBanner text={t('schedules.pausedNote')} />}
        </View>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm, marginBottom: 12 },
});
