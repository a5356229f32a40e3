import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
} from 'idb-keyval';
import type {
  KeyValueStorage,
  TokenStorage,
} from '../../src/services/serviceDependencies';

/** The question bank is larger than the quota of localStorage. */
export function createIndexedDbKeyValueStorage(): KeyValueStorage {
  const store = createStore('quartile-data', 'values');
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string>(requestedKeys, store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: removedKeys => delMany(removedKeys, store),
  };
}

export function createIndexedDbTokenStorage(): TokenStorage {
  const store = createStore('quartile-tokens', 'values');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
  };
}
