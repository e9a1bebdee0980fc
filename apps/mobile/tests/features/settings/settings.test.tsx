import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notifications } from '@/platform/notifications';
import { leaveAccount } from '@/store/account-lifecycle';
import { device } from '../../support/fake-device';
import { renderApp } from '../../support/render-app';

const press = (name: string | RegExp, role = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }));

test('Home prompts a new shooter, and offers the recovery code once', async () => {
  await renderApp();

  expect(
    await screen.findByText('Log or sync your first session')
  ).toBeOnTheScreen();
  expect(screen.getByTestId('level')).toHaveTextContent('Not enough data');

  press('No, thanks');

  await waitFor(() =>
    expect(screen.queryByText('Make a recovery code')).toBeNull()
  );
});

test('a change of language is saved and shows at once', async () => {
  const { store } = await renderApp({ path: 'settings' });

  press(/^Language/);
  press('Español', 'radio');

  expect(await screen.findByText('Modalidad principal')).toBeOnTheScreen();
  expect(store.get('settings', 'language')?.value).toBe('es');
  // The navigators' own titles: the header, and a tab under it.
  expect(screen.root.findAllByProps({ title: 'Ajustes' })).not.toHaveLength(0);
  expect(
    screen.getByText('Equipo', { includeHiddenElements: true })
  ).toBeOnTheScreen();
});

test('signing out names unsent work and cancels only that user’s reminders', async () => {
  const { userId } = await renderApp({
    path: 'settings',
    records: [{ kind: 'settings', id: 'hand', data: { value: 'left' } }]
  });

  for (const owner of [userId, 'another']) {
    await notifications.schedule(
      { userId: owner, id: 'note', path: 'home', title: 'Title', body: 'Body' },
      new Date('2100-01-01')
    );
  }

  press(/^Sign out/);
  expect(
    await screen.findByText(/^1 change is not uploaded yet/)
  ).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  await waitFor(() =>
    expect([...device.scheduled.keys()]).toEqual(['another/note'])
  );
});

test('offline, deleting the account fails visibly and wipes nothing', async () => {
  await renderApp({ path: 'settings' });

  press('Delete my account and data');
  press('Delete for good');

  expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByText('Main discipline')).toBeOnTheScreen();
});

test('a question does not outlast the sign-in that it was asked in', async () => {
  await renderApp({ path: 'settings' });
  press('Delete my account and data');
  await screen.findByText('Delete for good');

  await act(() => leaveAccount());

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(screen.queryByText('Delete for good')).toBeNull();
});
