import { groupBy } from 'es-toolkit/array';
import type { Database } from '../../database/connect';
import { getGroupMemberIds, getGroupVessels } from '../groups/queries';
import { getGroupIds, loadBlocks } from './queries';
import { getChannelId, type Subscription, type SubscriptionIndex } from './subscription';
import { createVesselSender } from './vessel-sender';

/** All of `audience` may see the same positions, so one query as its first viewer serves it. */
async function deliverToAudience(
  database: Database,
  audience: Subscription[],
  movedUserIds: Set<string>,
): Promise<void> {
  const [viewer] = audience;
  if (!viewer) return;
  const groupId = getChannelId(viewer.channel);
  const vessels = await getGroupVessels(database, viewer.connection.userId, groupId);
  const movedVessels = vessels.filter(({ id, position }) => position && movedUserIds.has(id));
  // Read after the positions, so that none published after a removal or a block is delivered.
  const memberIds = new Set(await getGroupMemberIds(database, groupId));
  const isBlocked = await loadBlocks(
    database,
    movedVessels.map(({ id }) => id),
  );

  const sendVessels = createVesselSender(viewer.channel);
  for (const subscription of audience) {
    const { userId } = subscription.connection;
    const visibleVessels = movedVessels.filter(({ id }) => !isBlocked(id, userId));
    if (memberIds.has(userId)) sendVessels(subscription, visibleVessels);
  }
}

/** Sends only positions. Every other change to a group is an access change, and gives a snapshot. */
export async function deliverGroupPositions(
  database: Database,
  index: SubscriptionIndex,
  movedUserIds: string[],
): Promise<void> {
  const groupIds = await getGroupIds(database, movedUserIds);
  const subscriptions = groupIds.flatMap((groupId) => index[`group:${groupId}`] ?? []);
  if (subscriptions.length === 0) return;

  const isBlocked = await loadBlocks(database, movedUserIds);
  const audiences = groupBy(subscriptions, ({ channel, connection }) =>
    [channel, ...movedUserIds.filter((id) => isBlocked(id, connection.userId))].join(),
  );
  const movedUserIdSet = new Set(movedUserIds);
  await Promise.all(
    Object.values(audiences).map((audience) =>
      deliverToAudience(database, audience, movedUserIdSet),
    ),
  );
}
