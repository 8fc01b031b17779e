import { accountDeletionRoutes } from '@boat-logging/core/account-deletion/routes';
import type { RegisterRoute } from '../../http/register-route';
import { createForbiddenError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { SIGN_INS_PER_MINUTE } from '../accounts/account-limits';
import { findUserRowById } from '../accounts/users';
import { deleteUser } from './delete-user';
import { issueDeletionCode, verifyCredentials } from './verify-credentials';

export function registerAccountDeletionRoutes(
  registerRoute: RegisterRoute,
  services: ServerServices,
): void {
  registerRoute(accountDeletionRoutes.requestDeletionCode, async ({ body, ipAddress }) => {
    await issueDeletionCode(services, body.email, ipAddress);
    return {};
  });
  registerRoute(
    accountDeletionRoutes.deleteAccount,
    async ({ body, ipAddress }) => {
      // A retry after a lost reply succeeds, so that the phone goes on to erase its copy.
      if (!(await findUserRowById(services.database, body.userId))) return {};
      const user = await verifyCredentials(services, body, ipAddress);
      if (user.id !== body.userId) throw createForbiddenError();
      await deleteUser(services, user);
      return {};
    },
    { maxRequestsPerMinute: SIGN_INS_PER_MINUTE },
  );
}
