import { realServer } from '../../dev/testing/integration/realServer';
import { createCatalog } from '../../src/domain/catalog';
import type { Catalog, Question } from '../../src/domain/contentTypes';
import { toQuestion } from '../../src/services/api/conversions';

type QuestionPredicate = (question: Question) => boolean;

export function isSingleChoice(question: Question): boolean {
  return question.format === 'singleChoice';
}

/** The published content. Tests select questions by their properties, never by their wording. */
export class QuestionBank {
  private constructor(readonly catalog: Catalog) {}

  static async download(): Promise<QuestionBank> {
    const content = await realServer.createApi().getContent(null);
    return new QuestionBank(
      createCatalog({
        ...content,
        questions: content.questions.map(toQuestion),
      }),
    );
  }

  listQuestions(subjectName: string): Question[] {
    const { activeQuestions, subjectsById } = this.catalog;
    return activeQuestions.filter(
      question => subjectsById.get(question.subjectId)?.name === subjectName,
    );
  }

  findQuestions(
    subjectName: string,
    count: number,
    predicate: QuestionPredicate = () => true,
  ): Question[] {
    const questions = this.listQuestions(subjectName).filter(predicate);
    if (questions.length < count) {
      throw new Error(
        `Expected ${count} matching questions in ${subjectName}, found ${questions.length}`,
      );
    }
    return questions.slice(0, count);
  }

  findQuestion(subjectName: string, predicate?: QuestionPredicate): Question {
    return this.findQuestions(subjectName, 1, predicate)[0]!;
  }
}
