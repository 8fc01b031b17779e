import { sortBy } from 'es-toolkit/array';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { getDestination, METRES_PER_NM } from '@boat-logging/core/geo/coordinates';
import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { signUpRealtimeUser } from '../../../test/realtime-user';
import { POSITION } from '../../../test/sharing-client';
import { connectSocket } from '../../../test/socket-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const { clock, settings } = server.services;
const viewer = await signUpRealtimeUser(server);

// The positions of earlier tests become stale.
beforeEach(() => clock.advance(HOUR_MS));

const getPointAt = (distanceNm) => getDestination(POSITION, 70, distanceNm * METRES_PER_NM);

async function watchNearby({ lat, lon } = POSITION) {
  const socket = await connectSocket(server, viewer);
  await socket.subscribe('nearby', { lat, lon });
  return {
    ...socket,
    /** Asserts that the socket and the route list exactly `boaters`, with equal values. */
    async expectListed(...boaters) {
      await socket.waitForDeliveries();
      const vessels = sortBy(socket.getVessels('nearby'), ['id']);
      const { body } = await viewer.request('/nearby', { lat, lon });
      expect(vessels.map(({ id }) => id)).toEqual(boaters.map(({ userId }) => userId).sort());
      expect(vessels).toEqual(sortBy(body.vessels, ['id']));
    },
  };
}

test('a vessel in the snapshot moves live', async () => {
  const boater = await signUpRealtimeUser(server);
  await boater.publishPosition();
  const nearby = await watchNearby();
  await nearby.expectListed(boater);

  await boater.publishPosition(getPointAt(19.99));

  await nearby.expectListed(boater);
});

test.each([
  ['hidden', (boater) => boater.setVisibility('hidden'), () => ({})],
  ['blocked', (boater) => viewer.blockUser(boater), () => ({})],
  ['blocking', (boater) => boater.blockUser(viewer), () => ({})],
  ['stale', () => {}, () => ({ updatedAt: clock.now() - 16 * MINUTE_MS })],
  ['distant', () => {}, () => getPointAt(20.01)],
])('a %s user is in no frame', async (_name, prepareUser, getFields) => {
  const boater = await signUpRealtimeUser(server);
  // The group makes the server store the position of a hidden user too.
  await boater.createGroup();
  const nearby = await watchNearby();

  await prepareUser(boater);
  await boater.publishPosition(getFields());

  await nearby.expectListed();
  expect(JSON.stringify(nearby.frames)).not.toContain(boater.userId);
});

test.each([
  ['hides', (boater) => boater.setVisibility('hidden')],
  ['is blocked', (boater) => viewer.blockUser(boater)],
  ['goes stale', () => clock.advance(16 * MINUTE_MS)],
  ['leaves the radius', (boater) => boater.publishPosition(getPointAt(20.01))],
])('a listed user who %s is removed', async (_name, changeUser) => {
  const boater = await signUpRealtimeUser(server);
  const nearby = await watchNearby();
  await boater.publishPosition();
  await nearby.expectListed(boater);

  await changeUser(boater);

  await nearby.expectListed();
});

test("the viewer's own vessel is not listed", async () => {
  const nearby = await watchNearby();

  await viewer.publishPosition();

  await nearby.expectListed();
});

test('a vessel across the antimeridian is listed', async () => {
  const boater = await signUpRealtimeUser(server);
  const nearby = await watchNearby({ lat: -16.8, lon: 179.99 });

  await boater.publishPosition({ lat: -16.8, lon: -179.99 });

  await nearby.expectListed(boater);
});

test('the radius follows nearbyRadiusNm', async () => {
  const { flags } = settings;
  settings.flags = { ...flags, nearbyRadiusNm: 40 };
  onTestFinished(() => void (settings.flags = flags));
  const boater = await signUpRealtimeUser(server);
  const nearby = await watchNearby();

  await boater.publishPosition(getPointAt(39));

  await nearby.expectListed(boater);
});
