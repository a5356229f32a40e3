import type { QueryClient } from '@tanstack/react-query';
import type { ContentState, ContentStore } from './contentStore';
import type { NoticeStore } from './noticeStore';

export interface ContentSyncStores {
  contentStore: ContentStore;
  noticeStore: NoticeStore;
  queryClient: QueryClient;
}

interface ContentSyncOptions {
  /** True at launch and on demand. Background syncs fail silently. */
  notifyOnFailure: boolean;
}

interface ContentQueryOptions {
  queryKey: string[];
  /** Resolves with the cached `contentVersion`. */
  queryFn: () => Promise<number>;
}

export function createContentQueryOptions(
  { contentStore, noticeStore }: ContentSyncStores,
  { notifyOnFailure }: ContentSyncOptions,
): ContentQueryOptions {
  return {
    queryKey: ['content'],
    async queryFn() {
      try {
        await contentStore.getState().downloadChanges();
        return contentStore.getState().contentVersion;
      } catch (error) {
        if (notifyOnFailure) {
          noticeStore.getState().addNotice('contentSyncFailed');
        }
        throw error;
      }
    },
  };
}

/** Runs the content query, or joins the run that is in flight. */
export async function syncContent(
  stores: ContentSyncStores,
  options: ContentSyncOptions = { notifyOnFailure: false },
): Promise<void> {
  const { queryClient } = stores;
  const queryOptions = createContentQueryOptions(stores, options);
  // `query` skips a fresh result, and a clock that was set back makes the last result look fresh.
  await queryClient.invalidateQueries({
    queryKey: queryOptions.queryKey,
    refetchType: 'none',
  });
  await queryClient.query(queryOptions);
}

/** The first attempt can join a request that was sent before the publish; the second cannot. */
const MAX_SYNC_ATTEMPTS = 2;

export async function syncContentIfStale(
  stores: ContentSyncStores,
  isStale: (content: ContentState) => boolean,
): Promise<void> {
  for (let attempt = 0; attempt < MAX_SYNC_ATTEMPTS; attempt += 1) {
    if (isStale(stores.contentStore.getState())) {
      await syncContent(stores);
    }
  }
}

/** Syncs the content if the catalog lacks any of `questionIds`, and rejects if it still does. */
export async function ensureQuestionsCached(
  stores: ContentSyncStores,
  questionIds: string[],
): Promise<void> {
  function listMissingIds(): string[] {
    const { questionsById } = stores.contentStore.getState().catalog;
    return questionIds.filter(id => !questionsById.has(id));
  }

  await syncContentIfStale(stores, () => listMissingIds().length > 0);
  const missingIds = listMissingIds();
  if (missingIds.length > 0) {
    throw new Error(`The synced content lacks questionIds [${missingIds}]`);
  }
}
