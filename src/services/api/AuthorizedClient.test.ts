import { FakeServer } from '../../../dev/fake-api/FakeServer';
import { registerAccount } from '../../../dev/testing/deviceActions';
import { ApiError, isRefusal } from './apiErrors';
import { AuthorizedClient } from './AuthorizedClient';

async function setUpClient() {
  const server = new FakeServer();
  const { tokens } = await registerAccount(server);
  const client = new AuthorizedClient({
    createApi: server.createApi,
    ...tokens,
  });
  return {
    server,
    client,
    refreshSpy: jest.spyOn(server.accounts, 'refreshAccessToken'),
  };
}

it('shares one refresh between concurrent requests', async () => {
  const { server, client, refreshSpy } = await setUpClient();
  server.accounts.accessTokens.clear();

  await Promise.all([
    client.sendRequest(api => api.getRank()),
    client.sendRequest(api => api.getProgress(0)),
  ]);

  expect(refreshSpy).toHaveBeenCalledTimes(1);
});

it('refreshes only once for a request that keeps getting 401', async () => {
  const { client, refreshSpy } = await setUpClient();

  const request = client.sendRequest(() =>
    Promise.reject(new ApiError(401, 'invalidToken')),
  );

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(refreshSpy).toHaveBeenCalledTimes(1);
});

it('does not report a refused refresh as a refusal of the request', async () => {
  const { server, client, refreshSpy } = await setUpClient();
  server.accounts.accessTokens.clear();
  refreshSpy.mockImplementation(() => {
    throw new ApiError(422, 'invalidRequest');
  });

  const wasRefused = await client
    .sendRequest(api => api.getRank())
    .catch(isRefusal);

  expect(wasRefused).toBe(false);
});

it('sends nothing after it is disposed', async () => {
  const { client } = await setUpClient();
  const callEndpoint = jest.fn();

  client.dispose();

  await expect(client.sendRequest(callEndpoint)).rejects.toThrow('disposed');
  expect(callEndpoint).not.toHaveBeenCalled();
});
