import { expect, test } from 'vitest';
import { buildReport, createTrip } from '../../test/report-fixtures';
import { createMovingLeg } from '../../test/voyages';
import { HOUR_MS } from '../time/durations';

function createTwoHourTrip(userId, departure) {
  return createTrip(departure, [createMovingLeg(120, 6)], { userId });
}

const getSkippers = (trips) => buildReport(trips).boats[0].skippers;

test('the skipper with the most hours is first', () => {
  const skippers = getSkippers([
    createTwoHourTrip('A', '2026-10-03T10:00Z'),
    createTwoHourTrip('B', '2026-10-04T10:00Z'),
    createTwoHourTrip('B', '2026-10-05T10:00Z'),
  ]);
  expect(skippers).toMatchObject([
    { userId: 'B', tripCount: 2, durationMs: 4 * HOUR_MS },
    { userId: 'A', tripCount: 1, durationMs: 2 * HOUR_MS },
  ]);
});

test('an outing that two members recorded counts half for each', () => {
  const skippers = getSkippers([
    createTwoHourTrip('A', '2026-10-03T10:00Z'),
    createTwoHourTrip('B', '2026-10-03T10:00Z'),
  ]);
  expect(skippers).toMatchObject([{ durationMs: HOUR_MS }, { durationMs: HOUR_MS }]);
});

test('a trip over midnight is one trip for its skipper', () => {
  const skippers = getSkippers([createTwoHourTrip('A', '2026-10-03T23:00Z')]);
  expect(skippers).toMatchObject([{ tripCount: 1, durationMs: 2 * HOUR_MS }]);
});
