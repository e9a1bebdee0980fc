import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { useAttempt } from '@/lib/actions';
import { haptic } from '@/platform/haptics';
import { deleteAccount, signOut } from '@/store/account.actions';
import { useAccountStore } from '@/store/account.store';
import { confirmWithServer, countUnsavedWork } from '@/store/unsaved-work';
import { useAccount } from '@/store/use-account';

export function useAccountExit() {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const { email } = account.user;
  const leaving = useAttempt();
  const { run, busy } = useAttempt();

  function describeWhatStays(isSynced: boolean): string {
    const counts = countUnsavedWork(account);
    const reasons = (['unsent', 'conflicts', 'drafts'] as const)
      .filter(kind => counts[kind] > 0)
      .map(kind => t(`signOut.${kind}`, { count: counts[kind] }));

    if (reasons.length === 0 && isSynced) {
      return t('signOut.message');
    }

    return `${reasons.join(' ') || t('signOut.unconfirmed')}\n\n${t('signOut.stays')}`;
  }

  async function leave() {
    const isSynced = await confirmWithServer(account);
    const isConfirmed =
      useAccountStore.getState().account === account &&
      (await askToConfirm({
        title: t('signOut.title'),
        message: describeWhatStays(isSynced),
        confirmLabel: t('signOut.action')
      }));

    if (isConfirmed) {
      await signOut(account);
    }
  }

  async function erase() {
    const confirmed = await askToConfirm({
      title: t('erase.title'),
      message: t('erase.message', { email }),
      confirmLabel: t('erase.confirm'),
      destructive: true
    });

    if (confirmed) {
      haptic('warning');
      await run(() => deleteAccount(account));
    }
  }

  return {
    email,
    leave: () => leaving.run(leave),
    isLeaving: leaving.busy,
    erase,
    busy
  };
}
