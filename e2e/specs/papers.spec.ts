import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button, create, inDays } from '../support/gear';

const LICENCE = {
  class: 'F',
  number: 'F-20417',
  issueDate: inDays(-700),
  expiryDate: inDays(900)
};

const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

async function download(page: Page, name: RegExp) {
  const file = page.waitForEvent('download');

  await button(page, name).click();

  return readFile(await (await file).path(), 'utf8');
}

test("four firearms' quotas and a permit take 15 taps at most, and a purchase goes to the permit", async ({
  page,
  shooter
}) => {
  const licenceId = await create(shooter, 'licences', {
    ...LICENCE,
    grade: 2,
    maxFirearms: 6
  });
  let taps = 0;

  async function tap(target: Locator, typed = '') {
    taps++;
    await target.click();
    await page.keyboard.type(typed);
  }

  for (const type of ['Pistol', 'Pistola libre', 'Revolver', 'Rifle']) {
    await create(shooter, 'firearms', {
      name: `My ${type}`,
      type,
      calibre: '.22 LR',
      licenceId
    });
  }

  await create(shooter, 'ammo', { name: 'Club', calibre: '.22 LR' });
  await shooter.open(page, `licences/${licenceId}`);
  await expect(page.getByText('2nd class · 4 of 6')).toBeVisible();

  for (const [scope, rounds] of [
    ['Each handgun', '100'],
    ['Each rifle', '1000']
  ] as const) {
    await tap(button(page, 'Add limit'));
    await tap(radio(page, scope));
    await tap(page.getByLabel('Rounds allowed'), rounds);
    await tap(button(page, 'Save'));
    await expect(page.getByLabel('Rounds allowed')).toBeHidden();
  }

  await tap(button(page, 'Add permit'));
  await tap(page.getByLabel('Rounds granted'), '10000');
  await tap(radio(page, '.22 LR'));
  await tap(button(page, 'For one year'));
  await tap(button(page, 'Save'));
  expect(taps).toBeLessThanOrEqual(15);

  await button(page, 'Add purchase').click();
  await expect(radio(page, 'Permit')).toBeChecked();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('1000');
  await radio(page, 'Ordinary quota').click();
  await expect(page.getByTestId('allowance')).toContainText('100 remain');
  await radio(page, 'Permit').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('charged-to')).toContainText('Permit');

  await page.goto('/app/home');
  taps = 0;
  await tap(page.getByRole('tab', { name: 'Gear' }));
  await expect(page.getByTestId('counter')).toContainText(
    '10,300May buy1,000In stock'
  );
  await tap(page.getByTestId('counter-line'));
  await tap(radio(page, '1,000'));
  await tap(button(page, 'Save'));
  await expect(page.getByTestId('lot-stock')).toHaveText('1,000');
  expect(taps).toBeLessThanOrEqual(6);

  await page.goto('/app/licences');
  await expect(page.getByTestId('licence-card')).toContainText(
    /(100 remain.*){3}1,000 remain.*8,000 remain/
  );
});

test('an expired document is on Home, and the papers export as a calendar and a dossier', async ({
  page,
  shooter
}) => {
  await create(shooter, 'licences', LICENCE);
  await create(shooter, 'documents', {
    name: 'Federation card',
    expiryDate: inDays(-1)
  });
  await shooter.open(page);
  await expect(page.getByTestId('home-licences')).toContainText(
    /Federation card.*Expired/
  );
  await page.goto('/app/licences');

  const calendar = await download(page, /^Add reminders to a calendar/);

  expect(calendar.match(/BEGIN:VALARM/g)).toHaveLength(3);
  expect(calendar).not.toContain(LICENCE.number);
  expect(await download(page, /^Make a dossier/)).toMatch(/^%PDF-/);
});
