import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { sumShots } from '@shooting/domain/scoring/totals';
import {
  fireSpiral,
  writeMeytonXml,
  writeShotMarkerCsv
} from '@shooting/testing/files/maker-files';
import { writeMeytonPdf } from '@shooting/testing/files/score-card-pdf';
import {
  RAPID,
  shotRows,
  SIGHTERS
} from '@shooting/testing/files/siusdata-text';
import { writeWorkbook } from '@shooting/testing/files/workbook';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/offline';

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
const HITS = fireSpiral(40);

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function chooseFiles(
  page: Page,
  files: Record<string, string | Uint8Array>
) {
  const chooser = page.waitForEvent('filechooser');

  await press(page, 'Choose files');
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content)
    }))
  );
}

async function confirm(page: Page, outcome: string) {
  await press(page, 'Import');
  await expect(page.getByTestId('import-outcome')).toContainText(outcome, {
    timeout: 30_000
  });
}

test('a match comes offline from its two files, once, and a bad file blocks no other', async ({
  page,
  context,
  shooter
}) => {
  await shooter.open(page);
  await press(page, 'Import past results');
  await page.getByText('What you can bring in').waitFor();
  await goOffline(page);

  await chooseFiles(page, {
    '20250310.csv': PRECISION,
    'members.csv': 'name,club\nA,B'
  });
  await expect(page.getByRole('alert')).toContainText(
    'This kind of file is not known'
  );
  await page.getByRole('checkbox', { name: /Start number 7/ }).click();
  await press(page, 'Continue');
  await press(page, 'Back');
  await press(page, 'Continue');
  await confirm(page, '1 session');

  for (const outcome of ['1 session updated', 'Nothing new']) {
    await press(page, 'Import more');
    await chooseFiles(page, { '20250311.csv': DUEL });
    await expect(page.getByText('Your last number')).toBeVisible();
    await confirm(page, outcome);
  }

  await context.setOffline(false);
  await expect
    .poll(() => shooter.call('GET', '/sessions'))
    .toMatchObject({ items: [{ total: 570, source: 'scoreboard' }] });
});

test('a corrected row is not added again unasked', async ({
  page,
  shooter
}) => {
  const start =
    'Fecha;Modalidad;Total;Lugar\n04/05/2019;Standard;519;\n11/05/2019;Standard;';

  await shooter.open(page, 'sessions/import');
  await chooseFiles(page, { 'tiradas.csv': `${start}528;Madrid` });
  await confirm(page, '2 sessions');
  await press(page, 'Import more');
  await chooseFiles(page, { 'tiradas.csv': `${start}538;Logroño` });
  await press(page, 'Import');

  const question = page.getByText('Add the changed row as new?');

  await expect(question).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(question).toBeHidden();
  await page.getByRole('checkbox', { name: /Added beside 528/ }).click();
  await confirm(page, '1 session updated');
  await expect
    .poll(() => shooter.call('GET', '/sessions'))
    .toMatchObject({
      items: [{ total: 519 }, { total: 538, venue: 'Logroño' }]
    });
});

test('a workbook of 1,000 rows goes in with five taps, merges with a PDF card, and is undone after a restart', async ({
  page,
  shooter
}) => {
  const total = sumShots(HITS, 'whole');
  const rows = Array.from({ length: 999 }, (_, at) => [
    new Date(Date.UTC(2018, 0, 1 + 2 * at)),
    at % 2 ? 'Pistola Standard' : 'Liga social',
    500 + (at % 60)
  ]);

  await shooter.open(page);
  await press(page, 'Import past results');
  await chooseFiles(page, {
    'tiradas.xlsx': writeWorkbook({
      Tiradas: [
        ['Fecha', 'Modalidad', 'Puntos'],
        ...rows,
        [new Date('2026-03-10'), 'LP 40', total]
      ]
    })
  });
  await press(page, /^“Liga social”/);
  await page
    .getByRole('radio', { name: '10m Air Pistol', exact: true })
    .click();
  await expect(page.getByTestId('rows-to-import')).toHaveText('1,000');
  await confirm(page, '1,000 sessions');

  await press(page, 'Import more');
  await chooseFiles(page, { 'card.pdf': await writeMeytonPdf(HITS) });
  await confirm(page, '1 session');
  await press(page, 'Merge 1 session');
  await page.getByText('1 session merged').waitFor();
  await expect(page.getByTestId('celebration')).toHaveCount(0);

  await page.reload();
  await page
    .getByTestId('past-import')
    .filter({ hasText: '1,000 sessions' })
    .getByRole('button')
    .click();
  await press(page, 'Undo import');
  await page.getByText('Import undone').waitFor({ timeout: 30_000 });
  await page.goto('/app/sessions');
  await expect(page.getByTestId('session-row')).toHaveText([
    new RegExp(String(total))
  ]);
});

test('a card in no known discipline gets one that is made on the spot', async ({
  page,
  shooter
}) => {
  await shooter.open(page, 'sessions/import');
  await chooseFiles(page, {
    'strings.csv': writeShotMarkerCsv(HITS),
    'lane.xml': writeMeytonXml(HITS)
  });
  await press(page, /^Discipline/);
  await page.getByRole('radio', { name: 'New discipline…' }).click();
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('600 yards');
  await press(page, 'Save');
  await confirm(page, '2 sessions');
  await expect(
    page.getByTestId('session-row').filter({ hasText: '600 yards' })
  ).toBeVisible();
});

test('a real card of each format comes in with its total', async ({
  page,
  shooter
}) => {
  const folder = process.env.REAL_DATA_DIR ?? '';

  test.skip(!folder, 'REAL_DATA_DIR is not set');
  await shooter.open(page, 'sessions/import');

  for (const [file, total, ...steps] of [
    ['meyton-xml/000093_466_5d17dc05.xml', '328'],
    ['disag-xml/disag-export-example.xml', '284', 'pick'],
    ['megalink-pdf/card-2.pdf', '632.5', 'pick'],
    ['sius-pdf/card-1.pdf', '81.5'],
    ['sius-report/air-rifle.csv', '841.1'],
    ['sius-csv/20251008.csv', '78.4', 'pick'],
    ['shotmarker-csv/2026-two-shooters.csv', '142', 'pick', 'discipline'],
    ['targetscan-csv/TargetScan Data 551.csv', '551', 'discipline', 'date']
  ] as [string, string, ...string[]][]) {
    await chooseFiles(page, {
      file: readFileSync(join(folder, 'scoreboards', file))
    });

    if (steps.includes('pick')) {
      const repick = page.getByRole('button', { name: 'Change', exact: true });

      // A name that an earlier file had skips the picker.
      await repick.or(page.getByText('Pick your cards')).waitFor();

      if (await repick.isVisible()) {
        await repick.click();
      }

      await press(page, 'All');
      await press(page, 'None');
      await page.getByRole('checkbox').filter({ hasText: total }).click();
      await press(page, 'Continue');
    }

    if (steps.includes('discipline')) {
      await press(page, /^Discipline/);
      await page
        .getByRole('radio', { name: '10m Air Pistol', exact: true })
        .click();
    }

    if (steps.includes('date')) {
      await press(page, /^Date/);
      await page.getByRole('textbox').fill('1/2/2020');
      await page.keyboard.press('Enter');
    }

    await confirm(page, '1 session');
    await expect(page.getByTestId('session-row').last()).toContainText(total);
    await press(page, 'Import more');
  }
});
