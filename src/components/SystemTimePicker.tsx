import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { parseTimeOfDay, serializeTimeOfDay } from '../domain/time';
import type { TimePickerProps } from './TimePicker';

function createDate(time: string): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return new Date(Date.UTC(2020, 0, 15, hour, minute));
}

/** Android's own time dialog. It works in UTC, where no offset or daylight saving shifts a time. */
export function SystemTimePicker({
  value,
  uses24HourFormat,
  onConfirm,
  onCancel,
}: TimePickerProps) {
  const { t } = useTranslation();
  const [initialDate] = useState(() => createDate(value));
  return (
    <DateTimePickerModal
      isVisible
      mode="time"
      timeZoneName="UTC"
      date={initialDate}
      is24Hour={uses24HourFormat}
      positiveButton={{ label: t('common.ok') }}
      negativeButton={{ label: t('common.cancel') }}
      onCancel={onCancel}
      onConfirm={(date) =>
        onConfirm(serializeTimeOfDay({ hour: date.getUTCHours(), minute: date.getUTCMinutes() }))
      }
    />
  );
}
