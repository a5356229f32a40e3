import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { realServer } from '../dev/testing/integration/realServer';
import { getDifficultyBand } from '../src/domain/difficulty';
import { signIn } from './support/authActions';
import {
  getChoice,
  identifyQuestion,
  toSpokenText,
} from './support/displayedQuestion';
import { expect, test } from './support/fixtures';
import { longPressUntilVisible } from './support/gestures';
import {
  getButton,
  getHeading,
  getRadio,
  getRow,
  getVisibleText,
} from './support/locators';
import { isSingleChoice } from './support/QuestionBank';
import {
  completeTest,
  expectProgress,
  openLatestResults,
  resumeTest,
  startTest,
  submitAnswer,
  toIdSet,
} from './support/testActions';

test('the time spent on an answer is compared with the exam pace and synced', async ({
  page,
  account,
  bank,
}) => {
  const elapsedMs = 120_000;
  await page.clock.install();
  await signIn(page, account.credentials);
  await startTest(page, { subject: 'Text Completion', count: 1 });
  await expect(getButton(page, /^Hide timer/)).not.toHaveText('0:00');

  await page.clock.fastForward(elapsedMs);
  await completeTest(page, bank, ['correct']);

  await expect(
    getVisibleText(page, /^\d:\d\d over the exam’s 1:30$/),
  ).toBeVisible();
  await expect
    .poll(() => account.fetchOverallScore())
    .toMatchObject({ answered: 1 });
  const { sessions } = await account.api.getProgress(0);
  expect(sessions[0]?.items[0]?.durationMs).toBeGreaterThanOrEqual(elapsedMs);
});

test('the calculator on a Quantitative question multiplies before it adds', async ({
  page,
  account,
}) => {
  await signIn(page, account.credentials);
  await startTest(page, { subject: 'Arithmetic' });

  await getButton(page, 'Calculator').click();
  for (const key of ['2', 'Add', '3', 'Multiply', '4', 'Equals']) {
    await getButton(page, key).click();
  }

  await expect(page.getByRole('status')).toHaveAccessibleName('Display: 14');
});

test('a long press strikes out a choice without picking it', async ({
  page,
  account,
  bank,
}) => {
  const question = bank.findQuestion('Text Completion', isSingleChoice);
  const choiceId = question.choices[0]!.id;
  await account.addTest({ unanswered: [question] });
  await signIn(page, account.credentials);
  await resumeTest(page);
  const struckOutChoice = getChoice(page, question, choiceId, 'struck out');

  await longPressUntilVisible(
    getChoice(page, question, choiceId),
    struckOutChoice,
  );

  await expect(struckOutChoice).not.toBeChecked();
  await expect(getButton(page, 'Submit')).toBeDisabled();
});

test('a past test opens its results, which filter to the incorrect answers', async ({
  page,
  account,
  bank,
}) => {
  const missedQuestion = bank.findQuestion('Geometry');
  await account.addTest({
    correct: bank.findQuestions('Algebra', 2),
    incorrect: [missedQuestion],
  });
  await signIn(page, account.credentials);
  const resultRows = getButton(page, /^(Correct|Incorrect) /);

  await openLatestResults(page);
  await expect(resultRows).toHaveCount(3);
  await getRadio(page, 'Incorrect 1').click();

  await expect(resultRows).toHaveCount(1);
  await resultRows.click();
  expect(await identifyQuestion(page, bank)).toBe(missedQuestion);
});

test('targeted practice tests only the chosen topic and difficulty', async ({
  page,
  account,
  bank,
}) => {
  const hardQuestions = bank
    .listQuestions('Algebra')
    .filter(question => getDifficultyBand(question.difficulty) === 'hard');
  const { topic } = hardQuestions[0]!;
  const expectedQuestions = hardQuestions.filter(
    question => question.topic === topic,
  );
  await account.addTest({ correct: [bank.findQuestion('Algebra')] });
  await signIn(page, account.credentials);

  await getRow(page, 'Algebra').click();
  await getRow(page, topic).click();
  await getRadio(page, 'Hard').click();
  await getButton(page, 'Start').click();

  expect(expectedQuestions).toContain(await identifyQuestion(page, bank));
  await expect
    .poll(async () => new Set(await account.fetchCurrentQuestionIds()))
    .toEqual(toIdSet(expectedQuestions));
});

test('search opens an unanswered question as a one-question test, offline', async ({
  page,
  context,
  account,
  bank,
  errorMonitor,
}) => {
  const question = bank.findQuestion('Sentence Equivalence');
  const query = question.choices
    .map(choice => toSpokenText(choice.text))
    .join(' ');
  await signIn(page, account.credentials);
  await getButton(page, 'Search').click();
  errorMonitor.allowNetworkFailures();
  await context.setOffline(true);

  await page.getByRole('searchbox').fill(query);
  await getRow(page, 'Sentence Equivalence · Not answered yet').click();

  await expectProgress(page, 1, 1);
  expect(await identifyQuestion(page, bank)).toBe(question);
  await expect(getHeading(page, 'Explanation')).toBeHidden();
});

test('Home shows the streak with the saved daily goal and exam date, which the server keeps', async ({
  page,
  account,
  bank,
}) => {
  const now = new Date('2026-03-10T12:00');
  const questions = bank.findQuestions('Algebra', 3);
  await account.addTest({ correct: questions, takenAt: subDays(now, 1) });
  await account.addTest({ correct: questions, takenAt: now });
  await page.clock.install({ time: now });
  await signIn(page, account.credentials);

  await getRow(page, 'streak').click();
  await getRow(page, 'Exam date').click();
  await page.getByLabel('Exam date', { exact: true }).fill('2026-04-09');
  await getRadio(page, '20').click();
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'streak')).toHaveAccessibleName(
    '2 days streak 3 / 20 today 30 days to exam',
  );
  await expect
    .poll(() => account.api.getProgress(0))
    .toMatchObject({ preferences: { examDate: '2026-04-09', dailyGoal: 20 } });
});

test('a report sent from an explanation is in the publisher’s list', async ({
  page,
  account,
  bank,
}) => {
  const comment = `Comment ${randomUUID()}`;
  await signIn(page, account.credentials);
  await startTest(page, { count: 1 });
  await submitAnswer(page, await identifyQuestion(page, bank), 'incorrect');

  await getButton(page, 'Report this question').click();
  await getRadio(page, 'The question is unclear').click();
  await page.getByLabel('Comment (optional)').fill(comment);
  await getButton(page, 'Send report').click();

  await expect(getHeading(page, 'Explanation')).toBeVisible();
  await expect
    .poll(() => realServer.runPublisherCommand(['reports', 'list']))
    .toContain(`unclearQuestion\t'${comment}'`);
});
