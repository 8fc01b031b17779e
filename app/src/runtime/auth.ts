import { normalizeCode, normalizeEmail } from '@boat-logging/core/accounts/credentials';
import { accountRoutes } from '@boat-logging/core/accounts/routes';
import { sendRequest } from '../api/send-request';
import type { Services } from '../services/services';
import type { AccountLifecycle } from './account-lifecycle';
import { logFailure } from './log-failure';

export interface Auth {
  signUp: (input: { email: string; password: string; displayName?: string }) => Promise<void>;
  signIn: (input: { email: string; password: string }) => Promise<void>;
  requestSignInCode: (input: { email: string }) => Promise<void>;
  signInWithCode: (input: { email: string; code: string; newPassword?: string }) => Promise<void>;
  /** Finishes a running trip. Works offline; unsent changes wait for the user's next sign-in. */
  signOut: () => Promise<void>;
}

export function createAuth({ network, clock }: Services, lifecycle: AccountLifecycle): Auth {
  return {
    async signUp(input) {
      const body = { ...input, email: normalizeEmail(input.email), timezone: clock.getTimeZone() };
      const session = await sendRequest(network, accountRoutes.signUp, { body });
      await lifecycle.beginSession(session, { isNewUser: true });
    },
    async signIn({ email, password }) {
      const body = { email: normalizeEmail(email), password };
      const session = await sendRequest(network, accountRoutes.signIn, { body });
      await lifecycle.beginSession(session);
    },
    async requestSignInCode({ email }) {
      const body = { email: normalizeEmail(email) };
      await sendRequest(network, accountRoutes.requestSignInCode, { body });
    },
    async signInWithCode({ email, code, newPassword }) {
      const body = { email: normalizeEmail(email), code: normalizeCode(code), newPassword };
      const session = await sendRequest(network, accountRoutes.signInWithCode, { body });
      await lifecycle.beginSession(session);
    },
    async signOut() {
      const tokens = await lifecycle.endSession();
      if (!tokens) return;
      // If this fails, the session is still unusable: its only refresh token has been deleted.
      const body = { refreshToken: tokens.refreshToken };
      sendRequest(network, accountRoutes.signOut, { body }).catch(logFailure('signOut request'));
    },
  };
}
