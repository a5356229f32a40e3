import type { ContentRecords } from '../../src/domain/catalog';
import type { Question } from '../../src/domain/contentTypes';
import type { Answer, TestSession } from '../../src/domain/progressTypes';
import type { Api } from '../../src/services/api/Api';
import {
  toAnswerRequest,
  toSessionRequest,
} from '../../src/services/api/conversions';
import { FakeServer } from '../fake-api/FakeServer';
import { registerAccount } from './accounts';
import { buildQuestion, buildSubject } from './contentBuilders';
import { setUpAccount, signIn } from './deviceActions';
import { failCalls } from './interceptors';
import { buildItem, buildSession } from './progressBuilders';
import { renderApp } from './renderApp';
import {
  emitContentVersion,
  pressButton,
  pressControl,
  waitForDoubleTapLock,
} from './screenActions';
import { TestDevice } from './TestDevice';

export const SAVE_FAILED_MESSAGE = /^Couldn’t save that/;

const SUBJECTS = [
  buildSubject(),
  buildSubject({
    id: 'reading',
    name: 'Reading',
    section: 'verbal',
    sortOrder: 1,
  }),
];

type Fixture = Awaited<ReturnType<typeof setUpAccount<FakeServer>>>;

interface FixtureOptions extends Partial<ContentRecords> {
  sessions?: TestSession[];
  favourites?: Question[];
}

async function uploadSession(
  { api, server }: Fixture,
  session: TestSession,
): Promise<void> {
  await api.putSession(session.id, toSessionRequest(session));
  await api.postAnswers(
    session.items.flatMap(({ questionId, answer }) => {
      const question = server.content.findQuestion(questionId)!;
      return answer ? [toAnswerRequest(session.id, question, answer)] : [];
    }),
  );
}

/** Creates a server with the subjects Algebra and Reading, and a synced, signed-in device. */
export async function setUpFixture({
  sessions = [],
  favourites = [],
  ...records
}: FixtureOptions = {}): Promise<Fixture> {
  const fixture = await setUpAccount(
    new FakeServer({
      subjects: SUBJECTS,
      questions: [buildQuestion()],
      ...records,
    }),
  );
  for (const session of sessions) {
    await uploadSession(fixture, session);
  }
  for (const question of favourites) {
    await fixture.api.putFavourite(question.id, true);
  }
  await fixture.device.runSync();
  return fixture;
}

/** Creates a signed-in device on which the API method `methodName` has never succeeded. */
export async function setUpDeviceWithFailingRequest(
  methodName: keyof Api,
): Promise<TestDevice> {
  const server = new FakeServer();
  const { credentials } = await registerAccount(server);
  const device = new TestDevice(server);
  device.apiInterceptor = failCalls(methodName);
  await device.launch();
  await signIn(device, credentials);
  return device;
}

export async function openHome(options?: FixtureOptions): Promise<Fixture> {
  const fixture = await setUpFixture(options);
  await renderApp(fixture.device);
  return fixture;
}

/** Opens a test that has `questions` and their choices in the given order. */
export async function openTest(
  questions: Question[],
  records?: Partial<ContentRecords>,
): Promise<Fixture> {
  const items = questions.map(question => buildItem(question));
  const sessions = [buildSession({ items })];
  const fixture = await openHome({ questions, sessions, ...records });
  await pressButton('Resume test');
  return fixture;
}

export async function submitChoice(choiceName: string): Promise<void> {
  await pressControl('radio', choiceName);
  await pressButton('Submit');
}

/** Presses Next or See results. */
export async function pressNext(): Promise<void> {
  await waitForDoubleTapLock();
  await pressButton(/^(Next|See results)$/);
}

/** Publishes `records`, and notifies the running app. */
export function publishContent(
  { device, server }: Fixture,
  records: Partial<ContentRecords>,
): Promise<void> {
  return emitContentVersion(device, server.content.updateRecords(records));
}

export function failNextSave(device: TestDevice): void {
  device.storageInterceptor = failCalls('setMany', new Error('Disk full'), 1);
}

/** Builds a completed session that gives each of `questions` the same `answer`. */
export function buildAnsweredSession(
  questions: Question[],
  answer: Partial<Answer> = {},
): TestSession {
  return buildSession({
    items: questions.map(question => buildItem(question, answer)),
  });
}
