import type { Page } from '@playwright/test';

/** Taps the session form's keypad, as in `tapKeys(page, ['X', 10, 9])`. */
export async function tapKeys(
  page: Page,
  keys: readonly (string | number)[]
): Promise<void> {
  const keypad = page.getByTestId('keypad');

  for (const key of keys) {
    await keypad.getByText(String(key), { exact: true }).click();
  }
}

export async function chooseFromMenu(
  page: Page,
  action: string
): Promise<void> {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}
