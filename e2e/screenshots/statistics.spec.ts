import { signIn } from '../support/authActions';
import {
  getHeading,
  getRadio,
  getRow,
  getTab,
  getVisibleText,
} from '../support/locators';
import { DEMO_CREDENTIALS, stallRequests, test } from './fixtures';

test('no answers', async ({ page, account, captureState }) => {
  await signIn(page, account.credentials);
  await getTab(page, 'Statistics').click();
  await captureState(
    'statistics-empty',
    getHeading(page, 'Your progress will show here'),
  );
});

test('one day', async ({ page, account, bank, captureState }) => {
  await account.addTest({
    correct: bank.findQuestions('Algebra', 8),
    incorrect: bank.findQuestions('Geometry', 4),
  });
  await signIn(page, account.credentials);
  await getTab(page, 'Statistics').click();
  await captureState(
    'statistics-one-day-rank-locked',
    getVisibleText(page, '38 more answers to go'),
  );

  await getRow(page, 'Statistics and Probability').click();
  await captureState('subject-not-started', getHeading(page, 'By topic'));
});

test('six weeks of history', async ({
  page,
  context,
  errorMonitor,
  captureState,
}) => {
  await signIn(page, DEMO_CREDENTIALS);
  await getTab(page, 'Statistics').click();
  await captureState(
    'statistics',
    getVisibleText(page, /^among \d+ candidates$/),
  );

  await getRadio(page, 'All').click();
  await captureState('statistics-all-days', getHeading(page, 'Accuracy'));

  errorMonitor.allowNetworkFailures();
  await getRadio(page, '7 days').click();
  await context.setOffline(true);
  await captureState(
    'statistics-offline',
    getVisibleText(page, /^Last updated/),
  );

  await context.setOffline(false);
  await captureState('statistics-subjects', getRow(page, 'Strongest'), {
    scrollTo: 'start',
  });
  await captureState('statistics-pace', getHeading(page, 'Pace'), {
    scrollTo: 'center',
  });
  await captureState(
    'statistics-most-missed',
    getHeading(page, 'Most missed'),
    { scrollTo: 'start' },
  );
});

test('rank loading', async ({ page, captureState }) => {
  await stallRequests(page, '**/rank');
  await signIn(page, DEMO_CREDENTIALS);
  await getTab(page, 'Statistics').click();
  await captureState(
    'statistics-rank-loading',
    getVisibleText(page, 'Working out your rank…'),
  );
});

test('rank unavailable', async ({ page, errorMonitor, captureState }) => {
  errorMonitor.allowNetworkFailures();
  await page.route('**/rank', route => route.abort());
  await signIn(page, DEMO_CREDENTIALS);
  await getTab(page, 'Statistics').click();
  await captureState(
    'statistics-rank-unavailable',
    getVisibleText(page, 'Connect to see your rank'),
  );
});

test('subject and topic practice', async ({ page, bank, captureState }) => {
  await signIn(page, DEMO_CREDENTIALS);
  await getRow(page, 'Geometry').click();
  await captureState('subject', getHeading(page, 'By topic'));
  await captureState('subject-difficulty', getHeading(page, 'By difficulty'), {
    scrollTo: 'start',
  });

  await getRow(page, bank.findQuestion('Geometry').topic).click();
  await captureState('setup-topic', getVisibleText(page, /^Topic:/));
});
