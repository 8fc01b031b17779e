import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { expect, test } from 'vitest';
import { describeLastSeen } from './vessel-labels';

test.each([
  [-0.1, 5.5, 'Seen just now · 5.5 kn'],
  [2.9, 0, 'Seen 2 min ago · stopped'],
  [1, null, 'Seen 1 min ago'],
  [10, 5.5, 'Seen 10 min ago'],
  [3 * 24 * 60, 5.5, 'Seen 3 days ago'],
])('a fix %s min old at %s kn reads "%s"', (ageMinutes, sogKn, expected) => {
  expect(describeLastSeen({ updatedAt: 0, sogKn }, ageMinutes * MINUTE_MS, 'nautical')).toBe(
    expected,
  );
});
