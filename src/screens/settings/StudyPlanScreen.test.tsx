import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildQuestions } from '../../../dev/testing/contentBuilders';
import {
  fillField,
  navigateBack,
  pressButton,
  pressControl,
  waitForDoubleTapLock,
} from '../../../dev/testing/screenActions';
import {
  buildAnsweredSession,
  failNextSave,
  openHome,
  SAVE_FAILED_MESSAGE,
} from '../../../dev/testing/screenFixtures';
import { getAlert, getButton } from '../../../dev/testing/screenQueries';

const GOAL_LABEL = 'Questions a day';
const questions = buildQuestions(3);
const sessions = ['2026-03-07', '2026-03-09', '2026-03-10'].map(localDate =>
  buildAnsweredSession(questions, { localDate }),
);

function getPlanRow() {
  return getButton('streak');
}

async function openStudyPlan() {
  const fixture = await openHome({ questions, sessions });
  await pressButton('streak');
  return fixture;
}

async function pickExamDate(date) {
  await pressButton('Exam date');
  const { onValueChange } =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByLabelText('Exam date').props;
  await act(async () => onValueChange({}, date));
}

it('shows the streak and the answers of today on Home', async () => {
  await openHome({ questions, sessions });

  expect(getPlanRow()).toHaveTextContent(
    /2 days\s*streak\s*3\s*today\s*Add\s*exam date/,
  );
});

it.each([
  ['10', /3 \/ 10\s*today/],
  ['3', /3 \/ 3\s*goal met/],
])(
  'shows the progress towards a saved goal of %s',
  async (goalText, expectedText) => {
    await openStudyPlan();
    await fillField(GOAL_LABEL, goalText);

    await pressButton('Save');

    expect(getPlanRow()).toHaveTextContent(expectedText);
  },
);

it('counts the days until a saved exam date', async () => {
  await openStudyPlan();
  await pickExamDate(new Date(2026, 3, 9));

  await pressButton('Save');

  expect(getPlanRow()).toHaveTextContent(/30 days\s*to exam/);
});

it('shows the picked date before it is saved', async () => {
  await openStudyPlan();

  await pickExamDate(new Date(2026, 3, 9));

  expect(getButton('Exam date')).toHaveTextContent(/9 April 2026/);
});

it('removes the exam date', async () => {
  await openStudyPlan();
  await pickExamDate(new Date(2026, 3, 9));

  await pressButton('Remove date');

  expect(getButton('Exam date')).toHaveTextContent(/Not set/);
});

it('refuses a goal that is out of range', async () => {
  await openStudyPlan();

  await fillField(GOAL_LABEL, '201');

  expect(getAlert('Enter a whole number from 1 to 200.')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

it('keeps the typed goal after a failed save', async () => {
  const { device } = await openStudyPlan();
  await fillField(GOAL_LABEL, '15');
  failNextSave(device);

  await pressButton('Save');

  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(GOAL_LABEL)).toHaveDisplayValue('15');
});

describe('navigating back with an unsaved goal', () => {
  async function openDiscardDialog() {
    await openStudyPlan();
    await pressControl('radio', '35');
    await navigateBack();
    await waitForDoubleTapLock();
  }

  it('keeps the goal after Cancel', async () => {
    await openDiscardDialog();

    await pressButton('Cancel');

    expect(screen.getByLabelText(GOAL_LABEL)).toHaveDisplayValue('35');
  });

  it('returns to Home without the goal after Discard', async () => {
    await openDiscardDialog();

    await pressButton('Discard');

    expect(getPlanRow()).not.toHaveTextContent(/35/);
  });
});
