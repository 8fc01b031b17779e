import { syncRoutes } from '@boat-logging/core/sync/routes';
import { decodeChunk } from '@boat-logging/core/track/chunk-codec';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { expect } from 'vitest';
import { getTripPoints } from '../../src/features/trips/queries';
import { ENTITY_NAMES } from '../../src/store/entity-definitions';
import { getExpectedPoints } from '../test-voyages';
import type { SimulationPhone } from './simulation-phone';
import type { World } from './world';

const sortById = (records) => sortBy(records, ['id']);
const getValues = (records, entity: string) =>
  sortById(records.filter((record) => record.entity === entity).map(({ data }) => data));

/** What a new phone of the same user would receive. */
async function getServerRecords({ account }: SimulationPhone) {
  const page = await account.api.sendRequest(syncRoutes.pull, {
    body: { epoch: null, cursors: [] },
  });
  expect(page.hasMore).toBe(false);
  return page.scopes.flatMap(({ changes }) => changes).filter(({ data }) => data !== null);
}

async function getPhoneRecords({ account }: SimulationPhone, syncStates: string[]) {
  const records = ENTITY_NAMES.map(async (entity) => {
    const rows = await account.store.getRowsBy(entity, 'sync_state', syncStates);
    return rows.map(({ id, value }) => ({ entity, id, data: JSON.parse(value) }));
  });
  return (await Promise.all(records)).flat();
}

function getRecordedPoints({ voyages }: World, recordingId: string) {
  const { fixes, deliveredCount } = voyages.get(recordingId);
  return getExpectedPoints(fixes.slice(0, deliveredCount));
}

async function getServerPoints({ database }: World, recordingId: string) {
  const chunks = await database
    .selectFrom('chunks')
    .select('data')
    .where('recordingId', '=', recordingId)
    .orderBy('index')
    .execute();
  return chunks.flatMap(({ data }) => decodeChunk(data.toString('base64')));
}

/** A recording that no voyage made is the copy of a detached trip, and must equal a voyage's. */
async function getExpectedRecordingPoints(world: World, recordingId: string) {
  if (world.voyages.has(recordingId)) return getRecordedPoints(world, recordingId);
  const points = await getServerPoints(world, recordingId);
  const recordings = [...world.voyages.keys()].map((id) => getRecordedPoints(world, id));
  expect(recordings, `source of recording ${recordingId}`).toContainEqual(points);
  return points;
}

/** Apart from what it shows as rejected, the phone has the server's records, and their points. */
async function checkPhone(world: World, { phone, serverRecords }) {
  const entries = await phone.account.store.getRows('outbox');
  const unsentEntries = entries.filter(({ status }) => status !== 'rejected');
  expect(unsentEntries, `outbox of ${phone.name}`).toEqual([]);

  const records = await getPhoneRecords(phone, ['synced', 'pending', 'failed']);
  expect(sortById(records), `records of ${phone.name}`).toEqual(sortById(serverRecords));

  for (const trip of getValues(records, 'trip')) {
    const expectedPoints = [];
    for (const { recordingId, from, to } of trip.ranges) {
      const recordingPoints = await getExpectedRecordingPoints(world, recordingId);
      expectedPoints.push(...recordingPoints.filter(({ t }) => from <= t && t <= to));
    }
    const points = await getTripPoints(phone.account, trip);
    expect(points, `points of trip ${trip.id} on ${phone.name}`).toEqual(expectedPoints);
  }
}

/** Unless a user deleted its trip, a recording is whole: on the server, or else on its phone. */
async function checkRecordings(world: World, serverTrips, keptTrips) {
  const { voyages, writeLog, discardedTripIds } = world;
  for (const [recordingId, { phone, tripId }] of voyages) {
    const expectedPoints = getRecordedPoints(world, recordingId);
    const usesRecording = ({ ranges }) => ranges.some((range) => range.recordingId === recordingId);
    const creation = writeLog
      .getEntries()
      .find(({ name, entityId }) => name === 'trip.create' && entityId === tripId);

    if (serverTrips.some(usesRecording)) {
      const points = await getServerPoints(world, recordingId);
      expect(points, `recording ${recordingId} on the server`).toEqual(expectedPoints);
    }
    if (creation) {
      const [{ from, to }] = creation.fields.ranges;
      const omittedPoints = expectedPoints.filter(({ t }) => t < from || to < t);
      expect(omittedPoints, `points outside trip ${tripId}`).toEqual([]);
    } else if (!discardedTripIds.has(tripId)) {
      const trip = keptTrips.find(({ id }) => id === tripId);
      expect(trip, `unsent trip ${tripId} on ${phone.name}`).toBeDefined();
      expect(await getTripPoints(phone.account, trip)).toEqual(expectedPoints);
    }
  }
}

/**
 * The records with a write that a restore removed, and that the server cannot accept again because
 * a user whom it names is not a member of the boat. Memberships are not replayed.
 */
function getUnauthorizedIds({ writeLog }: World, members): string[] {
  const isMember = (boatId, userId) =>
    members.some(
      (member) => member.boatId === boatId && member.userId === userId && !member.leftAt,
    );
  const isAuthorized = ({ userId, scopeId, fields }) =>
    isMember(scopeId, userId) &&
    isMember(fields.boatId ?? scopeId, userId) &&
    (fields.weights ?? []).every((weight) => isMember(scopeId, weight.userId));
  return writeLog
    .getLostEntries()
    .filter((entry) => entry.name !== 'boat.create' && !isAuthorized(entry))
    .map(({ entityId }) => entityId);
}

/** The server has what the accepted writes produce in their original order, and nothing else. */
function checkAcceptedWrites(world: World, serverRecords) {
  const { writeLog } = world;
  const unauthorizedIds = getUnauthorizedIds(world, getValues(serverRecords, 'member'));
  const exemptIds = writeLog.addRelatedTripIds([
    ...unauthorizedIds,
    ...writeLog.conflictingTripIds,
  ]);
  const omitExempt = (records) => sortById(records.filter(({ id }) => !exemptIds.has(id)));

  for (const entity of ['boat', 'trip', 'cost']) {
    expect(
      omitExempt(getValues(serverRecords, entity)),
      `${entity} records on the server`,
    ).toMatchObject(omitExempt(writeLog.getExpectedRecords(entity)));
  }

  const notes = getValues(serverRecords, 'logEntry');
  const undeletedNotes = writeLog.getExpectedRecords('logEntry');
  const ranges = omitExempt(writeLog.getExpectedRecords('trip')).flatMap((trip) => trip.ranges);
  const expectedNotes = omitExempt(undeletedNotes).filter(({ recordingId, t }) =>
    ranges.some((range) => range.recordingId === recordingId && range.from <= t && t <= range.to),
  );
  expect(notes, 'notes on the server').toEqual(expect.arrayContaining(expectedNotes));
  expect(undeletedNotes, 'undeleted notes').toEqual(expect.arrayContaining(omitExempt(notes)));
}

/** Call once every phone has synced without a fault. */
export async function checkWorld(world: World) {
  expect(world.serverErrors, 'internal errors of the server').toEqual([]);
  const views = await Promise.all(
    world.phones.map(async (phone) => ({
      phone,
      serverRecords: await getServerRecords(phone),
      keptRecords: await getPhoneRecords(phone, ['rejected']),
    })),
  );
  const serverRecords = uniqBy(
    views.flatMap((view) => view.serverRecords),
    ({ id }) => id,
  );
  const keptRecords = views.flatMap((view) => view.keptRecords);

  for (const view of views) await checkPhone(world, view);
  checkAcceptedWrites(world, serverRecords);
  await checkRecordings(world, getValues(serverRecords, 'trip'), getValues(keptRecords, 'trip'));
}
