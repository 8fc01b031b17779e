import { expect, test } from 'vitest';
import { parseFixLog } from './fix-log';

const HEADER = 't,lat,lon,sogKn,cogDeg,accuracyM';
const TIME = '2026-06-01T09:00:00.000Z';
const LINE = `${TIME},50.77,-1.3,,,`;
const FIX = {
  t: Date.parse(TIME),
  lat: 50.77,
  lon: -1.3,
  sogKn: null,
  cogDeg: null,
  accuracyM: null,
};

test('every column is parsed', () => {
  expect(parseFixLog(`${HEADER}\n${TIME},50.77,-1.3,0,-1,4.5`)).toEqual([
    { ...FIX, sogKn: 0, cogDeg: -1, accuracyM: 4.5 },
  ]);
});

test.each([
  ['empty optional cells', `${HEADER}\n${LINE}`],
  ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${LINE}\r\n`],
  ['blank lines', `\n${HEADER}\n\n${LINE}\n\n`],
  ['spaces around cells', `t, lat, lon\n ${TIME} , 50.77, -1.3`],
  ['reordered, quoted and unknown columns', `lon,lat,name,t\n"-1.3",50.77,"a, b",${TIME}`],
  ['a zone offset', `t,lat,lon\n2026-06-01T10:00:00+01:00,50.77,-1.3`],
])('a log with %s gives the same fix', (_, text) => {
  expect(parseFixLog(text)).toEqual([FIX]);
});

test.each([
  ['', 'The header lacks these columns: t, lat, lon'],
  [`t,lat\n${TIME},50`, 'The header lacks these columns: lon'],
  [HEADER, 'The log has a header but no fixes'],
  [`${HEADER}\n${LINE}\n\n${TIME},50`, 'Line 4: expected 6 values, got 2'],
  [`${HEADER}\n2026-06-01T09:00:00,50,1,,,`, 'Line 2: t must be an ISO 8601 time'],
  [`${HEADER}\n${TIME},91,1,,,`, 'Line 2: lat must be a number from -90 to 90, got "91"'],
  [`${HEADER}\n${TIME},50,,,,`, 'Line 2: lon must be a number from -180 to 180, got ""'],
  [`${HEADER}\n${TIME},50,1,fast,,`, 'Line 2: sogKn must be a number, got "fast"'],
])('the log %j is refused with %j', (text, message) => {
  expect(() => parseFixLog(text)).toThrow(message);
});
