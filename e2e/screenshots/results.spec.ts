import { signIn } from '../support/authActions';
import {
  getButton,
  getHeading,
  getRadio,
  getRow,
  getVisibleText,
} from '../support/locators';
import { openLatestResults } from '../support/testActions';
import { DEMO_CREDENTIALS, interceptQuestions, test } from './fixtures';

test('some missed, filters and review', async ({
  page,
  account,
  bank,
  captureState,
}) => {
  const geometryQuestions = bank.findQuestions('Geometry', 7);
  await account.addTest({
    correct: bank.findQuestions('Algebra', 7),
    incorrect: geometryQuestions.slice(4),
  });
  await account.addTest({
    correct: [
      ...bank.findQuestions('Text Completion', 7),
      ...bank.findQuestions('Algebra', 6),
      ...geometryQuestions.slice(4),
    ],
    incorrect: geometryQuestions.slice(0, 4),
  });
  await signIn(page, account.credentials);
  await openLatestResults(page);
  await captureState('results', getHeading(page, '16 of 20'));

  await getRadio(page, 'Flagged 0').click();
  await captureState(
    'results-none-flagged',
    getVisibleText(page, /^No flagged/),
    { scrollTo: 'start' },
  );

  await getRadio(page, 'Incorrect 4').click();
  await captureState('results-incorrect', getRadio(page, 'Incorrect 4'), {
    scrollTo: 'start',
  });

  await getButton(page, /^Incorrect /)
    .first()
    .click();
  await captureState('review', getHeading(page, 'Review'));
});

for (const [name, correctCount, questionCount] of [
  ['perfect', 5, 5],
  ['none-correct', 0, 5],
  ['100-items', 71, 100],
] as const) {
  test(`${correctCount} of ${questionCount}`, async ({
    page,
    account,
    bank,
    captureState,
  }) => {
    const questions = bank.catalog.activeQuestions
      .filter((_, index) => index % 11 === 0)
      .slice(0, questionCount);
    await account.addTest({
      correct: questions.slice(0, correctCount),
      incorrect: questions.slice(correctCount),
    });
    await signIn(page, account.credentials);
    await openLatestResults(page);
    await captureState(
      `results-${name}`,
      getHeading(page, `${correctCount} of ${questionCount}`),
    );
  });
}

test('retired question', async ({ page, account, bank, captureState }) => {
  const retiredQuestion = bank.findQuestion('Algebra');
  await account.addTest({
    correct: [bank.findQuestion('Geometry')],
    incorrect: [retiredQuestion],
  });
  await interceptQuestions(page, question => ({
    ...question,
    retired: question.id === retiredQuestion.id,
  }));
  await signIn(page, account.credentials);
  await openLatestResults(page);
  await captureState('results-retired', getRow(page, /Retired$/), {
    scrollTo: 'start',
  });

  await getRow(page, /Retired$/).click();
  await captureState(
    'review-retired',
    getVisibleText(page, /has been retired/),
  );
});

test('past tests', async ({ page, captureState }) => {
  await signIn(page, DEMO_CREDENTIALS);
  await getRow(page, 'Past tests').click();
  await captureState('past-tests', getHeading(page, 'Past tests'));
});

test('no past tests', async ({ page, account, bank, captureState }) => {
  await account.addTest({
    correct: [bank.findQuestion('Algebra')],
    unanswered: [bank.findQuestion('Geometry')],
  });
  await signIn(page, account.credentials);
  await getRow(page, 'Past tests').click();
  await captureState('past-tests-empty', getHeading(page, 'No past tests yet'));
});
