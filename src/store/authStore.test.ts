import { advanceTime, flushPromises } from '../../dev/testing/asyncHelpers';
import {
  answerQuestions,
  buildCredentials,
  countServerAnswers,
  launchDevice,
  registerAccount,
  setUpAccount,
  signIn,
} from '../../dev/testing/deviceActions';
import {
  deferResults,
  failCalls,
  passThrough,
} from '../../dev/testing/interceptors';
import { MAX_RETRY_DELAY_MS } from '../services/sync/backoff';

let server;
let device;
let credentials;
let api;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, device, credentials, api } = await setUpAccount());
});

describe('signing in', () => {
  beforeEach(async () => {
    device = await launchDevice(server);
  });

  it('opens the same account whatever the case and spacing of the address', async () => {
    await device.auth.register({ ...credentials, email: 'name@example.com' });
    const { account } = device.auth;
    await device.auth.signOut();

    await signIn(device, { ...credentials, email: ' Name@Example.com ' });

    expect(device.auth.account).toEqual(account);
  });

  it('rejects with the error of the API and stays signed out', async () => {
    await expect(
      signIn(device, { ...credentials, password: 'wrong' }),
    ).rejects.toMatchObject({ code: 'invalidCredentials' });

    expect(device.auth.account).toBeNull();
  });

  it('keeps the refresh token in the token storage only', async () => {
    await signIn(device, credentials);

    const refreshToken = [...server.accounts.refreshTokens.keys()].at(-1);
    const { tokenStorage, keyValueStorage } = device.dependencies;
    expect([...tokenStorage.values].join()).toContain(refreshToken);
    expect([...keyValueStorage.values].join()).not.toContain(refreshToken);
  });

  it('sends one request for a repeated tap', async () => {
    await Promise.all([
      device.auth.signIn(credentials),
      device.auth.signIn(credentials),
    ]);

    expect(device.listRequests('logIn')).toHaveLength(1);
  });

  it('treats a new account as restored before its first pull', async () => {
    device.apiInterceptor = deferResults('getProgress').interceptor;

    await device.auth.register(buildCredentials());

    expect(device.sync.isRestored).toBe(true);
  });

  it('follows a password reset', async () => {
    const { email } = credentials;
    await device.auth.requestPasswordReset(email);

    await device.auth.confirmPasswordReset({
      email,
      code: server.readResetCode(email),
      password: 'new-password',
    });

    expect(device.auth.account.email).toBe(email);
  });
});

describe('signing out', () => {
  it('deletes the local data and the token when the outbox is empty', async () => {
    await answerQuestions(device, 3);
    await device.waitUntilIdle();

    await device.auth.signOut();

    expect(device.listStorageKeys('user/')).toEqual([]);
    expect(device.dependencies.tokenStorage.values.size).toBe(0);
  });

  it('revokes the refresh token', async () => {
    const refreshToken = [...server.accounts.refreshTokens.keys()].at(-1);

    await device.auth.signOut();

    expect(server.accounts.refreshTokens.has(refreshToken)).toBe(false);
  });

  it('keeps unsent answers for the next sign-in, and says so', async () => {
    device.setOffline(true);
    await answerQuestions(device, 3);

    await device.auth.signOut();
    await device.reconnect();
    await signIn(device, credentials);

    expect(device.notices).toEqual(['signedOutWithPendingWrites']);
    expect(await countServerAnswers(api)).toBe(3);
  });

  it('does not store a page that arrives afterwards', async () => {
    await api.putPreferences({ examDate: null, dailyGoal: 10 });
    const { interceptor, release } = deferResults('getProgress');
    device.apiInterceptor = interceptor;
    device.sync.requestSync();
    await flushPromises();

    await device.auth.signOut();
    release();
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(device.listStorageKeys('user/')).toEqual([]);
  });

  it('rejects and leaves the account usable when the keychain fails', async () => {
    device.storageInterceptor = failCalls('removeItem');

    await expect(device.auth.signOut()).rejects.toThrow();
    await answerQuestions(device, 1);

    expect(device.answeredCount).toBe(1);
  });
});

describe('when the sign-in expires with 5 answers queued', () => {
  let otherAccount;

  beforeEach(async () => {
    otherAccount = await registerAccount(server);
    device.setOffline(true);
    await answerQuestions(device, 5);
    server.isUnauthorized = true;
    await device.reconnect();
    server.isUnauthorized = false;
  });

  it('asks for sign-in again', () => {
    expect(device.auth).toMatchObject({
      account: null,
      userStores: null,
      expiredEmail: credentials.email,
    });
  });

  it('gives another account none of them', async () => {
    await signIn(device, otherAccount.credentials);

    expect([
      device.answeredCount,
      await countServerAnswers(otherAccount.api),
    ]).toEqual([0, 0]);
  });

  it('uploads them when the account returns after another has used the phone', async () => {
    await signIn(device, otherAccount.credentials);
    await device.auth.signOut();

    await signIn(device, credentials);

    expect([device.answeredCount, await countServerAnswers(api)]).toEqual([
      5, 5,
    ]);
  });
});

it('ignores a late refusal of the token of an earlier sign-in', async () => {
  const { interceptor, release } = deferResults('refreshAccessToken');
  device.apiInterceptor = interceptor;
  server.isUnauthorized = true;
  device.sync.requestSync();
  await flushPromises();
  server.isUnauthorized = false;
  device.apiInterceptor = passThrough;
  await device.auth.signOut();
  await signIn(device, credentials);

  release();
  await flushPromises();

  expect(device.auth.account).not.toBeNull();
});
