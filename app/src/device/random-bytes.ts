import { getRandomValues } from 'expo-crypto';

/** Not `getRandomBytes`, which can fall back to `Math.random` in a development build. */
export function generateRandomBytes(count: number): Uint8Array {
  return getRandomValues(new Uint8Array(count));
}
