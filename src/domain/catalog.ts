import { indexById } from './collections';
import type { Catalog, Passage, Question, Subject, Tip } from './contentTypes';

export interface ContentRecords {
  subjects: Subject[];
  questions: Question[];
  passages: Passage[];
  tips: Tip[];
}

/** Whether new tests may include `question`. */
export function isQuestionActive(
  question: Question,
  subjectsById: Catalog['subjectsById'],
): boolean {
  return (
    !question.retired && subjectsById.get(question.subjectId)?.active === true
  );
}

export function findQuestionSubject(
  questionId: string,
  catalog: Catalog,
): Subject | undefined {
  const question = catalog.questionsById.get(questionId);
  return question && catalog.subjectsById.get(question.subjectId);
}

function compareSortOrder(left: Subject | Tip, right: Subject | Tip): number {
  return left.sortOrder - right.sortOrder;
}

export function createCatalog({
  subjects = [],
  questions = [],
  passages = [],
  tips = [],
}: Partial<ContentRecords> = {}): Catalog {
  const subjectsById = indexById(subjects);
  return {
    activeSubjects: subjects
      .filter(subject => subject.active)
      .sort(compareSortOrder),
    activeQuestions: questions.filter(question =>
      isQuestionActive(question, subjectsById),
    ),
    activeTips: tips.filter(tip => !tip.retired).sort(compareSortOrder),
    subjectsById,
    questionsById: indexById(questions),
    passagesById: indexById(passages),
    tipsById: indexById(tips),
  };
}

function mergeRecords<T extends { id: string }>(
  recordsById: ReadonlyMap<string, T>,
  changedRecords: T[],
): T[] {
  return [...indexById([...recordsById.values(), ...changedRecords]).values()];
}

/** Returns all records of `catalog`, with those in `changes` added or replaced by id. */
export function mergeContent(
  catalog: Catalog,
  changes: ContentRecords,
): ContentRecords {
  return {
    subjects: mergeRecords(catalog.subjectsById, changes.subjects),
    questions: mergeRecords(catalog.questionsById, changes.questions),
    passages: mergeRecords(catalog.passagesById, changes.passages),
    tips: mergeRecords(catalog.tipsById, changes.tips),
  };
}
