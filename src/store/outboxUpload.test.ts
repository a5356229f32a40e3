import { FakeServer } from '../../dev/fake-api/FakeServer';
import { advanceTime, flushPromises } from '../../dev/testing/asyncHelpers';
import {
  answerNextQuestion,
  answerQuestions,
  countServerAnswers,
  flagQuestions,
  setUpAccount,
  startTest,
} from '../../dev/testing/deviceActions';
import { deferResults, failCalls } from '../../dev/testing/interceptors';
import { ApiError, ApiUnreachableError } from '../services/api/apiErrors';
import { MAX_RETRY_DELAY_MS } from '../services/sync/backoff';

let server;
let device;
let api;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, device, api } = await setUpAccount(new FakeServer()));
});

async function queueAnswers(answerCount) {
  server.isOffline = true;
  await answerQuestions(device, answerCount);
  await device.waitUntilIdle();
  server.isOffline = false;
  device.requests = [];
}

describe('a run starts', () => {
  it('after a write, even when the network monitor says offline', async () => {
    device.dependencies.networkMonitor.emit(false);

    await answerQuestions(device, 2);
    await device.waitUntilIdle();

    expect(await countServerAnswers(api)).toBe(2);
  });

  it.each([
    ['at launch', () => device.startProcess()],
    ['on foreground', () => device.dependencies.foregroundMonitor.emit(true)],
    ['on reconnect', () => device.dependencies.networkMonitor.emit(true)],
    ['after the retry delay', () => advanceTime(MAX_RETRY_DELAY_MS)],
  ])('%s', async (_, triggerRun) => {
    device.dependencies.networkMonitor.emit(false);
    await queueAnswers(2);

    await triggerRun();
    await device.waitUntilIdle();

    expect(await countServerAnswers(api)).toBe(2);
    expect(device.sync).toMatchObject({
      status: 'idle',
      pendingWriteCount: 0,
      pendingAnswerCount: 0,
    });
  });

  it('only after the current run ends', async () => {
    device.apiInterceptor = deferResults('putFavourite').interceptor;

    await flagQuestions(device, 3);
    device.sync.requestSync();
    await flushPromises();

    expect(device.requests).toHaveLength(1);
  });
});

it('sends the outbox in order with consecutive answers in one batch, then pulls', async () => {
  await queueAnswers(5);

  await device.runSync();

  expect(device.requests.map(request => request.methodName)).toEqual([
    'putSession',
    'postAnswers',
    'putSession',
    'getProgress',
  ]);
});

it('orders stored entries by number, not by key text', async () => {
  device.setOffline(true);
  const questionIds = await flagQuestions(device, 12);
  await device.launch();

  await device.reconnect();

  expect(
    device.listRequests('putFavourite').map(([questionId]) => questionId),
  ).toEqual(questionIds);
});

it('keeps an answer that is queued while an earlier one is in flight', async () => {
  const session = await startTest(device, 3);
  const { interceptor, release } = deferResults('postAnswers');
  device.apiInterceptor = interceptor;
  await answerNextQuestion(device, session.id);
  await flushPromises();

  await answerNextQuestion(device, session.id);
  release();
  await device.waitUntilIdle();

  expect(await countServerAnswers(api)).toBe(2);
});

it.each([
  [
    'no response, or one that is not from the API',
    new ApiUnreachableError('no response'),
  ],
  ['401 despite a successful refresh', new ApiError(401, 'invalidToken')],
  ['408', new ApiError(408, 'invalidRequest')],
  ['429', new ApiError(429, 'rateLimited')],
  ['500', new ApiError(500, 'internalError')],
  ['503', new ApiError(503, 'serviceUnavailable')],
])('keeps the outbox after %s', async (_, error) => {
  await queueAnswers(3);
  device.apiInterceptor = failCalls('postAnswers', error);

  await device.runSync();

  expect(device.sync).toMatchObject({
    status: 'failed',
    pendingAnswerCount: 3,
  });
});

it('retries less and less often while the API keeps failing', async () => {
  device.apiInterceptor = failCalls(
    'putFavourite',
    new ApiError(503, 'serviceUnavailable'),
  );
  await flagQuestions(device, 1);

  await advanceTime(60_000);
  const firstMinuteCount = device.requests.splice(0).length;
  await advanceTime(60_000);
  const secondMinuteCount = device.requests.length;

  expect(secondMinuteCount).toBeGreaterThan(0);
  expect(secondMinuteCount).toBeLessThan(firstMinuteCount / 2);
});

it('counts 10 answers once when the server stores them and replies after 16 s', async () => {
  await queueAnswers(10);
  device.apiInterceptor = (methodName, proceed) => {
    const isFirstUpload =
      methodName === 'postAnswers' &&
      device.listRequests(methodName).length === 1;
    server.delayMs = isFirstUpload ? 16_000 : 0;
    return proceed();
  };

  await advanceTime(3 * MAX_RETRY_DELAY_MS);

  expect(device.listRequests('postAnswers')).toHaveLength(2);
  expect([device.answeredCount, await countServerAnswers(api)]).toEqual([
    10, 10,
  ]);
});

it('refreshes an expired access token and continues', async () => {
  await queueAnswers(3);
  server.accounts.accessTokens.clear();

  await device.runSync();

  expect(device.listRequests('refreshAccessToken')).toHaveLength(1);
  expect(device.sync).toMatchObject({ status: 'idle', pendingWriteCount: 0 });
});

it('drops a refused write, logs its payload and sends the next', async () => {
  device.apiInterceptor = failCalls(
    'putFavourite',
    new ApiError(422, 'invalidRequest'),
    1,
  );

  const [refusedId, acceptedId] = await flagQuestions(device, 2);
  await device.waitUntilIdle();

  expect((await api.getProgress(0)).favourites).toMatchObject([
    { questionId: acceptedId },
  ]);
  expect(device.dependencies.logger.warnings).toMatchObject([
    {
      details: {
        write: { type: 'favourite', questionId: refusedId, favourite: true },
      },
    },
  ]);
});

it('drops only the bad answer of a batch that is refused whole', async () => {
  await queueAnswers(3);
  const [{ items }] = device.progress.sessions.values();
  device.apiInterceptor = (methodName, proceed, [answers]) =>
    methodName === 'postAnswers' &&
    answers.some(answer => answer.questionId === items[1].questionId)
      ? Promise.reject(new ApiError(422, 'invalidRequest'))
      : proceed();

  await device.runSync();

  expect(await countServerAnswers(api)).toBe(2);
});

it('logs an answer whose outcome is rejected', async () => {
  await queueAnswers(1);
  // The server rejects an answer whose session it has not stored.
  device.apiInterceptor = (methodName, proceed) =>
    methodName === 'putSession' ? Promise.resolve() : proceed();

  await device.runSync();

  expect(device.dependencies.logger.warnings).toMatchObject([
    { details: { write: { type: 'answer' } } },
  ]);
});

it('queues a report like any other write', async () => {
  const [question] = device.content.catalog.activeQuestions;
  device.setOffline(true);
  await device.userStores.reportsStore
    .getState()
    .reportQuestion(question.id, { reason: 'typo', comment: ' teh ' });

  await device.launch();
  await device.reconnect();

  expect(device.listRequests('putReport')).toEqual([
    [question.id, { reason: 'typo', comment: 'teh' }],
  ]);
});
