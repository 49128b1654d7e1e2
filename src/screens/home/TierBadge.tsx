import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MINUTE_MS } from '../../domain/time';
import { useColors } from '../../hooks/useColors';
import { useAppState } from '../../hooks/useRuntime';
import { useTicker } from '../../hooks/useTicker';
import { formatRemainingTime } from '../../i18n/format';
import { GRADIENTS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';

function Countdown({ kind, endsAt }: { kind: 'trial' | 'adPass'; endsAt: number }) {
  const { t } = useTranslation();
  const { now } = useTicker(MINUTE_MS);
  return t(`home.${kind}`, { remaining: formatRemainingTime(endsAt - now, t) });
}

export function TierBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const tier = useAppState((state) => state.tier);
  const isFree = tier.kind === 'free';
  const textColor = isFree ? 'accentText' : 'onFill';
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Paywall')}
      style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
    >
      <LinearGradient
        colors={isFree ? [colors.group, colors.group] : GRADIENTS.brand}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.badge}
      >
        <Icon name="sparkles" size={14} color={colors[textColor]} />
        <AppText variant="footnote" color={textColor} isStrong maxFontSizeMultiplier={1.5}>
          {isFree && t('home.goPremium')}
          {tier.kind === 'premium' && t('common.premium')}
          {(tier.kind === 'trial' || tier.kind === 'adPass') && (
            <Countdown kind={tier.kind} endsAt={tier.endsAt} />
          )}
        </AppText>
      </LinearGradient>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADII.pill,
  },
  pressed: { opacity: 0.7 },
});
