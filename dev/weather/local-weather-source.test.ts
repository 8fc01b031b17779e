import { Weather } from '@boat-logging/core/weather/weather';
import { range } from 'es-toolkit';
import { Value } from 'typebox/value';
import { expect, test } from 'vitest';
import { LocalWeatherSource } from './local-weather-source';

const JANUARY = Date.UTC(2027, 0, 15, 12);
const JULY = Date.UTC(2027, 6, 15, 12);
const source = new LocalWeatherSource();

test('every latitude and month has a valid estimate', async () => {
  for (const lat of range(-90, 91, 10)) {
    for (const monthIndex of range(12)) {
      const weather = await source.getWeather(lat, 0, Date.UTC(2027, monthIndex, 15));

      expect([...Value.Errors(Weather, weather)]).toEqual([]);
      expect(weather).toMatchObject({ source: 'estimate', tempC: expect.any(Number) });
    }
  }
});

test.each([
  [50, JULY, JANUARY],
  [-40, JANUARY, JULY],
])('at latitude %d the summer is warmer than the winter', async (lat, summerTime, winterTime) => {
  const summer = await source.getWeather(lat, 0, summerTime);
  const winter = await source.getWeather(lat, 0, winterTime);

  expect(summer.tempC).toBeGreaterThan(winter.tempC);
});

test("the barometer's reading replaces the estimated pressure", async () => {
  const weather = await new LocalWeatherSource(async () => 987.6).getWeather(50, 0, JULY);

  expect(weather.pressureHpa).toBe(987.6);
});

test.each([null, 640])('a barometer reading of %j leaves the estimate', async (readingHpa) => {
  const weather = await new LocalWeatherSource(async () => readingHpa).getWeather(50, 0, JULY);

  expect(weather).toEqual(await source.getWeather(50, 0, JULY));
});
