import { difference, partition } from 'es-toolkit/array';
import { getDistanceNm } from '@boat-logging/core/geo/coordinates';
import { NEARBY_MAX_AGE_MS } from '@boat-logging/core/nearby/nearby';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import type { ServerServices } from '../../services';
import { selectPublicVessels } from '../nearby/queries';
import { loadBlocks } from './queries';
import type { Subscription } from './subscription';
import { createVesselSender } from './vessel-sender';

/** As a viewer it matches no user and no block, so that one query serves every subscriber. */
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

async function loadPublicVessels(database: Database, userIds: string[]): Promise<Vessel[]> {
  if (userIds.length === 0) return [];
  return selectPublicVessels(database, NIL_UUID)
    .where('users.id', '=', matchAnyId(userIds))
    .execute();
}

function getExpiryTime({ position }: Vessel): number {
  return position ? position.updatedAt + NEARBY_MAX_AGE_MS : 0;
}

/** Returns the ids of the stale vessels, and sets `freshUntil` from the others. */
function checkStaleness(subscription: Subscription, now: number): string[] {
  const vessels = [...subscription.vessels.values()];
  const [freshVessels, staleVessels] = partition(vessels, (vessel) => now <= getExpiryTime(vessel));
  subscription.freshUntil = Math.min(...freshVessels.map(getExpiryTime));
  return staleVessels.map(({ id }) => id);
}

/** Keeps each subscriber's `findNearbyVessels` snapshot current, with two queries for them all. */
export async function deliverNearbyChanges(
  { database, clock, settings }: ServerServices,
  subscriptions: Subscription[],
  changedUserIds: string[],
): Promise<void> {
  if (subscriptions.length === 0) return;
  const changedVessels = await loadPublicVessels(database, changedUserIds);
  // Read after the positions, so that a position published after a block is never delivered.
  const isBlocked = await loadBlocks(database, changedUserIds);
  const now = clock.now();
  const freshVessels = changedVessels.filter((vessel) => now <= getExpiryTime(vessel));
  const freshUntil = Math.min(...freshVessels.map(getExpiryTime));
  const absentIds = difference(
    changedUserIds,
    freshVessels.map(({ id }) => id),
  );
  const sendVessels = createVesselSender('nearby');

  function isVisible(vessel: Vessel, { connection: { userId }, centre }: Subscription): boolean {
    if (!centre || !vessel.position) return false;
    if (vessel.id === userId || isBlocked(vessel.id, userId)) return false;
    return getDistanceNm(centre, vessel.position) <= settings.flags.nearbyRadiusNm;
  }

  for (const subscription of subscriptions) {
    const [vessels, hiddenVessels] = partition(freshVessels, (vessel) =>
      isVisible(vessel, subscription),
    );
    const hiddenIds = [...absentIds, ...hiddenVessels.map(({ id }) => id)];
    const removedIds = [
      ...hiddenIds.filter((id) => subscription.vessels.has(id)),
      ...(now > subscription.freshUntil
        ? difference(checkStaleness(subscription, now), changedUserIds)
        : []),
    ];
    subscription.freshUntil = Math.min(subscription.freshUntil, freshUntil);
    sendVessels(subscription, vessels, removedIds);
  }
}
