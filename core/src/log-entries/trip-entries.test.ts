import { expect, test } from 'vitest';
import { getTripEntries } from './trip-entries';

const trip = {
  ranges: [
    { recordingId: 'first', from: 10, to: 20 },
    { recordingId: 'second', from: 30, to: 40 },
  ],
};
const createEntries = (recordingId, times) => times.map((t) => ({ recordingId, t }));

test('a trip has the entries of all its ranges, ends included, in time order', () => {
  const entries = [...createEntries('second', [40, 30]), ...createEntries('first', [20, 10])];

  expect(getTripEntries(trip, entries).map(({ t }) => t)).toEqual([10, 20, 30, 40]);
});

test("an entry outside its own recording's range is left out", () => {
  expect(getTripEntries(trip, createEntries('first', [9, 21, 35]))).toEqual([]);
});
