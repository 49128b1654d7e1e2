import { test } from '../browser';
import { SCENES } from '../scenes';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const SETTLE_DURATION_MS = 700;

for (const viewport of VIEWPORTS) {
  for (const language of ['en', 'ar']) {
    test.describe(`${language}-${viewport.width}`, () => {
      test.use({ viewport, language });
      for (const [name, showScene] of Object.entries(SCENES)) {
        test(name, async ({ phone, page }) => {
          await showScene(phone);
          await page.waitForTimeout(SETTLE_DURATION_MS);
          for (const colorScheme of ['light', 'dark']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(100);
            await page.screenshot({
              path: `screenshots/${language}-${colorScheme}-${viewport.width}/${name}.png`,
            });
          }
          if (viewport.width > 320) return;
          await phone.enlargeText(2);
          await page.screenshot({ path: `screenshots/${language}-large-text/${name}.png` });
        });
      }
    });
  }
}
