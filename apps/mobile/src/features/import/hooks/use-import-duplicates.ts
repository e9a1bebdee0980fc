import { indexDismissals } from '@shooting/domain/schemas/dismissal.schema';
import {
  findDuplicates,
  type Duplicate
} from '@shooting/domain/scoreboard/duplicates';
import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnack } from '@/components/ui/snackbar.store';
import {
  keepBoth,
  mergeDuplicate,
  readReviewDays
} from '@/features/scoreboard';
import { useAttempt } from '@/lib/actions';
import { letScreenDraw } from '@/lib/run-in-slices';
import { useUserStore } from '@/store/use-account';

/** The imported sessions that the account seems to have from another source too. */
export function useImportDuplicates(sessionIds: readonly string[]) {
  const { t } = useTranslation('imports');
  const store = useUserStore();
  const { run, busy } = useAttempt();
  const [apart, setApart] = useState<Duplicate[]>([]);
  const [duplicates, setDuplicates] = useState(() => {
    const imported = new Set(sessionIds);
    const isDismissed = indexDismissals(store.list('dismissals'));

    return findDuplicates(
      readReviewDays(store).sessions(),
      ({ kept, extra }) =>
        isDismissed('merge', kept.id, extra.id) ||
        !(imported.has(kept.id) || imported.has(extra.id))
    );
  });
  const mergeCount = duplicates.length - apart.length;

  return {
    duplicates,
    mergeCount,
    busy,
    isTicked: (pair: Duplicate) => !apart.includes(pair),
    toggle: (pair: Duplicate) => setApart(xor(apart, [pair])),
    settle: () =>
      run(async () => {
        for (const pair of duplicates) {
          if (
            store.summaries.get(pair.kept.id) &&
            store.summaries.get(pair.extra.id)
          ) {
            await (apart.includes(pair) ? keepBoth : mergeDuplicate)(
              store,
              pair
            );
            await letScreenDraw();
          }
        }

        setDuplicates([]);

        if (mergeCount > 0) {
          showSnack({
            tone: 'success',
            message: t('duplicates.merged', { count: mergeCount })
          });
        }
      })
  };
}
