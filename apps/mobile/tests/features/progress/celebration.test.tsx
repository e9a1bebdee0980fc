import { act, screen, within } from '@testing-library/react-native';
import { useCalmMotion } from '@/theme/motion';
import { device } from '../../support/fake-device';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';
import { LONG_AGO, match } from './matches';

const HIDDEN = { includeHiddenElements: true };

async function appWith560() {
  const { store } = await renderApp({
    path: 'progress',
    records: [match(560, LONG_AGO)]
  });

  return store;
}

afterEach(() => {
  jest.useRealTimers();
  act(() => useCalmMotion.setState(false, true));
});

test('acceptance check 5: beating 560 with 565 plays confetti and a medal, notifies and sets the record', async () => {
  const store = await appWith560();

  await act(() => store.saveMany([match(565)]));

  expect(
    within(screen.getByTestId('celebration')).getByText(
      '+5 on your previous best of 560'
    )
  ).toBeOnTheScreen();
  expect(screen.getByTestId('confetti', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByTestId('medal')).toBeOnTheScreen();
  expect(device.shown.map(({ content }) => content)).toMatchObject([
    {
      title: 'New personal record',
      body: '10m Air Pistol, Total: 565. +5 on your previous best of 560.'
    }
  ]);
  expect(screen.getByTestId('record-total')).toHaveTextContent('565');
});

test('acceptance check 6: deleting the record falls back to 560, and undo is quiet', async () => {
  const record = match(565);
  const { store } = await renderApp({
    path: 'progress',
    records: [match(560, LONG_AGO), record]
  });
  const undo = await act(() => store.remove('sessions', record.id));

  expect(screen.getByTestId('record-total')).toHaveTextContent('560');
  await act(undo);
  expect(screen.getByTestId('record-total')).toHaveTextContent('565');
  expect(screen.queryByTestId('celebration')).toBeNull();
  expect(device.shown).toEqual([]);
});

test('with reduced motion and no permission, a still medal shows in the app only', async () => {
  device.notificationsAllowed = false;

  const store = await appWith560();

  act(() => useCalmMotion.setState(true, true));
  await act(() => store.saveMany([match(565)]));

  expect(screen.getByTestId('medal')).toBeOnTheScreen();
  expect(screen.queryByTestId('confetti', HIDDEN)).toBeNull();
  expect(device.shown).toEqual([]);
  await press('Close');
  expect(screen.queryByTestId('celebration')).toBeNull();
});

test('200 old sessions that arrive in two batches notify once', async () => {
  const store = await appWith560();
  const hundredUpTo = (best: number) =>
    Array.from({ length: 100 }, (_, at) => match(best - (at % 40), LONG_AGO));

  await act(() => store.saveMany(hundredUpTo(565)));
  await act(() => store.saveMany(hundredUpTo(570)));

  expect(
    screen.getByText('+10 on your previous best of 560')
  ).toBeOnTheScreen();
  expect(device.shown).toHaveLength(1);
});

test('a synced session that stops short celebrates after 30 minutes, with no further change', async () => {
  const half = (total: number) => [{ shots: 10, total }];
  const { store } = await renderApp({
    records: [match(0, { ...LONG_AGO, totals: half(90) })]
  });

  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await act(() =>
    store.saveMany([
      match(0, {
        totals: half(95),
        via: 'provider',
        card: { id: '1' }
      })
    ])
  );
  await act(async () => jest.advanceTimersByTime(29 * 60_000));
  expect(device.shown).toEqual([]);
  await act(async () => jest.advanceTimersByTime(60_000));
  expect(device.shown).toHaveLength(1);
});
