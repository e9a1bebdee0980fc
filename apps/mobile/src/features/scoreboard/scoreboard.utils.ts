import type {
  HistoryEntry,
  ScoreboardLink,
  ScoreboardSync
} from '@shooting/api/scoreboard';
import { RefusedError, UnreachableError } from '@shooting/sync/client/errors';
import { sumBy } from 'es-toolkit/math';
import { i18n } from '@/locales/i18n';

const CHANGE_KINDS = ['added', 'updated', 'toReview', 'removed'] as const;

/** The server asks the scoreboard for these, even while its answers cannot be read. */
export function isActive(link: ScoreboardLink | undefined): boolean {
  return (
    Boolean(link?.providerName) &&
    (link?.status === 'linked' || link?.status === 'error')
  );
}

/** Such as "2 added, 1 updated, 1 to review". Empty when nothing changed. */
export function describeChanges(changes: Partial<HistoryEntry>): string {
  return CHANGE_KINDS.flatMap(kind => {
    const count = changes[kind];

    return count ? i18n.t(`changes.${kind}`, { ns: 'scoreboard', count }) : [];
  }).join(', ');
}

/** For a call that never got as far as the scoreboard. */
export function describeFailure(error: unknown): string {
  const code =
    error instanceof UnreachableError || error instanceof RefusedError
      ? error.code
      : undefined;

  if (
    code === 'rate_limited' ||
    code === 'scoreboard_off' ||
    code === 'scoreboard_unreachable'
  ) {
    return i18n.t(`callFailure.${code}`, { ns: 'scoreboard' });
  }

  return error instanceof UnreachableError
    ? i18n.t('callFailure.offline', { ns: 'scoreboard' })
    : i18n.t('failure.action');
}

export function describeProblem({
  problem,
  waiting,
  providerName
}: Pick<ScoreboardLink, 'problem' | 'waiting' | 'providerName'>) {
  const options = {
    ns: 'scoreboard',
    provider: providerName,
    count: waiting
  } as const;
  const needsUser = problem === 'refused' || problem === 'account_full';
  const kind = waiting > 0 && !needsUser ? 'waiting' : problem;

  return (
    kind && {
      title: i18n.t(`problem.${kind}.title`, options),
      message: i18n.t(`problem.${kind}.message`, options)
    }
  );
}

/** One line for a sync of several providers. It is a success only when none has a problem. */
export function describeOutcomes(
  outcomes: (ScoreboardSync & Pick<ScoreboardLink, 'providerName'>)[]
) {
  const problems = outcomes.flatMap(each => describeProblem(each)?.title ?? []);
  const changes = describeChanges({
    added: sumBy(outcomes, ({ added }) => added),
    updated: sumBy(outcomes, ({ updated }) => updated)
  });

  if (problems.length > 0) {
    return {
      tone: 'warning' as const,
      message: [changes, ...problems].filter(Boolean).join(' · ')
    };
  }

  if (outcomes.some(({ more }) => more)) {
    return { message: i18n.t('result.more', { ns: 'scoreboard' }) };
  }

  return outcomes.some(({ status }) => status === 'linked')
    ? {
        tone: 'success' as const,
        message: i18n.t(changes ? 'result.changes' : 'result.nothing', {
          ns: 'scoreboard',
          changes
        })
      }
    : undefined;
}
