import { camera, resetCamera, writeCachedPhoto } from './fake-camera';
import { FACES } from '@shooting/domain/disciplines/faces';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import {
  drawCard,
  type CardScene
} from '@shooting/testing/target-photo/draw-card';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { toSkiaImage } from '@/features/scan/photo-pixels.service';
import { readDraft, writeDraft } from '@/features/scan/scan.repository';
import { deletePhotoFiles } from '@/platform/photo-files';
import { newId } from '@/store/new-id';
import { press } from '../../support/press';
import { renderApp, startApp } from '../../support/render-app';

/** Small, because drawing is slow inside Jest's sandbox. */
function drawPhoto(scene: Partial<CardScene>, side = 320) {
  const size = { width: side, height: side };
  const picture = drawCard(
    {
      face: FACES['10m-air-pistol'],
      holes: [],
      holeDiameterMm: 4.5,
      ...size,
      ...scene
    },
    seededRandom(1).next
  );

  return { ...size, base64: toSkiaImage(picture)?.encodeToBase64() ?? '' };
}

/** A nine and an eight. */
const SHOT_CARD = drawPhoto(
  {
    holes: [
      { xMm: 10, yMm: 7 },
      { xMm: 12, yMm: -17 }
    ],
    fill: 0.95
  },
  390
);

function expectFilesDeleted(count: number) {
  expect(camera.written.map(file => file.exists)).toEqual(
    new Array(count).fill(false)
  );
}

beforeEach(() => {
  resetCamera();
  camera.photo = SHOT_CARD;
});

test('two cards, from the camera and the library, are saved as one session and leave no file', async () => {
  const { store } = await renderApp({ path: 'scan' });

  await press('Take photo');
  expect(await screen.findByTestId('scan-total')).toHaveTextContent('17');
  expect(screen.getByTestId('sight-correction')).toHaveTextContent(
    /^1[01]\.\d\smm left, [45]\.\d\smm up$/
  );
  expectFilesDeleted(1);

  await press('Next card');
  await press('Library');
  const eight = await screen.findByRole('checkbox', { name: /^Hit 2: 8/ });
  await act(async () => fireEvent.press(eight));
  await press('Remove the hit');
  expect(readDraft(store)?.cards.map(card => card.hits.length)).toEqual([2, 1]);
  await press('Save session');

  await waitFor(() => expect(readDraft(store)).toBeUndefined());
  expect(store.summaries.all()).toMatchObject([
    { source: 'scan', total: 26, shotCount: 3 }
  ]);
  expectFilesDeleted(2);
});

test('a count that differs is told, and the right one is remembered', async () => {
  await renderApp({ path: 'scan' });

  await press('One shot fewer');
  await press('Take photo');
  expect(await screen.findByText('2 hits for 9 shots')).toBeOnTheScreen();
  await press('I fired 2');
  expect(screen.queryByText(/hits for/)).toBeNull();
  await press('Next card');

  expect(screen.getByTestId('scan-shot-count')).toHaveTextContent('2');
});

test('shots that missed the card are saved as zeros, and leave the count as it was', async () => {
  const { store } = await renderApp({ path: 'scan' });

  await press('Take photo');
  await press('8 missed the card');
  expect(screen.queryByText(/hits for/)).toBeNull();
  await press('Next card');
  expect(screen.getByTestId('scan-shot-count')).toHaveTextContent('10');
  await press('Back to the hits');
  await press('Save session');

  expect(store.summaries.all()).toMatchObject([{ total: 17, shotCount: 10 }]);
});

test('an unsaved scan is on Home, and its correction returns after a retake, follows a turn and gives way to the next card', async () => {
  const { store } = await renderApp();
  const hits = [{ xMm: 1, yMm: 1, doubtful: true }];

  await act(() =>
    writeDraft(store, {
      sessionId: newId(),
      disciplineCode: '10m-air-pistol',
      date: '2026-05-04T10:00:00.000Z',
      day: '2026-05-04',
      gear: {},
      cards: [{ stage: 0, holeDiameterMm: 4.5, hits, isUnsure: true }],
      sightedFrom: 1
    })
  );
  await press('A scan of 1 card is not saved yet.');
  expect(await screen.findByText('This score is unsure')).toBeOnTheScreen();
  expect(screen.queryByTestId('sight-correction')).toBeNull();

  await press('Retake this card');
  await press('Take photo');
  expect(await screen.findByTestId('sight-correction')).toHaveTextContent(
    /left, .* up$/
  );
  expect(screen.getByText(/already in the sight log/)).toBeOnTheScreen();

  await press('Turn the card');
  expect(screen.getByTestId('sight-correction')).toHaveTextContent(
    /^[45]\.\d\smm right, 1[01]\.\d\smm up$/
  );
  expect(screen.getByTestId('scan-total')).toHaveTextContent('17');

  await press('Next card');
  await press('Take photo');
  expect(await screen.findByTestId('sight-correction')).toHaveTextContent(
    /^1[01]\.\d\smm left, [45]\.\d\smm up$/
  );
  expect(screen.queryByText(/already in the sight log/)).toBeNull();
});

test.each([
  ['Score as 10m Air Pistol', '10m-air-pistol'],
  ['Keep 25m Standard Pistol', '25m-standard-pistol']
])(
  'a card of another face is questioned: "%s"',
  async (answer, disciplineCode) => {
    const { store } = await renderApp({
      path: 'scan',
      settings: { mainDiscipline: '25m-standard-pistol' }
    });

    await press('Take photo');
    expect(
      await screen.findByText('Is this a 10m air pistol target?')
    ).toBeOnTheScreen();
    expect(readDraft(store)).toBeUndefined();
    await press('One shot fewer');
    await press(answer);
    await press('Next card');
    await press('Take photo');
    await screen.findByTestId('scan-total');

    expect(readDraft(store)).toMatchObject({
      disciplineCode,
      cards: [{ shotCount: 4 }, {}]
    });
  }
);

test('a card that cannot be read as the other face says so', async () => {
  await renderApp({
    path: 'scan',
    settings: { mainDiscipline: '25m-standard-pistol' }
  });

  await press('Take photo');
  await screen.findByText('Is this a 10m air pistol target?');
  jest
    .spyOn(jest.requireActual('@/features/scan/scan.service'), 'scanPhoto')
    .mockResolvedValueOnce({ refusal: 'no-target', target: null });
  await press('Score as 10m Air Pistol');

  expect(await screen.findByText('No target found')).toBeOnTheScreen();
});

test.each([
  ['No hits found, retake', () => drawPhoto({})],
  ['The target must fill the guide', () => drawPhoto({}, 150)],
  ['No target found', () => drawPhoto({ shift: 3 }, 60)],
  ['The photo could not be read', () => ({ ...SHOT_CARD, base64: 'AAAA' })],
  [
    'The photo is too large',
    () => ({ ...SHOT_CARD, width: 9000, height: 8000 })
  ]
])('"%s" keeps no draft and no file', async (message, photo) => {
  const { store } = await renderApp({ path: 'scan' });
  camera.photo = photo();

  // Not `press`: a quick refusal would arrive between its act and the wait.
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo' }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(readDraft(store)).toBeUndefined();
  expectFilesDeleted(1);
});

test('a camera that fails after writing leaves no file', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await renderApp({ path: 'scan' });
  camera.afterWrite = () => Promise.reject(new Error('Capture failed'));

  await press('Take photo');

  expect(
    await screen.findByText('The photo could not be taken. Try again.')
  ).toBeOnTheScreen();
  expectFilesDeleted(1);
  warn.mockRestore();
});

test('a scan shows its progress, and cancelling it leaves no draft and no file', async () => {
  const { store } = await renderApp({ path: 'scan' });
  const shutter = await screen.findByRole('button', { name: 'Take photo' });
  // Holds the scan at its first pause.
  jest.useFakeTimers();

  await act(async () => fireEvent.press(shutter));
  expect(
    screen.getByRole('progressbar', { name: 'Finding the hits…' })
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  jest.useRealTimers();

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  expect(readDraft(store)).toBeUndefined();
  expectFilesDeleted(1);
});

test('start-up deletes the photos that a crash left, even when signed out', async () => {
  writeCachedPhoto('Camera');
  writeCachedPhoto('ImagePicker');

  await startApp();

  expectFilesDeleted(2);
});

test('a picture outside the cache is never deleted', () => {
  const original = new File(Paths.document, 'target.jpg');
  original.create({ intermediates: true });

  deletePhotoFiles(original.uri);

  expect(original.exists).toBe(true);
});

test('a denied camera is explained, with a link to settings and the library still on offer', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  camera.isAllowed = false;
  await renderApp({ path: 'scan' });

  await press('Open settings');

  expect(screen.getByText(/needed to find the hits/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Library' })).toBeEnabled();
  expect(openSettings).toHaveBeenCalled();
});

test('F-Class says that its face is unknown', async () => {
  await renderApp({
    path: 'scan',
    settings: { mainDiscipline: 'f-class-50m' }
  });

  expect(
    await screen.findByText('This target’s rings are unknown')
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('a draft that release 0.2 kept opens and is saved', async () => {
  const { store } = await renderApp();
  const hits = [{ xMm: 1, yMm: 1, doubtful: false }];

  await act(() =>
    store.local.set('scan-draft', {
      sessionId: newId(),
      disciplineCode: '25m-pistol',
      date: '2026-05-04T10:00:00.000Z',
      day: '2026-05-04',
      gear: {},
      cards: [{ stage: 1, holeDiameterMm: 5.6, hits }],
      sightedFrom: 0
    })
  );
  await press('A scan of 1 card is not saved yet.');
  await press('Save session');

  expect(store.summaries.all()).toMatchObject([
    { day: '2026-05-04', total: 10 }
  ]);
});
