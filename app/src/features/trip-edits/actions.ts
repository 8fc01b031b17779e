import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import type { TrackSource } from '@boat-logging/core/trips/build-trip';
import type { TimeSpan } from '@boat-logging/core/trips/ranges';
import { TRIP_NOTES_MAX_LENGTH, type Trip } from '@boat-logging/core/trips/trip';
import {
  buildMergedTrip,
  buildRestoredTrips,
  buildSplitTrips,
  buildTrimmedTrip,
  canMergeTrips,
  type EditedTrips,
  type TripEdit,
} from '@boat-logging/core/trips/trip-edits';
import { isEqual } from 'es-toolkit/predicate';
import { firstValueFrom } from 'rxjs';
import { UserFacingError } from '../../api/errors';
import type { Account } from '../../runtime/account';
import { parseValue } from '../../store/entity-row';
import { queueMutations } from '../../store/outbox';
import { getRecord } from '../../store/records';
import type { RowReader, Transaction } from '../../store/transaction';
import { observeTripEntries } from '../log-entries/queries';
import { getTripPoints } from '../trips/queries';
import { addEdit, findUndoableEdit, removeEdit } from './edit-history';
import { createEditMutations } from './edit-mutations';
import { requeueRejectedTrip } from './requeue-rejected-trip';

/** Like every action in this file, resolves to the id of the trip to show. */
export async function trimTrip(account: Account, tripId: string, span: TimeSpan): Promise<string> {
  const trip = await getEditableTrip(account, tripId);
  const trimmed = buildTrimmedTrip(trip, span, await loadTrackSource(account, [trip]));
  if (!trimmed) throw new UserFacingError('Keep more of the track');
  if (isEqual(trimmed.ranges, trip.ranges)) return tripId;
  return saveEdit(account, { kind: 'trim', before: [trip], after: [trimmed] });
}

export async function splitTrip(account: Account, tripId: string, t: number): Promise<string> {
  const trip = await getEditableTrip(account, tripId);
  const entries = await firstValueFrom(observeTripEntries(account, tripId));
  const entryTimes = entries.map((entry) => entry.t);
  const options = { t, entryTimes, secondId: account.services.generateUuid() };
  const parts = buildSplitTrips(trip, options, await loadTrackSource(account, [trip]));
  if (!parts) throw new UserFacingError('Choose a point further from the start and the end');
  return saveEdit(account, { kind: 'split', before: [trip], after: parts });
}

/** The ids can be in either order. The merged trip has the id of the earlier one. */
export async function mergeTrips(
  account: Account,
  firstId: string,
  secondId: string,
): Promise<string> {
  const first = await getEditableTrip(account, firstId);
  const second = await getEditableTrip(account, secondId);
  if (!canMergeTrips(first, second)) {
    throw new UserFacingError('Only trips that follow each other on one boat can be merged');
  }
  const trips: [Trip, Trip] =
    first.startedAt <= second.startedAt ? [first, second] : [second, first];
  const boat = await getBoat(account.store, first.boatId);
  const merged = buildMergedTrip(trips, boat.type, await loadTrackSource(account, trips));
  if (!merged) throw new UserFacingError('These trips have no track to merge');
  return saveEdit(account, { kind: 'merge', before: trips, after: [merged] });
}

/** A trip that the server rejected is sent again as a trip of `boatId`, with nothing to undo. */
export function moveTrip(account: Account, tripId: string, boatId: string): Promise<string> {
  return account.store.runTransaction(async (transaction) => {
    const { trip, isRejected } = await getOwnTrip(transaction, account.userId, tripId);
    const boat = await getBoat(transaction, boatId);
    if (isRejected) return requeueRejectedTrip(transaction, account.services, trip, boat.id);
    if (boat.id !== trip.boatId) {
      const edit: TripEdit = { kind: 'move', before: [trip], after: [{ ...trip, boatId }] };
      await queueEdit(account, transaction, edit);
      await addEdit(transaction, edit);
    }
    return tripId;
  });
}

export function undoLastEdit(account: Account, tripId: string): Promise<string> {
  return account.store.runTransaction(async (transaction) => {
    const undoable = await findUndoableEdit(transaction, tripId);
    if (!undoable) throw new UserFacingError('There is nothing to undo');
    const { edit, index, current, boatType } = undoable;
    const secondId = account.services.generateUuid();
    const restored = buildRestoredTrips(edit, { current, boatType, secondId });
    await queueEdit(account, transaction, { before: current, after: restored });
    await removeEdit(transaction, index, restored);
    return restored[0].id;
  });
}

async function getOwnTrip(reader: RowReader, userId: string, tripId: string) {
  const [row] = await reader.getRowsBy('trip', 'id', [tripId]);
  if (!row || row.is_deleted) throw new UserFacingError('This trip has been deleted');
  const trip = parseValue(row) as Trip;
  if (trip.userId !== userId) throw new UserFacingError('Only its skipper can change this trip');
  return { trip, isRejected: row.sync_state === 'rejected' };
}

async function getEditableTrip({ store, userId }: Account, tripId: string): Promise<Trip> {
  const { trip, isRejected } = await getOwnTrip(store, userId, tripId);
  if (isRejected) throw new UserFacingError('Move this trip to one of your boats first');
  return trip;
}

async function getBoat(reader: RowReader, boatId: string) {
  const boat = await getRecord(reader, 'boat', boatId);
  if (!boat) throw new UserFacingError('This boat has been deleted');
  return boat;
}

async function loadTrackSource(account: Account, trips: EditedTrips): Promise<TrackSource> {
  const tracks = await Promise.all(trips.map((trip) => getTripPoints(account, trip)));
  const gazetteer = await loadGazetteer();
  return {
    points: tracks.flat(),
    getPlaceName: gazetteer.getPlaceName,
  };
}

function saveEdit(account: Account, edit: TripEdit): Promise<string> {
  return account.store.runTransaction(async (transaction) => {
    // A pull can change a trip while its points are loading.
    const current = await Promise.all(
      edit.before.map(({ id }) => getRecord(transaction, 'trip', id)),
    );
    if (!isEqual(current, edit.before))
      throw new UserFacingError('This trip has just changed, try again');
    await queueEdit(account, transaction, edit);
    await addEdit(transaction, edit);
    return edit.after[0].id;
  });
}

async function queueEdit(
  { services }: Account,
  transaction: Transaction,
  { before, after }: Omit<TripEdit, 'kind'>,
) {
  if (after.some(({ notes }) => notes.length > TRIP_NOTES_MAX_LENGTH)) {
    throw new UserFacingError(
      `Shorten the notes first: together they are over ${TRIP_NOTES_MAX_LENGTH} characters`,
    );
  }
  await queueMutations(transaction, services, createEditMutations(before, after));
}
