import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAnswer } from '../domain/answerSubmission';
import { createMapView, getById } from '../domain/collections';
import type { Catalog } from '../domain/contentTypes';
import type { ProgressStats, TestSession } from '../domain/progressTypes';
import type { TestCriteria } from '../domain/questionPool';
import type { RetakeScope } from '../domain/retake';
import { createSession, type TestPlan } from '../domain/sessionCreation';
import { StatsAccumulator } from '../domain/StatsAccumulator';
import {
  planRetake,
  planSingleQuestionTest,
  planTest,
  type PlanContext,
} from '../domain/testPlans';
import { getCurrentTime } from '../services/clock';
import { createRandomSource } from '../services/randomSource';
import type { UserRepository } from '../services/storage/UserRepository';
import {
  buildAnswerChange,
  buildResetChange,
  buildStartChange,
} from './progressChanges';

export interface AnswerSubmission {
  sessionId: string;
  position: number;
  pickedChoiceIds: readonly string[];
  durationMs: number | null;
}

export interface ProgressState {
  /** `sessions` and `stats` are new objects after each change to them, but are not snapshots. */
  sessions: ReadonlyMap<string, TestSession>;
  stats: ProgressStats;
  /** Each of the three ways to start a test abandons the other sessions in progress. */
  startTest: (
    criteria: TestCriteria,
    requestedCount: number,
  ) => Promise<TestSession>;
  startRetake: (
    sourceSessionId: string,
    kind: RetakeScope,
  ) => Promise<TestSession>;
  startSingleQuestionTest: (questionId: string) => Promise<TestSession>;
  /** Does nothing if the item has an answer. The last answer completes the session. */
  submitAnswer: (submission: AnswerSubmission) => Promise<void>;
  resetHistory: (options: { keepFavourites: boolean }) => Promise<void>;
}

export type ProgressStore = StoreApi<ProgressState>;

export function createProgressStore(
  repository: UserRepository,
  getCatalog: () => Catalog,
): ProgressStore {
  const randomSource = createRandomSource();
  let accumulator = accumulateAllAnswers();

  function accumulateAllAnswers(): StatsAccumulator {
    return StatsAccumulator.fromSessions(
      repository.sessions.values(),
      getCatalog(),
    );
  }

  function getSession(sessionId: string): TestSession {
    return getById(repository.sessions, sessionId);
  }

  function getPlanContext(): PlanContext {
    return {
      catalog: getCatalog(),
      stats: accumulator.getStats(),
      favouriteIds: new Set(repository.values.favourites),
      randomSource,
    };
  }

  async function startSession(plan: TestPlan): Promise<TestSession> {
    const session = createSession(plan, {
      id: createUuid(),
      now: getCurrentTime(),
      randomSource,
    });
    await repository.update(() => buildStartChange(session, repository));
    return session;
  }

  function submitAnswer({
    sessionId,
    position,
    ...selection
  }: AnswerSubmission): Promise<void> {
    return repository.update(() => {
      const session = getSession(sessionId);
      const item = session.items[position];
      const question = item && getCatalog().questionsById.get(item.questionId);
      if (!question) {
        throw new RangeError(
          `Session ${sessionId} has no question at position ${position}`,
        );
      }
      if (item.answer) {
        return null;
      }
      const { latestAnsweredAt } = accumulator;
      const answer = createAnswer(question, {
        ...selection,
        now: getCurrentTime(),
        latestAnsweredAt,
      });
      return buildAnswerChange(session, { position, question, answer });
    });
  }

  const store = createStore<ProgressState>()(() => ({
    sessions: createMapView(repository.sessions),
    stats: accumulator.getStats(),
    startTest: async (criteria, requestedCount) =>
      startSession(planTest(criteria, requestedCount, getPlanContext())),
    startRetake: async (sourceSessionId, kind) =>
      startSession(
        planRetake(getSession(sourceSessionId), kind, getPlanContext()),
      ),
    startSingleQuestionTest: async questionId =>
      startSession(planSingleQuestionTest(questionId, getCatalog())),
    submitAnswer,
    resetHistory: ({ keepFavourites }) =>
      repository.update(() => buildResetChange(keepFavourites, repository)),
  }));

  repository.addChangeListener(
    ({ sessions, deletedSessionIds, addedAnswer, invalidatesStats }) => {
      if (!sessions && !deletedSessionIds) {
        return;
      }
      let { stats } = store.getState();
      if (invalidatesStats) {
        accumulator = accumulateAllAnswers();
        stats = accumulator.getStats();
      } else if (addedAnswer) {
        accumulator.addAnswer(addedAnswer, getCatalog());
        stats = accumulator.getStats();
      }
      store.setState({ sessions: createMapView(repository.sessions), stats });
    },
  );
  return store;
}
