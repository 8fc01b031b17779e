import { randomUUID } from 'expo-crypto';

/** Hermes has no global `crypto`. */
export function generateUuid(): string {
  return randomUUID();
}
