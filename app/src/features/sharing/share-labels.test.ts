import { HOUR_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { expect, test } from 'vitest';
import { formatDayTime, formatLastSent, getLinkWarning } from './share-labels';

const NOW = Date.parse('2026-06-06T12:00Z');

test('a time names its day only after local midnight', () => {
  const clock = { now: NOW, timeZone: 'Australia/Brisbane' };

  expect(formatDayTime(NOW + HOUR_MS, clock)).toBe('23:00');
  expect(formatDayTime(NOW + 2 * HOUR_MS, clock)).toBe('Sun 7 Jun 00:00');
});

test.each([
  ['nothing sent yet', null],
  ['last sent just now', NOW - 59 * SECOND_MS],
  ['last sent 5 min ago', NOW - 350 * SECOND_MS],
])('the age of the last position reads "%s"', (expected, lastSentAt) => {
  expect(formatLastSent(lastSentAt, NOW)).toBe(expected);
});

test.each([
  ['synced', null, null],
  ['pending', null, 'Not live yet. Waiting for a connection.'],
  ['failed', NOW, 'Not revoked yet. Could not sync.'],
  ['rejected', null, 'This link does not work. Too many links'],
])('a %s link with endedAt %s has the warning %j', (syncState, endedAt, expected) => {
  expect(getLinkWarning({ syncState, endedAt, syncError: 'Too many links' })).toBe(expected);
});
