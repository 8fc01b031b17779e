import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { findFirstIndex, findNearbyIndex } from './binary-search';

test.each(Object.entries({ findFirstIndex, findNearbyIndex }))(
  '%s finds the first true index, or the end of the range',
  (_name, findIndex) => {
    for (const end of range(3, 25)) {
      for (const firstTrueIndex of range(3, 27)) {
        expect(findIndex(3, end, (index) => index >= firstTrueIndex)).toBe(
          Math.min(firstTrueIndex, end),
        );
      }
    }
  },
);
