import { expect, type Page } from '@playwright/test';
import type { Texts } from './app-texts';
import type { Stop } from './tour-stops';

export type Inspect = (page: Page, screen: string) => Promise<void>;

/** Waits for spinners to go, and for sheets and lists to stop moving. */
async function settle(page: Page): Promise<void> {
  await expect(
    page.locator('[role="progressbar"]:not([aria-valuenow]):visible')
  ).toHaveCount(0);
  await page.evaluate(
    () =>
      new Promise<void>(resolve => {
        const QUIET_MS = 200;
        let quiet = setTimeout(resolve, QUIET_MS);

        // A running timer never rests.
        setTimeout(resolve, 10 * QUIET_MS);
        new MutationObserver(() => {
          clearTimeout(quiet);
          quiet = setTimeout(resolve, QUIET_MS);
        }).observe(document, {
          subtree: true,
          childList: true,
          attributes: true
        });
      })
  );
}

/** Goes from stop to stop as the browser's history would, without loading the app again. */
export async function tour(
  page: Page,
  stops: readonly Stop[],
  texts: Texts,
  inspect: Inspect
): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();

  for (const [address, ...presses] of stops) {
    await page.evaluate(path => {
      history.replaceState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${address}`);
    await settle(page);
    expect(page.url()).toContain(`/app/${address}`);
    await expect(page.getByText(texts.common.failure.screenTitle)).toBeHidden();

    if (presses.length === 0) {
      await inspect(page, address);
    }

    for (const name of presses) {
      await page
        .getByRole('button', { name })
        .or(page.getByRole('tab', { name }))
        .or(page.getByRole('radio', { name }))
        .first()
        .click();
      await settle(page);
      await inspect(page, `${address} → ${name}`);
    }

    await page.keyboard.press('Escape');
  }
}
