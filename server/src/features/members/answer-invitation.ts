import type { Invitation } from '@boat-logging/core/members/member';
import type { memberRoutes } from '@boat-logging/core/members/routes';
import { requireBoatOwner } from '../../access/boat-access';
import type { Database, DatabaseTransaction } from '../../database/connect';
import type { RouteRequest } from '../../http/register-route';
import { createFieldError, createNotFoundError, type RequestError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { getUserRow, lockUser, updateUser } from '../accounts/users';
import { scheduleJoiningMonthMail } from '../reports/monthly-schedule';
import type { MutationContext } from '../sync/mutation-handlers';
import { recordDeletion } from '../sync/scopes';
import { redeemInvitationCode } from './invitation-codes';
import { changeBoat } from './member-locks';
import { addMember } from './member-rows';
import { findInvitation } from './queries';

function createInvitationNotFoundError(): RequestError {
  return createNotFoundError('This invitation is no longer open');
}

/** The present membership that resulted from the invitation, if the user has accepted it. */
function findAcceptance(database: Database, userId: string, invitationId: string) {
  return database
    .selectFrom('boatMembers')
    .select('boatId')
    .where((eb) => eb.and({ userId, invitationId }))
    .where('leftAt', 'is', null)
    .executeTakeFirst();
}

export async function deleteInvitationRow(
  transaction: DatabaseTransaction,
  { id, boatId }: Pick<Invitation, 'id' | 'boatId'>,
): Promise<void> {
  await transaction.deleteFrom('invitations').where('id', '=', id).execute();
  await recordDeletion(transaction, { scopeId: boatId, entity: 'invitation', entityId: id });
}

/** The caller has verified that the user controls `invitation.email`. */
async function joinBoat(
  { transaction, userId, now }: MutationContext,
  invitation: Invitation,
): Promise<void> {
  const { id: invitationId, boatId, email } = invitation;
  // Until the locks were taken, the invitation could be answered and the address changed.
  if (await findAcceptance(transaction, userId, invitationId)) return;
  const user = await lockUser(transaction, userId);
  if (user.email !== email || !(await findInvitation(transaction, invitationId))) {
    throw createInvitationNotFoundError();
  }

  if (user.emailConfirmedAt === null) {
    await updateUser(transaction, userId, { emailConfirmedAt: now }, now);
  }
  await deleteInvitationRow(transaction, invitation);
  await addMember(transaction, { boatId, userId, role: 'coowner', invitationId, joinedAt: now });
  await scheduleJoiningMonthMail(transaction, user, now);
}

export async function acceptInvitation(
  services: ServerServices,
  { userId, params, body }: RouteRequest<typeof memberRoutes.acceptInvitation>,
): Promise<{ boatId: string }> {
  const user = await getUserRow(services.database, userId);
  const invitation = await findInvitation(services.database, params.id);
  if (invitation?.email !== user.email) {
    // A retry after a lost reply succeeds, although the first request consumed the invitation.
    const acceptance = await findAcceptance(services.database, userId, params.id);
    if (!acceptance) throw createInvitationNotFoundError();
    return acceptance;
  }

  // Anyone can sign up with the invited address, so an unconfirmed one proves nothing.
  if (user.emailConfirmedAt === null) {
    if (!body.code) throw createFieldError('code', 'Enter the code from the invitation email');
    await redeemInvitationCode(services, invitation, body.code);
  }
  const { boatId } = invitation;
  await changeBoat(services, { userId, boatId }, (context) => joinBoat(context, invitation));
  return { boatId };
}

/** Declines or withdraws the invitation. Does nothing if it no longer exists. */
export async function deleteInvitation(
  services: ServerServices,
  { userId, params }: RouteRequest<typeof memberRoutes.deleteInvitation>,
): Promise<void> {
  const invitation = await findInvitation(services.database, params.id);
  if (!invitation) return;
  const { id, boatId, email } = invitation;
  await changeBoat(services, { userId, boatId }, async ({ transaction }) => {
    if (!(await findInvitation(transaction, id))) return;
    const user = await getUserRow(transaction, userId);
    if (user.email !== email) await requireBoatOwner(transaction, userId, boatId);
    if (user.email === email && user.emailConfirmedAt === null) {
      // The address may belong to someone else, who must still be able to accept.
      await transaction
        .updateTable('invitations')
        .set({ hiddenForId: userId })
        .where('id', '=', id)
        .execute();
    } else {
      await deleteInvitationRow(transaction, invitation);
    }
  });
}
