import { signIn } from '../support/authActions';
import { dragLeft, swipeLeft } from '../support/gestures';
import { getButton, getHeading, getRadio, getRow } from '../support/locators';
import { test } from './fixtures';

test('no favourites', async ({ page, account, captureState }) => {
  await signIn(page, account.credentials);
  await getRow(page, 'Favourites').click();
  await captureState('favourites-empty', getHeading(page, 'No favourites yet'));
});

test.describe('with favourites', () => {
  const CARD_CAPTION = /^(Missed\s\d|Never missed|Not answered yet)/;

  test.beforeEach(async ({ page, account, bank }) => {
    const correct = bank.findQuestions('Text Completion', 4);
    const incorrect = bank.findQuestions('Geometry', 4);
    await account.addTest({ correct, incorrect });
    await account.addFavourites([
      ...correct,
      ...incorrect,
      bank.findQuestion('Algebra'),
    ]);
    await signIn(page, account.credentials);
    await getRow(page, 'Favourites').click();
  });

  test('list, filter and unanswered review', async ({ page, captureState }) => {
    await captureState('favourites', getRadio(page, 'All 9'));

    await getRadio(page, 'Algebra 1').click();
    await captureState('favourites-filtered', getRadio(page, 'Algebra 1'));

    await getRow(page, 'Not answered yet').click();
    await captureState('review-unanswered', getButton(page, 'Show answer'));
  });

  test('mid-swipe', async ({ page, captureState }) => {
    const card = getRow(page, CARD_CAPTION).nth(1);
    await dragLeft(card, 120);
    await captureState('favourites-mid-swipe', card);
  });

  test('undo toast', async ({ page, captureState }) => {
    await captureState('favourites-undo', getButton(page, 'Undo'), {
      enterState: () => swipeLeft(getRow(page, CARD_CAPTION).first()),
    });
  });
});
