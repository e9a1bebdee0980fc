import {
  createDraftSession,
  listEditVersions
} from '@shooting/domain/entry/draft-session';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { keepHabit } from '@/features/entry/session-entry.repository';
import type { KeptEntry } from '@/features/entry/session-entry.store';
import { askOnClash } from '@/lib/records/clash.store';
import { useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';

/** `original` stands in for a session that another device deleted during the edit. */
export function useSaveEntry(original: Session | undefined) {
  const store = useUserStore();
  const { timeZone } = useUserSettings();

  return async ({ draft, opened }: KeptEntry): Promise<void> => {
    const clock = { nowMs: Date.now(), timeZone };

    if (opened && original) {
      const address = { kind: 'sessions', id: draft.id } as const;
      const latest = store.get('sessions', draft.id);
      const { base, mine, theirs } = listEditVersions(
        latest ?? original,
        draft,
        opened,
        clock
      );

      await askOnClash(
        store.saveMany([
          // First into the form's own layout, so that each place means the same shot.
          ...(latest ? [{ ...address, base: latest, data: theirs }] : []),
          { ...address, base, data: mine }
        ])
      );

      return;
    }

    await store.save('sessions', draft.id, createDraftSession(draft, clock));
    keepHabit(store, draft.scores).catch(console.warn);
  };
}
