import { FakeServer } from '../../dev/fake-api/FakeServer';
import { advanceTime } from '../../dev/testing/asyncHelpers';
import {
  answerQuestions,
  countServerAnswers,
  launchDevice,
  setUpAccount,
} from '../../dev/testing/deviceActions';
import { failCalls } from '../../dev/testing/interceptors';
import {
  FORMAT_VERSION,
  UnsupportedFormatError,
} from '../services/storage/LocalDatabase';

beforeEach(() => {
  jest.useFakeTimers();
});

it('loads the stats without waiting for the network', async () => {
  const { device } = await setUpAccount();
  await answerQuestions(device, 3);
  device.apiInterceptor = () => new Promise(() => {});

  await device.startProcess();

  expect(device.answeredCount).toBe(3);
});

it('keeps queued answers when a network event fires during slow storage reads', async () => {
  const { device, api } = await setUpAccount();
  device.setOffline(true);
  await answerQuestions(device, 5);
  device.storageInterceptor = (_, proceed) =>
    new Promise(resolve => setTimeout(resolve, 2000)).then(proceed);

  const startPromise = device.startProcess();
  device.setOffline(false);
  await advanceTime(120_000);
  await startPromise;

  expect(device.answeredCount).toBe(5);
  expect(await countServerAnswers(api)).toBe(5);
});

it.each(['getMany', 'getAllKeys', 'getItem'])(
  'can be started again after %s fails',
  async methodName => {
    const { device } = await setUpAccount();
    await answerQuestions(device, 3);
    device.storageInterceptor = failCalls(
      methodName,
      new Error('I/O error'),
      1,
    );
    await expect(device.startProcess()).rejects.toThrow('I/O error');

    await device.stores.start();

    expect(device.answeredCount).toBe(3);
  },
);

it('neither writes nor syncs when the stored format is newer', async () => {
  const { device } = await setUpAccount();
  device.dependencies.keyValueStorage.values.set(
    'formatVersion',
    String(FORMAT_VERSION + 1),
  );

  await expect(device.startProcess()).rejects.toBeInstanceOf(
    UnsupportedFormatError,
  );
  device.dependencies.foregroundMonitor.emit(true);
  await advanceTime(60_000);

  expect([...device.storageWrites, ...device.requests]).toEqual([]);
});

it('leaves no timer after it is disposed', async () => {
  const { device } = await setUpAccount();
  device.setOffline(true);
  await answerQuestions(device, 1);
  await advanceTime(1);

  device.stores.dispose();

  expect(jest.getTimerCount()).toBe(0);
});

it('reports the network state', async () => {
  const device = await launchDevice(new FakeServer());

  device.setOffline(true);

  expect(device.stores.networkStore.getState().isOnline).toBe(false);
});

it('keeps concurrent changes to the device settings across a restart', async () => {
  const device = await launchDevice(new FakeServer());
  const { updateSettings } = device.stores.deviceSettingsStore.getState();

  await Promise.all([
    updateSettings({ appearance: 'dark' }),
    updateSettings({ isTimerHidden: true }),
  ]);
  await device.launch();

  expect(device.stores.deviceSettingsStore.getState()).toMatchObject({
    appearance: 'dark',
    isTimerHidden: true,
    hasSeenStrikeOutHint: false,
  });
});
