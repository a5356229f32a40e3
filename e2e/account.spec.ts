import { realServer } from '../dev/testing/integration/realServer';
import { launchApp, openSignInForm, signIn } from './support/authActions';
import { identifyQuestion } from './support/displayedQuestion';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getFlagSwitch,
  getRow,
  getTextbox,
  getVisibleText,
} from './support/locators';
import {
  completeTest,
  expectProgress,
  pressNext,
  resumeTest,
  startTest,
  submitAnswer,
} from './support/testActions';

test('after a restart, the user is signed in and resumes the test at the same question', async ({
  page,
  account,
  bank,
}) => {
  await signIn(page, account.credentials);
  await startTest(page, { count: 5 });
  await submitAnswer(page, await identifyQuestion(page, bank), 'correct');
  await pressNext(page);
  const expectedQuestion = await identifyQuestion(page, bank);

  await launchApp(page);
  await resumeTest(page);

  await expectProgress(page, 2, 5);
  expect(await identifyQuestion(page, bank)).toBe(expectedQuestion);
});

test('signing in on a second device restores the answers and favourites', async ({
  page,
  secondDevicePage,
  account,
  bank,
}) => {
  await signIn(page, account.credentials);
  await startTest(page, { subject: 'Algebra', count: 2 });
  await getFlagSwitch(page).click();
  await completeTest(page, bank, ['correct', 'incorrect']);
  await getButton(page, 'Done').click();
  await getButton(page, 'Settings').click();
  await expect(getVisibleText(page, 'All answers are backed up')).toBeVisible();

  await signIn(secondDevicePage, account.credentials);

  await expect(
    getButton(secondDevicePage, 'Algebra 2 answered 50%'),
  ).toBeVisible();
  await expect(getRow(secondDevicePage, 'Favourites')).toContainText(
    '1 flagged',
  );
});

test('the mailed code replaces a forgotten password', async ({
  page,
  secondDevicePage,
  account,
}) => {
  const { email } = account.credentials;
  const password = 'replacement-password';
  await openSignInForm(page);

  await getButton(page, 'Forgot password?').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await getTextbox(page, 'Code').fill(await realServer.readResetCode(email));
  await getTextbox(page, 'New password').fill(password);
  await getButton(page, 'Save and sign in').click();

  await expect(getButton(page, 'New test')).toBeVisible();
  await signIn(secondDevicePage, { email, password });
});
