import type { ScoreboardLink } from '@shooting/sync/protocol/scoreboard';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import {
  askScoreboard,
  fetchLink
} from '@/features/scoreboard/link.repository';
import { queryClient } from '@/store/query-client';
import { useAccount } from '@/store/use-account';
import { useLocalValue } from '@/store/use-records';

const FOLLOW_IMPORT_MS = 1500;
const LOOK_EVERY_MS = 5 * 60_000;

/** The link as the server last told it, which is kept for when the phone is offline. */
export function useScoreboardLink() {
  const { api, user } = useAccount();
  const [lastKnown, keep] = useLocalValue<ScoreboardLink>('scoreboard-link');
  const queryKey = ['scoreboard', user.id];
  const isAsking = useIsMutating({ mutationKey: queryKey }) > 0;

  function remember(link: ScoreboardLink): ScoreboardLink {
    if (JSON.stringify(link) !== JSON.stringify(lastKnown)) {
      // Only a convenience: the server has the truth.
      keep(link).catch(console.warn);
    }

    return link;
  }

  const query = useQuery({
    queryKey,
    queryFn: async () => remember(await fetchLink(api)),
    retry: false,
    staleTime: FOLLOW_IMPORT_MS,
    refetchInterval: ({ state: { data, error } }) =>
      !error && (isAsking || (data?.progress && !data.problem))
        ? FOLLOW_IMPORT_MS
        : LOOK_EVERY_MS
  });
  const { mutateAsync: ask } = useMutation({
    mutationKey: queryKey,
    mutationFn: ({ full }: { full: boolean }) => askScoreboard(api, full),
    onSettled: () => queryClient.invalidateQueries({ queryKey })
  });

  return {
    link: query.data ?? lastKnown,
    isOffline: query.isError,
    isAsking,
    ask,
    refresh: () => void query.refetch(),
    async replace(link: ScoreboardLink) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, remember(link));
    }
  };
}
