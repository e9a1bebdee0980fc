import {
  credentialsSchema,
  type Credentials,
  type ScoreboardLink
} from '@shooting/api/scoreboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScoreboardLinks } from '@/features/scoreboard/hooks/use-scoreboard-links';
import { createLink } from '@/features/scoreboard/link.repository';
import { describeFailure } from '@/features/scoreboard/scoreboard.utils';
import { checkAgainst } from '@/lib/forms/form-check';
import { useForm } from '@/lib/forms/use-form';
import { haptic } from '@/platform/haptics';
import { useApi } from '@/store/use-account';

export function useLinkForm({
  provider,
  providerName,
  accountName
}: ScoreboardLink) {
  const { t } = useTranslation('scoreboard');
  const api = useApi();
  const { replace } = useScoreboardLinks();
  const [failure, setFailure] = useState<{ title?: string; message: string }>();

  const form = useForm<Credentials, Credentials>({
    initial: { email: accountName ?? '', password: '' },
    guard: false,
    check: draft => checkAgainst(credentialsSchema, draft),
    async onSubmit(credentials, refuse) {
      setFailure(undefined);

      const answer = await createLink(api, { provider, ...credentials }).catch(
        (error: unknown) => setFailure({ message: describeFailure(error) })
      );

      if (answer?.problem === 'refused') {
        refuse({ password: t('form.refused') });
      } else if (answer?.problem) {
        setFailure({
          title: t(`problem.${answer.problem}.title`, {
            provider: providerName
          }),
          message: t(
            answer.problem === 'unreachable' || answer.problem === 'unreadable'
              ? `form.${answer.problem}`
              : `problem.${answer.problem}.message`,
            { provider: providerName }
          )
        });
      } else if (answer) {
        haptic('success');
        await replace(answer);
      }
    }
  });

  return { form, failure };
}
