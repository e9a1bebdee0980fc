import { getActivityDeadline } from '@shooting/domain/licences/deadlines';
import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';
import {
  choose,
  inDays,
  licence,
  pistol,
  record,
  rimfire,
  type
} from '../gear/gear-records';

const YEARLY = { purchaseLimit: 1000, limitPeriodDays: 365 };

async function pickDay(field: RegExp, day: string) {
  await press(field);
  fireEvent.press(await screen.findByTestId(`day-${day}`));
}

test('a reversed pair of dates and a zero-day period are named at their fields, and the rest is kept', async () => {
  const { store } = await renderApp({ path: 'licences/new' });
  const month = inDays(0).slice(0, 8);

  expect(screen.getByLabelText('Purchase limit').props.value).toBe('');
  expect(screen.getByLabelText('Period in days').props.value).toBe('');
  type('Number', 'F-1');
  await pickDay(/^Issue date/, `${month}15`);
  await pickDay(/^Expiry date/, `${month}14`);
  type('Purchase limit', '1.000');
  type('Period in days', '0');
  await press('Save');

  expect(
    screen.getByText('The expiry date is before the issue date.')
  ).toBeTruthy();
  expect(screen.getByText('Enter 1 or more.')).toBeTruthy();
  expect(store.list('licences')).toEqual([]);

  await pickDay(/^Expiry date/, `${month}16`);
  type('Period in days', '365');
  await press('Save');
  await press('Add limit');
  await choose('Stock held');
  type('Rounds allowed', '150');
  await press('Save');

  expect(store.list('licences')).toMatchObject([
    {
      number: 'F-1',
      ...YEARLY,
      extraLimits: [{ basis: 'stock', quantity: 150 }]
    }
  ]);
});

test('a renewal changes the dates and keeps the limits, purchases and next match due', async () => {
  const held = licence({
    ...YEARLY,
    issueDate: '2024-03-10',
    activityMonths: 12,
    expiryDate: inDays(-1)
  });
  const ammo = rimfire();
  const bought = record('purchases', {
    ammoProfileId: ammo.id,
    licenceId: held.id,
    quantity: 900,
    date: inDays(-20)
  });
  const { store } = await renderApp({
    path: `licences/${held.id}`,
    records: [held, ammo, bought]
  });

  expect(screen.getByText(/^Licence F was valid only until/)).toBeTruthy();
  await press('Renew');
  await pickDay(/^Expiry date/, inDays(0));
  await press('Save');

  expect(store.get('licences', held.id)).toMatchObject({
    ...YEARLY,
    issueDate: inDays(0),
    expiryDate: inDays(0)
  });
  expect(getActivityDeadline(store.get('licences', held.id)!, undefined)).toBe(
    '2025-03-10'
  );
  expect(screen.getByText('Licence renewed')).toBeTruthy();
  expect(await screen.findByText('100 remain')).toBeTruthy();
});

test('a purchase refuses a negative quantity and an ambiguous price, and warns of an expired licence', async () => {
  const held = licence({ ...YEARLY, expiryDate: inDays(-1) });
  const { store } = await renderApp({
    path: 'gear/purchases/new',
    records: [held, rimfire()]
  });

  expect(screen.getByText(/^Licence F was valid only until/)).toBeTruthy();
  type('Quantity', '-50');
  type('Total price', '1,050');
  await press('Save');

  expect(screen.getByText('Enter 1 or more.')).toBeTruthy();
  expect(screen.getByText(/Write it as 1050 or 1,05\./)).toBeTruthy();

  type('Quantity', '500');
  type('Total price', '9,50 €');
  await press('Save');

  expect(store.list('purchases')).toMatchObject([
    { licenceId: held.id, quantity: 500, totalPriceCents: 950 }
  ]);
});

test('with two licences and nothing to go by, the purchase asks which', async () => {
  const { store } = await renderApp({
    path: 'gear/purchases/new',
    records: [licence(YEARLY), licence({ class: 'E' }), rimfire()]
  });

  type('Quantity', '50');
  await press('Save');

  expect(screen.getByText('Choose a licence, or No licence.')).toBeTruthy();
  expect(store.list('purchases')).toEqual([]);
});

test('pellets are bought under no licence', async () => {
  const { store } = await renderApp({
    path: 'gear/purchases/new',
    records: [
      licence(YEARLY),
      record('ammo', { name: 'Flat', calibre: '4,5mm' })
    ]
  });

  type('Quantity', '5000');
  await press('Save');

  expect(store.list('purchases').map(each => each.licenceId)).toEqual([
    undefined
  ]);
});

test('a purchase needs no typing: what remains and the last price are offered', async () => {
  const [held, ammo] = [licence(YEARLY), rimfire()];
  const [first, second] = [pistol(), pistol({ name: 'Spare' })];
  const bought = record('purchases', {
    ammoProfileId: ammo.id,
    licenceId: held.id,
    firearmId: second.id,
    quantity: 800,
    totalPriceCents: 12_000,
    date: inDays(-20)
  });
  const { store } = await renderApp({
    path: 'gear/purchases/new',
    records: [held, ammo, first, second, bought]
  });

  expect(screen.queryByRole('radio', { name: '800' })).toBeNull();
  await choose('200');
  await choose('30.00 €');
  await press('Save');

  expect(
    store.list('purchases').find(({ id }) => id !== bought.id)
  ).toMatchObject({
    licenceId: held.id,
    firearmId: second.id,
    quantity: 200,
    totalPriceCents: 3000
  });
});

test('a renewal refuses an expiry that is no later than the old one', async () => {
  const held = licence();

  await renderApp({ path: `licences/${held.id}/renew`, records: [held] });
  await pickDay(/^Expiry date/, inDays(0));
  await press('Save');
  expect(screen.getByText(/^A renewal must end after/)).toBeTruthy();
});

test('a renewed permit starts the day after the old one, which stays', async () => {
  const permit = {
    basis: 'permit',
    quantity: 5000,
    calibre: '.22',
    from: inDays(-355),
    to: inDays(10)
  } as const;
  const held = licence({ extraLimits: [permit] });
  const { store } = await renderApp({
    path: `licences/${held.id}`,
    records: [held]
  });

  await press('Renew permit');
  await press('For one year');
  await press('Save');
  expect(store.get('licences', held.id)?.extraLimits).toMatchObject([
    permit,
    { quantity: 5000, calibre: '.22', from: inDays(11) }
  ]);
  expect(screen.queryByText('Expires in 10 days')).toBeNull();
});
