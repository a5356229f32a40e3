import { screen } from '@testing-library/react-native';
import { buildQuestions } from '../../../dev/testing/contentBuilders';
import { deferResults, passThrough } from '../../../dev/testing/interceptors';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';
import {
  buildAnsweredSession,
  openHome,
  openTest,
  setUpDeviceWithFailingRequest,
  setUpFixture,
  submitChoice,
} from '../../../dev/testing/screenFixtures';
import {
  getButton,
  getHeading,
  getRadio,
  queryButton,
  queryHeading,
} from '../../../dev/testing/screenQueries';

const EMPTY_HEADING = 'Answer your first question to see stats';

describe('before the first download', () => {
  it('shows a skeleton while the content downloads', async () => {
    const device = await setUpDeviceWithFailingRequest('getContent');
    device.apiInterceptor = deferResults('getContent').interceptor;

    await renderApp(device);

    expect(screen.getByRole('progressbar')).toHaveAccessibleName(
      /^Downloading questions/,
    );
  });

  it('asks for a connection, and downloads on a retry', async () => {
    const device = await setUpDeviceWithFailingRequest('getContent');
    await renderApp(device);
    expect(getHeading('Connect once to download questions')).toBeOnTheScreen();
    device.apiInterceptor = passThrough;

    await pressButton('Try again');

    expect(getHeading(EMPTY_HEADING)).toBeOnTheScreen();
  });
});

describe('before the history is restored', () => {
  it('shows a skeleton instead of zero answers', async () => {
    const device = await setUpDeviceWithFailingRequest('getProgress');
    device.apiInterceptor = deferResults('getProgress').interceptor;

    await renderApp(device);

    expect(screen.getByRole('progressbar')).toHaveAccessibleName(
      /^Restoring your progress/,
    );
    expect(queryHeading(EMPTY_HEADING)).toBeNull();
  });

  it('asks for a connection and still offers a test', async () => {
    const device = await setUpDeviceWithFailingRequest('getProgress');

    await renderApp(device);

    expect(getHeading('Connect to restore your progress')).toBeOnTheScreen();
    expect(getButton('New test')).toBeEnabled();
  });

  it('keeps offering a new test while the restore is retried', async () => {
    const device = await setUpDeviceWithFailingRequest('getProgress');
    await renderApp(device);
    device.apiInterceptor = () => new Promise(() => {});

    await pressButton('Try again');

    expect(getButton('New test')).toBeEnabled();
  });

  it('offers to resume a test that was left', async () => {
    await renderApp(await setUpDeviceWithFailingRequest('getProgress'));
    await pressButton('New test');
    await pressButton('Start');

    await pressButton('Leave test');

    expect(getButton('Resume test')).toBeOnTheScreen();
  });
});

it('shows the empty state for a new account', async () => {
  await openHome({ questions: buildQuestions(5) });

  expect(getHeading(EMPTY_HEADING)).toBeOnTheScreen();
  expect(screen.getByText('0 answered · 0 of 5 seen')).toBeOnTheScreen();
  expect(queryButton('Resume test')).toBeNull();
});

it('shows the new answer and the position on returning from a test', async () => {
  await openTest(buildQuestions(3));
  await submitChoice('Choice a');

  await pressButton('Leave test');

  expect(getButton('Algebra')).toHaveTextContent(/1 answered\s*100%/);
  expect(getButton('Resume test')).toHaveTextContent(/Question 2 of 3/);
});

describe('with answers', () => {
  const questions = buildQuestions(5);
  const sessions = [
    buildAnsweredSession(questions.slice(0, 3)),
    buildAnsweredSession(questions.slice(0, 1), { correct: false }),
  ];

  it('shows the overall stats', async () => {
    await openHome({ questions, sessions });

    expect(screen.getByRole('img', { name: '75% correct' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Answered 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Seen 3 of 5')).toBeOnTheScreen();
  });

  it('shows a bar for each subject', async () => {
    await openHome({ questions, sessions });

    expect(getButton('Algebra')).toHaveTextContent(/75%/);
    expect(getButton('Reading')).toHaveTextContent(/Not started/);
  });

  it('shows the date of the last content update', async () => {
    await openHome({ questions, sessions });

    expect(screen.getByText(/updated \d Jan$/i)).toBeOnTheScreen();
  });

  it('counts the answers that remain until the rank', async () => {
    await openHome({ questions, sessions });

    expect(screen.getByLabelText('Rank in 46 answers')).toBeOnTheScreen();
  });

  it('shows the percentile from 50 answers', async () => {
    await openHome({
      questions,
      sessions: Array.from({ length: 10 }, () =>
        buildAnsweredSession(questions),
      ),
    });

    expect(screen.getByLabelText('Rank 100th percentile')).toBeOnTheScreen();
  });

  it('presets Test setup from Missed most', async () => {
    await openHome({ questions, sessions });

    await pressButton('Missed most');

    expect(getRadio('Missed most')).toBeChecked();
    expect(screen.getByText('Only 1 question matches')).toBeOnTheScreen();
  });

  it('shows the local stats when launched offline', async () => {
    const { device } = await setUpFixture({ questions, sessions });
    device.setOffline(true);

    await renderApp(device);

    expect(screen.getByRole('status')).toHaveTextContent('You’re offline');
    expect(screen.getByLabelText('Answered 4')).toBeOnTheScreen();
  });
});
