import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import {
  recordsOf,
  sampleHistory
} from '@shooting/domain/sample/sample-history';
import { expect, test } from '../support/fixtures';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function expectAccessible(page: Page, screen: string): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.waitForLoadState('networkidle');

  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_A_AND_AA)
    .analyze();

  expect
    .soft(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`)
      ),
      screen
    )
    .toEqual([]);
}

test('no main screen breaks a WCAG A or AA rule that axe can check', async ({
  page,
  shooter
}) => {
  test.slow();

  const today = new Date().toISOString().slice(0, 10);
  const history = sampleHistory({ sessions: 120, today });
  const records = recordsOf({ ...history, settings: [] });
  const lastId = (kind: string) =>
    records.filter(record => record.kind === kind).at(-1)?.id;

  await shooter.seed(records);
  await page.goto('/app/sign-in');
  await expectAccessible(page, 'sign-in');
  await shooter.open(page);
  await expect(page.getByTestId('level')).not.toHaveText('Not enough data');

  for (const screen of [
    'home',
    'sessions',
    'sessions/new',
    `sessions/${lastId('sessions')}`,
    'progress',
    'gear',
    `gear/firearms/${lastId('firearms')}`,
    `gear/ammo/${lastId('ammo')}`,
    'licences',
    'costs',
    'timer',
    'scan',
    'recommendations',
    'rules',
    'scoreboard',
    'settings'
  ]) {
    await page.goto(`/app/${screen}`);
    await expectAccessible(page, screen);
  }
});
