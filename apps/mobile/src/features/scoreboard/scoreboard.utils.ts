import { RefusedError, UnreachableError } from '@shooting/sync/client/errors';
import type {
  HistoryEntry,
  ScoreboardLink
} from '@shooting/sync/protocol/scoreboard';
import { i18n } from '@/locales/i18n';

const CHANGE_KINDS = ['added', 'updated', 'toReview'] as const;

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

  if (code === 'rate_limited' || code === 'scoreboard_off') {
    return i18n.t(`callFailure.${code}`, { ns: 'scoreboard' });
  }

  return error instanceof UnreachableError
    ? i18n.t('callFailure.offline', { ns: 'scoreboard' })
    : i18n.t('failure.action');
}
