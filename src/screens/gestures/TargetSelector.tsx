import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TARGET_IDS, type TargetId } from '../../domain/records';
import { useColors } from '../../hooks/useColors';
import { useAppState } from '../../hooks/useRuntime';
import { TargetFace } from '../../overlay/TargetFace';
import { useAppearance } from '../../overlay/useAppearance';
import { playHaptic } from '../../services/haptics';
import { RADII, SPACING } from '../../theme/metrics';

interface TargetSelectorProps {
  value: TargetId;
  onChange(target: TargetId): void;
}

export function TargetSelector({ value, onChange }: TargetSelectorProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const appearance = useAppearance();
  const roundness = useAppState((state) => state.records.overlayConfig.roundness);
  const selectedColors = { backgroundColor: colors.accentTint, borderColor: colors.accentText };
  return (
    <View
      role="radiogroup"
      aria-label={t('gestures.target')}
      style={[styles.card, { backgroundColor: colors.group }]}
    >
      {TARGET_IDS.map((target) => (
        <Pressable
          key={target}
          role="radio"
          aria-checked={target === value}
          style={({ pressed }) => [
            styles.option,
            target === value && selectedColors,
            pressed && styles.pressed,
          ]}
          onPress={() => {
            playHaptic('selection');
            onChange(target);
          }}
        >
          <TargetFace target={target} appearance={appearance} size={46} roundness={roundness} />
          <AppText
            variant="micro"
            color={target === value ? 'accentText' : 'secondaryText'}
            isStrong
            isCentered
            maxFontSizeMultiplier={1.2}
          >
            {t(`gestures.targets.${target}`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 6, borderRadius: RADII.card },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: 12,
    paddingBottom: SPACING.sm,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  pressed: { opacity: 0.7 },
});
