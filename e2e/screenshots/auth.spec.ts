import { buildCredentials } from '../../dev/testing/accounts';
import { realServer } from '../../dev/testing/integration/realServer';
import {
  launchApp,
  openSignInForm,
  signIn,
  submitSignInForm,
} from '../support/authActions';
import { expect } from '../support/fixtures';
import {
  getButton,
  getHeading,
  getTextbox,
  getVisibleText,
} from '../support/locators';
import { stallRequests, test } from './fixtures';

test('welcome and registration', async ({ page, captureState }) => {
  await launchApp(page);
  await captureState('auth-welcome', getButton(page, 'Continue'));

  await getButton(page, 'Create account').click();
  await captureState('auth-register', getHeading(page, 'Create your account'));

  await getButton(page, 'Create account').click();
  await captureState('auth-field-errors', page.getByRole('alert').first());
});

test('sign-in form', async ({ page, account, captureState }) => {
  await openSignInForm(page);
  await captureState('auth-sign-in', getButton(page, 'Sign in'));

  await stallRequests(page, '**/auth/login');
  await submitSignInForm(page, account.credentials);
  await captureState('auth-submitting', page.getByRole('progressbar'));
});

test('sign-in failures', async ({
  page,
  context,
  errorMonitor,
  captureState,
}) => {
  const credentials = buildCredentials();
  async function enterState() {
    await submitSignInForm(page, credentials);
    await expect(getButton(page, 'Sign in')).toBeEnabled();
  }
  errorMonitor.allowNetworkFailures();
  await openSignInForm(page);
  await captureState('auth-failure', getVisibleText(page, /don’t match/), {
    enterState,
  });

  await expect
    .poll(
      () =>
        realServer
          .createApi()
          .logIn(credentials)
          .catch(error => error.code),
      { intervals: [0] },
    )
    .toBe('rateLimited');
  await captureState(
    'auth-rate-limited',
    getVisibleText(page, /^Too many attempts/),
    { enterState },
  );

  await context.setOffline(true);
  await captureState('auth-offline', getVisibleText(page, /^Can’t reach/), {
    enterState,
  });
});

test('password reset', async ({ page, captureState }) => {
  await openSignInForm(page);
  await getButton(page, 'Forgot password?').click();
  await captureState('auth-forgot-password', getButton(page, 'Send code'));

  await getTextbox(page, 'Email').fill('name@example.com');
  await getButton(page, 'Send code').click();
  await captureState('auth-reset-code', getTextbox(page, 'Code'));
});

test('expired sign-in', async ({
  page,
  account,
  errorMonitor,
  captureState,
}) => {
  const { email, password } = account.credentials;
  errorMonitor.allowNetworkFailures();
  await signIn(page, account.credentials);

  // A password reset revokes the tokens of every device.
  await account.api.requestPasswordReset(email);
  const code = await realServer.readResetCode(email);
  await account.api.confirmPasswordReset({ email, code, password });
  await launchApp(page);
  await captureState(
    'auth-expired',
    getVisibleText(page, /^Your sign-in expired/),
  );
});
