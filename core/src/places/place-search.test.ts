import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { loadGazetteer } from './gazetteer';
import { createNameIndex } from './name-index';
import { createPlaceTable } from './place-table';
import { PLACE_RECORD } from './places-file';
import file from './places.json';
import { getSearchKey, splitWords } from './search-words';

const gazetteer = await loadGazetteer();
const findBestMatch = (query, near) => gazetteer.searchPlaces(query, { limit: 1, near })[0];

test.each([
  ['Cowes', 'United Kingdom'],
  ['Marstrand', 'Sweden'],
  ['Annapolis', 'United States'],
  ['Friday Harbor', 'United States'],
  ['Lake Havasu City', 'United States'],
  ['Road Town', 'British Virgin Islands'],
  ['Airlie Beach', 'Australia'],
  ['Hvar', 'Croatia'],
])('%s is found in %s', (name, country) => {
  expect(findBestMatch(name)).toMatchObject({ name, country });
});

test.each([
  ['  COWES ', 'Cowes'],
  ['tromso', 'Tromsø'],
  ['aroskobing', 'Ærøskøbing'],
  ['aeroeskoebing', 'Ærøskøbing'],
  ['Aarhus', 'Århus'],
  ['luebeck', 'Lübeck'],
  ['Großenbrode', 'Grossenbrode'],
  ['giessen', 'Gießen'],
  ['kolobrzeg', 'Kołobrzeg'],
  ['S\u030Cibenik', 'Šibenik'],
])('"%s" finds %s whatever the case and accents', (query, expected) => {
  expect(findBestMatch(query).name).toBe(expected);
});

test.each(['les sables d’olonne', 'les sables dolonne', 'Les Sables d Olonne'])(
  '"%s" is found whatever the punctuation',
  (query) => {
    expect(findBestMatch(query).name).toBe("Les Sables-d'Olonne");
  },
);

test.each([
  ['st malo', 'Saint-Malo'],
  ['St. Maxime', 'Sainte-Maxime'],
  ['Saint Ives, Cornwall', 'St Ives'],
  ['ft lauderdale', 'Fort Lauderdale'],
  ['friday harbour', 'Friday Harbor'],
])('"%s" finds its variant %s', (query, expected) => {
  expect(findBestMatch(query).name).toBe(expected);
});

test.each([
  ['havasu', 'Lake Havasu City'],
  ['tropez', 'Saint-Tropez'],
  ['sables olonne', "Les Sables-d'Olonne"],
])('"%s" matches words within %s', (query, expected) => {
  expect(findBestMatch(query).name).toBe(expected);
});

test('"St" also matches as the start of a word', () => {
  const names = gazetteer.searchPlaces('St', { limit: 5 }).map((place) => place.name);
  expect(names).toContain('Stockholm');
});

test.each([
  ['Newport, Rhode', 'Rhode Island'],
  ['newport rhode island usa', 'Rhode Island'],
  ['Newport RI', 'Rhode Island'],
  ['Newport, Isle of Wight', 'Isle of Wight, England'],
  ['Cowes, Austr', 'Victoria'],
])('"%s" selects the one in %s', (query, expected) => {
  expect(findBestMatch(query).region).toBe(expected);
});

test.each([
  ['Sóller, Mallorca', 'Sóller'],
  ['Cowes marina', 'Cowes'],
])('the unknown qualifier in "%s" is ignored', (query, expected) => {
  expect(findBestMatch(query).name).toBe(expected);
});

test('a complete name ranks above a larger place that starts with it', () => {
  expect(findBestMatch('Bar').name).toBe('Bar');
});

test('the larger of two namesakes ranks first', () => {
  expect(findBestMatch('Portland').region).toBe('Oregon');
});

test('a nearby namesake ranks above a larger, distant one', () => {
  expect(findBestMatch('Portland', { lat: 42.36, lon: -71.05 }).region).toBe('Maine');
});

test('a place in several sources is listed once', () => {
  expect(gazetteer.searchPlaces('Friday Harbor', { limit: 5 })).toHaveLength(1);
});

test('the result has at most `limit` places', () => {
  expect(gazetteer.searchPlaces('s', { limit: 7 })).toHaveLength(7);
});

test.each(['', '  ', ', France', '.*', '⛵', 'xyzzy'])('"%s" finds nothing', (query) => {
  expect(findBestMatch(query)).toBeUndefined();
});

test('a query of more than 200 characters finds nothing', () => {
  expect(findBestMatch('Cowes '.repeat(40))).toBeUndefined();
});

test('every name in places.json is indexed under its current search key', () => {
  const table = createPlaceTable(file);
  const nameIndexes = file.nameIndexes.map((records) => createNameIndex(table, records));
  const missingRows = range(PLACE_RECORD.countRecords(file.records)).filter((row) => {
    const key = getSearchKey(splitWords(table.getName(row)));
    return !nameIndexes.some((index) =>
      index.findMatches(key, 0).some((match) => match.row === row),
    );
  });
  expect(missingRows.map(table.getName)).toEqual([]);
});
