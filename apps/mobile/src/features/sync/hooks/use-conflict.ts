import { listDifferences } from '@shooting/domain/changes/merge-record';
import type { Difference } from '@shooting/domain/changes/merger';
import type { Data, Kind } from '@shooting/domain/schemas/kinds';
import { isLive } from '@shooting/sync/protocol/record-state';
import { planRestore } from '@shooting/sync/store/merge-states';
import type { Conflict } from '@shooting/sync/store/store-format';
import { omit } from 'es-toolkit/object';
import { useTranslation } from 'react-i18next';
import { describeRecord } from '@/features/sync/record-facts.utils';
import { attempt, offerUndo } from '@/lib/actions';
import { useFormat } from '@/lib/format/use-format';
import { useUserStore } from '@/store/use-account';
import { useRecord } from '@/store/use-records';

/** The form notes the series length of a session that came without one, which is no change of the user's. */
function isWorthShowing({ path, mine, theirs }: Difference): boolean {
  return path[1] !== 'seriesLength' || Boolean(mine && theirs);
}

export function useConflict(conflict: Conflict) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { outbox } = useUserStore();
  const { kind, id } = conflict;
  const kept = useRecord(kind, id);
  const theirs = kept && omit(kept, ['id']);
  const restored = theirs
    ? planRestore(conflict, { data: theirs })
    : conflict.mine;
  const mine = isLive(restored) ? restored.data : undefined;
  const shown = (theirs ?? restored.data) as Data<Kind> | null;

  return {
    facts: shown && describeRecord(kind, shown, format),
    /** What Restore would change. */
    differences: (mine && theirs
      ? listDifferences(kind, mine, theirs).filter(isWorthShowing)
      : [{ path: [], mine, theirs }]
    ).map(difference => ({ kind, id, ...difference })),
    restoreMine: () =>
      attempt(async () =>
        offerUndo(t('conflict.restored'), await outbox.restoreMine(conflict))
      ),
    keepServers: () =>
      attempt(async () =>
        offerUndo(t('conflict.dropped'), await outbox.keepServers(conflict))
      )
  };
}
