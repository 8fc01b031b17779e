import { findUserRowById } from '../accounts/users';
import { getMemberRoles } from '../boats/queries';
import { deleteInvitationRow } from '../members/answer-invitation';
import { addMember, endMembership, setOwner } from '../members/member-rows';
import { findInvitation, findMembership, findSuccessor } from '../members/queries';
import type { RevocationHandlers } from './revocation';

export const boatHandlers = {
  async boatLeft({ database }, { boatId, userId }, revokedAt) {
    const member = await findMembership(database, boatId, userId);
    const successor = await findSuccessor(database, boatId, userId);
    // A boat needs an owner, so its only member in the backup stays.
    if (member?.leftAt !== null || !successor) return;
    await database.transaction().execute(async (transaction) => {
      // The member is still the owner if the backup lacks the account that the boat passed to.
      if (member.role === 'owner') await setOwner(transaction, boatId, successor.userId);
      await endMembership(transaction, member, revokedAt);
    });
  },

  async boatTransferred({ database }, { boatId, userId }, revokedAt) {
    const memberRoles = await getMemberRoles(database, boatId);
    if (memberRoles.size === 0 || !(await findUserRowById(database, userId))) return;
    await database.transaction().execute(async (transaction) => {
      if (!memberRoles.has(userId)) {
        const member = { boatId, userId, invitationId: null, joinedAt: revokedAt };
        await addMember(transaction, { ...member, role: 'coowner' });
      }
      await setOwner(transaction, boatId, userId);
    });
  },

  async invitationDeleted({ database }, { id }) {
    const invitation = await findInvitation(database, id);
    if (!invitation) return;
    await database
      .transaction()
      .execute((transaction) => deleteInvitationRow(transaction, invitation));
  },
} satisfies Partial<RevocationHandlers>;
