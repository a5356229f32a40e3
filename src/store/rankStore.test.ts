import { flushPromises } from '../../dev/testing/asyncHelpers';
import { answerQuestions, setUpAccount } from '../../dev/testing/deviceActions';
import { deferResults } from '../../dev/testing/interceptors';
import { ApiUnreachableError } from '../services/api/apiErrors';

let server;
let device;
let api;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, device, api } = await setUpAccount());
  server.isOffline = true;
  await answerQuestions(device, 50);
  await device.waitUntilIdle();
  server.isOffline = false;
});

it('sends the outbox before it fetches the rank', async () => {
  await device.rank.refreshRank();

  expect(device.rank.rank).toMatchObject({ percentile: 100, peerCount: 1 });
});

it('keeps the cached rank through an offline restart', async () => {
  const rank = await device.rank.refreshRank();
  device.setOffline(true);
  await device.launch();

  await expect(device.rank.refreshRank()).rejects.toBeInstanceOf(
    ApiUnreachableError,
  );

  expect(device.rank.rank).toEqual(rank);
});

it('clears the rank on a reset', async () => {
  await device.rank.refreshRank();

  await device.progress.resetHistory({ keepFavourites: true });

  expect(device.rank.rank).toBeNull();
});

it('clears the rank on a reset from another device', async () => {
  await device.rank.refreshRank();
  await api.deleteHistory(true, {
    sessionIds: [...device.progress.sessions.keys()],
    favouriteQuestionIds: [],
  });

  await device.runSync();

  expect(device.rank.rank).toBeNull();
});

it('discards a rank that arrives after a reset', async () => {
  const { interceptor, release } = deferResults('getRank');
  device.apiInterceptor = interceptor;
  const rankPromise = device.rank.refreshRank();
  await flushPromises();

  await device.progress.resetHistory({ keepFavourites: true });
  release();
  await rankPromise;

  expect(device.rank.rank).toBeNull();
});
