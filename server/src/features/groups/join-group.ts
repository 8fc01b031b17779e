import { partition } from 'es-toolkit/array';
import type { Group } from '@boat-logging/core/groups/group';
import type { groupRoutes } from '@boat-logging/core/groups/routes';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import { requireOwnBoat } from '../../access/group-access';
import type { RouteRequest } from '../../http/register-route';
import { createFieldError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { enqueuePush } from '../push/enqueue-push';
import { limitFailures } from '../rate-limits/rate-limits';
import { getInviteCodeGuessLimits, lockGroupByCode } from './invite-codes';
import { saveMembership } from './memberships';
import { getGroup, getGroupMemberIds, getGroupVessels } from './queries';

const MAX_GROUP_MEMBER_COUNT = 200;

type JoinRequest = RouteRequest<typeof groupRoutes.joinGroup>;

function addMemberByCode({ database, clock }: ServerServices, { userId, body }: JoinRequest) {
  const { code, ...membership } = body;
  return database.transaction().execute(async (transaction) => {
    const { id: groupId } = await lockGroupByCode(transaction, code);
    const memberIds = await getGroupMemberIds(transaction, groupId);
    const isNewMember = !memberIds.includes(userId);
    if (isNewMember && memberIds.length >= MAX_GROUP_MEMBER_COUNT) {
      throw createFieldError(
        'code',
        `This group is full: it has ${MAX_GROUP_MEMBER_COUNT} members`,
      );
    }
    await saveMembership(transaction, { groupId, userId, joinedAt: clock.now(), ...membership });
    return { group: await getGroup(transaction, userId, groupId), isNewMember };
  });
}

async function announceMember(services: ServerServices, group: Group, userId: string) {
  // The new member's view of the group already omits blocked members.
  const vessels = await getGroupVessels(services.database, userId, group.id);
  const [[newMember], others] = partition(vessels, ({ id }) => id === userId);
  if (!newMember) return;
  await enqueuePush(services, {
    userIds: others.map(({ id }) => id),
    senderId: userId,
    title: group.name,
    body: `${getProfileName(newMember)} joined the group`,
    path: `/groups/${group.id}`,
  });
}

export async function joinGroup(services: ServerServices, request: JoinRequest): Promise<Group> {
  const { userId, ipAddress, body } = request;
  await requireOwnBoat(services.database, userId, body.boatId);
  const { group, isNewMember } = await limitFailures(
    services,
    getInviteCodeGuessLimits(userId, ipAddress),
    () => addMemberByCode(services, request),
  );
  if (isNewMember) await announceMember(services, group, userId);
  return group;
}
