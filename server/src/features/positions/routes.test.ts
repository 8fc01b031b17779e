import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { decodeOutline } from '@boat-logging/core/track/outline';
import { runConcurrently } from '../../../test/api-client';
import { signUpRealtimeUser } from '../../../test/realtime-user';
import { getShare, signUpSharer } from '../../../test/sharing-client';
import { useTestServer } from '../../../test/use-test-server';
import { purgePositions } from './purge-positions';

const server = await useTestServer();
const { clock, database } = server.services;
let skipper;

beforeEach(async () => {
  skipper = await signUpSharer(server);
});

const getView = async (link) => (await getShare(server, link)).body;
const getStoredPositions = () =>
  database.selectFrom('positions').selectAll().where('userId', '=', skipper.userId).execute();

async function getStoredLatitudes() {
  const points = await database
    .selectFrom('trailPoints')
    .select('lat')
    .where('userId', '=', skipper.userId)
    .orderBy('timeBucket')
    .execute();
  return points.map(({ lat }) => lat);
}

async function publishEachMinute(...latitudes) {
  for (const lat of latitudes) {
    await skipper.publishPosition({ lat });
    clock.advance(MINUTE_MS);
  }
}

test('a position that nobody may see is not stored', async () => {
  await skipper.endLink(await skipper.createLink());
  await skipper.publishPosition();
  expect(await getStoredPositions()).toEqual([]);
});

test('a late fix does not move the marker backwards', async () => {
  const link = await skipper.createLink();
  clock.advance(2 * MINUTE_MS);
  await skipper.publishPosition({ lat: 51 });
  await skipper.publishPosition({ lat: 50, updatedAt: clock.now() - MINUTE_MS });
  expect((await getView(link)).lat).toBe(51);
});

test('a fix dated in the future does not freeze the marker', async () => {
  const link = await skipper.createLink();
  await skipper.publishPosition({ lat: 50, updatedAt: clock.now() + DAY_MS });
  clock.advance(MINUTE_MS);
  await skipper.publishPosition({ lat: 51 });
  expect((await getView(link)).lat).toBe(51);
});

test('concurrent uploads leave each boat at its own latest fix', async () => {
  const skippers = [skipper, await signUpSharer(server)];
  const links = await Promise.all(skippers.map((user) => user.createLink()));
  const startedAt = clock.now();
  clock.advance(MINUTE_MS);
  await runConcurrently(40, (index) =>
    skippers[index % 2].publishPosition({ lat: index, updatedAt: startedAt + index }),
  );
  expect(await Promise.all(links.map(getView))).toMatchObject([{ lat: 38 }, { lat: 39 }]);
});

test('frequent uploads do not lengthen the stored trail', async () => {
  await skipper.createLink();
  for (let count = 0; count < 10; count++) {
    await skipper.publishPosition();
    clock.advance(SECOND_MS);
  }
  expect((await getStoredLatitudes()).length).toBeOneOf([1, 2]);
});

test('a new link does not show the position of an earlier link', async () => {
  await skipper.createLink();
  await publishEachMinute(50);
  expect((await getView(await skipper.createLink())).status).toBe('waiting');
});

test("a link's trail starts with the link", async () => {
  await skipper.createLink();
  await publishEachMinute(50);
  const link = await skipper.createLink();
  await publishEachMinute(51, 52);
  const [segment] = decodeOutline((await getView(link)).trail);
  expect(segment.coordinates).toMatchObject([{ lat: 51 }, { lat: 52 }]);
});

test('the points that only an ended link showed are deleted', async () => {
  const firstLink = await skipper.createLink();
  await publishEachMinute(50);
  await skipper.createLink();
  await publishEachMinute(51);
  await skipper.endLink(firstLink);
  await purgePositions(server.services);
  expect(await getStoredLatitudes()).toEqual([51]);
});

test('the position and the trail are deleted after the last link expires', async () => {
  await skipper.createLink();
  await publishEachMinute(50, 51);
  clock.advance(HOUR_MS);
  await purgePositions(server.services);
  expect(await getStoredPositions()).toEqual([]);
  expect(await getStoredLatitudes()).toEqual([]);
});

test("each of a user's boats has its own position and trail", async () => {
  const boatId = (await skipper.createBoat()).entityId;
  const yachtLink = await skipper.createLink();
  const kayakLink = await skipper.createLink(undefined, { boatId });
  for (const lat of [50, 51]) {
    await skipper.publishPosition({ boatId, lat: lat - 10 });
    await publishEachMinute(lat);
  }
  const getTrail = async (link) => decodeOutline((await getView(link)).trail)[0].coordinates;
  expect(await getTrail(yachtLink)).toMatchObject([{ lat: 50 }, { lat: 51 }]);
  expect(await getTrail(kayakLink)).toMatchObject([{ lat: 40 }, { lat: 41 }]);
});

test('the position of a boat without a link is not stored', async () => {
  await skipper.createLink();
  await skipper.publishPosition({ boatId: (await skipper.createBoat()).entityId });
  expect(await getStoredPositions()).toEqual([]);
});

describe('with a phone clock that is 10 min slow', () => {
  const getPhoneTime = () => clock.now() - 10 * MINUTE_MS;
  const createLink = () => skipper.createLink(undefined, { createdAt: getPhoneTime() });
  const publishFix = (ageMs) =>
    skipper.publishPosition({ updatedAt: getPhoneTime() - ageMs, sentAt: getPhoneTime() });

  test("a fix is dated by the server's clock and keeps its age", async () => {
    const link = await createLink();
    clock.advance(MINUTE_MS);
    await publishFix(MINUTE_MS);
    const { status, now, updatedAt } = await getView(link);
    expect(status).toBe('moving');
    expect(Math.round((now - updatedAt) / MINUTE_MS)).toBe(1);
  });

  test('a fix from before the link is not shown', async () => {
    await createLink();
    clock.advance(MINUTE_MS);
    const link = await createLink();
    await publishFix(SECOND_MS);
    expect((await getView(link)).status).toBe('waiting');
  });
});

describe('without a link', () => {
  beforeEach(async () => {
    skipper = await signUpRealtimeUser(server);
  });

  test("a public user's position is kept, without a trail", async () => {
    await publishEachMinute(50.1);
    expect(await getStoredLatitudes()).toEqual([]);

    await purgePositions(server.services);

    expect(await getStoredPositions()).toHaveLength(1);
  });

  test('the position of a user who has hidden is purged', async () => {
    await skipper.publishPosition();
    await skipper.setVisibility('hidden');

    await purgePositions(server.services);

    expect(await getStoredPositions()).toEqual([]);
  });

  test("a hidden user's position is stored only for the boat shared with a group", async () => {
    await skipper.setVisibility('hidden');
    await skipper.createGroup();
    const otherBoat = await skipper.createBoat();

    await skipper.publishPosition();
    await skipper.publishPosition({ boatId: otherBoat.entityId });

    expect(await getStoredPositions()).toMatchObject([{ boatId: skipper.boat.entityId }]);
  });
});
