import { getTileSource } from '@boat-logging/server/features/watch/tile-source';
import { expect, test } from 'vitest';
import { getWeatherProvider, readDevEnvironment } from './dev-environment';

test('tiles come from OpenStreetMap by default, with its credit', () => {
  expect(getTileSource(readDevEnvironment({}))).toEqual({
    urlTemplate: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
    attributionHtml: expect.stringContaining('OpenStreetMap'),
  });
});

test('an empty TILE_URL turns tiles off', () => {
  expect(getTileSource(readDevEnvironment({ TILE_URL: '' }))).toBeNull();
});

test('there is no weather provider by default', () => {
  expect(getWeatherProvider(readDevEnvironment({}))).toBeUndefined();
});

test('WEATHER_URL alone is used for both weather APIs', () => {
  expect(getWeatherProvider(readDevEnvironment({ WEATHER_URL: 'http://localhost:8080/' }))).toEqual(
    {
      forecastUrl: 'http://localhost:8080',
      marineUrl: 'http://localhost:8080',
    },
  );
});

test.each([
  ['WEATHER_URL', 'weather.example.com'],
  ['PORT', 'http'],
  ['TILE_URL', 'tiles.example.com'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readDevEnvironment({ [name]: value })).toThrow(name);
});
