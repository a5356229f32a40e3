import { Mutex } from 'async-mutex';
import type { Schemas } from '../services/api/Api';
import {
  AuthorizedClient,
  type RevocationReason,
} from '../services/api/AuthorizedClient';
import { DisposedError } from '../services/DisposedError';
import type { Logger } from '../services/serviceDependencies';
import type { SignInRecord } from '../services/storage/TokenRepository';
import { deleteUserData, hasPendingWrites } from '../services/storage/userData';
import { UserRepository } from '../services/storage/UserRepository';
import {
  deleteLocalAccount,
  sendPendingDeletion,
  type AccountDeletionContext,
} from '../services/sync/accountDeletion';
import { logUnexpectedFailure } from '../services/sync/backgroundErrors';
import { RetryLoop } from '../services/sync/RetryLoop';
import type { ContentSyncStores } from './contentSync';
import type { Notice } from './noticeStore';
import { createUserStores, type UserStores } from './userStores';

export interface Account {
  userId: string;
  email: string;
}

export interface AccountState {
  account: Account | null;
  userStores: UserStores | null;
  /** The address of the account whose sign-in expired, until the next sign-in. */
  expiredEmail: string | null;
}

export interface AccountContext extends AccountDeletionContext {
  contentSyncStores: ContentSyncStores;
  logger: Logger;
}

/** Opens and closes the signed-in account's stores, one transition at a time. */
export class AccountManager {
  private readonly mutex = new Mutex();
  private readonly deletionLoop: RetryLoop;
  private current: { signIn: SignInRecord; userStores: UserStores } | null =
    null;
  private isDisposed = false;

  constructor(
    private readonly context: AccountContext,
    private readonly setState: (state: AccountState) => void,
  ) {
    this.deletionLoop = new RetryLoop({
      taskName: 'Account deletion',
      logger: context.logger,
      runTask: () =>
        sendPendingDeletion(context, () =>
          this.addNotice('accountDeletionExpired'),
        ),
    });
  }

  /** Opens the account that was signed in when the app last ran. Sends no request. */
  restoreSignIn(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { database, tokenRepository } = this.context;
      const [signIn, pendingDeletion] = await Promise.all([
        tokenRepository.loadSignIn(),
        tokenRepository.loadPendingDeletion(),
      ]);
      if (signIn && !pendingDeletion) {
        this.openAccount(
          signIn,
          await UserRepository.load(database, signIn.userId),
        );
      }
    });
  }

  signIn(
    requestTokens: () => Promise<Schemas['AuthResponse']>,
    { isNewAccount = false } = {},
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // A repeated tap must not open a second set of stores.
      if (this.current) {
        return;
      }
      // Otherwise the deletion could later remove the account that is signing in now.
      await this.deletionLoop.run();
      const { accessToken, ...signIn } = await requestTokens();
      const repository = await UserRepository.load(
        this.context.database,
        signIn.userId,
      );
      if (isNewAccount) {
        await repository.update(() => ({
          values: { syncState: { revision: 0, isRestored: true } },
        }));
      }
      await this.context.tokenRepository.saveSignIn(signIn);
      this.openAccount(signIn, repository, accessToken);
      this.requestSync();
    });
  }

  /** Deletes the account's local data, unless it has writes that the API lacks. */
  signOut(): Promise<void> {
    return this.runIfSignedIn(async ({ userId, refreshToken }) => {
      const { createApi, database, logger, tokenRepository } = this.context;
      await tokenRepository.clearSignIn();
      this.closeAccount();
      logUnexpectedFailure(
        createApi().logOut(refreshToken),
        'Token revocation',
        logger,
      );
      await database.runExclusive(async transaction => {
        if (await hasPendingWrites(transaction, userId)) {
          this.addNotice('signedOutWithPendingWrites');
        } else {
          await deleteUserData(transaction, userId);
        }
      });
    });
  }

  /** Deletes the account on this device at once, and on the server when it is reachable. */
  deleteAccount(): Promise<void> {
    return this.runIfSignedIn(async signIn => {
      await this.context.tokenRepository.savePendingDeletion(signIn);
      this.closeAccount();
      try {
        await deleteLocalAccount(signIn.userId, this.context);
      } finally {
        this.deletionLoop.requestRun();
      }
    });
  }

  /** Syncs the signed-in account, or else sends a pending deletion. */
  requestSync(): void {
    if (this.current) {
      this.current.userStores.syncStore.getState().requestSync();
    } else {
      this.deletionLoop.requestRun();
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.deletionLoop.dispose();
    this.current?.userStores.dispose();
  }

  private openAccount(
    signIn: SignInRecord,
    repository: UserRepository,
    accessToken?: string,
  ): void {
    if (this.isDisposed) {
      throw new DisposedError('AccountManager');
    }
    const { createApi, contentSyncStores, logger } = this.context;
    const { userId, email, refreshToken } = signIn;
    const client = new AuthorizedClient({
      createApi,
      refreshToken,
      accessToken,
      onTokenRevoked: reason =>
        logUnexpectedFailure(
          this.handleTokenRevoked(signIn, reason),
          'Sign-out after a revoked token',
          logger,
        ),
    });
    const userStores = createUserStores({
      repository,
      client,
      contentSyncStores,
      logger,
    });
    this.current = { signIn, userStores };
    this.setState({
      account: { userId, email },
      userStores,
      expiredEmail: null,
    });
  }

  private closeAccount(expiredEmail: string | null = null): void {
    this.current?.userStores.dispose();
    this.current = null;
    this.setState({ account: null, userStores: null, expiredEmail });
  }

  private handleTokenRevoked(
    revokedSignIn: SignInRecord,
    reason: RevocationReason,
  ): Promise<void> {
    return this.runIfSignedIn(async signIn => {
      // The response can arrive after the user has signed out and in again.
      if (signIn !== revokedSignIn) {
        return;
      }
      if (reason === 'expired') {
        this.closeAccount(signIn.email);
        await this.context.tokenRepository.clearSignIn();
      } else {
        this.closeAccount();
        this.addNotice('accountDeletedElsewhere');
        await deleteLocalAccount(signIn.userId, this.context);
      }
    });
  }

  private runIfSignedIn(
    transition: (signIn: SignInRecord) => Promise<void>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.current) {
        await transition(this.current.signIn);
      }
    });
  }

  private addNotice(notice: Notice): void {
    this.context.contentSyncStores.noticeStore.getState().addNotice(notice);
  }
}
