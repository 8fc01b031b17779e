import type { Trip } from '@boat-logging/core/trips/trip';
import type { DatabaseTransaction } from '../../database/connect';
import { createFieldError, createNotFoundError } from '../../http/request-error';
import { getUserRow } from '../accounts/users';
import { deleteLogEntries } from '../log-entries/mutations';
import { scheduleMonthlyMails } from '../reports/monthly-schedule';
import { scheduleNightlyMail } from '../reports/nightly-schedule';
import { endLinks } from '../sharing/mutations';
import type { MutationHandlers } from '../sync/mutation-handlers';
import { hasRecordedChange, recordChange, recordDeletion } from '../sync/scopes';
import { deleteUnusedRecordings, lockRecordings } from '../track/recordings';
import { overlapsRange } from './trip-chunks';

/** Checks that each range overlaps a stored chunk of the author's, and locks its recording. */
async function validateRanges(
  transaction: DatabaseTransaction,
  { userId, ranges }: Pick<Trip, 'userId' | 'ranges'>,
): Promise<void> {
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

/** Deletes the matching trips, and their recordings unless another trip uses them. */
export async function deleteTrips(
  transaction: DatabaseTransaction,
  filter: { boatId: string; id?: string },
): Promise<{ deletedCount: number }> {
  const recordings = await transaction
    .selectFrom('trips')
    .where((eb) => eb.and(filter))
    .innerJoin('tripRanges', 'tripRanges.tripId', 'trips.id')
    .select('recordingId')
    .execute();
  const { numDeletedRows } = await transaction
    .deleteFrom('trips')
    .where((eb) => eb.and(filter))
    .executeTakeFirst();
  const recordingIds = recordings.map(({ recordingId }) => recordingId);
  const deletedRecordingIds = await deleteUnusedRecordings(transaction, recordingIds);
  await deleteLogEntries(transaction, 'recordingId', deletedRecordingIds);
  return { deletedCount: Number(numDeletedRows) };
}

export const tripMutationHandlers = {
  async 'trip.create'(context, { scopeId, entityId, fields }) {
    const { transaction, userId, now } = context;
    // A re-sent create: the trip exists, or has been deleted.
    if (await hasRecordedChange(transaction, { scopeId, entity: 'trip', entityId })) return;
    if (fields.endedAt < fields.startedAt) {
      throw createFieldError('endedAt', "The end time can't be before the start time");
    }
    // First, because a user's scope is always locked before a recording.
    await endLinks(context, { userId, tripId: entityId }, ['untilTripEnd']);
    await validateRanges(transaction, fields);

    const { ranges, ...columns } = fields;
    const rangeRows = ranges.map(({ recordingId, from, to }, index) => ({
      tripId: entityId,
      index,
      recordingId,
      startsAt: from,
      endsAt: to,
    }));
    await transaction
      .insertInto('trips')
      .values({ ...columns, id: entityId })
      .execute();
    await transaction.insertInto('tripRanges').values(rangeRows).execute();
    await recordChange(transaction, { scopeId, entity: 'trip', entityId });

    const trip = { ...fields, id: entityId };
    await scheduleNightlyMail(transaction, await getUserRow(transaction, userId), trip, now);
    await scheduleMonthlyMails(transaction, trip, now);
  },

  async 'trip.update'({ transaction }, { scopeId, entityId, fields }) {
    const { numUpdatedRows } = await transaction
      .updateTable('trips')
      .set(fields)
      .where('boatId', '=', scopeId)
      .where('id', '=', entityId)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw createNotFoundError('This trip has been deleted');
    await recordChange(transaction, { scopeId, entity: 'trip', entityId });
  },

  async 'trip.delete'(context, { scopeId, entityId }) {
    const { transaction, userId } = context;
    await endLinks(context, { userId, tripId: entityId });
    const { deletedCount } = await deleteTrips(transaction, { boatId: scopeId, id: entityId });
    if (deletedCount > 0) await recordDeletion(transaction, { scopeId, entity: 'trip', entityId });
  },
} satisfies Partial<MutationHandlers>;
