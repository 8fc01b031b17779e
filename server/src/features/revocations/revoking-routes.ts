import { accountDeletionRoutes } from '@boat-logging/core/account-deletion/routes';
import { accountRoutes } from '@boat-logging/core/accounts/routes';
import type { Route } from '@boat-logging/core/api/route';
import { blockRoutes } from '@boat-logging/core/blocks/routes';
import { chatRoutes } from '@boat-logging/core/chat/routes';
import { feedRoutes } from '@boat-logging/core/feed/routes';
import { groupRoutes } from '@boat-logging/core/groups/routes';
import { memberRoutes } from '@boat-logging/core/members/routes';
import { syncRoutes } from '@boat-logging/core/sync/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { exportRevocations } from './revocation-files';

/** A revocation from anywhere else is exported by the next run of the periodic tasks. */
const REVOKING_ROUTES = new Set<Route>([
  accountDeletionRoutes.deleteAccount,
  accountRoutes.signInWithCode,
  accountRoutes.signOut,
  blockRoutes.blockUser,
  chatRoutes.deleteMessage,
  feedRoutes.deletePost,
  feedRoutes.savePost,
  groupRoutes.joinGroup,
  groupRoutes.removeGroupMember,
  groupRoutes.renewInviteCode,
  groupRoutes.updateMembership,
  memberRoutes.deleteInvitation,
  memberRoutes.removeMember,
  memberRoutes.transferOwnership,
  syncRoutes.push,
]);

/** Never rejects: the request's change has committed, and the periodic task retries the export. */
export async function tryExportRevocations(services: ServerServices): Promise<void> {
  try {
    await exportRevocations(services);
  } catch (err) {
    services.logger.error({ err }, 'exportRevocations failed');
  }
}

/** Makes `REVOKING_ROUTES` export before they respond, as the database can be lost at any time. */
export function addRevocationExport(
  registerRoute: RegisterRoute,
  services: ServerServices,
): RegisterRoute {
  return (route, handleRequest, options) => {
    const handleAndExport: typeof handleRequest = async (request) => {
      const response = await handleRequest(request);
      await tryExportRevocations(services);
      return response;
    };
    registerRoute(route, REVOKING_ROUTES.has(route) ? handleAndExport : handleRequest, options);
  };
}
