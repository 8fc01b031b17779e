import { getBalances } from '@boat-logging/core/costs/balances';
import { assignMemberNames } from '@boat-logging/core/members/member-names';
import type { Mail } from '../../mail/mailer';
import type { ServerServices } from '../../services';
import { getUserRow } from '../accounts/users';
import { getBoatName } from '../boats/queries';
import { getUserBalances } from '../costs/former-balances';
import { getBoatCosts } from '../costs/queries';
import { enqueueMail } from '../mail-queue/enqueue-mail';
import type { QueuedMail } from '../mail-queue/queued-mail';
import type { MutationContext } from '../sync/mutation-handlers';
import { renderNoticeMail, type MemberNotice } from './mail/notice-mail';
import { getBoatMembers } from './queries';

async function enqueueNotice(
  { transaction, userId: ownerId, now }: MutationContext,
  boatId: string,
  recipientId: string,
  notice: Pick<MemberNotice, 'event' | 'balances'>,
): Promise<void> {
  const boatName = await getBoatName(transaction, boatId);
  const { displayName: ownerName } = await getUserRow(transaction, ownerId);
  await enqueueMail(transaction, {
    userId: recipientId,
    kind: 'memberNotice',
    payload: { ...notice, boatName, ownerName },
    idempotencyKey: null,
    dueAt: now,
  });
}

export async function enqueueRemovalNotice(
  context: MutationContext,
  boatId: string,
  recipientId: string,
): Promise<void> {
  const ownBalances = await getUserBalances(context.transaction, boatId, recipientId);
  const balances = ownBalances.map((balance) => ({ ...balance, name: null }));
  await enqueueNotice(context, boatId, recipientId, { event: 'memberRemoved', balances });
}

export function enqueueOwnershipNotice(
  context: MutationContext,
  boatId: string,
  recipientId: string,
): Promise<void> {
  return enqueueNotice(context, boatId, recipientId, {
    event: 'ownershipTransferred',
    balances: [],
  });
}

/** Co-owners get every balance. A former member gets their own, and no mail if it is settled. */
export async function enqueueDeletionNotices(
  context: MutationContext,
  boatId: string,
): Promise<void> {
  const members = assignMemberNames(await getBoatMembers(context.transaction, boatId));
  const boatBalances = getBalances(await getBoatCosts(context.transaction, boatId));

  for (const recipient of members.filter(({ userId }) => userId !== context.userId)) {
    const isPresent = recipient.leftAt === null;
    const balances = (isPresent ? members : [recipient]).flatMap((member) => {
      const name = member === recipient ? null : member.name;
      return boatBalances
        .filter(({ userId }) => userId === member.userId)
        .map(({ amount, currency }) => ({ name, amount, currency }));
    });
    if (isPresent || balances.length > 0) {
      await enqueueNotice(context, boatId, recipient.userId, { event: 'boatDeleted', balances });
    }
  }
}

export async function composeNoticeMail(
  { database }: ServerServices,
  { userId, payload }: QueuedMail<'memberNotice'>,
): Promise<Mail | null> {
  const { email, emailConfirmedAt } = await getUserRow(database, userId);
  // A boat's creator may never have confirmed the address, which can then be a stranger's.
  return emailConfirmedAt === null ? null : { ...renderNoticeMail(payload), to: email };
}
