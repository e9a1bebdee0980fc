import { randomUUID } from 'node:crypto';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { simulateSession } from '@shooting/testing/sample/simulated-shooter';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/offline';
import { expectAccessible } from '../support/screen-checks';

test('acceptance check 12: a recommendation marked done shows its session, on both sides', async ({
  page,
  shooter
}) => {
  const sessionId = randomUUID();
  const card = (hasText: string) =>
    page.getByTestId('recommendation').filter({ hasText });
  const written = card('Twenty dry shots');
  const linked = page.getByTestId('linked-recommendations');

  await shooter.seed([
    {
      kind: 'sessions',
      id: sessionId,
      data: simulateSession(
        seededRandom(1),
        { spread: 1 },
        {
          disciplineCode: '10m-air-pistol',
          startAt: Date.now() - 86_400_000,
          isTyped: true
        }
      )
    }
  ]);
  await shooter.call('POST', '/recommendations', {
    id: randomUUID(),
    category: 'Suggested training',
    text: 'Twenty dry shots',
    status: 'open'
  });
  await shooter.open(page, 'recommendations');

  await expect(card('Dry fire at a plain wall')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Suggested training' })
  ).toHaveCount(1);
  await written.getByRole('button', { name: 'Mark done' }).click();
  await page.getByRole('dialog').getByTestId('session-row').click();
  await expect(written.getByText('Done', { exact: true })).toBeVisible();

  await written.getByTestId('session-row').click();
  await expect(linked).toContainText('Twenty dry shots');
  await page.getByRole('button', { name: 'Link to recommendation' }).click();
  await page.getByRole('dialog').getByText('Dry fire at a plain wall').click();
  await expect(linked).toContainText('Dry fire at a plain wall');

  const done = { status: 'done', linkedSessionId: sessionId };

  await expect
    .poll(() => shooter.call('GET', '/recommendations'))
    .toMatchObject({ items: [done, done] });
});

test('the rules are searched with the network off', async ({
  page,
  shooter
}) => {
  const search = page.getByRole('searchbox', { name: 'Search the rules' });

  await shooter.open(page, 'rules');
  await expect(search).toBeVisible();
  await goOffline(page);

  await search.fill('municion');
  await expect(page.getByTestId('rules-match').first()).toHaveText(
    /^munición$/i
  );
  await expectAccessible(page, 'rules search');
  await search.fill('trigger');
  await expect(page.getByText('must hold at least 500 g')).toBeInViewport();
});

test('the timer shows the true phase after a reload, and a pause holds it', async ({
  page,
  shooter
}) => {
  const start = Date.now();
  const press = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();
  const phase = page.getByTestId('timer-phase');
  const time = page.getByTestId('timer-time');

  await page.clock.setFixedTime(start);
  await shooter.open(page, 'timer');
  await page.getByRole('button', { name: /^Discipline/ }).click();
  await page.getByRole('radio', { name: '25m Standard Pistol' }).click();
  await page.getByRole('radio', { name: 'Whole match' }).click();
  await page
    .getByRole('switch', { name: 'Sighting series', checked: true })
    .click();
  await press('Start');
  await expect(phase).toHaveText('Prepare');
  await expect(time).toHaveText('1:00');

  await page.clock.setFixedTime(start + 1_180_000);
  await page.reload();
  await expect(page.getByText('Series 5 of 12')).toBeVisible();
  await expect(phase).toHaveText('Fire');
  await expect(time).toHaveText('0:15');

  await press('Pause');
  await expect(phase).toHaveText('Paused');
  await page.clock.setFixedTime(start + 1_500_000);
  await press('Resume');
  await expect(phase).toHaveText('Fire');
  await expect(time).toHaveText('0:15');
  await press('Repeat series');
  await expect(time).toHaveText('1:00');
});
