import { expect, test } from 'vitest';
import { toWeights } from '../../test/cost-fixtures';
import { areSharesStale, parseShares } from './shares';

const MEMBER_IDS = ['A', 'B', 'C'];

test('shares are equal until one is typed', () => {
  expect(parseShares({ A: ' ' }, MEMBER_IDS)).toEqual({ shares: null });
});

test('shares may have a decimal comma, spaces and a percent sign', () => {
  expect(parseShares({ A: '33,40 %', B: ' 33.3', C: '33.3%' }, MEMBER_IDS)).toEqual({
    shares: toWeights({ A: '33.4', B: '33.3', C: '33.3' }),
  });
});

test.each([
  [{ A: '50', B: '30', C: '10' }, 'Shares must total 100%'],
  [{ A: '40', B: '30', C: '10', D: '20' }, 'Shares must total 100%'],
  [{ A: '50', B: '50' }, 'Enter a share for every member, even if it is 0'],
  [{ A: '60', B: '50', C: '-10' }, 'Enter each share as a percentage, such as 25 or 12.5'],
])('%o is refused for A, B and C: %s', (texts, error) => {
  expect(parseShares(texts, MEMBER_IDS)).toEqual({ error });
});

test.each([
  [['B', 'A'], false],
  [['A'], true],
  [['A', 'B', 'C'], true],
])('with members %o, the shares of A and B are stale: %s', (memberIds, expected) => {
  expect(areSharesStale(toWeights({ A: '60', B: '40' }), memberIds)).toBe(expected);
});
