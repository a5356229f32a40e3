import { advanceTime, flushPromises } from '../../dev/testing/asyncHelpers';
import { answerQuestions, setUpAccount } from '../../dev/testing/deviceActions';
import { failCalls } from '../../dev/testing/interceptors';
import { ApiError } from '../services/api/apiErrors';
import { MAX_RETRY_DELAY_MS } from '../services/sync/backoff';

let server;
let device;
let credentials;
let api;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, device, credentials, api } = await setUpAccount());
  await answerQuestions(device, 3);
  await device.waitUntilIdle();
});

function listAccountKeys() {
  return [
    ...device.listStorageKeys('user/'),
    ...device.dependencies.tokenStorage.values.keys(),
  ];
}

describe('a deletion made offline', () => {
  beforeEach(async () => {
    server.isOffline = true;
    device.dependencies.networkMonitor.emit(false);
    await device.auth.deleteAccount();
    await flushPromises();
    server.isOffline = false;
    device.requests = [];
  });

  it('signs out and deletes the local data at once', () => {
    expect(device.auth.account).toBeNull();
    expect(listAccountKeys()).toEqual(['pendingDeletion']);
  });

  it.each([
    ['at launch', () => device.startProcess()],
    ['on reconnect', () => device.reconnect()],
    ['after the retry delay', () => advanceTime(MAX_RETRY_DELAY_MS)],
  ])('is sent %s', async (_, triggerRun) => {
    await triggerRun();
    await flushPromises();

    expect(server.accounts.users.size).toBe(0);
    expect(listAccountKeys()).toEqual([]);
  });

  it('is sent before a sign-in', async () => {
    await expect(device.auth.signIn(credentials)).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
  });

  it('is sent before a registration with the same address', async () => {
    await device.auth.register(credentials);
    await device.waitUntilIdle();

    expect(device.answeredCount).toBe(0);
  });

  it('blocks a sign-in while it cannot be sent', async () => {
    device.apiInterceptor = failCalls(
      'deleteAccount',
      new ApiError(503, 'serviceUnavailable'),
    );

    await expect(device.auth.signIn(credentials)).rejects.toMatchObject({
      status: 503,
    });

    expect(device.listRequests('logIn')).toEqual([]);
  });

  it('is cleared silently when the account is already deleted', async () => {
    await api.deleteAccount();

    await device.reconnect();

    expect(listAccountKeys()).toEqual([]);
    expect(device.notices).toEqual([]);
  });

  it('tells the user when its token has expired', async () => {
    server.accounts.refreshTokens.clear();

    await device.reconnect();

    expect(device.notices).toEqual(['accountDeletionExpired']);
    expect(listAccountKeys()).toEqual([]);
  });
});

it.each([1, 2, 3, 4, 5, 6, 7])(
  'completes a deletion after a crash at storage write %d',
  async writeCount => {
    device.crashAfterWrites(writeCount);
    device.auth.deleteAccount();
    await flushPromises();
    expect(device.isRunning).toBe(false);

    await device.launch();

    expect(device.auth.account).toBeNull();
    expect(server.accounts.users.size).toBe(0);
    expect(listAccountKeys()).toEqual([]);
  },
);

it('deletes nothing when the pending deletion cannot be stored', async () => {
  device.storageInterceptor = failCalls('setItem');

  await expect(device.auth.deleteAccount()).rejects.toThrow();

  expect(device.answeredCount).toBe(3);
});

it('deletes the local data of an account that was deleted on another device', async () => {
  await api.deleteAccount();

  await device.runSync();

  expect(device.auth).toMatchObject({ account: null, expiredEmail: null });
  expect(device.notices).toEqual(['accountDeletedElsewhere']);
  expect(listAccountKeys()).toEqual([]);
});
