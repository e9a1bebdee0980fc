import { preventAutoHideAsync } from 'expo-splash-screen';
import { AccountGate } from '@/providers/account-gate';
import { AppProviders } from '@/providers/app-providers';

// The splash stays until the fonts are in and the account is open.
preventAutoHideAsync().catch(console.warn);

export function App() {
  return (
    <AppProviders>
      <AccountGate />
    </AppProviders>
  );
}
