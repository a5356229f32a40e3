import {
  fetchExpectedStats,
  getDeviceStats,
} from '../../dev/testing/comparableStats';
import {
  answerQuestions,
  countServerAnswers,
  flagQuestions,
  launchSignedInDevice,
  setUpAccount,
} from '../../dev/testing/deviceActions';
import { realServer } from '../../dev/testing/integration/realServer';

afterEach(() => jest.restoreAllMocks());

it('matches the server stats after a test taken offline', async () => {
  const { device, api } = await setUpAccount(realServer);
  device.setOffline(true);
  await answerQuestions(device, 10);
  const offlineStats = getDeviceStats(device);

  await device.reconnect();

  expect(await countServerAnswers(api)).toBe(10);
  expect(offlineStats).toEqual(await fetchExpectedStats(api));
});

it('has no percentile at 49 answers, and has one at 50', async () => {
  const { device } = await setUpAccount(realServer);

  await answerQuestions(device, 49);
  const rankAt49 = await device.rank.refreshRank();
  await answerQuestions(device, 1);
  const rankAt50 = await device.rank.refreshRank();

  expect(rankAt49.percentile).toBeNull();
  expect(rankAt50.percentile).toEqual(expect.any(Number));
});

it('zeroes the stats and keeps the favourites on a reset', async () => {
  const { device, api } = await setUpAccount(realServer);
  await answerQuestions(device, 5);
  const favouriteIds = await flagQuestions(device, 2);

  await device.progress.resetHistory({ keepFavourites: true });
  await device.waitUntilIdle();

  const expectedStats = {
    subjectStats: new Map(),
    questionStats: new Map(),
    favouriteIds: new Set(favouriteIds),
  };
  expect(getDeviceStats(device)).toEqual(expectedStats);
  expect(await fetchExpectedStats(api)).toEqual(expectedStats);
});

it('restores a history of several pages on a new device', async () => {
  const { device, credentials } = await setUpAccount(realServer);
  for (let sessionCount = 0; sessionCount < 105; sessionCount += 1) {
    await answerQuestions(device, 1);
  }
  await flagQuestions(device, 3);
  await device.waitUntilIdle();

  const newDevice = await launchSignedInDevice(realServer, credentials);

  expect(newDevice.listRequests('getProgress').length).toBeGreaterThan(1);
  expect(new Map(newDevice.progress.sessions)).toEqual(
    new Map(device.progress.sessions),
  );
  expect(getDeviceStats(newDevice)).toEqual(getDeviceStats(device));
});

it('does not recompute the stats when it pulls its own answers', async () => {
  const { device } = await setUpAccount(realServer);
  device.setOffline(true);
  await answerQuestions(device, 6);
  const offlineStats = device.progress.stats;

  await device.reconnect();

  expect(device.sync).toMatchObject({ status: 'idle', pendingWriteCount: 0 });
  expect(device.progress.stats).toBe(offlineStats);
});

it.each(['1969-06-01', '2300-01-01'])(
  'uploads the answers of a phone whose clock reads %s',
  async date => {
    const { device, api } = await setUpAccount(realServer);
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(date));

    await answerQuestions(device, 3);
    await device.waitUntilIdle();

    expect(await countServerAnswers(api)).toBe(3);
  },
);

it('uploads a report whose comment is too long and has a NUL and half an emoji', async () => {
  const { device } = await setUpAccount(realServer);
  const [question] = device.content.catalog.activeQuestions;
  const comment = `\0\ud83d${'x'.repeat(2000)}`;

  await device.userStores.reportsStore
    .getState()
    .reportQuestion(question.id, { reason: 'other', comment });
  await device.waitUntilIdle();

  expect(device.sync.pendingWriteCount).toBe(0);
  expect(device.dependencies.logger.warnings).toEqual([]);
});

it('frees the address of an account that was deleted offline', async () => {
  const { device, credentials, userId } = await setUpAccount(realServer);
  device.setOffline(true);
  await device.auth.deleteAccount();
  device.setOffline(false);

  await device.auth.register(credentials);

  expect(device.auth.account.userId).not.toBe(userId);
});
