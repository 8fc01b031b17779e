import { nearbyRoutes } from '@boat-logging/core/nearby/routes';
import { chatRoutes } from '@boat-logging/core/chat/routes';
import { feedRoutes } from '@boat-logging/core/feed/routes';
import { syncRoutes } from '@boat-logging/core/sync/routes';
import { countBy } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { DEFAULT_POSITION } from '../browser/simulator/sample-voyages';
import { callRoute } from '../client/call-route';
import { signInUser } from '../client/users';
import { DEMO_CREDENTIALS } from '../server/dev-api';
import { startTemporaryServer } from '../server/temporary-server';
import { startDemo } from './start-demo';

test('the demo account has one copy of its data after two starts', async () => {
  const server = await startTemporaryServer();
  onTestFinished(server.close);
  const stopFirstDemo = await startDemo(server);
  await stopFirstDemo();

  onTestFinished(await startDemo(server));

  const alex = await signInUser(server.url, DEMO_CREDENTIALS);
  const { scopes } = await callRoute(alex, syncRoutes.pull, { body: { epoch: null, cursors: [] } });
  const { vessels } = await callRoute(alex, nearbyRoutes.findNearbyVessels, {
    body: DEFAULT_POSITION,
  });
  const { items: threads } = await callRoute(alex, chatRoutes.getInbox, { query: {} });
  const { posts } = await callRoute(alex, feedRoutes.getFeed, { query: {} });
  const changes = scopes.flatMap((scope) => scope.changes);
  const recordCounts = countBy(changes, ({ entity }) => entity);
  expect(recordCounts).toMatchObject({ boat: 2, member: 5, trip: 18, cost: 7 });
  expect(vessels).toHaveLength(4);
  expect(threads).toHaveLength(2);
  expect(posts).toHaveLength(3);
});
