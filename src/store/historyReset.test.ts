import {
  answerNextQuestion,
  answerQuestions,
  countServerAnswers,
  flagQuestions,
  launchSignedInDevice,
  setUpAccount,
  startTest,
} from '../../dev/testing/deviceActions';
import { flushPromises } from '../../dev/testing/asyncHelpers';

let server;
let device;
let credentials;
let api;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, device, credentials, api } = await setUpAccount());
  await answerQuestions(device, 5);
  await flagQuestions(device, 2);
  await device.waitUntilIdle();
});

function countRecords({ answeredCount, favourites }) {
  return { answeredCount, favouriteCount: favourites.favouriteIds.size };
}

describe.each([
  [true, 2],
  [false, 0],
])('with keepFavourites: %s', (keepFavourites, favouriteCount) => {
  it('takes effect at once while offline', async () => {
    device.setOffline(true);

    await device.progress.resetHistory({ keepFavourites });

    expect(countRecords(device)).toEqual({ answeredCount: 0, favouriteCount });
  });

  it('reaches another device', async () => {
    const otherDevice = await launchSignedInDevice(server, credentials);

    await device.progress.resetHistory({ keepFavourites });
    await device.waitUntilIdle();
    await otherDevice.runSync();

    expect(countRecords(otherDevice)).toEqual({
      answeredCount: 0,
      favouriteCount,
    });
  });
});

it('keeps what another device added before an offline reset arrived', async () => {
  device.setOffline(true);
  await device.progress.resetHistory({ keepFavourites: true });
  const otherDevice = await launchSignedInDevice(server, credentials);
  await answerQuestions(otherDevice, 3);
  await otherDevice.waitUntilIdle();

  await device.reconnect();

  expect([device.answeredCount, await countServerAnswers(api)]).toEqual([3, 3]);
});

it('does not erase newer answers when its request is repeated', async () => {
  await device.progress.resetHistory({ keepFavourites: true });
  await answerQuestions(device, 3);
  await device.waitUntilIdle();

  await api.deleteHistory(...device.listRequests('deleteHistory')[0]);

  expect(await countServerAnswers(api)).toBe(3);
});

it('removes a test that another device is still answering', async () => {
  const session = await startTest(device, 3);
  await device.waitUntilIdle();
  const otherDevice = await launchSignedInDevice(server, credentials);
  await otherDevice.progress.resetHistory({ keepFavourites: true });
  await otherDevice.waitUntilIdle();

  await answerNextQuestion(device, session.id);
  await device.waitUntilIdle();

  expect(device.progress.sessions.size).toBe(0);
});

it.each([1, 2, 3])(
  'is complete after a crash at storage write %d',
  async writeCount => {
    device.crashAfterWrites(writeCount);
    device.progress.resetHistory({ keepFavourites: false });
    await flushPromises();
    expect(device.isRunning).toBe(false);

    await device.launch();

    expect(countRecords(device)).toEqual({
      answeredCount: 0,
      favouriteCount: 0,
    });
    expect(await countServerAnswers(api)).toBe(0);
  },
);
