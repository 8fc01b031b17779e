import { expect, test } from 'vitest';
import { parseLocalTime } from './local-time';

test('a local time takes the UTC offset of its own date', () => {
  expect(parseLocalTime('2026-10-24', '16:00', 'Europe/London')).toBe(
    Date.parse('2026-10-24T15:00Z'),
  );
  expect(parseLocalTime('2026-10-25', '16:00', 'Europe/London')).toBe(
    Date.parse('2026-10-25T16:00Z'),
  );
});

test('a local time that a clock change skips moves forward', () => {
  expect(parseLocalTime('2026-03-29', '01:30', 'Europe/London')).toBe(
    Date.parse('2026-03-29T02:30+01:00'),
  );
});
