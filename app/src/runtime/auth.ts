import {
  accountDeletionRoutes,
  type DeletionCredentials,
} from '@boat-logging/core/account-deletion/routes';
import { normalizeCode, normalizeEmail } from '@boat-logging/core/accounts/credentials';
import { accountRoutes, type Session } from '@boat-logging/core/accounts/routes';
import { sendRequest } from '../api/send-request';
import { registerPushToken } from '../features/push/push-registration';
import type { Services } from '../services/services';
import type { AccountLifecycle } from './account-lifecycle';
import { logFailure } from './log-failure';
import { startSessionRevocations } from './session-revocations';

export interface Auth {
  signUp: (input: { email: string; password: string; displayName?: string }) => Promise<void>;
  signIn: (input: { email: string; password: string }) => Promise<void>;
  requestSignInCode: (input: { email: string }) => Promise<void>;
  signInWithCode: (input: { email: string; code: string; newPassword?: string }) => Promise<void>;
  /** Finishes a running trip. Works offline; unsent changes wait for the user's next sign-in. */
  signOut: () => Promise<void>;
  requestDeletionCode: (input: { email: string }) => Promise<void>;
  /** Erases the phone's copy only after the server has confirmed the deletion. */
  deleteAccount: (input: DeletionCredentials & { userId: string }) => Promise<void>;
}

export function createAuth(services: Services, lifecycle: AccountLifecycle): Auth {
  const { network, clock } = services;
  const revocations = startSessionRevocations(services);

  async function completeSignIn(session: Session) {
    const previousState = lifecycle.state$.value;
    await lifecycle.beginSession(session);
    // The account stays open when its user signs in again, but the push token was the old session's.
    if (previousState.status === 'signedIn' && previousState.account.userId === session.user.id) {
      registerPushToken(previousState.account).catch(logFailure('registerPushToken'));
    }
  }

  return {
    async signUp(input) {
      const body = { ...input, email: normalizeEmail(input.email), timezone: clock.getTimeZone() };
      const session = await sendRequest(network, accountRoutes.signUp, { body });
      await lifecycle.beginSession(session, { isNewUser: true });
    },
    async signIn({ email, password }) {
      const body = { email: normalizeEmail(email), password };
      const session = await sendRequest(network, accountRoutes.signIn, { body });
      await completeSignIn(session);
    },
    async requestSignInCode({ email }) {
      const body = { email: normalizeEmail(email) };
      await sendRequest(network, accountRoutes.requestSignInCode, { body });
    },
    async signInWithCode({ email, code, newPassword }) {
      const body = { email: normalizeEmail(email), code: normalizeCode(code), newPassword };
      const session = await sendRequest(network, accountRoutes.signInWithCode, { body });
      await completeSignIn(session);
    },
    async signOut() {
      const tokens = await lifecycle.endSession();
      if (!tokens) return;
      await revocations.queueRevocation(tokens.refreshToken).catch(logFailure('queueRevocation'));
    },
    async requestDeletionCode(body) {
      await sendRequest(network, accountDeletionRoutes.requestDeletionCode, { body });
    },
    async deleteAccount(body) {
      await sendRequest(network, accountDeletionRoutes.deleteAccount, { body });
      await lifecycle.eraseAccount(body.userId);
    },
  };
}
