import { expect, test } from 'vitest';
import { encodeChunk } from '../track/chunk-codec';
import { decodeRanges } from './decode-ranges';

const createPoint = (t) => ({ t, lat: 50, lon: -1, sogKn: 5, cogDeg: 90, accuracyM: 4 });
const CHUNKS = [
  { recordingId: 'first', index: 0, data: encodeChunk([10, 20, 30].map(createPoint)) },
  { recordingId: 'second', index: 0, data: encodeChunk([45, 55, 65].map(createPoint)) },
  { recordingId: 'first', index: 1, data: encodeChunk([40, 50, 60].map(createPoint)) },
];
const decodeTimes = (...ranges) => decodeRanges(ranges, CHUNKS).map(({ t }) => t);

test('a range includes the points at both of its bounds', () => {
  expect(decodeTimes({ recordingId: 'first', from: 20, to: 50 })).toEqual([20, 30, 40, 50]);
});

test('a range between two points is empty', () => {
  expect(decodeTimes({ recordingId: 'first', from: 21, to: 29 })).toEqual([]);
});

test('each range takes the points of its own recording', () => {
  const ranges = [
    { recordingId: 'first', from: 30, to: 49 },
    { recordingId: 'second', from: 50, to: 99 },
  ];
  expect(decodeTimes(...ranges)).toEqual([30, 40, 55, 65]);
});
