import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { WEEKDAYS } from '../../domain/records';
import { playHaptic } from '../../services/haptics';
import { SPACING } from '../../theme/metrics';
import { DayCircle } from './DayCircle';
import { WEEKDAY_OPTIONS } from './weekdays';

export function WeekdayPicker({
  days,
  onChange,
}: {
  days: number[];
  onChange(days: number[]): void;
}) {
  const { t } = useTranslation();

  function toggleDay(toggledDay: number) {
    playHaptic('selection');
    onChange(
      WEEKDAYS.filter((day) => (day === toggledDay ? !days.includes(day) : days.includes(day))),
    );
  }

  return (
    <View style={styles.row}>
      {WEEKDAY_OPTIONS.map(({ key, day }) => (
        <Pressable
          key={key}
          role="checkbox"
          aria-label={t(`weekdays.long.${key}`)}
          aria-checked={days.includes(day)}
          style={({ pressed }) => [styles.day, pressed && styles.pressed]}
          onPress={() => toggleDay(day)}
        >
          <DayCircle letter={t(`weekdays.narrow.${key}`)} isSelected={days.includes(day)} isLarge />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  day: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
