import '../../test/native/native-modules';
import { Barometer } from 'expo-sensors';
import { readBarometerHpa } from './barometer';

jest.useFakeTimers();

const removeListener = jest.fn();
const addListener = jest
  .spyOn(Barometer, 'addListener')
  .mockReturnValue({ remove: removeListener });
const isAvailableAsync = jest.spyOn(Barometer, 'isAvailableAsync').mockResolvedValue(true);

test('the first measurement is the reading, and stops the sensor', async () => {
  const reading = readBarometerHpa();
  await jest.advanceTimersByTimeAsync(1000);

  const [emitMeasurement] = addListener.mock.lastCall;
  emitMeasurement({ pressure: 1009.4 });

  expect(await reading).toBe(1009.4);
  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('a silent sensor reads as null, and is stopped', async () => {
  const reading = readBarometerHpa();

  await jest.advanceTimersByTimeAsync(4000);

  expect(await reading).toBeNull();
  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('a phone without a barometer reads as null at once', async () => {
  isAvailableAsync.mockResolvedValueOnce(false);

  expect(await readBarometerHpa()).toBeNull();
});

test('a sensor error reads as null', async () => {
  isAvailableAsync.mockRejectedValueOnce(new Error('Sensor service unavailable'));

  expect(await readBarometerHpa()).toBeNull();
});
