import { pickChoices } from '../../dev/testing/pickChoices';
import { signIn } from '../support/authActions';
import {
  expectRationale,
  getChoice,
  identifyQuestion,
} from '../support/displayedQuestion';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getHeading,
  getRow,
  getVisibleText,
} from '../support/locators';
import { isSingleChoice } from '../support/QuestionBank';
import {
  completeTest,
  configureTest,
  repeatOutcome,
  resumeTest,
  startTest,
  toIdSet,
} from '../support/testActions';

test('two Seen least tests of the same 10 questions have different orders', async ({
  page,
  account,
  bank,
}) => {
  // With every other question seen twice, both tests draw the same 10.
  const seenQuestions = bank.catalog.activeQuestions.slice(10);
  await account.addCorrectAnswers(seenQuestions);
  await account.addCorrectAnswers(seenQuestions);
  await signIn(page, account.credentials);
  const outcomes = repeatOutcome('correct', 10);

  await startTest(page, { count: 10 });
  const firstQuestions = await completeTest(page, bank, outcomes);
  await getButton(page, 'Done').click();
  await startTest(page, { count: 10 });
  const secondQuestions = await completeTest(page, bank, outcomes);

  expect(toIdSet(secondQuestions)).toEqual(toIdSet(firstQuestions));
  // Two shuffles of 10 are equal with a probability of 1 in 3,628,800.
  expect(secondQuestions).not.toEqual(firstQuestions);
});

test('submitting a wrong choice marks it, highlights the correct one and shows the explanation', async ({
  page,
  account,
  bank,
}) => {
  const question = bank.findQuestion('Text Completion', isSingleChoice);
  const wrongChoiceId = pickChoices(question, false)[0]!;
  const correctChoiceId = question.correctChoiceIds[0]!;
  await account.addTest({ unanswered: [question] });
  await signIn(page, account.credentials);
  await resumeTest(page);

  await getChoice(page, question, wrongChoiceId).click();
  await getButton(page, 'Submit').click();

  await expect(
    getChoice(page, question, wrongChoiceId, 'your answer, incorrect'),
  ).toContainText('Your answer');
  await expect(
    getChoice(page, question, correctChoiceId, 'correct answer'),
  ).toContainText('Correct');
  await expect(getHeading(page, 'Explanation')).toBeInViewport();
  await expectRationale(page, question);
});

test('a Seen least test shows the unseen questions of a subject before its 3 seen ones', async ({
  page,
  account,
  bank,
}) => {
  const subjectQuestions = bank.listQuestions('Analytical Writing');
  const seenQuestions = subjectQuestions.slice(0, 3);
  await account.addTest({ correct: seenQuestions });
  await signIn(page, account.credentials);

  await startTest(page, {
    subject: 'Analytical Writing',
    mode: 'Seen least',
    count: subjectQuestions.length,
  });

  const firstQuestion = await identifyQuestion(page, bank);
  await expect
    .poll(() => account.fetchCurrentQuestionIds())
    .toHaveLength(subjectQuestions.length);
  const questionIds = await account.fetchCurrentQuestionIds();
  expect(questionIds[0]).toBe(firstQuestion.id);
  expect(new Set(questionIds.slice(-3))).toEqual(toIdSet(seenQuestions));
});

test('a Missed most test shows a question missed 3 times before one missed once', async ({
  page,
  account,
  bank,
}) => {
  const missedOnce = bank.findQuestion('Algebra');
  const missedThreeTimes = bank.findQuestion('Geometry');
  await account.addTest({ incorrect: [missedOnce, missedThreeTimes] });
  await account.addTest({ incorrect: [missedThreeTimes] });
  await account.addTest({ incorrect: [missedThreeTimes] });
  await signIn(page, account.credentials);

  await getRow(page, 'Missed most').click();
  await getButton(page, 'Start').click();
  const questions = await completeTest(page, bank, ['correct', 'correct']);

  expect(questions).toEqual([missedThreeTimes, missedOnce]);
});

test('Retake missed gives a test of exactly the 4 missed questions', async ({
  page,
  account,
  bank,
}) => {
  await signIn(page, account.credentials);
  await startTest(page, { count: 6 });
  const questions = await completeTest(page, bank, [
    'correct',
    ...repeatOutcome('incorrect', 4),
    'correct',
  ]);

  await getButton(page, 'Retake missed').click();
  const retakenQuestions = await completeTest(
    page,
    bank,
    repeatOutcome('correct', 4),
  );

  expect(toIdSet(retakenQuestions)).toEqual(toIdSet(questions.slice(1, 5)));
});

test('Start is disabled, with the reason, for a subject that has no favourites', async ({
  page,
  account,
  bank,
}) => {
  await account.addFavourites([bank.findQuestion('Algebra')]);
  await signIn(page, account.credentials);

  await configureTest(page, { subject: 'Geometry', mode: 'Favourites only' });

  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(
    getVisibleText(page, 'You have no favourites in these subjects.'),
  ).toBeVisible();
});
