import type { RangeAddress } from '@shooting/api/scoreboard';
import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array';
import { fetchLanes, fetchRanges } from '@/features/scoreboard/link.repository';
import { useApi } from '@/store/use-account';

/** Other people's names are dropped as soon as the picker closes. */
const WHILE_SHOWN = { retry: false, gcTime: 0, refetchInterval: 10_000 };

export function useSendingRanges(provider: string) {
  const api = useApi();

  return useQuery({
    ...WHILE_SHOWN,
    queryKey: ['sending-ranges', provider],
    queryFn: async () =>
      sortBy((await fetchRanges(api, provider)).ranges, [
        'clubName',
        'rangeName'
      ])
  });
}

export function useLanes(provider: string, address: RangeAddress) {
  const api = useApi();

  return useQuery({
    ...WHILE_SHOWN,
    queryKey: ['lanes', provider, address.club, address.range],
    queryFn: async () => (await fetchLanes(api, provider, address)).lanes
  });
}
