import { describe, expect, test } from 'vitest';
import { getContentRegion, splitAtAntimeridian } from './tile-map-geometry';

const SIZE = { width: 400, height: 400 };

function createSegment(...pairs) {
  return { isGap: false, coordinates: pairs.map(([lat, lon]) => ({ lat, lon })) };
}

describe('getContentRegion', () => {
  test('contains the track and the positions with a margin', () => {
    const track = createSegment([50, -2], [50.1, -1.5]);

    const region = getContentRegion([track], [{ lat: 50, lon: -1 }], SIZE);

    expect(region).toMatchObject({
      latitude: expect.closeTo(50.05),
      longitude: expect.closeTo(-1.5),
      longitudeDelta: expect.closeTo(1.47),
    });
  });

  test('shows more than half a nautical mile around a single position', () => {
    const region = getContentRegion([], [{ lat: 50, lon: -1 }], SIZE);

    expect(region.latitudeDelta * 60).toBeCloseTo(0.74);
  });

  test('stays narrow for a track across the antimeridian', () => {
    const region = getContentRegion([createSegment([-16.8, 179.99], [-16.8, -179.97])], [], SIZE);

    expect(region).toMatchObject({
      longitude: expect.closeTo(-179.99, 3),
      longitudeDelta: expect.closeTo(0.06),
    });
  });

  test('spans less than 360° for a circumnavigation', () => {
    const track = createSegment([0, 0], [-40, 120], [-50, -120], [0, -1]);

    expect(getContentRegion([track], [], SIZE).longitudeDelta).toBeLessThan(360);
  });

  test('is null without content', () => {
    expect(getContentRegion([], [], SIZE)).toBeNull();
  });

  test('is null without a visible area', () => {
    expect(getContentRegion([], [{ lat: 50, lon: -1 }], { width: 400, height: -20 })).toBeNull();
  });
});

describe('splitAtAntimeridian', () => {
  test('leaves a segment across the prime meridian whole', () => {
    const segment = createSegment([50, -1], [50, 1]);

    expect(splitAtAntimeridian(segment)).toEqual([segment]);
  });

  test('splits an eastward crossing at the interpolated latitude', () => {
    expect(splitAtAntimeridian(createSegment([10, 179], [14, -177]))).toEqual([
      createSegment([10, 179], [11, 180]),
      createSegment([11, -180], [14, -177]),
    ]);
  });

  test('splits a westward crossing at the interpolated latitude', () => {
    expect(splitAtAntimeridian(createSegment([14, -177], [10, 179]))).toEqual([
      createSegment([14, -177], [11, -180]),
      createSegment([11, 180], [10, 179]),
    ]);
  });

  test('gives finite latitudes for a step from 180° to -180°', () => {
    expect(splitAtAntimeridian(createSegment([10, 180], [11, -180]))).toEqual([
      createSegment([10, 180], [10, 180]),
      createSegment([10, -180], [11, -180]),
    ]);
  });

  test('marks both parts of a gap as gaps', () => {
    const gap = { ...createSegment([10, 179], [10, -179]), isGap: true };

    expect(splitAtAntimeridian(gap)).toMatchObject([{ isGap: true }, { isGap: true }]);
  });
});
