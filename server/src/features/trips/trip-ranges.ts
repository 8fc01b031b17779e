import { isEqual } from 'es-toolkit/predicate';
import type { ExpectedTrips, Trip } from '@boat-logging/core/trips/trip';
import type { DatabaseTransaction } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import { createFieldError } from '../../http/request-error';
import type { MutationContext } from '../sync/mutation-handlers';
import { lockRecordings } from '../track/recordings';
import { loadTrips } from './queries';
import { overlapsRange } from './trip-chunks';

/** Throws a 409 unless each of `expectedTrips` is the user's, on `boatId`, with those ranges. */
export async function requireExpectedTrips(
  { transaction, userId }: MutationContext,
  boatId: string,
  expectedTrips: ExpectedTrips = [],
): Promise<void> {
  for (const { id, ranges } of expectedTrips) {
    const [trip] = await loadTrips(transaction, [id]);
    if (trip?.userId !== userId || trip.boatId !== boatId || !isEqual(trip.ranges, ranges)) {
      const message = 'This trip was changed on another phone, so your edit was undone';
      throw createFieldError('expectedTrips', message, { statusCode: 409, code: 'trip_conflict' });
    }
  }
}

/** Checks that each range overlaps a stored chunk of the author's, and locks its recording. */
export async function validateTrack(
  transaction: DatabaseTransaction,
  userId: string,
  { startedAt, endedAt, ranges }: Pick<Trip, 'startedAt' | 'endedAt' | 'ranges'>,
): Promise<void> {
  if (endedAt < startedAt) {
    throw createFieldError('endedAt', "The end time can't be before the start time");
  }
  const recordingIds = ranges.map((range) => range.recordingId);
  await lockRecordings(transaction, recordingIds);
  const chunks = await transaction
    .selectFrom('chunks')
    .innerJoin('recordings', 'recordings.id', 'chunks.recordingId')
    .select(['recordingId', 'firstPointAt', 'lastPointAt'])
    .where('recordingId', 'in', recordingIds)
    .where('userId', '=', userId)
    .execute();

  for (const range of ranges) {
    if (range.to < range.from) {
      throw createFieldError('ranges', "Ranges can't end before they start");
    }
    if (!chunks.some((chunk) => overlapsRange(chunk, range))) {
      throw createFieldError('ranges', 'Ranges must cover an uploaded track');
    }
  }
}

export async function insertRanges(
  transaction: DatabaseTransaction,
  tripId: string,
  ranges: Trip['ranges'],
): Promise<void> {
  const rows = ranges.map(({ recordingId, from, to }, index) => ({
    tripId,
    index,
    recordingId,
    startsAt: from,
    endsAt: to,
  }));
  await transaction.insertInto('tripRanges').values(rows).execute();
  await transaction
    .insertInto('tripRecordings')
    .values(ranges.map(({ recordingId }) => ({ tripId, recordingId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The trip stops retaining a recording that passes entirely to another trip's `otherRanges`. */
export async function replaceRanges(
  transaction: DatabaseTransaction,
  { id, ranges }: Pick<Trip, 'id' | 'ranges'>,
  otherRanges: Trip['ranges'] = [],
): Promise<void> {
  await transaction.deleteFrom('tripRanges').where('tripId', '=', id).execute();
  await transaction
    .deleteFrom('tripRecordings')
    .where('tripId', '=', id)
    .where('recordingId', '=', matchAnyId(otherRanges.map((range) => range.recordingId)))
    .execute();
  await insertRanges(transaction, id, ranges);
}
