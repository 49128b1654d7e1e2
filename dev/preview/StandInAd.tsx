import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Session } from './session';

const AD_DURATION_MS = 1500;

export function StandInAd({ ads, phone }: Session) {
  const currentAd = useStore(ads.store, (state) => state.currentAd);
  useEffect(
    () =>
      currentAd
        ? phone.clock.startTimer(AD_DURATION_MS, () => ads.finishAd('completed'))
        : undefined,
    [ads, currentAd, phone],
  );
  if (!currentAd) return null;
  return (
    <div className="system layer app fullscreen" role="dialog" aria-label="Test ad">
      <h2>Test ad</h2>
      <button onClick={() => ads.finishAd('closed')}>Close ad</button>
    </div>
  );
}
