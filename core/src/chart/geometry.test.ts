import { expect, test } from 'vitest';
import { intersectsPolyline } from './geometry';

const RECTANGLE = { left: 10, top: 10, right: 20, bottom: 20 };

test.each([
  ['passes through', { x: 0, y: 0 }, { x: 30, y: 30 }, true],
  ['lies inside', { x: 12, y: 12 }, { x: 14, y: 18 }, true],
  ['passes a corner of', { x: 0, y: 15 }, { x: 15, y: 0 }, false],
  ['ends before', { x: 0, y: 0 }, { x: 9, y: 9 }, false],
])('intersection of a line that %s a rectangle', (_, from, to, expected) => {
  expect(intersectsPolyline(RECTANGLE, [from, to])).toBe(expected);
});
