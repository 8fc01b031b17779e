import { DateTime, IANAZone, SystemZone, type Zone } from 'luxon';

/** Each locale abbreviates only its own region's zones (BST, EDT, AEST) and prints others as offsets. */
const ABBREVIATION_LOCALES = ['en-GB', 'en-US', 'en-AU'];

/** True for an IANA name. Newer engines also accept offsets such as "+01:00", which Hermes rejects. */
export function isValidTimeZone(timeZone: string): boolean {
  return /^[a-z]/i.test(timeZone) && IANAZone.isValidZone(timeZone);
}

/**
 * Falls back to the system zone when the engine does not know `timeZone`: Hermes uses the operating
 * system's zone table, which can lack a name that another phone recorded (Europe/Kyiv).
 */
export function resolveZone(timeZone: string): Zone {
  const zone = IANAZone.create(timeZone);
  return zone.isValid ? zone : SystemZone.instance;
}

export function getZonedDateTime(t: number, timeZone: string): DateTime {
  return DateTime.fromMillis(t, { zone: resolveZone(timeZone), locale: 'en-US' });
}

/** The calendar date at `t` in `timeZone`, as "2026-10-25". */
export function getLocalDate(t: number, timeZone: string): string {
  return getZonedDateTime(t, timeZone).toFormat('yyyy-MM-dd');
}

/** "BST", or "UTC+5:45" where English has no abbreviation. */
export function getTimeZoneLabel(dateTime: DateTime): string {
  for (const locale of ABBREVIATION_LOCALES) {
    // Luxon's offsetNameShort uses formatToParts, which truncates "GMT-10" to "GMT" on Hermes for iOS.
    const text = dateTime.toLocaleString({ hour: 'numeric', timeZoneName: 'short' }, { locale });
    const abbreviation = /\b[A-Z]{3,5}$/.exec(text)?.[0];
    if (abbreviation) return abbreviation;
  }
  return `UTC${dateTime.toFormat('Z')}`;
}

/** A phone on a fixed offset reports a name such as "GMT+02:00", which the server rejects. */
export function toIanaTimeZone(reportedName: string | null, utcOffsetMinutes: number): string {
  if (reportedName && !/^(GMT|UTC)[+-]/.test(reportedName)) return reportedName;
  // Etc zones have whole hours and an inverted sign.
  const hours = Math.round(utcOffsetMinutes / 60);
  return hours === 0 ? 'UTC' : `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}
