import type { UnitSystem } from '../accounts/user';
import { METRES_PER_NM } from '../geo/coordinates';

/** Value and unit are separate so that a screen can set them in different type sizes. */
export interface Measurement {
  value: string;
  unit: string;
}

export const UNIT_DEFINITIONS = {
  nautical: { distanceUnit: 'nm', speedUnit: 'kn', metresPerUnit: METRES_PER_NM },
  metric: { distanceUnit: 'km', speedUnit: 'km/h', metresPerUnit: 1000 },
} as const satisfies Record<UnitSystem, unknown>;

/** Converts nautical miles to the distance unit of `units`, or knots to its speed unit. */
export function convertFromNautical(value: number, units: UnitSystem): number {
  return value * (METRES_PER_NM / UNIT_DEFINITIONS[units].metresPerUnit);
}

/** One decimal, or two below 1 so that the first boat lengths of a trip are visible. */
export function formatDistance(distanceNm: number, units: UnitSystem): Measurement {
  const distance = convertFromNautical(distanceNm, units);
  const decimalCount = Number(distance.toFixed(2)) < 1 ? 2 : 1;
  return { value: distance.toFixed(decimalCount), unit: UNIT_DEFINITIONS[units].distanceUnit };
}

export function formatSpeed(speedKn: number, units: UnitSystem): Measurement {
  const speed = convertFromNautical(speedKn, units);
  return { value: speed.toFixed(1), unit: UNIT_DEFINITIONS[units].speedUnit };
}

export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}
