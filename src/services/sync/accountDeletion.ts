import type { ApiFactory } from '../api/Api';
import { AuthorizedClient, TokenRevokedError } from '../api/AuthorizedClient';
import type { LocalDatabase } from '../storage/LocalDatabase';
import type { TokenRepository } from '../storage/TokenRepository';
import { deleteUserData } from '../storage/userData';

export interface AccountDeletionContext {
  createApi: ApiFactory;
  database: LocalDatabase;
  tokenRepository: TokenRepository;
}

/** Removes the account's data and its sign-in from this device. It is safe to repeat. */
export async function deleteLocalAccount(
  userId: string,
  { database, tokenRepository }: AccountDeletionContext,
): Promise<void> {
  await database.runExclusive(transaction =>
    deleteUserData(transaction, userId),
  );
  await tokenRepository.clearSignIn();
}

/**
 * Sends the pending deletion, if there is one. Calls `onTokenExpired` when the account remains
 * because its token can no longer delete it. A rejection leaves the deletion pending.
 */
export async function sendPendingDeletion(
  context: AccountDeletionContext,
  onTokenExpired: () => void,
): Promise<void> {
  const { createApi, tokenRepository } = context;
  const pendingDeletion = await tokenRepository.loadPendingDeletion();
  if (pendingDeletion === null) {
    return;
  }
  const { userId, refreshToken } = pendingDeletion;
  // A crash or a storage failure may have interrupted the local part.
  await deleteLocalAccount(userId, context);
  try {
    await new AuthorizedClient({ createApi, refreshToken }).sendRequest(api =>
      api.deleteAccount(),
    );
  } catch (error) {
    if (!(error instanceof TokenRevokedError)) {
      throw error;
    }
    if (error.reason === 'expired') {
      onTokenExpired();
    }
  }
  await tokenRepository.clearPendingDeletion();
}
