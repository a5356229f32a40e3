import { screen } from '@testing-library/react-native';
import { buildQuestion, buildTip } from '../../../dev/testing/contentBuilders';
import { buildItem, buildSession } from '../../../dev/testing/progressBuilders';
import {
  fillField,
  pressButton,
  pressControl,
  setOffline,
} from '../../../dev/testing/screenActions';
import {
  buildAnsweredSession,
  openHome,
} from '../../../dev/testing/screenFixtures';
import {
  getButton,
  getHeading,
  queryButton,
} from '../../../dev/testing/screenQueries';

const question = buildQuestion({
  stem: 'What is the remainder?',
  rationale: 'Use modular arithmetic.',
});
const otherQuestion = buildQuestion();
const tip = buildTip({ title: 'Remainders repeat' });

async function openSearch(query, sessions = []) {
  const { device } = await openHome({
    questions: [question, otherQuestion],
    tips: [tip],
    sessions,
  });
  await setOffline(device, true);
  await pressButton('Search');
  await fillField('Search', query);
}

it('lists the matching questions and tips while offline', async () => {
  await openSearch('remainder');

  expect(getButton(question.stem)).toBeOnTheScreen();
  expect(getButton(tip.title)).toBeOnTheScreen();
  expect(queryButton(otherQuestion.stem)).toBeNull();
});

it('limits the results to tips', async () => {
  await openSearch('remainder');

  await pressControl('radio', 'Tips 1');

  expect(getButton(tip.title)).toBeOnTheScreen();
  expect(queryButton(question.stem)).toBeNull();
});

it('returns to the introduction on Clear', async () => {
  await openSearch('remainder');

  await pressButton('Clear');

  expect(getHeading('Search the whole bank')).toBeOnTheScreen();
});

it('finds nothing for a word that only a rationale has', async () => {
  await openSearch('modular');

  expect(getHeading('Nothing found')).toBeOnTheScreen();
});

it('opens an unanswered question as a test that reveals nothing', async () => {
  await openSearch('remainder');

  await pressButton(question.stem);

  expect(screen.getByLabelText('Question 1 of 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/correct answer/)).toBeNull();
  expect(screen.queryByText(question.rationale)).toBeNull();
});

it('asks before an unanswered question replaces the test in progress', async () => {
  await openSearch('remainder', [
    buildSession({ items: [buildItem(otherQuestion)] }),
  ]);

  await pressButton(question.stem);

  expect(getHeading('Abandon your current test?')).toBeOnTheScreen();
});

it('opens an answered question in Review', async () => {
  await openSearch('remainder', [buildAnsweredSession([question])]);

  await pressButton(question.stem);

  expect(getHeading('Review')).toBeOnTheScreen();
  expect(screen.getByText(question.rationale)).toBeOnTheScreen();
});
