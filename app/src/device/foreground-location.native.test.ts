import { watchPositionAsync } from 'expo-location';
import { collectValues } from '../../test/native/collect-values';
import { createLocationObject } from '../../test/native/location-object';
import { foregroundFix$ } from './foreground-location';

jest.mock('expo-location');
jest.useFakeTimers();

const removeWatch = jest.fn();
const emitLocation = (location) => watchPositionAsync.mock.lastCall[1](location);
const emitError = (reason) => watchPositionAsync.mock.lastCall[2](reason);
let fixes;

beforeEach(() => {
  watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

afterEach(async () => {
  fixes.subscription.unsubscribe();
  await jest.runAllTimersAsync();
});

test('only valid positions are emitted', () => {
  fixes = collectValues(foregroundFix$);

  emitLocation(createLocationObject({ timestamp: 1000, accuracy: -1 }));
  emitLocation(createLocationObject({ timestamp: 2000 }));

  expect(fixes.values).toMatchObject([{ t: 2000 }]);
});

test('unsubscribing removes the native watch', async () => {
  fixes = collectValues(foregroundFix$);
  await jest.runAllTimersAsync();

  fixes.subscription.unsubscribe();

  expect(removeWatch).toHaveBeenCalledTimes(1);
});

test('unsubscribing before the native watch has started still removes it', async () => {
  fixes = collectValues(foregroundFix$);

  fixes.subscription.unsubscribe();
  await jest.runAllTimersAsync();

  expect(removeWatch).toHaveBeenCalledTimes(1);
});

test('fixes resume after a native error', async () => {
  fixes = collectValues(foregroundFix$);

  emitError('Location services are disabled');
  await jest.runAllTimersAsync();
  emitLocation(createLocationObject());

  expect(fixes.values).toHaveLength(1);
});

test('a watch that fails to start is retried', async () => {
  watchPositionAsync.mockRejectedValueOnce(new Error('Not authorized'));

  fixes = collectValues(foregroundFix$);
  await jest.runAllTimersAsync();
  emitLocation(createLocationObject());

  expect(fixes.values).toHaveLength(1);
});
