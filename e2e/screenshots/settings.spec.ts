import { signIn } from '../support/authActions';
import {
  getButton,
  getHeading,
  getRow,
  getTextbox,
  getVisibleText,
} from '../support/locators';
import { completeTest, startTest } from '../support/testActions';
import { DEMO_CREDENTIALS, stallRequests, test } from './fixtures';

test('settings, dialogs and about', async ({ page, captureState }) => {
  await signIn(page, DEMO_CREDENTIALS);
  await getButton(page, 'Settings').click();
  await captureState(
    'settings',
    getVisibleText(page, 'All answers are backed up'),
  );

  for (const [name, action] of [
    ['sign-out', 'Sign out'],
    ['reset', 'Reset my history'],
    ['delete', 'Delete account'],
  ] as const) {
    await getButton(page, action).click();
    await captureState(
      `settings-${name}-dialog`,
      page.getByRole('alertdialog'),
    );
    await getButton(page, 'Cancel').click();
  }

  await getButton(page, /About and privacy$/).click();
  await captureState('about', getHeading(page, 'About and privacy'));
});

test('syncing', async ({ page, account, bank, captureState }) => {
  await signIn(page, account.credentials);
  await stallRequests(page, '**/{answers,content*}');
  await startTest(page, { count: 1 });
  await completeTest(page, bank, ['correct']);
  await getButton(page, 'Done').click();
  await getButton(page, 'Settings').click();
  await getRow(page, 'Sync content now').click();
  await captureState(
    'settings-syncing',
    getVisibleText(page, 'Checking for updates…'),
  );
});

test('pending answers and failed sync', async ({
  page,
  context,
  account,
  bank,
  errorMonitor,
  captureState,
}) => {
  await signIn(page, account.credentials);
  errorMonitor.allowNetworkFailures();
  await context.setOffline(true);
  await startTest(page, { count: 2 });
  await completeTest(page, bank, ['correct', 'incorrect']);
  await getButton(page, 'Done').click();
  await getButton(page, 'Settings').click();
  await captureState(
    'settings-pending',
    getVisibleText(page, '2 answers waiting to back up'),
  );

  await captureState('settings-sync-failed', page.getByRole('alert'), {
    enterState: () => getRow(page, 'Sync content now').click(),
  });
});

test('exam date and daily goal', async ({ page, account, captureState }) => {
  await signIn(page, account.credentials);
  await getRow(page, 'streak').click();
  await captureState('study-plan-empty', getRow(page, 'Not set'));

  await getRow(page, 'Exam date').click();
  await page
    .getByLabel('Exam date', { exact: true })
    .fill(`${new Date().getFullYear() + 1}-03-08`);
  await getRow(page, 'Exam date').click();
  await getTextbox(page, 'Questions a day').fill('20');
  await captureState('study-plan', getButton(page, 'Remove date'));

  await getTextbox(page, 'Questions a day').fill('500');
  await captureState('study-plan-invalid-goal', page.getByRole('alert'));
});
