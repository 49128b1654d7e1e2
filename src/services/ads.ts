import type { ComponentType } from 'react';

export type RewardOutcome = 'completed' | 'closed' | 'failed';

/** An ad vendor. No method rejects: a failure or a slow load shows no ad. */
export interface Ads {
  readonly isAvailable: boolean;
  /** Resolves to the view that draws the loaded banner, or null if there is none. */
  showBanner(): Promise<ComponentType | null>;
  /** Resolves when the ad has left the screen. */
  showInterstitial(): Promise<'shown' | 'failed'>;
  showRewarded(): Promise<RewardOutcome>;
}

/** The release adapter: the app has no ad vendor. */
export const unavailableAds: Ads = {
  isAvailable: false,
  showBanner: () => Promise.resolve(null),
  showInterstitial: () => Promise.resolve('failed'),
  showRewarded: () => Promise.resolve('failed'),
};
