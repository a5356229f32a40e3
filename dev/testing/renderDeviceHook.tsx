import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import {
  AppStoresContext,
  UserStoresContext,
} from '../../src/store/StoresContext';
import type { TestDevice } from './TestDevice';

/** Renders `useHook` with the stores of a signed-in device. */
export function renderDeviceHook<Result>(
  { stores, userStores }: TestDevice,
  useHook: () => Result,
) {
  function StoresProvider({ children }: PropsWithChildren) {
    return (
      <AppStoresContext value={stores}>
        <UserStoresContext value={userStores}>{children}</UserStoresContext>
      </AppStoresContext>
    );
  }
  return renderHook(useHook, { wrapper: StoresProvider });
}
