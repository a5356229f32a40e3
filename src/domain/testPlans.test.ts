import {
  buildCatalog,
  buildQuestion,
  buildQuestions,
} from '../../dev/testing/contentBuilders';
import { buildItem, buildSession } from '../../dev/testing/progressBuilders';
import { createSeededRandomSource } from '../../dev/testing/seededRandom';
import { planRetake, planSingleQuestionTest } from './testPlans';

describe('planRetake', () => {
  const questions = buildQuestions(10);
  const session = buildSession({
    items: questions.map(question => buildItem(question, {})),
  });
  const context = {
    catalog: buildCatalog({ questions }),
    randomSource: createSeededRandomSource(),
  };

  it('refers to the source session', () => {
    expect(planRetake(session, 'all', context)).toMatchObject({
      sourceSessionId: session.id,
      retakeKind: 'all',
      requestedCount: 10,
    });
  });

  it('reshuffles the questions', () => {
    const plan = planRetake(session, 'all', context);

    expect(plan.questions).not.toEqual(questions);
    expect(new Set(plan.questions)).toEqual(new Set(questions));
  });
});

describe('planSingleQuestionTest', () => {
  const question = buildQuestion();
  const retiredQuestion = buildQuestion({ retired: true });
  const catalog = buildCatalog({ questions: [question, retiredQuestion] });

  it('has only that question', () => {
    expect(planSingleQuestionTest(question.id, catalog)).toMatchObject({
      questions: [question],
      subjectIds: ['algebra'],
      requestedCount: 1,
    });
  });

  it('refuses a retired question', () => {
    expect(() => planSingleQuestionTest(retiredQuestion.id, catalog)).toThrow(
      'not an active question',
    );
  });
});
