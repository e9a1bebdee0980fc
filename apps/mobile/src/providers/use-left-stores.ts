import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccountStore } from '@/store/account.store';
import { tidyLeftStores } from '@/store/left-stores';

/** Tries whenever someone signs in or out, and whenever the app or the network comes back. */
export function useLeftStoreTidying(): void {
  const status = useAccountStore(state => state.status);

  useEffect(() => {
    const tidy = (isBack: boolean) =>
      void (isBack && tidyLeftStores().catch(() => undefined));
    const stops = [focusManager.subscribe(tidy), onlineManager.subscribe(tidy)];

    tidy(status !== 'opening');

    return () => stops.forEach(stop => stop());
  }, [status]);
}
