import type { BoatDetails, BoatType } from './boat';

export const BOAT_TYPE_LABELS: Record<BoatType, string> = {
  sail: 'Sail',
  power: 'Power',
  speedboat: 'Speedboat',
  kayak: 'Kayak',
  jetski: 'Jet ski',
  other: 'Other',
};

/** "Sail · 9.5 m · Cowes", without the parts that are not set. */
export function describeBoat({ type, lengthM, homePort }: BoatDetails): string {
  const length = lengthM === null ? null : `${lengthM} m`;
  return [BOAT_TYPE_LABELS[type], length, homePort?.name].filter(Boolean).join(' · ');
}
