import { act, fireEvent, screen } from '@testing-library/react-native';
import { showSnack } from '@/components/ui/snackbar.store';
import { renderApp } from '../support/render-app';

test('a message gives way to a sheet that opens after it', async () => {
  await renderApp({ path: 'sessions/new' });
  act(() => showSnack({ message: 'Saved' }));
  expect(screen.getByTestId('snackbar')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: /^Discipline/ }));

  expect(await screen.findByText('10m Air Rifle')).toBeOnTheScreen();
  expect(screen.queryByTestId('snackbar')).toBeNull();
});
