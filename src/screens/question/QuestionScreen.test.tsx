import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import {
  buildMultiBlankQuestion,
  buildMultiSelectQuestion,
  buildQuestion,
  buildQuestions,
} from '../../../dev/testing/contentBuilders';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import {
  openTest,
  pressNext,
  submitChoice,
} from '../../../dev/testing/screenFixtures';
import {
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  queryButton,
  queryHeading,
} from '../../../dev/testing/screenQueries';

describe('before Submit', () => {
  it('shows the progress, the subject, the stem and the choices', async () => {
    await openTest(buildQuestions(3));

    expect(screen.getByLabelText('Question 1 of 3')).toHaveTextContent('1 / 3');
    expect(screen.getByText('Algebra')).toBeOnTheScreen();
    expect(screen.getByText('Which choice is correct?')).toBeOnTheScreen();
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(4);
    expect(getButton('Submit')).toBeDisabled();
  });

  it('enables Submit with the last pick, and reveals nothing', async () => {
    await openTest([buildQuestion()]);

    await pressControl('radio', 'Choice a');
    await pressControl('radio', 'Choice b');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Choice b',
    );
    expect(getButton('Submit')).toBeEnabled();
    expect(queryHeading('Explanation')).toBeNull();
  });

  it('flags the question with haptic feedback', async () => {
    await openTest([buildQuestion()]);

    await pressControl('switch', 'Flag as favourite');

    expect(screen.getByRole('switch')).toBeChecked();
    expect(HapticFeedback.trigger.mock.calls).toEqual([['impactLight']]);
  });
});

describe('after Submit', () => {
  it('marks a correct pick and shows the rationale', async () => {
    const question = buildQuestion();
    await openTest([question]);

    await submitChoice('Choice a');

    expect(getRadio('Choice a, correct answer')).toBeChecked();
    expect(screen.getByText(question.rationale)).toBeOnTheScreen();
  });

  it('marks an incorrect pick and the correct choice in words', async () => {
    await openTest([buildQuestion()]);

    await submitChoice('Choice b');

    expect(getRadio('Choice b, your answer, incorrect')).toHaveTextContent(
      /Your answer/,
    );
    expect(getRadio('Choice a, correct answer')).toHaveTextContent(/Correct/);
  });

  it('explains only the picked choice at first', async () => {
    await openTest([buildQuestion()]);

    await submitChoice('Choice b');

    expect(screen.getByText(/is incorrect/)).toHaveTextContent(/^Why b/);
  });

  it('explains the other choices on request', async () => {
    await openTest([buildQuestion()]);
    await submitChoice('Choice b');

    await pressButton('Why not the others?');

    expect(screen.getAllByText(/is incorrect/)).toHaveLength(3);
  });

  it.each([
    ['Choice a', 'Correct', 'notificationSuccess'],
    ['Choice b', 'Incorrect', 'notificationError'],
  ])(
    'for %s announces "%s" and plays %s',
    async (choiceName, announcement, hapticType) => {
      await openTest([buildQuestion()]);

      await submitChoice(choiceName);

      expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
        [announcement],
      ]);
      expect(HapticFeedback.trigger.mock.calls).toEqual([[hapticType]]);
    },
  );

  it('ignores a press on another choice', async () => {
    await openTest([buildQuestion()]);
    await submitChoice('Choice b');

    await pressControl('radio', 'Choice a');

    expect(getRadio('Choice b')).toBeChecked();
    expect(getRadio('Choice a')).not.toBeChecked();
  });

  it('opens the next question with nothing picked', async () => {
    await openTest(buildQuestions(2));
    await submitChoice('Choice a');

    await pressNext();

    expect(screen.getByLabelText('Question 2 of 2')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('announces the next question', async () => {
    await openTest(buildQuestions(2));
    await submitChoice('Choice a');

    await pressNext();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Question 2 of 2',
    );
  });

  it('leads from the last question to Results', async () => {
    await openTest([buildQuestion()]);
    await submitChoice('Choice a');
    expect(queryButton('Next')).toBeNull();

    await pressNext();

    expect(getHeading('Results')).toBeOnTheScreen();
  });
});

describe('a multiSelect question', () => {
  it('enables Submit at the required number of picks', async () => {
    await openTest([buildMultiSelectQuestion()]);
    await pressControl('checkbox', 'Choice a');
    expect(getButton('Submit')).toBeDisabled();

    await pressControl('checkbox', 'Choice b');

    expect(screen.getByText('Select 2 answers.')).toBeOnTheScreen();
    expect(getButton('Submit')).toBeEnabled();
  });

  it('enables Submit at one pick when no number is required', async () => {
    await openTest([buildMultiSelectQuestion({ requiredChoiceCount: null })]);

    await pressControl('checkbox', 'Choice a');

    expect(screen.getByText('Select all that apply.')).toBeOnTheScreen();
    expect(getButton('Submit')).toBeEnabled();
  });

  it('marks each choice of a partly correct answer', async () => {
    await openTest([buildMultiSelectQuestion()]);
    await pressControl('checkbox', 'Choice a');
    await pressControl('checkbox', 'Choice c');

    await pressButton('Submit');

    expect(getCheckbox('Choice a, correct answer')).toBeChecked();
    expect(
      getCheckbox('Choice b, correct answer, not picked'),
    ).not.toBeChecked();
    expect(getCheckbox('Choice c, your answer, incorrect')).toBeChecked();
    expect(screen.getByText('Partly correct')).toBeOnTheScreen();
    expect(screen.getByText(/no partial credit/)).toBeOnTheScreen();
  });
});

describe('a multiBlank question', () => {
  it('keeps one pick for a blank', async () => {
    await openTest([buildMultiBlankQuestion()]);

    await pressControl('radio', 'Choice a');
    await pressControl('radio', 'Choice b');

    expect(screen.getByLabelText('Blank (i)')).toContainElement(
      screen.getByRole('radio', { checked: true }),
    );
  });

  it('disables Submit while a blank is empty', async () => {
    await openTest([buildMultiBlankQuestion()]);

    await pressControl('radio', 'Choice a');
    await pressControl('radio', 'Choice b');

    expect(getButton('Submit')).toBeDisabled();
  });

  it('grades each blank', async () => {
    await openTest([buildMultiBlankQuestion()]);
    await pressControl('radio', 'Choice a');

    await submitChoice('Choice d');

    expect(getRadio('Choice a, correct answer')).toBeChecked();
    expect(getRadio('Choice d, your answer, incorrect')).toBeChecked();
  });
});
