import * as ExpoSecureStore from 'expo-secure-store';
import { secureStore } from './secure-store';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});

test('a stored value is read back', async () => {
  await secureStore.setItem('session', 'token');

  expect(await secureStore.getItem('session')).toBe('token');
});

test('a deleted value reads as null', async () => {
  await secureStore.setItem('session', 'token');

  await secureStore.deleteItem('session');

  expect(await secureStore.getItem('session')).toBeNull();
});

test('values are stored as readable while the phone is locked', async () => {
  await secureStore.setItem('session', 'token');

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('a keychain error rejects instead of reading as a missing value', async () => {
  ExpoSecureStore.getItemAsync.mockRejectedValueOnce(new Error('Interaction is not allowed'));

  await expect(secureStore.getItem('session')).rejects.toThrow('Interaction is not allowed');
});
