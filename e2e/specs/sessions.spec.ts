import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/offline';
import { chooseFromMenu, tapKeys } from '../support/session-form';
import type { Shooter } from '../support/shooter';

const times = <T>(count: number, key: T) => Array<T>(count).fill(key);

async function postSession(shooter: Shooter, shots: object[]) {
  const id = randomUUID();

  await shooter.call('POST', '/sessions', {
    id,
    disciplineCode: '10m-air-pistol',
    date: '2026-03-10T17:00:00Z',
    source: 'manual',
    shots
  });

  return id;
}

test('acceptance check 2: the total of a match leaves out its warm-up shots, here and on a second device', async ({
  page,
  shooter,
  newDevice
}) => {
  await shooter.open(page, 'sessions/new');
  await tapKeys(page, [...times(10, 'X'), ...times(20, 10)]);

  await test.step('the draft outlives the app', async () => {
    await page.getByRole('tab', { name: 'Gear and details' }).click();
    await page.getByLabel('Warm-up shots').fill('5');
    await page.getByRole('tab', { name: 'Scores' }).click();
    await page.reload();
    await expect(page.getByTestId('running-total')).toHaveText('300');
    await expect(page.getByTestId('entry-series-4')).toBeInViewport();
    await expect(page.getByText(/^Your unsaved entry/)).toBeInViewport();
  });

  await tapKeys(page, [...times(29, 9), 0]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('session-total')).toHaveText('561');
  await expect(page.getByText('60 shots · 5 warm-up shots')).toBeVisible();
  await expect(page.getByTestId('zone-10')).toHaveText('102033.3%50.0%');
  await expect(page.getByText('Not synced yet')).toHaveCount(0);

  await page.reload();
  await expect(page.getByTestId('session-total')).toHaveText('561');

  const second = await newDevice();

  await shooter.open(second, 'sessions');
  await expect(second.getByTestId('session-row')).toContainText('561');
});

test('acceptance check 3: mean radius and potential match the hand calculation', async ({
  page,
  shooter
}) => {
  const id = await postSession(
    shooter,
    [
      { xMm: 3, yMm: 4, value: 10 },
      { xMm: 11, yMm: 4, value: 9 },
      { xMm: 3, yMm: 20, value: 8 },
      { xMm: 11, yMm: 20, value: 8 }
    ].map((shot, at) => ({ ...shot, seriesNo: 1, index: at + 1 }))
  );

  await shooter.open(page, `sessions/${id}`);
  await expect(page.getByTestId('session-total')).toHaveText('35');
  await expect(page.getByTestId('mean-radius')).toHaveText('8.9 mm');
  await expect(page.getByTestId('potential')).toHaveText('36');
  await expect(page.getByText('7.0 mm right 12.0 mm high')).toBeVisible();

  await test.step('the target is shared as a picture', async () => {
    const download = page.waitForEvent('download');

    await chooseFromMenu(page, 'Share the target');

    const picture = await readFile(await (await download).path());

    expect(picture.subarray(1, 4).toString()).toBe('PNG');
    // A blank square of this size packs into about a kilobyte.
    expect(picture.length).toBeGreaterThan(10_000);
  });

  await test.step('a deletion is undone', async () => {
    await chooseFromMenu(page, 'Delete');
    await page.getByRole('tab', { name: 'Sessions' }).click();
    await expect(page.getByText('No sessions yet')).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(page.getByTestId('session-list')).toContainText('1 session');
  });
});

test('acceptance check 4: a five-minute break between series is not in the rhythm', async ({
  page,
  shooter
}) => {
  const seconds = [0, 30, 60, 360, 390, 420];
  const id = await postSession(
    shooter,
    seconds.map((second, at) => ({
      seriesNo: at < 3 ? 1 : 2,
      index: (at % 3) + 1,
      value: 9,
      firedAt: new Date(Date.UTC(2026, 2, 10, 17, 0, second)).toISOString()
    }))
  );

  await shooter.open(page, `sessions/${id}`);
  await expect(page.getByTestId('rhythm')).toHaveText('30.0 s');

  await test.step('correcting a shot keeps the times', async () => {
    await chooseFromMenu(page, 'Edit');
    await page.getByRole('button', { name: 'Series 2, shot 2: 9' }).click();
    await tapKeys(page, [10]);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByTestId('session-total')).toHaveText('55');
    await expect(page.getByTestId('rhythm')).toHaveText('30.0 s');
  });
});

test('shots placed on the target are scored and drawn, with no connection', async ({
  page,
  shooter
}) => {
  await shooter.open(page, 'sessions/new');
  await page.getByRole('button', { name: 'Save' }).click();
  await goOffline(page);
  await expect(page.getByText('Enter at least one shot')).toBeVisible();
  await page.getByRole('button', { name: 'Place shots on the target' }).click();

  const pad = page.getByTestId('target-pad');
  const middle = ((await pad.boundingBox())?.width ?? 0) / 2;

  for (const [right, up] of [
    [0, 0],
    [50, 0],
    [0, 85]
  ] as const) {
    await pad.click({ position: { x: middle + right, y: middle - up } });
  }

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('series-1')).toHaveText('1X9827');
  await expect(page.getByText(/mm right\s.*mm high/)).toBeVisible();
  await expect(
    page.getByRole('img', { name: '10m air pistol target with 3 hits' })
  ).toBeVisible();
});

test('a long list draws few rows, and keeps its place across a visit to a session', async ({
  page,
  shooter
}) => {
  await shooter.seed(listSampleRecords(sampleHistory({ sessions: 299 })));
  await shooter.call('POST', '/sessions', {
    id: randomUUID(),
    disciplineCode: 'bench-rest-50m',
    date: '2001-01-01T10:00:00Z',
    source: 'manual',
    shots: [{ seriesNo: 1, index: 1, value: 10 }]
  });
  await shooter.open(page, 'sessions');

  const list = page.getByTestId('session-list');
  const rows = list.getByTestId('session-row');
  const row = rows.filter({ hasText: '2001' });

  await expect(list).toContainText('300 sessions');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(row).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await rows.count()).toBeLessThan(60);

  await row.click();
  await expect(page.getByTestId('session-total')).toHaveText('10');
  expect(await rows.count()).toBeLessThan(60);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).toBeInViewport();
});
