import {
  openSignInForm,
  signIn,
  submitSignInForm,
} from '../support/authActions';
import { expect } from '../support/fixtures';
import {
  getHeading,
  getRow,
  getTab,
  getVisibleText,
} from '../support/locators';
import { startTest } from '../support/testActions';
import {
  DEMO_CREDENTIALS,
  interceptQuestions,
  stallRequests,
  test,
} from './fixtures';

test('first download', async ({ page, account, captureState }) => {
  await stallRequests(page, '**/content');
  await openSignInForm(page);
  await submitSignInForm(page, account.credentials);
  await captureState(
    'home-downloading',
    page.getByRole('progressbar', { name: 'Downloading' }),
  );
});

test('nothing downloaded', async ({
  page,
  account,
  errorMonitor,
  captureState,
}) => {
  errorMonitor.allowNetworkFailures();
  await page.route('**/content', route => route.abort());
  await openSignInForm(page);
  await submitSignInForm(page, account.credentials);
  await captureState(
    'home-connect-once',
    getHeading(page, 'Connect once to download questions'),
  );

  await getTab(page, 'Tips').click();
  await captureState(
    'tips-connect-once',
    getHeading(page, 'Connect once to download tips'),
  );
});

test('failed restore', async ({ page, errorMonitor, captureState }) => {
  errorMonitor.allowNetworkFailures();
  await page.route('**/me/progress*', route => route.abort());
  await openSignInForm(page);
  await submitSignInForm(page, DEMO_CREDENTIALS);
  await captureState(
    'home-restore-failed',
    getHeading(page, 'Connect to restore your progress'),
  );
});

test('new account', async ({ page, account, captureState }) => {
  await signIn(page, account.credentials);
  await captureState('home-empty', getHeading(page, /^Answer your first/));
});

test('six weeks of history', async ({
  page,
  context,
  errorMonitor,
  captureState,
}) => {
  await signIn(page, DEMO_CREDENTIALS);
  await captureState('home', page.getByLabel(/^Rank .* percentile$/));

  errorMonitor.allowNetworkFailures();
  await context.setOffline(true);
  await captureState('home-offline', getVisibleText(page, 'You’re offline'));

  await context.setOffline(false);
  await captureState('home-subjects', getRow(page, 'Past tests'), {
    scrollTo: 'start',
  });
});

test('test in progress, locked rank and met goal', async ({
  page,
  account,
  bank,
  captureState,
}) => {
  await account.api.putPreferences({ examDate: null, dailyGoal: 5 });
  await account.addTest({
    correct: bank.findQuestions('Text Completion', 4),
    incorrect: bank.findQuestions('Sentence Equivalence', 2),
    unanswered: bank.findQuestions('Algebra', 14),
  });
  await signIn(page, account.credentials);
  await captureState(
    'home-in-progress-rank-locked',
    getRow(page, 'Resume test'),
  );
});

test('error boundary', async ({
  page,
  account,
  errorMonitor,
  captureState,
}) => {
  await interceptQuestions(page, question => ({ ...question, stem: null }));
  await signIn(page, account.credentials);
  await startTest(page, {});
  await captureState(
    'error-boundary',
    getHeading(page, 'Something went wrong'),
  );

  // React logs the render error that this test causes.
  expect(errorMonitor.errors.splice(0)).toEqual([
    expect.stringContaining('TypeError'),
  ]);
});
