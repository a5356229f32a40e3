import { signIn } from '../support/authActions';
import {
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  getRow,
  getTextbox,
  getVisibleText,
} from '../support/locators';
import { configureTest, startTest } from '../support/testActions';
import { interceptQuestions, test } from './fixtures';

test('defaults and invalid input', async ({ page, account, captureState }) => {
  await signIn(page, account.credentials);
  await configureTest(page, {});
  await captureState('setup', getButton(page, 'Start'));

  await getTextbox(page, 'Number of questions').fill('250');
  await page.keyboard.press('Enter');
  await captureState('setup-invalid-count', page.getByRole('alert'));

  await getRadio(page, '20').click();
  await getCheckbox(page, 'All').click();
  await captureState(
    'setup-no-subject',
    getVisibleText(page, 'Choose at least one subject.'),
  );

  await getCheckbox(page, 'Text Completion').click();
  await getCheckbox(page, 'Geometry').click();
  await getRadio(page, 'Hard').click();
  await captureState('setup-difficulty', getHeading(page, 'Difficulty'), {
    scrollTo: 'start',
  });
});

test('empty pools', async ({ page, account, captureState }) => {
  await interceptQuestions(page, question => ({
    ...question,
    retired: question.subjectId === 'text-completion',
  }));
  await signIn(page, account.credentials);
  await configureTest(page, { subject: 'Text Completion' });

  for (const [name, mode, reason] of [
    ['seen-least', /^Seen least/, /^There are no questions/],
    ['missed-most', /^Missed most/, /^You haven’t missed any/],
    ['favourites', /^Favourites only/, /^You have no favourites/],
    ['adaptive', /^Adaptive mix/, /^There are no questions/],
  ] as const) {
    await getRadio(page, mode).click();
    await captureState(`setup-empty-${name}`, getVisibleText(page, reason));
  }
});

test('preset with a small pool', async ({
  page,
  account,
  bank,
  captureState,
}) => {
  await account.addTest({ incorrect: bank.findQuestions('Algebra', 3) });
  await signIn(page, account.credentials);
  await getRow(page, 'Missed most').click();
  await captureState(
    'setup-preset-small-pool',
    getVisibleText(page, 'Only 3 questions match'),
  );
});

test('abandon dialog', async ({ page, account, bank, captureState }) => {
  await account.addTest({
    correct: bank.findQuestions('Algebra', 6),
    unanswered: bank.findQuestions('Geometry', 14),
  });
  await signIn(page, account.credentials);
  await startTest(page, {});
  await captureState('setup-abandon-dialog', page.getByRole('alertdialog'));
});
