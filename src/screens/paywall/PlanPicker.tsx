import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useColors } from '../../hooks/useColors';
import { useAppState } from '../../hooks/useRuntime';
import type { Plan } from '../../services/billing';
import { RADII, SPACING } from '../../theme/metrics';

interface PlanCardProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function PlanCard({ plan, isSelected, isDisabled, onPress }: PlanCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const borderColor = isSelected ? colors.accentText : colors.group;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        { borderColor, backgroundColor: pressed ? colors.pressed : colors.group },
      ]}
    >
      <View style={styles.cardHeader}>
        <AppText variant="headline" maxFontSizeMultiplier={1.3}>
          {t(`paywall.periods.${plan.period}`)}
        </AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? colors.accentText : colors.track}
        />
      </View>
      <AppText variant="subhead" color="secondaryText">
        {t(`paywall.prices.${plan.period}`, { price: plan.price })}
      </AppText>
    </Pressable>
  );
}

export function PlanPicker({
  plans,
  onPurchase,
}: {
  plans: Plan[];
  onPurchase(planId: string): void;
}) {
  const { t } = useTranslation();
  const isPurchasing = useAppState((state) => state.isPurchasing);
  const [selectedPlan, setSelectedPlan] = useState(plans[0]);
  if (!selectedPlan) return null;
  const { id, period, trialDays } = selectedPlan;
  const price = t(`paywall.prices.${period}`, { price: selectedPlan.price });
  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.cards}>
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            isSelected={plan.id === id}
            isDisabled={isPurchasing}
            onPress={() => setSelectedPlan(plan)}
          />
        ))}
      </View>
      <Button
        label={
          trialDays > 0 ? t('paywall.startTrial', { count: trialDays }) : t('paywall.subscribe')
        }
        isBusy={isPurchasing}
        onPress={() => onPurchase(id)}
      />
      <AppText variant="caption" color="secondaryText" isCentered>
        {t(trialDays > 0 ? 'paywall.trialTerms' : 'paywall.terms', { price })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: 10 },
  card: { flex: 1, gap: 2, padding: 12, borderWidth: 2, borderRadius: RADII.sheet },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
