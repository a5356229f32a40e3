import {
  ApiError,
  ApiUnreachableError,
} from '../../../src/services/api/apiErrors';
import type { Schemas } from '../../../src/services/api/Api';
import { isStorageWrite } from '../interceptors';
import { TestDevice, type TestServer } from '../TestDevice';
import type { RequestFault } from './scenario';

const LATE_RESPONSE_DELAY_MS = 10_000;
const LATE_REQUEST_DELAY_MS = 30_000;
const ERROR_CODES = {
  401: 'invalidToken',
  429: 'rateLimited',
  503: 'serviceUnavailable',
} as const;

export class InjectedStorageError extends Error {}

function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

async function sendWithFault(
  fault: RequestFault,
  sendRequest: () => Promise<unknown>,
): Promise<unknown> {
  switch (fault) {
    case 'none':
      return sendRequest();
    case 'lateResponse':
      return sendRequest().finally(() => sleep(LATE_RESPONSE_DELAY_MS));
    case 'lostRequest':
      throw new ApiUnreachableError(fault);
    case 'lostResponse':
      await Promise.allSettled([sendRequest()]);
      throw new ApiUnreachableError(fault);
    case 'lateRequest':
      // The server applies the request after its retry, and after newer requests.
      setTimeout(
        () => Promise.allSettled([sendRequest()]),
        LATE_REQUEST_DELAY_MS,
      );
      throw new ApiUnreachableError(fault);
    default:
      throw new ApiError(fault, ERROR_CODES[fault]);
  }
}

/** A device whose requests and storage writes fail as a scenario directs. */
export class SimulatedDevice extends TestDevice {
  /** The account that the user of this device signs in to. */
  accountIndex: 0 | 1 = 0;
  /** Each request takes one. */
  requestFaults: RequestFault[] = [];
  writeCountUntilFailure = Infinity;

  constructor(server: TestServer, storageLatencyMs: number) {
    super(server);
    this.apiInterceptor = (_, proceed) =>
      sendWithFault(this.requestFaults.shift() ?? 'none', proceed);
    this.storageInterceptor = async (methodName, proceed) => {
      if (storageLatencyMs > 0) {
        await sleep(storageLatencyMs);
      }
      if (isStorageWrite(methodName) && --this.writeCountUntilFailure === 0) {
        throw new InjectedStorageError();
      }
      return proceed();
    };
  }

  clearFaults(): void {
    this.requestFaults = [];
    this.writeCountUntilFailure = Infinity;
    this.crashAfterWrites(Infinity);
    this.setOffline(false);
  }

  /** Returns the answers in the stored outboxes of all accounts. */
  listQueuedAnswers(): Schemas['AnswerRequest'][] {
    return [...this.dependencies.keyValueStorage.values]
      .filter(([key]) => key.includes('/outbox/'))
      .flatMap(([, json]) => JSON.parse(json).answer ?? []);
  }

  uninstall(keepsKeychain: boolean): void {
    const { keyValueStorage, tokenStorage } = this.dependencies;
    this.terminate();
    keyValueStorage.values.clear();
    if (!keepsKeychain) {
      tokenStorage.values.clear();
    }
  }
}
