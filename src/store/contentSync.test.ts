import { FakeServer } from '../../dev/fake-api/FakeServer';
import { SEED_CONTENT } from '../../dev/fake-api/seedContent';
import { flushPromises } from '../../dev/testing/asyncHelpers';
import {
  buildContent,
  buildQuestions,
} from '../../dev/testing/contentBuilders';
import {
  answerNextQuestion,
  buildCredentials,
  launchDevice,
  setUpAccount,
} from '../../dev/testing/deviceActions';
import { deferResults, failCalls } from '../../dev/testing/interceptors';
import { syncContent } from './contentSync';

const DAY_MS = 86_400_000;
const [question] = SEED_CONTENT.questions;
const editedQuestion = { ...question, stem: 'An edited stem', version: 2 };

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, device } = await setUpAccount());
});

function syncOnDemand() {
  return syncContent(device.stores, { notifyOnFailure: true });
}

function publishEdit() {
  return server.content.updateRecords({ questions: [editedQuestion] });
}

function getCachedQuestion() {
  return device.content.catalog.questionsById.get(question.id);
}

async function launchOffline() {
  device.setOffline(true);
  await device.launch();
}

describe('an edit arrives', () => {
  it.each([
    ['at launch', () => device.startProcess()],
    ['on demand', syncOnDemand],
    ['on foreground', () => device.dependencies.foregroundMonitor.emit(true)],
    ['on reconnect', () => device.dependencies.networkMonitor.emit(true)],
    [
      'on a WebSocket message',
      contentVersion => device.dependencies.contentUpdates.emit(contentVersion),
    ],
  ])('%s, after the network monitor said offline', async (_, triggerSync) => {
    device.dependencies.networkMonitor.emit(false);

    await triggerSync(publishEdit());
    await device.waitUntilIdle();

    expect(getCachedQuestion()).toEqual(editedQuestion);
  });

  it('when the clock of the phone is a day ahead', async () => {
    jest.setSystemTime(Date.parse(device.content.publishedAt) + DAY_MS);
    await syncOnDemand();
    publishEdit();

    await syncOnDemand();

    expect(getCachedQuestion()).toEqual(editedQuestion);
  });

  it('when it is announced during an older request', async () => {
    const { interceptor, release } = deferResults('getContent');
    device.apiInterceptor = interceptor;
    const olderSync = syncOnDemand();
    await flushPromises();

    device.dependencies.contentUpdates.emit(publishEdit());
    release();
    await olderSync;
    await device.waitUntilIdle();

    expect(getCachedQuestion()).toEqual(editedQuestion);
  });
});

it('requests only what changed since the cached publish', async () => {
  const { publishedAt } = device.content;

  await device.launch();

  expect(device.listRequests('getContent')).toEqual([[publishedAt]]);
});

it('keeps the same catalog object when nothing changed', async () => {
  const { catalog } = device.content;

  await syncOnDemand();

  expect(device.content.catalog).toBe(catalog);
});

it('ignores a WebSocket message with the cached version', async () => {
  device.dependencies.contentUpdates.emit(device.content.contentVersion);
  await device.waitUntilIdle();

  expect(device.requests).toEqual([]);
});

it('does not listen for updates in the background', async () => {
  device.dependencies.foregroundMonitor.emit(false);

  device.dependencies.contentUpdates.emit(publishEdit());
  await device.waitUntilIdle();

  expect(device.requests).toEqual([]);
});

it.each([
  ['questions', { retired: true }, 'activeQuestions', 'questionsById'],
  ['tips', { retired: true }, 'activeTips', 'tipsById'],
  ['subjects', { active: false }, 'activeSubjects', 'subjectsById'],
])(
  'keeps %s with %j for look-up only',
  async (contentType, changes, listName, indexName) => {
    const [record, ...otherRecords] = SEED_CONTENT[contentType];
    server.content.updateRecords({
      [contentType]: [{ ...record, ...changes }],
    });

    await syncOnDemand();
    await launchOffline();

    expect(device.content.catalog[listName]).toEqual(otherRecords);
    expect(device.content.catalog[indexName].has(record.id)).toBe(true);
  },
);

it('keeps a finished and an open test usable when their question is edited and retired', async () => {
  const finishedSession = await device.progress.startSingleQuestionTest(
    question.id,
  );
  await answerNextQuestion(device, finishedSession.id, false);
  const openSession = await device.progress.startSingleQuestionTest(
    question.id,
  );
  server.content.updateRecords({
    questions: [{ ...editedQuestion, retired: true }],
  });

  await device.launch();
  await answerNextQuestion(device, openSession.id, true);

  const grades = [finishedSession, openSession].map(
    ({ id }) => device.progress.sessions.get(id).items[0].answer.correct,
  );
  expect(grades).toEqual([false, true]);
});

describe('a failure', () => {
  it.each([
    ['apiInterceptor', 'getContent'],
    ['storageInterceptor', 'setMany'],
  ])(
    'in %s of %s raises a notice and leaves the cache whole',
    async (interceptorName, methodName) => {
      const contentBefore = device.content;
      publishEdit();
      device[interceptorName] = failCalls(methodName);

      await expect(syncOnDemand()).rejects.toThrow();

      expect(device.notices).toEqual(['contentSyncFailed']);
      expect(device.content).toBe(contentBefore);
      expect(device.storageWrites).toEqual([]);
    },
  );

  it('raises a notice at launch', async () => {
    await launchOffline();

    expect(device.notices).toEqual(['contentSyncFailed']);
  });

  it('is silent on foreground', async () => {
    device.setOffline(true);

    device.dependencies.foregroundMonitor.emit(true);
    await device.waitUntilIdle();

    expect(device.notices).toEqual([]);
  });

  it('of the first download is retried on sign-in', async () => {
    server.isOffline = true;
    device = await launchDevice(server);
    expect(device.content.hasContent).toBe(false);
    server.isOffline = false;

    await device.auth.register(buildCredentials());
    await device.waitUntilIdle();

    expect(device.content.hasContent).toBe(true);
  });
});

describe('a bank of 5,000 questions', () => {
  const questions = buildQuestions(5000, { rationale: '√'.repeat(600) });

  beforeEach(async () => {
    server = new FakeServer(buildContent({ questions }));
    device = await launchDevice(server);
  });

  it('loads offline from storage that refuses values over 2 MB', async () => {
    await launchOffline();

    expect(device.content.catalog.activeQuestions).toHaveLength(5000);
  });

  it('is stored in values of at most 500 KB', () => {
    const byteCounts = [
      ...device.dependencies.keyValueStorage.values.values(),
    ].map(value => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(500_000);
  });

  it('leaves no stale chunk after it shrinks', async () => {
    server.content.updateRecords({
      questions: questions.map(record => ({ ...record, rationale: 'Short.' })),
    });

    await syncOnDemand();
    await launchOffline();

    expect(device.content.catalog.activeQuestions).toHaveLength(5000);
  });
});
