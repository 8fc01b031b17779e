import type { Trip } from '@boat-logging/core/trips/trip';
import type { Database } from '../database/connect';
import type { MutationContext } from '../features/sync/mutation-handlers';
import { isBoatMember } from './boat-access';
import type { Target } from './scope-access';

/** Points outside a trip's ranges, such as the drive home, are for its author only. */
export async function getTrackAccess(
  database: Database,
  userId: string,
  trip: Trip,
): Promise<'wholeRecordings' | 'rangesOnly' | 'none'> {
  if (trip.userId === userId) return 'wholeRecordings';
  return (await isBoatMember(database, userId, trip.boatId)) ? 'rangesOnly' : 'none';
}

export async function canUseRecordings(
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

export function canWriteRecording(context: MutationContext, { scopeId, entityId }: Target) {
  return scopeId === context.userId && canUseRecordings(context, [entityId]);
}
