import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Config from 'react-native-config';
import { setGenericPassword } from 'react-native-keychain';
import { createNativeServiceDependencies } from './createNativeServiceDependencies';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => ({})),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) =>
      credentialsByService.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) =>
      credentialsByService.delete(service),
  };
});

beforeEach(() => {
  Config.API_URL = 'https://api.example.com/';
});

it.each([undefined, '', 'api.example.com'])(
  'names the setting when API_URL is %j',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(createNativeServiceDependencies).toThrow(
      'API_URL must be an http or https address',
    );
  },
);

it('uses the atomic storage of createAsyncStorage', () => {
  const { keyValueStorage } = createNativeServiceDependencies();

  expect(keyValueStorage).toBe(createAsyncStorage.mock.results.at(-1).value);
});

it('points the reachability probe at the API', () => {
  createNativeServiceDependencies();

  expect(NetInfo.configure.mock.lastCall).toMatchObject([
    { reachabilityUrl: 'https://api.example.com/health' },
  ]);
});

it.each([
  [null, null, true],
  [true, true, true],
  [true, false, false],
  [false, null, false],
])(
  'maps isConnected %s and isInternetReachable %s to isOnline %s',
  (isConnected, isInternetReachable, isOnline) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementation(reportState =>
      reportState({ isConnected, isInternetReachable }),
    );

    createNativeServiceDependencies().networkMonitor.subscribe(listener);

    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);

it('keeps each key in a keychain entry of its own', async () => {
  const { tokenStorage } = createNativeServiceDependencies();
  await tokenStorage.setItem('first', 'first token');
  await tokenStorage.setItem('second', 'second token');

  await tokenStorage.removeItem('first');

  expect([
    await tokenStorage.getItem('first'),
    await tokenStorage.getItem('second'),
  ]).toEqual([null, 'second token']);
});

it('rejects when the keychain does not store a value', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(
    createNativeServiceDependencies().tokenStorage.setItem('key', 'token'),
  ).rejects.toThrow('keychain');
});
