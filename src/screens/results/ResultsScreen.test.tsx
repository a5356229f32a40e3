import { screen } from '@testing-library/react-native';
import {
  buildQuestion,
  buildQuestions,
} from '../../../dev/testing/contentBuilders';
import { buildItem, buildSession } from '../../../dev/testing/progressBuilders';
import {
  navigateBack,
  pressButton,
  pressControl,
  waitForDoubleTapLock,
} from '../../../dev/testing/screenActions';
import {
  buildAnsweredSession,
  openHome,
  openTest,
  pressNext,
  publishContent,
  submitChoice,
} from '../../../dev/testing/screenFixtures';
import {
  getButton,
  getHeading,
  getRadio,
  listNonFiniteProps,
  queryButton,
} from '../../../dev/testing/screenQueries';

const solvedQuestion = buildQuestion({ stem: 'The solved question' });
const missedQuestion = buildQuestion({
  stem: 'The missed question',
  subjectId: 'reading',
});
const questions = [solvedQuestion, missedQuestion];
const mixedSession = buildSession({
  items: [
    buildItem(solvedQuestion, { durationMs: 60_000 }),
    buildItem(missedQuestion, { correct: false, durationMs: 120_000 }),
  ],
});

async function openPastTests(session, options) {
  const fixture = await openHome({
    questions,
    sessions: [session],
    ...options,
  });
  await pressButton('Past tests');
  return fixture;
}

async function openResults(session, options) {
  const fixture = await openPastTests(session, options);
  await pressButton(/^\d+%$/);
  await waitForDoubleTapLock();
  return fixture;
}

describe('the summary', () => {
  it('shows the score and marks each item', async () => {
    await openResults(mixedSession);

    expect(getHeading('1 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '50% correct' })).toBeOnTheScreen();
    expect(getButton('Correct')).toHaveTextContent(/The solved question/);
    expect(getButton('Incorrect')).toHaveTextContent(/The missed question/);
  });

  it('splits the score by subject', async () => {
    await openResults(mixedSession);

    expect(
      screen
        .getAllByText(/^(Algebra|Reading|\d of 1)$/)
        .map(text => text.props.children),
    ).toEqual(['Algebra', '1 of 1', 'Reading', '0 of 1']);
  });

  it('compares the pace of each section with the exam', async () => {
    await openResults(mixedSession);

    expect(screen.getByText('0:30 over the exam’s 1:30')).toBeOnTheScreen();
    expect(screen.getByText('Within the exam’s 1:45')).toBeOnTheScreen();
  });

  it('has no Retake missed for a perfect score', async () => {
    await openResults(buildAnsweredSession(questions));

    expect(getButton('Retake all')).toBeEnabled();
    expect(queryButton('Retake missed')).toBeNull();
  });

  it('draws a score of zero with finite coordinates', async () => {
    await openResults(buildAnsweredSession(questions, { correct: false }));

    expect(getHeading('0 of 2')).toBeOnTheScreen();
    expect(listNonFiniteProps()).toEqual([]);
  });
});

describe('the item list', () => {
  it.each([
    ['Incorrect 1', /The missed question/],
    ['Flagged 1', /The solved question/],
  ])('has one row under the filter %s', async (filterName, expectedText) => {
    await openResults(mixedSession, { favourites: [solvedQuestion] });

    await pressControl('radio', filterName);

    expect(getButton(/^The \w+ question$/)).toHaveTextContent(expectedText);
  });

  it('says that a filter has no items', async () => {
    await openResults(mixedSession);

    await pressControl('radio', 'Flagged 0');

    expect(screen.getByText(/^No flagged questions/)).toBeOnTheScreen();
  });

  it('shows no raw TeX in a row', async () => {
    const question = buildQuestion({ stem: 'Is \\(\\frac{1}{2} \\le x^2\\)?' });

    await openResults(buildAnsweredSession([question]), {
      questions: [question],
    });

    expect(getButton('Is 1/2 ≤ x²?')).toBeOnTheScreen();
  });

  it('virtualizes 100 items', async () => {
    const manyQuestions = buildQuestions(100);

    await openResults(buildAnsweredSession(manyQuestions), {
      questions: manyQuestions,
    });

    expect(getRadio('All 100')).toBeChecked();
    expect(screen.getAllByLabelText('Correct').length).toBeLessThan(100);
  });
});

describe('retakes', () => {
  it('starts none on a double tap on See results', async () => {
    await openTest([missedQuestion]);
    await submitChoice('Choice b');

    await pressNext();
    await pressButton('Retake missed');

    expect(getHeading('Results')).toBeOnTheScreen();
  });

  it('has every question after Retake all', async () => {
    await openResults(mixedSession);

    await pressButton('Retake all');

    expect(screen.getByLabelText('Question 1 of 2')).toBeOnTheScreen();
  });

  it('has only the missed question after Retake missed', async () => {
    await openResults(mixedSession);

    await pressButton('Retake missed');

    expect(screen.getByLabelText('Question 1 of 1')).toBeOnTheScreen();
    expect(screen.getByText(missedQuestion.stem)).toBeOnTheScreen();
  });

  it('leaves out a retired question, with a notice', async () => {
    await openResults(mixedSession, {
      questions: [solvedQuestion, { ...missedQuestion, retired: true }],
    });

    expect(
      screen.getByText(/^1 retired question is left out/),
    ).toBeOnTheScreen();
    expect(getButton('Retake missed')).toBeDisabled();
  });
});

describe('Review', () => {
  it('shows the graded answer read-only, with its explanation and flag', async () => {
    await openResults(mixedSession, { favourites: [missedQuestion] });

    await pressButton(missedQuestion.stem);

    expect(getRadio('Choice b, your answer, incorrect')).toBeChecked();
    expect(getRadio('Choice a, correct answer')).toBeDisabled();
    expect(screen.getByText(missedQuestion.rationale)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('keeps the grading result of a question that was edited and retired', async () => {
    const fixture = await openResults(mixedSession);
    await publishContent(fixture, {
      questions: [
        { ...solvedQuestion, stem: 'The edited stem', retired: true },
      ],
    });

    await pressButton('The edited stem');

    expect(screen.getByText(/has been retired/)).toBeOnTheScreen();
    expect(getRadio('Choice a, correct answer')).toBeChecked();
  });
});

describe('leaving Results', () => {
  it.each([
    ['Done', () => pressButton('Done')],
    ['system back navigation', navigateBack],
  ])(
    'returns to Home, not to the last question, on %s',
    async (_, leaveResults) => {
      await openHome();
      await pressButton('New test');
      await pressButton('Start');
      await submitChoice('Choice a');
      await pressNext();

      await leaveResults();

      expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    },
  );

  it('returns from a past test to the list', async () => {
    await openResults(mixedSession);

    await pressButton('Back');

    expect(getHeading('Past tests')).toBeOnTheScreen();
  });
});

describe('Past tests', () => {
  const items = [buildItem(solvedQuestion, {}), buildItem(missedQuestion)];

  it('lists a completed test with its mode and score', async () => {
    await openPastTests(mixedSession);

    expect(getButton('2 subjects')).toHaveTextContent(
      /Seen least\s*50%\s*1 of 2/,
    );
  });

  it('is empty while the only test is in progress', async () => {
    await openPastTests(buildSession({ items }));

    expect(getHeading('No past tests yet')).toBeOnTheScreen();
  });

  it('opens an abandoned test without its unanswered questions', async () => {
    await openPastTests(buildSession({ items, status: 'abandoned' }));

    await pressButton(/Unfinished/);

    expect(getButton(solvedQuestion.stem)).toBeOnTheScreen();
    expect(queryButton(missedQuestion.stem)).toBeNull();
  });
});
