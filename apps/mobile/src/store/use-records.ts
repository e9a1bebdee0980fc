import type { Entity, Kind } from '@shooting/domain/schemas/kinds';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useSyncExternalStore } from 'react';
import { useUserStore } from '@/store/use-account';

export function useRecords<K extends Exclude<Kind, 'sessions'>>(
  kind: K
): readonly Entity<K>[] {
  const store = useUserStore();

  return useSyncExternalStore(store.subscribe, () => store.list(kind));
}

export function useRecord<K extends Kind>(
  kind: K,
  id: string | undefined
): Entity<K> | undefined {
  const store = useUserStore();

  return useSyncExternalStore(store.subscribe, () =>
    id ? store.get(kind, id) : undefined
  );
}

/** Newest first. */
export function useSessionSummaries(): readonly SessionSummary[] {
  const { summaries } = useUserStore();

  return useSyncExternalStore(summaries.subscribe, summaries.all);
}

export function useSessionSummary(
  id: string | undefined
): SessionSummary | undefined {
  const { summaries } = useUserStore();

  return useSyncExternalStore(summaries.subscribe, () =>
    id ? summaries.get(id) : undefined
  );
}

/** A value of this user's that stays on this device. Setting undefined removes it. */
export function useLocalValue<T>(
  name: string
): [T | undefined, (value: T | undefined) => Promise<void>] {
  const store = useUserStore();
  const value = useSyncExternalStore(store.subscribe, () =>
    store.local.get<T>(name)
  );

  return [value, next => store.local.set(name, next)];
}
