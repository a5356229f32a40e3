import { createHttpApi } from '../../src/services/api/httpApi';
import { createWebSocketContentUpdates } from '../../src/services/api/webSocketContentUpdates';
import type {
  ForegroundMonitor,
  NetworkMonitor,
  ServiceDependencies,
} from '../../src/services/serviceDependencies';
import {
  createIndexedDbKeyValueStorage,
  createIndexedDbTokenStorage,
} from './indexedDbStorage';

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

const foregroundMonitor: ForegroundMonitor = {
  subscribe(listener) {
    const reportState = (): void =>
      listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', reportState);
    return () => document.removeEventListener('visibilitychange', reportState);
  },
};

/** `apiUrl` is absolute, or a path such as `/api` that the preview's server proxies. */
export function createBrowserServiceDependencies(
  apiUrl: string,
): ServiceDependencies {
  const absoluteUrl = new URL(apiUrl, window.location.origin).href.replace(
    /\/$/,
    '',
  );
  return {
    createApi: getAccessToken => createHttpApi(absoluteUrl, getAccessToken),
    tokenStorage: createIndexedDbTokenStorage(),
    keyValueStorage: createIndexedDbKeyValueStorage(),
    networkMonitor,
    foregroundMonitor,
    contentUpdates: createWebSocketContentUpdates(absoluteUrl, console),
    logger: console,
  };
}
