import type { Catalog, Question, Subject } from './contentTypes';

interface SubjectQuestions {
  subject: Subject;
  questions: Question[];
}

/** The flagged questions that are cached, the most recently flagged first. */
export function listFavouriteQuestions(
  favouriteIds: ReadonlySet<string>,
  catalog: Catalog,
): Question[] {
  return [...favouriteIds]
    .reverse()
    .flatMap(questionId => catalog.questionsById.get(questionId) ?? []);
}

/** One group for each active subject that has a question, in the subjects' display order. */
export function splitBySubject(
  questions: Question[],
  catalog: Catalog,
): SubjectQuestions[] {
  return catalog.activeSubjects
    .map(subject => ({
      subject,
      questions: questions.filter(
        question => question.subjectId === subject.id,
      ),
    }))
    .filter(group => group.questions.length > 0);
}
