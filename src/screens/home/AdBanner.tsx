import { type ComponentType, useEffect, useState } from 'react';

import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { selectIsPremium } from '../../store/selectors';

/** Takes no space unless a banner has loaded for a free user. */
export function AdBanner() {
  const { ads } = useRuntime();
  const isPremium = useAppState(selectIsPremium);
  const [Banner, setBanner] = useState<ComponentType | null>(null);

  useEffect(() => {
    if (!isPremium) void ads.showBanner().then((LoadedBanner) => setBanner(() => LoadedBanner));
  }, [ads, isPremium]);

  return Banner && !isPremium ? <Banner /> : null;
}
