import { randomUUID } from 'node:crypto';
import type { BoatDetails } from '@boat-logging/core/boats/boat';
import { memberRoutes } from '@boat-logging/core/members/routes';
import { pushMutations, type Sailor } from './sailors';

const HOME_PORT = { name: 'Cowes', lat: 50.763, lon: -1.298 };

export type DemoBoat = Omit<BoatDetails, 'homePort'>;

/** Alex has the demo account, shares the yacht with the others, and owns the kayak alone. */
export interface Syndicate {
  members: Record<'alex' | 'maya' | 'tom' | 'ines', Sailor>;
  boatIds: Record<'yacht' | 'kayak', string>;
}
export type MemberKey = keyof Syndicate['members'];

/** Returns the boat's id. */
export async function createBoat(
  owner: Sailor,
  boat: DemoBoat,
  createdAt: number,
): Promise<string> {
  const id = randomUUID();
  const fields = { ...boat, homePort: HOME_PORT, ownerId: owner.userId, createdAt };
  await pushMutations(owner, [{ name: 'boat.create', scopeId: id, entityId: id, fields }]);
  return id;
}

export async function addCoOwner(owner: Sailor, boatId: string, invitee: Sailor): Promise<void> {
  const body = { email: invitee.email };
  await owner.sendRequest(memberRoutes.inviteMember, { params: { id: boatId }, body });
  const { invitations } = await invitee.sendRequest(memberRoutes.getReceivedInvitations, {});
  for (const { id } of invitations) {
    await invitee.sendRequest(memberRoutes.acceptInvitation, { params: { id }, body: {} });
  }
}
