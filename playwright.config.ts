import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/findChromium';

const PORT = 8099;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 10_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `serve dev/dist --listen tcp://127.0.0.1:${PORT} --no-clipboard --no-request-logging --no-compression`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
