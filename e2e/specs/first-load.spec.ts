import { expect, test } from '../support/fixtures';

const MAX_SIGN_IN_BYTES = 800_000;
/** Exceeded when two lazy modules import the same large library; see docs/architecture.md. */
const MAX_SHARED_CHUNK_BYTES = 850_000;

test('Sign-in takes under 800 KB, Home waits for no other screen, and each failed download can be retried', async ({
  page,
  shooter
}) => {
  const retry = page.getByRole('button', { name: 'Try again' }).first();
  let blocked: RegExp | undefined = /\/index-/;

  await page.route('**/app/**', route =>
    blocked?.test(route.request().url()) ? route.abort() : route.continue()
  );
  await page.goto('/app/sign-in');
  await expect(
    page.getByText('The app could not be downloaded.')
  ).toBeVisible();

  blocked = /\/web\/(?!index-|__expo)|\.wasm/;
  await retry.click();
  // A click waits for the splash to go, and so for the fonts.
  await page.getByLabel('E-mail').click();
  await page.getByLabel('E-mail').fill(shooter.email);
  await page.getByLabel('Password', { exact: true }).fill(shooter.password);

  const bytes = await page.evaluate(() =>
    performance
      .getEntries()
      .filter(entry => entry instanceof PerformanceResourceTiming)
      .reduce((sum, { transferSize }) => sum + transferSize, 0)
  );

  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(MAX_SIGN_IN_BYTES);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText(/^Part of the app could not/)).toBeVisible();

  blocked = /(?<!home)-screen-|\.wasm/;
  await retry.click();
  await expect(page.getByTestId('level')).toBeVisible();

  const sharedChunk = await page.request.head(
    (await page.locator('meta[name="shared-chunk"]').getAttribute('content')) ??
      ''
  );

  expect(Number(sharedChunk.headers()['content-length'])).toBeLessThan(
    MAX_SHARED_CHUNK_BYTES
  );
  await page.getByRole('button', { name: 'New session' }).first().click();
  await expect(retry).toBeVisible();

  blocked = /\.wasm/;
  await retry.click();
  await page.getByRole('button', { name: 'Place shots on the target' }).click();
  await expect(page.getByText(/^Part of the app could not/)).toBeVisible();

  blocked = undefined;
  await retry.click();
  await expect(page.locator('canvas')).toBeVisible();
});
