import type { components } from './generated/schema';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The request and response bodies, generated from the server's OpenAPI document. */
export type Schemas = components['schemas'];

/** One method per endpoint. Each rejects with an ApiError or an ApiUnreachableError. */
export interface Api {
  register(
    credentials: Schemas['NewCredentials'],
  ): Promise<Schemas['AuthResponse']>;
  logIn(credentials: Schemas['Credentials']): Promise<Schemas['AuthResponse']>;
  refreshAccessToken(refreshToken: string): Promise<Schemas['AuthResponse']>;
  logOut(refreshToken: string): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(
    confirmation: Schemas['PasswordResetConfirmation'],
  ): Promise<Schemas['AuthResponse']>;
  getContent(since: string | null): Promise<Schemas['ContentResponse']>;

  // The endpoints below need an access token.
  putSession(
    sessionId: string,
    session: Schemas['SessionRequest'],
  ): Promise<void>;
  postAnswers(
    answers: Schemas['AnswerRequest'][],
  ): Promise<Schemas['AnswerBatchResponse']>;
  putFavourite(questionId: string, favourite: boolean): Promise<void>;
  putPreferences(preferences: Schemas['Preferences']): Promise<void>;
  putReport(
    questionId: string,
    report: Schemas['ReportRequest'],
  ): Promise<void>;
  getProgress(afterRevision: number): Promise<Schemas['ProgressPage']>;
  getRank(): Promise<Schemas['RankSnapshot']>;
  deleteHistory(
    keepFavourites: boolean,
    selection: Schemas['HistoryResetRequest'],
  ): Promise<void>;
  deleteAccount(): Promise<void>;
  getStats(): Promise<Schemas['StatsResponse']>;
}

/** Creates a client that calls `getAccessToken` before each request; without it, an anonymous one. */
export type ApiFactory = (getAccessToken?: () => string | null) => Api;
