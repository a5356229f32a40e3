import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContentQueryOptions } from '../../store/contentSync';
import { useAppStores } from '../useStores';

/** Observes the content sync, which the stores start. `refetch()` syncs on demand. */
export function useContentQuery(): UseQueryResult<number> {
  const stores = useAppStores();
  return useQuery(
    {
      ...createContentQueryOptions(stores, { notifyOnFailure: true }),
      enabled: false,
    },
    stores.queryClient,
  );
}
