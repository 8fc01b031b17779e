import { randomUUID } from 'node:crypto';
import type { Group } from '@boat-logging/core/groups/group';
import type { groupRoutes } from '@boat-logging/core/groups/routes';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { requireOwnBoat } from '../../access/group-access';
import type { RouteRequest } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { countAttempt } from '../rate-limits/rate-limits';
import { generateInviteCode } from './invite-codes';
import { saveMembership } from './memberships';
import { getGroup } from './queries';

const MAX_GROUPS_PER_DAY = 30;

export async function createGroup(
  services: ServerServices,
  { userId, body }: RouteRequest<typeof groupRoutes.createGroup>,
): Promise<Group> {
  const { requestId, name, description, ...membership } = body;
  const details = { name: name.trim(), description: description.trim() };
  const now = services.clock.now();
  await requireOwnBoat(services.database, userId, membership.boatId);
  await countAttempt(services, [
    { key: ['groupCreation', userId], maxAttempts: MAX_GROUPS_PER_DAY, windowMs: DAY_MS },
  ]);

  return services.database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('groups')
      .values({
        // The group's chat has the same id, so a client must not choose it.
        id: randomUUID(),
        requestId,
        ownerId: userId,
        inviteCode: generateInviteCode(),
        createdAt: now,
        ...details,
      })
      .onConflict((conflict) => conflict.columns(['ownerId', 'requestId']).doUpdateSet(details))
      .returning('id')
      .executeTakeFirstOrThrow();
    await saveMembership(transaction, { groupId: id, userId, joinedAt: now, ...membership });
    return getGroup(transaction, userId, id);
  });
}
