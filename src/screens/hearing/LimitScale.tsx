import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { SPACING } from '../../theme/metrics';

const STEP_PCT = 5;
const LEVELS_PCT = Array.from({ length: 100 / STEP_PCT }, (_, index) => (index + 1) * STEP_PCT);
const HEIGHT = 44;

/** A rising volume scale, filled up to the limit. */
export function LimitScale({ limitPct, isOn }: { limitPct: number; isOn: boolean }) {
  const colors = useColors();
  const allowedColor = isOn ? colors.green : colors.chevron;
  return (
    <View aria-hidden style={styles.scale}>
      {LEVELS_PCT.map((pct) => {
        const isLimit = pct <= limitPct && pct + STEP_PCT > limitPct;
        const levelColor = pct <= limitPct ? allowedColor : colors.pressed;
        const shape = {
          height: isLimit ? HEIGHT : 6 + ((HEIGHT - 6) * pct) / 100,
          backgroundColor: isLimit && isOn ? colors.red : levelColor,
        };
        return <View key={pct} style={[styles.level, shape]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
  },
  level: { flex: 1, borderRadius: 3 },
});
