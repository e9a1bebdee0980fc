import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { useAttempt } from '@/lib/actions';
import { haptic } from '@/platform/haptics';
import { deleteAccount, signOut } from '@/store/account.actions';
import { useAccount } from '@/store/use-account';
import { useOutbox } from '@/store/use-sync';

export function useAccountExit() {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const { email } = account.user;
  const count = useOutbox().unsent.length;
  const { run, busy } = useAttempt();

  async function leave() {
    const confirmed = await askToConfirm({
      title: t('signOut.title'),
      message:
        count > 0 ? t('signOut.unsent', { count }) : t('signOut.message'),
      confirmLabel: t('signOut.action')
    });

    if (confirmed) {
      await run(() => signOut(account));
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

  return { email, leave, erase, busy };
}
