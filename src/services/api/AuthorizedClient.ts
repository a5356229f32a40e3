import { DisposedError } from '../DisposedError';
import type { Api, ApiFactory } from './Api';
import { ApiUnreachableError, isRefusal, isUnauthorized } from './apiErrors';

export type RevocationReason = 'expired' | 'accountDeleted';

/** The API refused the refresh token. */
export class TokenRevokedError extends Error {
  readonly reason: RevocationReason;

  constructor(reason: RevocationReason) {
    super(`refreshToken was refused: ${reason}`);
    this.name = 'TokenRevokedError';
    this.reason = reason;
  }
}

interface AuthorizedClientOptions {
  createApi: ApiFactory;
  refreshToken: string;
  /** Without it, the first request obtains one. */
  accessToken?: string;
  onTokenRevoked?: (reason: RevocationReason) => void;
}

/** Sends one account's requests, and refreshes its access token when the API answers 401. */
export class AuthorizedClient {
  private readonly api: Api;
  private accessToken: string | null;
  private pendingRefresh: Promise<void> | null = null;
  private isDisposed = false;

  constructor(private readonly options: AuthorizedClientOptions) {
    this.accessToken = options.accessToken ?? null;
    this.api = options.createApi(() => this.accessToken);
  }

  async sendRequest<Result>(
    callEndpoint: (api: Api) => Promise<Result>,
  ): Promise<Result> {
    if (this.accessToken !== null) {
      try {
        return await callEndpoint(this.getApi());
      } catch (error) {
        if (!isUnauthorized(error)) {
          throw error;
        }
      }
    }
    this.pendingRefresh ??= this.refreshAccessToken().finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
    return callEndpoint(this.getApi());
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private getApi(): Api {
    if (this.isDisposed) {
      throw new DisposedError('AuthorizedClient');
    }
    return this.api;
  }

  private async refreshAccessToken(): Promise<void> {
    try {
      const response = await this.getApi().refreshAccessToken(
        this.options.refreshToken,
      );
      this.accessToken = response.accessToken;
    } catch (error) {
      if (isUnauthorized(error)) {
        const reason =
          error.code === 'accountDeleted' ? 'accountDeleted' : 'expired';
        this.options.onTokenRevoked?.(reason);
        throw new TokenRevokedError(reason);
      }
      // The caller would treat this refusal as a refusal of its own write, and drop the write.
      if (isRefusal(error)) {
        throw new ApiUnreachableError(
          `The token refresh got status ${error.status}`,
        );
      }
      throw error;
    }
  }
}
