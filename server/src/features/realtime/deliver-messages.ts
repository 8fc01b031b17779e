import { groupBy } from 'es-toolkit/array';
import { canReadThread } from '../../access/chat-access';
import type { Database } from '../../database/connect';
import { loadMessage } from '../chat/queries';
import { getGroupMemberIds } from '../groups/queries';
import type { ServerEvent } from './publish-event';
import { loadBlocks } from './queries';
import { sendEvent, type Subscription, type SubscriptionIndex } from './subscription';

async function deliverMessage(database: Database, subscriptions: Subscription[], id: string) {
  const message = await loadMessage(database, id);
  if (!message) return;
  const { threadId, sender } = message;
  // Read after the message, so that one written after a removal or a block is never delivered.
  const [groupMemberIds, isBlocked] = await Promise.all([
    getGroupMemberIds(database, threadId),
    loadBlocks(database, [sender.id]),
  ]);
  for (const subscription of subscriptions) {
    const { userId } = subscription.connection;
    if (isBlocked(sender.id, userId)) continue;
    // The member list saves a query for each subscriber of a group's thread.
    if (groupMemberIds.includes(userId) || (await canReadThread(database, userId, threadId))) {
      sendEvent(subscription, { type: 'messageChanged', message });
    }
  }
}

/** Threads are delivered concurrently, and the messages of each in commit order. */
export async function deliverMessages(
  database: Database,
  index: SubscriptionIndex,
  events: ServerEvent[],
): Promise<void> {
  const eventsByThread = groupBy(
    events.filter((event) => event.type === 'messageChanged'),
    ({ threadId }) => threadId,
  );
  await Promise.all(
    Object.entries(eventsByThread).map(async ([threadId, threadEvents]) => {
      const subscriptions = index[`thread:${threadId}`];
      if (!subscriptions) return;
      for (const { messageId } of threadEvents) {
        await deliverMessage(database, subscriptions, messageId);
      }
    }),
  );
}
