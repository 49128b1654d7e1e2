import { test as base, expect } from '@playwright/test';

import { createI18n } from '../src/i18n';
import { buildOptions, NOTES } from './fixtures';
import { enlargeText } from './layoutAudit';

export { expect };

function getCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drives the phone page as a user, and its simulator as the device. */
export function createPhoneDriver(page, language) {
  const t = createI18n().getFixedT(language);
  const simulator = new Proxy(
    {},
    {
      get:
        (_, method) =>
        (...args) =>
          page.evaluate(([name, values]) => globalThis.simulator[name](...values), [method, args]),
    },
  );
  const getByRole = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();

  const driver = {
    page,
    simulator,
    language,
    t,
    getByRole,
    getKey: (target) => page.getByTestId(`overlay-button-${target}`),
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    /** Matches a row or tile, whose name also holds its value. */
    getRow: (text) =>
      page
        .getByRole('button')
        .filter({ has: page.getByText(text, { exact: true }) })
        .last(),
    getMediaIndex: async () => (await simulator.getState()).volume.media.index,
    pressButton: (name) => getByRole('button', name).click(),
    openTile: (id) => driver.getRow(t(`home.tiles.${id}`)).click(),

    async install({ records = {}, ...options } = {}) {
      const appSettings = { language, ...records.appSettings };
      await simulator.resetState(
        buildOptions({ ...options, records: { ...records, appSettings } }),
      );
      await page.getByRole('heading').first().waitFor();
    },
    /** Installs with the overlay on, and opens another app. */
    async installWithOverlay(overlayConfig = {}, { records = {}, ...options } = {}) {
      await driver.install({
        ...options,
        records: { ...records, overlayConfig: { enabled: true, ...overlayConfig } },
      });
      await simulator.setForegroundApp(NOTES);
      await driver.getKey(overlayConfig.mode === 'bubble' ? 'bubble' : 'power').waitFor();
    },
    /** Returns the box of `locator` once it has stopped moving. */
    async getSettledBox(locator) {
      let box = null;
      await expect
        .poll(
          async () => {
            const previousBox = box;
            box = await locator.boundingBox();
            return box !== null && JSON.stringify(box) === JSON.stringify(previousBox);
          },
          { intervals: [250] },
        )
        .toBe(true);
      return box;
    },
    /** `position` is a pair of ratios of the box. The default is its center. */
    async pressDown(locator, position = { x: 0.5, y: 0.5 }) {
      await locator.scrollIntoViewIfNeeded();
      const box = await driver.getSettledBox(locator);
      const point = { x: box.x + box.width * position.x, y: box.y + box.height * position.y };
      await page.mouse.move(point.x, point.y);
      await page.mouse.down();
      return point;
    },
    /** Rests before the release, so that the drag is not a fling. */
    async drag(locator, { x = 0, y = 0 }, position) {
      const start = await driver.pressDown(locator, position);
      await page.mouse.move(start.x + x, start.y + y, { steps: 10 });
      await page.waitForTimeout(150);
      await page.mouse.up();
    },
    async getSettledCenter(locator) {
      return getCenter(await driver.getSettledBox(locator));
    },
    async enlargeText(fontScale) {
      await simulator.setFontScale(fontScale);
      await page.evaluate(enlargeText, fontScale);
      await page.waitForTimeout(100);
    },
    async enterPin(pin) {
      for (const digit of pin) await driver.pressButton(digit);
    },
  };
  return driver;
}

export const test = base.extend({
  language: ['en', { option: true }],
  phone: async ({ page, language }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await page.goto('/?view=phone');
    await page.waitForFunction(() => globalThis.simulator);
    await provide(createPhoneDriver(page, language));
    expect(errors).toEqual([]);
  },
});
