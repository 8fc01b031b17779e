import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import { getTripEntries, isEntryOfTrip } from '@boat-logging/core/log-entries/trip-entries';
import type { Entities } from '@boat-logging/core/sync/entities';
import type { Trip } from '@boat-logging/core/trips/trip';
import { sortBy } from 'es-toolkit/array';
import { getRecordingIds } from '../store/chunks';
import {
  buildEntityRow,
  getExpectedTripIds,
  isCreation,
  parseFields,
  parseServerRecord,
  parseValue,
  toQueuedEntry,
} from '../store/entity-row';
import {
  createTripMutations,
  deleteEntries,
  prependMutations,
  putEntries,
  type UuidSource,
} from '../store/outbox';
import { saveServerRecords } from '../store/replica';
import type { EntityRow, OutboxRow } from '../store/schema';
import type { RowReader, Transaction } from '../store/transaction';
import { addDetachedTripId } from './detached-trips';

/** The mutations that add the user's own content to a trip. */
const ADDITION_NAMES = ['trip.update', 'logEntry.create'];

/** A record as the server has it: its pulled value with the entries that were applied since. */
interface AcceptedRecord<Value> {
  row: EntityRow;
  value: Value;
}

interface TripWithAdditions extends AcceptedRecord<Trip> {
  additions: OutboxRow[];
}

export function isAddition(entry: OutboxRow): boolean {
  return ADDITION_NAMES.includes(entry.name);
}

/** Keeps the trips of `removedBoatIds` that have unsent additions. Call before they are purged. */
export async function detachTripsWithAdditions(
  transaction: Transaction,
  uuids: UuidSource,
  removedBoatIds: string[],
) {
  if (removedBoatIds.length === 0) return;
  const unsent = await transaction.getRowsBy('outbox', 'status', ['queued', 'forbidden', 'failed']);
  for (const trip of await groupByTrip(transaction, unsent.filter(isAddition))) {
    // The two differ until an applied move has been pulled.
    const boatIds = [trip.row.server_scope_id, trip.value.boatId];
    const isRemoved = boatIds.some((id) => removedBoatIds.includes(id));
    if (isRemoved) await detachTrip(transaction, uuids, trip);
  }
}

/** Call after a complete pull. An addition follows its trip to another boat, or else is reverted. */
export async function resolveForbiddenAdditions(transaction: Transaction, uuids: UuidSource) {
  const entries = await transaction.getRowsBy('outbox', 'status', ['forbidden']);
  for (const { value: trip, additions } of await groupByTrip(transaction, entries)) {
    const queuedEntries = additions
      .filter((entry) => entry.scope_id !== trip.boatId)
      .map((entry) => renewEntry(uuids, entry, trip.boatId));
    await putEntries(transaction, queuedEntries);
  }
  await deleteEntries(transaction, entries);
}

/** Gives the trip the entries of a rejected new one, which a pull resolves if the user rejoins. */
async function detachTrip(
  transaction: Transaction,
  uuids: UuidSource,
  { row, value: trip, additions }: TripWithAdditions,
) {
  const logRows = await transaction.getRowsBy('logEntry', 'recording_id', getRecordingIds(trip));
  const logRecords = await getAcceptedRecords(transaction, 'logEntry', logRows);
  const logEntries = logRecords.map(({ value }) => value);
  const mutations = createTripMutations(trip, getTripEntries(trip, logEntries));
  const creations = await prependMutations(transaction, uuids, mutations);

  // A creation can be suspended only once its record has no server value.
  await saveServerRecords(transaction, 'trip', [toTombstone(row)]);
  const tripLogRows = logRecords.flatMap((log) => (isEntryOfTrip(trip, log.value) ? log.row : []));
  await saveServerRecords(transaction, 'logEntry', tripLogRows.map(toTombstone));

  transaction.deleteRows('outbox', additions);
  const renewedEntries = additions.map((entry) => renewEntry(uuids, entry, trip.boatId));
  await putEntries(
    transaction,
    [...creations, ...renewedEntries].map((entry) => ({ ...entry, status: 'rejected' })),
  );
  await addDetachedTripId(transaction, trip.id);
}

function toTombstone(row: EntityRow) {
  return { ...parseServerRecord(row), value: null };
}

/** The id is new, because the server repeats its outcome for an id that it has seen. */
function renewEntry(uuids: UuidSource, entry: OutboxRow, scopeId: string): OutboxRow {
  return { ...toQueuedEntry(entry), id: uuids.generateUuid(), scope_id: scopeId };
}

/** Omits the `additions` whose trip the server has not accepted. */
async function groupByTrip(reader: RowReader, additions: OutboxRow[]) {
  const tripsById = new Map<string, TripWithAdditions>();
  for (const addition of additions) {
    const trip = await findAcceptedTrip(reader, addition);
    if (!trip) continue;
    const earlierAdditions = tripsById.get(trip.row.id)?.additions ?? [];
    tripsById.set(trip.row.id, { ...trip, additions: [...earlierAdditions, addition] });
  }
  return [...tripsById.values()];
}

async function findAcceptedTrip(reader: RowReader, addition: OutboxRow) {
  if (addition.name === 'trip.update') return findAcceptedSource(reader, addition.entity_id);

  const logEntry = parseFields(addition) as Omit<LogEntry, 'id'>;
  const rows = await reader.getRowsBy('trip_recording', 'recording_id', [logEntry.recordingId]);
  const tripIds = rows.map((row) => row.trip_id);
  const trips = await getAcceptedTrips(reader, tripIds);
  return trips.find(({ value }) => isEntryOfTrip(value, logEntry));
}

/** The trip itself, or for the new part of an unsent split, the trip that it was split from. */
async function findAcceptedSource(
  reader: RowReader,
  tripId: string,
): Promise<AcceptedRecord<Trip> | undefined> {
  const [trip] = await getAcceptedTrips(reader, [tripId]);
  if (trip) return trip;
  const entries = await reader.getRowsBy('outbox', 'entity_id', [tripId]);
  const [sourceId] = entries.filter(isCreation).flatMap(getExpectedTripIds);
  return sourceId === undefined ? undefined : findAcceptedSource(reader, sourceId);
}

async function getAcceptedTrips(reader: RowReader, ids: string[]) {
  return getAcceptedRecords(reader, 'trip', await reader.getRowsBy('trip', 'id', ids));
}

async function getAcceptedRecords<Name extends 'trip' | 'logEntry'>(
  reader: RowReader,
  entity: Name,
  rows: EntityRow[],
): Promise<AcceptedRecord<Entities[Name]>[]> {
  const ids = rows.map((row) => row.id);
  const entries = sortBy(await reader.getRowsBy('outbox', 'entity_id', ids), ['sequence']);
  const appliedEntries = entries.filter((entry) => entry.status === 'applied');
  return rows.flatMap((row) => {
    const rowEntries = appliedEntries.filter((entry) => entry.entity_id === row.id);
    const acceptedRow = buildEntityRow(entity, parseServerRecord(row), rowEntries);
    if (!acceptedRow || acceptedRow.is_deleted) return [];
    return { row, value: parseValue(acceptedRow) as Entities[Name] };
  });
}
