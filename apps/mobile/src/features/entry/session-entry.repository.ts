import {
  editedSession,
  isSameInput,
  sessionOfDraft
} from '@shooting/domain/entry/draft-session';
import { hasContent } from '@shooting/domain/entry/session-draft';
import type { Session } from '@shooting/domain/schemas/session.schema';
import type { RecordStore } from '@shooting/sync/store/record-store';
import type { KeptEntry } from '@/features/entry/session-entry.store';

/** One draft for a new session, and one for each session being edited. */
const nameOf = (editedId: string | undefined) =>
  `session-draft.${editedId ?? 'new'}`;

export function isUnsaved({ draft, opened }: KeptEntry): boolean {
  return opened ? !isSameInput(draft, opened) : hasContent(draft);
}

export function readKeptEntry(
  store: RecordStore,
  editedId: string | undefined
): KeptEntry | undefined {
  const entry = store.local.get<KeptEntry>(nameOf(editedId));
  const id = entry?.draft.id ?? '';
  // The app can be killed between saving a session and dropping its draft.
  const wasSaved =
    !editedId && (store.get('sessions', id) ?? store.isDeleted('sessions', id));

  return wasSaved ? undefined : entry;
}

export function dropKeptEntry(
  store: RecordStore,
  editedId: string | undefined
): Promise<void> {
  return store.local.set(nameOf(editedId), undefined);
}

export function keepEntry(store: RecordStore, entry: KeptEntry): Promise<void> {
  const { draft, opened, cursor, history, isGearChosen } = entry;

  return isUnsaved(entry)
    ? store.local.set(nameOf(opened?.id), {
        draft,
        opened,
        cursor,
        history,
        isGearChosen
      })
    : dropKeptEntry(store, opened?.id);
}

/** `original` stands in for a session that another device deleted during the edit, which brings it back. */
export function saveEntry(
  store: RecordStore,
  { draft, opened }: KeptEntry,
  original: Session | undefined,
  timeZone: string
): Promise<void> {
  if (!opened || !original) {
    const session = sessionOfDraft(draft, Date.now(), timeZone);

    return store.save('sessions', draft.id, session);
  }

  const edit = (latest: Session) =>
    editedSession(latest, draft, opened, timeZone);

  return store.get('sessions', draft.id)
    ? store.update('sessions', draft.id, edit)
    : store.save('sessions', draft.id, edit(original));
}
