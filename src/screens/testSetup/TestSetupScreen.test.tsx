import { screen } from '@testing-library/react-native';
import { buildQuestions } from '../../../dev/testing/contentBuilders';
import { deferResults } from '../../../dev/testing/interceptors';
import { buildItem, buildSession } from '../../../dev/testing/progressBuilders';
import {
  fillField,
  flushUpdates,
  navigateBack,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../dev/testing/screenActions';
import {
  failNextSave,
  openHome,
  SAVE_FAILED_MESSAGE,
} from '../../../dev/testing/screenFixtures';
import {
  getAlert,
  getButton,
  getCheckbox,
  getRadio,
} from '../../../dev/testing/screenQueries';

const COUNT_LABEL = 'Number of questions';
const questions = [
  ...buildQuestions(20),
  ...buildQuestions(2, { difficulty: 5 }),
  ...buildQuestions(3, { subjectId: 'reading' }),
];

async function openTestSetup(sessions = []) {
  const fixture = await openHome({ questions, sessions });
  await pressButton('New test');
  return fixture;
}

it('defaults to 20 questions of all subjects, seen least first', async () => {
  await openTestSetup();

  expect(screen.getByLabelText(COUNT_LABEL)).toHaveDisplayValue('20');
  expect(getCheckbox('All')).toBeChecked();
  expect(getRadio('Seen least')).toBeChecked();
  expect(getRadio('Any')).toBeChecked();
  expect(screen.getByText('25 questions match')).toBeOnTheScreen();
});

it('starts a test of the chosen length', async () => {
  await openTestSetup();
  await pressControl('radio', '10');
  await pressButton('More questions');

  await pressButton('Start');

  expect(screen.getByLabelText('Question 1 of 11')).toBeOnTheScreen();
});

it('uses the whole pool when it is smaller than the count', async () => {
  await openTestSetup();
  await pressControl('checkbox', 'Reading');
  expect(screen.getByText('Only 3 questions match')).toBeOnTheScreen();

  await pressButton('Start');

  expect(screen.getByLabelText('Question 1 of 3')).toBeOnTheScreen();
});

it('limits the test to the chosen difficulty', async () => {
  await openTestSetup();
  await pressControl('radio', 'Hard');

  await pressButton('Start');

  expect(screen.getByLabelText('Question 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Hard')).toBeOnTheScreen();
});

it('disables Start without a subject', async () => {
  await openTestSetup();

  await pressControl('checkbox', 'All');

  expect(screen.getByText('Choose at least one subject.')).toBeOnTheScreen();
  expect(getButton('Start')).toBeDisabled();
});

it.each(['0', '101'])('disables Start for the count %j', async countText => {
  await openTestSetup();

  await fillField(COUNT_LABEL, countText);

  expect(getAlert('Enter a whole number from 1 to 100.')).toBeOnTheScreen();
  expect(getButton('Start')).toBeDisabled();
});

it.each([
  ['Favourites only', 'You have no favourites in these subjects.'],
  ['Missed most', 'You haven’t missed any questions in these subjects.'],
  ['Easy', 'There are no questions that match these filters.'],
])(
  'disables Start and says why the %s pool is empty',
  async (optionName, expectedReason) => {
    await openTestSetup();

    await pressControl('radio', optionName);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(getButton('Start')).toBeDisabled();
  },
);

it.each(['Seen least', 'Adaptive mix'])(
  'disables Start in %s for a subject without questions',
  async modeName => {
    await openHome();
    await pressButton('New test');

    await pressControl('checkbox', 'Reading');
    await pressControl('radio', modeName);

    expect(
      screen.getByText('There are no questions in these subjects.'),
    ).toBeOnTheScreen();
    expect(getButton('Start')).toBeDisabled();
  },
);

it('keeps the selection after a failed save', async () => {
  const { device } = await openTestSetup();
  await pressControl('radio', 'Adaptive mix');
  failNextSave(device);

  await pressButton('Start');

  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(getRadio('Adaptive mix')).toBeChecked();
});

it('starts one test on a double tap', async () => {
  const { device } = await openTestSetup();
  const { interceptor, release } = deferResults('setMany');
  device.storageInterceptor = interceptor;

  await pressButton('Start');
  await pressButton('Start');
  release();
  await flushUpdates();

  expect(device.listRequests('putSession')).toHaveLength(1);
});

it('keeps Home when the user goes back while the test is being saved', async () => {
  const { device } = await openTestSetup();
  const { interceptor, release } = deferResults('setMany');
  device.storageInterceptor = interceptor;

  await pressButton('Start');
  await navigateBack();
  release();
  await flushUpdates();

  expect(getButton('Resume test')).toBeOnTheScreen();
});

describe('with a test in progress', () => {
  async function openAbandonDialog() {
    const items = [buildItem(questions[0], {}), buildItem(questions[1])];
    await openTestSetup([buildSession({ items })]);
    await pressButton('Start');
  }

  it('starts the new test after Abandon', async () => {
    await openAbandonDialog();

    await pressDialogButton('Abandon your current test?', 'Abandon');

    expect(screen.getByLabelText('Question 1 of 20')).toBeOnTheScreen();
  });

  it('keeps the current test after Cancel', async () => {
    await openAbandonDialog();

    await pressButton('Cancel');
    await navigateBack();

    expect(getButton('Resume test')).toHaveTextContent(/Question 2 of 2/);
  });
});
