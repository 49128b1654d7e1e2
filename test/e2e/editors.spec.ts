import { expect, test } from '../browser';
import { PREMIUM } from '../fixtures';

const getConfig = (phone) => phone.simulator.getRecord('overlayConfig');

test.describe('the edge button editor', () => {
  async function openEditor(phone, overlayConfig = {}) {
    await phone.install({ records: { ...PREMIUM, overlayConfig } });
    await phone.openTile('editor');
  }

  const dragToEnd = (phone, name) => phone.drag(phone.getByRole('slider', name), { x: 190 });

  test('has seven sliders with their ranges', async ({ phone, page }) => {
    await openEditor(phone);
    const ranges = await page
      .getByRole('slider')
      .evaluateAll((sliders) =>
        sliders.map((slider) => `${slider.ariaValueMin}-${slider.ariaValueMax}`),
      );
    expect(ranges).toEqual(['24-96', '0-90', '0-40', '0-50', '80-400', '4-40', '1-31']);
  });

  test('resizes the live buttons on Save', async ({ phone }) => {
    await openEditor(phone, { enabled: true, posY: 1000 });
    await dragToEnd(phone, 'Size');
    await phone.pressButton('Save');
    expect((await phone.getSettledBox(phone.getKey('power'))).width).toBe(96);
  });

  test('stores "never" for the last disappearance time', async ({ phone }) => {
    await openEditor(phone);
    await dragToEnd(phone, 'Disappearance time');
    await phone.pressButton('Save');
    expect((await getConfig(phone)).hideAfterSec).toBeNull();
  });

  test('stores a custom color', async ({ phone }) => {
    await openEditor(phone);
    await phone.getByRole('radio', 'Custom color').click();
    await dragToEnd(phone, 'Hue');
    await phone.pressButton('Save');
    expect((await getConfig(phone)).color).toBe('#ff0000');
  });

  test('does not undo a drag made while it was open', async ({ phone }) => {
    await openEditor(phone, { enabled: true, posY: 1000 });
    await dragToEnd(phone, 'Spacing');
    await phone.drag(phone.getKey('power'), { x: -330 });
    await phone.pressButton('Save');
    expect(await getConfig(phone)).toMatchObject({ spacing: 40, edge: 'left' });
  });

  test('keeps unsaved changes if the user stays', async ({ phone }) => {
    await openEditor(phone);
    await dragToEnd(phone, 'Size');
    await phone.pressButton('Back');
    await phone.pressButton('Keep editing');
    await expect(phone.getText('96 dp')).toBeVisible();
  });

  test('stores nothing if the user discards', async ({ phone }) => {
    await openEditor(phone);
    await dragToEnd(phone, 'Size');
    await phone.pressButton('Back');
    await phone.pressButton('Discard');
    await expect(phone.getRow('Size 48')).toBeVisible();
  });

  test('resets the appearance and the position, but not the style', async ({ phone }) => {
    await openEditor(phone, { size: 80, posY: 0, edge: 'left', styleId: 'forest' });
    await phone.pressButton('Reset');
    await phone.pressButton('Save');
    expect(await getConfig(phone)).toMatchObject({
      size: 48,
      posY: 400,
      edge: null,
      styleId: 'forest',
    });
  });

  test.describe('in Arabic', () => {
    test.use({ language: 'ar' });

    test('has sliders that grow to the left', async ({ phone }) => {
      await openEditor(phone);
      const slider = phone.getByRole('slider', phone.t('editor.size'));
      await phone.drag(slider, { x: -190 });
      await expect(slider).toHaveAttribute('aria-valuenow', '96');
    });
  });
});

test.describe('the panel editor', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.install({
      records: { ...PREMIUM, overlayConfig: { enabled: true, mode: 'bubble', posY: 150 } },
    });
    await phone.openTile('editor');
  });

  async function getSavedBarNames(phone) {
    await phone.pressButton('Save');
    await phone.getKey('bubble').click();
    const bars = phone.page.getByTestId('overlay-panel').getByRole('slider');
    await bars.first().waitFor();
    return bars.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  }

  test('hides a bar', async ({ phone }) => {
    await phone.getByRole('switch', 'Calls').click();
    expect(await getSavedBarNames(phone)).toEqual([
      'Media',
      'Boost',
      'Notifications',
      'Brightness',
      'Dimming',
    ]);
  });

  test('reorders the bars by a drag', async ({ phone, page }) => {
    const start = await phone.pressDown(phone.getByRole('button', 'Reorder Media'));
    for (let distance = 10; distance <= 100; distance += 10) {
      await page.mouse.move(start.x, start.y + distance);
      await page.waitForTimeout(50);
    }
    await page.mouse.up();
    expect((await getSavedBarNames(phone)).slice(0, 3)).toEqual(['Boost', 'Calls', 'Media']);
  });

  test('keeps the last visible bar', async ({ phone }) => {
    for (const name of ['Media', 'Boost', 'Calls', 'Notifications', 'Brightness', 'Dimming']) {
      await phone.getByRole('switch', name).click();
    }
    await phone.pressButton('OK');
    await expect(phone.getByRole('switch', 'Dimming')).toBeChecked();
  });
});

test.describe('the gesture editor', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.install({ records: { overlayConfig: { enabled: true, posY: 1000 } } });
    await phone.openTile('gestures');
    await phone.getRow('Tap').click();
    await phone.getByRole('radio', 'Flashlight').click();
    await expect(phone.page.getByRole('dialog')).toBeHidden();
  });

  test('binds any action to a tap for a free user', async ({ phone }) => {
    await phone.getKey('volUp').click();
    expect((await phone.simulator.getState()).isFlashlightOn).toBe(true);
  });

  test('resets the bindings', async ({ phone, page }) => {
    await phone.pressButton('Reset');
    await page.getByRole('dialog').getByRole('button', { name: 'Reset' }).click();
    await expect(phone.getKey('volUp')).toHaveAccessibleName('Volume up');
  });

  test('opens the action list of a premium gesture after an unlock', async ({ phone }) => {
    await phone.getRow('Double tap').click();
    await phone.pressButton('Start 7-day free trial');
    await phone.pressButton('Continue');
    await expect(phone.getByRole('dialog', 'Double tap')).toBeVisible();
  });
});
