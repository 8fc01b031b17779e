import type { memberRoutes } from '@boat-logging/core/members/routes';
import { requireBoatOwner } from '../../access/boat-access';
import type { RouteRequest } from '../../http/register-route';
import { createFieldError, createNotFoundError, RequestError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { getMemberRoles } from '../boats/queries';
import { endLinks } from '../sharing/mutations';
import { changeBoat } from './member-locks';
import { endMembership, setOwner } from './member-rows';
import { enqueueDepartureNotices, enqueueOwnershipNotice, enqueueRemovalNotice } from './notices';
import { findMembership } from './queries';

/** Does nothing if the member has already left. */
export function removeMember(
  services: ServerServices,
  { userId, params }: RouteRequest<typeof memberRoutes.removeMember>,
): Promise<void> {
  const { id: boatId, userId: removedUserId } = params;
  const isLeaving = removedUserId === userId;
  return changeBoat(services, { userId, boatId }, async (context) => {
    const { transaction, now } = context;
    if (!isLeaving) await requireBoatOwner(transaction, userId, boatId);
    const member = await findMembership(transaction, boatId, removedUserId);
    if (!member) throw createNotFoundError('Member not found');
    if (member.leftAt !== null) return;
    if (member.role === 'owner') {
      const message = 'Hand the boat over to a co-owner before you leave';
      throw new RequestError({ statusCode: 409, code: 'owner_cannot_leave', message });
    }

    await endMembership(transaction, member, now);
    await endLinks(context, { userId: removedUserId, boatId });
    if (isLeaving) await enqueueDepartureNotices(context, boatId);
    else await enqueueRemovalNotice(context, boatId, removedUserId);
  });
}

export function transferOwnership(
  services: ServerServices,
  { userId, params: { id: boatId }, body }: RouteRequest<typeof memberRoutes.transferOwnership>,
): Promise<void> {
  return changeBoat(services, { userId, boatId }, async (context) => {
    const { transaction } = context;
    const memberRoles = await getMemberRoles(transaction, boatId);
    // A retry after a lost reply succeeds, although its sender is no longer the owner.
    if (memberRoles.has(userId) && memberRoles.get(body.userId) === 'owner') return;
    await requireBoatOwner(transaction, userId, boatId);
    if (!memberRoles.has(body.userId)) {
      throw createFieldError('userId', 'The new owner must be a co-owner of the boat');
    }
    await setOwner(transaction, boatId, body.userId);
    await enqueueOwnershipNotice(context, boatId, body.userId);
  });
}
