import { accountRoutes } from '@boat-logging/core/accounts/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { SIGN_INS_PER_MINUTE } from './account-limits';
import { confirmEmail, requestEmailConfirmation } from './email-confirmation';
import { refreshSession, revokeSession } from './sessions';
import { requestSignInCode, signInWithCode, signInWithPassword, signUp } from './sign-in';

export function registerAccountRoutes(
  registerRoute: RegisterRoute,
  services: ServerServices,
): void {
  registerRoute(accountRoutes.signUp, (request) => signUp(services, request));
  registerRoute(accountRoutes.signIn, (request) => signInWithPassword(services, request), {
    maxRequestsPerMinute: SIGN_INS_PER_MINUTE,
  });
  registerRoute(accountRoutes.requestSignInCode, async (request) => {
    await requestSignInCode(services, request);
    return {};
  });
  registerRoute(accountRoutes.signInWithCode, (request) => signInWithCode(services, request));
  registerRoute(accountRoutes.refreshSession, ({ body }) =>
    refreshSession(services, body.refreshToken),
  );
  registerRoute(accountRoutes.signOut, async ({ body }) => {
    await revokeSession(services.database, body.refreshToken);
    return {};
  });
  registerRoute(accountRoutes.requestEmailConfirmation, (request) =>
    requestEmailConfirmation(services, request),
  );
  registerRoute(accountRoutes.confirmEmail, (request) => confirmEmail(services, request));
}
