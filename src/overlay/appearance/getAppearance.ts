import type { StyleId } from '../../domain/styles';
import { enforceGlyphContrast } from './contrast';
import { STYLE_DEFINITIONS } from './styles';
import type { Appearance, AppearanceOptions } from './types';

const MAX_CACHE_SIZE = 64;
const cache = new Map<string, Appearance>();

/** Equal arguments return the same object while it is cached, so memoized faces skip rendering. */
export function getAppearance(styleId: StyleId, options: AppearanceOptions): Appearance {
  const cacheKey = JSON.stringify([styleId, options.color, options.wallpaperPalette]);
  const appearance =
    cache.get(cacheKey) ?? enforceGlyphContrast(STYLE_DEFINITIONS[styleId](options));

  // A Map iterates in insertion order, so the first key is the least recently used.
  cache.delete(cacheKey);
  cache.set(cacheKey, appearance);
  const [oldestKey] = cache.keys();
  if (cache.size > MAX_CACHE_SIZE && oldestKey !== undefined) cache.delete(oldestKey);
  return appearance;
}
