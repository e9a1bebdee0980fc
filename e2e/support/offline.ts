import type { Page } from '@playwright/test';

/** Waits until the signed-in page has fetched its other screens. */
export async function waitForScreens(page: Page): Promise<void> {
  await page.waitForFunction(
    () => performance.getEntriesByName('screens-loaded').length > 0
  );
}

export async function goOffline(page: Page): Promise<void> {
  await waitForScreens(page);
  await page.context().setOffline(true);
}

/** Needs `test.use({ serviceWorkers: 'allow' })`. */
export async function waitForOfflineCopy(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
