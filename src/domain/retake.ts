import { isQuestionActive } from './catalog';
import type { Catalog, Question } from './contentTypes';
import type { RetakeKind, TestSession } from './progressTypes';

export type RetakeScope = Exclude<RetakeKind, 'none'>;

interface RetakeQuestions {
  questions: Question[];
  /** The number of questions left out because they are no longer active. */
  retiredCount: number;
}

export function getRetakeQuestions(
  session: TestSession,
  kind: RetakeScope,
  catalog: Catalog,
): RetakeQuestions {
  const items = session.items.filter(
    item => kind === 'all' || item.answer?.correct === false,
  );
  const questions = items.flatMap(item => {
    const question = catalog.questionsById.get(item.questionId);
    return question && isQuestionActive(question, catalog.subjectsById)
      ? [question]
      : [];
  });
  return { questions, retiredCount: items.length - questions.length };
}
