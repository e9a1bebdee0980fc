import type { Page } from '@playwright/test';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import { expect, test } from '../support/fixtures';
import { chooseFromMenu, tapKeys } from '../support/session-form';

/** Counts the store's rows, after laying them out as release 0.1 did if asked: one for each key. */
function storedRows(page: Page, asFirstRelease = false): Promise<number> {
  return page.evaluate(async isRewritten => {
    const answer = <T>(request: IDBRequest<T>) =>
      new Promise<T>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const [{ name = '' }] = await indexedDB.databases();
    const database = await answer(indexedDB.open(name));
    const transaction = database.transaction('values', 'readwrite');
    const store = transaction.objectStore('values');

    if (isRewritten) {
      const writes: [string, string | null][][] = await answer(store.getAll());

      store.clear();
      writes
        .flat()
        .forEach(([key, value]) =>
          value === null ? store.delete(key) : store.put(value, key)
        );
    }

    const rows = await answer(store.count());

    await new Promise(resolve => (transaction.oncomplete = resolve));
    database.close();

    return rows;
  }, asFirstRelease);
}

test('a store of release 0.1 opens whole, shrinks to a few rows and keeps later changes', async ({
  page,
  shooter
}) => {
  const history = sampleHistory({ sessions: 600 });
  const [kept, deleted] = history.sessions;
  const total = page.getByTestId('session-total');

  await shooter.seed(listSampleRecords({ ...history, settings: [] }));
  await shooter.open(page, 'sessions');
  await expect(page.getByText('600 sessions')).toBeVisible();
  await page.goto(`/app/sessions/${kept.id}`);

  const keptTotal = await total.innerText();

  // From here on, only the browser's own store can supply a session.
  await page.route('**/sync', route => route.abort());
  await page.goto('/health');
  expect(await storedRows(page, true)).toBeGreaterThan(600);

  await page.goto(`/app/sessions/${deleted.id}`);
  await chooseFromMenu(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  expect(await storedRows(page)).toBeLessThan(20);
  await page.goto('/app/sessions/new');
  await tapKeys(page, [10, 9]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(total).toHaveText(/19/);

  await page.reload();
  await expect(total).toHaveText(/19/);
  await page.goto(`/app/sessions/${kept.id}`);
  await expect(total).toHaveText(keptTotal);
  await page.goto('/app/sessions');
  await expect(page.getByText('600 sessions')).toBeVisible();
  await page.goto(`/app/sessions/${deleted.id}`);
  await expect(page.getByText('Session not found')).toBeVisible();
});
