import { toJson } from '@shooting/domain/json';
import { withShotCount } from '@shooting/domain/scoreboard/shot-edits';
import { countShots } from '@shooting/domain/sessions/counted-shots';
import { NO_SHOTS } from '@shooting/domain/sessions/packed-shots';
import { SAMPLE_DISCIPLINE } from '@shooting/testing/sample/sample-discipline';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';
import { choose, sessionRecord } from './session-fixtures';

/** What was drawn: a series by its place, or a part of the form. */
const mockDrawn: (number | string)[] = [];

jest.mock('@/features/entry/hooks/use-session-form', () => ({
  useSessionForm(original: unknown) {
    mockDrawn.push('form');

    return jest
      .requireActual('@/features/entry/hooks/use-session-form')
      .useSessionForm(original);
  }
}));
jest.mock('@/features/entry/hooks/use-entry-setup', () => ({
  useEntrySetup() {
    mockDrawn.push('scores');

    return jest
      .requireActual('@/features/entry/hooks/use-entry-setup')
      .useEntrySetup();
  }
}));

jest.mock('@/features/entry/hooks/use-entry-series', () => {
  const actual = jest.requireActual('@/features/entry/hooks/use-entry-series');

  return {
    useEntrySeries(at: number) {
      mockDrawn.push(at);

      return actual.useEntrySeries(at);
    }
  };
});

async function tap(...keys: (string | number)[]) {
  for (const key of keys) {
    const keypad = within(screen.getByTestId('keypad'));

    await act(async () => fireEvent.press(keypad.getByText(String(key))));
  }
}

const runningTotal = () => screen.getByTestId('running-total');

async function type(label: string, text: string) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text)
  );
}

test('a tap draws its own series again, and neither another nor the form', async () => {
  await renderApp({ path: 'sessions/new' });
  await tap(9);
  mockDrawn.length = 0;
  await tap(10);

  expect(mockDrawn).toEqual([0]);
});

test('shots advance, and are corrected, erased and undone', async () => {
  const { store } = await renderApp({ path: 'sessions/new' });

  await tap('X', 9, 8);
  await press('Series 1, shot 2: 9');
  await tap(7, 10);
  expect(runningTotal()).toHaveTextContent('35');
  await press('Series 1, shot 1: X');
  await press('Erase this shot');
  expect(runningTotal()).toHaveTextContent('25');
  await press('Undo the last shot');
  await press('Undo the last shot');
  await press('Save');

  expect(await screen.findByTestId('session-total')).toHaveTextContent('25');
  expect(store.summaries.all()).toMatchObject([{ shotCount: 3, innerTens: 1 }]);
});

test('a decimal shot is its ring and then its tenth', async () => {
  const { store } = await renderApp({
    path: 'sessions/new',
    settings: { mainDiscipline: '10m-air-rifle' }
  });

  await tap(10, '10.4', 9, '9.8', 0);
  await press('Save');

  expect(store.summaries.all()).toMatchObject([
    { total: 20.2, shotCount: 3, innerTens: 1 }
  ]);
});

test('a total out of range is named beside its field, and nothing typed is lost', async () => {
  const { store } = await renderApp({ path: 'sessions/new' });

  await choose('radio', 'Series totals');
  await type('Series 1', '95');
  await type('Series 2', '101');
  await press('Save');
  expect(screen.getByText('Enter a total from 0 to 100.')).toBeOnTheScreen();
  await type('Series 2', '91');
  await press('Save');

  expect(store.summaries.all()).toMatchObject([{ total: 186, shotCount: 20 }]);
});

test('a failing device store is reported, and the entry saves once it works again', async () => {
  const { store } = await renderApp({ path: 'sessions/new' });
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const write = jest
    .spyOn(store.database, 'write')
    .mockRejectedValue(new Error('The device is full.'));

  await tap(9, 10);
  expect(screen.getByText(/could not store the draft/)).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  write.mockRestore();
  warn.mockRestore();
  await press('Save');

  expect(store.summaries.all()).toMatchObject([{ total: 19 }]);
});

test('Cancel asks first, and then drops the draft', async () => {
  await renderApp({ path: 'sessions/new' });
  await tap(9);
  // Not awaited: Cancel settles only once its question is answered.
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await press('Discard');
  await press('New session');

  expect(runningTotal()).toHaveTextContent('0');
});

test('correcting one shot keeps the positions of the others', async () => {
  const record = sessionRecord('10m-air-pistol');
  const { store } = await renderApp({
    path: `sessions/${record.id}/edit`,
    records: [record]
  });

  await press(/^Series 1, shot 1:/);
  await tap(0);
  await press('Save');

  expect(countShots(store.get('sessions', record.id)!).series[1]).toEqual(
    countShots(record.data).series[1]
  );
  expect(store.summaries.get(record.id)?.positionedShots).toBe(59);
});

test('a scoreboard’s session offers only its gear, notes and match mark', async () => {
  const synced = sessionRecord('25m-pistol', {
    via: 'provider',
    card: { id: 'one' }
  });
  const record = { ...synced, data: toJson(withShotCount(synced.data, 59)) };
  const { store } = await renderApp({
    path: `sessions/${record.id}/edit`,
    records: [record]
  });

  expect(screen.queryByTestId('keypad')).toBeNull();
  await type('Notes', 'New grip');
  await choose('switch', 'This was a match');
  await press('Save');

  expect(store.get('sessions', record.id)).toEqual({
    ...record.data,
    id: record.id,
    notes: 'New grip',
    isMatch: true
  });
});

test('its shots are adjusted from the form, and neither save undoes the other', async () => {
  const record = sessionRecord('25m-pistol', {
    via: 'provider',
    card: { id: 'one' }
  });
  const { store } = await renderApp({
    path: `sessions/${record.id}/edit`,
    records: [record]
  });

  await type('Notes', 'New grip');
  await press('Adjust shots');
  await act(() =>
    store.update('sessions', record.id, session => ({
      ...session,
      shotRoles: withShotCount(record.data, 59).shotRoles
    }))
  );
  await press('Cancel');
  await press('Save');

  expect(store.get('sessions', record.id)).toMatchObject({
    notes: 'New grip',
    shotRoles: withShotCount(record.data, 59).shotRoles
  });
});

test('a refused save says why above the keys, until the next tap', async () => {
  await renderApp({ path: 'sessions/new' });
  await press('Save');
  expect(screen.getByText(/Enter at least one shot/)).toBeOnTheScreen();
  expect(screen.queryByTestId('snackbar')).toBeNull();
  await tap(9);

  expect(screen.queryByText(/Enter at least one shot/)).toBeNull();
});

test('the running total and a refusal are spoken on iOS', async () => {
  const announce = jest.spyOn(
    AccessibilityInfo,
    'announceForAccessibilityWithOptions'
  );

  await renderApp({ path: 'sessions/new' });
  announce.mockClear();
  await press('Save');
  await tap(9);

  expect(announce.mock.calls.map(([words]) => words)).toEqual(
    process.env.EXPO_OS === 'ios'
      ? ['Enter at least one shot, series total or round.', '9. 1 of 60 shots']
      : []
  );
});

test('a discipline of a later release keeps its scores out of the form', async () => {
  const record = sessionRecord('25m-pistol', { disciplineCode: 'later' });
  const { store } = await renderApp({
    path: `sessions/${record.id}/edit`,
    records: [record]
  });

  expect(screen.queryByTestId('keypad')).toBeNull();
  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  await type('Notes', 'Windy');
  await press('Save');

  expect(store.get('sessions', record.id)).toEqual({
    ...record.data,
    id: record.id,
    notes: 'Windy'
  });
});

test('the form names a discipline that has left the catalogue', async () => {
  const record = sessionRecord('25m-pistol', {
    disciplineCode: 'gone',
    ownDiscipline: SAMPLE_DISCIPLINE,
    shots: NO_SHOTS
  });

  await renderApp({ path: `sessions/${record.id}/edit`, records: [record] });

  expect(screen.getByText(SAMPLE_DISCIPLINE.name)).toBeOnTheScreen();
});
