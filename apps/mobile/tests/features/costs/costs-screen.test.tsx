import { screen } from '@testing-library/react-native';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';
import { choose, inDays, pistol, record, session } from '../gear/gear-records';

test('costs add ammunition and upkeep, and can be held to one firearm', async () => {
  const [serviced, spare] = [pistol(), pistol({ name: 'Spare' })];

  await renderApp({
    path: 'costs',
    records: [
      serviced,
      spare,
      record('maintenance', {
        firearmId: serviced.id,
        date: inDays(-1),
        kind: 'Springs',
        costCents: 1000
      }),
      session(inDays(0), { firearmId: serviced.id, pricePerRound: 0.2 }),
      session(inDays(0), { firearmId: spare.id, pricePerRound: 0.1 })
    ]
  });

  expect(screen.getByTestId('cost-per-shot')).toHaveTextContent('€0.25');
  expect(screen.getByTestId('cost-per-session')).toHaveTextContent('€12.50');
  expect(screen.getByTestId('cost-week')).toHaveTextContent('€25.00');

  await choose('Spare');
  expect(screen.getByTestId('cost-month')).toHaveTextContent('€5.00');
});

test("a session's unknown cost leads to its gear", async () => {
  const bare = session(inDays(0));

  await renderApp({ path: `sessions/${bare.id}`, records: [pistol(), bare] });
  await press(/^Needs gear/);

  expect(await screen.findByRole('button', { name: /^Firearm/ })).toBeTruthy();
});

test('with no gear in the account, a session asks for none', async () => {
  const bare = session(inDays(0));

  await renderApp({ path: `sessions/${bare.id}`, records: [bare] });

  expect(screen.getByRole('button', { name: 'More actions' })).toBeTruthy();
  expect(screen.queryByTestId('session-cost')).toBeNull();
});

test('a session that outlasts its lot names the next one, and pays its price', async () => {
  const ammo = record('ammo', { name: 'Club', calibre: '.22 LR' });
  const lot = (lotNumber: string, quantity: number, totalPriceCents: number) =>
    record('purchases', {
      ammoProfileId: ammo.id,
      date: inDays(-1),
      lotNumber,
      quantity,
      totalPriceCents
    });
  const [spent, next] = [lot('A', 30, 300), lot('B', 100, 3000)];
  const fired = session(inDays(0), { ammoLotId: spent.id });

  await renderApp({
    path: `sessions/${fired.id}`,
    records: [ammo, spent, next, fired]
  });

  expect(await screen.findByTestId('session-cost')).toHaveTextContent(
    /lot B · 20 rounds.*In place of Club · lot A.*€9\.00/
  );
});
