import { expect, test } from 'vitest';
import { getTimeAt } from '../../test/voyages';
import { getTrackReading } from './track-reading';

const ISOLATED_POINTS = [0, 10, 20].map((minutes) => ({
  t: getTimeAt(minutes),
  lat: 50 + minutes / 640,
  lon: 0,
  accuracyM: 5,
}));

test.each(ISOLATED_POINTS)(
  'an isolated point at latitude $lat gives only its position',
  ({ t, lat }) => {
    expect(getTrackReading(ISOLATED_POINTS, t)).toMatchObject({
      position: { lat },
      courseDeg: null,
      speedKn: null,
    });
  },
);

test('a time just after the start of a gap has no position', () => {
  expect(getTrackReading(ISOLATED_POINTS, getTimeAt(10.1)).position).toBeNull();
});

test('an empty track has no position', () => {
  expect(getTrackReading([], getTimeAt(0)).position).toBeNull();
});
