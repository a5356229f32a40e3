import { once } from 'node:events';
import { createServer } from 'node:http';
import { ApiUnreachableError } from './apiErrors';
import { createHttpApi } from './httpApi';
import { createHttpTransport } from './httpTransport';

let server;
let receivedRequests;

/** Starts a loopback server that gives every request `response`, or no response without one. */
async function startStubServer(response = undefined) {
  receivedRequests = [];
  server = createServer((request, serverResponse) => {
    receivedRequests.push(request);
    if (response) {
      serverResponse.writeHead(response.status).end(response.body);
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

it('sends the current access token with each request', async () => {
  const accessTokens = ['first', 'second'];
  const api = createHttpApi(
    await startStubServer({ status: 200, body: '{"ok":true}' }),
    () => accessTokens.shift(),
  );

  await api.putFavourite('question', true);
  await api.putFavourite('question', true);

  expect(
    receivedRequests.map(request => request.headers.authorization),
  ).toEqual(['Bearer first', 'Bearer second']);
});

it('reports the status and code of an API error', async () => {
  const body = JSON.stringify({
    error: { code: 'rateLimited', message: 'Too many attempts' },
  });
  const api = createHttpApi(await startStubServer({ status: 429, body }));

  await expect(api.getRank()).rejects.toMatchObject({
    name: 'ApiError',
    status: 429,
    code: 'rateLimited',
  });
});

describe.each([
  [200, '<html>Accept the terms to connect</html>'],
  [401, '<html>Log in to the network</html>'],
  [403, '<html>Log in to the network</html>'],
  [200, '{"status":"login required"}'],
  [404, '{"error":"no such route"}'],
  [204, ''],
])('status %d with body %j', (status, body) => {
  it.each([
    ['postAnswers', [[]]],
    ['putFavourite', ['question', true]],
  ])(
    'is neither an acknowledgement nor a refusal of %s',
    async (methodName, args) => {
      const api = createHttpApi(await startStubServer({ status, body }));

      await expect(api[methodName](...args)).rejects.toBeInstanceOf(
        ApiUnreachableError,
      );
    },
  );
});

it('reports a timeout as unreachable', async () => {
  const sendRequest = createHttpTransport(await startStubServer());

  await expect(
    sendRequest({ method: 'GET', url: '/rank', timeout: 20 }, []),
  ).rejects.toBeInstanceOf(ApiUnreachableError);
});
