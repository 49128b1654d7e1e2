import { expect, test } from '../browser';

const NEW_USER = {
  permissions: { overlay: false, accessibility: false, notifications: false },
  records: { appSettings: { onboarded: false } },
};

test.beforeEach(async ({ phone }) => {
  await phone.install(NEW_USER);
  await phone.pressButton('Continue');
});

test('a new user grants the permissions and switches the buttons on', async ({ phone }) => {
  await phone.pressButton('Grant: Display over other apps');
  await phone.pressButton('Allow');
  await phone.pressButton('Grant: Accessibility service');
  await phone.pressButton('Agree');
  await phone.pressButton('Allow');
  await phone.pressButton('Grant: Notifications');
  await phone.pressButton('Allow');
  await phone.pressButton('Continue');
  await phone.pressButton('Get started');
  await phone.getByRole('switch', 'Floating buttons').click();

  await expect(phone.getKey('volUp')).toBeVisible();
});

test('returning without a grant keeps the status and explains restricted settings', async ({
  phone,
}) => {
  await phone.pressButton('Grant: Display over other apps');
  await phone.pressButton('Return');
  await expect(phone.getByRole('group', 'Display over other apps')).toContainText(
    /Not granted.*Allow restricted settings/,
  );
});

test('the accessibility settings do not open before Agree', async ({ phone }) => {
  await phone.pressButton('Grant: Accessibility service');
  await phone.pressButton('Not now');
  expect((await phone.simulator.getState()).systemPage).toBeNull();
});

test('Skip leads to Home, with a banner for each missing permission', async ({ phone, page }) => {
  await phone.pressButton('Skip');
  await phone.pressButton('Get started');
  await expect(page.getByRole('button', { name: /Grant$/ })).toHaveCount(3);
});
