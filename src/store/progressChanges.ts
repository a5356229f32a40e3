import { applyAnswer } from '../domain/answerSubmission';
import type { Question } from '../domain/contentTypes';
import type { Answer, TestSession } from '../domain/progressTypes';
import { listInProgressSessions } from '../domain/testSession';
import { toAnswerRequest } from '../services/api/conversions';
import type { OutboxWrite } from '../services/storage/Outbox';
import type {
  UserDataChange,
  UserRepository,
} from '../services/storage/UserRepository';
import {
  createResetWrites,
  createSessionWrite,
} from '../services/sync/outboxWrites';

/** Adds `newSession` and abandons every other session in progress. */
export function buildStartChange(
  newSession: TestSession,
  repository: UserRepository,
): UserDataChange {
  const abandonedSessions = listInProgressSessions(repository.sessions).map(
    (session): TestSession => ({ ...session, status: 'abandoned' }),
  );
  const sessions = [...abandonedSessions, newSession];
  return { sessions, queuedWrites: sessions.map(createSessionWrite) };
}

interface AnsweredItem {
  position: number;
  question: Question;
  answer: Answer;
}

export function buildAnswerChange(
  session: TestSession,
  { position, question, answer }: AnsweredItem,
): UserDataChange {
  const answeredSession = applyAnswer(session, position, answer);
  const queuedWrites: OutboxWrite[] = [
    { type: 'answer', answer: toAnswerRequest(session.id, question, answer) },
  ];
  if (answeredSession.status !== session.status) {
    queuedWrites.push(createSessionWrite(answeredSession));
  }
  return {
    sessions: [answeredSession],
    queuedWrites,
    addedAnswer: {
      sessionId: session.id,
      position,
      questionId: question.id,
      answer,
    },
  };
}

export function buildResetChange(
  keepFavourites: boolean,
  repository: UserRepository,
): UserDataChange {
  const deletedSessionIds = [...repository.sessions.keys()];
  const deletedFavouriteIds = keepFavourites
    ? []
    : repository.values.favourites;
  return {
    deletedSessionIds,
    values: keepFavourites ? { rank: null } : { rank: null, favourites: [] },
    queuedWrites: createResetWrites(deletedSessionIds, deletedFavouriteIds),
    invalidatesStats: true,
  };
}
