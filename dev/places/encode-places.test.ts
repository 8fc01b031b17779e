import { createGazetteer } from '@boat-logging/core/places/gazetteer';
import { expect, test } from 'vitest';
import { encodePlaces } from './encode-places';

const getArea = () => ({ region: 'Troms', country: 'Norway', abbreviations: ['NO'] });
const place = { name: 'Tromsø', kind: 'port', countryCode: 'NO', aliases: [], prominence: 50 };

test.each([
  [69.649, 18.955],
  [90, 180],
  [-90, -180],
])('a place at %d, %d is read back from the encoded file', (lat, lon) => {
  const gazetteer = createGazetteer(encodePlaces([{ ...place, lat, lon }], getArea));
  expect(gazetteer.findNearestPlace({ lat, lon })).toEqual({
    name: 'Tromsø',
    kind: 'port',
    region: 'Troms',
    country: 'Norway',
    lat,
    lon,
  });
});

test('a name containing the separator is refused', () => {
  expect(() => encodePlaces([{ ...place, name: 'A|B', lat: 0, lon: 0 }], getArea)).toThrow('"A|B"');
});
