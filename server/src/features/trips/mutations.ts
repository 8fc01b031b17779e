import type { Trip } from '@boat-logging/core/trips/trip';
import type { DatabaseTransaction } from '../../database/connect';
import { createNotFoundError } from '../../http/request-error';
import { getUserRow } from '../accounts/users';
import { deleteLogEntries } from '../log-entries/mutations';
import {
  deleteTripEntries,
  moveTripEntries,
  recordCoverageChanges,
} from '../log-entries/trip-entries';
import { copyTripMail, transferUnsentTripMail } from '../reports/edited-trip-mails';
import { scheduleMonthlyMails } from '../reports/monthly-schedule';
import { scheduleNightlyMail } from '../reports/nightly-schedule';
import { endLinks, moveTripLinks } from '../sharing/mutations';
import type { MutationHandlers } from '../sync/mutation-handlers';
import { hasRecordedChange, recordChange, recordDeletion } from '../sync/scopes';
import { deleteUnusedRecordings } from '../track/recordings';
import { requireNewImport } from './duplicate-imports';
import { loadTrips } from './queries';
import { insertRanges, replaceRanges, requireExpectedTrips, validateTrack } from './trip-ranges';

async function getTrip(transaction: DatabaseTransaction, id: string): Promise<Trip> {
  const [trip] = await loadTrips(transaction, [id]);
  if (!trip) throw createNotFoundError('This trip has been deleted');
  return trip;
}

/** Deletes the matching trips, and their recordings unless another trip uses them. */
export async function deleteTrips(
  transaction: DatabaseTransaction,
  filter: { boatId: string; id?: string },
): Promise<void> {
  const recordings = await transaction
    .selectFrom('trips')
    .where((eb) => eb.and(filter))
    .innerJoin('tripRecordings', 'tripRecordings.tripId', 'trips.id')
    .select('recordingId')
    .execute();
  await transaction
    .deleteFrom('trips')
    .where((eb) => eb.and(filter))
    .execute();
  const recordingIds = recordings.map(({ recordingId }) => recordingId);
  const deletedRecordingIds = await deleteUnusedRecordings(transaction, recordingIds);
  await deleteLogEntries(transaction, 'recordingId', deletedRecordingIds);
}

export const tripMutationHandlers = {
  async 'trip.create'(context, { scopeId, entityId, fields }) {
    const { transaction, userId, now } = context;
    const { ranges, expectedTrips, ...columns } = fields;
    // A re-sent create: the trip exists, or has been deleted.
    if (await hasRecordedChange(transaction, { scopeId, entity: 'trip', entityId })) return;
    await requireExpectedTrips(context, scopeId, expectedTrips);
    const trip = { ...columns, ranges, id: entityId };
    // A replayed import is in the logbook already, whichever trips other phones replayed first.
    const isNewImport = trip.origin === 'imported' && !expectedTrips && !context.isReplay;
    if (isNewImport) await requireNewImport(transaction, trip);
    // First, because a user's scope is always locked before a recording.
    await endLinks(context, { userId, tripId: entityId }, ['untilTripEnd']);
    await validateTrack(transaction, userId, fields);

    await transaction
      .insertInto('trips')
      .values({ ...columns, id: entityId })
      .execute();
    await insertRanges(transaction, entityId, ranges);
    await recordChange(transaction, { scopeId, entity: 'trip', entityId });
    await recordCoverageChanges(transaction, { boatId: scopeId, ranges: [] }, ranges);

    const sourceTrip = expectedTrips?.[0];
    if (sourceTrip) {
      await copyTripMail(transaction, sourceTrip.id, entityId);
    } else if (trip.origin === undefined) {
      await scheduleNightlyMail(transaction, await getUserRow(transaction, userId), trip, now);
      await scheduleMonthlyMails(transaction, trip, now);
    }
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

  async 'trip.setTrack'(context, { scopeId, entityId, fields }) {
    const { transaction, userId } = context;
    const { ranges, expectedTrips, ...columns } = fields;
    const trip = await getTrip(transaction, entityId);
    await requireExpectedTrips(context, scopeId, expectedTrips);
    await validateTrack(transaction, userId, fields);

    const otherTrip = expectedTrips.find(({ id }) => id !== entityId);
    await transaction.updateTable('trips').set(columns).where('id', '=', entityId).execute();
    await replaceRanges(transaction, { id: entityId, ranges }, otherTrip?.ranges);
    await recordChange(transaction, { scopeId, entity: 'trip', entityId });
    await recordCoverageChanges(transaction, trip, ranges);
  },

  async 'trip.move'(context, { scopeId, entityId, fields: { boatId } }) {
    const { transaction, now } = context;
    const trip = await getTrip(transaction, entityId);
    await transaction.updateTable('trips').set({ boatId }).where('id', '=', entityId).execute();
    await recordDeletion(transaction, { scopeId, entity: 'trip', entityId });
    await recordChange(transaction, { scopeId: boatId, entity: 'trip', entityId });
    await moveTripEntries(transaction, trip, boatId);
    await moveTripLinks(context, entityId, boatId);
    if (trip.origin !== 'imported')
      await scheduleMonthlyMails(transaction, { ...trip, boatId }, now);
  },

  async 'trip.delete'(context, { scopeId, entityId, fields: { expectedTrips } }) {
    const { transaction, userId } = context;
    await endLinks(context, { userId, tripId: entityId });
    // Also for an absent trip, because the phone frees a rejected one once this is applied.
    await requireExpectedTrips(context, scopeId, expectedTrips);
    const [trip] = await loadTrips(transaction, [entityId]);
    if (!trip) return;

    const mergedTrip = expectedTrips?.find(({ id }) => id !== entityId);
    if (mergedTrip) await transferUnsentTripMail(transaction, entityId, mergedTrip.id);
    await deleteTrips(transaction, { boatId: scopeId, id: entityId });
    await recordDeletion(transaction, { scopeId, entity: 'trip', entityId });
    await deleteTripEntries(transaction, trip);
  },
} satisfies Partial<MutationHandlers>;
