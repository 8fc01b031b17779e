import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { acquireWakeLock } from './wake-lock';

jest.mock('expo-keep-awake');

const activeTags = new Set();
const isScreenKeptOn = () => activeTags.size > 0;

beforeEach(() => {
  activeTags.clear();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
});

test('the screen stays on until the lock is released', () => {
  const releaseLock = acquireWakeLock();
  expect(isScreenKeptOn()).toBe(true);

  releaseLock();
  expect(isScreenKeptOn()).toBe(false);
});

test('releasing one of two locks keeps the screen on', () => {
  const releaseFirstLock = acquireWakeLock();
  acquireWakeLock();

  releaseFirstLock();

  expect(isScreenKeptOn()).toBe(true);
});

test('a native rejection is logged', async () => {
  const error = new Error('The current activity is no longer available');
  const logWarning = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  deactivateKeepAwake.mockRejectedValueOnce(error);
  const releaseLock = acquireWakeLock();

  releaseLock();
  await new Promise((resolve) => setTimeout(resolve));

  expect(logWarning).toHaveBeenCalledWith(expect.any(String), error);
});
