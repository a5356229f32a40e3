import { randomUUID } from 'node:crypto';
import { registerAccount } from '../../dev/testing/accounts';
import { pickChoices } from '../../dev/testing/pickChoices';
import { realServer } from '../../dev/testing/integration/realServer';
import { buildItem, buildSession } from '../../dev/testing/progressBuilders';
import type { Question } from '../../src/domain/contentTypes';
import { MAX_QUESTION_COUNT } from '../../src/domain/limits';
import { toLocalDate } from '../../src/domain/localDate';
import type { Answer, Score } from '../../src/domain/progressTypes';
import type { Api, Schemas } from '../../src/services/api/Api';
import {
  toAnswerRequest,
  toSessionRequest,
} from '../../src/services/api/conversions';

const ANSWER_DURATION_MS = 72_000;

/** A test's questions by outcome. It is in progress if any is `unanswered`. */
interface TestHistory {
  correct?: Question[];
  incorrect?: Question[];
  unanswered?: Question[];
  takenAt?: Date;
}

function buildAnswer(
  question: Question,
  correct: boolean,
  answeredAt: Date,
): Answer {
  return {
    pickedChoiceIds: pickChoices(question, correct),
    correct,
    answeredAt: answeredAt.toISOString(),
    localDate: toLocalDate(answeredAt),
    durationMs: ANSWER_DURATION_MS,
  };
}

/** Arranges and reads an account's data through the API. */
export class TestAccount {
  private constructor(
    readonly credentials: Schemas['Credentials'],
    readonly api: Api,
  ) {}

  static async register(): Promise<TestAccount> {
    const { credentials, api } = await registerAccount(realServer);
    return new TestAccount(credentials, api);
  }

  static async logIn(
    credentials: Schemas['Credentials'],
  ): Promise<TestAccount> {
    const { accessToken } = await realServer.createApi().logIn(credentials);
    return new TestAccount(
      credentials,
      realServer.createApi(() => accessToken),
    );
  }

  async addTest({
    correct = [],
    incorrect = [],
    unanswered = [],
    takenAt = new Date(),
  }: TestHistory): Promise<void> {
    const answered = [...correct, ...incorrect];
    const questions = [...answered, ...unanswered];
    const isCompleted = unanswered.length === 0;
    const session = buildSession({
      id: randomUUID(),
      subjectIds: [...new Set(questions.map(question => question.subjectId))],
      status: isCompleted ? 'completed' : 'inProgress',
      startedAt: takenAt.toISOString(),
      completedAt: isCompleted ? takenAt.toISOString() : null,
      items: questions.map(question => buildItem(question)),
    });
    await this.api.putSession(session.id, toSessionRequest(session));
    await this.api.postAnswers(
      answered.map(question =>
        toAnswerRequest(
          session.id,
          question,
          buildAnswer(question, correct.includes(question), takenAt),
        ),
      ),
    );
  }

  /** Adds as many completed tests as `questions` needs. */
  async addCorrectAnswers(questions: Question[]): Promise<void> {
    for (let index = 0; index < questions.length; index += MAX_QUESTION_COUNT) {
      await this.addTest({
        correct: questions.slice(index, index + MAX_QUESTION_COUNT),
      });
    }
  }

  async addFavourites(questions: Question[]): Promise<void> {
    for (const question of questions) {
      await this.api.putFavourite(question.id, true);
    }
  }

  /** Returns the question ids of the test in progress, in order. */
  async fetchCurrentQuestionIds(): Promise<string[]> {
    const { sessions } = await this.api.getProgress(0);
    return sessions
      .filter(session => session.status === 'inProgress')
      .flatMap(session => session.items.map(item => item.questionId));
  }

  async fetchOverallScore(): Promise<Score> {
    const { subjectStats } = await this.api.getStats();
    return {
      answered: subjectStats.reduce((total, stat) => total + stat.answered, 0),
      correct: subjectStats.reduce((total, stat) => total + stat.correct, 0),
    };
  }
}
