import { mixColors, raiseLuminance, setAlpha, setLuminance, WHITE } from '../color';
import { createBoxLayer, createLightLayer, createStripePath } from '../drawing/layers';
import {
  createDiagonalGradient,
  createRadialGradient,
  createVerticalGradient,
} from '../drawing/paint';
import { createCirclePath } from '../drawing/paths';
import { createRoundedShape } from '../drawing/shapes';
import { createLightSurface } from '../surface';
import type { Appearance, AppearanceOptions } from '../types';

export function createGlass({ color }: AppearanceOptions): Appearance {
  const tintColor = color ? raiseLuminance(color, 0.4) : '#BFE0FF';
  const inkColor = '#0C1A33';
  const rim = createDiagonalGradient(WHITE, '#FFFFFF40', '#FFFFFF26', '#FFFFFFE6');
  const glow = { paint: '#1B3566', opacity: 0.2, radius: 6, offsetY: 2 };
  return {
    key: {
      shape: createRoundedShape,
      fill: createDiagonalGradient(setAlpha(tintColor, 0.7), setAlpha(tintColor, 0.58)),
      border: { paint: rim, width: 1.3 },
      glow,
      decoration: (getOutline) => [
        {
          path: 'M0 0H100V22C66 26 26 40 0 62Z',
          fill: createVerticalGradient('#FFFFFF99', '#FFFFFF14'),
        },
        createLightLayer([66, 104], 48, '#FFFFFFB3'),
        {
          path: getOutline(7),
          stroke: createDiagonalGradient('#FFFFFFB3', '#FFFFFF00', '#FFFFFF00', '#FFFFFF80'),
          strokeWidth: 2,
        },
      ],
      glyph: { color: inkColor, strokeWidth: 5.2, shadowColor: '#FFFFFF99' },
    },
    getBubbleMark: (stroke) => [
      {
        path: createCirclePath(50, 50, 21),
        fill: createRadialGradient([0.35, 0.3], 0.8, WHITE, '#FFFFFF1A'),
        stroke,
        strokeWidth: 3,
      },
      { path: 'M38 47Q40 39 48 38', stroke: WHITE, strokeWidth: 4 },
    ],
    bar: {
      cornerRatio: 0.5,
      track: setAlpha(setLuminance(color ?? '#3F7AD6', 0.13), 0.72),
      fill: createVerticalGradient('#FFFFFFF2', setAlpha(tintColor, 0.92)),
      fillInsetRatio: 0.1,
      hasRoundedEnd: true,
      border: { paint: createVerticalGradient(WHITE, '#FFFFFF66'), width: 1.2 },
      glow,
      trackDecoration: (frame) => [
        {
          path: createStripePath(frame, 0, 0.45),
          fill: createVerticalGradient('#FFFFFF66', '#FFFFFF00'),
        },
      ],
      trackGlyphColor: WHITE,
      fillGlyphColor: inkColor,
    },
    surface: createLightSurface(
      [
        setAlpha(mixColors(tintColor, WHITE, 0.7), 0.93),
        setAlpha(mixColors(tintColor, WHITE, 0.5), 0.93),
      ],
      inkColor,
      {
        borderColor: WHITE,
        borderWidth: 1.2,
        controlColor: mixColors(tintColor, WHITE, 0.8),
        decoration: [
          {
            path: 'M0 150L256 -20V70L0 240ZM0 262L256 92V108L0 278ZM90 480L256 370V410L150 480Z',
            fill: '#FFFFFF4D',
          },
        ],
      },
    ),
    backdrop: [
      createBoxLayer(createDiagonalGradient('#3AC6F5', '#6A5CF0', '#F062B8')),
      { path: createCirclePath(76, 26, 23), fill: createDiagonalGradient('#FFD36B', '#FF6F91') },
      { path: createCirclePath(28, 78, 26), fill: createDiagonalGradient('#5CF2D6', '#2F7BF5') },
    ],
  };
}
