import { expect, test } from 'vitest';
import { mergePlaces } from './merge-places';

const town = {
  name: 'Saint-Malo',
  kind: 'town',
  lat: 48.65,
  lon: -2.01,
  countryCode: 'FR',
  aliases: [],
  prominence: 47,
};
const harbour = { ...town, name: 'St Malo', kind: 'harbour', lon: -2.03, prominence: 27 };

test('a town, its port and its harbour become one port with a single bonus', () => {
  expect(mergePlaces([harbour, { ...town, kind: 'port' }, town])).toEqual([
    { ...town, kind: 'port', prominence: 52 },
  ]);
});

test('two stations in one harbour become one place', () => {
  expect(mergePlaces([harbour, { ...harbour, lat: 48.66 }])).toEqual([harbour]);
});

test('namesake towns 6 nm apart stay separate', () => {
  expect(mergePlaces([town, { ...town, lat: 48.75 }])).toHaveLength(2);
});

test('neighbours with different names stay separate', () => {
  expect(mergePlaces([town, { ...harbour, name: 'Les Sablons' }])).toHaveLength(2);
});
