import type { ApiFactory } from './api/Api';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. `setMany` is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Encrypted storage: the keychain on a phone. On iOS it outlives a reinstall. */
export interface TokenStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state, then each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ForegroundMonitor {
  /** Reports each change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface ContentUpdates {
  /** Reports the server's `contentVersion` on connecting and after each publish. */
  subscribe(listener: (contentVersion: number) => void): Unsubscribe;
}

export interface Logger {
  warn(message: string, details: Record<string, unknown>): void;
}

export interface ServiceDependencies {
  createApi: ApiFactory;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
  contentUpdates: ContentUpdates;
  logger: Logger;
}
