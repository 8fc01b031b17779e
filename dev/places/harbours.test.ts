import { PLACE_CREDITS } from '@boat-logging/core/places/credits';
import { allStations } from '@neaps/tide-database';
import { expect, test } from 'vitest';
import { selectHarbours } from './harbours';

const station = {
  id: 'noaa/1',
  name: 'Roche Harbor',
  kind: 'tide',
  latitude: 48.61,
  longitude: -123.16,
  country: 'Canada',
  country_code: 'CA',
  region: 'Ontario',
  license: { commercial_use: true },
};
const selectNames = (overrides, towns = []) =>
  selectHarbours([{ ...station, ...overrides }], towns).map(({ name }) => name);

test.each([
  ['noaa/1', 'Roche Harbor', 'Roche Harbor'],
  ['noaa/1', 'Goose Creek Entrance', 'Goose Creek'],
  ['noaa/1', 'Fort Eustis (MARAD)', 'Fort Eustis'],
  ['ticon/1-smhi', 'Marstrand Sjov', 'Marstrand'],
  ['ticon/1-meds', 'Britannia Ontario', 'Britannia'],
])('station %s "%s" is named "%s"', (id, name, expected) => {
  expect(selectNames({ id, name })).toEqual([expected]);
});

test('a station that forbids commercial use is excluded', () => {
  expect(selectNames({ license: { commercial_use: false } })).toEqual([]);
});

test('a current station is excluded', () => {
  expect(selectNames({ kind: 'current' })).toEqual([]);
});

test.each([
  'Queensboro Bridge',
  'Texas Gas Platform',
  'Oosterschelde 13',
  'Gulf near Crystal River',
])('"%s" is not a place name', (name) => {
  expect(selectNames({ name })).toEqual([]);
});

test('a TICON-4 station beside a town is excluded', () => {
  expect(selectNames({ id: 'ticon/1-meds' }, [{ lat: 48.62, lon: -123.16 }])).toEqual([]);
});

test('the credits contain the attribution of every station that allows commercial use', () => {
  const creditText = PLACE_CREDITS.map(({ text }) => text).join('\n');
  const uncredited = allStations.filter(
    ({ license, attribution }) => license.commercial_use && !creditText.includes(attribution),
  );
  expect(uncredited.map(({ id }) => id)).toEqual([]);
});
