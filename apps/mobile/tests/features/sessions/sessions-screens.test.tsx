import { packShots } from '@shooting/domain/sessions/packed-shots';
import { screen } from '@testing-library/react-native';
import { newId } from '@/store/new-id';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';
import { choose, sessionRecord } from './session-fixtures';

const rows = () => screen.queryAllByTestId('session-row');

test('the list filters by discipline and source, and marks what is unsent', async () => {
  await renderApp({
    path: 'sessions',
    records: [
      sessionRecord('10m-air-pistol'),
      sessionRecord('10m-air-pistol', { via: 'scan' }),
      sessionRecord('25m-pistol')
    ]
  });

  expect(screen.getAllByText('Not synced yet')).toHaveLength(3);
  await press('Source: All');
  await choose('radio', 'Scan');
  expect(rows()).toHaveLength(1);
  await press('Discipline: All');
  await choose('radio', '25m Pistol');
  await press('Clear filters');
  expect(rows()).toHaveLength(3);
});

test('a two-stage match shows one face and one series at a time', async () => {
  const record = sessionRecord('25m-pistol');

  await renderApp({ path: `sessions/${record.id}`, records: [record] });
  expect(
    screen.getByLabelText('25/50m precision target with 30 hits')
  ).toBeOnTheScreen();
  await choose('tab', 'Rapid fire');
  await choose('radio', '7');

  expect(
    screen.getByLabelText('25m rapid fire target with 5 hits')
  ).toBeOnTheScreen();
  expect(screen.getByText('Group · Series 7')).toBeOnTheScreen();
});

test('F-Class is drawn on a grid, with a radius and no potential', async () => {
  const record = sessionRecord('f-class-50m', {
    shots: packShots(
      [-3, 3].map((xMm, at) => ({
        seriesNo: 1,
        index: at + 1,
        value: 5,
        hasDecimal: false,
        isX: true,
        isWarmup: false,
        xMm,
        yMm: 0
      }))
    )
  });

  await renderApp({ path: `sessions/${record.id}`, records: [record] });

  expect(
    screen.getByLabelText('Millimetre grid with 2 hits')
  ).toBeOnTheScreen();
  expect(screen.getByText('2V')).toBeOnTheScreen();
  expect(screen.getByTestId('mean-radius')).toHaveTextContent('3.0 mm');
  expect(screen.getByText('Ring sizes unknown')).toBeOnTheScreen();
});

test('a session that does not exist says so and leads to the list', async () => {
  await renderApp({ path: `sessions/${newId()}` });
  await press('See all sessions');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});
