import { expect, test } from 'vitest';
import { HOUR_MS } from '../time/durations';
import { buildTimeline } from './timeline';

const trip = { startedAt: 0, endedAt: 5 * HOUR_MS, timezone: 'UTC' };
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

test('a trip over local midnight names the new day', () => {
  const items = buildTimeline({ ...trip, timezone: 'America/Halifax' }, []);

  expect(items).toMatchObject([
    { type: 'departure' },
    { type: 'newDay', date: '1970-01-01' },
    { type: 'arrival' },
  ]);
});
