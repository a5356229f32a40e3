import type { AnswerRecord, TestSession } from '../../domain/progressTypes';
import { DisposedError } from '../DisposedError';
import type { LocalDatabase, StorageChange } from './LocalDatabase';
import type { Outbox, OutboxEntry, OutboxWrite } from './Outbox';
import {
  getUserKeyPrefixes,
  readUserData,
  type UserData,
  type UserValues,
} from './userData';

/** One atomic change to an account's local data. */
export interface UserDataChange {
  /** Added, or replaced by id. */
  sessions?: TestSession[];
  deletedSessionIds?: string[];
  values?: Partial<UserValues>;
  queuedWrites?: OutboxWrite[];
  /** The oldest entries of the outbox, which the API has answered. */
  sentEntries?: OutboxEntry[];
  /** For listeners: the one answer that `sessions` adds. */
  addedAnswer?: AnswerRecord;
  /** For listeners: any answer may have been added, replaced or deleted. */
  invalidatesStats?: boolean;
}

type ChangeListener = (change: UserDataChange) => void;

/** One account's local data: held in memory, and changed only after storage has the change. */
export class UserRepository {
  private readonly listeners: ChangeListener[] = [];
  private isDisposed = false;

  private constructor(
    private readonly database: LocalDatabase,
    private readonly userId: string,
    private readonly data: UserData,
  ) {}

  static async load(
    database: LocalDatabase,
    userId: string,
  ): Promise<UserRepository> {
    const data = await database.runExclusive(transaction =>
      readUserData(transaction, userId),
    );
    return new UserRepository(database, userId, data);
  }

  /** Updated in place. */
  get sessions(): ReadonlyMap<string, TestSession> {
    return this.data.sessions;
  }

  get values(): Readonly<UserValues> {
    return this.data.values;
  }

  get outbox(): Readonly<
    Pick<Outbox, 'size' | 'answerCount' | 'getNextBatch'>
  > {
    return this.data.outbox;
  }

  addChangeListener(listener: ChangeListener): void {
    this.listeners.push(listener);
  }

  /**
   * Calls `buildChange` under the database's mutex, so the data that it reads stays current until
   * its change is stored, applied and passed to the listeners. It returns null to change nothing.
   */
  update(buildChange: () => UserDataChange | null): Promise<void> {
    return this.database.runExclusive(async transaction => {
      if (this.isDisposed) {
        throw new DisposedError('UserRepository');
      }
      const change = buildChange();
      if (change === null) {
        return;
      }
      const queuedEntries = this.data.outbox.createEntries(
        change.queuedWrites ?? [],
      );
      await transaction.commit(this.toStorageChange(change, queuedEntries));
      this.applyChange(change, queuedEntries);
      this.listeners.forEach(listener => listener(change));
    });
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private toStorageChange(
    {
      sessions = [],
      deletedSessionIds = [],
      values = {},
      sentEntries = [],
    }: UserDataChange,
    queuedEntries: OutboxEntry[],
  ): StorageChange {
    const prefixes = getUserKeyPrefixes(this.userId);
    return {
      values: Object.fromEntries([
        ...sessions.map(session => [prefixes.sessions + session.id, session]),
        ...queuedEntries.map(entry => [
          prefixes.outbox + entry.sequenceNumber,
          entry.write,
        ]),
        ...Object.entries(values).map(([name, value]) => [
          prefixes.user + name,
          value,
        ]),
      ]),
      removedKeys: [
        ...deletedSessionIds.map(sessionId => prefixes.sessions + sessionId),
        ...sentEntries.map(entry => prefixes.outbox + entry.sequenceNumber),
      ],
    };
  }

  private applyChange(
    change: UserDataChange,
    queuedEntries: OutboxEntry[],
  ): void {
    const { sessions, outbox, values } = this.data;
    change.sessions?.forEach(session => sessions.set(session.id, session));
    change.deletedSessionIds?.forEach(sessionId => sessions.delete(sessionId));
    outbox.removeOldestEntries(change.sentEntries?.length ?? 0);
    outbox.appendEntries(queuedEntries);
    this.data.values = { ...values, ...change.values };
  }
}
