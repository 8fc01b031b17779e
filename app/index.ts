import { createDeviceServices } from './src/device/device-services';
import { startApp } from './src/start-app';

startApp(createDeviceServices());
