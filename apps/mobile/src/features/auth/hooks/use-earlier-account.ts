import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { showSnack } from '@/components/ui/snackbar.store';
import { checkRequired, toFormCheck } from '@/features/auth/credentials.utils';
import { attempt } from '@/lib/actions';
import { useForm } from '@/lib/forms/use-form';
import { claimEarlierStore, findEarlierOwner } from '@/store/left-stores';
import { useAccount } from '@/store/use-account';
import { removeStore } from '@/store/user-devices';

/** Null unless this device holds an account with the same e-mail that the server has lost. */
export function useEarlierAccount() {
  const { t } = useTranslation('auth');
  const account = useAccount();
  const { data: owner, refetch } = useQuery({
    queryKey: ['earlier-account', account.user.id],
    queryFn: () => findEarlierOwner(account)
  });
  const needsPassword = owner?.passwordHash !== undefined;
  const form = useForm({
    guard: false,
    initial: { password: '' },
    check: draft =>
      toFormCheck(draft, {
        password: needsPassword ? checkRequired(draft.password) : undefined
      }),
    async onSubmit({ password }, refuse) {
      if (owner && (await claimEarlierStore(account, owner.userId, password))) {
        showSnack({ message: t('earlier.added') });
        await refetch();
      } else {
        refuse({ password: t('earlier.wrongPassword') });
      }
    }
  });

  if (!owner) {
    return null;
  }

  const discard = async () => {
    const question = {
      title: t('earlier.discardTitle'),
      message: t('earlier.discardMessage'),
      confirmLabel: t('action.delete'),
      destructive: true
    };

    if (await askToConfirm(question)) {
      await attempt(() => removeStore(owner.userId));
      await refetch();
    }
  };

  return { form, needsPassword, discard };
}
