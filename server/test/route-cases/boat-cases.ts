import { onTestFinished } from 'vitest';
import { MARKERS } from '../access-fixture';
import { generateEmail, signUpCoowner } from '../api-client';
import { createImage } from '../photo-client';
import { POSITION } from '../sharing-client';
import { getInvitations, sendInvitation, signUpConfirmed, transferOwnership } from '../syndicate';
import { getRefusalStatuses, SIGNED_IN } from './statuses';

export async function getBoatCases(server, { owner, trip, photo }) {
  const { boat } = owner;
  const boatId = boat.entityId;
  const { epoch } = await owner.pullPage();

  async function prepareInvitation() {
    const invitee = await signUpConfirmed(server);
    await sendInvitation(owner, boat, invitee.email);
    const [{ id }] = await getInvitations(invitee);
    return { params: { id }, rightfulUser: invitee };
  }

  return {
    // The entries of a push have their own test, with a case per mutation.
    'POST /sync/push': { statuses: SIGNED_IN, body: { entries: [] } },
    'POST /sync/pull': {
      statuses: SIGNED_IN,
      body: { epoch, cursors: [owner.userId, boatId].map((scopeId) => ({ scopeId, cursor: 0 })) },
      rightfulReply: MARKERS.tripNotes,
    },
    'GET /trips/:id/track': {
      statuses: getRefusalStatuses(404, ['coowner']),
      params: { id: trip.entityId },
    },
    'GET /trips/:id/image': {
      statuses: getRefusalStatuses(404),
      params: { id: trip.entityId },
      query: '?isWholeTrack=true',
    },
    'PUT /photos/:id': {
      statuses: getRefusalStatuses(403),
      params: { id: photo.id },
      body: await createImage().jpeg().toBuffer(),
    },
    'GET /photos/:id': { statuses: getRefusalStatuses(404, ['coowner']), params: { id: photo.id } },
    'POST /weather': { statuses: SIGNED_IN, body: { lat: POSITION.lat, lon: POSITION.lon } },
    'POST /positions': {
      statuses: SIGNED_IN,
      body: { boatId, ...POSITION, updatedAt: server.services.clock.now() - 60_000 },
    },
    'GET /former-balances': { statuses: SIGNED_IN },
    'GET /invitations': { statuses: SIGNED_IN },
    'POST /boats/:id/invitations': {
      statuses: getRefusalStatuses(403),
      params: { id: boatId },
      body: { email: generateEmail() },
    },
    'POST /invitations/:id/accept': {
      statuses: getRefusalStatuses(404),
      body: {},
      prepare: prepareInvitation,
    },
    'DELETE /invitations/:id': { statuses: getRefusalStatuses(403), prepare: prepareInvitation },
    'DELETE /boats/:id/members/:userId': {
      statuses: getRefusalStatuses(403),
      async prepare() {
        const { userId } = await signUpCoowner(server, boat);
        return { params: { id: boatId, userId } };
      },
    },
    'PUT /boats/:id/owner': {
      statuses: getRefusalStatuses(403),
      params: { id: boatId },
      async prepare() {
        const newOwner = await signUpCoowner(server, boat);
        onTestFinished(() => transferOwnership(newOwner, boat, owner));
        return { body: { userId: newOwner.userId } };
      },
    },
  };
}
