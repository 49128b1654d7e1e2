import { BLACK, limitLuminance, mixColors, setAlpha, WHITE } from './color';
import type { SurfaceAppearance } from './types';

type SurfaceColors = SurfaceAppearance['colors'];
type SurfaceOptions = Partial<Omit<SurfaceAppearance, 'colors'>>;

/** Derives light text from `colors`, whose luminance must be below about 0.05. */
export function createDarkSurface(colors: SurfaceColors, options: SurfaceOptions = {}) {
  const baseColor = setAlpha(colors[0], 1);
  return {
    colors,
    borderColor: '#FFFFFF30',
    borderWidth: 0.8,
    textColor: WHITE,
    secondaryTextColor: mixColors(baseColor, WHITE, 0.78),
    controlColor: mixColors(baseColor, WHITE, 0.14),
    ...options,
  } satisfies SurfaceAppearance;
}

/** Derives dark text from `inkColor`. The luminance of `colors` must be above about 0.6. */
export function createLightSurface(
  colors: SurfaceColors,
  inkColor: string,
  options: SurfaceOptions = {},
) {
  return {
    colors,
    borderColor: setAlpha(BLACK, 0.12),
    borderWidth: 0.8,
    textColor: limitLuminance(inkColor, 0.025),
    secondaryTextColor: limitLuminance(mixColors(inkColor, WHITE, 0.2), 0.065),
    controlColor: mixColors(setAlpha(colors[1], 1), inkColor, 0.12),
    ...options,
  } satisfies SurfaceAppearance;
}
