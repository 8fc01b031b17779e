import { getExpiryTime } from '@boat-logging/core/sharing/link-status';
import { MAX_DUE_DAYS, type ShareLink } from '@boat-logging/core/sharing/share-link';
import { DAY_MS } from '@boat-logging/core/time/durations';
import type { DatabaseTransaction } from '../../database/connect';
import { createFieldError, createNotFoundError } from '../../http/request-error';
import { armFloatPlan, closeFloatPlan, extendFloatPlan } from '../float-plans/schedule';
import type { MutationContext, MutationHandlers } from '../sync/mutation-handlers';
import { hasRecordedChange, lockScope, recordChange } from '../sync/scopes';
import type { ShareLinkRow } from './tables';

function findLinkRow(transaction: DatabaseTransaction, id: string) {
  // The lock orders this change against an overdue alert that is being composed.
  return transaction
    .selectFrom('shareLinks')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

function validateDueTime({ options, dueAt }: Pick<ShareLink, 'options' | 'dueAt'>, now: number) {
  if (options.kind !== 'floatPlan') {
    if (dueAt !== null) throw createFieldError('dueAt', 'Only a float plan has a due time');
    return;
  }
  if (dueAt === null) throw createFieldError('dueAt', 'A float plan needs a due time');
  // The extra day allows any time on the last date, in any time zone.
  if (dueAt > now + (MAX_DUE_DAYS + 1) * DAY_MS) {
    throw createFieldError('dueAt', `The due time must be within ${MAX_DUE_DAYS} days`);
  }
}

async function insertLink(
  { transaction, now, clockLagMs = 0 }: MutationContext,
  link: ShareLink,
): Promise<ShareLinkRow> {
  const { id, userId, boatId, options } = link;
  // A phone clock that is ahead must not extend the link.
  const createdAt = Math.min(link.createdAt, now);
  // One that is behind must not shorten it. `createdAt` stays comparable with the phone's fixes.
  const expiresAt = getExpiryTime({ createdAt: Math.min(createdAt + clockLagMs, now), options });
  const boatSnapshot = await transaction
    .selectFrom('boats')
    .select(['name', 'type', 'lengthM', 'homePort'])
    .where('id', '=', boatId)
    .executeTakeFirstOrThrow();
  const row = await transaction
    .insertInto('shareLinks')
    .values({
      ...link,
      createdAt,
      endedAt: link.endedAt === null ? null : Math.min(link.endedAt, now),
      expiresAt,
      tripId: 'tripId' in options ? options.tripId : null,
      boatSnapshot,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) {
    const message = 'This link is already in use, make a new one';
    throw createFieldError('token', message, { statusCode: 409, code: 'token_conflict' });
  }
  await recordChange(transaction, { scopeId: userId, entity: 'shareLink', entityId: id });
  return row;
}

async function updateLink(
  transaction: DatabaseTransaction,
  { id, userId }: ShareLinkRow,
  values: { dueAt: number } | { endedAt: number },
): Promise<void> {
  await transaction.updateTable('shareLinks').set(values).where('id', '=', id).execute();
  await recordChange(transaction, { scopeId: userId, entity: 'shareLink', entityId: id });
}

async function endLink(
  context: MutationContext,
  link: ShareLinkRow,
  endedAt: number,
): Promise<void> {
  if (link.endedAt !== null) return;
  await updateLink(context.transaction, link, { endedAt: Math.min(endedAt, context.now) });
  if (link.options.kind === 'floatPlan') await closeFloatPlan(context, link);
}

/** Ends the matching links, except float plans: only a check-in ends those. */
export async function endLinks(
  context: MutationContext,
  filter: { userId: string; boatId?: string; tripId?: string },
  kinds: Exclude<ShareLink['options']['kind'], 'floatPlan'>[] = ['timed', 'untilTripEnd', 'trip'],
): Promise<void> {
  await lockScope(context.transaction, filter.userId);
  const links = await context.transaction
    .selectFrom('shareLinks')
    .selectAll()
    .where((eb) => eb.and(filter))
    .where((eb) => eb(eb.ref('options', '->>').key('kind'), 'in', kinds))
    .execute();
  for (const link of links) await endLink(context, link, context.now);
}

/** A finished trip's links show its boat, and end when the user loses that boat. */
export async function moveTripLinks(
  { transaction, userId }: MutationContext,
  tripId: string,
  boatId: string,
): Promise<void> {
  await lockScope(transaction, userId);
  const links = await transaction
    .updateTable('shareLinks')
    .set({ boatId })
    .where((eb) => eb.and({ userId, tripId }))
    .where((eb) => eb(eb.ref('options', '->>').key('kind'), '=', 'trip'))
    .returning('id')
    .execute();
  for (const { id } of links) {
    await recordChange(transaction, { scopeId: userId, entity: 'shareLink', entityId: id });
  }
}

/** True if the arrival or the deletion of the link's trip, which ends it, preceded the link. */
async function isEndedByTrip(
  transaction: DatabaseTransaction,
  { boatId, tripId, options }: ShareLinkRow,
): Promise<boolean> {
  if (tripId === null) return false;
  const key = { scopeId: boatId, entity: 'trip', entityId: tripId } as const;
  return hasRecordedChange(
    transaction,
    options.kind === 'trip' ? { ...key, isDeleted: true } : key,
  );
}

export const shareLinkMutationHandlers = {
  async 'shareLink.create'(context, { entityId: id, fields }) {
    const { transaction, now } = context;
    const storedLink = await findLinkRow(transaction, id);
    if (storedLink) {
      // A re-sent create can carry an ending that a restored backup lacks.
      if (fields.endedAt !== null) await endLink(context, storedLink, fields.endedAt);
      return;
    }
    validateDueTime(fields, now);
    const link = await insertLink(context, { ...fields, id });
    if (link.endedAt !== null) return;
    if (link.options.kind === 'floatPlan') await armFloatPlan(context, link);
    if (await isEndedByTrip(transaction, link)) await endLink(context, link, now);
  },

  async 'shareLink.update'(context, { entityId: id, fields: { dueAt, endedAt } }) {
    const link = await findLinkRow(context.transaction, id);
    if (endedAt !== undefined) {
      // A link that was never accepted needs no ending.
      if (link) await endLink(context, link, endedAt);
      return;
    }
    if (dueAt === undefined || dueAt === link?.dueAt) return;
    if (link?.endedAt !== null) throw createNotFoundError('This float plan has ended');
    validateDueTime({ ...link, dueAt }, context.now);
    await updateLink(context.transaction, link, { dueAt });
    await extendFloatPlan(context, link, dueAt);
  },
} satisfies Partial<MutationHandlers>;
