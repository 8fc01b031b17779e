import { Type, type Static } from 'typebox';
import { EmptyObject, IdParams, StrictObject, Uuid } from '../api/primitives';
import type { Route } from '../api/route';
import { BoatDetails } from '../boats/boat';

const ReceivedInvitation = StrictObject({
  id: Uuid,
  boatName: Type.String(),
  boatType: BoatDetails.properties.type,
  inviterName: Type.String(),
});
export type ReceivedInvitation = Static<typeof ReceivedInvitation>;

/** Membership changes need a connection, because they change who may see the boat. */
export const memberRoutes = {
  inviteMember: {
    method: 'POST',
    url: '/boats/:id/invitations',
    summary: 'Invite a co-owner by email. Repeating it mails a new code',
    params: IdParams,
    body: StrictObject({ email: Type.String({ format: 'email-address' }) }),
    response: EmptyObject,
  },
  getReceivedInvitations: {
    method: 'GET',
    url: '/invitations',
    summary: "List the invitations to the user's address",
    response: StrictObject({ invitations: Type.Array(ReceivedInvitation) }),
  },
  acceptInvitation: {
    method: 'POST',
    url: '/invitations/:id/accept',
    summary: "Join the boat. An unconfirmed address needs the invitation's code, which confirms it",
    params: IdParams,
    body: StrictObject({ code: Type.Optional(Type.String({ maxLength: 32 })) }),
    response: StrictObject({ boatId: Uuid }),
  },
  deleteInvitation: {
    method: 'DELETE',
    url: '/invitations/:id',
    summary: 'Decline an invitation, or withdraw it as the owner',
    params: IdParams,
    response: EmptyObject,
  },
  removeMember: {
    method: 'DELETE',
    url: '/boats/:id/members/:userId',
    summary: 'Leave the boat, or remove a co-owner as the owner',
    params: StrictObject({ id: Uuid, userId: Uuid }),
    response: EmptyObject,
  },
  transferOwnership: {
    method: 'PUT',
    url: '/boats/:id/owner',
    summary: 'Make a co-owner the owner',
    params: IdParams,
    body: StrictObject({ userId: Uuid }),
    response: EmptyObject,
  },
} as const satisfies Record<string, Route>;
