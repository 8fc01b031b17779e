import { Weather, type WeatherSource } from '@boat-logging/core/weather/weather';
import { Value } from 'typebox/value';
import { estimateWeather } from './estimate-weather';

type ReadBarometer = () => Promise<number | null>;

/** Estimates from the climate table, with the measured pressure where there is a barometer. */
export class LocalWeatherSource implements WeatherSource {
  private readonly readBarometerHpa?: ReadBarometer;

  constructor(readBarometerHpa?: ReadBarometer) {
    this.readBarometerHpa = readBarometerHpa;
  }

  async getWeather(lat: number, lon: number, t: number): Promise<Weather> {
    const estimate = estimateWeather(lat, lon, t);
    const pressureHpa = (await this.readBarometerHpa?.()) ?? estimate.pressureHpa;
    // A barometer on a mountain lake reads below any sea-level pressure.
    const isInRange = Value.Check(Weather.properties.pressureHpa, pressureHpa);
    return isInRange ? { ...estimate, pressureHpa } : estimate;
  }
}
