import { expect, test } from 'vitest';
import { formatPostTime } from './post-time';

const NOW = Date.parse('2026-06-03T12:00:00Z');

test.each([
  ['2026-06-03T12:05:00Z', 'Just now'],
  ['2026-06-03T11:00:01Z', '59 min ago'],
  ['2026-06-02T12:00:01Z', '23 h ago'],
  ['2026-06-01T23:30:00Z', 'Tue 2 Jun 2026'],
])('a post of %s reads "%s" in London', (isoTime, expected) => {
  expect(formatPostTime(Date.parse(isoTime), NOW, 'Europe/London')).toBe(expected);
});
