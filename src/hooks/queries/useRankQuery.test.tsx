import { act, waitFor } from '@testing-library/react-native';
import {
  answerQuestions,
  setUpAccount,
} from '../../../dev/testing/deviceActions';
import { renderDeviceHook } from '../../../dev/testing/renderDeviceHook';
import { useRankQuery } from './useRankQuery';

it('does not fetch when it mounts', async () => {
  const { device } = await setUpAccount();

  renderDeviceHook(device, useRankQuery);
  await act(() => device.waitUntilIdle());

  expect(device.requests).toEqual([]);
});

it('saves the rank into the rank store on refetch', async () => {
  const { device } = await setUpAccount();
  await answerQuestions(device, 50);
  const { result } = renderDeviceHook(device, useRankQuery);

  result.current.refetch();

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(device.rank.rank).toMatchObject({ percentile: 100 });
});
