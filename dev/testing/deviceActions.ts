import { MAX_QUESTION_COUNT } from '../../src/domain/limits';
import type { TestSession } from '../../src/domain/progressTypes';
import { getCurrentIndex } from '../../src/domain/testSession';
import type { Api, Schemas } from '../../src/services/api/Api';
import type { AnswerSubmission } from '../../src/store/progressStore';
import { FakeServer } from '../fake-api/FakeServer';
import { buildCredentials, registerAccount } from './accounts';
import { pickChoices } from './pickChoices';
import { TestDevice, type TestServer } from './TestDevice';

export { buildCredentials, pickChoices, registerAccount };

type Credentials = Schemas['Credentials'];

export async function launchDevice(server: TestServer): Promise<TestDevice> {
  const device = new TestDevice(server);
  await device.launch();
  return device;
}

export async function signIn(
  device: TestDevice,
  credentials: Credentials,
): Promise<void> {
  await device.auth.signIn(credentials);
  await device.waitUntilIdle();
}

export async function launchSignedInDevice(
  server: TestServer,
  credentials: Credentials,
): Promise<TestDevice> {
  const device = await launchDevice(server);
  await signIn(device, credentials);
  return device;
}

/** Creates an account and a synced device that is signed in to it, with no recorded calls. */
export async function setUpAccount<Server extends TestServer = FakeServer>(
  server: Server = new FakeServer() as TestServer as Server,
) {
  const { credentials, tokens, api } = await registerAccount(server);
  const device = await launchSignedInDevice(server, credentials);
  device.requests = [];
  device.storageWrites = [];
  return { server, device, credentials, api, userId: tokens.userId };
}

export function startTest(
  device: TestDevice,
  questionCount: number,
): Promise<TestSession> {
  const subjectIds = device.content.catalog.activeSubjects.map(
    subject => subject.id,
  );
  return device.progress.startTest(
    { subjectIds, mode: 'seenLeast' },
    questionCount,
  );
}

/** Builds the answer to the session's first unanswered item. */
export function buildSubmission(
  device: TestDevice,
  sessionId: string,
  correct = true,
): AnswerSubmission {
  const session = device.progress.sessions.get(sessionId)!;
  const position = getCurrentIndex(session);
  const question = device.content.catalog.questionsById.get(
    session.items[position]!.questionId,
  )!;
  return {
    sessionId,
    position,
    pickedChoiceIds: pickChoices(question, correct),
    durationMs: 30_000,
  };
}

export function answerNextQuestion(
  device: TestDevice,
  sessionId: string,
  correct = true,
): Promise<void> {
  return device.progress.submitAnswer(
    buildSubmission(device, sessionId, correct),
  );
}

/** Completes as many tests as `answerCount` needs. Every third answer of a test is incorrect. */
export async function answerQuestions(
  device: TestDevice,
  answerCount: number,
): Promise<void> {
  let remainingCount = answerCount;
  while (remainingCount > 0) {
    const session = await startTest(
      device,
      Math.min(remainingCount, MAX_QUESTION_COUNT),
    );
    for (const { position } of session.items) {
      await answerNextQuestion(device, session.id, position % 3 !== 2);
    }
    remainingCount -= session.items.length;
  }
}

/** Flags the first `count` questions of the catalog, and returns their ids. */
export async function flagQuestions(
  device: TestDevice,
  count: number,
): Promise<string[]> {
  const questionIds = device.content.catalog.activeQuestions
    .slice(0, count)
    .map(question => question.id);
  for (const questionId of questionIds) {
    await device.favourites.setFavourite(questionId, true);
  }
  return questionIds;
}

export async function countServerAnswers(api: Api): Promise<number> {
  const { subjectStats } = await api.getStats();
  return subjectStats.reduce((total, stat) => total + stat.answered, 0);
}
