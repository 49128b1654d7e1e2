import { DAY_MS } from '../src/domain/time';
import { type Billing, BillingError, type BillingStatus } from '../src/services/billing';

const TRIAL_DAYS = 7;
const SLOW_DELAY_MS = 3000;

export type BillingMode = 'succeed' | 'slow' | 'offline' | 'decline';

interface BillingClock {
  getNow(): number;
  startTimer(durationMs: number, callback: () => void): void;
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;

/** A store account. Its first purchase starts a trial, which renews unless `willRenew` is false. */
export function createFakeBilling(clock: BillingClock) {
  const state = {
    mode: 'succeed' as BillingMode,
    account: { status: 'free', expiresAt: null } as BillingStatus,
    willRenew: true,
    purchaseCount: 0,
  };

  async function connect() {
    if (state.mode === 'offline') throw new BillingError('Offline');
    if (state.mode !== 'slow') return;
    await new Promise<void>((resolve) => clock.startTimer(SLOW_DELAY_MS, resolve));
  }

  async function getEntitlement(): Promise<BillingStatus> {
    const { expiresAt } = state.account;
    if (expiresAt !== null && expiresAt <= clock.getNow()) {
      state.account = { status: state.willRenew ? 'premium' : 'free', expiresAt: null };
    }
    const { account } = state;
    await connect();
    return account;
  }

  const billing: Billing = {
    async getPlans() {
      await connect();
      const trialDays = state.purchaseCount === 0 ? TRIAL_DAYS : 0;
      return [
        { id: 'yearly', period: 'year', price: '$9.99', trialDays },
        { id: 'monthly', period: 'month', price: '$1.49', trialDays },
      ];
    },
    async purchase() {
      await connect();
      if (state.mode === 'decline') throw new BillingError('Declined');
      state.account =
        state.purchaseCount === 0
          ? { status: 'trial', expiresAt: clock.getNow() + TRIAL_DAYS * DAY_MS }
          : { status: 'premium', expiresAt: null };
      state.purchaseCount += 1;
      return state.account;
    },
    restore: getEntitlement,
    getEntitlement,
  };
  return { ...billing, state };
}
