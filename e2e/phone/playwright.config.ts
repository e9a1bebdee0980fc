import { defineConfig } from '@playwright/test';

/** Only Playwright's test runner is used here. No browser starts. */
export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  projects: [{ name: 'ios' }, { name: 'android' }]
});
