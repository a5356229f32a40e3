import { buildQuestions } from '../../dev/testing/contentBuilders';
import { buildItem, buildSession } from '../../dev/testing/progressBuilders';
import { groupItemsByFilter } from './resultFilters';

it.each([
  ['all', [0, 1]],
  ['incorrect', [1]],
  ['flagged', [0]],
])('lists the answered items of the filter %s', (filter, expectedPositions) => {
  const [correctQuestion, missedQuestion, unansweredQuestion] =
    buildQuestions(3);
  const session = buildSession({
    items: [
      buildItem(correctQuestion, { correct: true }),
      buildItem(missedQuestion, { correct: false }),
      buildItem(unansweredQuestion),
    ],
  });

  const itemsByFilter = groupItemsByFilter(
    session,
    new Set([correctQuestion.id, unansweredQuestion.id]),
  );

  expect(itemsByFilter[filter].map(item => item.position)).toEqual(
    expectedPositions,
  );
});
