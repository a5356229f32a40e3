import type { ContentRecords } from '../../src/domain/catalog';
import {
  REQUEST_TIMEOUT_MS,
  type ApiFactory,
} from '../../src/services/api/Api';
import {
  ApiError,
  ApiUnreachableError,
} from '../../src/services/api/apiErrors';
import { FakeAccounts, type FakeUser } from './FakeAccounts';
import { FakeContent } from './FakeContent';
import { computeFakeRank, computeFakeStats } from './fakeStats';
import { SEED_CONTENT } from './seedContent';

/** An in-memory server behind the app's Api interface. It has no limits, mail or WebSocket. */
export class FakeServer {
  /** Delays each response, after the request is applied. Beyond the app's timeout it is lost. */
  delayMs = 0;
  /** No request arrives. */
  isOffline = false;
  /** Every access token and refresh token gets 401. */
  isUnauthorized = false;

  readonly content = new FakeContent();
  readonly accounts = new FakeAccounts(this.content);

  constructor(records: Partial<ContentRecords> = SEED_CONTENT) {
    this.content.updateRecords(records);
  }

  readonly createApi: ApiFactory = getAccessToken => {
    const { accounts, content } = this;
    const handleAsUser = <Body>(
      handler: (user: FakeUser) => Body,
    ): Promise<Body> =>
      this.handleTokenRequest(() =>
        handler(accounts.authenticate(getAccessToken?.() ?? null)),
      );

    return {
      register: credentials =>
        this.handleRequest(() => accounts.register(credentials)),
      logIn: credentials =>
        this.handleRequest(() => accounts.logIn(credentials)),
      refreshAccessToken: refreshToken =>
        this.handleTokenRequest(() =>
          accounts.refreshAccessToken(refreshToken),
        ),
      logOut: refreshToken =>
        this.handleRequest(() => {
          accounts.refreshTokens.delete(refreshToken);
        }),
      requestPasswordReset: email =>
        this.handleRequest(() => accounts.requestPasswordReset(email)),
      confirmPasswordReset: confirmation =>
        this.handleRequest(() => accounts.confirmPasswordReset(confirmation)),
      getContent: since => this.handleRequest(() => content.getChanges(since)),
      putSession: (sessionId, session) =>
        handleAsUser(({ progress }) =>
          progress.saveSession(sessionId, session),
        ),
      postAnswers: answers =>
        handleAsUser(({ progress }) => ({
          results: progress.recordAnswers(answers),
        })),
      putFavourite: (questionId, favourite) =>
        handleAsUser(({ progress }) =>
          progress.saveFavourite(questionId, favourite),
        ),
      putPreferences: preferences =>
        handleAsUser(({ progress }) => progress.savePreferences(preferences)),
      putReport: (questionId, report) =>
        handleAsUser(({ progress }) => {
          progress.reports.set(questionId, report);
        }),
      getProgress: afterRevision =>
        handleAsUser(({ progress }) => progress.getPage(afterRevision)),
      getStats: () =>
        handleAsUser(({ progress }) => computeFakeStats(progress, content)),
      getRank: () =>
        handleAsUser(({ progress }) =>
          computeFakeRank(
            progress,
            [...accounts.users].map(user => user.progress),
          ),
        ),
      deleteHistory: (keepFavourites, selection) =>
        handleAsUser(({ progress }) =>
          progress.deleteHistory(keepFavourites, selection),
        ),
      deleteAccount: () =>
        handleAsUser(user => {
          accounts.users.delete(user);
        }),
    };
  };

  /** Returns the code that the real server would have mailed to `email`. */
  readResetCode(email: string): string | null {
    return this.accounts.findUser(email)?.resetCode ?? null;
  }

  private handleTokenRequest<Body>(handler: () => Body): Promise<Body> {
    return this.handleRequest(() => {
      if (this.isUnauthorized) {
        throw new ApiError(401, 'invalidToken');
      }
      return handler();
    });
  }

  private async handleRequest<Body>(handler: () => Body): Promise<Body> {
    if (this.isOffline) {
      throw new ApiUnreachableError('The fake server is offline');
    }
    try {
      // Serializing keeps the app from sharing objects with the server's rows.
      return JSON.parse(JSON.stringify({ body: handler() })).body as Body;
    } finally {
      await this.delayResponse(this.delayMs);
    }
  }

  private async delayResponse(delayMs: number): Promise<void> {
    if (delayMs > 0) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, Math.min(delayMs, REQUEST_TIMEOUT_MS)),
      );
    }
    if (delayMs > REQUEST_TIMEOUT_MS) {
      throw new ApiUnreachableError(
        `The request timed out after ${REQUEST_TIMEOUT_MS} ms`,
      );
    }
  }
}
