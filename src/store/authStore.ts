import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Schemas } from '../services/api/Api';
import {
  AccountManager,
  type AccountContext,
  type AccountState,
} from './AccountManager';

/** A failed request rejects with an ApiError or an ApiUnreachableError. */
export interface AuthState extends AccountState {
  signIn: (credentials: Schemas['Credentials']) => Promise<void>;
  register: (credentials: Schemas['NewCredentials']) => Promise<void>;
  requestPasswordReset: (email: string) => Promise<void>;
  /** Sets the new password and signs in. */
  confirmPasswordReset: (
    confirmation: Schemas['PasswordResetConfirmation'],
  ) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export type AuthStore = StoreApi<AuthState>;

/** Creates the account manager, and the store that reports its state. */
export function createAuthStore(context: AccountContext): {
  authStore: AuthStore;
  accountManager: AccountManager;
} {
  const api = context.createApi();
  const accountManager = new AccountManager(context, state =>
    authStore.setState(state),
  );

  const authStore: AuthStore = createStore<AuthState>()(() => ({
    account: null,
    userStores: null,
    expiredEmail: null,
    signIn: credentials => accountManager.signIn(() => api.logIn(credentials)),
    register: credentials =>
      accountManager.signIn(() => api.register(credentials), {
        isNewAccount: true,
      }),
    requestPasswordReset: email => api.requestPasswordReset(email),
    confirmPasswordReset: confirmation =>
      accountManager.signIn(() => api.confirmPasswordReset(confirmation)),
    signOut: () => accountManager.signOut(),
    deleteAccount: () => accountManager.deleteAccount(),
  }));
  return { authStore, accountManager };
}
