import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import {
  buildChoice,
  buildQuestion,
  buildQuestions,
} from '../../../dev/testing/contentBuilders';
import {
  countServerAnswers,
  launchSignedInDevice,
} from '../../../dev/testing/deviceActions';
import { deferResults } from '../../../dev/testing/interceptors';
import { restartApp } from '../../../dev/testing/renderApp';
import {
  flushUpdates,
  navigateBack,
  pressButton,
  pressControl,
  setForeground,
  setOffline,
} from '../../../dev/testing/screenActions';
import {
  failNextSave,
  openHome,
  openTest,
  pressNext,
  publishContent,
  SAVE_FAILED_MESSAGE,
  submitChoice,
} from '../../../dev/testing/screenFixtures';
import {
  getButton,
  getHeading,
  getRadio,
  queryHeading,
} from '../../../dev/testing/screenQueries';

function listChoiceTexts() {
  return screen
    .getAllByRole('radio')
    .map(choice => choice.props.accessibilityLabel.split(',')[0]);
}

describe('a double tap on Submit', () => {
  it('does not act as Next', async () => {
    await openTest(buildQuestions(2));
    await submitChoice('Choice a');

    await pressButton('Next');

    expect(screen.getByLabelText('Question 1 of 2')).toBeOnTheScreen();
    expect(getHeading('Explanation')).toBeOnTheScreen();
  });

  it('records and announces one answer while storage is slow', async () => {
    const { api, device } = await openTest(buildQuestions(2));
    const { interceptor, release } = deferResults('setMany');
    device.storageInterceptor = interceptor;

    await submitChoice('Choice a');
    await pressButton('Submit');
    release();
    await flushUpdates();

    expect(await countServerAnswers(api)).toBe(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
  });
});

describe('a failed save', () => {
  it('shows the failure, keeps the pick and reveals nothing', async () => {
    const { device } = await openTest([buildQuestion()]);
    failNextSave(device);

    await submitChoice('Choice b');

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(getRadio('Choice b')).toBeChecked();
    expect(queryHeading('Explanation')).toBeNull();
    expect(HapticFeedback.trigger).not.toHaveBeenCalled();
  });

  it('lets a second Submit record the answer', async () => {
    const { api, device } = await openTest([buildQuestion()]);
    failNextSave(device);
    await submitChoice('Choice b');

    await pressButton('Submit');

    expect(getHeading('Explanation')).toBeOnTheScreen();
    expect(await countServerAnswers(api)).toBe(1);
  });

  it('leaves the flag unset', async () => {
    const { device } = await openTest([buildQuestion()]);
    failNextSave(device);

    await pressControl('switch', 'Flag as favourite');

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

describe('leaving a test', () => {
  it.each([
    ['the close button', () => pressButton('Leave test')],
    ['system back navigation', navigateBack],
    ['a restart', restartApp],
  ])(
    'resumes at the first unanswered question after %s',
    async (_, leaveTest) => {
      const { device } = await openTest(buildQuestions(3));
      await setOffline(device, true);
      await submitChoice('Choice a');

      await leaveTest(device);
      await pressButton('Resume test');

      expect(screen.getByLabelText('Question 2 of 3')).toBeOnTheScreen();
    },
  );
});

it('keeps the choice order through a pick, a flag, Submit, a restart and Review', async () => {
  const choices = [...'abcdef'].map(id => buildChoice({ id }));
  const question = buildQuestion({ choices });
  const { device } = await openHome({ questions: [question] });
  await pressButton('New test');
  await pressButton('Start');
  const expectedTexts = listChoiceTexts();

  await pressControl('radio', 'Choice b');
  await pressControl('switch', 'Flag as favourite');
  expect(listChoiceTexts()).toEqual(expectedTexts);
  await pressButton('Submit');
  expect(listChoiceTexts()).toEqual(expectedTexts);
  await restartApp(device);
  await pressButton('Past tests');
  await pressButton('Algebra');
  await pressButton(question.stem);

  expect(listChoiceTexts()).toEqual(expectedTexts);
});

describe('a change from the server during a test', () => {
  it('shows the edited stem and keeps the pick', async () => {
    const question = buildQuestion();
    const fixture = await openTest([question]);
    await pressControl('radio', 'Choice b');

    await publishContent(fixture, {
      questions: [{ ...question, stem: 'The edited stem' }],
    });

    expect(screen.getByText('The edited stem')).toBeOnTheScreen();
    expect(getRadio('Choice b')).toBeChecked();
  });

  it('still grades a question that was retired', async () => {
    const question = buildQuestion();
    const fixture = await openTest([question]);
    await publishContent(fixture, {
      questions: [{ ...question, retired: true }],
    });

    await submitChoice('Choice a');
    await pressNext();

    expect(getHeading('1 of 1')).toBeOnTheScreen();
    expect(getButton(question.stem)).toHaveTextContent(/Retired/);
  });

  it('closes a test that another device deleted, and says why', async () => {
    const { credentials, device, server } = await openTest([buildQuestion()]);
    const otherDevice = await launchSignedInDevice(server, credentials);
    await otherDevice.progress.resetHistory({ keepFavourites: true });
    await otherDevice.waitUntilIdle();

    await setForeground(device, true);

    expect(screen.getByText(/^This test was deleted/)).toBeOnTheScreen();
    expect(getButton('New test')).toBeOnTheScreen();
  });
});
