import { expect, test } from '../browser';
import { PREMIUM } from '../fixtures';

async function openScreen(phone, tileId, records = PREMIUM) {
  await phone.install({ records });
  await phone.openTile(tileId);
}

test('a preset reaches the device', async ({ phone }) => {
  await openScreen(phone, 'sound');
  await phone.getByRole('radio', 'Bass').click();
  expect((await phone.simulator.getState()).equalizerBands[0]).toBe(7);
});

test('moving a fader selects Custom', async ({ phone }) => {
  await openScreen(phone, 'sound');
  await phone.drag(phone.getByRole('slider', '910 Hz'), { y: -120 });
  expect(await phone.simulator.getRecord('soundSettings')).toMatchObject({
    bands: [0, 0, 15, 0, 0],
    preset: 'custom',
  });
});

test('Reset releases both effects', async ({ phone }) => {
  await openScreen(phone, 'sound', {
    ...PREMIUM,
    soundSettings: { boostPct: 150, bands: [5, 0, 0, 0, 0] },
  });
  await phone.pressButton('Reset');
  expect(await phone.simulator.getState()).toMatchObject({ boostPct: 100, equalizerBands: [] });
});

test('a refused boost disables its slider at 100%', async ({ phone }) => {
  await openScreen(phone, 'sound');
  await phone.simulator.setFaults({ refusesBoost: true });
  await phone.drag(phone.getByRole('slider', 'Boost'), { x: 60 });
  await expect(phone.getByRole('slider', 'Boost')).toBeDisabled();
  await expect(phone.getByRole('slider', 'Boost')).toHaveAttribute('aria-valuenow', '100');
});

test("a free user's touch on the equalizer opens the Paywall", async ({ phone }) => {
  await openScreen(phone, 'sound', {});
  await phone.pressButton('Sound, needs Premium');
  await expect(phone.getByRole('heading', 'Azrar Premium')).toBeVisible();
});

test('the dim slider stops at 80%', async ({ phone }) => {
  await openScreen(phone, 'extras');
  await phone.drag(phone.getByRole('slider', 'Extra dim'), { x: 190 });
  expect((await phone.simulator.getState()).dimPct).toBe(80);
});

test('the proximity switch registers the sensor', async ({ phone }) => {
  await openScreen(phone, 'extras');
  await phone.getByRole('switch', 'Proximity screen-off').click();
  expect((await phone.simulator.getState()).isProximityEnabled).toBe(true);
});

test('Add tile asks Android', async ({ phone }) => {
  await openScreen(phone, 'extras');
  await phone.pressButton('Add tile');
  expect((await phone.simulator.getState()).systemPage).toBe('addTile');
});
