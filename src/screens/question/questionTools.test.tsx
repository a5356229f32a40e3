import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import {
  buildQuestion,
  buildQuestions,
} from '../../../dev/testing/contentBuilders';
import { restartApp } from '../../../dev/testing/renderApp';
import {
  advanceClock,
  fillField,
  longPressControl,
  navigateBack,
  performAccessibilityAction,
  pressButton,
  pressControl,
  setForeground,
  setOffline,
} from '../../../dev/testing/screenActions';
import {
  failNextSave,
  openTest,
  SAVE_FAILED_MESSAGE,
  submitChoice,
} from '../../../dev/testing/screenFixtures';
import {
  getAlert,
  getButton,
  getHeading,
  getRadio,
  queryButton,
} from '../../../dev/testing/screenQueries';

describe('the timer', () => {
  it('counts the time on the question', async () => {
    await openTest([buildQuestion()]);

    await advanceClock(12_000);

    expect(getButton('Hide timer, 0:12')).toBeOnTheScreen();
  });

  it('pauses in the background', async () => {
    const { device } = await openTest([buildQuestion()]);
    await advanceClock(3000);

    await setForeground(device, false);
    await advanceClock(60_000);
    await setForeground(device, true);
    await advanceClock(2000);

    expect(getButton('Hide timer, 0:05')).toBeOnTheScreen();
  });

  it('stops at Submit', async () => {
    await openTest([buildQuestion()]);
    await advanceClock(8000);

    await submitChoice('Choice a');
    await advanceClock(5000);

    expect(getButton('Hide timer, 0:08')).toBeOnTheScreen();
  });

  it('uploads its time with the answer', async () => {
    const { device } = await openTest([buildQuestion()]);
    await advanceClock(8000);

    await submitChoice('Choice a');
    await advanceClock(5000);

    const [[[answer]]] = device.listRequests('postAnswers');
    expect(Math.round(answer.durationMs / 1000)).toBe(8);
  });

  it('hides on a press, and stays hidden after a restart', async () => {
    const { device } = await openTest([buildQuestion()]);

    await pressButton(/^Hide timer/);
    await restartApp(device);
    await pressButton('Resume test');

    expect(getButton('Show timer')).not.toHaveTextContent(/\d/);
  });
});

describe('the calculator', () => {
  async function openCalculator(keyNames = []) {
    await openTest([buildQuestion()]);
    for (const name of ['Calculator', ...keyNames]) {
      await pressButton(name);
    }
  }

  it('is absent from a Verbal question', async () => {
    await openTest([buildQuestion({ subjectId: 'reading' })]);

    expect(getButton('Submit')).toBeOnTheScreen();
    expect(queryButton('Calculator')).toBeNull();
  });

  it.each([
    ['14', ['2', 'Add', '3', 'Multiply', '4', 'Equals']],
    ['ERROR', ['1', 'Divide', '0', 'Equals']],
  ])('displays %s after %j', async (expectedText, keyNames) => {
    await openCalculator(keyNames);

    expect(screen.getByRole('status')).toHaveAccessibleName(
      `Display: ${expectedText}`,
    );
  });

  it('keeps its display while it is closed', async () => {
    await openCalculator(['7']);

    await pressButton('Close calculator');
    await pressButton('Calculator');

    expect(screen.getByRole('status')).toHaveAccessibleName('Display: 7');
  });

  it('closes alone on the Android back button, and with the test on the iOS back swipe', async () => {
    await openCalculator();

    await navigateBack();

    const expectedName = Platform.select({
      android: 'Submit',
      ios: 'Resume test',
    });
    expect(getButton(expectedName)).toBeOnTheScreen();
    expect(queryButton('Equals')).toBeNull();
  });

  it('does not block the close button of the test', async () => {
    await openCalculator();

    await pressButton('Leave test');

    expect(getButton('Resume test')).toBeOnTheScreen();
  });
});

describe('striking out', () => {
  const HINT = 'Press and hold a choice to strike it out.';

  it('strikes out and unpicks a choice on a long press', async () => {
    await openTest([buildQuestion()]);
    await pressControl('radio', 'Choice b');

    await longPressControl('radio', 'Choice b');

    expect(getRadio('Choice b, struck out')).not.toBeChecked();
    expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
  });

  it('restores a choice through an accessibility action', async () => {
    await openTest([buildQuestion()]);
    await performAccessibilityAction(getRadio('Choice b'), 'Strike out');

    await performAccessibilityAction(
      getRadio('Choice b, struck out'),
      'Undo strike out',
    );

    expect(getRadio('Choice b')).toHaveAccessibleName('Choice b');
  });

  it.each([
    ['it is dismissed', () => pressButton('Got it')],
    ['the first answer', () => submitChoice('Choice a')],
  ])('never shows the hint again after %s', async (_, dismissHint) => {
    const { device } = await openTest(buildQuestions(2));
    expect(screen.getByText(HINT)).toBeOnTheScreen();

    await dismissHint();
    await restartApp(device);
    await pressButton('Resume test');

    expect(screen.queryByText(HINT)).toBeNull();
  });
});

describe('reporting a question', () => {
  const COMMENT_LABEL = 'Comment (optional)';
  const question = buildQuestion();

  async function openReport(comment) {
    const fixture = await openTest([question]);
    await submitChoice('Choice a');
    await pressButton('Report this question');
    await fillField(COMMENT_LABEL, comment);
    return fixture;
  }

  async function sendReport() {
    await pressControl('radio', 'The question is unclear');
    await pressButton('Send report');
  }

  it('requires a reason', async () => {
    await openReport('Two readings');

    expect(getButton('Send report')).toBeDisabled();
  });

  it('confirms the report and returns to the explanation', async () => {
    await openReport('');

    await sendReport();

    expect(screen.getByText('Thanks for your report.')).toBeOnTheScreen();
    expect(getHeading('Explanation')).toBeOnTheScreen();
  });

  it('uploads a report made offline after reconnecting', async () => {
    const { device } = await openReport('Two readings');
    await setOffline(device, true);
    await sendReport();

    await setOffline(device, false);

    expect(device.listRequests('putReport')).toEqual([
      [question.id, { reason: 'unclearQuestion', comment: 'Two readings' }],
    ]);
  });

  it('names the excess length of a long comment', async () => {
    await openReport('x'.repeat(1003));

    await sendReport();

    expect(getAlert('Shorten your comment by 3 characters.')).toBeOnTheScreen();
    expect(getButton('Send report')).toBeDisabled();
  });

  it('keeps the comment after a failed save', async () => {
    const { device } = await openReport('Two readings');
    failNextSave(device);

    await sendReport();

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(
      'Two readings',
    );
  });

  it('asks before discarding a comment', async () => {
    await openReport('Two readings');

    await navigateBack();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
