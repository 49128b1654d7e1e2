import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.25;

/** True if the system font is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
