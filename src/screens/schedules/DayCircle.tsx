import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TONES } from '../../components/Badge';
import { useColors } from '../../hooks/useColors';
import { RADII } from '../../theme/metrics';

interface DayCircleProps {
  letter: string;
  isSelected: boolean;
  /** The form's large circles are controls; the card's small ones are not. */
  isLarge?: boolean;
}

export function DayCircle({ letter, isSelected, isLarge = false }: DayCircleProps) {
  const colors = useColors();
  const selectedTone = isLarge ? ({ fill: 'accentFill', text: 'onFill' } as const) : TONES.accent;
  const unselectedFill = isLarge ? colors.page : 'transparent';
  const fill = isSelected ? colors[selectedTone.fill] : unselectedFill;
  const size = isLarge ? 36 : 24;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <AppText
        variant={isLarge ? 'subhead' : 'caption'}
        color={isSelected ? selectedTone.text : 'secondaryText'}
        isStrong={isSelected}
        maxFontSizeMultiplier={1.2}
      >
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
