import type { Trip } from '@boat-logging/core/trips/trip';
import type { EditedTrips, TripEdit } from '@boat-logging/core/trips/trip-edits';
import { isEqual } from 'es-toolkit/predicate';
import { defineLocalValue } from '../../store/local-value';
import { getRecord } from '../../store/records';
import type { RowReader, Transaction } from '../../store/transaction';

const MAX_EDIT_COUNT = 20;

/** The edits made on this phone, oldest first. */
const editHistory = defineLocalValue<TripEdit[]>('tripEditHistory', []);

export async function addEdit(transaction: Transaction, edit: TripEdit) {
  const edits = await editHistory.getValue(transaction);
  editHistory.setValue(transaction, [...edits, edit].slice(-MAX_EDIT_COUNT));
}

/** Removes an undone edit. Earlier edits follow a trip that was `restored` under a new id. */
export async function removeEdit(transaction: Transaction, index: number, restored: EditedTrips) {
  const edits = await editHistory.getValue(transaction);
  const [undoneEdit] = edits.splice(index, 1);
  for (const trip of edits.flatMap(({ before, after }) => [...before, ...after])) {
    if (restored[1] && trip.id === undoneEdit?.before[1]?.id) trip.id = restored[1].id;
  }
  editHistory.setValue(transaction, edits);
}

/** Null if the trip's last edit was rejected, or if one of its results has changed since. */
export async function findUndoableEdit(reader: RowReader, tripId: string) {
  const edits = await editHistory.getValue(reader);
  const edit = edits.filter(({ after }) => after.some(({ id }) => id === tripId)).at(-1);
  if (!edit) return null;

  const boat = await getRecord(reader, 'boat', edit.before[0].boatId);
  const current = await Promise.all(edit.after.map((trip) => findUnchangedTrip(reader, trip)));
  if (!boat || current.includes(null)) return null;
  return { edit, index: edits.indexOf(edit), current: current as EditedTrips, boatType: boat.type };
}

async function findUnchangedTrip(reader: RowReader, { id, boatId, ranges }: Trip) {
  const trip = await getRecord(reader, 'trip', id);
  return trip?.boatId === boatId && isEqual(trip.ranges, ranges) ? trip : null;
}
