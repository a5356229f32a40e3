import { FakeServer } from '../../../dev/fake-api/FakeServer';
import {
  buildCredentials,
  registerAccount,
} from '../../../dev/testing/deviceActions';
import { realServer } from '../../../dev/testing/integration/realServer';

describe.each([
  ['fake', new FakeServer()],
  ['real', realServer],
])('the accounts of the %s server', (_, server) => {
  const anonymousApi = server.createApi();

  async function resetPassword(email, password) {
    await anonymousApi.requestPasswordReset(email);
    const confirmation = {
      email,
      password,
      code: await server.readResetCode(email),
    };
    await anonymousApi.confirmPasswordReset(confirmation);
    return confirmation;
  }

  it('ignores case and surrounding spaces in an email address', async () => {
    const { credentials, tokens } = await registerAccount(server);

    const response = await anonymousApi.logIn({
      ...credentials,
      email: ` ${credentials.email.toUpperCase()} `,
    });

    expect(response).toMatchObject({
      userId: tokens.userId,
      email: credentials.email,
    });
  });

  it('refuses to register an address twice', async () => {
    const { credentials } = await registerAccount(server);

    await expect(anonymousApi.register(credentials)).rejects.toMatchObject({
      status: 409,
      code: 'emailTaken',
    });
  });

  it('refuses a wrong password', async () => {
    const { credentials } = await registerAccount(server);

    await expect(
      anonymousApi.logIn({ ...credentials, password: 'wrong-password' }),
    ).rejects.toMatchObject({
      status: 401,
      code: 'invalidCredentials',
    });
  });

  it('refuses a request without an access token', async () => {
    await expect(anonymousApi.getProgress(0)).rejects.toMatchObject({
      status: 401,
      code: 'invalidToken',
    });
  });

  it('does not rotate the refresh token', async () => {
    const { tokens } = await registerAccount(server);

    const response = await anonymousApi.refreshAccessToken(tokens.refreshToken);

    expect(response).toEqual({ ...tokens, accessToken: expect.any(String) });
  });

  it('revokes the refresh token on logout', async () => {
    const { tokens } = await registerAccount(server);

    await anonymousApi.logOut(tokens.refreshToken);

    await expect(
      anonymousApi.refreshAccessToken(tokens.refreshToken),
    ).rejects.toMatchObject({ status: 401, code: 'invalidToken' });
  });

  it('answers accountDeleted to the refresh token of a deleted account', async () => {
    const { api, tokens } = await registerAccount(server);

    await api.deleteAccount();

    await expect(
      anonymousApi.refreshAccessToken(tokens.refreshToken),
    ).rejects.toMatchObject({ status: 401, code: 'accountDeleted' });
  });

  it('accepts the new password after a reset', async () => {
    const { tokens } = await registerAccount(server);

    await resetPassword(tokens.email, 'new-password');

    const response = await anonymousApi.logIn({
      email: tokens.email,
      password: 'new-password',
    });
    expect(response.userId).toBe(tokens.userId);
  });

  it('revokes older refresh tokens on a password reset', async () => {
    const { tokens } = await registerAccount(server);

    await resetPassword(tokens.email, 'new-password');

    await expect(
      anonymousApi.refreshAccessToken(tokens.refreshToken),
    ).rejects.toMatchObject({ code: 'invalidToken' });
  });

  it('accepts a reset code once', async () => {
    const { tokens } = await registerAccount(server);

    const confirmation = await resetPassword(tokens.email, 'new-password');

    await expect(
      anonymousApi.confirmPasswordReset(confirmation),
    ).rejects.toMatchObject({ status: 400, code: 'invalidResetCode' });
  });

  it('acknowledges a password reset for an unknown address', async () => {
    await expect(
      anonymousApi.requestPasswordReset(buildCredentials().email),
    ).resolves.toBeUndefined();
  });
});
