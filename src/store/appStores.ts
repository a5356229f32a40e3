import type {
  ServiceDependencies,
  Unsubscribe,
} from '../services/serviceDependencies';
import { LocalDatabase } from '../services/storage/LocalDatabase';
import { TokenRepository } from '../services/storage/TokenRepository';
import { createAuthStore, type AuthStore } from './authStore';
import { createContentStore } from './contentStore';
import type { ContentSyncStores } from './contentSync';
import {
  createDeviceSettingsStore,
  type DeviceSettingsStore,
} from './deviceSettingsStore';
import { createNetworkStore, type NetworkStore } from './networkStore';
import { createNoticeStore } from './noticeStore';
import { createQueryClient } from './queryClient';
import { startSyncTriggers } from './syncTriggers';

/** The stores that exist whether or not an account is signed in. */
export interface AppStores extends ContentSyncStores {
  authStore: AuthStore;
  deviceSettingsStore: DeviceSettingsStore;
  networkStore: NetworkStore;
  /**
   * Loads storage, then starts syncing without waiting for the network. It rejects if storage
   * cannot be read, and may then be called again.
   */
  start: () => Promise<void>;
  /** Stops all timers, subscriptions and writes, permanently. */
  dispose: () => void;
}

export function createAppStores(dependencies: ServiceDependencies): AppStores {
  const { createApi, keyValueStorage, tokenStorage, logger } = dependencies;
  const database = new LocalDatabase(keyValueStorage, logger);
  const contentSyncStores = {
    contentStore: createContentStore(database, createApi()),
    noticeStore: createNoticeStore(),
    queryClient: createQueryClient(),
  };
  const { authStore, accountManager } = createAuthStore({
    createApi,
    database,
    tokenRepository: new TokenRepository(tokenStorage),
    contentSyncStores,
    logger,
  });
  const stores = {
    ...contentSyncStores,
    authStore,
    deviceSettingsStore: createDeviceSettingsStore(database),
    networkStore: createNetworkStore(),
  };
  let startPromise: Promise<void> | null = null;
  let stopSyncTriggers: Unsubscribe | undefined;
  let isDisposed = false;

  async function loadStores(): Promise<void> {
    await stores.deviceSettingsStore.getState().loadSettings();
    // The account's stats are derived with the catalog, so the content loads first.
    await stores.contentStore.getState().loadContent();
    await accountManager.restoreSignIn();
    if (!isDisposed) {
      stopSyncTriggers = startSyncTriggers(
        { ...stores, accountManager },
        dependencies,
      );
    }
  }

  return {
    ...stores,
    start() {
      startPromise ??= loadStores().catch((error: unknown) => {
        startPromise = null;
        throw error;
      });
      return startPromise;
    },
    dispose() {
      isDisposed = true;
      stopSyncTriggers?.();
      accountManager.dispose();
      database.dispose();
    },
  };
}
