import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { deletePhotoFiles } from '@/platform/photo-files';
import { AccountGate } from '@/providers/account-gate';
import { AppProviders } from '@/providers/app-providers';

// The splash stays until the fonts are in and the account is open.
preventAutoHideAsync().catch(console.warn);

export function App() {
  // A crash during a scan may have left its photo in the cache.
  useEffect(() => deletePhotoFiles(), []);

  return (
    <AppProviders>
      <AccountGate />
    </AppProviders>
  );
}
