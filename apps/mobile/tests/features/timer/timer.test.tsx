import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import { startRun } from '@shooting/domain/timer/run';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within
} from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, type AppStateStatus } from 'react-native';
import { tones } from '@/platform/tones';
import { device } from '../../support/fake-device';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined)
}));

const SLOW_STAGE = { discipline: BUILT_IN['25m-standard-pistol'], part: 0 };

const play = jest.spyOn(tones, 'play');
const appStateListeners = new Set<(state: AppStateStatus) => void>();

jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
  appStateListeners.add(listener);

  return { remove: () => void appStateListeners.delete(listener) };
});

beforeEach(() => jest.clearAllMocks());

const moveTo = (state: AppStateStatus) =>
  act(async () => [...appStateListeners].forEach(listener => listener(state)));

/** As the app finds it after a kill: 23 s into the second series' 150. */
async function restoreMidSeries() {
  const { store } = await renderApp({ path: 'timer' });
  const run = startRun(SLOW_STAGE, Date.now() - 367_000);

  await act(() => store.local.set('timer-run', run));
}

test('a started timer keeps the screen awake until it is stopped', async () => {
  await renderApp({ path: 'timer' });
  fireEvent.press(screen.getByRole('radio', { name: /Match clock/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));

  expect(
    await screen.findByRole('heading', { name: 'Series 1 to 6' })
  ).toBeOnTheScreen();
  expect(screen.getByTestId('timer-phase')).toHaveTextContent('Prepare');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));

  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalled());
});

test('a restored timer shows the true phase and replays no cue', async () => {
  await restoreMidSeries();

  expect(screen.getByText('Series 2 of 4')).toBeOnTheScreen();
  expect(screen.getByTestId('timer-phase')).toHaveTextContent('Fire');
  expect(play).not.toHaveBeenCalled();
});

test('in the background each phase ends with a notification, and they go on return', async () => {
  await restoreMidSeries();

  await moveTo('background');
  await waitFor(() => expect(device.scheduled.size).toBe(7));

  expect([...device.scheduled.values()][0]).toMatchObject({
    content: {
      title: 'Time is up: stop',
      body: 'Series 2 of 4',
      sound: 'stop.wav'
    }
  });

  await moveTo('active');
  await waitFor(() => expect(device.scheduled.size).toBe(0));
});

test('Home leads back to a timer that is under way, and not to one that has ended', async () => {
  const { store } = await renderApp();
  const startAgo = (ms: number) =>
    act(() =>
      store.local.set('timer-run', startRun(SLOW_STAGE, Date.now() - ms))
    );

  await startAgo(86_400_000);
  expect(screen.queryByText(/The timer is/)).toBeNull();

  await startAgo(367_000);
  fireEvent.press(
    await screen.findByRole('button', { name: 'The timer is running' })
  );
  expect(await screen.findByText('Series 2 of 4')).toBeOnTheScreen();
});

test('the rest takes the series just shot and no more, and the run ends in a session', async () => {
  const { store } = await renderApp({ path: 'timer' });

  // The first series is over after 217 s.
  await act(() =>
    store.local.set('timer-run', {
      ...startRun(SLOW_STAGE, Date.now() - 220_000),
      pausedAt: Date.now()
    })
  );

  for (const key of ['10', '9', '9', '8', 'X', '7']) {
    await act(async () =>
      fireEvent.press(within(screen.getByTestId('keypad')).getByText(key))
    );
  }

  await press('Timer');
  await press('Stop');
  await press(/^Series 1, shot 2:/);
  await press(/^Erase/);
  // Not awaited: Save settles only once its question is answered.
  fireEvent.press(screen.getByRole('button', { name: 'Save session' }));
  expect(await screen.findByText('Save with a gap?')).toBeOnTheScreen();
  await press('Keep editing');
  await waitFor(() =>
    expect(screen.queryByText('Save with a gap?')).toBeNull()
  );
  await act(async () =>
    fireEvent.press(within(screen.getByTestId('keypad')).getByText('9'))
  );
  await press('Save session');

  expect(await screen.findByTestId('session-total')).toHaveTextContent('46');
  expect(store.summaries.all()).toMatchObject([
    { disciplineCode: '25m-standard-pistol', shotCount: 5 }
  ]);
  expect(store.local.get('timer-draft')).toBeUndefined();
});
