import { once } from 'es-toolkit/function';
import { sql } from 'kysely';
import { FORMER_MEMBER_NAME } from '@boat-logging/core/members/member-names';
import type { DatabaseTransaction } from '../../database/connect';
import type { Mail } from '../../mail/mailer';
import type { ServerServices } from '../../services';
import { revokeUserSessions } from '../accounts/sessions';
import type { UserRow } from '../accounts/tables';
import { deleteInvitationRow } from '../members/answer-invitation';
import { lockMemberships } from '../members/member-locks';
import { getMemberships } from '../members/queries';
import { selectUserPushTokens } from '../push/push-tokens';
import { lockScope } from '../sync/scopes';
import { composeFloatPlanNotices, sendFloatPlanNotice } from './float-plan-notices';
import { insertFormerMember } from './former-member';
import { leaveBoats } from './leave-boats';
import { leaveCommunity } from './leave-community';

export interface VerifiedUser extends UserRow {
  /** If false, the address may be a stranger's, whose invitations and codes must stay. */
  isEmailOwner: boolean;
}

function getInvitations(transaction: DatabaseTransaction, user: VerifiedUser) {
  return transaction
    .selectFrom('invitations')
    .select(['id', 'boatId'])
    .where((eb) => eb.or({ inviterId: user.id, ...(user.isEmailOwner && { email: user.email }) }))
    .execute();
}

/** Deletes what refers to the user without a foreign key, and so does not cascade. */
async function purgeQueues(transaction: DatabaseTransaction, user: VerifiedUser): Promise<void> {
  const pushTokens = selectUserPushTokens(transaction, user.id);
  await transaction.deleteFrom('pushTickets').where('token', 'in', pushTokens).execute();
  await transaction.deleteFrom('queuedPushes').where('senderId', '=', user.id).execute();

  // A member notice holds names, past names too. A finished one is never read.
  await sql`
    delete from queued_mails
    where (kind = 'memberNotice' and status != 'pending')
      or (kind = 'abuseReport' and payload->>'reportId' in (
        select id::text from abuse_reports where reported_user_id = ${user.id}
      ))
  `.execute(transaction);
  await sql`
    update queued_mails
    set payload = (payload - 'actorId') || ${{ memberName: FORMER_MEMBER_NAME, balances: [] }}
    where kind = 'memberNotice' and payload->>'event' = 'memberLeft'
      and payload->>'actorId' = ${user.id}
  `.execute(transaction);
  await sql`
    update queued_mails set payload = (payload - 'actorId') || '{"ownerName": ""}'
    where kind = 'memberNotice'
      and coalesce(payload->>'actorId' = ${user.id}, payload->>'ownerName' = ${user.displayName})
  `.execute(transaction);
}

async function deleteUserRows(transaction: DatabaseTransaction, user: VerifiedUser): Promise<void> {
  await transaction
    .deleteFrom('oneTimeCodes')
    .where('email', '=', user.email)
    .$if(!user.isEmailOwner, (query) =>
      query.where('purpose', 'in', ['confirmEmail', 'deleteAccount']),
    )
    .execute();
  // Only its owner's entries and posts refer to a photo. `purgePhotos` deletes the files.
  await transaction
    .updateTable('photos')
    .set({ userId: null, referenceCount: 0, expiresAt: 0 })
    .where('userId', '=', user.id)
    .execute();
  await transaction.deleteFrom('recordings').where('userId', '=', user.id).execute();
  await revokeUserSessions(transaction, user.id);
  await transaction.deleteFrom('users').where('id', '=', user.id).execute();
  await transaction.deleteFrom('scopes').where('id', '=', user.id).execute();
}

/** Deletes all of the user's data, and returns the notices that their shore contacts are due. */
export async function eraseUser(
  transaction: DatabaseTransaction,
  user: VerifiedUser,
  now: number,
): Promise<Mail[]> {
  const userId = user.id;
  await lockMemberships(transaction, userId);
  const invitations = await getInvitations(transaction, user);
  const memberships = await getMemberships(transaction, userId);
  const boatIds = [...invitations, ...memberships].map(({ boatId }) => boatId).sort();
  for (const scopeId of [...boatIds, userId]) await lockScope(transaction, scopeId);

  const floatPlanNotices = await composeFloatPlanNotices(transaction, userId);
  for (const invitation of invitations) await deleteInvitationRow(transaction, invitation);
  const context = { transaction, userId, now, isNewScope: false };
  const getFormerMemberId = once(() => insertFormerMember(context));
  await leaveBoats({ ...context, getFormerMemberId });
  await leaveCommunity({ ...context, getFormerMemberId });
  await purgeQueues(transaction, user);
  await deleteUserRows(transaction, user);
  return floatPlanNotices;
}

/** Deletes all of the user's data or none of it. Does nothing if they are already deleted. */
export function deleteUser(services: ServerServices, user: VerifiedUser): Promise<void> {
  return services.database.transaction().execute(async (transaction) => {
    const floatPlanNotices = await eraseUser(transaction, user, services.clock.now());
    // Last and before the commit, so that a plan ends if and only if its contact is told.
    for (const mail of floatPlanNotices) await sendFloatPlanNotice(services, mail);
  });
}
