import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/services/api/Api';
import type { TestServer } from './TestDevice';

export function buildCredentials(): Schemas['Credentials'] {
  return { email: `${randomUUID()}@example.com`, password: 'test-password' };
}

/** Registers an account without a device. `api` is a client that has its access token. */
export async function registerAccount(server: TestServer) {
  const credentials = buildCredentials();
  const tokens = await server.createApi().register(credentials);
  return {
    credentials,
    tokens,
    api: server.createApi(() => tokens.accessToken),
  };
}
