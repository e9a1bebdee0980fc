import type { Page } from '@playwright/test';
import {
  recordsOf,
  sampleHistory
} from '@shooting/domain/sample/sample-history';
import { expect, test } from '../support/fixtures';
import { chooseFromMenu, tapKeys } from '../support/session-form';

function storedRows(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const answer = <T>(request: IDBRequest<T>) =>
      new Promise<T>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const [{ name = '' }] = await indexedDB.databases();
    const database = await answer(indexedDB.open(name));
    const rows = await answer(
      database.transaction('values').objectStore('values').count()
    );

    database.close();

    return rows;
  });
}

test('a long history folds into one row, and later changes survive a reload', async ({
  page,
  shooter
}) => {
  const history = sampleHistory({ sessions: 300 });
  const [kept, deleted] = history.sessions;
  const total = page.getByTestId('session-total');

  await shooter.seed(recordsOf({ ...history, settings: [] }));
  await shooter.open(page, `sessions/${kept.id}`);

  const keptTotal = await total.innerText();

  await expect.poll(() => storedRows(page)).toBeLessThan(20);
  // From here on, only the browser's own store can supply a session.
  await page.route('**/sync', route => route.abort());

  await page.goto(`/app/sessions/${deleted.id}`);
  await chooseFromMenu(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.goto('/app/sessions/new');
  await tapKeys(page, [10, 9]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(total).toHaveText(/19/);

  await page.reload();
  await expect(total).toHaveText(/19/);
  await page.goto(`/app/sessions/${kept.id}`);
  await expect(total).toHaveText(keptTotal);
  await page.goto('/app/sessions');
  await expect(page.getByText('300 sessions')).toBeVisible();
  await page.goto(`/app/sessions/${deleted.id}`);
  await expect(page.getByText('Session not found')).toBeVisible();
});
