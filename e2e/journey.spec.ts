import { buildCredentials } from '../dev/testing/accounts';
import type { Question } from '../src/domain/contentTypes';
import { fillCredentials, launchApp } from './support/authActions';
import { expectRationale, identifyQuestion } from './support/displayedQuestion';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { TestAccount } from './support/TestAccount';
import {
  completeTest,
  expectProgress,
  pressNext,
  repeatOutcome,
  startTest,
  submitAnswer,
  toIdSet,
} from './support/testActions';

test('a new user signs up, takes a test, retakes the missed questions and sees the progress saved', async ({
  page,
  bank,
}) => {
  const credentials = buildCredentials();
  const missedQuestions: Question[] = [];

  await test.step('create an account', async () => {
    await launchApp(page);
    await getButton(page, 'Create account').click();
    await fillCredentials(page, credentials);
    await getButton(page, 'Create account').click();
  });

  await test.step('answer 10 questions, miss every third and read each explanation', async () => {
    await startTest(page, { count: 10 });
    for (let questionNumber = 1; questionNumber <= 10; questionNumber += 1) {
      await expectProgress(page, questionNumber, 10);
      const question = await identifyQuestion(page, bank);
      const isMissed = questionNumber % 3 === 0;
      if (isMissed) {
        missedQuestions.push(question);
      }
      await submitAnswer(page, question, isMissed ? 'incorrect' : 'correct');
      await expectRationale(page, question);
      await pressNext(page);
    }
    await expect(getHeading(page, '7 of 10')).toBeVisible();
  });

  await test.step('retake the missed questions', async () => {
    await getButton(page, 'Retake missed').click();
    const retakenQuestions = await completeTest(
      page,
      bank,
      repeatOutcome('correct', 3),
    );
    expect(toIdSet(retakenQuestions)).toEqual(toIdSet(missedQuestions));
    await expect(getHeading(page, '3 of 3')).toBeVisible();
  });

  await test.step('see the totals on Home', async () => {
    await getButton(page, 'Done').click();
    await expect(page.getByRole('img', { name: '77% correct' })).toBeVisible();
    await expect(page.getByLabel('Answered 13')).toBeVisible();
    await expect(page.getByLabel('Seen 10 of')).toBeVisible();
  });

  await test.step('find the answers on the server', async () => {
    const account = await TestAccount.logIn(credentials);
    await expect
      .poll(() => account.fetchOverallScore())
      .toEqual({ answered: 13, correct: 10 });
  });
});
