import type { QueryClient } from '@tanstack/react-query';
import type { AuthorizedClient } from '../services/api/AuthorizedClient';
import type { Logger } from '../services/serviceDependencies';
import type { UserRepository } from '../services/storage/UserRepository';
import { ensureQuestionsCached, type ContentSyncStores } from './contentSync';
import { createFavouritesStore, type FavouritesStore } from './favouritesStore';
import {
  createPreferencesStore,
  type PreferencesStore,
} from './preferencesStore';
import { createProgressStore, type ProgressStore } from './progressStore';
import { createQueryClient } from './queryClient';
import { createRankStore, type RankStore } from './rankStore';
import { createReportsStore, type ReportsStore } from './reportsStore';
import { createSyncStore, type SyncStore } from './syncStore';

/** Everything that belongs to one signed-in account. */
export interface UserStores {
  progressStore: ProgressStore;
  favouritesStore: FavouritesStore;
  preferencesStore: PreferencesStore;
  rankStore: RankStore;
  reportsStore: ReportsStore;
  syncStore: SyncStore;
  queryClient: QueryClient;
  /** Afterwards the stores send no request and write nothing. */
  dispose: () => void;
}

interface UserStoresOptions {
  repository: UserRepository;
  client: AuthorizedClient;
  contentSyncStores: ContentSyncStores;
  logger: Logger;
}

export function createUserStores({
  repository,
  client,
  contentSyncStores,
  logger,
}: UserStoresOptions): UserStores {
  // Stores are notified in creation order, so these have the data before `isRestored` is true.
  const dataStores = {
    progressStore: createProgressStore(
      repository,
      () => contentSyncStores.contentStore.getState().catalog,
    ),
    favouritesStore: createFavouritesStore(repository),
    preferencesStore: createPreferencesStore(repository),
  };
  const { syncStore, syncLoop } = createSyncStore({
    repository,
    client,
    logger,
    ensureQuestionsCached: questionIds =>
      ensureQuestionsCached(contentSyncStores, questionIds),
  });
  const queryClient = createQueryClient();

  return {
    ...dataStores,
    rankStore: createRankStore(repository, client, syncLoop),
    reportsStore: createReportsStore(repository),
    syncStore,
    queryClient,
    dispose() {
      syncLoop.dispose();
      client.dispose();
      repository.dispose();
      queryClient.clear();
    },
  };
}
