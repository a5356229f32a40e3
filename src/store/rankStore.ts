import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RankSnapshot } from '../domain/progressTypes';
import type { AuthorizedClient } from '../services/api/AuthorizedClient';
import type { UserRepository } from '../services/storage/UserRepository';
import type { RetryLoop } from '../services/sync/RetryLoop';

export interface RankState {
  /** The last fetched rank. A reset clears it. */
  rank: RankSnapshot | null;
  /** Sends the outbox, then fetches and caches the rank. Resolves with `rank`. */
  refreshRank: () => Promise<RankSnapshot | null>;
}

export type RankStore = StoreApi<RankState>;

export function createRankStore(
  repository: UserRepository,
  client: AuthorizedClient,
  syncLoop: RetryLoop,
): RankStore {
  let resetCount = 0;

  const store = createStore<RankState>()(() => ({
    rank: repository.values.rank,
    async refreshRank() {
      await syncLoop.run();
      const resetCountAtRequest = resetCount;
      const rank = await client.sendRequest(api => api.getRank());
      // A rank that was requested before a reset describes the deleted history.
      await repository.update(() =>
        resetCount === resetCountAtRequest ? { values: { rank } } : null,
      );
      return repository.values.rank;
    },
  }));

  repository.addChangeListener(({ values, deletedSessionIds = [] }) => {
    if (deletedSessionIds.length > 0) {
      resetCount += 1;
    }
    if (values?.rank !== undefined) {
      store.setState({ rank: values.rank });
    }
  });
  return store;
}
