import { flushPromises } from '../../dev/testing/asyncHelpers';
import {
  fetchExpectedStats,
  getDeviceStats,
} from '../../dev/testing/comparableStats';
import { buildQuestion } from '../../dev/testing/contentBuilders';
import {
  answerNextQuestion,
  answerQuestions,
  flagQuestions,
  launchSignedInDevice,
  setUpAccount,
  signIn,
  startTest,
} from '../../dev/testing/deviceActions';
import { deferResults, failCalls } from '../../dev/testing/interceptors';

let server;
let device;
let credentials;
let api;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, device, credentials, api } = await setUpAccount());
});

describe('after a reinstall', () => {
  beforeEach(async () => {
    await answerQuestions(device, 60);
    await flagQuestions(device, 3);
    await device.preferences.savePreferences({
      examDate: '2027-05-01',
      dailyGoal: 35,
    });
    await device.waitUntilIdle();
    device.dependencies.keyValueStorage.values.clear();
  });

  it('restores answers, favourites and preferences on sign-in', async () => {
    device.dependencies.tokenStorage.values.clear();
    await device.launch();

    await signIn(device, credentials);

    expect([device.answeredCount, device.favourites.favouriteIds.size]).toEqual(
      [60, 3],
    );
    expect(device.preferences.preferences).toEqual({
      examDate: '2027-05-01',
      dailyGoal: 35,
    });
  });

  it('with a token left in the keychain, is not restored until it has every answer', async () => {
    device.setOffline(true);
    await device.launch();
    const countsWhileRestored = new Set();
    device.userStores.syncStore.subscribe(
      ({ isRestored }) =>
        isRestored && countsWhileRestored.add(device.answeredCount),
    );

    await device.reconnect();

    expect(countsWhileRestored).toEqual(new Set([60]));
  });
});

describe('with two devices', () => {
  let otherDevice;

  beforeEach(async () => {
    otherDevice = await launchSignedInDevice(server, credentials);
  });

  it('reaches the same stats after both answer offline', async () => {
    device.setOffline(true);
    await answerQuestions(device, 7);
    await answerQuestions(otherDevice, 8);
    await otherDevice.waitUntilIdle();

    await device.reconnect();
    await otherDevice.runSync();

    const expectedStats = await fetchExpectedStats(api);
    expect(device.answeredCount).toBe(15);
    expect([device, otherDevice].map(getDeviceStats)).toEqual([
      expectedStats,
      expectedStats,
    ]);
  });

  it('replaces a local answer with the one that reached the server first', async () => {
    const session = await startTest(device, 2);
    await device.waitUntilIdle();
    await otherDevice.runSync();
    device.setOffline(true);
    await answerNextQuestion(device, session.id, true);
    await answerNextQuestion(otherDevice, session.id, false);
    await otherDevice.waitUntilIdle();

    await device.reconnect();

    expect(device.progress.stats.overall).toEqual({ answered: 1, correct: 0 });
  });

  it('removes a favourite that the other device unflagged', async () => {
    const [unflaggedId, flaggedId] = await flagQuestions(device, 2);
    await device.waitUntilIdle();
    await otherDevice.favourites.setFavourite(unflaggedId, false);
    await otherDevice.waitUntilIdle();

    await device.runSync();

    expect(device.favourites.favouriteIds).toEqual(new Set([flaggedId]));
  });

  describe('of which the other has answered a newer question', () => {
    beforeEach(async () => {
      const question = buildQuestion({ subjectId: 'algebra' });
      server.content.updateRecords({ questions: [question] });
      await otherDevice.launch();
      const session = await otherDevice.progress.startSingleQuestionTest(
        question.id,
      );
      await answerNextQuestion(otherDevice, session.id);
      await otherDevice.waitUntilIdle();
    });

    it('downloads the question, so that its answer counts for its subject', async () => {
      await device.runSync();

      expect(device.progress.stats.subjectStats.get('algebra')).toMatchObject({
        answered: 1,
      });
    });

    it('does not store the session while the download lacks its question', async () => {
      jest
        .spyOn(server.content, 'getChanges')
        .mockReturnValue({ ...server.content.getChanges(null), questions: [] });

      await device.runSync();

      expect(device.progress.sessions.size).toBe(0);
    });

    it('does not store the session while the download fails', async () => {
      device.apiInterceptor = failCalls('getContent');

      await device.runSync();

      expect(device.progress.sessions.size).toBe(0);
      expect(device.sync.status).toBe('failed');
    });
  });
});

it('discards a page that was read before a queued answer', async () => {
  const { interceptor, release } = deferResults('getProgress');
  device.apiInterceptor = interceptor;
  const session = await startTest(device, 3);
  await flushPromises();
  await answerNextQuestion(device, session.id);
  device.setOffline(true);

  release();
  await device.waitUntilIdle();

  expect(device.answeredCount).toBe(1);
});

it('continues from the stored revision after a restart', async () => {
  await flagQuestions(device, 3);
  await device.waitUntilIdle();
  device.requests = [];

  await device.launch();

  expect(device.listRequests('getProgress')).toEqual([[3]]);
});

it('writes nothing when nothing has changed', async () => {
  await device.runSync();

  expect(device.storageWrites).toEqual([]);
});
