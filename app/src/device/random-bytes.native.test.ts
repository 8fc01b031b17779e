import { getRandomValues } from 'expo-crypto';
import { generateRandomBytes } from './random-bytes';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));

test('random bytes come from the native generator', () => {
  getRandomValues.mockImplementation((bytes) => bytes.fill(7));

  expect([...generateRandomBytes(3)]).toEqual([7, 7, 7]);
});
