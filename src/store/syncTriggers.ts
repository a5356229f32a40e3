import type {
  ServiceDependencies,
  Unsubscribe,
} from '../services/serviceDependencies';
import { logUnexpectedFailure } from '../services/sync/backgroundErrors';
import type { AccountManager } from './AccountManager';
import type { AuthStore } from './authStore';
import {
  syncContent,
  syncContentIfStale,
  type ContentSyncStores,
} from './contentSync';
import type { NetworkStore } from './networkStore';

interface SyncTargets extends ContentSyncStores {
  accountManager: AccountManager;
  authStore: AuthStore;
  networkStore: NetworkStore;
}

/** Syncs now, and on each later event that calls for it. Call it after storage has loaded. */
export function startSyncTriggers(
  targets: SyncTargets,
  {
    contentUpdates,
    foregroundMonitor,
    networkMonitor,
    logger,
  }: ServiceDependencies,
): Unsubscribe {
  const { accountManager, authStore, networkStore } = targets;
  let isInForeground = true;
  let unsubscribeFromUpdates: Unsubscribe | undefined;

  function logContentSyncFailure(contentSync: Promise<void>): void {
    logUnexpectedFailure(contentSync, 'Content sync', logger);
  }

  function handleContentVersion(serverVersion: number): void {
    logContentSyncFailure(
      syncContentIfStale(
        targets,
        content => content.contentVersion !== serverVersion,
      ),
    );
  }

  /** A suspension or a change of network can break a connection without closing it. */
  function renewUpdatesSubscription(): void {
    unsubscribeFromUpdates?.();
    unsubscribeFromUpdates = isInForeground
      ? contentUpdates.subscribe(handleContentVersion)
      : undefined;
  }

  function syncAll({ notifyOnFailure = false } = {}): void {
    logContentSyncFailure(syncContent(targets, { notifyOnFailure }));
    accountManager.requestSync();
  }

  function handleNetworkState(isOnline: boolean): void {
    const hasReconnected = isOnline && !networkStore.getState().isOnline;
    networkStore.setState({ isOnline });
    if (hasReconnected) {
      syncAll();
      renewUpdatesSubscription();
    }
  }

  function handleForegroundState(isForeground: boolean): void {
    isInForeground = isForeground;
    if (isForeground) {
      syncAll();
    }
    renewUpdatesSubscription();
  }

  syncAll({ notifyOnFailure: true });
  renewUpdatesSubscription();
  const subscriptions = [
    networkMonitor.subscribe(handleNetworkState),
    foregroundMonitor.subscribe(handleForegroundState),
    authStore.subscribe(({ account }) => {
      if (account) {
        logContentSyncFailure(
          syncContentIfStale(targets, content => !content.hasContent),
        );
      }
    }),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    unsubscribeFromUpdates?.();
  };
}
