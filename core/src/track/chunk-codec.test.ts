import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { PbfWriter } from 'pbf';
import { describe, expect, test } from 'vitest';
import { createMovingLeg, simulateFixes } from '../../test/voyages';
import { Chunk } from '../trips/trip';
import {
  CHUNK_MAX_POINTS,
  ChunkFormatError,
  decodeChunk,
  encodeChunk,
  quantiseFix,
} from './chunk-codec';

const POINT = { t: 1000, lat: 50.5, lon: -1.25, sogKn: 6.25, cogDeg: 90, accuracyM: null };

const optionalArbitrary = fc.option(fc.oneof(fc.double(), fc.integer({ min: -1, max: 1001 })));
const createAngleArbitrary = (limit) =>
  fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);
const fixArbitrary = fc.record({
  t: fc.integer({ min: 0, max: Date.UTC(2200, 0, 1) }),
  lat: createAngleArbitrary(90),
  lon: createAngleArbitrary(180),
  sogKn: optionalArbitrary,
  cogDeg: optionalArbitrary,
  accuracyM: optionalArbitrary,
});

/** Writes a chunk without validation. */
function writeRawChunk({ version = 1, rowCount = 1, deltas = [1, 0, 0, 0, 0, 0] }) {
  const writer = new PbfWriter();
  writer.writeVarint(version);
  writer.writeVarint(rowCount);
  for (const delta of deltas) writer.writeSVarint(delta);
  return Buffer.from(writer.finish()).toString('base64');
}

describe('encodeChunk', () => {
  test('quantised fixes survive a round trip exactly', () => {
    const fixesArbitrary = fc.uniqueArray(fixArbitrary, { minLength: 1, selector: (fix) => fix.t });
    fc.assert(
      fc.property(fixesArbitrary, (fixes) => {
        const points = fixes.map(quantiseFix).sort((a, b) => a.t - b.t);
        expect(decodeChunk(encodeChunk(points))).toStrictEqual(points);
      }),
    );
  });

  test('version 1 keeps its byte layout', () => {
    const secondPoint = { ...POINT, t: 6000, lat: 50.500139, accuracyM: 4 };
    const deltas = [1000, 50_500_000, -1_250_000, 625, 90, -1, 5000, 139, 0, 0, 0, 5];
    expect(encodeChunk([POINT, secondPoint])).toBe(writeRawChunk({ rowCount: 2, deltas }));
  });

  test.each([6, 30])('a point at %i kn takes about 9 bytes', (speedKn) => {
    const points = simulateFixes([createMovingLeg(60, speedKn, 45)]).slice(0, CHUNK_MAX_POINTS);
    const byteCount = Buffer.byteLength(encodeChunk(points), 'base64');
    expect(byteCount / points.length).toBeLessThan(9.1);
  });

  test('the least compressible chunk fits the wire limit', () => {
    const points = Array.from({ length: CHUNK_MAX_POINTS }, (_, index) =>
      index % 2 === 0
        ? { t: index * 1e10, lat: 90, lon: 180, sogKn: 1000, cogDeg: 360, accuracyM: 1000 }
        : { t: index * 1e10, lat: -90, lon: -180, sogKn: null, cogDeg: null, accuracyM: null },
    );
    expect(encodeChunk(points).length).toBeLessThan(Chunk.properties.data.maxLength);
  });

  test.each([
    ['no points', [], /row count 0/],
    ['too many points', simulateFixes([createMovingLeg(60, 6)]), /row count 721/],
    ['a NaN latitude', [{ ...POINT, lat: NaN }], /lat NaN/],
    ['a repeated time', [POINT, POINT], /t 1000 is not after t 1000/],
  ])('refuses %s', (_, points, message) => {
    expect(() => encodeChunk(points)).toThrow(message);
  });
});

describe('decodeChunk', () => {
  test.each([
    ['an empty string', '', /data length 0/],
    ['oversized data', 'A'.repeat(10_000_000), /data length 10000000/],
    ['text that is not base64', 'not base64!!', /not base64/],
    ['an unknown version', writeRawChunk({ version: 2 }), /version 2/],
    ['an excessive row count', writeRawChunk({ rowCount: 1e9 }), /row count 1000000000/],
    ['a missing row', writeRawChunk({ rowCount: 2 }), /truncated/],
    ['trailing bytes', writeRawChunk({ deltas: [1, 0, 0, 0, 0, 0, 0] }), /continues after row 1/],
    ['an unterminated varint', Buffer.from([1, 1, 0x80]).toString('base64'), /varint/],
    ['an overlong varint', Buffer.alloc(9, 0x80).toString('base64'), /exceeds 8 bytes/],
    ['a negative time', writeRawChunk({ deltas: [-1, 0, 0, 0, 0, 0] }), /t -1/],
    ['a latitude above 90', writeRawChunk({ deltas: [1, 91e6, 0, 0, 0, 0] }), /lat 91/],
    ['a longitude below -180', writeRawChunk({ deltas: [1, 0, -181e6, 0, 0, 0] }), /lon -181/],
    ['a negative speed', writeRawChunk({ deltas: [1, 0, 0, -2, 0, 0] }), /sogKn -0.02/],
    ['a course above 360', writeRawChunk({ deltas: [1, 0, 0, 0, 361, 0] }), /cogDeg 361/],
    [
      'decreasing times',
      writeRawChunk({ rowCount: 2, deltas: [9, 0, 0, 0, 0, 0, -1, 0, 0, 0, 0, 0] }),
      /t 8 is not after t 9/,
    ],
  ])('refuses %s', (_, data, message) => {
    expect(() => decodeChunk(data)).toThrow(ChunkFormatError);
    expect(() => decodeChunk(data)).toThrow(message);
  });

  test('a corrupted chunk is refused, or holds points that can be encoded again', () => {
    const validData = encodeChunk(simulateFixes([createMovingLeg(1, 6)]));
    const changesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
      minLength: 1,
      maxLength: 3,
    });
    fc.assert(
      fc.property(changesArbitrary, (changes) => {
        const bytes = Buffer.from(validData, 'base64');
        for (const [index, value] of changes) bytes[index % bytes.length] = value;
        const [error, points] = attempt(() => decodeChunk(bytes.toString('base64')));
        if (error) expect(error).toBeInstanceOf(ChunkFormatError);
        else expect(decodeChunk(encodeChunk(points))).toEqual(points);
      }),
    );
  });

  test('any declared point count above the limit is refused', () => {
    fc.assert(
      fc.property(fc.integer({ min: CHUNK_MAX_POINTS + 1, max: 2 ** 48 }), (rowCount) => {
        expect(() => decodeChunk(writeRawChunk({ rowCount }))).toThrow(String(CHUNK_MAX_POINTS));
      }),
    );
  });

  test('refuses a valid chunk truncated at any byte', () => {
    const bytes = Buffer.from(encodeChunk(simulateFixes([createMovingLeg(1, 6)])), 'base64');
    for (let length = 0; length < bytes.length; length++) {
      expect(() => decodeChunk(bytes.toString('base64', 0, length))).toThrow(ChunkFormatError);
    }
  });
});

test('quantiseFix turns a negative speed, course and accuracy into null', () => {
  const point = quantiseFix({ ...POINT, sogKn: -1, cogDeg: -1, accuracyM: -1 });
  expect(point).toEqual({ ...POINT, sogKn: null, cogDeg: null, accuracyM: null });
});
