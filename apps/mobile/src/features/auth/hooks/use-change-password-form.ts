import { useTranslation } from 'react-i18next';
import { showSnack } from '@/components/ui/snackbar.store';
import {
  checkNewPassword,
  onRefusal,
  checkRequired,
  toFormCheck
} from '@/features/auth/credentials.utils';
import { reopenRecoveryOffer } from '@/features/auth/recovery-offer.repository';
import { useForm } from '@/lib/forms/use-form';
import { changePassword } from '@/store/account.actions';
import { useAccount } from '@/store/use-account';

export function useChangePasswordForm(onChanged: () => void) {
  const { t } = useTranslation('auth');
  const account = useAccount();

  return useForm({
    initial: { currentPassword: '', newPassword: '' },
    check: draft =>
      toFormCheck(draft, {
        currentPassword: checkRequired(draft.currentPassword),
        newPassword: checkNewPassword(draft.newPassword)
      }),
    onSubmit: (passwords, refuse) =>
      changePassword(account, passwords).then(
        () => {
          showSnack({ message: t('change.done') });
          onChanged();

          return reopenRecoveryOffer('code-voided');
        },
        onRefusal('wrong_password', () =>
          refuse({ currentPassword: t('problem.wrongPassword') })
        )
      )
  });
}
