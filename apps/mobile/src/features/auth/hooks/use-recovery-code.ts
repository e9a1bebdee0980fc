import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  onRefusal,
  checkRequired,
  toFormCheck
} from '@/features/auth/credentials.utils';
import { useRecoveryOffer } from '@/features/auth/hooks/use-recovery-offer';
import { attempt } from '@/lib/actions';
import { useForm } from '@/lib/forms/use-form';
import { shareFile } from '@/platform/sharing';
import { useAccount } from '@/store/use-account';

const answer = z.object({ recoveryCode: z.string() });

export function useRecoveryCode() {
  const { t } = useTranslation('auth');
  const { api, user } = useAccount();
  const { settle } = useRecoveryOffer();
  const [code, setCode] = useState<string>();
  const form = useForm({
    guard: false,
    initial: { password: '' },
    check: draft =>
      toFormCheck(draft, { password: checkRequired(draft.password) }),
    onSubmit: (body, refuse) =>
      api
        .call({ method: 'POST', path: '/account/recovery-code', body, answer })
        .then(
          ({ recoveryCode }) => {
            setCode(recoveryCode);

            return settle();
          },
          onRefusal('wrong_password', () =>
            refuse({ password: t('problem.wrongPassword') })
          )
        )
  });

  const saveCopy = () =>
    attempt(() =>
      shareFile({
        name: `${t('recovery.file')}.txt`,
        mimeType: 'text/plain',
        content: `${t('appName')}\n${user.email}\n${t('recoveryCode')}: ${code}\n`
      })
    );

  return { code, form, saveCopy };
}
