import { wrapLongitude, type Coordinates } from '../geo/coordinates';

/** Whole degrees, or the number of decimals in the minutes. */
export type AnglePrecision = 'degrees' | 0 | 1 | 2 | 3;

const LATITUDE_NOTATION = { degreeDigitCount: 2, positiveSuffix: 'N', negativeSuffix: 'S' };
const LONGITUDE_NOTATION = { degreeDigitCount: 3, positiveSuffix: 'E', negativeSuffix: 'W' };

const padInteger = (value: number, digitCount: number) => String(value).padStart(digitCount, '0');

function formatAngle(
  angleDeg: number,
  precision: AnglePrecision,
  notation: typeof LATITUDE_NOTATION,
): string {
  // Rounding before the split into degrees and minutes carries 59.9996' into the next degree.
  const stepsPerDegree = precision === 'degrees' ? 1 : 60 * 10 ** precision;
  const stepCount = Math.round(Math.abs(angleDeg) * stepsPerDegree);
  const degrees = padInteger(Math.floor(stepCount / stepsPerDegree), notation.degreeDigitCount);
  const suffix = angleDeg < 0 && stepCount > 0 ? notation.negativeSuffix : notation.positiveSuffix;
  if (precision === 'degrees') return `${degrees}°${suffix}`;

  const minutes = (stepCount % stepsPerDegree) / 10 ** precision;
  return `${degrees}°${minutes < 10 ? '0' : ''}${minutes.toFixed(precision)}'${suffix}`;
}

export function formatLatitude(lat: number, precision: AnglePrecision): string {
  return formatAngle(lat, precision, LATITUDE_NOTATION);
}

export function formatLongitude(lon: number, precision: AnglePrecision): string {
  return formatAngle(wrapLongitude(lon), precision, LONGITUDE_NOTATION);
}

/** Degrees and decimal minutes, as on a chartplotter: "47°38.645'N 003°26.768'W". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatLatitude(lat, 3)} ${formatLongitude(lon, 3)}`;
}

/** Three digits from "000°" to "359°". */
export function formatBearing(bearingDeg: number): string {
  const normalisedDeg = ((Math.round(bearingDeg) % 360) + 360) % 360;
  return `${padInteger(normalisedDeg, 3)}°`;
}
