import { useDeferredValue } from 'react';

import type { StyleId } from '../domain/styles';
import { useAppState } from '../hooks/useRuntime';
import { type Appearance, getAppearance } from './appearance';

export function useStyleAppearance(styleId: StyleId, color: string | null): Appearance {
  const wallpaperPalette = useAppState((state) => state.wallpaperPalette);
  return getAppearance(styleId, { color, wallpaperPalette });
}

/** The appearance that the overlay has now. */
export function useAppearance(): Appearance {
  const styleId = useAppState((state) => state.settings.styleId);
  return useStyleAppearance(
    styleId,
    useAppState((state) => state.records.overlayConfig.color),
  );
}

/** True while a looping style should animate. Other styles are spared the render. */
export function useIsAnimating(): boolean {
  const { key, bar } = useAppearance();
  const isLooping = key.cyclePaints !== undefined || bar.cyclePaints !== undefined;
  // Deferred, so that the start of the animation does not delay the number.
  return useDeferredValue(useAppState((state) => isLooping && state.isInUse));
}
