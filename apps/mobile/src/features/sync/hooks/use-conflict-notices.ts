import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnack } from '@/components/ui/snackbar.store';
import { attempt, offerUndo } from '@/lib/actions';
import { useUserStore } from '@/store/use-account';

/** Tells of a lost edit at once. The banner keeps it in view until the user decides. */
export function useConflictNotices(): void {
  const { t } = useTranslation('sync');
  const { outbox } = useUserStore();

  useEffect(() => {
    const told = new Set(
      outbox.state().conflicts.map(({ conflictId }) => conflictId)
    );

    return outbox.subscribe(() => {
      const fresh = outbox
        .state()
        .conflicts.filter(({ conflictId }) => !told.has(conflictId));
      const [only] = fresh;

      fresh.forEach(({ conflictId }) => told.add(conflictId));

      if (only) {
        showSnack({
          tone: 'warning',
          message: t('conflict.notice', { count: fresh.length }),
          action:
            fresh.length === 1
              ? {
                  label: t('conflict.restore'),
                  onPress: () =>
                    void attempt(async () =>
                      offerUndo(
                        t('conflict.restored'),
                        await outbox.restoreMine(only)
                      )
                    )
                }
              : undefined
        });
      }
    });
  }, [outbox, t]);
}
