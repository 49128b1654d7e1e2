import type { ComponentType } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Ads, RewardOutcome } from '../src/services/ads';

export type FakeAds = ReturnType<typeof createFakeAds>;

interface FakeAdsState {
  /** The full-screen ad that waits for `finishAd`. */
  currentAd: 'interstitial' | 'rewarded' | null;
  /** If set, a full-screen ad ends at once with this outcome. */
  presetOutcome: RewardOutcome | null;
  interstitialCount: number;
}

export function createFakeAds(Banner: ComponentType | null = null) {
  const store = createStore<FakeAdsState>(() => ({
    currentAd: null,
    presetOutcome: null,
    interstitialCount: 0,
  }));
  let resolveAd: ((outcome: RewardOutcome) => void) | undefined;

  function showAd(currentAd: FakeAdsState['currentAd']): Promise<RewardOutcome> {
    const { presetOutcome } = store.getState();
    if (presetOutcome) return Promise.resolve(presetOutcome);
    store.setState({ currentAd });
    return new Promise((resolve) => (resolveAd = resolve));
  }

  const ads: Ads = {
    isAvailable: true,
    showBanner: async () => (store.getState().presetOutcome === 'failed' ? null : Banner),
    showRewarded: () => showAd('rewarded'),
    async showInterstitial() {
      if ((await showAd('interstitial')) === 'failed') return 'failed';
      store.setState(({ interstitialCount }) => ({ interstitialCount: interstitialCount + 1 }));
      return 'shown';
    },
  };

  return {
    ...ads,
    store,
    finishAd(outcome: RewardOutcome) {
      store.setState({ currentAd: null });
      resolveAd?.(outcome);
    },
  };
}
