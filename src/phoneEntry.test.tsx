import { renderAsync } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { setGenericPassword } from 'react-native-keychain';
import { FakeServer } from '../dev/fake-api/FakeServer';
import {
  fillField,
  flushUpdates,
  pressButton,
} from '../dev/testing/screenActions';
import { getButton, getHeading } from '../dev/testing/screenQueries';

const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [appName, getRootComponent] = registerSpy.mock.lastCall;

/** Replaces the phone's network stack, so that the HTTP client's requests reach a fake server. */
function mockNetwork() {
  const server = new FakeServer();
  global.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  axios.defaults.adapter = async ({ baseURL, url, data, headers, params }) => {
    const api = server.createApi(() =>
      headers.Authorization.replace('Bearer ', ''),
    );
    const handlersByUrl = {
      'https://api.invalid/auth/register': () => api.register(JSON.parse(data)),
      'https://api.invalid/content': () => api.getContent(params.since),
      'https://api.invalid/me/progress': () => api.getProgress(0),
    };
    return { status: 200, data: await handlersByUrl[baseURL + url]() };
  };
}

async function launchPhoneApp() {
  const PhoneApp = getRootComponent();
  mockNetwork();
  await renderAsync(<PhoneApp />);
  await flushUpdates();
}

it('registers the module name that the native projects load', () => {
  expect(appName).toBe('Quartile');
});

it('replaces the launch screen with the first screen', async () => {
  await launchPhoneApp();

  expect(getHeading('Quartile')).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});

it('subscribes to content updates at API_URL', async () => {
  await launchPhoneApp();

  expect(WebSocket).toHaveBeenCalledWith('wss://api.invalid/content/updates');
});

it('creates an account over HTTP and stores its token in the keychain', async () => {
  await launchPhoneApp();

  await pressButton('Create account');
  await fillField('Email', 'name@example.com');
  await fillField('Password', 'test-password');
  await pressButton('Create account');

  expect(getButton('New test')).toBeOnTheScreen();
  expect(setGenericPassword.mock.lastCall[1]).toContain('refreshToken');
});
