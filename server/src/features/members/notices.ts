import { getBalances } from '@boat-logging/core/costs/balances';
import { assignMemberNames, getMemberName } from '@boat-logging/core/members/member-names';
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
  { transaction, userId: actorId, now }: MutationContext,
  recipientId: string,
  notice: MemberNotice,
): Promise<void> {
  await enqueueMail(transaction, {
    userId: recipientId,
    kind: 'memberNotice',
    payload: { ...notice, actorId },
    idempotencyKey: null,
    dueAt: now,
  });
}

async function getOwnerAndBoatNames({ transaction, userId }: MutationContext, boatId: string) {
  const { displayName: ownerName } = await getUserRow(transaction, userId);
  return { ownerName, boatName: await getBoatName(transaction, boatId) };
}

export async function enqueueRemovalNotice(
  context: MutationContext,
  boatId: string,
  recipientId: string,
): Promise<void> {
  const names = await getOwnerAndBoatNames(context, boatId);
  const ownBalances = await getUserBalances(context.transaction, boatId, recipientId);
  const balances = ownBalances.map((balance) => ({ ...balance, name: null }));
  await enqueueNotice(context, recipientId, { event: 'memberRemoved', ...names, balances });
}

/** Tells the remaining members that the user has left, and with what balance. */
export async function enqueueDepartureNotices(
  context: MutationContext,
  boatId: string,
): Promise<void> {
  const { transaction, userId } = context;
  const boatName = await getBoatName(transaction, boatId);
  const members = assignMemberNames(await getBoatMembers(transaction, boatId));
  const memberName = getMemberName(members, userId);
  const memberBalances = await getUserBalances(transaction, boatId, userId);
  const balances = memberBalances.map((balance) => ({ ...balance, name: memberName }));
  for (const recipient of members.filter(({ leftAt }) => leftAt === null)) {
    await enqueueNotice(context, recipient.userId, {
      event: 'memberLeft',
      memberName,
      boatName,
      balances,
    });
  }
}

export async function enqueueOwnershipNotice(
  context: MutationContext,
  boatId: string,
  recipientId: string,
): Promise<void> {
  const names = await getOwnerAndBoatNames(context, boatId);
  await enqueueNotice(context, recipientId, {
    event: 'ownershipTransferred',
    ...names,
    balances: [],
  });
}

/** Co-owners get every balance. A former member gets their own, and no mail if it is settled. */
export async function enqueueDeletionNotices(
  context: MutationContext,
  boatId: string,
): Promise<void> {
  const names = await getOwnerAndBoatNames(context, boatId);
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
      await enqueueNotice(context, recipient.userId, { event: 'boatDeleted', ...names, balances });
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
