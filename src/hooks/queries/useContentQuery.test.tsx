import { act, waitFor } from '@testing-library/react-native';
import { setUpAccount } from '../../../dev/testing/deviceActions';
import { deferResults } from '../../../dev/testing/interceptors';
import { renderDeviceHook } from '../../../dev/testing/renderDeviceHook';
import { useContentQuery } from './useContentQuery';

it('does not sync when it mounts', async () => {
  const { device } = await setUpAccount();

  renderDeviceHook(device, useContentQuery);
  await act(() => device.waitUntilIdle());

  expect(device.requests).toEqual([]);
});

it('observes a sync that the stores started', async () => {
  const { device } = await setUpAccount();
  const { result } = renderDeviceHook(device, useContentQuery);
  device.apiInterceptor = deferResults('getContent').interceptor;

  device.dependencies.foregroundMonitor.emit(true);

  await waitFor(() => expect(result.current.isFetching).toBe(true));
});

it('syncs on refetch while the network monitor says offline', async () => {
  const { device, server } = await setUpAccount();
  const { result } = renderDeviceHook(device, useContentQuery);
  device.dependencies.networkMonitor.emit(false);
  const contentVersion = server.content.updateRecords({});

  result.current.refetch();

  await waitFor(() => expect(result.current.data).toBe(contentVersion));
});

it('raises a notice when a refetch fails', async () => {
  const { device } = await setUpAccount();
  const { result } = renderDeviceHook(device, useContentQuery);
  device.setOffline(true);

  result.current.refetch();

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(device.notices).toEqual(['contentSyncFailed']);
});
