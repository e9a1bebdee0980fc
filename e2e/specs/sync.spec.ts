import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/offline';
import { expectAccessible } from '../support/screen-checks';
import { chooseFromMenu, tapKeys } from '../support/session-form';
import type { Shooter } from '../support/shooter';

const OFFLINE = 'Offline – will sync later';

async function liveTotals(shooter: Shooter): Promise<number[]> {
  const { items } = await shooter.call<{
    items: { total: number; deletedAt?: string | null }[];
  }>('GET', '/sessions');

  return items.filter(item => !item.deletedAt).map(item => item.total);
}

const shown = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).first();

test('acceptance check 11: a session made offline is saved, then synced once back online', async ({
  page,
  context,
  shooter
}) => {
  await shooter.open(page, 'home');
  await expect(page.getByTestId('level')).toBeVisible();
  await goOffline(page);

  await page.getByRole('button', { name: 'New session' }).first().click();
  await tapKeys(page, ['X', 10, 9, 9, 8]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('session-total')).toHaveText(/46/);
  await expect(shown(page, OFFLINE)).toBeVisible();
  expect(await liveTotals(shooter)).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => liveTotals(shooter)).toEqual([46]);
  await expect(shown(page, OFFLINE)).toBeHidden();
});

test('the server’s copy wins a conflict, and the user can restore their own', async ({
  page,
  context,
  shooter
}) => {
  const id = randomUUID();
  const { rev } = await shooter.call<{ rev: number }>('POST', '/sessions', {
    id,
    disciplineCode: '10m-air-pistol',
    date: '2026-06-01T10:00:00Z',
    source: 'manual',
    shots: [{ seriesNo: 1, index: 1, value: 9 }]
  });

  await shooter.open(page, `sessions/${id}`);
  await expect(page.getByTestId('session-total')).toHaveText(/9/);
  await goOffline(page);
  await shooter.call('PATCH', `/sessions/${id}?baseRev=${rev}`, {
    notes: 'From the tablet'
  });
  await chooseFromMenu(page, 'Delete');
  await expect(shown(page, OFFLINE)).toBeVisible();

  await context.setOffline(false);
  await expect(
    shown(page, 'Another device changed a record first')
  ).toBeVisible();
  expect(await liveTotals(shooter)).toEqual([9]);

  await page
    .getByRole('button', { name: 'Review' })
    .filter({ visible: true })
    .first()
    .click();
  await expect(shown(page, 'From the tablet')).toBeVisible();
  await expectAccessible(page, 'a conflict');
  await page
    .getByRole('button', { name: 'Restore my version' })
    .first()
    .click();
  await expect.poll(() => liveTotals(shooter)).toEqual([]);
});

test('a double tap restores one deleted session, and the other is deleted for good', async ({
  page,
  shooter
}) => {
  for (const value of [8, 9]) {
    const id = randomUUID();
    const { rev } = await shooter.call<{ rev: number }>('POST', '/sessions', {
      id,
      disciplineCode: '10m-air-pistol',
      date: `2026-06-0${value}T10:00:00Z`,
      source: 'manual',
      shots: [{ seriesNo: 1, index: 1, value }]
    });

    await shooter.call('DELETE', `/sessions/${id}?baseRev=${rev}`);
  }

  await shooter.open(page, 'sessions/deleted');
  await expect(page.getByText('30 days left')).toHaveCount(2);
  await expectAccessible(page, 'deleted sessions');
  // Slow enough for the next row to move under the pointer.
  await page
    .getByRole('button', { name: 'Restore' })
    .first()
    .dblclick({ delay: 100 });
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();

  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No deleted sessions')).toBeVisible();
  await expect.poll(() => liveTotals(shooter)).toEqual([9]);
});

test('a message is swiped away before its time is up', async ({
  page,
  shooter
}) => {
  await shooter.open(page);
  await page.getByRole('button', { name: 'Sync', exact: true }).click();

  const snackbar = page.getByTestId('snackbar');

  await snackbar.hover();

  const { x = 0, y = 0 } = (await snackbar.boundingBox()) ?? {};

  await page.mouse.move(x + 100, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 90, { steps: 5 });
  await page.mouse.up();
  await expect(snackbar).toBeHidden({ timeout: 2000 });
});
