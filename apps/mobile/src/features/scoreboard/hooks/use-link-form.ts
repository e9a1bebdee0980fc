import {
  credentialsSchema,
  type Credentials
} from '@shooting/sync/protocol/scoreboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScoreboardLink } from '@/features/scoreboard/hooks/use-scoreboard-link';
import { createLink } from '@/features/scoreboard/link.repository';
import { describeFailure } from '@/features/scoreboard/scoreboard.utils';
import { checkAgainst } from '@/lib/forms/form-check';
import { useForm } from '@/lib/forms/use-form';
import { haptic } from '@/platform/haptics';
import { useApi } from '@/store/use-account';

export function useLinkForm() {
  const { t } = useTranslation('scoreboard');
  const api = useApi();
  const { link, replace } = useScoreboardLink();
  const [failure, setFailure] = useState<{ title?: string; message: string }>();

  const form = useForm<Credentials, Credentials>({
    initial: { email: link?.accountName ?? '', password: '' },
    guard: false,
    check: draft => checkAgainst(credentialsSchema, draft),
    async onSubmit(credentials, refuse) {
      setFailure(undefined);

      const answer = await createLink(api, credentials).catch(
        (error: unknown) => setFailure({ message: describeFailure(error) })
      );

      if (answer?.problem === 'refused') {
        refuse({ password: t('form.refused') });
      } else if (answer?.problem) {
        setFailure({
          title: t(`problem.${answer.problem}.title`),
          message: t(`form.${answer.problem}`)
        });
      } else if (answer) {
        haptic('success');
        await replace(answer);
      }
    }
  });

  return { form, failure };
}
