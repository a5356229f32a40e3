import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RankSnapshot } from '../../domain/progressTypes';
import { useRankStore, useUserStores } from '../useStores';

/** Runs only on `refetch()`, which sends the outbox and saves the rank into the rank store. */
export function useRankQuery(): UseQueryResult<RankSnapshot | null> {
  const { queryClient } = useUserStores();
  const refreshRank = useRankStore(state => state.refreshRank);
  return useQuery(
    { queryKey: ['rank'], queryFn: refreshRank, enabled: false },
    queryClient,
  );
}
