import type { ApiFactory } from '../../src/services/api/Api';
import type { ServiceDependencies } from '../../src/services/serviceDependencies';
import { FakeMonitor, FakeNetworkMonitor } from './fakeMonitors';
import { InMemoryKeyValueStorage } from './InMemoryKeyValueStorage';
import { InMemoryTokenStorage } from './InMemoryTokenStorage';
import { RecordingLogger } from './RecordingLogger';

export interface FakeServiceDependencies extends ServiceDependencies {
  tokenStorage: InMemoryTokenStorage;
  keyValueStorage: InMemoryKeyValueStorage;
  networkMonitor: FakeNetworkMonitor;
  foregroundMonitor: FakeMonitor<boolean>;
  contentUpdates: FakeMonitor<number>;
  logger: RecordingLogger;
}

/** Creates the dependencies of one device, with empty storage. */
export function createFakeServiceDependencies(server: {
  createApi: ApiFactory;
}): FakeServiceDependencies {
  return {
    createApi: server.createApi,
    tokenStorage: new InMemoryTokenStorage(),
    keyValueStorage: new InMemoryKeyValueStorage(),
    networkMonitor: new FakeNetworkMonitor(),
    foregroundMonitor: new FakeMonitor(),
    contentUpdates: new FakeMonitor(),
    logger: new RecordingLogger(),
  };
}
