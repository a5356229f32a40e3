import {
  buildQuestion,
  buildQuestions,
} from '../../dev/testing/contentBuilders';
import {
  buildAnswer,
  buildItem,
  buildSession,
} from '../../dev/testing/progressBuilders';
import { applyAnswer, createAnswer } from './answerSubmission';
import { MAX_DURATION_MS } from './limits';

describe('createAnswer', () => {
  const question = buildQuestion();
  const options = {
    pickedChoiceIds: ['a'],
    durationMs: null,
    now: new Date(2026, 2, 10, 23, 59),
    latestAnsweredAt: null,
  };

  it('records the current time and the local date', () => {
    expect(createAnswer(question, options)).toMatchObject({
      answeredAt: options.now.toISOString(),
      localDate: '2026-03-10',
    });
  });

  it('is 1 ms later than the latest answer when the clock is behind', () => {
    const answer = createAnswer(question, {
      ...options,
      latestAnsweredAt: '2026-04-01T00:00:00.000Z',
    });

    expect(answer).toMatchObject({
      answeredAt: '2026-04-01T00:00:00.001Z',
      localDate: '2026-03-10',
    });
  });

  it.each([
    [1234.6, 1235],
    [-5, 0],
    [MAX_DURATION_MS + 1, MAX_DURATION_MS],
    [null, null],
  ])('stores durationMs %s as %s', (durationMs, expectedDurationMs) => {
    expect(createAnswer(question, { ...options, durationMs }).durationMs).toBe(
      expectedDurationMs,
    );
  });

  it('refuses an incomplete selection', () => {
    expect(() =>
      createAnswer(question, { ...options, pickedChoiceIds: [] }),
    ).toThrow('pickedChoiceIds');
  });
});

describe('applyAnswer', () => {
  const [first, second] = buildQuestions(2);
  const answer = buildAnswer();

  it('leaves the session in progress while an item is unanswered', () => {
    const session = buildSession({
      items: [buildItem(first), buildItem(second)],
    });

    expect(applyAnswer(session, 0, answer)).toMatchObject({
      status: 'inProgress',
      items: [{ answer }, { answer: null }],
    });
  });

  it.each(['inProgress', 'abandoned'])(
    'completes an %s session with its last answer',
    status => {
      const session = buildSession({
        status,
        items: [buildItem(first, {}), buildItem(second)],
      });

      expect(applyAnswer(session, 1, answer)).toMatchObject({
        status: 'completed',
        completedAt: answer.answeredAt,
      });
    },
  );
});
