import { v4 as createUuid } from 'uuid';
import { RESET_CODE_LENGTH } from '../../src/domain/limits';
import type { Schemas } from '../../src/services/api/Api';
import { ApiError } from '../../src/services/api/apiErrors';
import type { FakeContent } from './FakeContent';
import { FakeProgress } from './FakeProgress';

export interface FakeUser {
  id: string;
  email: string;
  password: string;
  /** The code that the real server would mail. */
  resetCode: string | null;
  progress: FakeProgress;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** The users and their tokens. Clearing a token map expires its tokens. */
export class FakeAccounts {
  readonly users = new Set<FakeUser>();
  readonly accessTokens = new Map<string, FakeUser>();
  readonly refreshTokens = new Map<string, FakeUser>();

  constructor(private readonly content: FakeContent) {}

  findUser(email: string): FakeUser | undefined {
    return [...this.users].find(user => user.email === normalizeEmail(email));
  }

  register({
    email,
    password,
  }: Schemas['NewCredentials']): Schemas['AuthResponse'] {
    if (this.findUser(email)) {
      throw new ApiError(409, 'emailTaken');
    }
    const progress = new FakeProgress(this.content);
    const user = {
      id: createUuid(),
      email: normalizeEmail(email),
      password,
      resetCode: null,
      progress,
    };
    this.users.add(user);
    return this.issueTokens(user);
  }

  logIn({ email, password }: Schemas['Credentials']): Schemas['AuthResponse'] {
    const user = this.findUser(email);
    if (user?.password !== password) {
      throw new ApiError(401, 'invalidCredentials');
    }
    return this.issueTokens(user);
  }

  refreshAccessToken(refreshToken: string): Schemas['AuthResponse'] {
    return this.issueTokens(
      this.requireUser(this.refreshTokens.get(refreshToken)),
      refreshToken,
    );
  }

  authenticate(accessToken: string | null): FakeUser {
    return this.requireUser(this.accessTokens.get(accessToken ?? ''));
  }

  requestPasswordReset(email: string): void {
    const user = this.findUser(email);
    if (user) {
      user.resetCode = Array.from({ length: RESET_CODE_LENGTH }, () =>
        Math.floor(Math.random() * 10),
      ).join('');
    }
  }

  confirmPasswordReset({
    email,
    code,
    password,
  }: Schemas['PasswordResetConfirmation']): Schemas['AuthResponse'] {
    const user = this.findUser(email);
    if (user?.resetCode !== code) {
      throw new ApiError(400, 'invalidResetCode');
    }
    Object.assign(user, { password, resetCode: null });
    for (const [refreshToken, owner] of this.refreshTokens) {
      if (owner === user) {
        this.refreshTokens.delete(refreshToken);
      }
    }
    return this.issueTokens(user);
  }

  private requireUser(tokenOwner: FakeUser | undefined): FakeUser {
    if (!tokenOwner || !this.users.has(tokenOwner)) {
      throw new ApiError(401, tokenOwner ? 'accountDeleted' : 'invalidToken');
    }
    return tokenOwner;
  }

  private issueTokens(
    user: FakeUser,
    refreshToken = createUuid(),
  ): Schemas['AuthResponse'] {
    const accessToken = createUuid();
    this.accessTokens.set(accessToken, user);
    this.refreshTokens.set(refreshToken, user);
    return { accessToken, refreshToken, userId: user.id, email: user.email };
  }
}
