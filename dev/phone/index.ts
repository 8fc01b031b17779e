import { createDeviceServices } from '@boat-logging/app/src/device/device-services';
import { startApp } from '@boat-logging/app/src/start-app';
import { LocalWeatherSource } from '../weather/local-weather-source';

const services = createDeviceServices();

startApp({
  ...services,
  createWeatherSource: () => new LocalWeatherSource(services.readBarometerHpa),
});
