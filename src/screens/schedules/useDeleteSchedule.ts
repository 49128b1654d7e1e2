import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../../components/Dialog';
import type { Schedule } from '../../domain/records';
import { useRuntime } from '../../hooks/useRuntime';

/** Returns a function that asks for confirmation, then deletes the schedule. */
export function useDeleteSchedule() {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const showDialog = useShowDialog();
  return useCallback(
    ({ id, name }: Schedule, onDeleted?: () => void) => {
      function deleteSchedule() {
        const { schedules } = store.getState().records;
        void store.updateRecord(
          'schedules',
          schedules.filter((schedule) => schedule.id !== id),
        );
        onDeleted?.();
      }
      showDialog({
        title: t('schedules.deleteTitle', { name }),
        body: t('schedules.deleteBody'),
        confirm: { label: t('common.delete'), isDestructive: true, onPress: deleteSchedule },
      });
    },
    [showDialog, store, t],
  );
}
