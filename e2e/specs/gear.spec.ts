import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';
import { button, create, inDays } from '../support/gear';
import { goOffline } from '../support/offline';
import { chooseFromMenu, tapKeys } from '../support/session-form';
import type { Shooter } from '../support/shooter';

async function licenceWith900Bought(shooter: Shooter, expiresInDays: number) {
  const licenceId = await create(shooter, 'licences', {
    class: 'F',
    number: 'F-20417',
    issueDate: inDays(-700),
    expiryDate: inDays(expiresInDays),
    purchaseLimit: 1000,
    limitPeriodDays: 365
  });
  const ammoProfileId = await create(shooter, 'ammo', {
    name: '=Match',
    calibre: '.22 LR',
    velocityMs: 320,
    pricePerRound: 0.18
  });
  const bought = { ammoProfileId, licenceId, date: inDays(-40) };

  await create(shooter, 'purchases', {
    ...bought,
    quantity: 900,
    totalPrice: 162.5
  });

  return bought;
}

test('acceptance check 2: 60 shots and 5 warm-up shots raise the round count by 65', async ({
  page,
  shooter
}) => {
  const id = await create(shooter, 'firearms', {
    name: 'Club pistol',
    calibre: '4.5 mm',
    type: 'Air pistol',
    openingRoundCount: 100
  });
  const ammoProfileId = await create(shooter, 'ammo', {
    name: 'Pellets',
    calibre: '4.5 mm'
  });

  await create(shooter, 'purchases', {
    ammoProfileId,
    quantity: 500,
    date: inDays(-3),
    totalPrice: 10
  });
  await shooter.open(page, 'sessions/new');
  await tapKeys(page, Array<number>(60).fill(9));
  await page.getByRole('tab', { name: 'Gear and details' }).click();
  await page.getByLabel('Warm-up shots').fill('5');
  await button(page, 'Firearm: None').click();
  await page.getByRole('radio', { name: 'Club pistol' }).click();
  await button(page, 'Ammunition: None').click();
  await page.getByRole('radio', { name: '500 left' }).click();
  await button(page, /^Save/).click();

  await expect(page.getByTestId('session-total')).toContainText('540');
  await expect(page.getByTestId('session-cost')).toContainText('€1.30');

  await page.goto(`/app/gear/firearms/${id}`);
  await expect(page.getByTestId('round-count')).toHaveText('165');
});

test('acceptance check 7: with 900 of 1000 bought, 200 more warns that 100 remain and still saves offline', async ({
  page,
  shooter
}) => {
  await licenceWith900Bought(shooter, 400);
  await shooter.open(page, 'licences');
  await expect(page.getByTestId('licence-card')).toContainText('100 remain');

  await goOffline(page);
  await page.getByTestId('licence-card').click();
  await button(page, 'Add purchase').click();
  await expect(page.getByTestId('allowance')).toContainText(
    '100 still allowed'
  );
  await page.getByRole('textbox', { name: 'Quantity' }).fill('200');
  await expect(page.getByTestId('allowance')).toContainText(
    'Over the limit: 100 remain'
  );
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect(page.getByTestId('lot-stock')).toHaveText('200');

  await button(page, /^Licence F/).click();

  const download = page.waitForEvent('download');

  await button(page, 'Export statement (CSV)').click();

  const statement = await readFile(await (await download).path(), 'utf8');

  expect(statement.trim().split('\r\n').slice(1)).toEqual([
    `${inDays(-40)},F F-20417,'=Match,.22 LR,,,900,162.5,EUR,No,,Ordinary quota,`,
    `${inDays(0)},F F-20417,'=Match,.22 LR,,,200,,EUR,No,100,Ordinary quota,`
  ]);
});

test('acceptance check 8: a licence that expires in 30 days is on Home, with its reminders scheduled', async ({
  page,
  shooter
}) => {
  await licenceWith900Bought(shooter, 30);
  await shooter.open(page);
  await expect(page.getByTestId('home-licences')).toContainText(
    'Expires in 30 days'
  );

  await button(page, /^Licence F/).click();
  await expect(page.getByTestId('licence-reminders')).toContainText(
    /60 days before.*Passed.*30 days before.*Scheduled.*7 days before.*Scheduled/
  );
});

test('an excess that arrives with a sync is flagged', async ({
  page,
  shooter
}) => {
  const bought = await licenceWith900Bought(shooter, 20);

  await shooter.open(page);
  await expect(page.getByTestId('home-licences')).toBeVisible();
  await create(shooter, 'purchases', { ...bought, quantity: 150 });
  await button(page, 'Sync').click();

  await expect(page.getByTestId('home-licences')).toContainText(
    'Over a purchase limit'
  );
  await button(page, 'View').click();
  await expect(page.getByText('50 over the limit')).toBeVisible();
});

test('acceptance check 9: ammunition at 320 m/s is labelled transonic', async ({
  page,
  shooter
}) => {
  await shooter.open(page, 'gear');
  await page.getByRole('tab', { name: 'Ammo' }).click();
  await button(page, 'Add ammunition').first().click();
  await page.getByLabel('Name').fill('Match');
  await page.getByLabel('Velocity').fill('320');
  await expect(page.getByText('93% of the speed of sound')).toBeVisible();
  await button(page, 'Save').click();

  await expect(page).toHaveURL(/gear\/ammo\/[\da-f-]{36}$/);
  await page.reload();
  await expect(
    page.getByText('Transonic').filter({ visible: true })
  ).toHaveCount(1);

  await chooseFromMenu(page, 'Edit');
  await page.getByRole('textbox', { name: 'Velocity' }).fill('314');
  await button(page, 'Save').click();
  await expect(
    page.getByText('Subsonic').filter({ visible: true })
  ).toHaveCount(1);
});

for (const [locale, week] of [
  ['es-ES', /^19 oct – 25 oct 2026/],
  ['en-US', /^Oct 25 – Oct 31, 2026/]
] as const) {
  test(`a Sunday's cost falls in the week that ${locale} gives it`, async ({
    newDevice,
    shooter
  }) => {
    const page = await newDevice({ locale, timezoneId: 'Europe/Madrid' });

    await create(shooter, 'sessions', {
      disciplineCode: '10m-air-pistol',
      date: '2026-10-25T10:00:00Z',
      source: 'manual',
      shots: [{ seriesNo: 1, index: 1, value: 9 }]
    });
    await page.clock.setSystemTime('2026-11-04T10:00:00Z');
    await shooter.open(page, 'costs');
    await page.getByRole('tab', { name: /Weeks|Semanas/ }).click();
    await expect(page.getByText(week).first()).toBeVisible();
  });
}
