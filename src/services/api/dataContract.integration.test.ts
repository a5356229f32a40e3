import { FakeServer } from '../../../dev/fake-api/FakeServer';
import { buildQuestion } from '../../../dev/testing/contentBuilders';
import {
  pickChoices,
  registerAccount,
} from '../../../dev/testing/deviceActions';
import { realServer } from '../../../dev/testing/integration/realServer';
import {
  buildAnswer,
  buildItem,
  buildSession,
} from '../../../dev/testing/progressBuilders';
import {
  toAnswerRequest,
  toQuestion,
  toSessionRequest,
  toTestSession,
} from './conversions';

describe.each([
  ['fake', new FakeServer()],
  ['real', realServer],
])('the data of the %s server', (_, server) => {
  let api;
  let questions;
  let question;

  beforeEach(async () => {
    ({ api } = await registerAccount(server));
    questions = (await api.getContent(null)).questions.map(toQuestion);
    [question] = questions;
  });

  async function uploadSession(sessionQuestion = question) {
    const session = buildSession({ items: [buildItem(sessionQuestion)] });
    await api.putSession(session.id, toSessionRequest(session));
    return session;
  }

  function buildAnswerRequest(session, { correct = true, ...overrides } = {}) {
    const answer = buildAnswer({
      pickedChoiceIds: pickChoices(question, correct),
      correct,
      ...overrides,
    });
    return toAnswerRequest(session.id, question, answer);
  }

  async function pullSessions() {
    return (await api.getProgress(0)).sessions.map(toTestSession);
  }

  it('returns no content for the latest publishedAt', async () => {
    const { publishedAt, contentVersion } = await api.getContent(null);

    const response = await api.getContent(publishedAt);

    expect(response).toEqual({
      publishedAt,
      contentVersion,
      subjects: [],
      passages: [],
      questions: [],
      tips: [],
    });
  });

  it('returns a session as it was uploaded', async () => {
    const session = await uploadSession();

    expect(await pullSessions()).toEqual([session]);
  });

  it('refuses a session with an unknown question', async () => {
    await expect(uploadSession(buildQuestion())).rejects.toMatchObject({
      status: 422,
      code: 'invalidRequest',
    });
  });

  it.each([
    ['abandoned', 'inProgress', 'abandoned'],
    ['abandoned', 'completed', 'completed'],
    ['completed', 'abandoned', 'completed'],
  ])(
    'resolves status %s followed by %s to %s',
    async (firstStatus, secondStatus, expectedStatus) => {
      const session = await uploadSession();

      await api.putSession(
        session.id,
        toSessionRequest({ ...session, status: firstStatus }),
      );
      await api.putSession(
        session.id,
        toSessionRequest({ ...session, status: secondStatus }),
      );

      expect(await pullSessions()).toMatchObject([{ status: expectedStatus }]);
    },
  );

  describe.each(['singleChoice', 'multiSelect', 'multiBlank'])(
    'a %s answer',
    format => {
      it.each([true, false])(
        'is graded as correct: %s, whatever the request claims',
        async correct => {
          const formatQuestion = questions.find(
            candidate => candidate.format === format,
          );
          const session = await uploadSession(formatQuestion);
          const pickedChoiceIds = [
            ...pickChoices(formatQuestion, correct),
          ].sort();
          const answer = buildAnswer({
            pickedChoiceIds,
            correct,
            durationMs: 1234,
          });

          await api.postAnswers([
            toAnswerRequest(session.id, formatQuestion, {
              ...answer,
              correct: !correct,
            }),
          ]);

          expect(await pullSessions()).toMatchObject([{ items: [{ answer }] }]);
        },
      );
    },
  );

  it('keeps the first answer to an item', async () => {
    const session = await uploadSession();
    await api.postAnswers([buildAnswerRequest(session, { correct: false })]);

    const { results } = await api.postAnswers([buildAnswerRequest(session)]);

    expect(results).toMatchObject([{ outcome: 'duplicate' }]);
    expect(await pullSessions()).toMatchObject([
      { items: [{ answer: { correct: false } }] },
    ]);
  });

  it('accepts the rest of a batch that has a bad answer', async () => {
    const session = await uploadSession();

    const { results } = await api.postAnswers([
      buildAnswerRequest(buildSession()),
      buildAnswerRequest(session),
    ]);

    expect(results).toMatchObject([
      { outcome: 'rejected' },
      { outcome: 'accepted' },
    ]);
  });

  it('computes mastery in answeredAt order, not in arrival order', async () => {
    const laterAnswer = buildAnswerRequest(await uploadSession(), {
      answeredAt: '2026-03-12T00:00:00.000Z',
    });
    const earlierAnswer = buildAnswerRequest(await uploadSession(), {
      answeredAt: '2026-03-11T00:00:00.000Z',
      correct: false,
    });

    await api.postAnswers([laterAnswer]);
    await api.postAnswers([earlierAnswer]);

    expect((await api.getStats()).subjectStats[0].mastery).toBeCloseTo(0.52, 9);
  });

  it('returns only what changed after a revision', async () => {
    await uploadSession();
    await api.putPreferences({ examDate: null, dailyGoal: 10 });
    const { revision } = await api.getProgress(0);

    await api.putFavourite(question.id, true);

    expect(await api.getProgress(revision)).toEqual({
      revision: revision + 1,
      hasMore: false,
      sessions: [],
      favourites: [{ questionId: question.id, favourite: true }],
      deletedSessionIds: [],
      preferences: null,
    });
  });

  it('returns the last preferences to arrive', async () => {
    await api.putPreferences({ examDate: null, dailyGoal: 10 });
    await api.putPreferences({ examDate: '2027-05-01', dailyGoal: null });

    expect((await api.getProgress(0)).preferences).toEqual({
      examDate: '2027-05-01',
      dailyGoal: null,
    });
  });

  it('deletes only the sessions that a reset lists', async () => {
    const listedSession = await uploadSession();
    const newerSession = await uploadSession();

    await api.deleteHistory(true, {
      sessionIds: [listedSession.id],
      favouriteQuestionIds: [],
    });

    expect(await api.getProgress(0)).toMatchObject({
      sessions: [{ id: newerSession.id }],
      deletedSessionIds: [listedSession.id],
    });
  });

  it('acknowledges and ignores a write to a deleted session', async () => {
    const session = await uploadSession();
    await api.deleteHistory(true, {
      sessionIds: [session.id],
      favouriteQuestionIds: [],
    });

    await api.putSession(session.id, toSessionRequest(session));
    await api.postAnswers([buildAnswerRequest(session)]);

    expect(await pullSessions()).toEqual([]);
  });

  it('reports an answer to a deleted session as a duplicate', async () => {
    const session = await uploadSession();
    await api.deleteHistory(true, {
      sessionIds: [session.id],
      favouriteQuestionIds: [],
    });

    const { results } = await api.postAnswers([buildAnswerRequest(session)]);

    expect(results).toMatchObject([{ outcome: 'duplicate', reason: null }]);
  });

  it.each([true, false])(
    'applies keepFavourites: %s in a reset',
    async keepFavourites => {
      await api.putFavourite(question.id, true);

      await api.deleteHistory(keepFavourites, {
        sessionIds: [],
        favouriteQuestionIds: [question.id],
      });

      expect((await api.getProgress(0)).favourites).toEqual([
        { questionId: question.id, favourite: keepFavourites },
      ]);
    },
  );

  it('rejects an answer to the session of another account', async () => {
    const session = await uploadSession();
    const otherAccount = await registerAccount(server);

    const { results } = await otherAccount.api.postAnswers([
      buildAnswerRequest(session),
    ]);

    expect(results).toMatchObject([{ outcome: 'rejected' }]);
  });

  it('has no percentile for a new account', async () => {
    expect(await api.getRank()).toEqual({
      percentile: null,
      peerCount: expect.any(Number),
      computedAt: expect.any(String),
    });
  });

  it('acknowledges a report', async () => {
    await expect(
      api.putReport(question.id, { reason: 'typo', comment: null }),
    ).resolves.toBeUndefined();
  });
});
