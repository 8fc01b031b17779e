import { expect, test } from 'vitest';
import { verifyPorts } from './ports';

const town = {
  name: 'Göteborg',
  kind: 'town',
  lat: 57.71,
  lon: 11.97,
  countryCode: 'SE',
  elevationM: 10,
  aliases: ['Gothenburg'],
  prominence: 58,
};
const otherTown = { ...town, name: 'Malmö', lat: 55.6, lon: 13, aliases: [] };
const port = {
  name: 'Goteborg',
  kind: 'port',
  lat: 57.69,
  lon: 11.9,
  countryCode: 'SE',
  aliases: [],
  prominence: 27,
};

test.each(['Goteborg', 'Gothenburg'])(
  'the port %s takes the name and position of its town',
  (name) => {
    expect(verifyPorts([{ ...port, name }], [town])).toEqual([{ ...town, kind: 'port' }]);
  },
);

test('a port with its own name beside a town is kept', () => {
  const namedPort = { ...port, name: 'Skandiahamnen' };
  expect(verifyPorts([namedPort], [town])).toEqual([namedPort]);
});

test.each([
  ['far from the town of its name', { lat: 55.61, lon: 13 }],
  ['with swapped coordinates', { name: 'Skandiahamnen', lat: 11.9, lon: 57.69 }],
  ['located in another country', { name: 'Hirtshals', countryCode: 'DK' }],
])('a port %s is dropped', (_, overrides) => {
  expect(verifyPorts([{ ...port, ...overrides }], [town, otherTown])).toEqual([]);
});

test('a freight depot in the mountains is dropped', () => {
  expect(verifyPorts([port], [{ ...town, elevationM: 900 }])).toEqual([]);
});
