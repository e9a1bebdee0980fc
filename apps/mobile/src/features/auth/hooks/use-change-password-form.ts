import { useTranslation } from 'react-i18next';
import { showSnack } from '@/components/ui/snackbar.store';
import {
  newPasswordProblem,
  onRefusal,
  requiredProblem,
  unlessProblems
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
      unlessProblems(draft, {
        currentPassword: requiredProblem(draft.currentPassword),
        newPassword: newPasswordProblem(draft.newPassword)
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
