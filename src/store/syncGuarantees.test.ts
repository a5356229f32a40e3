import fc from 'fast-check';
import { PROPERTY_PARAMETERS } from '../../dev/testing/seededRandom';
import { listAnswerKeys } from '../../dev/testing/simulation/AnswerModel';
import { runScenario } from '../../dev/testing/simulation/runScenario';
import { scenarioArbitrary } from '../../dev/testing/simulation/scenario';
import { indexById } from '../domain/collections';

jest.setTimeout(60_000 + PROPERTY_PARAMETERS.numRuns * 1000);

function checkScenarios(checkOutcome) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario =>
      checkOutcome(await runScenario(scenario)),
    ),
    PROPERTY_PARAMETERS,
  );
}

function isShownAsUnanswered({ sessionId, questionId }, sessions) {
  const session = sessions.find(({ id }) => id === sessionId);
  return session?.items.some(
    item => item.questionId === questionId && item.answer === null,
  );
}

it('neither loses a submitted answer nor counts it twice', () =>
  checkScenarios(({ model, snapshots, finalServerSessions }) => {
    const serverKeys = listAnswerKeys(finalServerSessions);
    const lostKeys = model
      .listRequiredKeys()
      .filter(key => !serverKeys.includes(key));
    const unsubmittedKeys = serverKeys.filter(
      key => !model.attemptedKeys.has(key),
    );
    const miscountedSnapshots = snapshots.filter(
      ({ answeredCount, sessions }) =>
        answeredCount !== new Set(listAnswerKeys(sessions)).size,
    );
    const overwrittenAnswers = snapshots.flatMap(
      ({ queuedAnswers, sessions }) =>
        queuedAnswers.filter(answer => isShownAsUnanswered(answer, sessions)),
    );

    expect(lostKeys).toEqual([]);
    expect(overwrittenAnswers).toEqual([]);
    expect(unsubmittedKeys).toEqual([]);
    expect(miscountedSnapshots).toEqual([]);
  }));

it('brings every device and the server to the same stats', () =>
  checkScenarios(({ checkpoints }) => {
    for (const { snapshot, serverSessions, serverStats } of checkpoints) {
      expect(snapshot.pendingWriteCount).toBe(0);
      expect(snapshot.stats).toEqual(serverStats);
      expect(indexById(snapshot.sessions)).toEqual(indexById(serverSessions));
    }
  }));

it('never shows one account the data of another', () =>
  checkScenarios(({ snapshots }) => {
    const foreignQuestionIds = snapshots.flatMap(
      ({ account, sessions, stats }) =>
        [
          ...sessions.flatMap(session =>
            session.items.map(item => item.questionId),
          ),
          ...stats.questionStats.keys(),
          ...stats.favouriteIds,
        ].filter(
          questionId =>
            !account.questions.some(question => question.id === questionId),
        ),
    );

    expect(foreignQuestionIds).toEqual([]);
  }));
