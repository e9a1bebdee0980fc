import type { ScoreboardLink } from '@shooting/api/scoreboard';
import { isSameJson } from '@shooting/domain/json';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import {
  askScoreboard,
  fetchLinks
} from '@/features/scoreboard/link.repository';
import { isActive } from '@/features/scoreboard/scoreboard.utils';
import { attempt } from '@/lib/actions';
import { queryClient } from '@/store/query-client';
import { useAccount } from '@/store/use-account';
import { useLocalValue } from '@/store/use-records';

const FOLLOW_IMPORT_MS = 1500;
const FOLLOW_SENDING_RANGE_MS = 10_000;
const FOLLOW_IDLE_RANGE_MS = 30_000;
const LOOK_EVERY_MS = 5 * 60_000;

const ASK_KEY = ['ask-scoreboard'];

type Ask = Parameters<typeof askScoreboard>[1];

function getLookInterval(link: ScoreboardLink): number {
  if (link.follow && isActive(link)) {
    return link.follow.isSending
      ? FOLLOW_SENDING_RANGE_MS
      : FOLLOW_IDLE_RANGE_MS;
  }

  return link.progress && !link.problem ? FOLLOW_IMPORT_MS : LOOK_EVERY_MS;
}

/** With no provider, any. */
export function useIsAsking(provider?: string): boolean {
  return (
    useIsMutating({
      mutationKey: ASK_KEY,
      predicate: ({ state }) =>
        !provider || (state.variables as Ask).provider === provider
    }) > 0
  );
}

/** Every provider as the server last told it, which is kept for when the phone is offline. */
export function useScoreboardLinks() {
  const { api, user } = useAccount();
  const [lastKnown, keep] = useLocalValue<ScoreboardLink[]>('scoreboard-links');
  const queryKey = ['scoreboard', user.id];
  const isAsking = useIsAsking();

  function remember(links: ScoreboardLink[]): ScoreboardLink[] {
    if (!isSameJson(links, lastKnown)) {
      // Only a convenience: the server has the truth.
      keep(links).catch(console.warn);
    }

    return links;
  }

  const query = useQuery({
    queryKey,
    queryFn: async () => remember((await fetchLinks(api)).links),
    retry: false,
    staleTime: FOLLOW_IMPORT_MS,
    refetchInterval: ({ state: { data = [], error } }) => {
      const usualMs = Math.min(
        isAsking ? FOLLOW_IMPORT_MS : LOOK_EVERY_MS,
        ...data.map(getLookInterval)
      );

      return error ? Math.max(usualMs, FOLLOW_IDLE_RANGE_MS) : usualMs;
    }
  });
  const { mutateAsync: ask } = useMutation({
    mutationKey: ASK_KEY,
    mutationFn: (request: Ask) => askScoreboard(api, request),
    onSettled: () => queryClient.invalidateQueries({ queryKey })
  });
  const links = query.data ?? lastKnown;

  return {
    links,
    // Unlike `isError`, this holds while the next attempt runs.
    isOffline: query.errorUpdatedAt > query.dataUpdatedAt,
    ask,
    refresh: async () => (await query.refetch()).data,
    async replace(link: ScoreboardLink) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<ScoreboardLink[]>(queryKey, known =>
        remember(
          (known ?? links ?? []).map(each =>
            each.provider === link.provider ? link : each
          )
        )
      );
    }
  };
}

/** The latest outage of a followed range, until the user has taken note of it on this device. */
export function useUnseenGap({ provider, follow }: ScoreboardLink) {
  const [seen, setSeen] = useLocalValue<string>(`scoreboard-gap-${provider}`);
  const gap = follow?.gaps[0];

  return {
    gap: gap?.from === seen ? undefined : gap,
    markSeen: () => void attempt(() => setSeen(gap?.from))
  };
}
