import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createCatalog, mergeContent } from '../domain/catalog';
import type { Catalog } from '../domain/contentTypes';
import type { Api } from '../services/api/Api';
import { toQuestion } from '../services/api/conversions';
import { getCurrentTime } from '../services/clock';
import {
  CONTENT_TYPES,
  EMPTY_CONTENT_META,
  readContent,
  writeContent,
  type CachedContent,
  type ContentMeta,
} from '../services/storage/contentCache';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

export interface ContentState extends ContentMeta {
  /** Empty until the first download. */
  catalog: Catalog;
  hasContent: boolean;
  loadContent: () => Promise<void>;
  /** Downloads and caches what changed since `publishedAt`. A failure leaves the cache as it was. */
  downloadChanges: () => Promise<void>;
}

export type ContentStore = StoreApi<ContentState>;

function toContentState({
  meta,
  records,
}: CachedContent): Partial<ContentState> {
  return {
    ...meta,
    catalog: createCatalog(records),
    hasContent: records.questions.length > 0,
  };
}

export function createContentStore(
  database: LocalDatabase,
  api: Api,
): ContentStore {
  // Keeps a slow response from overwriting a newer one.
  const downloadMutex = new Mutex();

  return createStore<ContentState>()((set, get) => ({
    ...EMPTY_CONTENT_META,
    catalog: createCatalog(),
    hasContent: false,

    async loadContent() {
      set(toContentState(await database.runExclusive(readContent)));
    },

    downloadChanges: () =>
      downloadMutex.runExclusive(async () => {
        const response = await api.getContent(get().publishedAt);
        const changes = {
          ...response,
          questions: response.questions.map(toQuestion),
        };
        const changedTypes = CONTENT_TYPES.filter(
          contentType => changes[contentType].length > 0,
        );
        const content = {
          meta: {
            contentVersion: response.contentVersion,
            publishedAt: response.publishedAt,
            lastCheckedAt: getCurrentTime().toISOString(),
          },
          records: mergeContent(get().catalog, changes),
        };
        await database.runExclusive(transaction =>
          writeContent(transaction, content, changedTypes),
        );
        set(changedTypes.length > 0 ? toContentState(content) : content.meta);
      }),
  }));
}
