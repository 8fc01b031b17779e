import { createHmac } from 'node:crypto';
import { LRUCache } from 'lru-cache';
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
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripDate } from '@boat-logging/core/trips/trip-labels';
import type { ServerServices } from '../../services';
import { loadUsers } from '../accounts/users';
import { loadBoats } from '../boats/queries';
import { loadTrips } from '../trips/queries';
import { loadTripPoints } from '../trips/trip-points';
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

interface TripSelection {
  userId: string;
  tripId: string;
  isWholeTrack: boolean;
}

interface SharedTripInput {
  services: ServerServices;
  trip: Trip;
  isWholeTrack: boolean;
}

/** Keyed, so that a trip's id reveals nothing. Constant, so that shares cannot be averaged. */
function getTrimSecret(authSecret: string, tripId: string): TrimSecret {
  const digest = createHmac('sha256', authSecret).update(`trim:${tripId}`).digest();
  const readFraction = (index: number) => digest.readUInt32BE(index * 4) / 2 ** 32;
  return { radius: readFraction(0), offset: readFraction(1), bearing: readFraction(2) };
}

async function loadSharedTrip({ services, trip, isWholeTrack }: SharedTripInput) {
  const gazetteer = await loadGazetteer();
  return buildSharedTrip({
    trip,
    points: await loadTripPoints(services.database, trip),
    isWholeTrack,
    secret: getTrimSecret(services.settings.authSecret, trip.id),
    getPlaceName: gazetteer.getPlaceName,
  });
}

/** A posted link is opened by many people at once, and a week's track takes a second to measure. */
const sharedTrips = new LRUCache<string, Pick<TripView, 'sharedTrip'>, SharedTripInput>({
  max: 500,
  ttl: 5 * MINUTE_MS,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  fetchMethod: async (_key, _staleValue, { context }) => ({
    sharedTrip: await loadSharedTrip(context),
  }),
});

/** Null unless the trip exists and `userId` is its author. */
export async function loadTripView(
  services: ServerServices,
  { userId, tripId, isWholeTrack }: TripSelection,
): Promise<TripView | null> {
  const { database } = services;
  const [trip] = await loadTrips(database, [tripId]);
  if (trip?.userId !== userId) return null;

  const cacheKey = JSON.stringify([trip.id, trip.title, trip.ranges, isWholeTrack]);
  const [[boat], [author], { sharedTrip }] = await Promise.all([
    loadBoats(database, [trip.boatId]),
    loadUsers(database, [userId]),
    sharedTrips.forceFetch(cacheKey, { context: { services, trip, isWholeTrack } }),
  ]);
  if (!boat || !author) return null;

  return {
    boat: { name: boat.name, type: boat.type, lengthM: boat.lengthM },
    date: formatTripDate(trip),
    units: author.units,
    isWholeTrack,
    sharedTrip,
  };
}

export function getTripReadouts(trip: SharedTrip, units: UnitSystem): Readout[] {
  const distance = { label: 'Distance', ...formatDistance(trip.distanceNm, units) };
  if (!trip.hasTimes) return [distance];
  return [
    distance,
    { label: 'Duration', value: formatDuration(trip.durationMs) },
    { label: 'Average speed', ...formatSpeed(trip.avgSogKn, units) },
    { label: 'Top speed', ...formatSpeed(trip.maxSogKn, units) },
  ];
}
