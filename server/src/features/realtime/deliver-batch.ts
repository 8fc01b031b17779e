import { groupBy, uniq } from 'es-toolkit/array';
import type { ServerServices } from '../../services';
import { checkSubscriptions } from './check-subscriptions';
import { deliverGroupPositions } from './deliver-group-positions';
import { deliverMessages } from './deliver-messages';
import { deliverNearbyChanges } from './deliver-nearby-changes';
import { deliverUserEvents } from './deliver-user-events';
import type { ServerEvent } from './publish-event';
import type { Connection, SubscriptionIndex } from './subscription';

export type BatchEvent = ServerEvent | { type: 'eventsLost' };

function getUserIds(events: ServerEvent[], type: 'accessChanged' | 'positionsChanged'): string[] {
  return uniq(events.flatMap((event) => (event.type === type ? event.userIds : [])));
}

/** Brings access up to date, and only then delivers the events. */
export async function deliverBatch(
  services: ServerServices,
  connections: Connection[],
  batchEvents: BatchEvent[],
): Promise<void> {
  const { database } = services;
  const subscriptions = connections.flatMap((connection) => [...connection.subscriptions.values()]);
  if (batchEvents.some(({ type }) => type === 'eventsLost')) {
    for (const subscription of subscriptions) subscription.status = 'pending';
  }
  const events = batchEvents.filter((event) => event.type !== 'eventsLost');
  const accessUserIds = getUserIds(events, 'accessChanged');
  const movedUserIds = getUserIds(events, 'positionsChanged');

  const uncheckedConnections = uniq([
    ...connections.filter(({ userId }) => accessUserIds.includes(userId)),
    ...subscriptions
      .filter(({ status }) => status === 'pending')
      .map(({ connection }) => connection),
  ]);
  await Promise.all(uncheckedConnections.map(({ verifySession }) => verifySession()));
  await checkSubscriptions(services, subscriptions, accessUserIds);

  const index: SubscriptionIndex = groupBy(
    subscriptions.filter(({ status }) => status === 'allowed'),
    ({ channel }) => channel,
  );
  await Promise.all([
    deliverNearbyChanges(services, index.nearby ?? [], uniq([...movedUserIds, ...accessUserIds])),
    deliverGroupPositions(database, index, movedUserIds),
    deliverMessages(database, index, events),
    deliverUserEvents(database, index.user ?? [], events),
  ]);
}
