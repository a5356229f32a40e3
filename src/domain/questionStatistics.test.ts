import {
  buildCatalog,
  buildQuestion,
  buildQuestions,
} from '../../dev/testing/contentBuilders';
import { buildQuestionStats } from '../../dev/testing/progressBuilders';
import {
  countSeenQuestions,
  listMostMissedQuestions,
} from './questionStatistics';

const [unseen, neverMissed, missedOnce, missedTwice] = buildQuestions(4);
const retired = buildQuestion({ retired: true });
const catalog = buildCatalog({
  questions: [unseen, neverMissed, missedOnce, missedTwice, retired],
});
const stats = buildQuestionStats(
  [neverMissed, { seenCount: 5 }],
  [missedOnce, { missedCount: 1 }],
  [missedTwice, { missedCount: 2 }],
  [retired, { missedCount: 9 }],
);

it('counts each seen active question once', () => {
  expect(countSeenQuestions(catalog, stats)).toBe(3);
});

it('lists the missed active questions, most missed first', () => {
  expect(listMostMissedQuestions(catalog, stats, 20)).toEqual([
    missedTwice,
    missedOnce,
  ]);
});

it('keeps the most missed questions when count is below their number', () => {
  expect(listMostMissedQuestions(catalog, stats, 1)).toEqual([missedTwice]);
});
