import type { Session } from '@shooting/domain/schemas/session.schema';
import { packShots, unpackShots } from '@shooting/domain/sessions/packed-shots';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { openWhenSignedIn } from '@/lib/awaited-address';
import { newId } from '@/store/new-id';
import { press } from '../../support/press';
import { renderApp, startApp } from '../../support/render-app';
import { synced } from '../scoreboard/synced-session';

const PISTOL = { name: 'Steyr', calibre: '4.5 mm', type: 'Air pistol' };

const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

/** `press` would wait for the save, which waits for its question. */
const startSave = () =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });

function typeShots(values: number[]): Session {
  const shot = { seriesNo: 1, hasDecimal: false, isX: false, isWarmup: false };

  return makeSession({
    shots: packShots(
      values.map((value, at) => ({ ...shot, index: at + 1, value }))
    )
  });
}

async function openFirearmForm() {
  const id = newId();
  const { store } = await renderApp({
    path: `gear/firearms/new?id=${id}`,
    records: [{ kind: 'firearms', id, data: PISTOL }]
  });

  await screen.findByLabelText('Name');

  return {
    read: () => store.get('firearms', id),
    changeElsewhere: (fields: object) =>
      act(() => store.update('firearms', id, data => ({ ...data, ...fields })))
  };
}

test('a form and its Undo keep what another device changed meanwhile', async () => {
  const { read, changeElsewhere } = await openFirearmForm();

  await changeElsewhere({ openingRoundCount: 12_000 });
  await type('Name', 'Evo 10');
  await press('Save');
  expect(read()).toMatchObject({ name: 'Evo 10', openingRoundCount: 12_000 });

  await changeElsewhere({ openingRoundCount: 13_000 });
  await press('Undo');
  expect(read()).toMatchObject({ name: 'Steyr', openingRoundCount: 13_000 });
});

test('one field changed in both places shows both values and waits for the answer', async () => {
  const { read, changeElsewhere } = await openFirearmForm();

  await changeElsewhere({ name: 'Morini' });
  await type('Name', 'Evo 10');
  await startSave();
  expect(await screen.findByText('Morini')).toBeOnTheScreen();
  expect(screen.getByText('Evo 10')).toBeOnTheScreen();

  await press('Close');
  expect(read()?.name).toBe('Morini');
  expect(screen.queryByTestId('snackbar')).toBeNull();

  await startSave();
  await press('Keep mine');
  expect(read()?.name).toBe('Evo 10');
});

test.each(['an open form', 'a kept draft'])(
  'a shot corrected in %s and five added elsewhere make ten',
  async where => {
    const id = newId();
    const path = `sessions/${id}/edit`;
    const { store } = await renderApp({
      path,
      records: [{ kind: 'sessions', id, data: typeShots([9, 9, 9, 9, 9]) }]
    });

    await press(/^Series 1, shot 2:/);
    await act(async () =>
      fireEvent.press(within(screen.getByTestId('keypad')).getByText('7'))
    );

    if (where === 'a kept draft') {
      screen.unmount();
    }

    await act(() =>
      store.save('sessions', id, typeShots([9, 9, 9, 9, 9, 8, 8, 8, 8, 8]))
    );

    if (where === 'a kept draft') {
      openWhenSignedIn(`/app/${path}`);
      await startApp();
    }

    await press('Save');

    expect(
      unpackShots(store.get('sessions', id)!.capture.shots).map(
        ({ value }) => value
      )
    ).toEqual([9, 7, 9, 9, 9, 8, 8, 8, 8, 8]);
  }
);

test.each([false, true])(
  'a form brings a deleted session back with the shots that came while it was open (for good: %s)',
  async isForGood => {
    const session = synced(30);
    const { id } = session;
    const { store } = await renderApp({
      path: `sessions/${id}/edit`,
      records: [session]
    });

    await screen.findByLabelText('Notes');
    await type('Notes', 'Cold hands');
    await act(() => store.save('sessions', id, synced(60).data));
    await act(() => store.remove('sessions', id));
    await act(() => store.deleteForGood('sessions', isForGood ? [id] : []));
    await startSave();
    await press('Keep mine');

    expect(store.summaries.get(id)).toMatchObject({
      scoredShots: 60,
      notes: 'Cold hands'
    });
  }
);
