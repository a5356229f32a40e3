import type { ApiFactory } from '../../src/services/api/Api';
import { ApiUnreachableError } from '../../src/services/api/apiErrors';
import type { ServiceDependencies } from '../../src/services/serviceDependencies';
import { createAppStores, type AppStores } from '../../src/store/appStores';
import type { UserStores } from '../../src/store/userStores';
import {
  createFakeServiceDependencies,
  type FakeServiceDependencies,
} from '../fakes/createFakeServiceDependencies';
import { waitUntil } from './asyncHelpers';
import {
  interceptCalls,
  isStorageWrite,
  passThrough,
  type Interceptor,
} from './interceptors';

export interface TestServer {
  createApi: ApiFactory;
}

interface RecordedCall {
  methodName: string;
  args: unknown[];
}

const runningDevices = new Set<TestDevice>();

afterEach(() => runningDevices.forEach(device => device.terminate()));

/** A phone that runs the app's real stores. Its storage outlives the app's process. */
export class TestDevice {
  readonly dependencies: FakeServiceDependencies;
  stores!: AppStores;
  apiInterceptor = passThrough;
  /** Intercepts both the key-value storage and the token storage. */
  storageInterceptor = passThrough;
  requests: RecordedCall[] = [];
  storageWrites: RecordedCall[] = [];
  private isOffline = false;
  private processId = 0;
  private writeCountUntilCrash = Infinity;

  constructor(server: TestServer) {
    this.dependencies = createFakeServiceDependencies(server);
  }

  get isRunning() {
    return runningDevices.has(this);
  }

  get auth() {
    return this.stores.authStore.getState();
  }

  get content() {
    return this.stores.contentStore.getState();
  }

  get notices() {
    return this.stores.noticeStore.getState().notices;
  }

  get userStores(): UserStores {
    const { userStores } = this.auth;
    if (!userStores) {
      throw new Error('No account is signed in');
    }
    return userStores;
  }

  get progress() {
    return this.userStores.progressStore.getState();
  }

  get favourites() {
    return this.userStores.favouritesStore.getState();
  }

  get preferences() {
    return this.userStores.preferencesStore.getState();
  }

  get rank() {
    return this.userStores.rankStore.getState();
  }

  get sync() {
    return this.userStores.syncStore.getState();
  }

  get answeredCount() {
    return this.progress.stats.overall.answered;
  }

  listStorageKeys(prefix: string): string[] {
    return [...this.dependencies.keyValueStorage.values.keys()].filter(key =>
      key.startsWith(prefix),
    );
  }

  listRequests(methodName: string): unknown[][] {
    return this.requests
      .filter(request => request.methodName === methodName)
      .map(request => request.args);
  }

  /** Ends the running process and starts a new one, without waiting for its sync. */
  startProcess(): Promise<void> {
    this.stores = createAppStores(this.createProcessDependencies());
    runningDevices.add(this);
    return this.stores.start();
  }

  /** Ends the running process, and returns the intercepted dependencies of the next one. */
  createProcessDependencies(): ServiceDependencies {
    this.terminate();
    const { createApi, keyValueStorage, tokenStorage } = this.dependencies;
    const interceptApi = this.bindToProcess(this.handleRequest);
    const interceptStorage = this.bindToProcess((methodName, proceed, args) =>
      this.storageInterceptor(
        methodName,
        () => callStorage(methodName, proceed, args),
        args,
      ),
    );
    const callStorage = this.bindToProcess(this.handleStorageCall);
    return {
      ...this.dependencies,
      createApi: getAccessToken =>
        interceptCalls(createApi(getAccessToken), interceptApi),
      keyValueStorage: interceptCalls(keyValueStorage, interceptStorage),
      tokenStorage: interceptCalls(tokenStorage, interceptStorage),
    };
  }

  /** Starts or restarts the app, and waits for its sync. */
  async launch(): Promise<void> {
    await this.startProcess();
    await this.waitUntilIdle();
  }

  terminate(): void {
    this.processId += 1;
    if (runningDevices.delete(this)) {
      this.stores.dispose();
    }
  }

  /** Terminates the process once storage has applied `writeCount` more writes. */
  crashAfterWrites(writeCount: number): void {
    this.writeCountUntilCrash = writeCount;
  }

  /** Blocks or allows requests, and reports the change through the network monitor. */
  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    this.dependencies.networkMonitor.emit(!isOffline);
  }

  async reconnect(): Promise<void> {
    this.setOffline(false);
    await this.waitUntilIdle();
  }

  async runSync(): Promise<void> {
    this.sync.requestSync();
    await this.waitUntilIdle();
  }

  /** Waits until neither the progress sync nor the content sync is running. */
  waitUntilIdle(): Promise<void> {
    return waitUntil(
      () =>
        this.auth.userStores?.syncStore.getState().status !== 'syncing' &&
        this.stores.queryClient.isFetching() === 0,
    );
  }

  private readonly handleRequest: Interceptor = (methodName, proceed, args) => {
    if (this.isOffline) {
      return Promise.reject(new ApiUnreachableError('The device is offline'));
    }
    this.requests.push({ methodName, args });
    return this.apiInterceptor(methodName, proceed, args);
  };

  private readonly handleStorageCall: Interceptor = async (
    methodName,
    proceed,
    args,
  ) => {
    const result = await proceed();
    if (isStorageWrite(methodName)) {
      this.storageWrites.push({ methodName, args });
      this.writeCountUntilCrash -= 1;
      if (this.writeCountUntilCrash === 0) {
        this.terminate();
      }
    }
    return result;
  };

  /** After the current process ends, its calls neither start nor settle. */
  private bindToProcess(interceptor: Interceptor): Interceptor {
    const { processId } = this;
    const blockIfTerminated = () =>
      processId === this.processId ? undefined : new Promise<never>(() => {});
    return (...call) =>
      blockIfTerminated() ?? interceptor(...call).finally(blockIfTerminated);
  }
}
