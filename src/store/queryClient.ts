import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The reported network state can be wrong, so it never pauses a query.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
    },
  });
}
