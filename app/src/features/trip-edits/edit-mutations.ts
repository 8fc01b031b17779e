import type { Mutation } from '@boat-logging/core/sync/mutations';
import { TripTrack, type Trip } from '@boat-logging/core/trips/trip';
import type { EditedTrips } from '@boat-logging/core/trips/trip-edits';
import { omit, pick } from 'es-toolkit/object';

const TRACK_KEYS = Object.keys(TripTrack.properties) as (keyof TripTrack)[];
const DETAIL_KEYS = ['title', 'notes', 'engineMs'] as const;

/**
 * The mutations that turn `before` into `after`. The one that gives points to a trip comes first,
 * and the one that takes them from another expects its result, so no rejection can lose a point.
 */
export function createEditMutations(before: EditedTrips, after: EditedTrips): Mutation[] {
  const [oldTrip, removedTrip] = before;
  const [newTrip, addedTrip] = after;
  const scopeId = oldTrip.boatId;

  if (newTrip.boatId !== scopeId) {
    return [
      { name: 'trip.move', scopeId, entityId: oldTrip.id, fields: { boatId: newTrip.boatId } },
    ];
  }
  if (addedTrip) {
    const fields = { ...omit(addedTrip, ['id']), ...createPrecondition([oldTrip]) };
    return [
      { name: 'trip.create', scopeId, entityId: addedTrip.id, fields },
      createTrackMutation(oldTrip, newTrip, [oldTrip, addedTrip]),
    ];
  }
  if (removedTrip) {
    const fields = createPrecondition([newTrip, removedTrip]);
    return [
      createTrackMutation(oldTrip, newTrip, before),
      { name: 'trip.delete', scopeId, entityId: removedTrip.id, fields },
    ];
  }
  return [createTrackMutation(oldTrip, newTrip, before)];
}

function createTrackMutation(oldTrip: Trip, newTrip: Trip, expectedTrips: Trip[]): Mutation {
  // Unchanged details are omitted, so that another phone's edits to them survive.
  const changedKeys = DETAIL_KEYS.filter((key) => newTrip[key] !== oldTrip[key]);
  const fields = {
    ...pick(newTrip, [...TRACK_KEYS, ...changedKeys]),
    ...createPrecondition(expectedTrips),
  };
  return { name: 'trip.setTrack', scopeId: oldTrip.boatId, entityId: oldTrip.id, fields };
}

function createPrecondition(trips: Trip[]) {
  return { expectedTrips: trips.map(({ id, ranges }) => ({ id, ranges })) };
}
