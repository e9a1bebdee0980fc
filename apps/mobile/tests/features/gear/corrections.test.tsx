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
  session,
  type
} from './gear-records';

async function saveSheet() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Save' })[0]!);
  await screen.findByRole('button', { name: /: New/ });
}

test("a profile's corrected price is offered to past sessions, with Undo", async () => {
  const ammo = record('ammo', { ...rimfire().data, pricePerRound: 18 });
  const { store } = await renderApp({
    path: `gear/ammo/new?id=${ammo.id}`,
    records: [
      ammo,
      session(inDays(-9), { ammoProfileId: ammo.id, pricePerRound: 18 })
    ]
  });

  type('Price per round', '0,18');
  // Not `press`, which would wait for the answer to the question.
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await press('Correct');
  expect(store.summaries.all()[0]?.pricePerRound).toBe(0.18);
  await press('Undo');
  expect(store.summaries.all()[0]?.pricePerRound).toBe(18);
});

test("an old purchase's lot number saves without a warning", async () => {
  const held = licence({ extraLimits: [{ basis: 'stock', quantity: 150 }] });
  const ammo = rimfire();
  const lot = record('purchases', {
    ammoProfileId: ammo.id,
    licenceId: held.id,
    quantity: 200,
    date: inDays(-90)
  });
  const { store } = await renderApp({
    path: `gear/purchases/new?id=${lot.id}`,
    records: [held, ammo, lot]
  });

  type('Lot number', 'A1');
  await press('Save');
  expect(store.get('purchases', lot.id)).toEqual({
    ...lot.data,
    id: lot.id,
    lotNumber: 'A1'
  });
});

test('a re-dated service asks about that day’s session, and takes the count of its new moment', async () => {
  const firearm = pistol();
  const firearmId = firearm.id;
  const service = record('maintenance', {
    firearmId,
    kind: 'Cleaning',
    date: '2026-03-20',
    time: 'end',
    atRoundCount: 100
  });
  const { store } = await renderApp({
    path: `gear/maintenance/new?id=${service.id}`,
    records: [
      firearm,
      service,
      session('2026-03-10', { firearmId }),
      session('2026-03-15', { firearmId })
    ]
  });

  await press(/^Date/);
  fireEvent.press(await screen.findByTestId('day-2026-03-15'));
  await press('Save');
  expect(screen.getByText(/Was this before or after/)).toBeTruthy();
  await choose('Before the session');
  await press('Save');
  expect(store.list('maintenance')).toMatchObject([
    { date: '2026-03-15', time: 'start', atRoundCount: 50 }
  ]);
});

test('a firearm that is added from a picker takes the licence', async () => {
  const held = licence();
  const { store } = await renderApp({
    path: 'gear/maintenance/new',
    records: [held]
  });

  await press(/^Firearm/);
  await choose('Add firearm');
  await choose('.22 LR');
  type('Name', 'New');
  await saveSheet();
  expect(store.list('firearms')).toMatchObject([{ licenceId: held.id }]);
});

test("a licence's purchase starts with cartridges, though pellets were bought last", async () => {
  const held = licence();
  const pellets = record('ammo', { name: 'Flat', calibre: '4.5' });

  await renderApp({
    path: `gear/purchases/new?licenceId=${held.id}`,
    records: [
      held,
      pellets,
      rimfire(),
      record('purchases', {
        ammoProfileId: pellets.id,
        quantity: 500,
        date: inDays(0)
      })
    ]
  });
  expect(
    screen.getByRole('button', { name: 'Ammunition: Standard' })
  ).toBeTruthy();
});

test('a calibre with no ammunition yet is bought from its allowance', async () => {
  const held = licence({ purchaseLimit: 1000, limitPeriodDays: 365 });
  const { store } = await renderApp({
    path: 'gear',
    records: [held, pistol({ licenceId: held.id })]
  });

  fireEvent.press(screen.getByTestId('counter-line'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'New');
  await saveSheet();
  await choose('100');
  await press('Save');

  const [ammo] = store.list('ammo');

  expect(ammo).toMatchObject({ name: 'New', calibre: '.22 LR' });
  expect(store.list('purchases')).toMatchObject([
    { ammoProfileId: ammo?.id, licenceId: held.id, quantity: 100 }
  ]);
});

test('the only firearm is offered to sessions with none, with no word of ammunition', async () => {
  await renderApp({ path: 'gear', records: [pistol(), session(inDays(0))] });
  expect(screen.getByText('1 session has no firearm.')).toBeOnTheScreen();
  await press('Assign gear');

  expect(
    await screen.findByRole('button', { name: 'Firearm: Club pistol' })
  ).toBeOnTheScreen();
});
