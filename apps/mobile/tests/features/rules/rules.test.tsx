import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/render-app';

test('a search ignores accents and highlights its matches', async () => {
  await renderApp({ path: 'rules' });
  fireEvent.changeText(screen.getByLabelText('Search the rules'), 'MUNICION');

  const [first] = await screen.findAllByTestId('rules-match');

  expect(first).toHaveTextContent(/^munición$/i);
});

test('the contents open a chapter, with its edition and the official link', async () => {
  await renderApp({ path: 'rules' });
  fireEvent.press(screen.getByRole('tab', { name: 'Spain' }));
  fireEvent.press(screen.getByRole('button', { name: 'Storage' }));

  expect(await screen.findByText(/grade III safe/)).toBeOnTheScreen();
  expect(screen.getByText(/as of 25 April 2026/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /137\/1993/ })).toBeOnTheScreen();
});
