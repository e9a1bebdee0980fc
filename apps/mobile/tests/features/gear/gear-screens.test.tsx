import { act, fireEvent, screen } from '@testing-library/react-native';
import { newId } from '@/store/new-id';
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

test('editing a firearm keeps what its form does not show', async () => {
  const serviceIntervals = [
    { kind: 'Cleaning', everyRounds: 500, since: inDays(0) }
  ];
  const firearm = pistol({ serviceIntervals, openingRoundCount: 40 });
  const { store } = await renderApp({
    path: `gear/firearms/new?id=${firearm.id}`,
    records: [firearm]
  });

  type('Opening round count', '');
  await choose('MOA');
  type('Horizontal click', '0,25');
  await press('Save');

  expect(store.get('firearms', firearm.id)).toEqual({
    ...pistol().data,
    id: firearm.id,
    serviceIntervals,
    clickValue: { unit: 'moa', horizontal: 0.25, vertical: 0.25 }
  });
});

test('a new firearm takes the only licence unless it fires pellets, and is offered to sessions with none', async () => {
  const held = licence();
  const { store } = await renderApp({
    path: 'gear/firearms/new',
    records: [held, session(inDays(0))]
  });

  type('Name', 'Club pistol');
  await choose('4.5 mm');
  expect(screen.queryByText(/Licence|Guía/)).toBeNull();
  await choose('.22 LR');
  await press('Save');

  expect(store.list('firearms')).toMatchObject([{ licenceId: held.id }]);
  expect(await screen.findByText('1 session has no firearm.')).toBeTruthy();
});

test('a service that is due shows on Home, and logging it clears it', async () => {
  const firearm = pistol({
    serviceIntervals: [{ kind: 'Cleaning', everyRounds: 50, since: inDays(-9) }]
  });
  const { store } = await renderApp({
    records: [firearm, session(inDays(0), { firearmId: firearm.id })]
  });

  await press(/Cleaning · Club pistol/);
  type('Cost', '12');
  await press('Save');

  expect(store.list('maintenance')).toMatchObject([
    { kind: 'Cleaning', atRoundCount: 50, costCents: 1200 }
  ]);
  expect(screen.queryByText('Service due')).toBeNull();
});

test('sight changes add up to the net clicks from zero', async () => {
  const firearm = pistol();
  const earlier = record('sights', {
    firearmId: firearm.id,
    date: inDays(-1),
    clicksH: 1,
    clicksV: 2
  });

  await renderApp({
    path: `gear/firearms/${firearm.id}`,
    records: [firearm, earlier]
  });
  await press('Log sight change');
  type('Horizontal clicks', '4');
  fireEvent.press(screen.getByRole('tab', { name: 'Left' }));
  await press('Save');

  expect(await screen.findByTestId('net-clicks')).toHaveTextContent(
    '3 left · 2 up'
  );
});

test('a firearm in use can only be archived; an unused one is deleted with Undo', async () => {
  const firearm = pistol();
  const fired = session(inDays(0), { firearmId: firearm.id });
  const { store } = await renderApp({
    path: `gear/firearms/${firearm.id}`,
    records: [firearm, fired]
  });

  await press('More actions');
  expect(screen.getByText(/archived instead of deleted/)).toBeTruthy();
  expect(screen.queryByText('Delete')).toBeNull();

  await act(() => store.remove('sessions', fired.id));
  expect(screen.getByText(/Recently deleted names it/)).toBeTruthy();
  expect(screen.queryByText('Delete')).toBeNull();

  await act(() => store.deleteForGood('sessions', [fired.id]));
  await press('Delete');
  expect(store.list('firearms')).toEqual([]);
  await press('Undo');
  expect(store.list('firearms')).toHaveLength(1);
});

test('a lot whose profile and licence are missing opens, warns of negative stock and takes a count', async () => {
  const lot = record('purchases', {
    ammoProfileId: newId(),
    licenceId: newId(),
    quantity: 30,
    date: inDays(-2)
  });

  await renderApp({
    path: `gear/purchases/${lot.id}`,
    records: [lot, session(inDays(-1), { ammoLotId: lot.id })]
  });
  expect(screen.getByTestId('lot-stock')).toHaveTextContent('-20');

  await press('Count stock');
  type('Rounds left', '5');
  await press('Save');
  expect(screen.getByTestId('lot-stock')).toHaveTextContent('5');
});

test('many sessions take a firearm at once, keep their ammunition, and go back with Undo', async () => {
  const [firearm, ammo] = [pistol(), rimfire()];
  const sessions = [
    session(inDays(-1)),
    session(inDays(-2), { ammoProfileId: ammo.id, pricePerRound: 0.1 })
  ];
  const { store } = await renderApp({
    path: `gear/assign?firearmId=${firearm.id}`,
    records: [firearm, ammo, ...sessions]
  });
  const gear = () =>
    store.summaries.all().map(each => [each.firearmId, each.pricePerRound]);

  await press('Select all');
  await press('Assign to 2 sessions');
  expect(gear()).toEqual([
    [firearm.id, undefined],
    [firearm.id, 0.1]
  ]);

  await press('Undo');
  expect(gear()).toEqual([
    [undefined, undefined],
    [undefined, 0.1]
  ]);
});
