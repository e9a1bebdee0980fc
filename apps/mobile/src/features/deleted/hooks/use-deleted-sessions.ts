import type { Entity } from '@shooting/domain/schemas/kinds';
import { listRecentlyDeleted } from '@shooting/domain/sessions/deleted-sessions';
import { tidyJournals } from '@shooting/files/import/tidy-journals';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { showSnack } from '@/components/ui/snackbar.store';
import { attempt, offerUndo } from '@/lib/actions';
import { haptic } from '@/platform/haptics';
import { useUserStore } from '@/store/use-account';
import { useDeletedRecords } from '@/store/use-deleted-records';

export type DeletedSession = ReturnType<typeof listRestorable>[number];

function listRestorable(
  deleted: (Entity<'sessions'> & { deletedAt: string })[]
) {
  return listRecentlyDeleted(deleted, Date.now());
}

export function useDeletedSessions() {
  const { t } = useTranslation('sync');
  const store = useUserStore();
  const items = listRestorable(useDeletedRecords('sessions'));

  async function deleteForGood(chosen: readonly DeletedSession[]) {
    const ids = chosen.map(({ session }) => session.id);
    const hasImport = chosen.some(({ session }) => session.cards);
    const isConfirmed = await askToConfirm({
      title: t('bin.forGoodTitle', { count: ids.length }),
      message: t(hasImport ? 'bin.forGoodImported' : 'bin.forGoodMessage'),
      confirmLabel: t('action.delete'),
      destructive: true
    });

    if (
      isConfirmed &&
      (await attempt(() =>
        store.deleteForGood('sessions', ids).then(() => tidyJournals(store))
      ))
    ) {
      haptic('warning');
      showSnack({ message: t('bin.gone', { count: ids.length }) });
    }
  }

  return {
    items,
    deleteForGood,
    restore: ({ session }: DeletedSession) =>
      attempt(async () =>
        offerUndo(
          t('bin.restored'),
          await store.restore('sessions', session.id)
        )
      )
  };
}
