import type { Page } from '@playwright/test';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import { expect, test } from '../support/fixtures';
import { chooseFromMenu, tapKeys } from '../support/session-form';
import type { Shooter } from '../support/shooter';

type Release = '0.1' | '0.2';

const NOTES = 'A private remark';
const OVERWRITTEN = 'An earlier value';

/** Gives the store's rows as JSON, after laying them out as an earlier release did if asked. */
function readRows(page: Page, asRelease?: Release): Promise<string[]> {
  return page.evaluate(
    async ({ release, overwritten }) => {
      const answer = <T>(request: IDBRequest<T>) =>
        new Promise<T>(resolve => {
          request.onsuccess = () => resolve(request.result);
        });
      const [{ name = '' }] = await indexedDB.databases();
      const database = await answer(indexedDB.open(name));
      const transaction = database.transaction('values', 'readwrite');
      const store = transaction.objectStore('values');

      if (release) {
        const entries: [string, string][] = (
          await answer(store.getAll())
        ).flat();
        const earlier = entries.map(([key]) => [key, overwritten]);
        const log = [
          [...earlier, ['l/removed', overwritten]],
          [...entries, ['l/removed', null]]
        ];

        store.clear();

        if (release === '0.1') {
          entries.forEach(([key, value]) => store.put(value, key));
        } else {
          log.forEach((write, at) => store.put(write, [database.version, at]));
        }
      }

      const rows = await answer(store.getAll());

      await new Promise(resolve => (transaction.oncomplete = resolve));
      database.close();

      return rows.map(row => JSON.stringify(row));
    },
    { release: asRelease, overwritten: OVERWRITTEN }
  );
}

const holds = async (page: Page, text: string) =>
  (await readRows(page)).some(row => row.includes(text));

/** Gives the sessions, oldest first. From then on, only the browser's own store can supply one. */
async function storeHistory(page: Page, shooter: Shooter) {
  const history = sampleHistory({ sessions: 600 });

  history.sessions[1].notes = NOTES;
  await shooter.seed(listSampleRecords({ ...history, settings: [] }));
  await shooter.open(page, 'sessions');
  await expect(page.getByText('600 sessions')).toBeVisible();
  await expect.poll(() => holds(page, '-pages/')).toBe(true);
  await page.route('**/sync', route => route.abort());

  return history.sessions;
}

for (const release of ['0.1', '0.2'] as const) {
  test(`a store of release ${release} opens whole, keeps no earlier value and takes changes`, async ({
    page,
    shooter
  }) => {
    const [kept, deleted] = await storeHistory(page, shooter);
    const total = page.getByTestId('session-total');

    await page.goto(`/app/sessions/${kept.id}`);

    const keptTotal = await total.innerText();

    await page.goto('/health');
    await readRows(page, release);

    await page.goto(`/app/sessions/${deleted.id}`);
    await chooseFromMenu(page, 'Delete');
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
    expect((await readRows(page)).length).toBeLessThan(40);
    expect(await holds(page, OVERWRITTEN)).toBe(false);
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
}

test('a session deleted for good is gone from the store', async ({
  page,
  shooter
}) => {
  const [, { id, capture }] = await storeHistory(page, shooter);
  const findTraces = () =>
    Promise.all([NOTES, capture.shots].map(text => holds(page, text)));

  expect(await findTraces()).toEqual([true, true]);
  await page.goto(`/app/sessions/${id}`);
  await chooseFromMenu(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.goto('/app/sessions/deleted');
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No deleted sessions')).toBeVisible();
  expect(await findTraces()).toEqual([false, false]);
});

test('Home shows the same at each start, with a draft too, and then syncs', async ({
  page,
  shooter
}) => {
  const level = page.getByTestId('level');

  await storeHistory(page, shooter);
  await page.getByRole('tab', { name: 'Home' }).click();

  const figures = await level.locator('..').innerText();
  const expectHomeToStart = () =>
    Promise.all([
      page.waitForRequest('**/sync'),
      page.goto('/app/home').then(() =>
        expect(level.locator('..')).toHaveText(figures, {
          useInnerText: true
        })
      )
    ]);

  await expectHomeToStart();
  await page.getByRole('button', { name: 'New session' }).click();
  await tapKeys(page, [10]);
  await expect.poll(() => holds(page, 'session-draft.new')).toBe(true);
  await expectHomeToStart();
  await expect(page.getByText(/is not saved yet/)).toBeVisible();
});

test('Home shows while the sessions are still being read', async ({
  page,
  shooter
}) => {
  await storeHistory(page, shooter);
  await page.addInitScript(() => {
    const { getAll } = IDBObjectStore.prototype;

    Object.assign(IDBObjectStore.prototype, {
      getAll(range: IDBKeyRange) {
        return range.lower?.[0] === 'bulk'
          ? new Promise(() => undefined)
          : getAll.call(this, range);
      }
    });
  });
  await page.goto('/app/home');
  await expect(page.getByTestId('level')).toBeVisible();
  await expect(page.getByText('Top recommendation')).toBeVisible();
});

test('a second tab takes the store over with the first one’s unsent work', async ({
  page,
  shooter
}) => {
  await storeHistory(page, shooter);
  await page.context().route('**/sync', route => route.abort());
  await page.goto('/app/sessions/new');
  await tapKeys(page, [10, 9]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('session-total')).toHaveText(/19/);

  const second = await page.context().newPage();

  await second.goto('/app/sessions');
  await expect(second.getByText('601 sessions')).toBeVisible();
  await expect(page.getByTestId('session-total')).toBeHidden();
  await page.goto('/app/sessions');
  await expect(page.getByText('601 sessions')).toBeVisible();
});
