import type { Entitlement } from '../domain/records';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, with its currency. */
  price: string;
  /** 0 if the user has had the trial. */
  trialDays: number;
}

export type BillingStatus = Pick<Entitlement, 'status' | 'expiresAt'>;

export type BillingErrorCode = 'Offline' | 'Declined' | 'Unavailable';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed with code ${code}`);
    this.name = code;
  }
}

/** The app store's billing. Every method can reject with a `BillingError`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  getEntitlement(): Promise<BillingStatus>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('Unavailable'));
}

/** The release adapter: the app has no billing library, so it has nothing to sell. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
