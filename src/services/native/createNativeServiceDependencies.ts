import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import { createHttpApi } from '../api/httpApi';
import { createWebSocketContentUpdates } from '../api/webSocketContentUpdates';
import type { ServiceDependencies } from '../serviceDependencies';
import { appStateMonitor, createNetInfoMonitor } from './deviceMonitors';
import { keychainTokenStorage } from './keychainTokenStorage';

function readApiUrl(): string {
  const apiUrl = Config.API_URL?.trim() ?? '';
  if (!/^https?:\/\/./.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http or https address, got "${apiUrl}". Set it in .env and rebuild the app.`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

export function createNativeServiceDependencies(): ServiceDependencies {
  const apiUrl = readApiUrl();
  return {
    createApi: getAccessToken => createHttpApi(apiUrl, getAccessToken),
    tokenStorage: keychainTokenStorage,
    // The package's default export has no atomic `setMany` on iOS.
    keyValueStorage: createAsyncStorage('quartile'),
    networkMonitor: createNetInfoMonitor(apiUrl),
    foregroundMonitor: appStateMonitor,
    contentUpdates: createWebSocketContentUpdates(apiUrl, console),
    logger: console,
  };
}
