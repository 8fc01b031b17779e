import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { getDestination, METRES_PER_NM } from '@boat-logging/core/geo/coordinates';
import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { signUpBoater } from '../../../test/boater';
import { POSITION } from '../../../test/sharing-client';
import { useTestServer } from '../../../test/use-test-server';
import { findNearbyVessels } from './queries';

const server = await useTestServer();
const { clock } = server.services;
const viewer = await signUpBoater(server);

const EXCLUSIONS = [
  ['hid', (boater) => boater.hideProfile()],
  ['blocked the viewer', (boater) => boater.blockUser(viewer)],
  ['was blocked by the viewer', (boater) => viewer.blockUser(boater)],
  ['was suspended', (boater) => boater.suspendAccount()],
];

function getOffsetPosition(distanceNm) {
  return getDestination(POSITION, 45, distanceNm * METRES_PER_NM);
}

async function addVessel(position = POSITION) {
  const boater = await signUpBoater(server, { visibility: 'public' });
  await boater.publishPosition(position);
  return boater;
}

async function getNearbyIds(centre = POSITION, client = viewer) {
  return (await client.findNearby(centre)).map(({ id }) => id);
}

describe('Nearby', () => {
  // Makes the previous test's vessels stale.
  beforeEach(() => clock.advance(HOUR_MS));

  test('a public boat is listed with its position and no email address', async () => {
    const { userId } = await addVessel();
    expect(await viewer.findNearby(POSITION)).toEqual([
      {
        id: userId,
        displayName: '',
        boat: { name: 'Curlew', type: 'sail' },
        position: { ...POSITION, updatedAt: expect.any(Number) },
      },
    ]);
  });

  test('boats within 20 nm are listed nearest first, and a distant one is not', async () => {
    await addVessel(getOffsetPosition(20.1));
    const farther = await addVessel(getOffsetPosition(19.9));
    const nearer = await addVessel(getOffsetPosition(2));
    expect(await getNearbyIds()).toEqual([nearer.userId, farther.userId]);
  });

  test('the radius follows nearbyRadiusNm', async () => {
    await addVessel(getOffsetPosition(6));
    const { userId } = await addVessel(getOffsetPosition(4));
    const services = { ...server.services, settings: { flags: { nearbyRadiusNm: 5 } } };
    expect(await findNearbyVessels(services, viewer.userId, POSITION)).toMatchObject([
      { id: userId },
    ]);
  });

  test('a boat drops out 15 min after its last fix', async () => {
    const { userId } = await addVessel();
    clock.advance(14 * MINUTE_MS);
    expect(await getNearbyIds()).toEqual([userId]);
    clock.advance(MINUTE_MS + 1);
    expect(await getNearbyIds()).toEqual([]);
  });

  test.each(EXCLUSIONS)('a user who %s is not listed', async (_, excludeBoater) => {
    const boater = await addVessel();
    expect(await getNearbyIds()).toEqual([boater.userId]);
    await excludeBoater(boater);
    expect(await getNearbyIds()).toEqual([]);
  });

  test('a hidden user who shares with a group is not listed', async () => {
    const boater = await signUpBoater(server);
    await boater.createGroup();
    await boater.publishPosition();
    expect(await getNearbyIds()).toEqual([]);
  });

  test('a user who moved to a distant boat is not listed with the one left behind', async () => {
    const boater = await addVessel();
    const { entityId: boatId } = await boater.createBoat();
    await boater.publishPosition({ boatId, ...getOffsetPosition(30) });
    expect(await getNearbyIds()).toEqual([]);
  });

  test('boats on either side of the antimeridian see each other, and not themselves', async () => {
    const west = { lat: -16.8, lon: 179.99 };
    const east = { lat: -16.8, lon: -179.99 };
    const westBoater = await addVessel(west);
    const eastBoater = await addVessel(east);
    expect(await getNearbyIds(west, westBoater)).toEqual([eastBoater.userId]);
    expect(await getNearbyIds(east, eastBoater)).toEqual([westBoater.userId]);
  });
});

describe('the boat search', async () => {
  for (const boatName of ['Étoile Filante', 'Søstjerne', '100% Fun', 'Jack’s Joy', 'Ελπίδα']) {
    await signUpBoater(server, { visibility: 'public', boatName });
  }

  test.each([
    ['etoile', ['Étoile Filante']],
    ['  ÉTOILE   fil ', ['Étoile Filante']],
    ['sostj', ['Søstjerne']],
    ["jack's", ['Jack’s Joy']],
    ['ΕΛΠΙΔΑ', ['Ελπίδα']],
    ['%', ['100% Fun']],
    ['_', []],
    ['\\', []],
  ])('"%s" finds %j', async (text, expected) => {
    expect((await viewer.searchBoats(text)).map(({ boat }) => boat.name)).toEqual(expected);
  });

  test.each(EXCLUSIONS)('a user who %s is not found', async (_, excludeBoater) => {
    const boatName = randomUUID();
    const boater = await signUpBoater(server, { visibility: 'public', boatName });
    expect(await viewer.searchBoats(boatName)).toHaveLength(1);
    await excludeBoater(boater);
    expect(await viewer.searchBoats(boatName)).toEqual([]);
  });

  test.each(['%20', '%00', 'a'.repeat(41)])('the name "%s" is refused', async (name) => {
    expect(await viewer.request(`/public-boats?name=${name}`)).toMatchObject({
      status: 400,
      body: { fields: { name: expect.any(String) } },
    });
  });
});
