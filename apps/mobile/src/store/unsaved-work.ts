import type { RecordStore } from '@shooting/sync/store/record-store';
import type { OpenAccount } from '@/store/account.store';

const MAX_SYNC_WAIT_MS = 8000;

export const SESSION_DRAFT = 'session-draft.';

/**
 * The session form neither shows nor drops an edit of a deleted session, or a new session that was
 * saved after all, so those do not count.
 */
function isOpenDraft(store: RecordStore, name: string): boolean {
  if (!name.startsWith(SESSION_DRAFT)) {
    return true;
  }

  const { draft, opened } =
    store.local.get<Partial<Record<'draft' | 'opened', { id: string }>>>(
      name
    ) ?? {};
  const id = draft?.id ?? '';

  return (
    !store.isDeleted('sessions', id) &&
    (opened !== undefined || !store.get('sessions', id))
  );
}

/** An unfinished edit holds a copy of its session, which must go when that is deleted for good. */
export async function dropOrphanedDrafts(store: RecordStore): Promise<void> {
  for (const name of store.local.listDraftNames()) {
    const id = name.slice(SESSION_DRAFT.length);

    if (
      name.startsWith(SESSION_DRAFT) &&
      store.database.read({ kind: 'sessions', id })?.data === null
    ) {
      await store.local.set(name, undefined);
    }
  }
}

/** What only this device has. */
export function countUnsavedWork({ store }: OpenAccount) {
  const { unsent, conflicts } = store.outbox.state();
  const drafts = store.local
    .listDraftNames()
    .filter(name => isOpenDraft(store, name));

  return {
    unsent: unsent.length,
    conflicts: conflicts.length,
    drafts: drafts.length
  };
}

export function hasUnsavedWork(account: OpenAccount): boolean {
  return Object.values(countUnsavedWork(account)).some(count => count > 0);
}

/** True when a sync begun now ends well. An empty queue is not enough: the server may have been restored since. */
export async function confirmWithServer({
  sync
}: OpenAccount): Promise<boolean> {
  const askedAt = Date.now();
  let timer: ReturnType<typeof setTimeout> | undefined;

  await Promise.race([
    sync.syncRecords(),
    new Promise(resolve => (timer = setTimeout(resolve, MAX_SYNC_WAIT_MS)))
  ]);
  clearTimeout(timer);

  const { lastSyncAt, failure, isSyncing } = sync.state.getState();

  return !failure && !isSyncing && (lastSyncAt ?? 0) >= askedAt;
}
