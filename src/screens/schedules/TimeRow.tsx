import { createElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { TimePickerProvider } from '../../components/TimePicker';
import { useColors } from '../../hooks/useColors';
import { useAppState } from '../../hooks/useRuntime';
import { formatTimeOfDay } from '../../i18n/format';
import { SPACING } from '../../theme/metrics';

interface TimeRowProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function TimeRow({ label, value, onChange }: TimeRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const timePicker = useContext(TimePickerProvider);
  const uses24HourFormat = useAppState((state) => state.clock.uses24HourFormat);
  const [isPicking, setIsPicking] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmTime(time: string) {
    setIsPicking(false);
    onChange(time);
  }

  return (
    <>
      <ListRow
        title={label}
        onPress={openPicker}
        trailing={
          <View style={[styles.time, { backgroundColor: colors.pressed }]}>
            <AppText maxFontSizeMultiplier={1.5}>
              {formatTimeOfDay(value, uses24HourFormat, t)}
            </AppText>
          </View>
        }
      />
      {isPicking &&
        createElement(timePicker, {
          label,
          value,
          uses24HourFormat,
          onConfirm: confirmTime,
          onCancel: () => setIsPicking(false),
        })}
    </>
  );
}

const styles = StyleSheet.create({
  time: { paddingHorizontal: 12, paddingVertical: 5, borderRadius: SPACING.sm },
});
