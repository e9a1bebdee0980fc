import { setTimeout as sleep } from 'node:timers/promises';
import type { Settings } from '@shooting/domain/schemas/settings.schema';
import type {
  RecordStore,
  RecordWrite
} from '@shooting/sync/store/record-store';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/app';
import { openWhenSignedIn } from '@/lib/awaited-address';
import { enterAccount, leaveAccount } from '@/store/account-lifecycle';
import { useAccountStore } from '@/store/account.store';
import { newId } from '@/store/new-id';

interface Options {
  /** The screen's address under /app/. */
  path?: string;
  records?: readonly RecordWrite[];
  settings?: Partial<Settings>;
}

/** The tab navigator sets its state once more, 32 ms after it has mounted. */
const TAB_SETTLE_MS = 60;

afterEach(() => act(() => leaveAccount()));

/** Starts the app as the device has it, which is signed out at first. */
export async function startApp(): Promise<void> {
  render(<App />);
  await act(async () => undefined);
  await act(() => sleep(TAB_SETTLE_MS));
}

/** The whole app for a new user. It is offline unless the test replaces `fetch`. */
export async function renderApp({
  path = 'home',
  records = [],
  settings
}: Options = {}): Promise<{ store: RecordStore; userId: string }> {
  const userId = newId();

  await enterAccount({
    accessToken: 'access',
    refreshToken: 'refresh',
    user: {
      id: userId,
      email: 'shooter@example.com',
      mainDiscipline: '10m-air-pistol',
      ...settings
    }
  });

  const state = useAccountStore.getState();

  if (state.status !== 'signed-in') {
    throw new Error('The account did not open.', { cause: state });
  }

  await state.account.store.saveMany(records);
  openWhenSignedIn(`/app/${path}`);
  await startApp();
  expect(screen.queryByText('This screen could not be shown')).toBeNull();

  return { store: state.account.store, userId };
}
