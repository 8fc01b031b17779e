import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { getDestination, METRES_PER_NM } from '../geo/coordinates';
import { loadGazetteer } from './gazetteer';

const gazetteer = await loadGazetteer();
const getNearestName = (lat, lon) => gazetteer.findNearestPlace({ lat, lon })?.name;
const getNamesInBounds = (bounds, limit) =>
  gazetteer.findPlacesInBounds(bounds, limit).map((place) => place.name);

test('places.json is at most 6 MB', () => {
  expect(statSync(new URL('./places.json', import.meta.url)).size).toBeLessThanOrEqual(6_000_000);
});

test('the gazetteer is created once', async () => {
  expect(await loadGazetteer()).toBe(gazetteer);
});

describe('findNearestPlace', () => {
  const [taiohae] = gazetteer.searchPlaces('Taiohae', { limit: 1 });
  const getPositionNorthWestOfTaiohae = (distanceNm) =>
    getDestination(taiohae, 315, distanceNm * METRES_PER_NM);

  test.each([
    ['Cowes', 50.7605, -1.2955],
    ['Marstrand', 57.886, 11.585],
    ['Annapolis', 38.974, -76.483],
    ['Roche Harbor', 48.61, -123.157],
    ['Lake Havasu City', 34.465, -114.35],
    ['Airlie Beach', -20.264, 148.712],
  ])('a berth in %s has that name', (expected, lat, lon) => {
    expect(getNearestName(lat, lon)).toBe(expected);
  });

  test('a berth in a city centre is named after the city, not the nearest district', () => {
    expect(getNearestName(41.377, 2.184)).toBe('Barcelona');
  });

  test('a village keeps its name beside a large port', () => {
    expect(getNearestName(50.858, -1.311)).toBe('Hamble-le-Rice');
  });

  test('a place 4.9 nm away is in range', () => {
    expect(gazetteer.findNearestPlace(getPositionNorthWestOfTaiohae(4.9))).toEqual(taiohae);
  });

  test('a place 5.1 nm away is out of range', () => {
    expect(gazetteer.findNearestPlace(getPositionNorthWestOfTaiohae(5.1))).toBeNull();
  });

  test('a wider range reaches across the antimeridian', () => {
    expect(gazetteer.findNearestPlace({ lat: -16.5, lon: -179.99 }, 50)?.name).toBe('Labasa');
  });

  test.skipIf(!process.env.REAL_DATA_DIR).each([
    ['sail-groix.csv', ['Groix', 'Port-Louis']],
    ['kayak-etel.csv', ['Étel', 'Belz']],
    ['sail-ottawa-river.csv', ['Britannia', 'Britannia']],
    ['yacht-marquesas.csv', ['Taiohae', 'Taiohae']],
    ['moored-amsterdam.csv', ['Amsterdam', 'Amsterdam']],
  ])('the ends of the real recording %s are %j', (fileName, expected) => {
    const text = readFileSync(path.join(process.env.REAL_DATA_DIR, 'tracks', fileName), 'utf8');
    const rows = text
      .trim()
      .split('\n')
      .map((line) => line.split(',').map(Number));
    expect([rows[1], rows.at(-1)].map(([, lat, lon]) => getNearestName(lat, lon))).toEqual(
      expected,
    );
  });
});

describe('findPlacesInBounds', () => {
  test('the most prominent places come first', () => {
    const solent = { south: 50.6, north: 50.95, west: -1.6, east: -1 };
    expect(getNamesInBounds(solent, 2)).toEqual(['Southampton', 'Portsmouth']);
  });

  test.each([
    [175, 190],
    [-185, -170],
  ])('bounds from %d° to %d° include both sides of the antimeridian', (west, east) => {
    expect(getNamesInBounds({ south: -22, north: -12, west, east }, 10)).toEqual(
      expect.arrayContaining(['Suva', 'Apia']),
    );
  });

  test('bounds wider than the world list each place once', () => {
    const names = getNamesInBounds({ south: -80, north: 80, west: -300, east: 300 }, 20);
    expect(new Set(names).size).toBe(20);
  });
});
