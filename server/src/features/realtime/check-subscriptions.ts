import type { Vessel } from '@boat-logging/core/positions/vessel';
import { canReadThread } from '../../access/chat-access';
import { isGroupMember } from '../../access/community-access';
import type { Database } from '../../database/connect';
import type { ServerServices } from '../../services';
import { getGroupVessels } from '../groups/queries';
import { findNearbyVessels } from '../nearby/queries';
import { getGroupIds } from './queries';
import { getChannelId, sendEvent, type Subscription } from './subscription';

async function canReadChannel(
  database: Database,
  { connection: { userId }, channel, centre }: Subscription,
): Promise<boolean> {
  if (channel === 'user') return true;
  if (channel === 'nearby') return centre !== undefined;
  const canRead = channel.startsWith('group:') ? isGroupMember : canReadThread;
  return canRead(database, userId, getChannelId(channel));
}

/** Null for a channel without vessels. */
async function getSnapshot(
  services: ServerServices,
  { connection: { userId }, channel, centre }: Subscription,
): Promise<Vessel[] | null> {
  if (channel === 'nearby' && centre) return findNearbyVessels(services, userId, centre);
  if (!channel.startsWith('group:')) return null;
  return getGroupVessels(services.database, userId, getChannelId(channel));
}

async function checkSubscription(services: ServerServices, subscription: Subscription) {
  const isAllowed = await canReadChannel(services.database, subscription);
  const vessels = isAllowed ? await getSnapshot(services, subscription) : null;
  const status = isAllowed ? 'allowed' : 'denied';
  if (status !== subscription.status) {
    sendEvent(subscription, { type: isAllowed ? 'subscribed' : 'denied' });
  }
  subscription.status = status;
  subscription.vessels = new Map(vessels?.map((vessel) => [vessel.id, vessel]));
  subscription.freshUntil = 0;
  if (vessels) {
    sendEvent(subscription, { type: 'vesselsChanged', isSnapshot: true, vessels, removedIds: [] });
  }
}

/** Checks the pending subscriptions, and those that an access change of `userIds` can affect. */
export async function checkSubscriptions(
  services: ServerServices,
  subscriptions: Subscription[],
  userIds: string[],
): Promise<void> {
  const groupIds = await getGroupIds(services.database, userIds);

  function needsCheck({ connection, channel, status, vessels }: Subscription): boolean {
    if (status === 'pending' || userIds.includes(connection.userId)) return true;
    if (!channel.startsWith('group:')) return false;
    // A user who has left the group is found only in `vessels`.
    return groupIds.includes(getChannelId(channel)) || userIds.some((id) => vessels.has(id));
  }

  await Promise.all(
    subscriptions
      .filter(needsCheck)
      .map((subscription) => checkSubscription(services, subscription)),
  );
}
