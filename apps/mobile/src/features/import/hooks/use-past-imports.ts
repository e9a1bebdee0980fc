import {
  listPastImports,
  type PastImport
} from '@shooting/files/import/past-imports';
import { undoImport } from '@shooting/files/import/undo-import';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { showSnack } from '@/components/ui/snackbar.store';
import { listCounts } from '@/features/import/import-words.utils';
import { useAttempt } from '@/lib/actions';
import { letScreenDraw } from '@/lib/run-in-slices';
import { useUserStore } from '@/store/use-account';
import { useRecords, useSessionSummaries } from '@/store/use-records';

export function usePastImports(): PastImport[] {
  return listPastImports(useRecords('imports'), useSessionSummaries());
}

/** Asks first, because notes added to the import's sessions go with them. */
export function useUndoImport(onUndone?: () => void) {
  const { t } = useTranslation('imports');
  const store = useUserStore();
  const { run, busy } = useAttempt();
  const [undoing, setUndoing] = useState<number>();

  async function undo(past: PastImport) {
    const isConfirmed = await askToConfirm({
      title: t('undo.question'),
      message: t('undo.consequence', { counts: listCounts(t, past) }),
      confirmLabel: t('undo.confirm'),
      destructive: true
    });

    if (isConfirmed) {
      await run(async () => {
        setUndoing(past.importedAt);
        await undoImport(store, past.importedAt, letScreenDraw);
        showSnack({ message: t('undo.done') });
        onUndone?.();
      });
    }
  }

  return { undo, undoing: busy ? undoing : undefined };
}
