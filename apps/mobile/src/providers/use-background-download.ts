import { useEffect } from 'react';
import { preload, useIsLoading } from '@/lib/use-loaded';
import { installation } from '@/platform/installation';
import { loadSkia } from '@/platform/skia';
import { useAccountStore, type AccountState } from '@/store/account.store';

/** Leaves a slow phone free for the first taps on Sign-in. */
const SIGN_IN_HEAD_START_MS = 1500;

export const loadSignedInApp = () =>
  import('@/providers/signed-in-app').then(m => m.SignedInApp);

async function download(isSignedIn: boolean): Promise<void> {
  installation.keepOffline();
  void useAccountStore.getState().account?.store.database.bulk.load();
  await preload(loadSignedInApp);

  // The signal may go before the offline copy is whole, and plain HTTP allows no such copy.
  if (isSignedIn) {
    const { preloadScreens } = await import('@/providers/signed-in-app');

    await Promise.all([preloadScreens(), preload(loadSkia)]);
    performance.mark('screens-loaded');
  }
}

/** In a browser, fetches the rest of the app and of the store once the screen in front is drawn. */
export function useBackgroundDownload(status: AccountState['status']): void {
  const isLoading = useIsLoading();

  useEffect(() => {
    if (process.env.EXPO_OS !== 'web' || status === 'opening' || isLoading) {
      return;
    }

    const isSignedIn = status === 'signed-in';
    const start = () => void download(isSignedIn).catch(console.warn);
    // A hidden tab draws no frame.
    let timer = setTimeout(start, SIGN_IN_HEAD_START_MS);
    const frame = requestAnimationFrame(() => {
      if (isSignedIn) {
        clearTimeout(timer);
        timer = setTimeout(start);
      }
    });

    addEventListener('online', start);

    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
      removeEventListener('online', start);
    };
  }, [status, isLoading]);
}
