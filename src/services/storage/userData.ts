import type {
  Preferences,
  RankSnapshot,
  TestSession,
} from '../../domain/progressTypes';
import type { Transaction } from './LocalDatabase';
import { Outbox, type OutboxEntry, type OutboxWrite } from './Outbox';

interface StoredSyncState {
  /** The server's revision that the last saved page covers. */
  revision: number;
  /** Whether this device has had the account's complete history at some time. */
  isRestored: boolean;
}

/** The values that are each stored whole, at `user/<userId>/<field name>`. */
export interface UserValues {
  /** Question ids, oldest flag first. */
  favourites: string[];
  preferences: Preferences;
  rank: RankSnapshot | null;
  syncState: StoredSyncState;
}

export interface UserData {
  sessions: Map<string, TestSession>;
  outbox: Outbox;
  values: UserValues;
}

const DEFAULT_VALUES: UserValues = {
  favourites: [],
  preferences: { examDate: null, dailyGoal: null },
  rank: null,
  syncState: { revision: 0, isRestored: false },
};

interface UserKeyPrefixes {
  user: string;
  sessions: string;
  outbox: string;
}

export function getUserKeyPrefixes(userId: string): UserKeyPrefixes {
  const user = `user/${userId}/`;
  return { user, sessions: `${user}sessions/`, outbox: `${user}outbox/` };
}

export async function readUserData(
  transaction: Transaction,
  userId: string,
): Promise<UserData> {
  const prefixes = getUserKeyPrefixes(userId);
  const storedValues = await transaction.readValues(prefixes.user);
  const sessions = new Map<string, TestSession>();
  const entries: OutboxEntry[] = [];
  let values = DEFAULT_VALUES;
  storedValues.forEach((value, key) => {
    if (key.startsWith(prefixes.sessions)) {
      sessions.set(key.slice(prefixes.sessions.length), value as TestSession);
    } else if (key.startsWith(prefixes.outbox)) {
      const sequenceNumber = Number(key.slice(prefixes.outbox.length));
      entries.push({ sequenceNumber, write: value as OutboxWrite });
    } else {
      values = { ...values, [key.slice(prefixes.user.length)]: value };
    }
  });
  const outbox = new Outbox();
  outbox.appendEntries(
    entries.sort((left, right) => left.sequenceNumber - right.sequenceNumber),
  );
  return { sessions, outbox, values };
}

export async function deleteUserData(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const removedKeys = await transaction.listKeys(
    getUserKeyPrefixes(userId).user,
  );
  if (removedKeys.length > 0) {
    await transaction.commit({ removedKeys });
  }
}

export async function hasPendingWrites(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  const outboxKeys = await transaction.listKeys(
    getUserKeyPrefixes(userId).outbox,
  );
  return outboxKeys.length > 0;
}
