import { groupRoutes } from '@boat-logging/core/groups/routes';
import { requireGroupOwner } from '../../access/group-access';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { createGroup } from './create-group';
import { changeGroup, publishGroupChange } from './group-changes';
import { replaceInviteCode } from './invite-codes';
import { joinGroup } from './join-group';
import { removeGroupMember, updateMembership } from './memberships';
import { getGroup, getGroups, getGroupVessels } from './queries';

export function registerGroupRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  const { database } = services;
  registerRoute(groupRoutes.getGroups, async ({ userId }) => ({
    groups: await getGroups(database, userId),
  }));
  registerRoute(groupRoutes.getGroup, async ({ userId, params }) => ({
    group: await getGroup(database, userId, params.id),
    vessels: await getGroupVessels(database, userId, params.id),
  }));
  registerRoute(groupRoutes.createGroup, (request) => createGroup(services, request));
  registerRoute(groupRoutes.joinGroup, (request) => joinGroup(services, request));
  registerRoute(groupRoutes.updateMembership, (request) => updateMembership(services, request));
  registerRoute(groupRoutes.renewInviteCode, (request) =>
    changeGroup(database, request, async (transaction, group) => {
      requireGroupOwner(group, request.userId);
      await replaceInviteCode(transaction, group.id);
      await publishGroupChange(transaction, group.id);
      return getGroup(transaction, request.userId, group.id);
    }),
  );
  registerRoute(groupRoutes.removeGroupMember, async (request) => {
    await removeGroupMember(database, request);
    return {};
  });
}
