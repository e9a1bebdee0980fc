import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRecoveryOffer } from '@/features/auth/hooks/use-recovery-offer';
import { attempt, useAttempt } from '@/lib/actions';
import { shareFile } from '@/platform/sharing';
import { useAccount } from '@/store/use-account';

const answer = z.object({ recoveryCode: z.string() });

export function useRecoveryCode() {
  const { t } = useTranslation('auth');
  const { api, user } = useAccount();
  const { settle } = useRecoveryOffer();
  const [code, setCode] = useState<string>();
  const { run, busy } = useAttempt();

  const make = () =>
    run(async () => {
      const { recoveryCode } = await api.call({
        method: 'POST',
        path: '/account/recovery-code',
        answer
      });
      setCode(recoveryCode);
      await settle();
    });

  const saveCopy = () =>
    attempt(() =>
      shareFile({
        name: `${t('recovery.file')}.txt`,
        mimeType: 'text/plain',
        content: `${t('appName')}\n${user.email}\n${t('recoveryCode')}: ${code}\n`
      })
    );

  return { code, make, busy, saveCopy };
}
