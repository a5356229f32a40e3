import { screen } from '@testing-library/react-native';
import {
  buildQuestion,
  buildQuestions,
} from '../../../dev/testing/contentBuilders';
import {
  deferResults,
  failCalls,
  passThrough,
} from '../../../dev/testing/interceptors';
import { buildItem, buildSession } from '../../../dev/testing/progressBuilders';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import {
  emitLayout,
  pressButton,
  pressControl,
  setOffline,
} from '../../../dev/testing/screenActions';
import {
  buildAnsweredSession,
  openHome,
  setUpFixture,
} from '../../../dev/testing/screenFixtures';
import {
  getButton,
  getHeading,
  getRadio,
  listHostElements,
  listNonFiniteProps,
  listSvgTexts,
} from '../../../dev/testing/screenQueries';

async function openStatistics(options) {
  await openHome(options);
  await pressControl('tab', 'Statistics');
}

it('shows the empty state', async () => {
  await openStatistics();

  expect(getHeading('Your progress will show here')).toBeOnTheScreen();
  expect(getButton('New test')).toBeOnTheScreen();
});

describe('the accuracy chart', () => {
  const questions = buildQuestions(5);

  async function openChart(percentsByDate) {
    const sessions = Object.entries(percentsByDate).map(
      ([localDate, percent]) =>
        buildSession({
          items: questions.map((question, index) =>
            buildItem(question, { localDate, correct: index * 20 < percent }),
          ),
        }),
    );
    await openStatistics({ questions, sessions });
    await emitLayout();
  }

  function getChart() {
    return screen.getByLabelText(/^Daily accuracy/);
  }

  function listPointPositions() {
    return listHostElements('RNSVGCircle', getChart()).map(
      point => point.props.cx,
    );
  }

  function listAxisPercents() {
    return listSvgTexts(getChart()).filter(text => text.endsWith('%'));
  }

  it.each([
    [{ '2026-03-10': 80 }],
    [{ '2026-03-08': 100, '2026-03-09': 100, '2026-03-10': 100 }],
  ])(
    'draws each point of %j on an axis from 60 to 100',
    async percentsByDate => {
      await openChart(percentsByDate);

      expect(listPointPositions()).toHaveLength(
        Object.keys(percentsByDate).length,
      );
      expect(listAxisPercents()).toEqual(['60%', '70%', '80%', '90%', '100%']);
      expect(listNonFiniteProps(getChart())).toEqual([]);
    },
  );

  it('spaces days with gaps in proportion to time', async () => {
    await openChart({ '2026-03-01': 0, '2026-03-02': 60, '2026-03-06': 80 });

    const [firstX, secondX, thirdX] = listPointPositions();
    expect((thirdX - secondX) / (secondX - firstX)).toBeCloseTo(4);
  });

  it('says that a period has no answers', async () => {
    await openChart({ '2026-02-20': 80 });

    await pressControl('radio', '7 days');

    expect(screen.getByText('No answers in this period.')).toBeOnTheScreen();
  });

  it('includes the days before the default period under All', async () => {
    await openChart({ '2026-01-05': 40, '2026-03-10': 80 });

    await pressControl('radio', 'All');

    expect(getChart()).toHaveAccessibleName(
      'Daily accuracy on 2 days, most recently 80%.',
    );
  });
});

describe('the rank', () => {
  function buildHistory(answerCount) {
    const questions = buildQuestions(answerCount);
    return { questions, sessions: [buildAnsweredSession(questions)] };
  }

  async function openUncachedRank(apiInterceptor) {
    const { device } = await setUpFixture(buildHistory(50));
    device.apiInterceptor = apiInterceptor;
    await renderApp(device);
    await pressControl('tab', 'Statistics');
    return device;
  }

  it('is locked at 49 answers', async () => {
    await openStatistics(buildHistory(49));

    expect(screen.getByText('1 more answer to go')).toBeOnTheScreen();
    expect(screen.queryByText(/percentile/)).toBeNull();
  });

  it('shows the percentile and the peer count at 50 answers', async () => {
    await openStatistics(buildHistory(50));

    expect(screen.getByText('100th percentile')).toBeOnTheScreen();
    expect(screen.getByText('among 1 candidate')).toBeOnTheScreen();
    expect(screen.getByText(/^Few candidates are ranked/)).toBeOnTheScreen();
  });

  it('says that it is loading', async () => {
    await openUncachedRank(deferResults('getRank').interceptor);

    expect(screen.getByText('Working out your rank…')).toBeOnTheScreen();
  });

  it('loads on a retry after a failed request', async () => {
    const device = await openUncachedRank(failCalls('getRank'));
    device.apiInterceptor = passThrough;

    await pressButton('Try again');

    expect(screen.getByText('100th percentile')).toBeOnTheScreen();
  });

  it('loads when the device reconnects', async () => {
    const device = await openUncachedRank(failCalls('getRank'));
    await setOffline(device, true);
    device.apiInterceptor = passThrough;

    await setOffline(device, false);

    expect(screen.getByText('100th percentile')).toBeOnTheScreen();
  });

  it('shows the cached percentile with its date while offline', async () => {
    const { device } = await openHome(buildHistory(50));
    await setOffline(device, true);
    jest.setSystemTime(new Date(2026, 2, 14));
    await restartApp(device);

    await pressControl('tab', 'Statistics');

    expect(screen.getByText('100th percentile')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 10 March 2026')).toBeOnTheScreen();
  });
});

describe('the most missed questions', () => {
  it('lists the top 20, the most missed first', async () => {
    const questions = buildQuestions(21);
    const sessions = [questions, questions.slice(-1)].map(missedQuestions =>
      buildAnsweredSession(missedQuestions, { correct: false }),
    );

    await openStatistics({ questions, sessions });

    const rows = screen.getAllByRole('button', { name: questions[0].stem });
    expect(rows).toHaveLength(20);
    expect(rows[0]).toHaveTextContent(/Missed 2 of 2/);
  });

  it('opens a question in Review', async () => {
    const questions = [buildQuestion()];
    await openStatistics({
      questions,
      sessions: [buildAnsweredSession(questions, { correct: false })],
    });

    await pressButton(questions[0].stem);

    expect(getRadio('Choice b, your answer, incorrect')).toBeChecked();
  });
});

describe('the subjects', () => {
  const easyQuestion = buildQuestion({ topic: 'Exponents', difficulty: 1 });
  const hardQuestion = buildQuestion({ topic: 'Quadratics', difficulty: 5 });
  const readingQuestion = buildQuestion({ subjectId: 'reading' });
  const history = {
    questions: [easyQuestion, hardQuestion, readingQuestion],
    sessions: [
      buildAnsweredSession([easyQuestion, readingQuestion], {
        durationMs: 100_000,
      }),
      buildAnsweredSession([hardQuestion], { correct: false }),
    ],
  };

  it('shows the mastery and the percent correct of a subject', async () => {
    await openStatistics(history);

    expect(getButton('Mastery 60')).toHaveTextContent(/^Reading.*100%$/);
  });

  it('compares the pace with the exam', async () => {
    await openStatistics(history);

    expect(screen.getByText('0:10 over the exam’s 1:30')).toBeOnTheScreen();
  });

  it('opens the breakdown of the strongest subject', async () => {
    await openStatistics(history);

    await pressButton('Strongest');

    expect(getHeading('Reading')).toBeOnTheScreen();
  });

  it('starts a test on the weakest subject with one press', async () => {
    await openStatistics(history);

    await pressButton('Needs work');

    expect(screen.getByLabelText('Question 1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Algebra')).toBeOnTheScreen();
  });

  it('breaks a subject down by topic and by difficulty', async () => {
    await openHome(history);

    await pressButton('Algebra');

    expect(getButton('Exponents')).toHaveTextContent(/1 of 1/);
    expect(getButton('Quadratics')).toHaveTextContent(/0 of 1/);
    expect(getButton('Easy')).toHaveTextContent(/1 of 1/);
    expect(getButton('Hard')).toHaveTextContent(/0 of 1/);
  });

  it.each(['Quadratics', 'Hard'])(
    'starts a test on only the %s row of a breakdown',
    async rowName => {
      await openHome(history);
      await pressButton('Algebra');

      await pressButton(rowName);
      await pressButton('Start');

      expect(screen.getByLabelText('Question 1 of 1')).toBeOnTheScreen();
      expect(screen.getByText('Hard')).toBeOnTheScreen();
    },
  );
});
