import { randomUUID } from 'node:crypto';
import type { BoatDetails } from '@boat-logging/core/boats/boat';
import { memberRoutes } from '@boat-logging/core/members/routes';
import { callRoute } from './call-route';
import { pushMutations } from './push';
import type { ApiUser } from './users';

/** Returns the boat's id. */
export async function createBoat(
  owner: ApiUser,
  details: BoatDetails,
  createdAt: number,
): Promise<string> {
  const id = randomUUID();
  const fields = { ...details, ownerId: owner.userId, createdAt };
  await pushMutations(owner, [{ name: 'boat.create', scopeId: id, entityId: id, fields }]);
  return id;
}

export async function inviteMember(owner: ApiUser, boatId: string, email: string): Promise<void> {
  await callRoute(owner, memberRoutes.inviteMember, { params: { id: boatId }, body: { email } });
}

/** An `invitee` whose address is unconfirmed needs the `code` that was mailed with the invitation. */
export async function acceptInvitation(invitee: ApiUser, code?: string): Promise<void> {
  const { invitations } = await callRoute(invitee, memberRoutes.getReceivedInvitations, {});
  if (!invitations[0]) throw new Error(`${invitee.email} has no invitation`);
  const params = { id: invitations[0].id };
  await callRoute(invitee, memberRoutes.acceptInvitation, { params, body: { code } });
}
