import { expect, test } from 'vitest';
import { HOUR_MS } from '../time/durations';
import { buildTimeline, decimateWeather } from './timeline';

const trip = {
  startedAt: 0,
  endedAt: 5 * HOUR_MS,
  timezone: 'UTC',
  distanceNm: 30,
  movingMs: 5 * HOUR_MS,
  activity: '',
};
/** Local midnight is 4 h after the departure. */
const overnightTrip = { ...trip, timezone: 'America/Halifax' };
const observed = { kind: 'weather', weather: { summary: 'Clear' }, barometerHpa: null };
const missing = { kind: 'weather', weather: null, barometerHpa: 1012 };
const note = { kind: 'note', text: 'Reefed' };

const createHourlyEntries = (...contents) =>
  contents.map((content, index) => ({ id: String(index), t: index * HOUR_MS, content }));
const getTypes = (items) => items.map((item) => item.type);

test('a run of missing observations is one item with their barometer readings', () => {
  const items = buildTimeline(trip, createHourlyEntries(missing, note, missing));

  expect(items).toMatchObject([
    { type: 'departure' },
    { type: 'missingWeather', t: 0, endsAt: 2 * HOUR_MS, barometerReadingsHpa: [1012, 1012] },
    { type: 'entry' },
    { type: 'arrival' },
  ]);
});

test('an observation with weather separates two runs', () => {
  const items = buildTimeline(trip, createHourlyEntries(missing, observed, missing));

  expect(getTypes(items).slice(1, -1)).toEqual(['missingWeather', 'entry', 'missingWeather']);
});

test("a trip over local midnight starts each day with the day's run", () => {
  expect(buildTimeline(overnightTrip, [])).toMatchObject([
    { type: 'day', date: '1969-12-31', distanceNm: 24 },
    { type: 'departure' },
    { type: 'day', date: '1970-01-01', distanceNm: 6 },
    { type: 'arrival' },
  ]);
});

test('a run of missing observations ends at midnight', () => {
  const items = buildTimeline(overnightTrip, createHourlyEntries(...Array(6).fill(missing)));

  expect(items.filter(({ type }) => type === 'missingWeather')).toMatchObject([
    { t: 0, endsAt: 3 * HOUR_MS },
    { t: 4 * HOUR_MS, endsAt: 5 * HOUR_MS },
  ]);
});

test('a day at sea is listed even without entries', () => {
  const items = buildTimeline({ ...trip, endedAt: 50 * HOUR_MS }, []);

  expect(getTypes(items)).toEqual(['day', 'departure', 'day', 'day', 'arrival']);
});

test('a note made after the arrival and after midnight is listed', () => {
  const entries = [{ id: 'late', t: 4 * HOUR_MS, content: note }];
  const items = buildTimeline({ ...overnightTrip, endedAt: 3.9 * HOUR_MS }, entries);

  expect(getTypes(items)).toEqual(['day', 'departure', 'arrival', 'day', 'entry']);
});

function getDecimatedKeys(...contents) {
  const items = buildTimeline({ ...trip, endedAt: 30 * HOUR_MS }, createHourlyEntries(...contents));
  return decimateWeather(items).flatMap(({ type, key }) => (type === 'entry' ? key : []));
}

test('a day sail lists every observation', () => {
  expect(getDecimatedKeys(...Array(24).fill(observed))).toHaveLength(24);
});

test('a passage lists every sixth observation, the last one and every note', () => {
  const keys = getDecimatedKeys(...Array(27).fill(observed), note);

  expect(keys).toEqual(['0', '6', '12', '18', '24', '26', '27']);
});
