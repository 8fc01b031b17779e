import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { encodeOutline } from '@boat-logging/core/track/outline';
import { buildLivePage } from './live-page';
import { renderDocument } from './page';

const NOW = Date.parse('2026-06-01T17:00+01:00');
const VIEW = {
  status: 'moving',
  now: NOW,
  expiresAt: null,
  boat: { name: 'Curlew', type: 'sail', lengthM: 9.75 },
  skipperName: 'Ann',
  units: 'nautical',
  timezone: 'Europe/London',
  lat: 50.75,
  lon: -1.5,
  sogKn: 6,
  cogDeg: 45,
  updatedAt: NOW - 2.5 * MINUTE_MS,
  nearestPlace: { name: 'Lymington', distanceNm: 1.6, bearingDeg: 105 },
};

const renderPage = async (fields = {}) =>
  renderDocument(await buildLivePage({ ...VIEW, ...fields }, null));
const renderText = async (fields?) => (await renderPage(fields)).replace(/(<[^>]*>|\s)+/g, ' ');
const createPlan = (dueAt, plan = '') => ({
  dueAt,
  alertAt: dueAt + HOUR_MS,
  peopleAboard: 2,
  plan,
});
const encodeTrail = (positions) =>
  encodeOutline(positions.map((position, index) => ({ ...position, t: index * MINUTE_MS })));

test('the position can be read out to a coastguard', async () => {
  expect(await renderText()).toContain(
    '50°45.000&#39;N 001°30.000&#39;W 1.6 nm east of Lymington Last update 2 min ago, at 16:57',
  );
});

test('a bearing just west of north reads "north"', async () => {
  const text = await renderText({ nearestPlace: { ...VIEW.nearestPlace, bearingDeg: 350 } });
  expect(text).toContain('1.6 nm north of Lymington');
});

test("speed is in the skipper's units", async () => {
  expect(await renderText({ units: 'metric' })).toContain('Speed 11.1 km/h Heading 045°');
});

test('a hidden speed has no readout', async () => {
  expect(await renderText({ sogKn: undefined })).not.toContain('Speed');
});

test('a stopped boat has no heading', async () => {
  expect(await renderText({ status: 'stopped', sogKn: 0 })).not.toContain('Heading');
});

test('a position from an earlier day is dated', async () => {
  const text = await renderText({ status: 'noSignal', updatedAt: NOW - 20 * HOUR_MS });
  expect(text).toMatch(/Last known position .* 20 h ago, at 21:00 \S+ on Sun 31 May 2026/);
});

test.each([
  [-1, undefined],
  [0, 'Not checked in yet'],
  [59, 'Not checked in yet'],
  [60, 'Overdue'],
])('%i min after the due time, the warning is %s', async (minuteCount, expected) => {
  const text = await renderText({ floatPlan: createPlan(NOW - minuteCount * MINUTE_MS) });
  expect(text.match(/Not checked in yet|Overdue/)?.[0]).toBe(expected);
});

test('an overdue page gives the emergency numbers', async () => {
  const text = await renderText({ floatPlan: createPlan(NOW - HOUR_MS) });
  expect(text).toContain('112 in Europe, 999 in the UK, 911 in North America');
});

test('a lost signal is called common only while the boat is not late', async () => {
  expect(await renderText({ status: 'noSignal' })).toContain('common at sea');
  expect(await renderText({ status: 'noSignal', floatPlan: createPlan(NOW) })).not.toContain(
    'common at sea',
  );
});

test('a link preview names no position', async () => {
  const [head] = (await renderPage()).split('<style>');
  expect(head).toContain('Follow Curlew');
  expect(head).not.toMatch(/50[.°]|Lymington/);
});

test("users' text is never markup", async () => {
  const text = '<img src=x onerror=alert(1)>';
  const page = await renderPage({
    boat: { ...VIEW.boat, name: text },
    skipperName: text,
    floatPlan: createPlan(NOW, text),
  });
  expect(page).toContain('<h1>&lt;img src=x onerror=alert(1)&gt;</h1>');
  expect(page).not.toContain('<img');
});

test('a trail across the antimeridian stays short', async () => {
  const positions = [179.99, -179.99].map((lon) => ({ lat: -16.8, lon }));
  const { scene } = await buildLivePage(
    { ...VIEW, ...positions[1], trail: encodeTrail(positions) },
    null,
  );
  const expected = [
    [-16.8, 179.99],
    [-16.8, 180.01],
  ];
  expect(scene.lines[0].positions).toEqual(expected);
  expect(scene.markers.map(({ position }) => position)).toEqual(expected);
});
