import { getDistanceNm } from '@boat-logging/core/geo/coordinates';
import { isPositionStale } from '@boat-logging/core/nearby/nearby';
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
  const isStale = ({ position }: Vessel) => !position || isPositionStale(position, now);
  const sendVessels = createVesselSender('nearby');

  function isVisible(vessel: Vessel, { connection: { userId }, centre }: Subscription): boolean {
    if (!centre || !vessel.position || isStale(vessel)) return false;
    if (vessel.id === userId || isBlocked(vessel.id, userId)) return false;
    return getDistanceNm(centre, vessel.position) <= settings.flags.nearbyRadiusNm;
  }

  for (const subscription of subscriptions) {
    const vessels = changedVessels.filter((vessel) => isVisible(vessel, subscription));
    const removedIds = new Set(changedUserIds.filter((id) => subscription.vessels.has(id)));
    for (const vessel of subscription.vessels.values()) {
      if (isStale(vessel)) removedIds.add(vessel.id);
    }
    for (const { id } of vessels) removedIds.delete(id);
    sendVessels(subscription, vessels, [...removedIds]);
  }
}
