import { Mutex } from 'async-mutex';
import { splitIntoBatches } from '../../domain/collections';
import { DisposedError } from '../DisposedError';
import type { KeyValueStorage, Logger } from '../serviceDependencies';

/** Increment it with any change to the keys or values that an older app cannot read. */
export const FORMAT_VERSION = 1;

const FORMAT_VERSION_KEY = 'formatVersion';
const PENDING_REMOVALS_KEY = 'pendingRemovals';
/** SQLite on older Android versions allows 999 parameters per query. */
const MAX_KEYS_PER_CALL = 500;

export class UnsupportedFormatError extends Error {
  constructor(storedVersion: number) {
    super(
      `The stored formatVersion is ${storedVersion}; this app reads up to ${FORMAT_VERSION}`,
    );
    this.name = 'UnsupportedFormatError';
  }
}

export interface StorageChange {
  /** Values by key. Each is stored as JSON. */
  values?: Record<string, unknown>;
  removedKeys?: string[];
}

export interface Transaction {
  listKeys(prefix: string): Promise<string[]>;
  /** Returns the parsed values whose keys start with `prefix`. */
  readValues(prefix: string): Promise<Map<string, unknown>>;
  /** Applies all of `change`, or rejects and applies none of it. */
  commit(change: StorageChange): Promise<void>;
}

/** Adds mutual exclusion, atomic changes and a format version to the key-value storage. */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private pendingRemovals: string[] = [];
  private isOpen = false;
  private isDisposed = false;
  private readonly transaction: Transaction = {
    listKeys: prefix => this.listKeys(prefix),
    readValues: async prefix => this.readKeys(await this.listKeys(prefix)),
    commit: change => this.commit(change),
  };

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly logger: Logger,
  ) {}

  /** Runs `operation` under the one mutex that covers all stored data. It is not reentrant. */
  runExclusive<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.isDisposed) {
        throw new DisposedError('LocalDatabase');
      }
      if (!this.isOpen) {
        await this.open();
      }
      return operation(this.transaction);
    });
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private async open(): Promise<void> {
    const values = await this.readKeys([
      FORMAT_VERSION_KEY,
      PENDING_REMOVALS_KEY,
    ]);
    const storedVersion = values.get(FORMAT_VERSION_KEY) as number | undefined;
    if (storedVersion === undefined) {
      await this.commit({ values: { [FORMAT_VERSION_KEY]: FORMAT_VERSION } });
    } else if (storedVersion > FORMAT_VERSION) {
      throw new UnsupportedFormatError(storedVersion);
    }
    this.pendingRemovals = (values.get(PENDING_REMOVALS_KEY) ?? []) as string[];
    this.isOpen = true;
  }

  private async listKeys(prefix: string): Promise<string[]> {
    await this.applyPendingRemovals();
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  private async readKeys(keys: string[]): Promise<Map<string, unknown>> {
    const values = new Map<string, unknown>();
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
      const entries = await this.storage.getMany(batch);
      for (const key of batch) {
        const json = entries[key];
        if (json) {
          values.set(key, JSON.parse(json));
        }
      }
    }
    return values;
  }

  /** No storage call both sets and removes, so the one `setMany` also records the keys to remove. */
  private async commit({
    values = {},
    removedKeys = [],
  }: StorageChange): Promise<void> {
    await this.applyPendingRemovals();
    const entries = Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    );
    if (removedKeys.length > 0) {
      entries[PENDING_REMOVALS_KEY] = JSON.stringify(removedKeys);
    }
    await this.storage.setMany(entries);
    this.pendingRemovals = removedKeys;
    // The change is durable at this point. The next read or write retries a failed removal.
    await this.applyPendingRemovals().catch((error: unknown) =>
      this.logger.warn('Deferred the removal of stored keys', { error }),
    );
  }

  private async applyPendingRemovals(): Promise<void> {
    if (this.pendingRemovals.length === 0) {
      return;
    }
    for (const batch of splitIntoBatches(
      this.pendingRemovals,
      MAX_KEYS_PER_CALL,
    )) {
      await this.storage.removeMany(batch);
    }
    await this.storage.removeMany([PENDING_REMOVALS_KEY]);
    this.pendingRemovals = [];
  }
}
