import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { expect, test } from '../browser';
import {
  buildAppRule,
  buildHeadphonesSchedule,
  buildSchedule,
  GAME,
  LAUNCHER,
  NOTES,
  PREMIUM,
  VIDEO,
} from '../fixtures';

test('1. the overlay appears over another app and raises the volume', async ({ phone, page }) => {
  await phone.install();
  await phone.getByRole('switch', 'Floating buttons').click();
  await phone.simulator.setForegroundApp(NOTES);

  await phone.getKey('volUp').click();

  await expect(page.getByTestId('overlay-level')).toHaveText(/^53/);
  expect(await phone.getMediaIndex()).toBe(16);
});

test('2. power without accessibility shows the message', async ({ phone, page }) => {
  await phone.installWithOverlay({}, { permissions: { accessibility: false } });
  await phone.getKey('power').click();
  await expect(page.getByTestId('overlay-message')).toContainText(
    'Enable accessibility to use this',
  );
});

test('3. the buttons rise above the keyboard and return', async ({ phone }) => {
  await phone.installWithOverlay({ edge: 'right', posY: 1000 });
  const restBox = await phone.getSettledBox(phone.getKey('power'));

  await phone.getByRole('textbox', 'Note').click();
  const liftedBox = await phone.getSettledBox(phone.getKey('power'));
  const { keyboardHeight } = await phone.simulator.getState();
  expect(liftedBox.y + liftedBox.height).toBe(844 - keyboardHeight - 8);

  await phone.pressButton('Hide keyboard');
  expect(await phone.getSettledBox(phone.getKey('power'))).toEqual(restBox);
});

test('4. a locked style opens the Paywall', async ({ phone }) => {
  await phone.install();
  await phone.openTile('styles');
  await phone.getByRole('radio', 'Neon, needs Premium').click();
  await expect(phone.getByRole('heading', 'Azrar Premium')).toBeVisible();
});

test.describe('5. the ad pass', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.install({ records: { overlayConfig: { enabled: true, posY: 1000 } } });
    await phone.openTile('styles');
    await phone.getByRole('radio', 'Neon, needs Premium').click();
    await phone.pressButton('Watch ad for 24 h');
    await phone.pressButton('Continue');
    await expect(phone.getByRole('radio', 'Neon')).toBeChecked();
  });

  test('applies Neon and reverts to Classic after 24 h', async ({ phone }) => {
    await phone.simulator.advanceTime(DAY_MS);
    await expect(phone.getByRole('radio', 'Classic')).toBeChecked();
  });

  test('reverts the overlay to Classic with the app closed', async ({ phone }) => {
    const captureKey = () => phone.getKey('power').screenshot();
    await phone.simulator.restartProcess();
    await phone.simulator.setForegroundApp(NOTES);
    const neonImage = await captureKey();

    await phone.simulator.advanceTime(DAY_MS);
    const lapsedImage = await captureKey();

    await phone.installWithOverlay({ posY: 1000, styleId: 'classic' });
    expect([lapsedImage.equals(neonImage), lapsedImage.equals(await captureKey())]).toEqual([
      false,
      true,
    ]);
  });
});

test('6. a night schedule lowers the volume and restores it', async ({ phone }) => {
  await phone.install();
  await phone.simulator.setSystemVolume('media', 21);
  await phone.openTile('schedules');
  await phone.pressButton('Add schedule');
  await phone.getByRole('textbox', 'Name').fill('Night');
  await phone.pressButton('Save');

  await phone.simulator.setTime('2027-01-11T22:00:00');
  expect(await phone.getMediaIndex()).toBe(6);

  await phone.simulator.advanceTime(9 * HOUR_MS);
  expect(await phone.getMediaIndex()).toBe(21);
});

test('7. a headphones schedule mutes until they are disconnected', async ({ phone }) => {
  await phone.install({ records: { schedules: [buildHeadphonesSchedule()] } });

  await phone.simulator.setHeadphonesConnected(true);
  expect(await phone.getMediaIndex()).toBe(0);

  await phone.simulator.setHeadphonesConnected(false);
  expect(await phone.getMediaIndex()).toBe(15);
});

test.describe('8. a child limit of 50% with the PIN 1234', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.install({ records: { ...PREMIUM, overlayConfig: { enabled: true, posY: 100 } } });
    await phone.simulator.setSystemVolume('media', 13);
    await phone.openTile('hearing');
    await phone.getByRole('switch', 'Child limit').click();
    await phone.enterPin('12341234');
    await expect(phone.page.getByRole('dialog')).toBeHidden();
  });

  test('stops the volume with a message', async ({ phone, page }) => {
    await phone.getKey('volUp').click({ clickCount: 5, delay: 20 });
    await expect(page.getByTestId('overlay-message')).toContainText('50%');
    expect(await phone.getMediaIndex()).toBe(15);
  });

  test('is turned off only with the PIN', async ({ phone }) => {
    await phone.getByRole('switch', 'Child limit').click();
    await phone.enterPin('0000');
    expect((await phone.simulator.getRecord('hearingSettings')).childLimitOn).toBe(true);

    await phone.enterPin('1234');
    await expect(phone.getByRole('switch', 'Child limit')).not.toBeChecked();
  });
});

test('9. a hide rule hides the overlay inside its app only', async ({ phone }) => {
  await phone.install({ records: { overlayConfig: { enabled: true, posY: 1000 } } });
  await phone.openTile('smart');
  await phone.getRow('Notes').click();
  await phone.getByRole('switch', 'Hide buttons').click();
  await phone.pressButton('Save');

  await phone.simulator.setForegroundApp(NOTES);
  await expect(phone.getKey('volUp')).toBeHidden();

  await phone.simulator.setForegroundApp(LAUNCHER);
  await expect(phone.getKey('volUp')).toBeVisible();
});

test('10. a fourth app rule opens the Paywall', async ({ phone }) => {
  const appRules = [NOTES, GAME, VIDEO].map((packageName) =>
    buildAppRule({ packageName, hide: true }),
  );
  await phone.install({ records: { appRules } });
  await phone.openTile('smart');
  await phone.getRow('Maps').click();
  await expect(phone.getByRole('heading', 'Azrar Premium')).toBeVisible();
});

test('11. Arabic mirrors the app without a restart', async ({ phone }) => {
  await phone.install();
  await phone.openTile('settings');
  await phone.getByRole('radio', 'العربية').click();
  await phone.getByRole('tab', 'الرئيسية').click();

  const getX = async (locator) => (await phone.getSettledCenter(locator)).x;
  expect(await getX(phone.getRow('المحرّر'))).toBeGreaterThan(await getX(phone.getRow('الإيماءات')));
  expect(await getX(phone.getByRole('tab', 'الرئيسية'))).toBeGreaterThan(
    await getX(phone.getByRole('tab', 'الإعدادات')),
  );
});

for (const [language, swipeDistance] of [
  ['en', -120],
  ['ar', 120],
]) {
  test.describe(language, () => {
    test.use({ language });

    test('12. a swipe deletes a schedule after confirmation', async ({ phone, page }) => {
      await phone.install({ records: { schedules: [buildSchedule()] } });
      await phone.openTile('schedules');

      await phone.drag(phone.getRow('Night'), { x: swipeDistance });
      await phone.pressButton(phone.t('common.delete'));
      await page
        .getByRole('dialog')
        .getByRole('button', { name: phone.t('common.delete') })
        .click();

      await expect(phone.getText(phone.t('schedules.emptyTitle'))).toBeVisible();
    });
  });
}
