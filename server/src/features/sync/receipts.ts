import { intersection } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { sql } from 'kysely';
import { MAX_BACKUP_AGE_MS } from '@boat-logging/core/sync/backup-age';
import { mutations, type Mutation } from '@boat-logging/core/sync/mutations';
import type { Receipt } from '@boat-logging/core/sync/routes';
import { TripDetails } from '@boat-logging/core/trips/trip';
import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import { RequestError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import type { MutationContext } from './mutation-handlers';

/** About 200 KB of ids. A phone replays its older entries, and the server skips them. */
const MAX_APPLIED_ENTRY_COUNT = 5000;
/** Keeps the purge of a backlog under the statement timeout. */
const PURGE_BATCH_SIZE = 20_000;

/** The fields of `mutation` for which the last write wins. */
function getEditedFieldNames({ name, fields }: Mutation): string[] {
  const fieldNames = Object.keys(fields);
  if (name.endsWith('.update')) return fieldNames;
  if (name !== 'trip.setTrack') return [];
  return intersection(fieldNames, Object.keys(TripDetails.properties));
}

/** The entries that a replay must apply before `mutation`, whichever phones hold them. */
async function getPreviousIds(database: Database, { name, entityId }: Mutation) {
  const { entity, operation } = mutations[name];
  if (entity === null || operation === 'create') return [];
  const receipts = database.selectFrom('receipts').select('entryId');
  const recordReceipts = receipts.where('entityId', '=', entityId);

  // Splits, merges and moves do not commute, so a trip's entries keep their whole order.
  const rows = await (
    entity === 'trip'
      ? recordReceipts.orderBy('acceptedAt', 'desc')
      : recordReceipts.where('name', '=', `${entity}.create`).orderBy('acceptedAt')
  )
    .limit(1)
    .execute();
  if (name === 'boat.delete') {
    // Otherwise the deletion would include the trips that had been moved to another boat.
    const moves = receipts.where('scopeId', '=', entityId).where('name', '=', 'trip.move');
    rows.push(...(await moves.execute()));
  }
  return rows.map(({ entryId }) => entryId);
}

/** A replayed entry keeps its `originalReceipt`, and with it its position in the order of writes. */
export async function saveReceipt(
  { transaction, userId, now }: MutationContext,
  entryId: string,
  mutation: Mutation,
  originalReceipt?: Receipt,
): Promise<void> {
  const { name, scopeId, entityId } = mutation;
  await transaction
    .insertInto('receipts')
    .values({
      userId,
      entryId,
      name,
      scopeId,
      entityId,
      fieldNames: getEditedFieldNames(mutation),
      acceptedAt: Math.min(originalReceipt?.acceptedAt ?? now, now),
      previousIds: originalReceipt?.previousIds ?? (await getPreviousIds(transaction, mutation)),
    })
    .execute();
}

export function getReceipts(database: Database, userId: string, entryIds: string[]) {
  return database
    .selectFrom('receipts')
    .select(['entryId', 'acceptedAt', 'previousIds'])
    .where('userId', '=', userId)
    .where('entryId', '=', matchAnyId(entryIds))
    .execute();
}

export async function getAppliedEntryIds(database: Database, userId: string): Promise<string[]> {
  const receipts = await database
    .selectFrom('receipts')
    .select('entryId')
    .where('userId', '=', userId)
    .orderBy('acceptedAt', 'desc')
    .limit(MAX_APPLIED_ENTRY_COUNT)
    .execute();
  return receipts.map(({ entryId }) => entryId);
}

/** Throws a 409 while a previous entry is missing. Omits the fields that later writes have set. */
export async function prepareReplay(
  database: Database,
  mutation: Mutation,
  { acceptedAt, previousIds }: Receipt,
): Promise<Mutation> {
  // Outcomes, because the receipts of those entries may have been purged.
  const previousOutcomes = await database
    .selectFrom('pushOutcomes')
    .select('entryId')
    .where('entryId', '=', matchAnyId(previousIds))
    .where('error', 'is', null)
    .execute();
  if (previousOutcomes.length < previousIds.length) {
    const message = 'This change waits for an earlier one from another phone';
    throw new RequestError({ statusCode: 409, code: 'replay_out_of_order', message });
  }

  const fieldNames = getEditedFieldNames(mutation);
  if (fieldNames.length === 0) return mutation;
  const laterReceipts = await database
    .selectFrom('receipts')
    .select('fieldNames')
    .where('entityId', '=', mutation.entityId)
    .where('acceptedAt', '>', acceptedAt)
    .execute();
  const laterFieldNames = laterReceipts.flatMap((receipt) => receipt.fieldNames);
  const fields: Record<string, unknown> = { ...mutation.fields };
  return {
    ...mutation,
    fields: omit(fields, intersection(fieldNames, laterFieldNames)),
  } as Mutation;
}

/** Keeps the receipts of edits, which protect their fields from a replay however late it is. */
export async function purgeReceipts({ database, clock }: ServerServices): Promise<void> {
  await sql`
    delete from receipts where (entry_id, user_id) in (
      select entry_id, user_id from receipts
      where field_names = '{}' and accepted_at < ${clock.now() - MAX_BACKUP_AGE_MS}
      limit ${PURGE_BATCH_SIZE}
    )
  `.execute(database);
}
