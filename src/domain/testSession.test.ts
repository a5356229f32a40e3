import { buildQuestions } from '../../dev/testing/contentBuilders';
import { buildItem, buildSession } from '../../dev/testing/progressBuilders';
import { indexById } from './collections';
import {
  findLatestAnsweredItem,
  findResumableSession,
  getCurrentIndex,
  listPastSessions,
} from './testSession';

const [question, otherQuestion] = buildQuestions(2);
const answeredItem = buildItem(question, {});
const unansweredItem = buildItem(otherQuestion);
const EARLIER_TIME = '2026-03-01T00:00:00.000Z';
const LATER_TIME = '2026-03-02T00:00:00.000Z';

it('continues at the first unanswered item', () => {
  expect(
    getCurrentIndex(
      buildSession({ items: [answeredItem, unansweredItem, unansweredItem] }),
    ),
  ).toBe(1);
});

it('stays at the last item of a completed session', () => {
  expect(
    getCurrentIndex(buildSession({ items: [answeredItem, answeredItem] })),
  ).toBe(1);
});

it('resumes the newest session in progress', () => {
  const older = buildSession({ status: 'inProgress', startedAt: EARLIER_TIME });
  const newer = buildSession({ status: 'inProgress', startedAt: LATER_TIME });
  const abandoned = buildSession({ status: 'abandoned' });

  expect(findResumableSession(indexById([older, newer, abandoned]))).toBe(
    newer,
  );
});

it('lists past sessions newest first', () => {
  const older = buildSession({
    items: [answeredItem],
    startedAt: EARLIER_TIME,
  });
  const newer = buildSession({
    items: [answeredItem, unansweredItem],
    status: 'abandoned',
    startedAt: LATER_TIME,
  });

  expect(listPastSessions(indexById([older, newer]))).toEqual([newer, older]);
});

it.each([
  ['in progress', { items: [answeredItem, unansweredItem] }],
  ['without an answer', { items: [unansweredItem], status: 'abandoned' }],
])('does not list a session %s as past', (_, overrides) => {
  expect(listPastSessions(indexById([buildSession(overrides)]))).toEqual([]);
});

it('finds the latest answer to a question', () => {
  const items = [
    buildItem(question, { answeredAt: LATER_TIME }),
    buildItem(question, { answeredAt: EARLIER_TIME }),
    buildItem(question),
  ];
  const sessions = indexById(
    items.map(item => buildSession({ items: [item] })),
  );

  expect(findLatestAnsweredItem(sessions, question.id)).toEqual(items[0]);
});
