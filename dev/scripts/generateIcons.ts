/** Writes the launcher and splash images to assets/. Run: npm run icons */
import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = 'assets';

/** Android's adaptive icon canvas is 108 units; a launcher shows the central 72. */
const FULL_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';

const KEY_SIZE = 15;
const KEY_LEFT = 57;
const KEY_CENTER_X = KEY_LEFT + KEY_SIZE / 2;

/** Glyph paths are relative to the key's center. Every key is inside the 66-unit safe circle. */
const KEYS = [
  { centerY: 36.8, glyphPath: 'M-3.5 0H3.5M0 -3.5V3.5' },
  { centerY: 54, glyphPath: 'M-3.5 0H3.5' },
  { centerY: 71.2, glyphPath: 'M0 -4.1V-0.5M-2.6 -2.3A3.7 3.7 0 1 0 2.6 -2.3' },
];

/** A vertical gradient compresses far better in a PNG than a diagonal one. */
const DEFINITIONS = `
  <linearGradient id="tile" gradientUnits="userSpaceOnUse" x1="0" y1="18" x2="0" y2="90">
    <stop stop-color="#1C9BFF"/><stop offset="1" stop-color="#4B36D6"/>
  </linearGradient>
  <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
    <feDropShadow dx="0" dy="0.9" stdDeviation="0.9" flood-color="#14106B" flood-opacity="0.35"/>
  </filter>`;

/** The keys straddle the edge between the tile and a darker band. */
const BACKGROUND = `
  <rect width="108" height="108" fill="url(#tile)"/>
  <rect x="${KEY_CENTER_X}" width="108" height="108" fill="#1B1485" opacity="0.42"/>`;

function drawKeys(color: string): string {
  return KEYS.map(
    ({ centerY }) => `<rect x="${KEY_LEFT}" y="${centerY - KEY_SIZE / 2}" width="${KEY_SIZE}"
      height="${KEY_SIZE}" rx="4.8" fill="${color}"/>`,
  ).join('');
}

function drawGlyphs(color: string): string {
  return KEYS.map(
    ({ centerY, glyphPath }) => `<path d="${glyphPath}" fill="none" stroke="${color}"
      stroke-width="1.7" stroke-linecap="round" transform="translate(${KEY_CENTER_X} ${centerY})"/>`,
  ).join('');
}

function drawLevelBar(color: string): string {
  return `
    <rect x="40" y="29.3" width="9.5" height="49.4" rx="4.75" fill="${color}" opacity="0.32"/>
    <rect x="40" y="46.5" width="9.5" height="32.2" rx="4.75" fill="${color}"/>`;
}

const FOREGROUND = `
  ${drawLevelBar('#FFFFFF')}
  <g filter="url(#shadow)">${drawKeys('#FFFFFF')}</g>
  ${drawGlyphs('#2F55E4')}`;

/** The launcher uses only the alpha channel, so the glyphs are cut out of the keys. */
const MONOCHROME = `
  <mask id="keys">${drawKeys('#FFFFFF')}${drawGlyphs('#000000')}</mask>
  ${drawLevelBar('#000000')}
  <rect width="108" height="108" mask="url(#keys)"/>`;

/** Android 12 and later crop the splash image to a circle, which this tile fits inside. */
const SPLASH = `
  <clipPath id="corners"><rect x="18" y="18" width="72" height="72" rx="18"/></clipPath>
  <g clip-path="url(#corners)">${BACKGROUND}</g>
  ${FOREGROUND}`;

const IMAGES = [
  { fileName: 'icon.png', size: 1024, viewBox: VISIBLE_VIEW_BOX, body: BACKGROUND + FOREGROUND },
  { fileName: 'adaptive-icon-background.png', size: 432, viewBox: FULL_VIEW_BOX, body: BACKGROUND },
  { fileName: 'adaptive-icon-foreground.png', size: 432, viewBox: FULL_VIEW_BOX, body: FOREGROUND },
  { fileName: 'adaptive-icon-monochrome.png', size: 432, viewBox: FULL_VIEW_BOX, body: MONOCHROME },
  { fileName: 'splash-icon.png', size: 768, viewBox: '9 9 90 90', body: SPLASH },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  try {
    const page = await browser.newPage();
    for (const { fileName, size, viewBox, body } of IMAGES) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<body style="margin: 0">
        <svg viewBox="${viewBox}" style="display: block"><defs>${DEFINITIONS}</defs>${body}</svg>`);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
