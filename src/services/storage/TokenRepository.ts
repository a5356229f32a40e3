import type { TokenStorage } from '../serviceDependencies';

const SIGN_IN_KEY = 'signIn';
const PENDING_DELETION_KEY = 'pendingDeletion';

/** The access token is not stored: it expires within minutes, and a refresh replaces it. */
export interface SignInRecord {
  userId: string;
  email: string;
  refreshToken: string;
}

/**
 * The signed-in account, and the account whose deletion the API has not confirmed. There is at most
 * one pending deletion, because no account can sign in until it is sent.
 */
export class TokenRepository {
  constructor(private readonly storage: TokenStorage) {}

  loadSignIn(): Promise<SignInRecord | null> {
    return this.loadRecord(SIGN_IN_KEY);
  }

  saveSignIn(record: SignInRecord): Promise<void> {
    return this.storage.setItem(SIGN_IN_KEY, JSON.stringify(record));
  }

  clearSignIn(): Promise<void> {
    return this.storage.removeItem(SIGN_IN_KEY);
  }

  loadPendingDeletion(): Promise<SignInRecord | null> {
    return this.loadRecord(PENDING_DELETION_KEY);
  }

  savePendingDeletion(record: SignInRecord): Promise<void> {
    return this.storage.setItem(PENDING_DELETION_KEY, JSON.stringify(record));
  }

  clearPendingDeletion(): Promise<void> {
    return this.storage.removeItem(PENDING_DELETION_KEY);
  }

  private async loadRecord(key: string): Promise<SignInRecord | null> {
    const json = await this.storage.getItem(key);
    return json === null ? null : (JSON.parse(json) as SignInRecord);
  }
}
