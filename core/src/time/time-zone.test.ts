import { afterEach, expect, test, vi } from 'vitest';
import {
  getLocalDate,
  getTimeZoneLabel,
  getZonedDateTime,
  isValidTimeZone,
  toIanaTimeZone,
} from './time-zone';

const JULY_EVENING = Date.parse('2026-07-01T18:20:00Z');

afterEach(() => vi.restoreAllMocks());

test.each([
  ['Europe/London', '2026-07-01'],
  ['Asia/Kolkata', '2026-07-01'],
  ['Asia/Kathmandu', '2026-07-02'],
  ['Pacific/Kiritimati', '2026-07-02'],
])('18:20 UTC on 1 July in %s is on %s', (timeZone, expected) => {
  expect(getLocalDate(JULY_EVENING, timeZone)).toBe(expected);
});

test('a zone unknown to the engine falls back to the system zone', () => {
  const dateTime = getZonedDateTime(JULY_EVENING, 'Europe/Atlantis');
  expect(dateTime.hour).toBe(new Date(JULY_EVENING).getHours());
});

test.each(['UTC', 'Europe/Kyiv', 'Asia/Calcutta', 'America/Argentina/Ushuaia', 'Etc/GMT+9'])(
  '%s is a valid time zone',
  (timeZone) => expect(isValidTimeZone(timeZone)).toBe(true),
);

test.each(['', ' ', 'London', 'Europe/Atlantis', '+01:00', 'system'])(
  '"%s" is not a valid time zone',
  (timeZone) => expect(isValidTimeZone(timeZone)).toBe(false),
);

test.each([
  ['Europe/Paris', 'CEST'],
  ['America/New_York', 'EDT'],
  ['Australia/Sydney', 'AEST'],
  ['Asia/Kathmandu', 'UTC+5:45'],
  ['Pacific/Marquesas', 'UTC-9:30'],
])('%s is labelled %s in July', (timeZone, expected) => {
  expect(getTimeZoneLabel(getZonedDateTime(JULY_EVENING, timeZone))).toBe(expected);
});

test('the zone label keeps its offset where formatToParts truncates it, as on Hermes for iOS', () => {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (date) {
    return formatToParts
      .call(this, date)
      .map((part) => (part.type === 'timeZoneName' ? { ...part, value: 'GMT' } : part));
  });
  expect(getTimeZoneLabel(getZonedDateTime(JULY_EVENING, 'Pacific/Tahiti'))).toBe('UTC-10');
});

test.each([
  ['Europe/Kyiv', 120, 'Europe/Kyiv'],
  ['GMT+02:00', 120, 'Etc/GMT-2'],
  ['GMT-1000', -600, 'Etc/GMT+10'],
  [null, 0, 'UTC'],
])('the reported zone %s at offset %i is sent as %s', (name, offsetMinutes, expectedName) => {
  expect(toIanaTimeZone(name, offsetMinutes)).toBe(expectedName);
});
