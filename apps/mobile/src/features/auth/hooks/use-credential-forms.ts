import { useTranslation } from 'react-i18next';
import {
  checkEmail,
  checkNewPassword,
  onRefusal,
  checkRequired,
  toFormCheck
} from '@/features/auth/credentials.utils';
import { reopenRecoveryOffer } from '@/features/auth/recovery-offer.repository';
import { useForm } from '@/lib/forms/use-form';
import { resetPassword, signIn, signUp } from '@/store/account.actions';
import { useAccountStore } from '@/store/account.store';

export function useSignInForm() {
  const { t } = useTranslation('auth');
  const ended = useAccountStore(state =>
    state.status === 'signed-out' ? state.ended : undefined
  );
  const form = useForm({
    guard: false,
    initial: {
      email: ended?.reason === 'expired' ? ended.email : '',
      password: ''
    },
    check: draft =>
      toFormCheck(draft, {
        email: checkEmail(draft.email),
        password: checkRequired(draft.password)
      }),
    onSubmit: (credentials, refuse) =>
      signIn(credentials).then(
        () => reopenRecoveryOffer(),
        onRefusal('invalid_credentials', () =>
          refuse({ password: t('problem.wrongCredentials') })
        )
      )
  });

  return { form, endedBecause: ended?.reason };
}

export function useSignUpForm() {
  const { t } = useTranslation('auth');

  return useForm({
    guard: false,
    initial: { email: '', password: '' },
    check: draft =>
      toFormCheck(draft, {
        email: checkEmail(draft.email),
        password: checkNewPassword(draft.password)
      }),
    onSubmit: (credentials, refuse) =>
      signUp(credentials).catch(
        onRefusal('email_taken', () =>
          refuse({ email: t('problem.emailTaken') })
        )
      )
  });
}

export function useResetForm() {
  const { t } = useTranslation('auth');

  return useForm({
    guard: false,
    initial: { email: '', recoveryCode: '', newPassword: '' },
    check: draft =>
      toFormCheck(draft, {
        email: checkEmail(draft.email),
        recoveryCode: checkRequired(draft.recoveryCode.trim()),
        newPassword: checkNewPassword(draft.newPassword)
      }),
    onSubmit: (reset, refuse) =>
      resetPassword(reset).then(
        () => reopenRecoveryOffer('code-used'),
        onRefusal('invalid_recovery_code', () =>
          refuse({ recoveryCode: t('problem.wrongRecoveryCode') })
        )
      )
  });
}
