import { uniq } from 'es-toolkit/array';

/** "Barometer 1013.2 to 1009.8 hPa", from the first reading to the last. Null without a reading. */
export function formatBarometer(readingsHpa: (number | null)[]): string | null {
  const values = readingsHpa.filter((hpa) => hpa !== null).map((hpa) => hpa.toFixed(1));
  if (values.length === 0) return null;
  return `Barometer ${uniq([values[0], values.at(-1)]).join(' to ')} hPa`;
}
