import { useTranslation } from 'react-i18next';
import { showSnack, useSnack } from '@/components/ui/snackbar.store';
import { useAttempt } from '@/lib/actions';
import { useAccount } from '@/store/use-account';

export function useSyncButton() {
  const { t } = useTranslation('home');
  const { sync, store } = useAccount();
  const { run, busy } = useAttempt();

  const start = () =>
    run(async () => {
      await sync.syncNow();

      // A failure has its banner, and a message from the sync itself says more.
      if (
        !sync.state.getState().failure &&
        store.outbox.state().unsent.length === 0 &&
        !useSnack.getState()
      ) {
        showSnack({ message: t('synced') });
      }
    });

  return { start, busy };
}
