import { defineConfig } from '@playwright/test';
import { findChromium, QUIET_FLAGS } from '../scripts/chromium.mjs';

export default defineConfig({
  testDir: 'specs',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: '50%',
  // Generous, because WebGL runs in software here; a passing test never waits them out.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    // Saving the whole app for each flow would only slow it down.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: QUIET_FLAGS }
  }
});
