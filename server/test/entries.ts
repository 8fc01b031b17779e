import { randomUUID } from 'node:crypto';
import { CHUNK_MAX_POINTS, encodeChunk, quantiseFix } from '@boat-logging/core/track/chunk-codec';
import { createStraightLeg, generateFixes } from '../../dev/simulation/fix-generator';

const STARTED_AT = Date.UTC(2026, 5, 1, 9);
const POINT_INTERVAL_MS = 5000;

export function buildEntry(name, { scopeId, entityId }, fields = {}) {
  return { id: randomUUID(), name, scopeId, entityId, fields };
}

/** The same mutation under a new entry id, as a phone sends it after an epoch change. */
export function copyEntry(entry, overrides = {}) {
  return { ...entry, id: randomUUID(), ...overrides };
}

export function buildUserUpdate(userId, fields) {
  return buildEntry('user.update', { scopeId: userId, entityId: userId }, fields);
}

export function buildBoatCreate(ownerId, fields = {}) {
  const boatId = randomUUID();
  return buildEntry(
    'boat.create',
    { scopeId: boatId, entityId: boatId },
    {
      ownerId,
      createdAt: STARTED_AT,
      name: 'Curlew',
      type: 'sail',
      lengthM: 9.75,
      homePort: { name: 'Cowes', lat: 50.7628, lon: -1.2977 },
      ...fields,
    },
  );
}

function generatePoints(pointCount) {
  return generateFixes({
    seed: 1,
    origin: { lat: 49.5, lon: -6 },
    startedAt: STARTED_AT,
    intervalMs: POINT_INTERVAL_MS,
    legs: [createStraightLeg((pointCount - 1) * POINT_INTERVAL_MS, 6, 235)],
  }).map(quantiseFix);
}

/** A recording with the entries that upload it, and the range that covers all of it. */
export function buildRecording(userId, pointCount = 10) {
  const id = randomUUID();
  const points = generatePoints(pointCount);
  const entries = Array.from({ length: Math.ceil(pointCount / CHUNK_MAX_POINTS) }, (_, index) => {
    const data = encodeChunk(
      points.slice(index * CHUNK_MAX_POINTS, (index + 1) * CHUNK_MAX_POINTS),
    );
    return buildEntry('recording.appendChunk', { scopeId: userId, entityId: id }, { index, data });
  });
  return {
    id,
    points,
    entries,
    range: { recordingId: id, from: points[0].t, to: points.at(-1).t },
  };
}

export function buildTripCreate({ userId, boatId, ranges, ...fields }) {
  return buildEntry(
    'trip.create',
    { scopeId: boatId, entityId: randomUUID() },
    {
      userId,
      boatId,
      ranges,
      startedAt: STARTED_AT,
      endedAt: STARTED_AT + 1_200_000,
      timezone: 'Europe/London',
      endReason: 'manual',
      startPlace: 'Cowes',
      endPlace: null,
      distanceNm: 2.013,
      movingMs: 1_200_000,
      maxSogKn: 6.4,
      avgSogKn: 6.039,
      outline: '',
      activity: '',
      engineMs: null,
      title: '',
      notes: '',
      ...fields,
    },
  );
}

export function buildLogEntryCreate({ userId, boatId, recordingId, ...fields }) {
  return buildEntry(
    'logEntry.create',
    { scopeId: boatId, entityId: randomUUID() },
    {
      userId,
      recordingId,
      t: STARTED_AT + POINT_INTERVAL_MS,
      content: { kind: 'note', text: 'Reefed' },
      ...fields,
    },
  );
}
