import { expect, test } from '../browser';

async function openPaywall(phone, options = {}) {
  await phone.install(options);
  await phone.pressButton('Go Premium');
}

async function startPurchase(phone, billingMode) {
  await openPaywall(phone);
  const button = phone.getByRole('button', 'Start 7-day free trial');
  await button.waitFor();
  await phone.simulator.setBillingMode(billingMode);
  await button.click();
}

test('a trial shows its countdown on Home', async ({ phone }) => {
  await startPurchase(phone, 'succeed');
  await phone.pressButton('Continue');
  await expect(phone.getByRole('button', 'Trial · 7 days left')).toBeVisible();
});

test('a slow purchase finishes after the Paywall was left', async ({ phone }) => {
  await startPurchase(phone, 'slow');
  await phone.pressButton('Back');
  await expect(phone.getByRole('button', 'Trial · 7 days left')).toBeVisible();
});

test('a declined purchase says so', async ({ phone, page }) => {
  await startPurchase(phone, 'decline');
  await expect(page.getByRole('alert')).toContainText('You were not charged');
});

test('the offline Paywall loads its plans on a retry', async ({ phone }) => {
  await openPaywall(phone, { billingMode: 'offline' });
  await phone.getText('No connection, try again').waitFor();
  await phone.simulator.setBillingMode('succeed');
  await phone.getRow('No connection, try again').click();
  await expect(phone.page.getByRole('radio', { name: /a (year|month)/ })).toHaveCount(2);
});

test('an ad that is closed early says so', async ({ phone, page }) => {
  await openPaywall(phone);
  await phone.simulator.setAdOutcome('closed');
  await phone.pressButton('Watch ad for 24 h');
  await expect(page.getByRole('alert')).toContainText('closed early');
});

test('the release build offers nothing to buy or watch', async ({ phone, page }) => {
  await openPaywall(phone, { isReleaseBuild: true });
  await expect(page.getByRole('alert')).toContainText(
    'Purchases are not available in this version.',
  );
  await expect(page.getByRole('main').getByRole('button')).toHaveCount(1);
});

test('the banner goes with an unlock', async ({ phone, page }) => {
  await startPurchase(phone, 'decline');
  await expect(page.getByTestId('ad-banner')).toBeAttached();
  await phone.simulator.setBillingMode('succeed');
  await phone.pressButton('Start 7-day free trial');
  await expect(page.getByTestId('ad-banner')).not.toBeAttached();
});

test('an interstitial follows a saved change on the return to Home', async ({ phone }) => {
  await phone.install();
  await phone.openTile('styles');
  await phone.getByRole('radio', 'Pastel').click();
  await phone.getByRole('tab', 'Home').click();
  await expect.poll(async () => (await phone.simulator.getState()).interstitialCount).toBe(1);
});

test('Restore purchases reports an empty account', async ({ phone, page }) => {
  await phone.install();
  await phone.openTile('settings');
  await phone.pressButton('Restore purchases');
  await expect(page.getByRole('dialog')).toContainText('No purchase was found');
});
