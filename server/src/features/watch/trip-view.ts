import { createHmac } from 'node:crypto';
import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { formatDuration } from '@boat-logging/core/format/time';
import { formatDistance, formatSpeed } from '@boat-logging/core/format/units';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import type { ShareView } from '@boat-logging/core/sharing/share-view';
import {
  buildSharedTrip,
  type SharedTrip,
  type TrimSecret,
} from '@boat-logging/core/sharing/shared-trip';
import { decodeChunk } from '@boat-logging/core/track/chunk-codec';
import type { TrackPoint } from '@boat-logging/core/track/types';
import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripDate } from '@boat-logging/core/trips/trip-labels';
import { setImmediate } from 'node:timers/promises';
import type { Database } from '../../database/connect';
import type { ServerServices } from '../../services';
import { loadUsers } from '../accounts/users';
import { loadBoats } from '../boats/queries';
import { loadTrips } from '../trips/queries';
import { getTripChunks } from '../trips/trip-chunks';
import type { Readout } from './page-parts';

/** The only input of a trip's page and image. It holds no coordinate that the share omits. */
export interface TripView {
  boat: ShareView['boat'];
  date: string;
  units: UnitSystem;
  isWholeTrack: boolean;
  /** Null if no part of the track is left to show. */
  sharedTrip: SharedTrip | null;
}

interface TripShare {
  userId: string;
  tripId: string;
  isWholeTrack: boolean;
}

/** Keyed, so that a trip's id reveals nothing. Constant, so that shares cannot be averaged. */
function getTrimSecret(authSecret: string, tripId: string): TrimSecret {
  const digest = createHmac('sha256', authSecret).update(`trim:${tripId}`).digest();
  const readFraction = (index: number) => digest.readUInt32BE(index * 4) / 2 ** 32;
  return { radius: readFraction(0), offset: readFraction(1), bearing: readFraction(2) };
}

async function loadTripPoints(database: Database, trip: Trip): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  for (const { recordingId, data } of await getTripChunks(database, trip.userId, trip.id)) {
    const ranges = trip.ranges.filter((range) => range.recordingId === recordingId);
    points.push(
      ...decodeChunk(data).filter(({ t }) => ranges.some(({ from, to }) => from <= t && t <= to)),
    );
    // An ocean passage has hundreds of chunks. Other requests run between them.
    await setImmediate();
  }
  return points.sort((first, second) => first.t - second.t);
}

/** Null unless the trip exists and `userId` is its author. */
export async function loadTripView(
  { database, settings }: ServerServices,
  { userId, tripId, isWholeTrack }: TripShare,
): Promise<TripView | null> {
  const [trip] = await loadTrips(database, [tripId]);
  if (trip?.userId !== userId) return null;
  const [[boat], [author], points, gazetteer] = await Promise.all([
    loadBoats(database, [trip.boatId]),
    loadUsers(database, [userId]),
    loadTripPoints(database, trip),
    loadGazetteer(),
  ]);
  if (!boat || !author) return null;

  return {
    boat: { name: boat.name, type: boat.type, lengthM: boat.lengthM },
    date: formatTripDate(trip),
    units: author.units,
    isWholeTrack,
    sharedTrip: buildSharedTrip({
      trip,
      points,
      isWholeTrack,
      secret: getTrimSecret(settings.authSecret, trip.id),
      getPlaceName: (position) => gazetteer.findNearestPlace(position)?.name ?? null,
    }),
  };
}

export function getTripReadouts(trip: SharedTrip, units: UnitSystem): Readout[] {
  return [
    { label: 'Distance', ...formatDistance(trip.distanceNm, units) },
    { label: 'Duration', value: formatDuration(trip.durationMs) },
    { label: 'Average speed', ...formatSpeed(trip.avgSogKn, units) },
    { label: 'Top speed', ...formatSpeed(trip.maxSogKn, units) },
  ];
}
