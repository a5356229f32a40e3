import type { Question } from '../../domain/contentTypes';
import type { Answer, TestSession } from '../../domain/progressTypes';
import type { Schemas } from './Api';

/** The API has one id for a singleChoice question and a list for the other formats. */
function toChoiceIds(
  choiceId: string | null,
  choiceIds: string[] | null,
): string[] {
  return choiceId === null ? [...(choiceIds ?? [])] : [choiceId];
}

export function toQuestion({
  correctChoiceId,
  correctChoiceIds,
  ...fields
}: Schemas['Question']): Question {
  return {
    ...fields,
    correctChoiceIds: toChoiceIds(correctChoiceId, correctChoiceIds),
  };
}

function toAnswer(item: Schemas['TestItem']): Answer | null {
  const { correct, answeredAt, localDate, durationMs } = item;
  if (correct === null || answeredAt === null || localDate === null) {
    return null;
  }
  const pickedChoiceIds = toChoiceIds(
    item.pickedChoiceId,
    item.pickedChoiceIds,
  ).sort();
  return { pickedChoiceIds, correct, answeredAt, localDate, durationMs };
}

type SessionFields = Omit<TestSession, 'id' | 'items'>;

function pickSessionFields(session: SessionFields): SessionFields {
  return {
    subjectIds: session.subjectIds,
    requestedCount: session.requestedCount,
    mode: session.mode,
    sourceSessionId: session.sourceSessionId,
    retakeKind: session.retakeKind,
    status: session.status,
    startedAt: session.startedAt,
    completedAt: session.completedAt,
  };
}

export function toTestSession(session: Schemas['TestSession']): TestSession {
  return {
    id: session.id,
    ...pickSessionFields(session),
    items: session.items.map(item => ({
      position: item.position,
      questionId: item.questionId,
      choiceOrder: item.choiceOrder,
      answer: toAnswer(item),
    })),
  };
}

export function toSessionRequest(
  session: TestSession,
): Schemas['SessionRequest'] {
  return {
    ...pickSessionFields(session),
    items: session.items.map(({ position, questionId, choiceOrder }) => ({
      position,
      questionId,
      choiceOrder,
    })),
  };
}

export function toAnswerRequest(
  sessionId: string,
  question: Question,
  { pickedChoiceIds, ...fields }: Answer,
): Schemas['AnswerRequest'] {
  const selection =
    question.format === 'singleChoice'
      ? { pickedChoiceId: pickedChoiceIds[0] }
      : { pickedChoiceIds };
  return { sessionId, questionId: question.id, ...selection, ...fields };
}
