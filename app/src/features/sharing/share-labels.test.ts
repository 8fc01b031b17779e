import { HOUR_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { expect, test } from 'vitest';
import {
  describePublishing,
  formatDayTime,
  formatLongDuration,
  getLinkWarning,
} from './share-labels';

const NOW = Date.parse('2026-06-06T12:00Z');

test.each([
  [1, '23:00'],
  [2, '00:00 tomorrow'],
  [26, '00:00 on Mon 8 Jun'],
  [-23, '23:00 on Fri 5 Jun'],
])('%i h from 22:00 local time reads "%s"', (hourCount, expected) => {
  const clock = { now: NOW, timeZone: 'Australia/Brisbane' };

  expect(formatDayTime(NOW + hourCount * HOUR_MS, clock)).toBe(expected);
});

test('a duration is given in days from 48 h', () => {
  expect(formatLongDuration(47 * HOUR_MS)).toBe('47 h');
  expect(formatLongDuration(48 * HOUR_MS)).toBe('2 days');
});

test.each([
  ['Sharing your position, last sent just now', false, NOW - 59 * SECOND_MS],
  ['No new position, last sent 1 h ago', false, NOW - HOUR_MS],
  ['Position not sent yet', false, null],
  ['Offline, nothing sent yet', true, null],
  ['Offline, last sent 5 min ago', true, NOW - 350 * SECOND_MS],
])('the publishing status reads "%s"', (expected, isOffline, lastSentAt) => {
  expect(describePublishing({ isOffline, lastSentAt }, NOW).text).toBe(expected);
});

test.each([
  ['synced', null, null],
  ['pending', null, 'Not live yet. Waiting to sync.'],
  ['failed', NOW, 'Not revoked yet. Could not sync.'],
  ['rejected', null, 'This link does not work. Too many links'],
])('a %s link with endedAt %s has the warning %j', (syncState, endedAt, expected) => {
  expect(getLinkWarning({ syncState, endedAt, syncError: 'Too many links' })).toBe(expected);
});
