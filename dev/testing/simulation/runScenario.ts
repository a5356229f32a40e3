import { toTestSession } from '../../../src/services/api/conversions';
import { MAX_RETRY_DELAY_MS } from '../../../src/services/sync/backoff';
import { advanceTime } from '../asyncHelpers';
import { fetchExpectedStats, getDeviceStats } from '../comparableStats';
import { seedGlobalRandomness } from '../seededRandom';
import type { Action, Scenario } from './scenario';
import type { SimulatedDevice } from './SimulatedDevice';
import { ACCOUNTS, Simulation } from './Simulation';

function getAccount(email: string) {
  return ACCOUNTS.find(account => account.credentials.email === email)!;
}

/** Copies what a signed-in device shows. */
function takeSnapshot(device: SimulatedDevice) {
  return {
    account: getAccount(device.auth.account!.email),
    sessions: [...device.progress.sessions.values()],
    answeredCount: device.answeredCount,
    stats: getDeviceStats(device),
    queuedAnswers: device.listQueuedAnswers(),
    pendingWriteCount: device.sync.pendingWriteCount,
  };
}

type DeviceSnapshot = ReturnType<typeof takeSnapshot>;

function takeSnapshots({ devices }: Simulation): DeviceSnapshot[] {
  return devices
    .filter(device => device.isRunning && device.auth.account)
    .map(takeSnapshot);
}

async function runOnEachDevice(
  simulation: Simulation,
  action: Action,
): Promise<void> {
  simulation.devices.forEach(device => simulation.startAction(device, action));
  await advanceTime(MAX_RETRY_DELAY_MS);
}

/** Has each device pull, then pairs what it shows with the server's rows of its account. */
async function takeCheckpoints(simulation: Simulation) {
  const { server } = simulation;
  await runOnEachDevice(simulation, { type: 'enterForeground' });
  return Promise.all(
    takeSnapshots(simulation).map(async snapshot => {
      const { accessToken, email } = server.accounts.logIn(
        snapshot.account.credentials,
      );
      return {
        snapshot,
        serverSessions: [
          ...server.accounts.findUser(email)!.progress.sessions.values(),
        ].map(toTestSession),
        serverStats: await fetchExpectedStats(
          server.createApi(() => accessToken),
        ),
      };
    }),
  );
}

/** Ends all faults, and waits for the retries and the late requests. */
async function recoverDevices(simulation: Simulation): Promise<void> {
  await advanceTime(MAX_RETRY_DELAY_MS);
  simulation.devices.forEach(device => device.clearFaults());
  await runOnEachDevice(simulation, { type: 'enterForeground' });
}

async function runSteps(simulation: Simulation, { steps }: Scenario) {
  const snapshots: DeviceSnapshot[] = [];
  await runOnEachDevice(simulation, { type: 'switchAccount', accountIndex: 0 });
  for (const { deviceIndex, action, elapsedMs } of steps) {
    simulation.startAction(simulation.devices[deviceIndex], action);
    await advanceTime(elapsedMs);
    snapshots.push(...takeSnapshots(simulation));
  }

  await recoverDevices(simulation);
  const recoveryCheckpoints = await takeCheckpoints(simulation);
  // Signing in sends the writes that a device has kept for a signed-out account.
  const finalCheckpoints = [];
  for (const accountIndex of [0, 1] as const) {
    await runOnEachDevice(simulation, { type: 'switchAccount', accountIndex });
    finalCheckpoints.push(...(await takeCheckpoints(simulation)));
  }

  expect(simulation.unexpectedErrors).toEqual([]);
  expect(finalCheckpoints).toHaveLength(
    ACCOUNTS.length * simulation.devices.length,
  );
  const checkpoints = [...recoveryCheckpoints, ...finalCheckpoints];
  return {
    model: simulation.model,
    /** What the signed-in devices showed after each step and at each checkpoint. */
    snapshots: [
      ...snapshots,
      ...checkpoints.map(checkpoint => checkpoint.snapshot),
    ],
    checkpoints,
    finalServerSessions: finalCheckpoints.flatMap(
      checkpoint => checkpoint.serverSessions,
    ),
  };
}

/** Runs `scenario` deterministically on fake timers, and returns what was observed. */
export async function runScenario(scenario: Scenario) {
  jest.useFakeTimers({ now: new Date('2026-03-10T12:00:00.000Z') });
  seedGlobalRandomness(scenario.seed);
  const simulation = new Simulation(scenario.storageLatencyMs);
  try {
    return await runSteps(simulation, scenario);
  } finally {
    simulation.devices.forEach(device => device.terminate());
    jest.restoreAllMocks();
    jest.useRealTimers();
  }
}
