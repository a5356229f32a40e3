import { createStore, type StoreApi } from 'zustand/vanilla';

export interface NetworkState {
  /** For display only: it can be wrong, so no request depends on it. */
  isOnline: boolean;
}

export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore(): NetworkStore {
  return createStore<NetworkState>()(() => ({ isOnline: true }));
}
