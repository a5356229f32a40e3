import type { AxiosRequestConfig } from 'axios';
import { REQUEST_TIMEOUT_MS, type Api, type Schemas } from './Api';
import { createHttpTransport } from './httpTransport';

/** The timeout covers the whole transfer, and the whole bank is large for a slow connection. */
const FULL_DOWNLOAD_TIMEOUT_MS = 60_000;

export function createHttpApi(
  apiUrl: string,
  getAccessToken?: () => string | null,
): Api {
  const sendRequest = createHttpTransport(apiUrl, getAccessToken);

  async function sendWrite(config: AxiosRequestConfig): Promise<void> {
    await sendRequest<Schemas['Acknowledgement']>(config, ['ok']);
  }

  function requestTokens(
    url: string,
    data: object,
  ): Promise<Schemas['AuthResponse']> {
    return sendRequest({ method: 'POST', url, data }, [
      'accessToken',
      'refreshToken',
      'userId',
      'email',
    ]);
  }

  return {
    register: credentials => requestTokens('/auth/register', credentials),
    logIn: credentials => requestTokens('/auth/login', credentials),
    refreshAccessToken: refreshToken =>
      requestTokens('/auth/refresh', { refreshToken }),
    logOut: refreshToken =>
      sendWrite({
        method: 'POST',
        url: '/auth/logout',
        data: { refreshToken },
      }),
    requestPasswordReset: email =>
      sendWrite({
        method: 'POST',
        url: '/auth/password-reset',
        data: { email },
      }),
    confirmPasswordReset: confirmation =>
      requestTokens('/auth/password-reset/confirm', confirmation),
    getContent: since =>
      sendRequest(
        {
          method: 'GET',
          url: '/content',
          params: { since },
          timeout:
            since === null ? FULL_DOWNLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        },
        ['contentVersion', 'subjects', 'passages', 'questions', 'tips'],
      ),
    putSession: (sessionId, session) =>
      sendWrite({
        method: 'PUT',
        url: `/sessions/${sessionId}`,
        data: session,
      }),
    postAnswers: answers =>
      sendRequest({ method: 'POST', url: '/answers', data: { answers } }, [
        'results',
      ]),
    putFavourite: (questionId, favourite) =>
      sendWrite({
        method: 'PUT',
        url: `/favourites/${questionId}`,
        data: { favourite },
      }),
    putPreferences: preferences =>
      sendWrite({ method: 'PUT', url: '/me/preferences', data: preferences }),
    putReport: (questionId, report) =>
      sendWrite({ method: 'PUT', url: `/reports/${questionId}`, data: report }),
    getProgress: afterRevision =>
      sendRequest(
        { method: 'GET', url: '/me/progress', params: { afterRevision } },
        ['revision', 'sessions', 'favourites', 'deletedSessionIds'],
      ),
    getStats: () =>
      sendRequest({ method: 'GET', url: '/me/stats' }, [
        'subjectStats',
        'questionStats',
      ]),
    getRank: () =>
      sendRequest({ method: 'GET', url: '/rank' }, [
        'percentile',
        'peerCount',
        'computedAt',
      ]),
    deleteHistory: (keepFavourites, selection) =>
      sendWrite({
        method: 'DELETE',
        url: '/me/history',
        params: { keepFavourites },
        data: selection,
      }),
    deleteAccount: () => sendWrite({ method: 'DELETE', url: '/me' }),
  };
}
