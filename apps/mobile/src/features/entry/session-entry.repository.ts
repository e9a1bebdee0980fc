import {
  hasContent,
  type DraftScores
} from '@shooting/domain/entry/session-draft';
import { isSameJson } from '@shooting/domain/json';
import type { RecordStore } from '@shooting/sync/store/record-store';
import type {
  EntryHabit,
  KeptEntry
} from '@/features/entry/session-entry.store';
import { SESSION_DRAFT } from '@/store/unsaved-work';

/** One draft for a new session, and one for each session being edited. */
const getDraftName = (editedId: string | undefined) =>
  `${SESSION_DRAFT}${editedId ?? 'new'}`;

export function isUnsaved({ draft, opened }: KeptEntry): boolean {
  return opened ? !isSameJson(draft, opened) : hasContent(draft);
}

export function readKeptEntry(
  store: RecordStore,
  editedId: string | undefined
): KeptEntry | undefined {
  const entry = store.local.get<KeptEntry>(getDraftName(editedId));
  const id = entry?.draft.id;
  // The app can be killed between saving a session and dropping its draft.
  const wasSaved =
    id &&
    !editedId &&
    (store.get('sessions', id) ?? store.isDeleted('sessions', id));

  return wasSaved ? undefined : entry;
}

export function dropKeptEntry(
  store: RecordStore,
  editedId: string | undefined
): Promise<void> {
  return store.local.set(getDraftName(editedId), undefined);
}

export function keepEntry(store: RecordStore, entry: KeptEntry): Promise<void> {
  const { draft, opened, cursor, history, isGearChosen } = entry;

  return isUnsaved(entry)
    ? store.local.set(getDraftName(opened?.id), {
        draft,
        opened,
        cursor,
        history,
        isGearChosen
      })
    : dropKeptEntry(store, opened?.id);
}

const USUAL_HABIT: EntryHabit = { method: 'shots', warmupShots: '' };

export function readHabit(
  store: RecordStore,
  disciplineCode: string
): EntryHabit {
  return (
    store.local.get<EntryHabit>(`entry-habit.${disciplineCode}`) ?? USUAL_HABIT
  );
}

/** Dry fire is no way of entering scores, so it leaves the habit alone. */
export async function keepHabit(
  store: RecordStore,
  { discipline, method, warmupShots }: DraftScores
): Promise<void> {
  if (method !== 'dry-fire') {
    await store.local.set(`entry-habit.${discipline.code}`, {
      method,
      warmupShots
    });
  }
}
