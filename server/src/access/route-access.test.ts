import { subscribe } from 'node:diagnostics_channel';
import { describe, expect, test } from 'vitest';
import { SOCKET_PATH } from '@boat-logging/core/realtime/protocol';
import { createAccessFixture, hashTables, ROLES } from '../../test/access-fixture';
import { getAccountCases } from '../../test/route-cases/account-cases';
import { getBoatCases } from '../../test/route-cases/boat-cases';
import { getChatCases } from '../../test/route-cases/chat-cases';
import { getCommunityCases } from '../../test/route-cases/community-cases';
import { getPublicCases } from '../../test/route-cases/public-cases';
import { useTestServer } from '../../test/use-test-server';
import { BUNDLE_PATH } from '../features/watch/page';

/** The socket has a case per channel in its own test, and the page's script is no user's data. */
const ROUTES_WITHOUT_CASE = [`GET ${SOCKET_PATH}`, `GET ${BUNDLE_PATH}*`];

const routesByInstance = new Map();
subscribe('fastify.initialization', ({ fastify }) => {
  routesByInstance.set(fastify, []);
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify serves HEAD with the hooks and the handler of GET.
    const methods = [method].flat().map((name) => (name === 'HEAD' ? 'GET' : name));
    routesByInstance.get(fastify).push(...methods.map((name) => `${name} ${url}`));
  });
});

const server = await useTestServer();
// The local push service is also a Fastify instance.
const [, registeredRoutes] = [...routesByInstance].find(
  ([fastify]) => fastify.listeningOrigin === server.url,
);
const fixture = await createAccessFixture(server);

/**
 * A case is a valid request (`params`, `query`, `body`) with its expected `statuses` by role. It
 * must succeed for `rightfulUser`, by default the owner, with a reply containing `rightfulReply`.
 * `prepare(caller, isRightful)` runs before each request, and its result overrides these fields.
 */
const casesByRoute = {
  ...getPublicCases(fixture),
  ...getAccountCases(server, fixture),
  ...(await getBoatCases(server, fixture)),
  ...getChatCases(fixture),
  ...getCommunityCases(fixture),
};

function sendCaseRequest({ route, params, query = '', body }, user) {
  const [method, url] = route.split(' ');
  return fetch(server.url + url.replace(/:(\w+)/g, (_, name) => params[name]) + query, {
    method,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(user && { authorization: `Bearer ${user.accessToken}` }),
    },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
}

test('every registered route has a case', () => {
  const coveredRoutes = [...Object.keys(casesByRoute), ...ROUTES_WITHOUT_CASE];
  expect(new Set(coveredRoutes)).toEqual(new Set(registeredRoutes));
});

const namedCases = Object.entries(casesByRoute).flatMap(([route, cases]) =>
  [cases]
    .flat()
    .map(({ variant = '', ...fields }) => [`${route} ${variant}`, { route, ...fields }]),
);

describe.each(namedCases)('%s', (_name, routeCase) => {
  const prepareRequest = async (caller, isRightful) => ({
    ...routeCase,
    ...(await routeCase.prepare?.(caller, isRightful)),
  });

  test.each(ROLES.map((role) => [role, routeCase.statuses[role]]))(
    '%s gets %i and no private data',
    async (role, expectedStatus) => {
      const user = fixture.users[role];
      const request = await prepareRequest(user ?? fixture.users.stranger, false);
      const tableHashes = await hashTables(server);
      const response = await sendCaseRequest(request, user);
      expect(response.status).toBe(expectedStatus);
      expect(fixture.findLeaks(role, await response.text())).toEqual([]);
      if (!response.ok) expect(await hashTables(server)).toEqual(tableHashes);
    },
  );

  test('the rightful user succeeds', async () => {
    const request = await prepareRequest(fixture.owner, true);
    const { rightfulUser = fixture.owner, rightfulReply = '' } = request;
    const response = await sendCaseRequest(request, rightfulUser);
    expect({ isOk: response.ok, text: await response.text() }).toEqual({
      isOk: true,
      text: expect.stringContaining(rightfulReply),
    });
  });
});
