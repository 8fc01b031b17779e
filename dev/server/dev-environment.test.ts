import { expect, test } from 'vitest';
import { getTileSource, readDevEnvironment } from './dev-environment';

test('tiles come from OpenStreetMap by default, with its credit', () => {
  expect(getTileSource(readDevEnvironment({}))).toEqual({
    urlTemplate: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
    attributionHtml: expect.stringContaining('OpenStreetMap'),
  });
});

test('an empty TILE_URL turns tiles off', () => {
  expect(getTileSource(readDevEnvironment({ TILE_URL: '' }))).toBeNull();
});

test.each([
  ['PORT', 'http'],
  ['TILE_URL', 'tiles.example.com'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readDevEnvironment({ [name]: value })).toThrow(name);
});
