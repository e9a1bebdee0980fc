import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import { expect, test } from '../support/fixtures';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function fill(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

async function downloaded(page: Page, button: string): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, button)
  ]);

  return readFile(await download.path(), 'utf8');
}

test('acceptance check 1: a new account is prompted to log or sync, and has no level', async ({
  page
}) => {
  await page.goto('/');
  await press(page, 'Create an account');
  await fill(page, {
    'E-mail': `new-${Date.now()}@example.com`,
    Password: 'short'
  });
  await press(page, 'Sign up');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await fill(page, { Password: 'ten point nine' });
  await press(page, 'Sign up');
  await page.getByRole('radio', { name: '25m Standard Pistol' }).click();
  await press(page, 'Continue');

  await expect(page).toHaveURL(/\/app\/home$/);
  await expect(page.getByText('Log or sync your first session')).toBeVisible();
  await expect(page.getByTestId('level')).toHaveText('Not enough data');
});

test('an address is kept through sign-in, and a recovery code resets the password', async ({
  page,
  shooter
}) => {
  await page.goto('/app/settings');
  await fill(page, { 'E-mail': shooter.email, Password: 'not the password' });
  await press(page, 'Sign in');
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await fill(page, { Password: shooter.password });
  await press(page, 'Sign in');
  await expect(page).toHaveURL(/\/app\/settings$/);

  await press(page, 'Recovery code');
  await fill(page, { 'Current password': shooter.password });
  await press(page, 'Make a recovery code');
  const code = await page.getByTestId('recovery-code').innerText();
  await press(page, 'Done');
  await press(page, /^Sign out/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await press(page, 'Forgot your password?');
  await fill(page, {
    'E-mail': shooter.email,
    'Recovery code': code,
    'New password': 'a second password'
  });
  await press(page, 'Set new password');
  await expect(page).toHaveURL(/\/app\/home$/);
  await expect(
    page.getByText('Your recovery code has been used')
  ).toBeInViewport();

  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, /^Settings/);
  await press(page, 'Change password');
  await fill(page, {
    'Current password': shooter.password,
    'New password': 'a third password'
  });
  await press(page, 'Save');
  await expect(
    page.getByText('That is not your current password.')
  ).toBeVisible();
  await press(page, 'Cancel');
  await press(page, 'Keep editing');
  await fill(page, { 'Current password': 'a second password' });
  await press(page, 'Save');
  await expect(page.getByText('Password changed')).toBeVisible();
});

test('the data is exported, and then the account is deleted', async ({
  page,
  shooter
}) => {
  await shooter.seed(
    listSampleRecords(sampleHistory({ sessions: 5 })).filter(
      ({ kind }) => kind !== 'settings'
    )
  );
  await shooter.open(page, 'settings/export');
  await expect(page.getByText('Full copy')).toBeVisible();
  await expect(page.getByText(/not finished downloading/)).toBeHidden();

  expect(JSON.parse(await downloaded(page, 'Everything (JSON)'))).toMatchObject(
    { email: shooter.email, sessions: { length: 5 } }
  );

  await page.getByRole('tab', { name: '10,9 (Spanish)' }).click();
  const lines = (await downloaded(page, 'Sessions (CSV)'))
    .trimEnd()
    .split('\r\n');

  expect(lines[0]).toMatch(/^\uFEFFDate;Time;Discipline;/);
  expect(lines).toHaveLength(6);

  await page.goto('/app/settings');
  await press(page, 'Delete my account and data');
  await press(page, 'Delete for good');
  await expect(page.getByText(/The account was deleted/)).toBeVisible();
  await expect(shooter.call('GET', '/account')).rejects.toThrow(/410/);
});

test('going back withdraws a question, and asks before it drops typed text', async ({
  page,
  shooter
}) => {
  await shooter.open(page, 'more');
  await press(page, /^Settings/);
  await press(page, 'Change password');
  await fill(page, { 'Current password': 'half typed' });
  await page.goBack();
  await press(page, 'Discard');

  await press(page, 'Delete my account and data');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/\/app\/more$/);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet that is closed the moment it appears goes away', async ({
  page,
  shooter
}) => {
  await shooter.open(page, 'settings');
  await page.evaluate(`new MutationObserver((_, observer) => {
    if (document.querySelector('[role="dialog"]')) {
      observer.disconnect();
      document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
      window.wasClosed = true;
    }
  }).observe(document, { childList: true, subtree: true })`);

  await press(page, 'Delete my account and data');
  await expect.poll(() => page.evaluate('window.wasClosed')).toBe(true);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('another device is signed out from the list, and signing out here leaves no store', async ({
  page,
  shooter
}) => {
  const { email, password } = shooter;

  await shooter.call('POST', '/auth/login', {
    email,
    password,
    deviceName: 'Club tablet'
  });
  await shooter.open(page, 'settings');
  await press(page, 'Signed-in devices');
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  await press(page, 'Sign out Club tablet');
  await press(page, 'Sign out');
  await expect(page.getByText('Club tablet is signed out')).toBeVisible();
  await expect(page.getByText('Club tablet', { exact: true })).toBeHidden();

  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await press(page, /^Sign out/);
  await expect(
    page.getByText(/will be removed from this device/)
  ).toBeVisible();
  await press(page, 'Sign out');
  await expect(page.getByText(/gone from this device/)).toBeVisible();
  expect(await page.evaluate('indexedDB.databases()')).toEqual([]);
});
