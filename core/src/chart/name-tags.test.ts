import { expect, test } from 'vitest';
import { layoutNameTags } from './name-tags';

const NAMES = ['Petrel', 'Curlew', 'Fulmar'];
const ORIGIN = { x: 0, y: 0 };

const getSides = (points, names = NAMES) =>
  layoutNameTags(points, names).map((tag) => tag?.side ?? null);

test('boats that are far apart are named below', () => {
  expect(getSides([ORIGIN, { x: 100, y: 0 }])).toEqual(['below', 'below']);
});

test('of three rafted boats, the first two are named', () => {
  expect(getSides([ORIGIN, ORIGIN, ORIGIN])).toEqual(['below', 'above', null]);
});

test('a name does not cover an unnamed mark', () => {
  expect(getSides([ORIGIN, { x: 0, y: 25 }], ['Petrel'])).toEqual(['above', null]);
});
