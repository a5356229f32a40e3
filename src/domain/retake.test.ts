import {
  buildCatalog,
  buildQuestion,
  buildQuestions,
} from '../../dev/testing/contentBuilders';
import { buildItem, buildSession } from '../../dev/testing/progressBuilders';
import { getRetakeQuestions } from './retake';

const [correct, missed, unanswered] = buildQuestions(3);
const retired = buildQuestion({ retired: true });
const catalog = buildCatalog({
  questions: [correct, missed, unanswered, retired],
});
const session = buildSession({
  items: [
    buildItem(correct, { correct: true }),
    buildItem(missed, { correct: false }),
    buildItem(unanswered),
  ],
});

it('retakes all items', () => {
  expect(getRetakeQuestions(session, 'all', catalog).questions).toEqual([
    correct,
    missed,
    unanswered,
  ]);
});

it('retakes only the incorrect answers as missed', () => {
  expect(getRetakeQuestions(session, 'missed', catalog).questions).toEqual([
    missed,
  ]);
});

it('leaves out retired questions and counts them', () => {
  const olderSession = buildSession({
    items: [buildItem(correct, {}), buildItem(retired, {})],
  });

  expect(getRetakeQuestions(olderSession, 'all', catalog)).toEqual({
    questions: [correct],
    retiredCount: 1,
  });
});
