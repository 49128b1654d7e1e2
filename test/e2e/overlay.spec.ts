import { expect, test } from '../browser';
import { AZRAR, buildSchedule, PREMIUM } from '../fixtures';

const LANDSCAPE = { width: 844, height: 390 };

test('the buttons follow the finger 1:1', async ({ phone, page }) => {
  await phone.installWithOverlay();
  const start = await phone.pressDown(phone.getKey('volDown'));
  await page.mouse.move(start.x - 140, start.y + 90, { steps: 8 });
  expect(await phone.getSettledCenter(phone.getKey('volDown'))).toEqual({
    x: start.x - 140,
    y: start.y + 90,
  });
});

test('buttons pushed into the edge show 30% of their width', async ({ phone }) => {
  await phone.installWithOverlay();
  await phone.drag(phone.getKey('volDown'), { x: 26 });
  const { x, width } = await phone.getSettledBox(phone.getKey('volDown'));
  expect((390 - x) / width).toBeCloseTo(0.3, 1);
});

test('a tap slides tucked buttons out', async ({ phone, page }) => {
  await phone.installWithOverlay({ tucked: true, hideAfterSec: null });
  const { y } = await phone.getSettledCenter(phone.getKey('power'));
  await page.mouse.click(385, y);
  expect((await phone.getSettledBox(phone.getKey('power'))).x).toBe(338);
});

test('a hold on power opens the power menu', async ({ phone, page }) => {
  await phone.installWithOverlay();
  await phone.pressDown(phone.getKey('power'));
  await phone.simulator.advanceTime(600);
  await page.mouse.up();
  expect((await phone.simulator.getState()).globalActions).toEqual(['powerMenu']);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap raises the volume', async ({ phone }) => {
    await phone.installWithOverlay();
    await phone.getKey('volUp').tap();
    expect(await phone.getMediaIndex()).toBe(16);
  });

  test('a touch that the system cancels moves nothing', async ({ phone, page }) => {
    await phone.installWithOverlay({ tucked: true });
    const box = await phone.getSettledBox(phone.getKey('volUp'));
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });

    await sendTouch('touchStart', [{ x: 385, y: box.y + 20 }]);
    for (const x of [365, 340, 300]) await sendTouch('touchMove', [{ x, y: box.y + 20 }]);
    await expect.poll(async () => (await phone.getKey('volUp').boundingBox()).x).toBeLessThan(300);
    await sendTouch('touchCancel', []);

    expect(await phone.getSettledBox(phone.getKey('volUp'))).toEqual(box);
  });
});

test('the level bar can be dragged', async ({ phone, page }) => {
  await phone.installWithOverlay({ hideAfterSec: null });
  await phone.getKey('volUp').click();
  await phone.drag(page.getByTestId('overlay-level'), { y: 60 });
  expect(await phone.getMediaIndex()).toBe(6);
});

test('the level bar goes after the idle timeout', async ({ phone, page }) => {
  await phone.installWithOverlay({ hideAfterSec: 30 });
  await phone.getKey('volUp').click();
  await page.getByTestId('overlay-level').waitFor();
  await phone.simulator.advanceTime(30_200);
  await expect(page.getByTestId('overlay-level')).toBeHidden();
});

test('Override lets the volume rise during a schedule', async ({ phone }) => {
  await phone.installWithOverlay(
    { hideAfterSec: null },
    { records: { schedules: [buildSchedule({ start: '20:00' })] } },
  );
  await phone.getKey('volUp').click();
  await phone.pressButton('Override');
  await phone.getKey('volUp').click();
  expect(await phone.getMediaIndex()).toBe(7);
});

test('the accessibility message leads to the disclosure, also with no Activity', async ({
  phone,
}) => {
  await phone.installWithOverlay({}, { permissions: { accessibility: false } });
  await phone.simulator.restartProcess();
  await phone.getKey('power').click();
  await phone.pressButton('Enable');
  await expect(phone.getByRole('button', 'Agree')).toBeVisible();
});

test('touches pass through 80% dimming', async ({ phone }) => {
  await phone.installWithOverlay(
    {},
    { records: { ...PREMIUM, extrasSettings: { extraDimPct: 80 } } },
  );
  await phone.getByRole('textbox', 'Note').click();
  expect((await phone.simulator.getState()).keyboardHeight).toBeGreaterThan(0);
});

test.describe('the panel', () => {
  async function openPanel(phone, overlayConfig = {}) {
    await phone.installWithOverlay({ mode: 'bubble', hideAfterSec: null, ...overlayConfig });
    await phone.getKey('bubble').click();
    return phone.page.getByTestId('overlay-panel');
  }

  test('changes a level during the drag', async ({ phone, page }) => {
    await openPanel(phone);
    const start = await phone.pressDown(phone.getByRole('slider', 'Media'));
    await page.mouse.move(start.x + 70, start.y, { steps: 7 });
    await expect.poll(phone.getMediaIndex).toBe(24);
  });

  test('does not jump to a loud level on a tap', async ({ phone }) => {
    await openPanel(phone);
    await phone.getByRole('slider', 'Media').click({ position: { x: 225, y: 30 } });
    expect(await phone.getMediaIndex()).toBe(15);
  });

  test('runs a shortcut', async ({ phone }) => {
    await openPanel(phone);
    await phone.pressButton('Flashlight');
    await expect.poll(async () => (await phone.simulator.getState()).isFlashlightOn).toBe(true);
  });

  test('gives the shortcuts back when a message is closed', async ({ phone }) => {
    await openPanel(phone);
    await phone.pressButton('Vibrate');
    await phone.pressButton('Close');
    await phone.pressButton('Vibrate');
    await expect(phone.getText('The ringer is on')).toBeVisible();
  });

  test('opens the Paywall from a locked bar', async ({ phone }) => {
    await openPanel(phone);
    await phone.pressButton('Boost, needs Premium');
    await expect(phone.getByRole('heading', 'Azrar Premium')).toBeVisible();
  });

  test('closes on an outside touch', async ({ phone, page }) => {
    const panel = await openPanel(phone);
    await panel.waitFor();
    await page.mouse.click(20, 780);
    await expect(panel).toBeHidden();
  });

  for (const [name, viewport] of [
    ['portrait', { width: 320, height: 568 }],
    ['landscape', LANDSCAPE],
  ]) {
    for (const position of [
      { posX: 0, posY: 0 },
      { posX: 500, posY: 500 },
      { posX: 0, posY: 1000, edge: 'left' },
    ]) {
      test(`fits the ${name} display from ${JSON.stringify(position)}`, async ({ phone, page }) => {
        await page.setViewportSize(viewport);
        await expect(await openPanel(phone, position)).toBeInViewport({ ratio: 1 });
      });
    }
  }
});

test('a rotation keeps the buttons on screen', async ({ phone, page }) => {
  await phone.installWithOverlay({ posY: 1000, size: 96, spacing: 40 });
  await page.setViewportSize(LANDSCAPE);
  await expect(phone.getKey('volUp')).toBeInViewport({ ratio: 1 });
  await expect(phone.getKey('power')).toBeInViewport({ ratio: 1 });
});

test('a revoked permission shows its banner on Home', async ({ phone }) => {
  await phone.installWithOverlay();
  await phone.simulator.setPermission('overlay', false);
  await phone.simulator.setForegroundApp(AZRAR);
  await expect(phone.getText('Buttons can’t appear over other apps')).toBeVisible();
});
