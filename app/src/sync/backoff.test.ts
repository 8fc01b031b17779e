import { expect, test } from 'vitest';
import { getRetryDelayMs } from './backoff';

const sampleDelays = (failureCount) =>
  Array.from({ length: 100 }, () => getRetryDelayMs(failureCount));

test.each([
  [1, 1000, 2000],
  [4, 8000, 16_000],
  [5000, 60_000, 120_000],
])('the delay after failure %i is between %i and %i ms', (failureCount, minMs, maxMs) => {
  const delays = sampleDelays(failureCount);

  expect(Math.min(...delays)).toBeGreaterThanOrEqual(minMs);
  expect(Math.max(...delays)).toBeLessThanOrEqual(maxMs);
});

test('capped delays are still jittered', () => {
  expect(new Set(sampleDelays(5000)).size).toBeGreaterThan(1);
});
