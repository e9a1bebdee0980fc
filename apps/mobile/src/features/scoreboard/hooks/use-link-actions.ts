import type { FollowRequest, ScoreboardLink } from '@shooting/api/scoreboard';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { useScoreboardLinks } from '@/features/scoreboard/hooks/use-scoreboard-links';
import {
  answerCard,
  createLink,
  removeLink,
  stopFollowing
} from '@/features/scoreboard/link.repository';
import { describeFailure } from '@/features/scoreboard/scoreboard.utils';
import { ExplainedError, useAttempt } from '@/lib/actions';
import { useApi } from '@/store/use-account';

/** Each resolves to whether it worked. */
export function useLinkActions({
  provider,
  providerName,
  follow
}: ScoreboardLink) {
  const { t } = useTranslation('scoreboard');
  const api = useApi();
  const { replace } = useScoreboardLinks();
  const { run, busy } = useAttempt();
  const change = (call: () => Promise<ScoreboardLink>) =>
    run(() =>
      call().then(replace, (error: unknown) => {
        throw new ExplainedError(describeFailure(error));
      })
    );

  return {
    busy,
    follow: (request: FollowRequest) =>
      change(() => createLink(api, { provider, ...request })),
    stop: () => change(() => stopFollowing(api, provider)),
    answerCard: (id: string, isMine: boolean) =>
      change(() => answerCard(api, provider, id, isMine)),
    unlink: async () =>
      (await askToConfirm({
        title: t('unlink.title', { provider: providerName ?? provider }),
        message: t(
          follow?.questions.length ? 'unlink.withQuestions' : 'unlink.message'
        ),
        confirmLabel: t('unlink.action'),
        destructive: true
      })) && change(() => removeLink(api, provider))
  };
}
