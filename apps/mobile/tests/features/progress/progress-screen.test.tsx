import { packShots } from '@shooting/domain/sessions/packed-shots';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import { fireEvent, screen } from '@testing-library/react-native';
import { TimeChart } from '@/components/charts/time-chart';
import type { TimePlotProps } from '@/components/charts/time-plot';
import { useChoicesStore } from '@/features/progress/progress-choices.store';
import { deviceToday } from '@/lib/use-today';
import { newId } from '@/store/new-id';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';
import { LONG_AGO, match } from './matches';

async function choosePeriod(name: string) {
  await press('Period: All time');
  fireEvent.press(await screen.findByRole('radio', { name }));
}

beforeEach(() => useChoicesStore.setState(useChoicesStore.getInitialState()));

test('with no session, Progress says how to begin', async () => {
  await renderApp({ path: 'progress' });

  expect(screen.getByTestId('level')).toHaveTextContent('Not enough data');
  expect(
    screen.getByText('Your progress starts with one session')
  ).toBeOnTheScreen();
});

test('one session with no positions gives a record and claims no trend', async () => {
  await renderApp({ path: 'progress', records: [match(560)] });

  expect(screen.getByTestId('record-total')).toHaveTextContent('560');

  for (const text of [
    '2 more scored sessions give you a level.',
    'Needs ten shots with positions',
    'Not enough sessions for a chart',
    'Too few sessions to tell',
    'No single shots yet'
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('two sessions give a chart that a screen reader can hear and step through', async () => {
  await renderApp({
    path: 'progress',
    records: [match(550, LONG_AGO), match(561)]
  });

  const chart = screen.getByRole('slider', {
    name: /^Total in 2 sessions, from 1 May 2020 .* Lowest 550, highest 561, average 555.5, latest 561\.$/
  });

  expect(screen.getByTestId('readout-total')).toHaveTextContent('561');
  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' }
  });
  expect(screen.getByTestId('readout-total')).toHaveTextContent('550');
  expect(screen.getByText('555.5')).toBeOnTheScreen();
  expect(screen.getByText('No group sizes to chart')).toBeOnTheScreen();
});

test('in imperial units, group sizes are charted in inches, with ticks that differ', async () => {
  const group = (radiusMm: number) =>
    match(0, {
      totals: undefined,
      shots: packShots(
        Array.from({ length: 10 }, (_, at) => ({
          seriesNo: 1,
          index: at + 1,
          value: 10,
          hasDecimal: false,
          isX: false,
          isWarmup: false,
          xMm: at % 2 ? radiusMm : -radiusMm,
          yMm: 0
        }))
      )
    });

  await renderApp({
    path: 'progress',
    records: [group(2.54), group(5.08)],
    settings: { units: 'imperial' }
  });

  const { points, formatTick } = screen.UNSAFE_getAllByType(TimeChart).at(-1)
    ?.props as TimePlotProps;

  expect(points.map(({ value }) => value)).toEqual([
    expect.closeTo(0.1),
    expect.closeTo(0.2)
  ]);
  expect([0.1, 0.1025, 0.105].map(formatTick)).toEqual([
    '0.1',
    '0.1025',
    '0.105'
  ]);
});

test('an open goal says how far it lies above the best result', async () => {
  const data = { disciplineCode: '10m-air-pistol' as const, total: 565 };

  await renderApp({
    records: [match(561), { kind: 'goals', id: newId(), data }]
  });

  expect(screen.getByText('4 above your best')).toBeOnTheScreen();
});

test('the season has a record of its own, and a record opens its runners-up', async () => {
  await renderApp({
    path: 'progress',
    records: [match(570, LONG_AGO), match(555), match(552)]
  });

  expect(screen.getByTestId('level')).toHaveTextContent('Competition');
  expect(
    screen.getByText(/average 559 out of 600. Elite starts at 564/)
  ).toBeOnTheScreen();
  await choosePeriod(`Season ${deviceToday().slice(0, 4)}`);
  expect(screen.getByTestId('record-total')).toHaveTextContent('555');
  await press(/^Total · Full match/);
  expect(screen.getByText('Runners-up')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /552$/ })).toBeOnTheScreen();
});

test('an address that names no record says so', async () => {
  await renderApp({ path: 'progress/records/constructor/nothing' });

  expect(screen.getByText('No result holds this record')).toBeOnTheScreen();
});

test('1,000 sessions are thinned on the chart and all counted in the zones', async () => {
  await renderApp({
    path: 'progress',
    records: listSampleRecords(
      sampleHistory({ sessions: 1000, days: 365, today: deviceToday() })
    )
  });

  expect(screen.getAllByText(/^Dots are the highs and lows/)).toHaveLength(2);
  expect(
    screen.getByText(/^\d\d,\d{3} of \d\d,\d{3} shots drawn$/)
  ).toBeOnTheScreen();
  expect(screen.getByTestId('zone-X')).toBeOnTheScreen();
});

test('a filter that leaves nothing says so, and is kept for its own discipline', async () => {
  await renderApp({
    path: 'progress',
    records: [
      match(560, LONG_AGO),
      match(540, { ...LONG_AGO, disciplineCode: '50m-pistol' })
    ]
  });
  await choosePeriod('Past month');
  fireEvent.press(screen.getByRole('radio', { name: '50m Pistol' }));
  expect(screen.getByTestId('record-total')).toHaveTextContent('540');
  fireEvent.press(screen.getByRole('radio', { name: '10m Air Pistol' }));
  await press('Clear filters');
  expect(screen.getByTestId('record-total')).toHaveTextContent('560');
});

/** Standard Pistol, stopped halfway through its last stage. */
const partial = match(0, {
  disciplineCode: '25m-standard-pistol',
  totals: Array.from({ length: 10 }, () => ({ shots: 5, total: 45 }))
});

test("a session's records share one row, which opens the weightiest", async () => {
  await renderApp({ path: `sessions/${partial.id}`, records: [partial] });
  expect(
    screen.getByText(
      'Best series · Total (50 shots) · 150 seconds · 20 seconds'
    )
  ).toBeOnTheScreen();
  await press(/^Personal record/);

  expect(await screen.findByText('Open the session')).toBeOnTheScreen();
});

test('a course of several stages is named by its shots in each', async () => {
  await renderApp({ path: 'progress', records: [partial] });

  expect(
    screen.getByRole('tab', { name: 'Total · 50 shots (20+20+10)' })
  ).toBeOnTheScreen();
});
