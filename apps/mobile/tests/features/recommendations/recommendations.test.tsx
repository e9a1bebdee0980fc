import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { simulateSession } from '@shooting/testing/sample/simulated-shooter';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../support/render-app';
import { newId } from '@/store/new-id';

const random = seededRandom(3);
const lowRight = {
  kind: 'sessions',
  id: random.id(),
  data: simulateSession(
    random,
    { spread: 0.7, bias: { x: 1.5, y: -1.5 } },
    { disciplineCode: '10m-air-pistol', startAt: Date.now() - 86_400_000 }
  )
} as const;
const records = [lowRight];

test('Home shows the top recommendation with its evidence', async () => {
  await renderApp({ records });

  expect(screen.getByText('Your group sits low right')).toBeOnTheScreen();
  expect(screen.getByText(/mm from the middle .* 1 session/)).toBeOnTheScreen();
});

test('the zero check gives the offset and its cost as its reason', async () => {
  await renderApp({ path: 'recommendations', records });

  expect(
    await screen.findByText(
      /^Your group sits low right\. .* \d+\.\d\smm .* about \d+\.\d points a session\.$/
    )
  ).toBeOnTheScreen();
});

test('a left-hander gets mirrored advice and the same sight correction', async () => {
  await renderApp({
    path: 'recommendations',
    records,
    settings: { hand: 'left' }
  });

  expect(await screen.findByText(/jerk the trigger/)).toBeOnTheScreen();
  expect(screen.getByText(/move the hits up and left/)).toBeOnTheScreen();
});

test('a dismissed one is stored in English whatever the language, and undo brings it back', async () => {
  const { store } = await renderApp({
    path: 'recommendations',
    records,
    settings: { language: 'es' }
  });
  const buttons = await screen.findAllByRole('button', { name: 'Descartar' });

  buttons.slice(0, 1).forEach(button => fireEvent.press(button));

  expect(await screen.findByText('Descartada')).toBeOnTheScreen();
  expect(store.list('recommendations')).toMatchObject([
    {
      status: 'dismissed',
      category: 'Suggested training',
      text: '10m Air Pistol: Check your zero'
    }
  ]);

  fireEvent.press(await screen.findByRole('button', { name: 'Deshacer' }));

  await waitFor(() => expect(screen.queryByText('Descartada')).toBeNull());
  expect(store.list('recommendations')).toEqual([]);
});

test('a done one outlives its session', async () => {
  await renderApp({
    path: 'recommendations',
    records: [
      {
        kind: 'recommendations',
        id: random.id(),
        data: {
          category: 'Mental',
          text: 'Rehearse each shot',
          status: 'done',
          linkedSessionId: lowRight.id
        }
      }
    ]
  });

  expect(await screen.findByText('Rehearse each shot')).toBeOnTheScreen();
  expect(screen.getByText('The linked session was deleted.')).toBeOnTheScreen();
});

test('Mark done can log dry fire, which has no rounds and no score', async () => {
  const { store } = await renderApp({
    path: 'recommendations',
    records: [
      {
        kind: 'recommendations',
        id: newId(),
        data: { category: 'Coach', text: 'Hold still', status: 'open' }
      }
    ]
  });

  fireEvent.press(await screen.findByRole('button', { name: /Mark done/ }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Dry fire, 20 min' })
  );

  expect(await screen.findByTestId('session-row')).toHaveTextContent(
    /Dry fire, 20 min/
  );
  expect(store.summaries.all()).toMatchObject([
    { shotCount: 0, warmupShots: 0, countsForScore: false }
  ]);
});
