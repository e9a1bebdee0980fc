import { toggleWarmup } from '@shooting/domain/scoreboard/shot-edits';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newId } from '@/store/new-id';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';
import { PISTOL, synced } from './synced-session';

test('a discipline chosen under Adjust shots brings its usual gear too', async () => {
  const firearmId = newId();
  const session = synced(20, { disciplineCode: null });
  const { store } = await renderApp({
    path: `sessions/${session.id}/shots`,
    records: [
      { kind: 'firearms', id: firearmId, data: PISTOL },
      synced(30, { firearmId }),
      session
    ]
  });

  await press(/^Discipline/);
  fireEvent.press(await screen.findByRole('radio', { name: '10m Air Pistol' }));
  await press('Save');

  await waitFor(() =>
    expect(store.summaries.get(session.id)?.firearmId).toBe(firearmId)
  );
});

test('an edit keeps the shots that arrive while the form is open', async () => {
  const session = synced(30);
  const { store } = await renderApp({
    path: `sessions/${session.id}/shots`,
    records: [session]
  });

  fireEvent.press(await screen.findByRole('checkbox', { name: /^Shot 11,/ }));
  expect(screen.getByLabelText('Shot count')).toHaveDisplayValue('29');
  await act(() => store.save('sessions', session.id, synced(60).data));
  await press('Save');

  await waitFor(() =>
    expect(store.summaries.get(session.id)).toMatchObject({
      shotCount: 59,
      warmupShots: 11,
      isEdited: true
    })
  );
});

test('shots that arrive while the form is open replace the rounds added in it', async () => {
  const session = synced(30);
  const { store } = await renderApp({
    path: `sessions/${session.id}/shots`,
    records: [session]
  });

  fireEvent.changeText(await screen.findByLabelText('Shot count'), '60');
  await act(() => store.save('sessions', session.id, synced(50).data));
  await press('Save');

  await waitFor(() =>
    expect(store.summaries.get(session.id)).toMatchObject({
      scoredShots: 50,
      shotCount: 60
    })
  );
});

test('a bad count is refused, and a reset brings the original back', async () => {
  const imported = synced(30, { via: 'file' });
  const session = { ...imported, data: toggleWarmup(imported.data, 0) };
  const { store } = await renderApp({
    path: `sessions/${session.id}/shots`,
    records: [session]
  });

  fireEvent.changeText(await screen.findByLabelText('Shot count'), '28');
  expect(screen.getAllByText('set aside')).toHaveLength(3);
  fireEvent.changeText(screen.getByLabelText('Shot count'), '1,5');
  await press('Save');
  await screen.findByText('Enter a whole number from 0 to 1,000.');
  await press(/^Reset/);
  await press('Save');

  await waitFor(() =>
    expect(store.summaries.get(session.id)).toMatchObject({
      shotCount: 30,
      isEdited: false
    })
  );
});
