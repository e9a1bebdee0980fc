import {
  createDraftSession,
  listEditVersions
} from '@shooting/domain/entry/draft-session';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { keepHabit } from '@/features/entry/session-entry.repository';
import type { KeptEntry } from '@/features/entry/session-entry.store';
import { useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';

/** `original` stands in for a session that another device deleted during the edit, which brings it back. */
export function useSaveEntry(original: Session | undefined) {
  const store = useUserStore();
  const { timeZone } = useUserSettings();

  return async ({ draft, opened }: KeptEntry): Promise<boolean> => {
    const clock = { nowMs: Date.now(), timeZone };

    if (opened && original) {
      const latest = store.get('sessions', draft.id) ?? original;

      await store.save(
        'sessions',
        draft.id,
        listEditVersions(latest, draft, opened, clock).mine
      );

      return true;
    }

    await store.save('sessions', draft.id, createDraftSession(draft, clock));
    keepHabit(store, draft.scores).catch(console.warn);

    return true;
  };
}
