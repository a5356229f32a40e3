import { renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/App';
import { createNativeDependencies } from '../../src/services/native/createNativeDependencies';
import { flushUpdates } from './screenActions';
import type { TestDevice } from './TestDevice';

/**
 * Launches the app on `device`: the phone's adapters, with the device's API, storage and monitors.
 * It ends the device's headless process, so `device.progress` and the other stores stop updating.
 */
export async function renderApp(device: TestDevice): Promise<void> {
  const dependencies = {
    ...createNativeDependencies(),
    ...device.createProcessDependencies(),
  };
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => ({
    remove: dependencies.foregroundMonitor.subscribe(isForeground =>
      listener(isForeground ? 'active' : 'background'),
    ),
  }));
  await renderAsync(<App dependencies={dependencies} />);
  await flushUpdates();
}

export async function restartApp(device: TestDevice): Promise<void> {
  await screen.unmountAsync();
  await renderApp(device);
}
