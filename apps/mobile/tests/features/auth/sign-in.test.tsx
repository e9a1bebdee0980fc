import { fireEvent, screen } from '@testing-library/react-native';
import { PALETTES } from '@/theme/palette';
import { renderApp, startApp } from '../../support/render-app';

function answerWith(status: number, body: object) {
  globalThis.fetch = async () => new Response(JSON.stringify(body), { status });
}

async function signInAs(email: string, password: string) {
  await startApp();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('a wrong password is named, and what was typed stays', async () => {
  answerWith(401, { code: 'invalid_credentials', message: '' });
  await signInAs('shooter@example.com', 'not the password');

  expect(
    await screen.findByText('Wrong e-mail or password.')
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'shooter@example.com'
  );
});

test('with no network, signing in says so', async () => {
  await signInAs('shooter@example.com', 'a long password');

  expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
});

test('a mistyped address is caught beside its field', async () => {
  await signInAs('shooter@', 'a long password');

  expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
});

test('onboarding saves the main discipline and opens the tabs', async () => {
  const { store } = await renderApp({ settings: { mainDiscipline: null } });

  fireEvent.press(screen.getByRole('radio', { name: '25m Standard Pistol' }));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(store.get('settings', 'mainDiscipline')?.value).toBe(
    '25m-standard-pistol'
  );
});

test.each(['light', 'dark'] as const)(
  'classes resolve to the %s palette and to pixels on a phone',
  async theme => {
    await renderApp({ settings: { mainDiscipline: null, theme } });

    expect(screen.getByText('What do you shoot most?')).toHaveStyle({
      color: PALETTES[theme].ink,
      fontSize: 28
    });
    expect(screen.getByRole('button', { name: 'Continue' })).toHaveStyle({
      backgroundColor: PALETTES[theme].primary,
      minHeight: 48,
      borderRadius: 16
    });
  }
);
