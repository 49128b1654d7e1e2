/** The editor's controls. Each is memoized, so that a drag renders only its own slider. */
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/ListRow';
import { SliderRow } from '../../components/SliderRow';
import { OVERLAY_RANGES, type OverlayConfig } from '../../domain/records';
import { formatPercent } from '../../i18n/format';
import { ColorPickerRow } from './ColorPickerRow';

export type SliderField = Exclude<keyof typeof OVERLAY_RANGES, 'hideAfterSec'>;
export type SwitchField = 'showNumbers' | 'tucked' | 'avoidKeyboard';

/** The slider position after the last number stands for "never". */
const NEVER_POSITION = OVERLAY_RANGES.hideAfterSec.max + 1;
const TIMEOUT_RANGE = { min: OVERLAY_RANGES.hideAfterSec.min, max: NEVER_POSITION };

interface FieldProps<Value> {
  value: Value;
  onEdit(change: Partial<OverlayConfig>): void;
}

export const FieldSlider = memo(function FieldSlider({
  field,
  value,
  onEdit,
}: FieldProps<number> & { field: SliderField }) {
  const { t } = useTranslation();
  const isPercent = field === 'alpha' || field === 'roundness';
  return (
    <SliderRow
      label={t(`editor.${field}`)}
      value={value}
      valueText={isPercent ? formatPercent(value) : t('units.dp', { value })}
      range={OVERLAY_RANGES[field]}
      onChange={(nextValue) => onEdit({ [field]: nextValue })}
    />
  );
});

export const FieldSwitch = memo(function FieldSwitch({
  field,
  value,
  onEdit,
}: FieldProps<boolean> & { field: SwitchField }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      title={t(`editor.${field}`)}
      isOn={value}
      onChange={(isOn) => onEdit({ [field]: isOn })}
    />
  );
});

export const TimeoutSlider = memo(function TimeoutSlider({
  value,
  onEdit,
}: FieldProps<number | null>) {
  const { t } = useTranslation();
  return (
    <SliderRow
      label={t('editor.hideAfterSec')}
      value={value ?? NEVER_POSITION}
      valueText={value === null ? t('editor.never') : t('units.seconds', { count: value })}
      range={TIMEOUT_RANGE}
      onChange={(position) =>
        onEdit({ hideAfterSec: position === NEVER_POSITION ? null : position })
      }
    />
  );
});

export const ColorField = memo(function ColorField({ value, onEdit }: FieldProps<string | null>) {
  return <ColorPickerRow color={value} onChange={(color) => onEdit({ color })} />;
});
