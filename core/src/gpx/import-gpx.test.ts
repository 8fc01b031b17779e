import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit/math';
import { describe, expect, test, vi } from 'vitest';
import {
  createGpx,
  createSegment,
  findTrips,
  formatIsoTime,
  importText,
} from '../../test/gpx-files';
import { createMovingLeg, createStillLeg, simulateFixes, STARTED_AT } from '../../test/voyages';
import { HOUR_MS } from '../time/durations';
import { importGpx } from './import-gpx';

const fixes = simulateFixes([createMovingLeg(20, 6)]);
const segment = createSegment(fixes);
const CLEAN = createGpx(segment);

function formatOffsetTimes(offsetHours, suffix) {
  return createGpx(
    createSegment(fixes, (t) => formatIsoTime(t + offsetHours * HOUR_MS).replace('Z', suffix)),
  );
}

test('a track becomes an imported trip in the time zone where it was made', async () => {
  expect(await findTrips(CLEAN)).toMatchObject([
    {
      origin: 'imported',
      startedAt: STARTED_AT,
      timezone: 'Europe/London',
      distanceNm: expect.closeTo(2, 1),
      avgSogKn: expect.closeTo(6, 0),
    },
  ]);
});

test.each(
  Object.entries({
    'GPX 1.0': CLEAN.replace('version="1.1"', 'version="1.0"').replace('GPX/1/1', 'GPX/1/0'),
    'a prefixed namespace': CLEAN.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g'),
    'no namespace': CLEAN.replace(/ xmlns=".*?"/, ''),
    'unknown extensions': CLEAN.replaceAll(
      '</time>',
      '</time><extensions><x:time>7</x:time><x:speed>99</x:speed></extensions>',
    ),
    'whole seconds': CLEAN.replaceAll('.000Z', 'Z'),
    'seven fractional digits': CLEAN.replaceAll('.000Z', '.0000000Z'),
    'a positive zone offset': formatOffsetTimes(5.5, '+05:30'),
    'a negative zone offset without a colon': formatOffsetTimes(-10, '-1000'),
    'times without a zone': formatOffsetTimes(0, ''),
    'a space between date and time': CLEAN.replaceAll('-01T', '-01 '),
    'decimal commas': CLEAN.replace(/(lat|lon)="(-?\d+)\./g, '$1="$2,'),
    'a byte order mark and CRLF': `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
    'padded CDATA': CLEAN.replace(/<time>(.*?)</g, '<time>\n <![CDATA[$1]]> <'),
    'a route and a waypoint as well': CLEAN.replace(
      '<trk>',
      '<wpt lat="1" lon="1"/><rte><rtept lat="1" lon="2"/></rte><trk>',
    ),
    'one-point segments': createGpx(fixes.map((fix) => createSegment([fix])).join('')),
    'one-point tracks': createGpx(...fixes.map((fix) => createSegment([fix]))),
    'an empty segment and an empty track': createGpx(`<trkseg/>${segment}`, ''),
    'reversed order': createGpx(createSegment(fixes.toReversed())),
    'repeated points': createGpx(segment + segment),
    'a repeated track': createGpx(segment, segment),
  }),
)('a file with %s gives the same trip as a clean one', async (_name, text) => {
  expect(text).not.toBe(CLEAN);
  expect(await findTrips(text)).toEqual(await findTrips(CLEAN));
});

test('fractional seconds are kept', async () => {
  const [trip] = await findTrips(CLEAN.replaceAll('.000Z', '.8Z'));
  expect(trip.startedAt).toBe(STARTED_AT + 800);
});

test('the speed of GPX 1.0 is read as metres per second', async () => {
  const [trip] = await findTrips(CLEAN.replaceAll('</time>', '</time><speed>3.087</speed>'));
  expect(trip.points[0].sogKn).toBe(6);
});

test.each([
  ['Round Île de Groix', 'Round Île de Groix'],
  ['Fish &amp; chips', 'Fish & chips'],
  ['Fish & chips', 'Fish & chips'],
  ['2013-07-06T14:59:00Z', ''],
  ['ACTIVE LOG 004', ''],
  ['Round \ufffdle de Groix', ''],
])('the track name "%s" gives the title "%s"', async (name, title) => {
  expect(await findTrips(createGpx(`<name>${name}</name>${segment}`))).toMatchObject([{ title }]);
});

test.each([
  ['a route', '<gpx><wpt lat="1" lon="1"/><rte/></gpx>', 'a planned route, not a recorded track'],
  ['waypoints', '<gpx><wpt lat="1" lon="1"/></gpx>', 'only waypoints'],
  ['an empty track', createGpx('<trkseg/>'), 'no recorded track'],
  ['a single point', createGpx(createSegment(fixes.slice(0, 1))), 'never moves'],
  ['a moored boat', createGpx(createSegment(simulateFixes([createStillLeg(30)]))), 'never moves'],
  ['no bytes', '', 'is empty'],
  ['its second half missing', CLEAN.slice(0, CLEAN.length / 2), 'cut short'],
  ['no closing tag', CLEAN.replace('</gpx>', ''), 'cut short'],
  ['KML', '<?xml version="1.0"?><kml><Document/></kml>', "isn't a GPX file"],
  ['CSV', 't,lat,lon\n1,2,3', "isn't a GPX file"],
  [
    'ambiguous dates',
    createGpx(createSegment(fixes, () => '01/02/2026 09:00')),
    'time "01/02/2026 09:00"',
  ],
  [
    'a date that does not exist',
    CLEAN.replace(/<time>.*?T/g, '<time>2026-02-30T'),
    'time "2026-02-30T',
  ],
  ['degrees and minutes', CLEAN.replace(/lat=".*?"/g, 'lat="50 46.2N"'), 'latitude "50 46.2N"'],
  ['latitudes past the pole', CLEAN.replaceAll('lat="', 'lat="1'), 'impossible position'],
])('a file with %s is refused with the reason', async (_name, text, expectedMessage) => {
  await expect(importText(text)).rejects.toThrow(expectedMessage);
});

test('a long track name is cut between characters', async () => {
  const [trip] = await findTrips(createGpx(`<name>${'a'.repeat(79)}🐬</name>${segment}`));
  expect(trip.title).toBe('a'.repeat(79));
});

test('one unreadable point is left out with a warning', async () => {
  const { trips, warning } = await importText(CLEAN.replace(`lat="${fixes[50].lat}"`, 'lat=""'));
  expect(trips[0].trip.distanceNm).toBeCloseTo(2, 1);
  expect(warning).toBe('Left out 1 point without a valid position or time.');
});

test('a file of 50 MB is refused before it is read', async () => {
  const readBytes = vi.fn();
  await expect(importGpx({ sizeBytes: 50e6, readBytes }, {})).rejects.toThrow('under 50 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

test('the progress of a long track rises in small steps', async () => {
  const fractions = [0];
  await importText(createGpx(createSegment(simulateFixes([createMovingLeg(400, 6)]))), {
    onProgress: async (fraction) => fractions.push(fraction),
  });
  const steps = fractions.map((fraction, index) => (fractions[index + 1] ?? 1) - fraction);
  expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...steps)).toBeLessThan(0.05);
});

describe.skipIf(!process.env.REAL_DATA_DIR)('files from other programs', () => {
  const findRealTrips = (name) =>
    findTrips(readFileSync(join(process.env.REAL_DATA_DIR, 'gpx', `${name}.gpx`), 'utf8'));

  test.each([
    ['sail-several-outings-ottawa-river', 3, 34.8, 35.6],
    ['kayak-etel-opencpn', 1, 4.1, 4.5],
    // 0.04 nm, within the 15 m that the recorder takes as the shortest movement.
    ['empty-segment', 1, 0.032, 0.048],
  ])('%s gives %i trips of %f to %f nm together', async (name, tripCount, minNm, maxNm) => {
    const trips = await findRealTrips(name);
    const distanceNm = sumBy(trips, (trip) => trip.distanceNm);
    expect(trips).toHaveLength(tripCount);
    expect(distanceNm).toBeGreaterThanOrEqual(minNm);
    expect(distanceNm).toBeLessThanOrEqual(maxNm);
  });

  test.each([
    ['route-only-opencpn', 'a planned route, not a recorded track'],
    ['waypoint-only-with-bom', 'only waypoints'],
  ])('%s is said to hold %s', async (name, expectedMessage) => {
    await expect(findRealTrips(name)).rejects.toThrow(expectedMessage);
  });
});
