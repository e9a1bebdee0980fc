import type { Page } from '@playwright/test';
import { deviceTotal } from '@shooting/server/stand-in/exercises';
import { getPublishedTotal } from '@shooting/server/stand-in/megalink-range';
import { expect } from '../support/fixtures';
import { goOffline } from '../support/offline';
import { test } from '../support/scoreboard-fixtures';

function press(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Every value in the browser's stores, as text. */
async function deviceStore(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('acceptance check 10: two new sessions, synced twice, are added once', async ({
  page,
  shooter,
  account,
  standIn
}) => {
  await shooter.open(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Scoreboard link/ }).click();
  await page.getByRole('button', { name: /^SIUS/ }).click();
  await page.getByLabel('SIUS e-mail').fill(account.email);
  await page.getByLabel('SIUS password').fill('mistyped');
  await press(page, 'Link account');
  await expect(
    page.getByText('The scoreboard refused this e-mail')
  ).toBeVisible();
  await page.getByLabel('SIUS password').fill(account.password);
  await press(page, 'Link account');
  await expect(page.getByTestId('scoreboard-status').last()).toHaveText(
    'Linked'
  );
  await expect(page.getByText('Not yet')).toHaveCount(0);
  await page.goBack();
  await page.goBack();
  await page.getByRole('tab', { name: 'Home' }).click();

  const [older, newer] = account.shootDaily(2).map(deviceTotal);

  await press(page, 'Sync');
  await expect(page.getByText('Scoreboard: 2 sessions added')).toBeVisible();
  await press(page, 'Sync');
  await expect(page.getByText('Nothing new on the scoreboard')).toBeVisible();

  standIn.fault = () => ({ status: 503 });
  await press(page, 'Sync');
  await expect(page.getByText('SIUS unreachable').first()).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();

  await page.getByRole('tab', { name: 'Sessions' }).click();
  await expect(
    page.getByTestId('session-row').filter({ visible: true })
  ).toContainText([`${newer}`, `${older}`]);
  expect(
    (await shooter.call<{ items: unknown[] }>('GET', '/sessions')).items
  ).toHaveLength(2);

  const stored = await deviceStore(page);

  expect(stored).toContain(account.email);

  for (const secret of [
    account.password,
    account.refreshToken,
    account.accessToken,
    'mistyped'
  ]) {
    expect(stored).not.toContain(secret);
  }
});

test('a training arrives on opening the app, and an offline edit survives its growth', async ({
  page,
  context,
  shooter,
  account
}) => {
  const { email, password } = account;
  const training = account.shoot({ name: 'Club night', shots: 30 });

  await shooter.call('POST', '/scoreboard/link', { email, password });
  await shooter.open(page);
  await press(page, 'Choose discipline');
  await page
    .getByRole('radio', { name: '10m Air Pistol', exact: true })
    .click();
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await page.getByTestId('session-row').last().click();

  await goOffline(page);
  await page.getByRole('button', { name: /^Adjust shots/ }).click();
  await page.getByRole('checkbox', { name: /^Shot 6,/ }).click();
  await page.getByLabel('Shot count').fill('62');
  await press(page, 'Save');
  await expect(page.getByText(/Edited by you/)).toBeVisible();

  training.shots = 60;
  await shooter.call('POST', '/scoreboard/sync');
  await context.setOffline(false);

  await expect
    .poll(() => shooter.call('GET', '/sessions'))
    .toMatchObject({
      items: [
        { disciplineCode: '10m-air-pistol', shotCount: 62, warmupShots: 6 }
      ]
    });
  await page.getByRole('button', { name: /^Adjust shots/ }).click();
  await expect(page.getByLabel('Shot count')).toHaveValue('62');
});

test('a Megalink lane is followed live, shot by shot, and its record is celebrated at the end', async ({
  page,
  shooter,
  megalink
}) => {
  const hall = megalink.addRange();
  const chosen = page.getByTestId('chosen-shot');
  const celebration = page.getByTestId('celebration');

  hall.start({ lane: 4, name: 'Shooter A', fired: 65, spread: 1.5 });
  await shooter.open(page);
  await page.getByRole('tab', { name: 'More' }).click();

  for (const name of [
    /^Scoreboard link/,
    /^Megalink/,
    /^Riverside/,
    /^Lane 4/,
    /^I am Shooter A/
  ]) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByText('1 session added')).toBeVisible();
  await page.goto('/app/home');

  const card = hall.start({
    lane: 4,
    name: 'Shooter A',
    fired: 35,
    spread: 0.6
  });

  await page.getByTestId('live-session').click();
  await expect(chosen).toContainText('Shot 30 of 30');
  hall.fire(card);
  await expect(chosen).toContainText('Shot 31 of 31');
  await page.getByRole('button', { name: /^Shot 12:/ }).click();
  await press(page, 'Next shot');
  await expect(chosen).toContainText('Shot 13 of 31');
  await expect(chosen).toContainText(`${card.shots[17]?.value.toFixed(1)}`);
  await press(page, 'Close');
  await page.getByRole('img', { name: /with 31 hits/ }).click();
  await expect(chosen).toBeVisible();
  await press(page, 'More actions');
  await press(page, 'Mark as a match');
  await expect(page.getByText('Marked as a match')).toBeVisible();
  await expect(celebration).toBeHidden();

  hall.fire(card, 29);
  await expect(celebration).toContainText(`${getPublishedTotal(card)}`);
  await expect(page.getByText('Live', { exact: true })).toBeHidden();
});
