import { randomUUID } from 'node:crypto';
import { normalizeEmail } from '@boat-logging/core/accounts/credentials';
import { MAX_MEMBER_COUNT } from '@boat-logging/core/costs/cost';
import type { memberRoutes } from '@boat-logging/core/members/routes';
import { requireBoatOwner } from '../../access/boat-access';
import type { Database } from '../../database/connect';
import type { RouteRequest } from '../../http/register-route';
import { createFieldError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { findUserRowByEmail } from '../accounts/users';
import { getMemberRoles } from '../boats/queries';
import { countAttempt } from '../rate-limits/rate-limits';
import { recordChange } from '../sync/scopes';
import { issueInvitationCode, type InvitationKey } from './invitation-codes';
import { getInvitationMailLimits } from './invitation-limits';
import { changeBoat } from './member-locks';

async function validateInvitation(
  database: Database,
  inviterId: string,
  { boatId, email }: InvitationKey,
): Promise<void> {
  await requireBoatOwner(database, inviterId, boatId);
  const memberRoles = await getMemberRoles(database, boatId);
  const invitee = await findUserRowByEmail(database, email);
  if (invitee && memberRoles.has(invitee.id)) {
    throw createFieldError('email', 'This person is already a member of the boat');
  }
  // Invitations count as members, so that accepting one never exceeds the limit.
  const otherInvitations = await database
    .selectFrom('invitations')
    .select('id')
    .where('boatId', '=', boatId)
    .where('email', '!=', email)
    .execute();
  if (memberRoles.size + otherInvitations.length >= MAX_MEMBER_COUNT) {
    throw createFieldError(
      'email',
      `A boat can have at most ${MAX_MEMBER_COUNT} members, counting invitations`,
    );
  }
}

/** The reply is the same whether or not the address has an account. */
export async function inviteMember(
  services: ServerServices,
  {
    userId,
    params: { id: boatId },
    body,
    ipAddress,
  }: RouteRequest<typeof memberRoutes.inviteMember>,
): Promise<void> {
  const key = { boatId, email: normalizeEmail(body.email) };
  await validateInvitation(services.database, userId, key);
  await countAttempt(services, getInvitationMailLimits(userId, key.email, ipAddress));
  // Before the transaction, so that SMTP holds no lock and a failed mail leaves no invitation.
  await issueInvitationCode(services, userId, key);

  await changeBoat(services, { userId, boatId }, async ({ transaction, now }) => {
    // The members may have changed while the mail was being sent.
    await validateInvitation(transaction, userId, key);
    const { id } = await transaction
      .insertInto('invitations')
      .values({ ...key, id: randomUUID(), inviterId: userId, createdAt: now })
      .onConflict((conflict) =>
        conflict.columns(['boatId', 'email']).doUpdateSet({ inviterId: userId, hiddenForId: null }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordChange(transaction, { scopeId: boatId, entity: 'invitation', entityId: id });
  });
}
