import '../../test/native/native-modules';
import Constants from 'expo-constants';
import { isTaskDefined } from 'expo-task-manager';
import { testOnAndroid, testOnIos } from '../../test/native/platform-test';
import { createDeviceServices } from './device-services';
import { TileMap } from './tile-map';

jest.mock('burnt', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: null }));

function createServices(extra) {
  Constants.expoConfig = { extra: { serverUrl: 'https://server.test', ...extra } };
  return createDeviceServices();
}

test('importing the services defines the background task', () => {
  expect(isTaskDefined('trip-location')).toBe(true);
});

test('the server URL comes from the app config', () => {
  expect(createServices({}).network.serverUrl).toBe('https://server.test');
});

test('a build without a server URL names the missing setting', () => {
  expect(() => createServices({ serverUrl: undefined })).toThrow('SERVER_URL');
});

test('a build with a Google Maps key has a tile map', () => {
  expect(createServices({ hasGoogleMapsKey: true }).TileMap).toBe(TileMap);
});

testOnAndroid('a build without a Google Maps key has no tile map', () => {
  expect(createServices({ hasGoogleMapsKey: false }).TileMap).toBeNull();
});

testOnIos('a build without a Google Maps key has a tile map', () => {
  expect(createServices({ hasGoogleMapsKey: false }).TileMap).toBe(TileMap);
});
