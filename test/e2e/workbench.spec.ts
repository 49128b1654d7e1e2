import { expect, test } from '@playwright/test';

for (const viewport of [
  { width: 1280, height: 900 },
  { width: 390, height: 844 },
]) {
  test(`the device controls open another app at a width of ${viewport.width}`, async ({ page }) => {
    const phoneFrame = page.frameLocator('iframe');
    await page.setViewportSize(viewport);
    await page.goto('/');
    await phoneFrame.getByRole('button', { name: 'Continue' }).waitFor();

    if (viewport.width < 800) await page.getByRole('button', { name: 'Device controls' }).click();
    await page.getByRole('button', { name: 'Notes' }).click();

    await expect(phoneFrame.getByRole('textbox', { name: 'Note' })).toBeVisible();
  });
}
