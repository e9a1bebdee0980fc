import type { Kind } from '@shooting/domain/schemas/kinds';
import type { OutboxState } from '@shooting/sync/store/outbox';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { SyncRunner, SyncState } from '@/store/sync-runner';
import { useAccount, useUserStore } from '@/store/use-account';

export function useSync(): Pick<
  SyncRunner,
  'syncNow' | 'syncRecords' | 'addStep'
> {
  return useAccount().sync;
}

export function useSyncState<T>(select: (state: SyncState) => T): T {
  return useStore(useAccount().sync.state, select);
}

export function useOutbox(): OutboxState {
  const { outbox } = useUserStore();

  return useSyncExternalStore(outbox.subscribe, outbox.state);
}

export function useIsUnsent(kind: Kind, id: string): boolean {
  const { outbox } = useUserStore();

  return useSyncExternalStore(outbox.subscribe, () =>
    outbox.isUnsent({ kind, id })
  );
}
