const METRES_PER_FOOT = 0.3048;
const LENGTH_PATTERN = /^(\d+(?:[.,]\d{0,2})?)\s*(?:m|metres?|meters?|(ft|feet|foot|['’′]))?\.?$/i;

/** Parses "9.5", "9,5 m" or "32 ft" to metres. Returns NaN for anything else. */
export function parseBoatLengthM(text: string): number {
  const [, digits, feetUnit] = LENGTH_PATTERN.exec(text.trim()) ?? [];
  const length = Number(digits?.replace(',', '.'));
  return feetUnit ? Number((length * METRES_PER_FOOT).toFixed(2)) : length;
}
