import { groupBy } from 'es-toolkit/array';
import type { ChannelEvent } from '@boat-logging/core/realtime/events';
import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import type { ServerEvent } from './publish-event';
import { sendEvent, type Subscription } from './subscription';

const FORWARDED_TYPES = ['inboxChanged', 'groupsChanged', 'scopeRemoved'] as const;

function getPresentMembers(database: Database, boatIds: string[]) {
  return database
    .selectFrom('boatMembers')
    .select(['boatId', 'userId'])
    .where('boatId', '=', matchAnyId(boatIds))
    .where('leftAt', 'is', null)
    .execute();
}

/** Delivers the `user` channel. Repeats of an event within the batch are sent once. */
export async function deliverUserEvents(
  database: Database,
  subscriptions: Subscription[],
  events: ServerEvent[],
): Promise<void> {
  const subscriptionsByUser = groupBy(subscriptions, ({ connection }) => connection.userId);

  function sendToUsers(userIds: string[], event: ChannelEvent) {
    for (const userId of new Set(userIds)) {
      for (const subscription of subscriptionsByUser[userId] ?? []) sendEvent(subscription, event);
    }
  }

  for (const type of FORWARDED_TYPES) {
    const userIds = events.flatMap((event) => (event.type === type ? event.userIds : []));
    sendToUsers(userIds, { type });
  }

  const scopeEvents = events.filter((event) => event.type === 'scopeChanged');
  if (scopeEvents.length === 0) return;
  const latestEventByScope = new Map(scopeEvents.map((event) => [event.scopeId, event]));
  const members = await getPresentMembers(database, [...latestEventByScope.keys()]);
  const membersByBoat = groupBy(members, ({ boatId }) => boatId);
  for (const [scopeId, event] of latestEventByScope) {
    // A scope's id is that of a boat, or else of a user.
    sendToUsers(membersByBoat[scopeId]?.map(({ userId }) => userId) ?? [scopeId], event);
  }
}
