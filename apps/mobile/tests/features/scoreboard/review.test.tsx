import type { RecordWrite } from '@shooting/sync/store/record-store';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newId } from '@/store/new-id';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';
import { PISTOL, synced } from './synced-session';

/** Waits for the screen to give up on the server: the review works offline. */
async function openReview(records: RecordWrite[]) {
  const app = await renderApp({ path: 'scoreboard', records });

  await screen.findByText(/^The link cannot be checked/);

  return app;
}

test('an unknown name is asked once, and later sessions follow the answer', async () => {
  const unknown = () => synced(20, { disciplineCode: null });
  const firearm = { kind: 'firearms' as const, id: newId(), data: PISTOL };
  const firearmId = firearm.id;
  const [first, second, late] = [unknown(), unknown(), unknown()];
  const { store } = await openReview([
    firearm,
    first,
    second,
    synced(30, { firearmId })
  ]);

  expect(screen.getAllByText('Which discipline is “Club night”?')).toHaveLength(
    1
  );
  await press('Choose discipline');
  fireEvent.press(await screen.findByRole('radio', { name: '10m Air Pistol' }));
  await screen.findByText('Counted as 10m Air Pistol');
  await act(() => store.saveMany([late]));

  for (const { id } of [first, second, late]) {
    await waitFor(() =>
      expect(store.summaries.get(id)).toMatchObject({
        disciplineCode: '10m-air-pistol',
        firearmId
      })
    );
  }
});

test("an answer gives a new session today's price and nothing archived, and history the gear of its time", async () => {
  const used = {
    firearmId: newId(),
    ammoProfileId: newId(),
    pricePerRound: 0.01
  };
  const recent = synced(20, { disciplineCode: null });
  const history = synced(10, {
    disciplineCode: null,
    card: { exerciseName: 'Club night', isBackfill: true }
  });
  const { store } = await openReview([
    {
      kind: 'firearms',
      id: used.firearmId,
      data: { ...PISTOL, isArchived: true }
    },
    {
      kind: 'ammo',
      id: used.ammoProfileId,
      data: { name: 'Pellets', calibre: '4.5 mm', pricePerRound: 0.02 }
    },
    synced(30, used),
    recent,
    history
  ]);

  await press('Choose discipline');
  fireEvent.press(await screen.findByRole('radio', { name: '10m Air Pistol' }));
  await screen.findByText('Counted as 10m Air Pistol');

  expect(store.summaries.get(history.id)).toMatchObject(used);
  expect(store.summaries.get(recent.id)).toMatchObject({
    ...used,
    firearmId: undefined,
    pricePerRound: 0.02
  });
});

test('Home asks one question and leads to the rest', async () => {
  await renderApp({
    path: 'home',
    records: [synced(20, { disciplineCode: null }), synced(0)]
  });

  expect(await screen.findByText('To review (2)')).toBeVisible();
  expect(screen.queryByText('Count as scored')).toBeNull();
  fireEvent.press(screen.getAllByRole('button', { name: 'See all' })[0]!);
  expect(await screen.findByText('Count as scored')).toBeVisible();
});

test('a training of sighters is counted as scored in one tap', async () => {
  const training = synced(0);
  const { store } = await openReview([training]);

  await press('Count as scored');
  await screen.findByText('Counted as scored');

  expect(store.summaries.get(training.id)).toMatchObject({
    scoredShots: 10,
    warmupShots: 0,
    countsForScore: true
  });
});

test('a merge waits for the user, moves what they entered and can be undone', async () => {
  const kept = synced(20);
  const typed = synced(20, {
    via: 'manual',
    notes: 'Cold hands'
  });
  const adviceId = newId();
  const { store } = await openReview([
    kept,
    typed,
    {
      kind: 'recommendations',
      id: adviceId,
      data: {
        category: 'training',
        text: 'Dry fire',
        status: 'done',
        linkedSessionId: typed.id
      }
    }
  ]);

  expect(store.summaries.all()).toHaveLength(2);
  await press('Merge');
  await screen.findByText('Sessions merged');
  expect(store.list('sessions')).toMatchObject([
    { id: kept.id, notes: 'Cold hands' }
  ]);
  expect(store.get('recommendations', adviceId)?.linkedSessionId).toBe(kept.id);

  await press('Undo');
  await press('Keep both');
  await screen.findByText('Both sessions kept');
  expect(store.summaries.all()).toHaveLength(2);
  expect(screen.queryByText('The same session twice?')).toBeNull();
});

test("merging from the typed session's screen leads to the one that is left", async () => {
  const typed = synced(20, { via: 'manual' });

  await renderApp({
    path: `sessions/${typed.id}`,
    records: [synced(20), typed]
  });
  expect(screen.queryByText('Adjust shots')).toBeNull();
  await press('Merge');

  expect(await screen.findByText('Adjust shots')).toBeVisible();
});

test('both sessions of a possible merge can be looked at first', async () => {
  await openReview([
    synced(20),
    synced(20, { via: 'manual', notes: 'Cold hands' })
  ]);

  await press('See the one you logged');
  expect(await screen.findByText('Cold hands')).toBeVisible();
  expect(screen.queryByText('See the one you logged')).toBeNull();
  await press('See the scoreboard’s');
  expect(await screen.findByText('Adjust shots')).toBeVisible();
});

test('a deleted session can be restored', async () => {
  const session = synced(20, { notes: 'Keep me' });
  const { store } = await renderApp({
    path: 'sessions/deleted',
    records: [session]
  });

  expect(screen.getByText('No deleted sessions')).toBeVisible();
  await act(() => store.remove('sessions', session.id));
  await press('Restore');
  await screen.findByText('Session restored');

  expect(store.get('sessions', session.id)?.notes).toBe('Keep me');
});

test('the warm-up rounds that a merge brought can be edited, and the merge undone later', async () => {
  const kept = synced(20);
  const typed = synced(20, {
    via: 'manual',
    card: undefined,
    extraWarmupRounds: 15,
    notes: 'Cold hands'
  });
  const { store } = await renderApp({
    path: `sessions/${kept.id}`,
    records: [kept, typed]
  });

  await press('Merge');
  await press(/^Adjust shots/);
  expect(
    await screen.findByLabelText('Extra warm-up rounds')
  ).toHaveDisplayValue('15');
  fireEvent.changeText(screen.getByLabelText('Extra warm-up rounds'), '3');
  await press('Save');
  await waitFor(() =>
    expect(store.summaries.get(kept.id)?.warmupShots).toBe(13)
  );

  await press(/^Undo the merge/);
  await screen.findByText('They are two sessions again');
  expect(store.get('sessions', kept.id)?.notes).toBeUndefined();
  expect(store.get('sessions', typed.id)).toEqual({
    ...typed.data,
    id: typed.id
  });
});

test('a session that the provider has removed stays until the user decides', async () => {
  const removed = synced(20, {
    card: { id: 'one', status: { isRemoved: true } }
  });
  const { store } = await openReview([
    removed,
    synced(30, { disciplineCode: null }),
    synced(40, { disciplineCode: null })
  ]);

  expect(screen.getByText('To review (3)')).toBeVisible();
  await press('Keep it');
  await screen.findByText('To review (2)');
  expect(store.summaries.get(removed.id)).toBeDefined();
});

test('several sessions are marked as matches at once', async () => {
  const { store } = await openReview([synced(20), synced(30), synced(40)]);

  await press(/^Mark matches/);

  for (const shots of [/20 shots/, /40 shots/]) {
    fireEvent.press(await screen.findByRole('checkbox', { name: shots }));
  }

  await press('Save');
  await screen.findByText('2 sessions updated');
  expect(
    store.summaries
      .all()
      .flatMap(each => (each.isMatch ? each.shotCount : []))
      .sort()
  ).toEqual([20, 40]);
});
