import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { cutOffTexts } from './cut-off-text';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Notes each WCAG A or AA rule that axe finds broken, and lets the test go on. */
export async function expectAccessible(
  page: Page,
  screen: string
): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to gather results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_A_AND_AA)
    .analyze();

  expect
    .soft(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`)
      ),
      screen
    )
    .toEqual([]);
}

/** Notes each text that cannot be read whole, and lets the test go on. */
export async function expectTextToFit(
  page: Page,
  screen: string
): Promise<void> {
  // Polled, because a sheet that is still sliding in is partly off the screen.
  await expect
    .configure({ soft: true })
    .poll(() => cutOffTexts(page), { message: screen, timeout: 3000 })
    .toEqual([]);
}
