import { newestFirst } from '@shooting/domain/sessions/session-summary';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { offerUndo, useAttempt } from '@/lib/actions';
import { useUserStore } from '@/store/use-account';

export type DeletedSession = ReturnType<typeof readDeleted>[number];

function readDeleted(store: RecordStore) {
  return store
    .restorableSessions()
    .map(session => ({ ...session, shotAt: Date.parse(session.date) }))
    .sort(newestFirst);
}

export function useDeletedSessions() {
  const { t } = useTranslation('scoreboard');
  const store = useUserStore();
  const { run } = useAttempt();
  const [sessions, setSessions] = useState(() => readDeleted(store));

  useEffect(
    () =>
      store.subscribe(({ changed }) => {
        if (changed.some(({ kind }) => kind === 'sessions')) {
          setSessions(readDeleted(store));
        }
      }),
    [store]
  );

  return {
    sessions,
    restore: (session: DeletedSession) =>
      run(async () =>
        offerUndo(
          t('deleted.restored'),
          await store.saveMany([
            { kind: 'sessions', id: session.id, data: session }
          ])
        )
      )
  };
}
