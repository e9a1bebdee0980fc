import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button, presses it and lets what it started settle. */
export async function press(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });

  await act(async () => fireEvent.press(button));
}
