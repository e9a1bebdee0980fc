import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import { expect, test } from '../support/fixtures';
import { chooseFromMenu, tapKeys } from '../support/session-form';

/** Sixty shots of nine or ten that make the total. */
function listRings(total: number): number[] {
  return Array.from({ length: 60 }, (_, at) => (at < total - 540 ? 10 : 9));
}

function listShots(total: number) {
  return listRings(total).map((value, at) => ({
    seriesNo: Math.floor(at / 10) + 1,
    index: (at % 10) + 1,
    value
  }));
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Counts WebGL's draw calls from the moment that the page has stopped making them. */
async function countCanvasDraws(page: Page): Promise<() => Promise<number>> {
  await page.evaluate(`window.draws = 0;
    for (const name of ['drawArrays', 'drawElements', 'drawRangeElements']) {
      const draw = WebGL2RenderingContext.prototype[name];
      WebGL2RenderingContext.prototype[name] = function (...all) {
        window.draws++;
        return draw.apply(this, all);
      };
    }`);

  const takeCount = () =>
    page.evaluate<number>('[window.draws, (window.draws = 0)][0]');

  do {
    await page.waitForTimeout(1000);
  } while ((await takeCount()) > 0);

  return takeCount;
}

test('acceptance check 5: 565 beats 560 with confetti, a medal and a notification; acceptance check 6: deleting it falls back to 560', async ({
  page,
  shooter
}) => {
  const notified: string[] = [];

  await page.exposeFunction('noteNotification', (text: string) =>
    notified.push(text)
  );
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    constructor(title, { body }) { noteNotification(title + ': ' + body); }
  }`);
  await shooter.call('POST', '/sessions', {
    id: randomUUID(),
    disciplineCode: '10m-air-pistol',
    date: '2026-01-10T10:00:00Z',
    source: 'manual',
    shots: listShots(560)
  });
  await shooter.open(page, 'progress');
  await expect(page.getByTestId('record-total')).toHaveText('560');
  await expect(page.getByTestId('celebration')).toBeHidden();

  await openTab(page, 'Home');
  await page.getByRole('button', { name: 'New session' }).click();
  await tapKeys(page, listRings(565));
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await Promise.all([
    expect(page.getByTestId('confetti')).toBeVisible(),
    expect(page.getByTestId('medal')).toBeVisible(),
    expect(page.getByTestId('celebration')).toContainText(
      '+5 on your previous best of 560'
    )
  ]);
  await expect
    .poll(() => notified)
    .toEqual([
      'New personal record: 10m Air Pistol, Total: 565. +5 on your previous best of 560.'
    ]);
  await expect(
    page.getByRole('button', { name: /^Personal record Total/ })
  ).toBeVisible();

  await shooter.open(page, 'home');
  await expect(page.getByRole('button', { name: /565 \+5$/ })).toBeVisible();
  await openTab(page, 'Progress');
  await expect(page.getByTestId('record-total')).toHaveText('565');

  await page.getByTestId('record-total').click();
  await page.getByRole('button', { name: 'Open the session' }).click();
  await chooseFromMenu(page, 'Delete');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('record-total')).toHaveText('560');

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByTestId('record-total')).toHaveText('565');
  await expect(page.getByTestId('celebration')).toBeHidden();
});

test('a restored history is quiet, and its chart scrubs, filters and opens a session', async ({
  page,
  shooter
}) => {
  const today = new Date().toISOString().slice(0, 10);
  const history = sampleHistory({ sessions: 60, today });
  const chart = page.getByTestId('chart-total');
  const readout = page.getByTestId('readout-total');

  await shooter.seed(listSampleRecords({ ...history, settings: [] }));
  await shooter.open(page, 'progress');
  await expect(chart).toHaveAccessibleName(/^Total in \d+ sessions/);
  await expect(page.getByTestId('celebration')).toBeHidden();

  await chart.hover();
  await expect(page.getByTestId('chart-cursor').first()).toBeAttached();

  const canvasDraws = await countCanvasDraws(page);

  await page.mouse.down();
  await page.mouse.move(0, ((await chart.boundingBox())?.y ?? 0) + 96, {
    steps: 8
  });
  await page.mouse.up();
  await expect(chart).toHaveAttribute('aria-valuenow', '0');
  // Scrubbing moves the cursor and the readout, and leaves the plot alone.
  expect(await canvasDraws()).toBe(0);

  const first = await readout.innerText();

  await readout.click();
  await expect(page.getByTestId('session-total')).toHaveText(first);
  await page.goBack();

  await page.getByRole('tab', { name: 'Per 10 shots' }).click();
  await expect(page.getByTestId('readout-perTen')).toHaveText(/^\d\d\.\d$/);
  await expect.poll(canvasDraws).toBeGreaterThan(0);
  await expect(
    page.getByRole('button', { name: 'Length or stage: All lengths' })
  ).toBeVisible();
  await expect(page.getByRole('img', { name: /^Heat map of/ })).toBeVisible();

  await page
    .getByRole('button', { name: /Compare before and after/ })
    .first()
    .click();
  await expect(
    page.getByRole('group', { name: /^Sessions, Before \d+, After \d+/ })
  ).toBeVisible();
});

test('nothing below a chart moves while it is scrubbed past services', async ({
  page,
  shooter
}) => {
  const today = new Date().toISOString().slice(0, 10);
  const chart = page.getByTestId('chart-total');
  const placeByService = new Map<boolean, number>();

  await shooter.seed(
    listSampleRecords({
      ...sampleHistory({ sessions: 60, today }),
      settings: []
    })
  );
  await shooter.open(page, 'progress');
  await chart.hover();
  await expect(page.getByTestId('chart-cursor').first()).toBeAttached();

  const { x = 0, y = 0, width = 0 } = (await chart.boundingBox()) ?? {};

  await page.mouse.down();

  for (let along = 0; along < width; along += 6) {
    await page.mouse.move(x + along, y + 96);

    const [text, below] = await chart.evaluate(
      element =>
        [
          element.getAttribute('aria-valuetext'),
          document
            .querySelector('[data-testid="chart-meanRadius"]')
            ?.getBoundingClientRect().y
        ] as const
    );

    placeByService.set(/Cleaning$/.test(text ?? ''), below ?? NaN);
  }

  expect(placeByService.get(true)).toBeGreaterThan(y);
  expect(placeByService.get(false)).toBe(placeByService.get(true));
});

test('a competitor reads a goal, taps a best, compares matches and shares the season', async ({
  page,
  shooter
}) => {
  const year = new Date().getFullYear() - 1;
  const press = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).click();
  const post = (day: string, total: number, fields = {}) =>
    shooter.call('POST', '/sessions', {
      id: randomUUID(),
      disciplineCode: '10m-air-pistol',
      date: `${year}-${day}T10:00:00Z`,
      source: 'manual',
      shots: listShots(total),
      ...fields
    });
  const match = {
    isMatch: true,
    matchName: 'Spring Cup',
    venue: 'Logroño',
    rank: 3,
    fieldSize: 24
  };

  await post('01-01', 550, match);
  await post('07-01', 581);
  await post('07-02', 540);
  await post('12-31', 556, { isMatch: true });
  await shooter.call('POST', '/goals', {
    id: randomUUID(),
    disciplineCode: '10m-air-pistol',
    total: 555,
    isMatchOnly: true
  });
  await shooter.open(page);
  await expect(page.getByTestId('goal')).toContainText(
    'Match average 553.0 · best 556 · reached in 1 of 2'
  );

  await openTab(page, 'Sessions');
  await page.getByRole('searchbox').fill('logrono');
  await page
    .getByTestId('session-list')
    .getByText('Spring Cup · Logroño · Rank 3 of 24')
    .click();
  await expect(page.getByTestId('session-total')).toHaveText('550');
  await page.goBack();
  await expect(page.getByText('1 session', { exact: true })).toBeVisible();

  await openTab(page, 'Progress');
  await expect(page.getByTestId('record-match')).toHaveText('556');
  await press('Period: All time');
  await page.getByRole('radio', { name: `Season ${year}` }).click();

  const chart = page.getByTestId('chart-total');

  await chart.hover();
  await expect(page.getByTestId('chart-cursor').first()).toBeAttached();
  // Right of both July sessions, so the 540 is the nearer in time.
  await chart.click({ position: { x: 190, y: 30 } });
  await expect(page.getByTestId('session-total')).toHaveText('581');
  await page.goBack();
  await expect(
    page.getByRole('button', { name: `Period: Season ${year}` })
  ).toBeVisible();

  await press('Matches');
  await expect(
    page.getByRole('group', {
      name: 'Series 1, Training 95.0, Matches 100.0, Gap +5.0'
    })
  ).toBeVisible();
  await page.goBack();

  await press('Seasons');

  const [report] = await Promise.all([
    page.waitForEvent('download'),
    press('Share as PDF')
  ]);

  expect(report.suggestedFilename()).toBe(`season-${year}.pdf`);
  await page.goBack();

  await press('Goals');
  await page.getByTestId('goal').click();
  await page.getByLabel('Total to reach').fill('601');
  await press('Save');
  await expect(page.getByText('Enter 600 or less.')).toBeVisible();
  await page.getByLabel('Total to reach').fill('565');
  await press('Save');
  await expect(page.getByTestId('goal')).toContainText('reached in 0 of 2');
});
