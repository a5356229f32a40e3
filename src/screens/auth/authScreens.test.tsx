import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { FakeServer } from '../../../dev/fake-api/FakeServer';
import {
  buildCredentials,
  registerAccount,
} from '../../../dev/testing/accounts';
import { buildQuestion } from '../../../dev/testing/contentBuilders';
import { countServerAnswers } from '../../../dev/testing/deviceActions';
import { failCalls } from '../../../dev/testing/interceptors';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/screenActions';
import { openTest, submitChoice } from '../../../dev/testing/screenFixtures';
import {
  getAlert,
  getButton,
  getHeading,
} from '../../../dev/testing/screenQueries';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { ApiError, ApiUnreachableError } from '../../services/api/apiErrors';

const HOME_HEADING = 'Answer your first question to see stats';

/** Opens the app signed out, with one account on the server. */
async function openWelcome() {
  const server = new FakeServer();
  const { credentials } = await registerAccount(server);
  const device = new TestDevice(server);
  await renderApp(device);
  return { credentials, device, server };
}

async function openSignIn() {
  const fixture = await openWelcome();
  await pressButton('Continue');
  return fixture;
}

async function submitCredentials(buttonName, { email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

describe('signing in', () => {
  it('opens Home for an email with spaces and capitals', async () => {
    const { credentials } = await openSignIn();

    await submitCredentials('Sign in', {
      ...credentials,
      email: ` ${credentials.email.toUpperCase()} `,
    });

    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  it('shows field errors and sends no request', async () => {
    const { device } = await openSignIn();

    await submitCredentials('Sign in', { email: 'name@', password: '' });

    expect(getAlert(/^Enter an email address/)).toBeOnTheScreen();
    expect(getAlert('Enter your password.')).toBeOnTheScreen();
    expect(device.listRequests('logIn')).toEqual([]);
  });

  it('gives a screen reader the error together with its field', async () => {
    await openSignIn();

    await pressButton('Sign in');

    expect(screen.getByHintText('Enter your password.')).toHaveAccessibleName(
      'Password',
    );
  });

  it('disables the button while submitting', async () => {
    const { credentials, server } = await openSignIn();
    server.delayMs = 5000;

    await submitCredentials('Sign in', credentials);

    expect(getButton('Sign in')).toBeBusy();
    expect(getButton('Sign in')).toBeDisabled();
  });

  it.each([
    [
      /^That email and password don’t match/,
      new ApiError(401, 'invalidCredentials'),
    ],
    [/^Too many attempts/, new ApiError(429, 'rateLimited')],
    [/^Can’t reach Quartile/, new ApiUnreachableError('No response')],
  ])(
    'shows and announces %s, and keeps the form',
    async (expectedMessage, error) => {
      const { credentials, device } = await openSignIn();
      device.apiInterceptor = failCalls('logIn', error);

      await submitCredentials('Sign in', credentials);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringMatching(expectedMessage),
      );
      expect(screen.getByLabelText('Email')).toHaveDisplayValue(
        credentials.email,
      );
      expect(getButton('Sign in')).toBeEnabled();
    },
  );

  it('closes the keyboard, which would cover the failure toast', async () => {
    const { credentials } = await openSignIn();
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await submitCredentials('Sign in', {
      ...credentials,
      password: 'incorrect',
    });

    expect(dismissSpy).toHaveBeenCalled();
  });

  it('hides the password until asked', async () => {
    await openSignIn();
    const passwordField = screen.getByLabelText('Password');
    expect(passwordField).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(passwordField).toHaveProp('secureTextEntry', false);
  });
});

describe('creating an account', () => {
  it('opens the empty Home', async () => {
    await openWelcome();
    await pressButton('Create account');

    await submitCredentials('Create account', buildCredentials());

    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  it('refuses a short password', async () => {
    await openWelcome();
    await pressButton('Create account');

    await submitCredentials('Create account', {
      email: 'name@example.com',
      password: 'short',
    });

    expect(getAlert('Use 8 to 128 characters.')).toBeOnTheScreen();
  });

  it('says that an email already has an account', async () => {
    const { credentials } = await openWelcome();
    await pressButton('Create account');

    await submitCredentials('Create account', credentials);

    expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
  });
});

describe('resetting the password', () => {
  async function requestCode() {
    const { credentials, device, server } = await openSignIn();
    await fillField('Email', credentials.email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    return {
      device,
      server,
      readCode: () => server.readResetCode(credentials.email),
    };
  }

  async function submitCode(code) {
    await fillField('Code', code);
    await fillField('New password', 'new-password');
    await pressButton('Save and sign in');
  }

  it('signs in with a code that is pasted with spaces', async () => {
    const { readCode } = await requestCode();

    await submitCode(readCode().replace(/^.../, ' $& '));

    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  it('refuses an incomplete code', async () => {
    await requestCode();

    await submitCode('123');

    expect(getAlert('Enter the 6 digits from the email.')).toBeOnTheScreen();
  });

  it('says that a code is wrong', async () => {
    const { readCode } = await requestCode();

    await submitCode(readCode() === '000000' ? '111111' : '000000');

    expect(screen.getByText(/^That code is wrong/)).toBeOnTheScreen();
  });

  it('sends one new code on a double tap', async () => {
    const { device, server } = await requestCode();
    device.requests = [];
    server.delayMs = 5000;

    await pressButton('Send a new code');
    await pressButton('Send a new code');

    expect(device.listRequests('requestPasswordReset')).toHaveLength(1);
  });

  it('confirms that a new code was sent', async () => {
    await requestCode();

    await pressButton('Send a new code');

    expect(screen.getByText('A new code is on its way.')).toBeOnTheScreen();
  });
});

describe('an expired sign-in', () => {
  async function answerWithExpiredToken() {
    const fixture = await openTest([buildQuestion()]);
    fixture.server.isUnauthorized = true;
    await submitChoice('Choice a');
    fixture.server.isUnauthorized = false;
    return fixture;
  }

  it('says that the answers are safe', async () => {
    await answerWithExpiredToken();

    expect(screen.getByText(/Your answers are safe/)).toBeOnTheScreen();
  });

  it('uploads the queued answer after the password alone is entered', async () => {
    const { api, credentials } = await answerWithExpiredToken();

    await pressButton('Continue');
    await fillField('Password', credentials.password);
    await pressButton('Sign in');

    expect(screen.getByLabelText('Answered 1')).toBeOnTheScreen();
    expect(await countServerAnswers(api)).toBe(1);
  });
});
