import { clampToClock } from '../domain/entitlement';
import { DAY_MS } from '../domain/time';
import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type BillingStatus,
  type Plan,
} from '../services/billing';
import type { RuntimeContext } from './context';
import type { Scheduler } from './scheduler';

export type BillingOutcome = 'unlocked' | 'nothingFound' | BillingErrorCode;

export interface EntitlementController {
  loadPlans(): Promise<Plan[] | BillingErrorCode>;
  /** A second call during a purchase joins the first. The result is stored even if nobody waits. */
  purchase(planId: string): Promise<BillingOutcome>;
  restorePurchases(): Promise<BillingOutcome>;
}

function getErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'Offline';
}

export function startEntitlement(
  context: RuntimeContext,
  scheduler: Scheduler,
  billing: Billing,
): EntitlementController {
  const { device, store, watch } = context;
  let pendingPurchase: Promise<BillingOutcome> | null = null;
  let answerCount = 0;
  let lastRefreshAt: number | null = null;

  async function requestStatus(request: () => Promise<BillingStatus>, isPurchase = false) {
    const answerCountAtStart = answerCount;
    try {
      const { status, expiresAt } = await request();
      // A slow refresh must not undo a purchase that finished in the meantime.
      if (isPurchase || answerCount === answerCountAtStart) {
        answerCount += 1;
        const verifiedAt = status === 'free' ? null : device.getClock().now;
        void store.updateRecord('entitlement', { status, expiresAt, verifiedAt });
      }
      return status === 'free' ? 'nothingFound' : 'unlocked';
    } catch (error) {
      return getErrorCode(error);
    }
  }

  /** A subscriber is checked daily, and when the trial turns into a paid subscription. */
  function getRefreshTime(now: number): number | null {
    const { status, expiresAt, verifiedAt } = store.getState().records.entitlement;
    if (status === 'free') return null;
    const checkedAt = Math.min(lastRefreshAt ?? verifiedAt ?? 0, now);
    const isTrialEndAhead = status === 'trial' && expiresAt !== null && expiresAt > checkedAt;
    return Math.min(checkedAt + DAY_MS, isTrialEndAhead ? expiresAt : Infinity);
  }

  function refreshStatus() {
    lastRefreshAt = device.getClock().now;
    void requestStatus(() => billing.getEntitlement());
  }

  function updateDeadlines() {
    const { now } = device.getClock();
    if ((getRefreshTime(now) ?? Infinity) <= now) refreshStatus();
    const { tier, records } = store.getState();
    scheduler.setDeadline('tier', tier.kind === 'free' ? null : tier.endsAt);
    scheduler.setDeadline('billingRefresh', getRefreshTime(now));
    void store.updateRecord('entitlement', clampToClock(records.entitlement, now));
  }

  watch(
    (state) => state.screen.isActivityResumed,
    (isResumed) => isResumed && refreshStatus(),
  );
  watch((state) => [state.clock, state.tier, state.records.entitlement], updateDeadlines);

  async function runPurchase(planId: string) {
    store.setState({ isPurchasing: true });
    const outcome = await requestStatus(() => billing.purchase(planId), true);
    pendingPurchase = null;
    store.setState({ isPurchasing: false });
    return outcome;
  }

  return {
    loadPlans: () => billing.getPlans().catch(getErrorCode),
    purchase: (planId) => (pendingPurchase ??= runPurchase(planId)),
    restorePurchases: () => requestStatus(() => billing.restore(), true),
  };
}
