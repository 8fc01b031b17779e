import type { Mutation, MutationName } from '@boat-logging/core/sync/mutations';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { Database } from '../database/connect';
import { getMemberRoles } from '../features/boats/queries';
import type { MutationContext } from '../features/sync/mutation-handlers';
import { canCreateLink, canUpdateLink } from './link-access';

/** The record that a mutation names, and the scope that the client claims it is in. */
type Target = Pick<Mutation, 'scopeId' | 'entityId'>;

/** The tables whose records have an author and a boat. */
type AuthoredTable = 'trips' | 'logEntries';

/** A mutation without a rule does not compile. */
type MutationRules = {
  [Name in MutationName]: (
    context: MutationContext,
    mutation: Mutation<Name>,
  ) => boolean | Promise<boolean>;
};

/** The user's own scope first, then one for each boat that the user is a member of. */
export function getReadableScopes(database: Database, userId: string) {
  const scopeIds = database
    .selectFrom('boatMembers')
    .select('boatId as id')
    .where('userId', '=', userId)
    .unionAll(database.selectFrom('users').select('id').where('id', '=', userId));
  return database
    .selectFrom('scopes')
    .select(['id', 'version'])
    .where('id', 'in', scopeIds)
    .orderBy((eb) => eb('id', '=', userId), 'desc')
    .orderBy('id')
    .execute();
}

/** Those of `scopeIds` that the user lost through a removal or a deletion. */
export async function getRemovedScopeIds(
  database: Database,
  userId: string,
  scopeIds: string[],
): Promise<string[]> {
  if (scopeIds.length === 0) return [];
  const removals = await database
    .selectFrom('scopeRemovals')
    .select('scopeId')
    .where('userId', '=', userId)
    .where('scopeId', 'in', scopeIds)
    .execute();
  return removals.map(({ scopeId }) => scopeId);
}

async function isBoatMember(database: Database, userId: string, boatId: string): Promise<boolean> {
  return (await getMemberRoles(database, boatId)).has(userId);
}

/** Points outside a trip's ranges, such as the drive home, are for its author only. */
export async function getTrackAccess(
  database: Database,
  userId: string,
  trip: Trip,
): Promise<'wholeRecordings' | 'rangesOnly' | 'none'> {
  if (trip.userId === userId) return 'wholeRecordings';
  return (await isBoatMember(database, userId, trip.boatId)) ? 'rangesOnly' : 'none';
}

async function isNewOrRemovedScope(
  { transaction, userId, isNewScope }: MutationContext,
  scopeId: string,
): Promise<boolean> {
  return isNewScope || (await getRemovedScopeIds(transaction, userId, [scopeId])).length > 0;
}

/** Also true for an unused id, and for the user's deleted boat, where the handlers do nothing. */
async function canCreateOrDeleteBoat(context: MutationContext, target: Target): Promise<boolean> {
  if (target.scopeId !== target.entityId) return false;
  const memberRoles = await getMemberRoles(context.transaction, target.entityId);
  if (memberRoles.size === 0) return isNewOrRemovedScope(context, target.scopeId);
  return memberRoles.get(context.userId) === 'owner';
}

/** A record is 'foreign' if it has another author, or is not in the scope that the client claims. */
async function getOwnership(
  { transaction, userId }: MutationContext,
  table: AuthoredTable,
  { scopeId, entityId }: Target,
): Promise<'own' | 'foreign' | 'absent'> {
  const record = await transaction
    .selectFrom(table)
    .select(['userId', 'boatId'])
    .where('id', '=', entityId)
    .executeTakeFirst();
  if (!record) return 'absent';
  return record.userId === userId && record.boatId === scopeId ? 'own' : 'foreign';
}

async function canWriteRecord(
  context: MutationContext,
  table: AuthoredTable,
  target: Target,
): Promise<boolean> {
  return (
    (await isBoatMember(context.transaction, context.userId, target.scopeId)) &&
    (await getOwnership(context, table, target)) !== 'foreign'
  );
}

async function canDeleteRecord(
  context: MutationContext,
  table: AuthoredTable,
  target: Target,
): Promise<boolean> {
  if (await canWriteRecord(context, table, target)) return true;
  // The record was deleted with its boat, or never accepted, so the handler does nothing.
  const isAbsent = (await getOwnership(context, table, target)) === 'absent';
  return isAbsent && isNewOrRemovedScope(context, target.scopeId);
}

async function canUseRecordings(
  { transaction, userId }: MutationContext,
  recordingIds: string[],
): Promise<boolean> {
  const foreignRecording = await transaction
    .selectFrom('recordings')
    .select('id')
    .where('id', 'in', recordingIds)
    .where('userId', '!=', userId)
    .executeTakeFirst();
  return foreignRecording === undefined;
}

function canWriteRecording(context: MutationContext, { scopeId, entityId }: Target) {
  return scopeId === context.userId && canUseRecordings(context, [entityId]);
}

const mutationRules: MutationRules = {
  'user.update': ({ userId }, { scopeId, entityId }) => scopeId === userId && entityId === userId,

  'boat.create': (context, mutation) =>
    mutation.fields.ownerId === context.userId && canCreateOrDeleteBoat(context, mutation),

  'boat.update': ({ transaction, userId }, { scopeId, entityId }) =>
    scopeId === entityId && isBoatMember(transaction, userId, entityId),

  'boat.delete': canCreateOrDeleteBoat,

  'recording.appendChunk': canWriteRecording,

  'recording.delete': canWriteRecording,

  'trip.create': async (context, mutation) => {
    const { userId, boatId, ranges } = mutation.fields;
    if (userId !== context.userId || boatId !== mutation.scopeId) return false;
    const recordingIds = ranges.map((range) => range.recordingId);
    return (
      (await canWriteRecord(context, 'trips', mutation)) && canUseRecordings(context, recordingIds)
    );
  },

  'trip.update': (context, target) => canWriteRecord(context, 'trips', target),

  'trip.delete': (context, target) => canDeleteRecord(context, 'trips', target),

  'logEntry.create': async (context, mutation) =>
    mutation.fields.userId === context.userId &&
    (await canWriteRecord(context, 'logEntries', mutation)) &&
    canUseRecordings(context, [mutation.fields.recordingId]),

  'logEntry.delete': (context, target) => canDeleteRecord(context, 'logEntries', target),

  'shareLink.create': canCreateLink,

  'shareLink.update': canUpdateLink,
};

export async function canMutate<Name extends MutationName>(
  context: MutationContext,
  mutation: Mutation<Name>,
): Promise<boolean> {
  return mutationRules[mutation.name](context, mutation);
}
