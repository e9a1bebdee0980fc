import type { Page } from '@playwright/test';
import {
  RAPID,
  rowText,
  shotRows,
  SIGHTERS
} from '../../packages/domain/tests/support/range-file-text';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/offline';
import { chooseFromMenu } from '../support/session-form';

const NEIGHBOUR = { startNumber: 2, lane: 1 };
const PRECISION = [
  ...shotRows(5, SIGHTERS),
  ...shotRows(30),
  ...shotRows(30, NEIGHBOUR)
].join('\r\n');
const DUEL = [
  ...shotRows(30, RAPID),
  ...shotRows(30, { ...RAPID, ...NEIGHBOUR })
].join('\r\n');

async function chooseFile(page: Page, name: string, text: string) {
  const chooser = page.waitForEvent('filechooser');

  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('a match is imported offline from its two files, once', async ({
  page,
  context,
  shooter
}) => {
  const button = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });

  async function openCard(name: string, text: string) {
    await button(/^Import/).click();
    await chooseFile(page, name, text);
    await button(/Start number 7/).click();
  }

  await shooter.open(page, 'sessions');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await goOffline(page);

  await openCard('20250310.csv', PRECISION);
  await expect(button('Date: 10 Mar 2025')).toBeVisible();
  await expect(button('Discipline: 25m Pistol')).toBeVisible();

  await test.step('going back returns to the cards', async () => {
    await button('Back').click();
    await button(/Start number 7/).click();
  });

  await button('Import').click();
  await expect(page.getByTestId('session-total')).toHaveText('270');
  await button('Back').click();

  await openCard('20250311.csv', DUEL);
  await expect(page.getByText('Your last number')).toBeVisible();
  await expect(page.getByRole('switch', { name: /Join/ })).toBeChecked();
  await button('Import').click();
  await expect(page.getByTestId('session-total')).toHaveText('570');
  await button('Back').click();

  await openCard('renamed.csv', DUEL.replaceAll('.', ','));
  await button('Import').click();
  await expect(page.getByText('Already imported')).toBeVisible();

  await chooseFromMenu(page, 'Delete');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await button('Dismiss').click();
  await openCard('20250310.csv', PRECISION);
  await expect(page.getByText('It stays deleted unless')).toBeVisible();
  await button('Restore').click();
  await expect(page.getByTestId('session-total')).toHaveText('570');

  await context.setOffline(false);
  await expect
    .poll(() => shooter.call('GET', '/sessions'))
    .toMatchObject({ items: [{ total: 570, source: 'scoreboard' }] });
});

test('each file that cannot be imported gets a message that names the cause', async ({
  page,
  shooter
}) => {
  await shooter.open(page, 'sessions/import');

  for (const [name, text, message] of [
    ['a.csv', '', 'The file is empty'],
    ['a.csv', 'name,club\nA,B', 'This is not a SIUSDATA range file'],
    ['a.csv', 'x'.repeat(21 * 1024 * 1024), 'larger than 20 MB'],
    ['a_mod.csv', PRECISION, 'This is a corrections file'],
    ['a_stl.csv', '7;Name', 'This is a start list'],
    ['a.csv', PRECISION.slice(0, -40), 'cut off in line 65'],
    ['a.csv', `${DUEL}\n7;9\n${DUEL}`, 'Line 61 has fewer than the 28 values'],
    [
      'a.csv',
      DUEL.replace(/;\d{9};/, ';6E+08;'),
      'rounded the shot time in line 1'
    ],
    ['a.csv', rowText({ primary: '11.5' }), '“11.5” is not a valid score']
  ] as const) {
    await chooseFile(page, name, text);
    await expect(page.getByRole('alert')).toContainText(message);
  }
});
