import {
  buildMultiBlankQuestion,
  buildQuestions,
} from '../../dev/testing/contentBuilders';
import { createSeededRandomSource } from '../../dev/testing/seededRandom';
import { createSession } from './sessionCreation';

function createSessionOf(questions, requestedCount = 20) {
  return createSession(
    {
      questions,
      requestedCount,
      subjectIds: ['algebra'],
      mode: 'seenLeast',
      sourceSessionId: null,
      retakeKind: 'none',
    },
    {
      id: 'session',
      now: new Date(0),
      randomSource: createSeededRandomSource(),
    },
  );
}

function collectChoiceOrders(session) {
  return new Set(session.items.map(item => item.choiceOrder.join('')));
}

it('creates one unanswered item per question, in order', () => {
  const [first, second] = buildQuestions(2);

  expect(createSessionOf([first, second]).items).toMatchObject([
    { position: 0, questionId: first.id, answer: null },
    { position: 1, questionId: second.id, answer: null },
  ]);
});

it('shuffles the choices of each item independently', () => {
  const session = createSessionOf(buildQuestions(100), 100);

  expect(collectChoiceOrders(session).size).toBeGreaterThan(20);
});

it('shuffles multiBlank choices within their blanks', () => {
  const session = createSessionOf(
    Array.from({ length: 40 }, () => buildMultiBlankQuestion()),
    40,
  );

  expect(collectChoiceOrders(session)).toEqual(
    new Set(['abcd', 'abdc', 'bacd', 'badc']),
  );
});

it('refuses a test without questions', () => {
  expect(() => createSessionOf([])).toThrow('questions must not be empty');
});

it.each([0, 101, 1.5, NaN])('refuses requestedCount %d', requestedCount => {
  expect(() => createSessionOf(buildQuestions(1), requestedCount)).toThrow(
    'requestedCount',
  );
});
