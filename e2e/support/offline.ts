import type { Page } from '@playwright/test';

/** Cuts the connection once the signed-in page has fetched its other screens. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(
    () => performance.getEntriesByName('screens-loaded').length > 0
  );
  await page.context().setOffline(true);
}

/** Needs `test.use({ serviceWorkers: 'allow' })`. */
export async function waitForOfflineCopy(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
