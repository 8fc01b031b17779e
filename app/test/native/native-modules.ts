// Completes jest-expo's mocks of native modules, so that the libraries' JavaScript runs unchanged.
// The libraries read their native module on import, so a test imports this file first.
import { NativeModules } from 'react-native';

NativeModules.Compressor = {
  image_compress: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
NativeModules.RNCNetInfo.configure = jest.fn();
NativeModules.RNMapsAirModule = {};
NativeModules.WMDatabaseBridge = { initialize: jest.fn(async () => ({ code: 'ok' })) };

globalThis.expo.modules.ExpoLightSensor = {};
globalThis.expo.modules.ExpoNotificationChannelManager = {};
globalThis.expo.modules.ExpoNotificationChannelGroupManager = {};

// jest-expo imitates Expo Go, in which this app cannot run.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
