import { createDeviceServices } from '@boat-logging/app/src/device/device-services';
import { startApp } from '@boat-logging/app/src/start-app';

startApp(createDeviceServices());
