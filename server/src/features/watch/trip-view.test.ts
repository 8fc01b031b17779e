import sharp from 'sharp';
import { expect, test } from 'vitest';
import { getDistanceM } from '@boat-logging/core/geo/coordinates';
import { buildEntry, buildRecording } from '../../../test/entries';
import { signUpSharer } from '../../../test/sharing-client';
import { useTestServer } from '../../../test/use-test-server';
import { getTripReadouts } from './trip-view';

const server = await useTestServer();

/** The points are 15 m apart. */
async function createTrip({ pointCount = 200, boatName = 'Curlew' } = {}) {
  const skipper = await signUpSharer(server);
  await skipper.applyEntries(buildEntry('boat.update', skipper.boat, { name: boatName }));
  const recording = buildRecording(skipper.userId, pointCount);
  const { entityId: tripId } = await skipper.createTrip(skipper.boat, recording);
  return {
    skipper,
    tripId,
    ends: [recording.points[0], recording.points.at(-1)],
    /** Creates a new link each time. */
    async getPage({ isWholeTrack = false } = {}) {
      const link = await skipper.createLink({ kind: 'trip', tripId, isWholeTrack });
      return (await fetch(`${server.url}/w/${link.fields.token}`)).text();
    },
    getImage: (client = skipper) =>
      fetch(`${server.url}/trips/${tripId}/image?isWholeTrack=false`, {
        headers: { authorization: `Bearer ${client.accessToken}` },
      }),
  };
}

/** Considers every coordinate pair in the page's source. */
function getClosestDistanceM(page, end) {
  const pairs = [...page.matchAll(/\[(-?[\d.]+),(-?[\d.]+)\]/g)];
  return Math.min(
    ...pairs.map(([, lat, lon]) => getDistanceM({ lat: Number(lat), lon: Number(lon) }, end)),
  );
}

test("a trip's page has no coordinate near either end", async () => {
  const { getPage, ends } = await createTrip();
  const page = await getPage();
  for (const end of ends) {
    expect(getClosestDistanceM(page, end)).toBeGreaterThan(300);
    expect(getClosestDistanceM(page, end)).toBeLessThan(620);
  }
});

test('a whole track reaches both ends', async () => {
  const { getPage, ends } = await createTrip();
  const page = await getPage({ isWholeTrack: true });
  for (const end of ends) expect(getClosestDistanceM(page, end)).toBeLessThan(2);
});

test('every link to a trip is cut at the same points', async () => {
  const { getPage } = await createTrip();
  expect(await getPage()).toBe(await getPage());
});

test("a trip's page is unaffected by the live position", async () => {
  const { skipper, getPage } = await createTrip();
  const expected = await getPage();
  await skipper.createLink();
  await skipper.publishPosition();
  expect(await getPage()).toBe(expected);
});

test("a trip's page shows a new title at once", async () => {
  const { skipper, tripId, getPage } = await createTrip();
  await getPage();
  await skipper.applyEntries(
    buildEntry('trip.update', { ...skipper.boat, entityId: tripId }, { title: 'First sail' }),
  );
  expect(await getPage()).toContain('First sail');
});

test('a trip with nothing left says so, on its page and in place of its image', async () => {
  const { getPage, getImage } = await createTrip({ pointCount: 20 });
  expect(await getPage()).toContain('No track to show');
  expect(await (await getImage()).json()).toMatchObject({
    statusCode: 422,
    message: expect.stringContaining('Share the whole track instead'),
  });
});

test("a boat's name is only text on a trip's page", async () => {
  const { getPage } = await createTrip({ boatName: '<img src=x onerror=alert(1)>' });
  const page = await getPage();
  expect(page).toContain('<h1>&lt;img src=x onerror=alert(1)&gt;</h1>');
  expect(page).not.toContain('<img');
});

// Unescaped, these names are malformed XML, which the renderer rejects.
test.each(['<img src=x onerror=alert(1)>', 'Salt & \u0008Spray ⛵'])(
  'a boat named %j gets an image 1080 px wide',
  async (boatName) => {
    const { getImage } = await createTrip({ boatName });
    const image = sharp(await (await getImage()).arrayBuffer());
    expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  },
);

test('a shared trip without times shows only its distance', () => {
  const readouts = getTripReadouts({ distanceNm: 2, hasTimes: false, maxSogKn: 60 }, 'nautical');

  expect(readouts).toEqual([{ label: 'Distance', value: '2.0', unit: 'nm' }]);
});
