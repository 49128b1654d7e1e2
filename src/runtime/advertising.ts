import { grantAdPass } from '../domain/entitlement';
import { MINUTE_MS } from '../domain/time';
import type { Ads, RewardOutcome } from '../services/ads';
import { selectIsPremium } from '../store/selectors';
import type { RuntimeContext } from './context';

const INTERSTITIAL_INTERVAL_MS = 5 * MINUTE_MS;

export interface AdvertisingController {
  watchRewardedAd(): Promise<RewardOutcome>;
  /** A saved change allows one interstitial; a PIN or Paywall flow withdraws that. */
  setInterstitialAllowed(isAllowed: boolean): void;
  /** Call on each return to Home. */
  showInterstitialIfDue(): Promise<void>;
}

export function createAdvertising(
  { device, store }: RuntimeContext,
  ads: Ads,
): AdvertisingController {
  let isInterstitialAllowed = false;

  async function showFullScreenAd<Outcome>(showAd: () => Promise<Outcome>): Promise<Outcome> {
    store.setState({ isAdShowing: true });
    try {
      return await showAd();
    } finally {
      store.setState({ isAdShowing: false });
    }
  }

  function isInterstitialDue(): boolean {
    const state = store.getState();
    const lastShownAt = state.records.appSettings.lastInterstitialAt ?? -Infinity;
    const isCapped = Math.abs(device.getClock().now - lastShownAt) < INTERSTITIAL_INTERVAL_MS;
    return ads.isAvailable && isInterstitialAllowed && !isCapped && !selectIsPremium(state);
  }

  return {
    async watchRewardedAd() {
      const outcome = await showFullScreenAd(() => ads.showRewarded());
      if (outcome === 'completed') {
        const { entitlement } = store.getState().records;
        void store.updateRecord('entitlement', grantAdPass(entitlement, device.getClock().now));
      }
      return outcome;
    },
    setInterstitialAllowed(isAllowed) {
      isInterstitialAllowed = isAllowed;
    },
    async showInterstitialIfDue() {
      const isDue = isInterstitialDue();
      isInterstitialAllowed = false;
      if (isDue && (await showFullScreenAd(() => ads.showInterstitial())) === 'shown') {
        await store.updateRecord('appSettings', { lastInterstitialAt: device.getClock().now });
      }
    },
  };
}
