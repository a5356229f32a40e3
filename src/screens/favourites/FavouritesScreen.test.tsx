import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { buildQuestion } from '../../../dev/testing/contentBuilders';
import {
  advanceClock,
  emitEvent,
  performAccessibilityAction,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';
import {
  buildAnsweredSession,
  failNextSave,
  openHome,
  openTest,
  SAVE_FAILED_MESSAGE,
} from '../../../dev/testing/screenFixtures';
import {
  getButton,
  getHeading,
  getRadio,
  queryButton,
} from '../../../dev/testing/screenQueries';

const algebraQuestion = buildQuestion({ stem: 'The algebra question' });
const readingQuestion = buildQuestion({
  stem: 'The reading question',
  subjectId: 'reading',
});
const questions = [algebraQuestion, readingQuestion];

async function openFavourites(options) {
  const fixture = await openHome({
    questions,
    favourites: questions,
    ...options,
  });
  await pressButton('Favourites');
  return fixture;
}

function startSwipe(question) {
  return emitEvent(getButton(question.stem), 'swipeableOpenStartDrag', 'left');
}

/** The gesture needs native measurements, so this emits the event that ends a full swipe. */
function swipeCard(question) {
  return emitEvent(getButton(question.stem), 'swipeableWillOpen', 'left');
}

it('shows the empty state', async () => {
  await openFavourites({ favourites: [] });

  expect(
    screen.getByText('Flag questions during a test to save them here.'),
  ).toBeOnTheScreen();
  expect(queryButton('Test these')).toBeNull();
});

it('lists a question that was flagged during a test', async () => {
  await openTest(questions);
  await pressControl('switch', 'Flag as favourite');
  await pressButton('Leave test');

  await pressButton('Favourites');

  expect(getButton(algebraQuestion.stem)).toBeOnTheScreen();
  expect(queryButton(readingQuestion.stem)).toBeNull();
});

describe('the subject filter', () => {
  it('hides the other subjects', async () => {
    await openFavourites();

    await pressControl('radio', 'Reading 1');

    expect(getButton(readingQuestion.stem)).toBeOnTheScreen();
    expect(queryButton(algebraQuestion.stem)).toBeNull();
  });

  it('returns to All when its last question is unflagged', async () => {
    await openFavourites();
    await pressControl('radio', 'Reading 1');

    await swipeCard(readingQuestion);

    expect(getRadio('All 1')).toBeChecked();
  });

  it('presets Test setup through Test these', async () => {
    await openFavourites();
    await pressControl('radio', 'Reading 1');

    await pressButton('Test these');

    expect(getRadio('Favourites only')).toBeChecked();
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(
      'Reading',
    );
  });
});

describe('unflagging', () => {
  it('removes a swiped card, with haptic feedback', async () => {
    await openFavourites();

    await swipeCard(algebraQuestion);

    expect(queryButton(algebraQuestion.stem)).toBeNull();
    expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
  });

  it('has an accessibility action', async () => {
    await openFavourites();

    await performAccessibilityAction(getButton(algebraQuestion.stem), 'Unflag');

    expect(queryButton(algebraQuestion.stem)).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Removed from favourites',
    );
  });

  it('restores the card on Undo', async () => {
    await openFavourites();
    await swipeCard(algebraQuestion);

    await pressButton('Undo');

    expect(getButton(algebraQuestion.stem)).toBeOnTheScreen();
  });

  it('does not open Review in the middle of a swipe', async () => {
    await openFavourites();
    await startSwipe(algebraQuestion);

    await pressButton(algebraQuestion.stem);

    expect(getHeading('Favourites')).toBeOnTheScreen();
  });

  it('closes the swipe after a failed save, so that the card opens again', async () => {
    const { device } = await openFavourites();
    failNextSave(device);
    await startSwipe(algebraQuestion);
    await swipeCard(algebraQuestion);
    await advanceClock(2000);

    await pressButton(algebraQuestion.stem);

    expect(getHeading('Review')).toBeOnTheScreen();
  });

  it('keeps the card after a failed save', async () => {
    const { device } = await openFavourites();
    failNextSave(device);

    await swipeCard(algebraQuestion);

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(getButton(algebraQuestion.stem)).toBeOnTheScreen();
  });
});

describe('opening a favourite', () => {
  it('shows the latest answer', async () => {
    await openFavourites({
      sessions: [
        buildAnsweredSession(questions, {
          answeredAt: '2026-03-09T12:00:00.000Z',
        }),
        buildAnsweredSession(questions, { correct: false }),
      ],
    });

    await pressButton(algebraQuestion.stem);

    expect(getRadio('Choice b, your answer, incorrect')).toBeChecked();
  });

  it('hides the answer to an unanswered question until asked', async () => {
    await openFavourites();
    await pressButton(algebraQuestion.stem);
    expect(getRadio('Choice a')).toHaveAccessibleName('Choice a');

    await pressButton('Show answer');

    expect(getRadio('Choice a, correct answer')).toBeOnTheScreen();
  });
});
