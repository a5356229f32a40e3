import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UserRepository } from '../services/storage/UserRepository';
import { RetryLoop } from '../services/sync/RetryLoop';
import type { SyncContext } from '../services/sync/syncContext';
import { syncProgress } from '../services/sync/syncProgress';

interface BackupState {
  pendingWriteCount: number;
  pendingAnswerCount: number;
  /** False until this device has completed its first pull for the account. */
  isRestored: boolean;
}

export interface SyncState extends BackupState {
  status: 'idle' | 'syncing' | 'failed';
  requestSync: () => void;
}

export type SyncStore = StoreApi<SyncState>;

function getBackupState({ outbox, values }: UserRepository): BackupState {
  return {
    pendingWriteCount: outbox.size,
    pendingAnswerCount: outbox.answerCount,
    isRestored: values.syncState.isRestored,
  };
}

/** Creates the account's sync loop, and the store that reports its state. */
export function createSyncStore(context: SyncContext): {
  syncStore: SyncStore;
  syncLoop: RetryLoop;
} {
  const { repository, logger } = context;

  const syncLoop = new RetryLoop({
    taskName: 'Progress sync',
    logger,
    async runTask() {
      syncStore.setState({ status: 'syncing' });
      try {
        await syncProgress(context);
        syncStore.setState({ status: 'idle' });
      } catch (error) {
        syncStore.setState({ status: 'failed' });
        throw error;
      }
    },
  });

  const syncStore: SyncStore = createStore<SyncState>()(() => ({
    ...getBackupState(repository),
    status: 'idle',
    requestSync: () => syncLoop.requestRun(),
  }));

  repository.addChangeListener(({ queuedWrites }) => {
    syncStore.setState(getBackupState(repository));
    if (queuedWrites) {
      syncLoop.requestRun();
    }
  });
  return { syncStore, syncLoop };
}
