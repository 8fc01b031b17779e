import { expect, test } from 'vitest';
import { describeWeather, formatWind, summarizeWeather } from './weather-labels';

const createWeather = (overrides = {}) => ({
  t: 0,
  tempC: 14.2,
  windKn: 12.3,
  windDirDeg: 225,
  gustKn: 18,
  pressureHpa: 1013.2,
  waveHeightM: 0.84,
  summary: 'Overcast',
  source: 'open-meteo',
  ...overrides,
});
const createObservation = (overrides) => ({
  kind: 'weather',
  weather: createWeather(overrides),
  barometerHpa: null,
});
const MISSING = { kind: 'weather', weather: null, barometerHpa: null };

test.each([
  [{}, 'nautical', 'SW 12 kn, gusts 18'],
  [{}, 'metric', 'SW 23 km/h, gusts 33'],
  [{ windDirDeg: 350, gustKn: 12.4 }, 'nautical', 'N 12 kn'],
  [{ windDirDeg: null, gustKn: null }, 'nautical', 'Wind 12 kn'],
  [{ windKn: 0.2, gustKn: null }, 'nautical', 'Calm'],
  [{ windKn: 0, gustKn: 4 }, 'nautical', 'Calm, gusts 4 kn'],
  [{ windKn: null }, 'nautical', 'No wind data'],
])('wind with %j in %s units is "%s"', (overrides, units, expected) => {
  expect(formatWind(createWeather(overrides), units)).toBe(expected);
});

test('a description omits null values', () => {
  expect(describeWeather(createWeather({ waveHeightM: null, summary: '' }))).toEqual([
    '14 °C',
    '1013 hPa',
  ]);
});

test('a temperature that rounds to zero has no sign', () => {
  expect(describeWeather(createWeather({ tempC: -0.3 }))).toContain('0 °C');
});

test('a summary gives the range of each value', () => {
  const later = { windKn: 16, windDirDeg: 270, gustKn: 22, tempC: -2, summary: 'Light snow' };
  expect(summarizeWeather([createObservation(), createObservation(later)], 'nautical')).toEqual([
    'SW to W 12–16 kn, gusts 22',
    'Overcast, light snow',
    '-2 to 14 °C',
    'Waves 0.8 m',
    '1013 hPa',
  ]);
});

test('a summary counts the missing observations', () => {
  expect(summarizeWeather([createObservation(), MISSING], 'nautical')).toContain(
    '1 of 2 readings missing',
  );
});

test('a summary marks estimates', () => {
  const estimate = createObservation({ source: 'estimate' });
  expect(summarizeWeather([estimate], 'nautical')).toContain('Estimated');
  expect(summarizeWeather([estimate, createObservation()], 'nautical')).toContain(
    'Partly estimated',
  );
});

test('a summary without weather says so and keeps the barometer', () => {
  expect(summarizeWeather([], 'nautical')).toEqual(['No weather recorded']);
  expect(summarizeWeather([{ ...MISSING, barometerHpa: 1009.6 }], 'nautical')).toEqual([
    'No weather recorded',
    'Barometer 1010 hPa',
  ]);
});
