import axe from 'axe-core';

import { INSTALLED_APPS } from '../../dev/fakes/installedApps';
import { expect, test } from '../browser';
import { findClippedText, findLatinWords } from '../layoutAudit';
import { SCENES } from '../scenes';

/** App names come from the device, and each language is named in itself. */
const ALLOWED_LATIN_WORDS = [
  ...INSTALLED_APPS.flatMap(({ label }) => label.split(' ')),
  'Podcasts',
  'English',
];
/** Longer than a modal's fade, during which axe-core would measure a lower contrast. */
const FADE_DURATION_MS = 450;
const LARGE_FONT_SCALE = 2;

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run(
      { exclude: ['.system', '.bar', '.keyboard', '.toast'] },
      { resultTypes: ['violations'] },
    ),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

test('the audit enlarges text and finds a word that no longer fits', async ({ phone, page }) => {
  await SCENES.settings(phone);
  await phone.enlargeText(6);
  expect(await page.evaluate(findClippedText)).toContain('Accessibility');
});

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
]) {
  test.describe(`${language}, ${colorScheme}, 320 × 568`, () => {
    test.use({ language, colorScheme, viewport: { width: 320, height: 568 } });

    for (const [name, showScene] of Object.entries(SCENES)) {
      test(`${name} has no presentation defect`, async ({ phone, page }) => {
        await showScene(phone);
        await page.waitForTimeout(FADE_DURATION_MS);
        const latinWords = language === 'ar' ? await page.evaluate(findLatinWords) : [];
        const defects = {
          clippedText: await page.evaluate(findClippedText),
          untranslatedWords: latinWords.filter((word) => !ALLOWED_LATIN_WORDS.includes(word)),
          accessibility: await findSeriousViolations(page),
        };
        await phone.enlargeText(LARGE_FONT_SCALE);
        const clippedLargeText = await page.evaluate(findClippedText);

        expect({ ...defects, clippedLargeText }).toEqual({
          clippedText: [],
          untranslatedWords: [],
          accessibility: [],
          clippedLargeText: [],
        });
      });
    }
  });
}
