import { expect, test } from '../support/fixtures';
import { tapKeys } from '../support/session-form';

test('a duplicated discipline takes a lone total on a typed day, and the form remembers how', async ({
  page,
  shooter
}) => {
  const field = (name: string) =>
    page.getByRole('textbox', { name, exact: true });
  const save = () => page.getByRole('button', { name: 'Save' }).click();

  async function startSession() {
    await page.goto('/app/sessions/new');
    await page.getByRole('button', { name: /^Discipline/ }).click();
    await page.getByRole('radio', { name: 'Club card' }).click();
  }

  await shooter.open(page, 'disciplines');
  await page.getByText('F-Class 50m').click();
  await field('Name').fill('Club card');
  await page.getByRole('button', { name: 'Remove the last stage' }).click();
  await page.getByRole('button', { name: /^Target/ }).click();
  await page.getByRole('radio', { name: 'Rings that I measured' }).click();
  await field('Ring 5').fill('10,5');
  await field('Ring 4').fill('9');
  await save();
  await expect(page.getByText('It must be wider')).toBeVisible();
  await field('Ring 4').fill('21');
  await save();
  await expect(page.getByText('Your disciplines')).toBeVisible();

  await startSession();
  await page.getByRole('radio', { name: 'One total' }).click();
  await field('Total').fill('141');
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.getByPlaceholder('DD/MM/YYYY').fill('11/05/2019');
  await page.keyboard.press('Enter');
  await save();
  await expect(page.getByTestId('session-total')).toHaveText('141');
  await expect(page.getByText('of 150')).toBeVisible();
  await expect(page.getByText(/Saturday, 11 May 2019/)).toBeVisible();

  await startSession();
  await expect(field('Total')).toBeVisible();
});

test('a small phone shows the series above the keypad, and Undo takes back half a shot', async ({
  page,
  shooter
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await shooter.call('PATCH', '/account', { mainDiscipline: '10m-air-rifle' });
  await shooter.open(page, 'sessions/new');
  await expect(page.getByLabel('Series 1, shot 10: empty')).toBeInViewport({
    ratio: 0.9
  });
  await tapKeys(page, [9, '9.7', 10]);
  await page.getByRole('button', { name: 'Undo the last shot' }).click();
  await tapKeys(page, [8, '8.1']);
  await expect(page.getByTestId('running-total')).toHaveText('17.8');
  await page.goto('/app/home');
  await page.getByText(/is not saved yet/).click();
  await expect(page.getByTestId('running-total')).toHaveText('17.8');
});
