import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/EmptyState';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import type { BillingOutcome } from '../../runtime/entitlement';
import type { RewardOutcome } from '../../services/ads';
import { selectIsPremium } from '../../store/selectors';
import { PlanPicker } from './PlanPicker';

type Outcome = BillingOutcome | RewardOutcome;

/** The ways to unlock premium, and the reason why the last attempt did not. */
export function Offer({ onUnlocked }: { onUnlocked(): void }) {
  const { t } = useTranslation();
  const { entitlement, advertising, ads } = useRuntime();
  const isPremium = useAppState(selectIsPremium);
  const isPurchasing = useAppState((state) => state.isPurchasing);
  const { result: plans, reload } = useAsyncResult(entitlement.loadPlans);
  const [pendingRequest, setPendingRequest] = useState<'purchase' | 'ad' | 'restore' | null>(null);
  const [failure, setFailure] = useState<Exclude<Outcome, 'unlocked' | 'completed'> | null>(null);
  const isBusy = isPurchasing || pendingRequest !== null;

  async function runRequest(name: typeof pendingRequest, request: () => Promise<Outcome>) {
    if (isBusy) return;
    setFailure(null);
    setPendingRequest(name);
    const outcome = await request();
    setPendingRequest(null);
    if (outcome === 'unlocked' || outcome === 'completed') onUnlocked();
    else setFailure(outcome);
  }

  function renderPlans() {
    if (plans === undefined) return <LoadingState label={t('paywall.loading')} />;
    if (plans === 'Unavailable') {
      return (
        <Banner text={t('paywall.outcomes.Unavailable')} tone="accent" icon="information-circle" />
      );
    }
    if (typeof plans === 'string') {
      const action = { label: t('common.tryAgain'), onPress: reload };
      return <Banner text={t('paywall.outcomes.Offline')} icon="cloud-offline" action={action} />;
    }
    return (
      <PlanPicker
        plans={plans}
        onPurchase={(planId) => void runRequest('purchase', () => entitlement.purchase(planId))}
      />
    );
  }

  return (
    <View style={styles.offer}>
      {failure && failure !== plans && <Banner text={t(`paywall.outcomes.${failure}`)} />}
      {renderPlans()}
      {ads.isAvailable && !isPremium && (
        <Button
          label={t('paywall.watchAd')}
          variant="secondary"
          icon="play-circle"
          isBusy={pendingRequest === 'ad'}
          isDisabled={isPurchasing}
          onPress={() => void runRequest('ad', advertising.watchRewardedAd)}
        />
      )}
      {plans !== 'Unavailable' && (
        <Button
          label={t('paywall.restore')}
          variant="plain"
          isBusy={pendingRequest === 'restore'}
          isDisabled={isPurchasing}
          onPress={() => void runRequest('restore', entitlement.restorePurchases)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 10 },
});
