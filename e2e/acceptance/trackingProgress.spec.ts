import { signIn } from '../support/authActions';
import { expect, test } from '../support/fixtures';
import { swipeLeft } from '../support/gestures';
import {
  getButton,
  getCheckbox,
  getFlagSwitch,
  getHeading,
  getRow,
  getTab,
  getVisibleText,
} from '../support/locators';
import { completeTest, startTest } from '../support/testActions';

const EMPTY_HOME_TITLE = 'Answer your first question to see stats';

test('Home shows the empty state and 0 answered for a new account', async ({
  page,
  account,
}) => {
  await signIn(page, account.credentials);

  await expect(getHeading(page, EMPTY_HOME_TITLE)).toBeVisible();
  await expect(getVisibleText(page, /^0 answered/)).toBeVisible();
});

test('a question flagged in a test is in Favourites until a swipe unflags it', async ({
  page,
  account,
}) => {
  await signIn(page, account.credentials);
  await startTest(page, { subject: 'Geometry' });
  const favouriteCard = getRow(page, 'Geometry');

  await getFlagSwitch(page).click();
  await getButton(page, 'Leave test').click();
  await getRow(page, 'Favourites').click();
  await expect(favouriteCard).toBeVisible();
  await swipeLeft(favouriteCard);

  await expect(favouriteCard).toBeHidden();
  await expect(
    getVisibleText(page, 'Flag questions during a test to save them here.'),
  ).toBeVisible();
});

test('a correct answer raises the mastery of its subject from 0.5 to 0.6 and updates its bar on Home', async ({
  page,
  account,
  bank,
}) => {
  await account.addTest({ correct: [bank.findQuestion('Geometry')] });
  await signIn(page, account.credentials);
  await expect(getRow(page, 'Algebra')).toContainText('Not started');

  await startTest(page, { subject: 'Algebra', count: 1 });
  await completeTest(page, bank, ['correct']);
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Algebra 1 answered 100%')).toBeVisible();
  await getTab(page, 'Statistics').click();
  await expect(getButton(page, 'Algebra Mastery 60 100%')).toBeVisible();
});

test('a test completed offline shows its results, and the server stats match after reconnecting', async ({
  page,
  context,
  account,
  bank,
  errorMonitor,
}) => {
  await signIn(page, account.credentials);
  errorMonitor.allowNetworkFailures();
  await context.setOffline(true);

  await startTest(page, { subject: 'Algebra', count: 3 });
  await completeTest(page, bank, ['correct', 'incorrect', 'correct']);
  await expect(getHeading(page, '2 of 3')).toBeVisible();
  expect(await account.fetchOverallScore()).toEqual({
    answered: 0,
    correct: 0,
  });
  await getButton(page, 'Done').click();
  await getTab(page, 'Statistics').click();
  await context.setOffline(false);

  await expect(getButton(page, 'Algebra Mastery 58 67%')).toBeVisible();
  await expect
    .poll(() => account.api.getStats())
    .toMatchObject({
      subjectStats: [
        {
          subjectId: 'algebra',
          answered: 3,
          correct: 2,
          mastery: expect.closeTo(0.584, 6),
        },
      ],
    });
});

test('the rank is hidden at 49 answers and shown after the 50th', async ({
  page,
  account,
  bank,
}) => {
  await account.addTest({ correct: bank.findQuestions('Text Completion', 49) });
  await signIn(page, account.credentials);
  await getTab(page, 'Statistics').click();
  await expect(getVisibleText(page, '1 more answer to go')).toBeVisible();
  await expect(getVisibleText(page, 'percentile')).toBeHidden();

  await getTab(page, 'Home').click();
  await startTest(page, { count: 1 });
  await completeTest(page, bank, ['correct']);
  await getButton(page, 'Done').click();
  await getTab(page, 'Statistics').click();

  await expect(
    getVisibleText(page, /^100th percentile\s*among \d+ candidates$/),
  ).toBeVisible();
});

test('Reset my history sets the stats to zero and keeps the favourites', async ({
  page,
  account,
  bank,
}) => {
  const questions = bank.findQuestions('Algebra', 2);
  await account.addTest({ correct: questions });
  await account.addFavourites(questions);
  await signIn(page, account.credentials);
  await expect(page.getByLabel('Answered 2')).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Reset my history').click();
  await expect(
    getCheckbox(page, 'Also delete my favourites'),
  ).not.toBeChecked();
  await getButton(page, 'Reset').click();
  await getButton(page, 'Back').click();

  await expect(getHeading(page, EMPTY_HOME_TITLE)).toBeVisible();
  await expect(getRow(page, 'Favourites')).toContainText('2 flagged');
  await expect
    .poll(() => account.fetchOverallScore())
    .toEqual({ answered: 0, correct: 0 });
  expect(await account.api.getProgress(0)).toMatchObject({
    favourites: [{ favourite: true }, { favourite: true }],
  });
});
