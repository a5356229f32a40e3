import type { Question } from '../../src/domain/contentTypes';
import { signIn } from '../support/authActions';
import { getChoice } from '../support/displayedQuestion';
import { longPressUntilVisible } from '../support/gestures';
import {
  getButton,
  getFlagSwitch,
  getHeading,
  getRadio,
  getVisibleText,
} from '../support/locators';
import { isSingleChoice } from '../support/QuestionBank';
import {
  resumeTest,
  selectChoices,
  submitAnswer,
  submitSelection,
} from '../support/testActions';
import { interceptQuestions, test as base } from './fixtures';

const test = base.extend<{
  openQuestion: (question: Question) => Promise<void>;
}>({
  /** Opens `question` as the 7th of 20, and dismisses the strike-out hint. */
  openQuestion: ({ page, account, bank }, provide) =>
    provide(async question => {
      const otherQuestions = bank.findQuestions(
        'Critical Reasoning',
        19,
        other => other !== question,
      );
      await account.addTest({
        correct: otherQuestions.slice(0, 6),
        unanswered: [question, ...otherQuestions.slice(6)],
      });
      await signIn(page, account.credentials);
      await resumeTest(page);
      await getButton(page, 'Got it').click();
    }),
});

test('single choice, strike out and report', async ({
  page,
  bank,
  openQuestion,
  captureState,
}) => {
  const question = bank.findQuestion('Text Completion', isSingleChoice);
  const struckOutId = question.correctChoiceIds[0]!;
  const struckOutChoice = getChoice(page, question, struckOutId, 'struck out');
  await openQuestion(question);
  await captureState('question-unpicked', getButton(page, 'Submit'));

  await longPressUntilVisible(
    getChoice(page, question, struckOutId),
    struckOutChoice,
  );
  await selectChoices(page, question, 'incorrect');
  await getButton(page, /^Hide timer/).click();
  await captureState('question-struck-out-timer-hidden', struckOutChoice);

  await getButton(page, 'Show timer').click();
  await getFlagSwitch(page).click();
  await submitSelection(page);
  await captureState(
    'question-incorrect-flagged',
    getHeading(page, 'Explanation'),
  );

  await getButton(page, 'Why not the others?').click();
  await captureState(
    'question-other-choices',
    getButton(page, 'Hide the others'),
    { scrollTo: 'start' },
  );

  await getButton(page, 'Report this question').click();
  await captureState('report-empty', getButton(page, 'Send report'));

  await getRadio(page, 'The explanation is unclear').click();
  await page
    .getByLabel('Comment (optional)')
    .fill('The second step is hard to follow. '.repeat(30));
  await captureState('report-comment-too-long', page.getByRole('alert'), {
    scrollTo: 'start',
  });

  await getButton(page, 'Back').click();
  await captureState('report-discard-dialog', page.getByRole('alertdialog'));
});

for (const [name, subject, format] of [
  ['equivalence', 'Sentence Equivalence', 'multiSelect'],
  ['select-all', 'Arithmetic', 'multiSelect'],
  ['blanks', 'Text Completion', 'multiBlank'],
] as const) {
  test(`${format} in ${subject}`, async ({
    page,
    bank,
    openQuestion,
    captureState,
  }) => {
    const question = bank.findQuestion(
      subject,
      candidate =>
        candidate.format === format && candidate.correctChoiceIds.length > 1,
    );
    await openQuestion(question);
    await selectChoices(page, question, 'incorrect');
    await captureState(`question-${name}-picked`, getButton(page, 'Submit'));

    await submitSelection(page);
    await captureState(
      `question-${name}-partly-correct`,
      getVisibleText(page, 'Partly correct'),
    );
  });
}

test('figure', async ({ page, bank, openQuestion, captureState }) => {
  const question = bank.findQuestion(
    'Geometry',
    candidate => candidate.figure !== null && candidate.comparison === null,
  );
  await openQuestion(question);
  await selectChoices(page, question, 'correct');
  await captureState('question-figure-picked', getButton(page, /^Figure/), {
    scrollTo: 'end',
  });

  await getButton(page, /^Figure/).click();
  await captureState('question-figure-enlarged', getHeading(page, 'Figure'));

  await getButton(page, 'Close').click();
  await submitSelection(page);
  await captureState('question-correct', getHeading(page, 'Explanation'), {
    scrollTo: 'center',
  });
});

test('comparison and calculator', async ({
  page,
  bank,
  openQuestion,
  captureState,
}) => {
  await openQuestion(
    bank.findQuestion('Algebra', question => question.comparison !== null),
  );
  await captureState('question-comparison', getVisibleText(page, 'Quantity A'));

  await getButton(page, 'Calculator').click();
  for (const key of ['1', '2', 'Memory add', '8', '4', 'Divide', '0']) {
    await getButton(page, key).click();
  }
  await captureState('calculator', page.getByLabel('Display: 0'));

  await getButton(page, 'Equals').click();
  await captureState('calculator-error', page.getByLabel('Display: ERROR'));
});

test('passage', async ({ page, bank, openQuestion, captureState }) => {
  await openQuestion(bank.findQuestion('Reading Comprehension'));
  await captureState('question-passage', getButton(page, 'Submit'));

  // The small phone has no passage pane: its passage scrolls with the question.
  await getButton(page, 'Hide passage').click();
  await captureState(
    'question-passage-hidden',
    getButton(page, 'Show passage'),
    { isLargePhoneOnly: true },
  );

  await getButton(page, 'Read passage full screen').click();
  await captureState('question-passage-full-screen', getButton(page, 'Close'), {
    isLargePhoneOnly: true,
  });
});

for (const type of ['bar', 'line', 'circle', 'table']) {
  test(`data as a ${type}`, async ({
    page,
    bank,
    openQuestion,
    captureState,
  }) => {
    const { passagesById } = bank.catalog;
    await openQuestion(
      bank.findQuestion(
        'Data Interpretation',
        ({ passageId }) =>
          passageId !== null &&
          (passagesById.get(passageId)?.chart?.type ?? 'table') === type,
      ),
    );
    await captureState(
      `question-data-${type}`,
      page.getByRole(type === 'table' ? 'table' : 'img').first(),
      { scrollTo: 'end' },
    );
  });
}

test('math wider than the screen', async ({
  page,
  bank,
  openQuestion,
  captureState,
}) => {
  const terms = Array.from(
    { length: 9 },
    (_, index) => String.raw`\frac{1}{${index + 1} \cdot ${index + 2}}`,
  );
  const stem = `What is the value of the sum?\n\n\\[${terms.join(' + ')}\\]`;
  await interceptQuestions(page, question => ({ ...question, stem }));
  await openQuestion(
    bank.findQuestion('Arithmetic', question => question.comparison === null),
  );
  await captureState('question-wide-math', getButton(page, 'Submit'));
});

test('strike-out hint and last question', async ({
  page,
  account,
  bank,
  captureState,
}) => {
  const question = bank.findQuestion('Analytical Writing');
  await account.addTest({
    correct: bank.findQuestions('Algebra', 9),
    unanswered: [question],
  });
  await signIn(page, account.credentials);
  await resumeTest(page);
  await captureState('question-strike-out-hint', getButton(page, 'Got it'));

  await submitAnswer(page, question, 'correct');
  await captureState('question-last', getButton(page, 'See results'));
});
