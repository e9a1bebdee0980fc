import { act, fireEvent, screen } from '@testing-library/react-native';
import { shotRows } from '@shooting/testing/files/siusdata-text';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';
import { choose } from '../sessions/session-fixtures';

const LICENCE_ID = '3f2b8c1e-0d4a-4f6b-9c7e-1a2b3c4d5e6f';
const LICENCE = {
  class: 'F',
  number: '1',
  issueDate: '2020-01-01',
  expiryDate: '2099-01-01'
} as const;

const mockCopy = { text: '', exists: true };

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: [{ name: '20250310.csv', uri: 'file:///cache/copy.csv' }]
  })
}));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: jest.fn(() => ({
    size: mockCopy.text.length,
    exists: true,
    bytes: async () => new TextEncoder().encode(mockCopy.text),
    delete: () => (mockCopy.exists = false)
  }))
}));

async function pickFile(rows: string[]) {
  Object.assign(mockCopy, { text: rows.join('\n'), exists: true });
  await press('Choose files');
}

test('a card is imported, and the copy that holds other people’s shots is deleted', async () => {
  const { store } = await renderApp({ path: 'sessions/import' });

  await pickFile([
    ...shotRows(30),
    ...shotRows(5, { startNumber: 8, lane: 4 })
  ]);
  expect(mockCopy.exists).toBe(false);
  fireEvent.press(
    await screen.findByRole('checkbox', { name: /Start number 7/ })
  );
  await press('Continue');
  await press('Import');

  expect(await screen.findByTestId('import-outcome')).toHaveTextContent(
    /1\ssession/
  );
  expect(store.summaries.all()).toMatchObject([{ day: '2025-03-10' }]);
  expect(store.get('settings', 'startNumber')?.value).toBe(7);
});

test('a card that several disciplines could have made waits for its discipline', async () => {
  const { store } = await renderApp({ path: 'sessions/import' });

  await pickFile(shotRows(5, { programme: 99 }));
  await press('Import');
  expect(
    screen.getByText('Choose the discipline that you shot.')
  ).toBeOnTheScreen();
  await press('Discipline: Choose');
  await choose('radio', '50m Pistol');
  await press('Import');
  await screen.findByTestId('import-outcome');

  expect(store.summaries.all()).toMatchObject([
    { disciplineCode: '50m-pistol' }
  ]);
});

test('a sheet’s purchases count against the one licence, and pellets against none', async () => {
  const { store } = await renderApp({ path: 'sessions/import' });

  await act(() => store.save('licences', LICENCE_ID, LICENCE));
  await pickFile([
    'Date,Ammunition,Calibre,Quantity',
    '2025-03-01,SK,.22 LR,500',
    '2025-03-02,R10,4.5,500'
  ]);
  expect(await screen.findByTestId('rows-to-import')).toHaveTextContent('2');
  await press('Import');
  await screen.findByTestId('import-outcome');

  expect(store.list('purchases').map(each => each.licenceId)).toEqual([
    LICENCE_ID,
    undefined
  ]);
});

test('a permit that the licence lacks is asked about', async () => {
  const { store } = await renderApp({ path: 'sessions/import' });

  await act(() => store.save('licences', LICENCE_ID, LICENCE));
  await pickFile([
    'Date,Ammunition,Calibre,Quantity,Permit,Shop',
    '2025-03-01,SK,.22 LR,500,12/345,Álvarez'
  ]);
  await screen.findByText('Which permit is this?');
  await press('Import');
  await press(/^“12\/345”/);
  await choose('radio', 'Ordinary quota');
  await press('Import');
  await screen.findByTestId('import-outcome');

  expect(store.list('purchases')).toMatchObject([
    { chargedTo: 'quota', shop: 'Álvarez' }
  ]);
});

test('a row with a corrected total is asked about, and updates its session', async () => {
  const { store } = await renderApp({ path: 'sessions/import' });
  const start = ['Date,Discipline,Total', '2025-03-01,Air Rifle,601.2'];

  await pickFile([...start, '2025-03-08,Air Rifle,605.4']);
  await screen.findByTestId('rows-to-import');
  await press('Import');
  await screen.findByTestId('import-outcome');
  await press('Import more');
  await pickFile([...start, '2025-03-08,Air Rifle,615.4']);

  expect(
    await screen.findByRole('checkbox', { checked: true })
  ).toHaveTextContent(/Corrects 605.4.*Differs in: Scores/);
  await press('Import');
  expect(await screen.findByTestId('import-outcome')).toHaveTextContent(
    /1\ssession updated/
  );
  expect(store.summaries.all().map(({ total }) => total)).toEqual([
    615.4, 601.2
  ]);
});

test('a refusal is in the user’s language', async () => {
  await renderApp({ path: 'sessions/import', settings: { language: 'es' } });
  mockCopy.text = shotRows(1, { primary: 'n/a' }).join('');
  await press('Elegir archivos');

  expect(
    await screen.findByText('En la línea 1, «n/a» no vale como puntuación.')
  ).toBeOnTheScreen();
});

test('a long reading shows its progress, and Cancel stops it', async () => {
  let now = Date.now();

  await renderApp({ path: 'sessions/import' });
  mockCopy.text = shotRows(30).join('\n');
  // Every step seems to fill a slice, and the next slice waits for the test.
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask']
  });

  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 50));

  fireEvent.press(screen.getByRole('button', { name: 'Choose files' }));
  await act(async () => undefined);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  clock.mockRestore();
  jest.useRealTimers();

  expect(screen.getByRole('button', { name: 'Choose files' })).toBeEnabled();
});
