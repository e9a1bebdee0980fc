import type { ScoreboardLink } from '@shooting/api/scoreboard';
import { findLiveSession, isLive } from '@shooting/domain/scoreboard/live';
import { getFirstCard } from '@shooting/domain/sessions/session-source';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useNow } from '@/features/scoreboard/hooks/use-now';
import { useScoreboardLinks } from '@/features/scoreboard/hooks/use-scoreboard-links';
import {
  askScoreboard,
  fetchRevision
} from '@/features/scoreboard/link.repository';
import { isActive } from '@/features/scoreboard/scoreboard.utils';
import { useAccount, useUserStore } from '@/store/use-account';
import { useSync } from '@/store/use-sync';

const CLOCK_TICK_MS = 60_000;
const AWAIT_SHOT_MS = 1500;
const AWAIT_CARD_MS = 4000;
/** An account's provider has to be asked; a range's pushes its shots to the server. */
const ASK_ACCOUNT_MS = 10_000;

/** Without its link, no more of a session can come. */
function findActiveLink(
  links: ScoreboardLink[] | undefined,
  session: SessionSummary
) {
  return links?.find(
    link => isActive(link) && link.provider === getFirstCard(session)?.source
  );
}

export function useLiveSession(): SessionSummary | undefined {
  const { summaries } = useUserStore();
  const now = useNow(CLOCK_TICK_MS);
  const { links } = useScoreboardLinks();
  const live = useSyncExternalStore(summaries.subscribe, () =>
    findLiveSession(summaries.all(), now)
  );

  return live && findActiveLink(links, live) ? live : undefined;
}

/** While shots may come and the app is in front, brings each one down as the server gets it. */
export function useLiveUpdates(): void {
  const { api, user } = useAccount();
  const { links } = useScoreboardLinks();
  const { syncRecords } = useSync();
  const isShooting = useLiveSession() !== undefined;
  const { data: rev } = useQuery({
    queryKey: ['revision', user.id],
    queryFn: async () => (await fetchRevision(api)).rev,
    enabled:
      links?.some(
        link => isActive(link) && (isShooting || link.follow?.isSending)
      ) ?? false,
    retry: false,
    refetchInterval: isShooting ? AWAIT_SHOT_MS : AWAIT_CARD_MS
  });

  useEffect(() => {
    if (rev !== undefined) {
      void syncRecords();
    }
  }, [rev, syncRecords]);
}

/** For a session's open screen: whether it is live. Its provider is then asked often. */
export function useWatchedSession(summary: SessionSummary): boolean {
  const { api } = useAccount();
  const { links } = useScoreboardLinks();
  const isGrowing = isLive(summary, useNow(CLOCK_TICK_MS));
  const isFocused = useIsFocused();
  const link = findActiveLink(links, summary);

  useQuery({
    queryKey: ['watch-session', summary.id],
    queryFn: () => askScoreboard(api, { provider: link?.provider ?? '' }),
    enabled:
      isGrowing && isFocused && link?.kind === 'account' && !link.problem,
    retry: false,
    gcTime: 0,
    // A failing provider is left to the server's backoff.
    refetchInterval: ({ state }) => !state.data?.problem && ASK_ACCOUNT_MS,
    notifyOnChangeProps: []
  });

  return isGrowing && link !== undefined;
}
