import type { ComponentProps } from 'react';

import { AppText } from '../components/AppText';
import type { Appearance } from './appearance';

/** The windows must fit beside the keys on a small display. */
const MAX_FONT_SCALE = 1.4;

type OverlayTextProps = ComponentProps<typeof AppText> & { appearance: Appearance };

/** Text on the style's surface. */
export function OverlayText({ appearance, style, ...props }: OverlayTextProps) {
  return (
    <AppText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[{ color: appearance.surface.textColor }, style]}
    />
  );
}
