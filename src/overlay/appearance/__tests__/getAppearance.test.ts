import * as fc from 'fast-check';

import { STYLES } from '../../../domain/styles';
import { getContrast } from '../color';
import { GLOW_MARGIN } from '../constants';
import { createFillDrawing } from '../drawing/barDrawing';
import { createKeyDrawing } from '../drawing/keyDrawing';
import { getPaintColors } from '../drawing/paint';
import { getAppearance } from '../getAppearance';
import type { AppearanceOptions, BarFrame, Paint } from '../types';

const STYLE_IDS = STYLES.map(({ id }) => id);
const DEFAULT_OPTIONS: AppearanceOptions = { color: null, wallpaperPalette: null };
const BAR_FRAME: BarFrame = { length: 180, thickness: 28, glyphLength: 0, uprightAngle: 90 };

const hexColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);
const anyOptions = fc.record({
  color: fc.option(hexColor),
  wallpaperPalette: fc.option(
    fc.record({ accent: hexColor, container: hexColor, onContainer: hexColor }),
  ),
});

function getMinContrast(color: string, paint: Paint): number {
  return Math.min(...getPaintColors(paint).map((background) => getContrast(color, background)));
}

describe.each(STYLE_IDS)('%s', (styleId) => {
  test('keeps every glyph at 3:1 or more for any color', () => {
    fc.assert(
      fc.property(anyOptions, (options) => {
        const { key, bar } = getAppearance(styleId, options);
        expect(getMinContrast(key.glyph.color, key.plate?.fill ?? key.fill)).toBeGreaterThanOrEqual(
          3,
        );
        expect(getMinContrast(bar.trackGlyphColor, bar.track)).toBeGreaterThanOrEqual(3);
        expect(getMinContrast(bar.fillGlyphColor, bar.fill)).toBeGreaterThanOrEqual(3);
      }),
    );
  });

  test('keeps surface text at 4.5:1 or more for any color', () => {
    fc.assert(
      fc.property(anyOptions, (options) => {
        const { colors, textColor, secondaryTextColor, controlColor } = getAppearance(
          styleId,
          options,
        ).surface;
        for (const background of colors) {
          expect(getContrast(textColor, background)).toBeGreaterThanOrEqual(4.5);
          expect(getContrast(secondaryTextColor, background)).toBeGreaterThanOrEqual(4.5);
        }
        expect(getContrast(textColor, controlColor)).toBeGreaterThanOrEqual(4.5);
      }),
    );
  });

  test('applies a custom color to both the key and the bar', () => {
    const original = getAppearance(styleId, DEFAULT_OPTIONS);
    const custom = getAppearance(styleId, { ...DEFAULT_OPTIONS, color: '#00B8A0' });
    expect(createKeyDrawing(custom.key, 48, 32)).not.toEqual(
      createKeyDrawing(original.key, 48, 32),
    );
    expect(createFillDrawing(custom.bar, BAR_FRAME)).not.toEqual(
      createFillDrawing(original.bar, BAR_FRAME),
    );
  });

  test('changes the key outline with the roundness', () => {
    const { shape } = getAppearance(styleId, DEFAULT_OPTIONS).key;
    expect(shape(0, 0)).not.toBe(shape(50, 0));
  });

  test('keeps glows within GLOW_MARGIN', () => {
    const { key, bar } = getAppearance(styleId, DEFAULT_OPTIONS);
    for (const glow of [key.glow, bar.glow]) {
      expect((glow?.radius ?? 0) + (glow?.offsetY ?? 0)).toBeLessThanOrEqual(GLOW_MARGIN);
    }
  });
});

test('gives every style id its own key drawing', () => {
  const drawings = STYLE_IDS.map((styleId) =>
    JSON.stringify(createKeyDrawing(getAppearance(styleId, DEFAULT_OPTIONS).key, 48, 32)),
  );
  expect(new Set(drawings).size).toBe(STYLE_IDS.length);
});

test('colors Material You from the wallpaper palette', () => {
  const wallpaperPalette = { accent: '#386A20', container: '#B7F397', onContainer: '#042100' };
  const { bar } = getAppearance('materialYou', { color: null, wallpaperPalette });
  expect(bar).toMatchObject({ fill: wallpaperPalette.accent, track: wallpaperPalette.container });
});

test('returns the same object for equal arguments', () => {
  expect(getAppearance('neon', { ...DEFAULT_OPTIONS })).toBe(
    getAppearance('neon', DEFAULT_OPTIONS),
  );
});
