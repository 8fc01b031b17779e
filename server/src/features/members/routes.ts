import { memberRoutes } from '@boat-logging/core/members/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { acceptInvitation, deleteInvitation } from './answer-invitation';
import { removeMember, transferOwnership } from './change-members';
import { inviteMember } from './invite-member';
import { getReceivedInvitations } from './queries';

export function registerMemberRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  registerRoute(memberRoutes.inviteMember, async (request) => {
    await inviteMember(services, request);
    return {};
  });
  registerRoute(memberRoutes.getReceivedInvitations, async ({ userId }) => ({
    invitations: await getReceivedInvitations(services.database, userId),
  }));
  registerRoute(memberRoutes.acceptInvitation, (request) => acceptInvitation(services, request));
  registerRoute(memberRoutes.deleteInvitation, async (request) => {
    await deleteInvitation(services, request);
    return {};
  });
  registerRoute(memberRoutes.removeMember, async (request) => {
    await removeMember(services, request);
    return {};
  });
  registerRoute(memberRoutes.transferOwnership, async (request) => {
    await transferOwnership(services, request);
    return {};
  });
}
