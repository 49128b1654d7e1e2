import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import type { Schedule } from '../../domain/records';
import { isOvernight, type ScheduleErrors } from '../../domain/schedules';
import { SegmentedRow } from './SegmentedRow';
import { TimeRow } from './TimeRow';
import { WeekdayPicker } from './WeekdayPicker';

const TRIGGERS = ['time', 'headphones'] as const;

interface TriggerFieldsProps {
  schedule: Schedule;
  errors: ScheduleErrors;
  onEdit(change: Partial<Schedule>): void;
}

export function TriggerFields({ schedule, errors, onEdit }: TriggerFieldsProps) {
  const { t } = useTranslation();
  const isTimed = schedule.trigger === 'time';
  const timeFooter = isOvernight(schedule) ? t('scheduleForm.nextDay') : undefined;
  return (
    <>
      <ListGroup
        header={t('scheduleForm.trigger')}
        footer={isTimed ? timeFooter : t('scheduleForm.headphonesFooter')}
        error={errors.time && t(`scheduleForm.errors.${errors.time}`)}
      >
        <SegmentedRow
          label={t('scheduleForm.trigger')}
          options={TRIGGERS.map((value) => ({
            value,
            label: t(`scheduleForm.triggers.${value}`),
          }))}
          value={schedule.trigger}
          onChange={(trigger) => onEdit({ trigger })}
        />
        {isTimed && (
          <TimeRow
            label={t('scheduleForm.start')}
            value={schedule.start}
            onChange={(start) => onEdit({ start })}
          />
        )}
        {isTimed && (
          <TimeRow
            label={t('scheduleForm.end')}
            value={schedule.end}
            onChange={(end) => onEdit({ end })}
          />
        )}
      </ListGroup>
      {isTimed && (
        <ListGroup
          header={t('scheduleForm.days')}
          error={errors.days && t(`scheduleForm.errors.${errors.days}`)}
        >
          <WeekdayPicker days={schedule.days} onChange={(days) => onEdit({ days })} />
        </ListGroup>
      )}
    </>
  );
}
