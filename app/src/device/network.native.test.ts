import '../../test/native/native-modules';
import { DeviceEventEmitter } from 'react-native';
import { firstValueFrom } from 'rxjs';
import { collectValues } from '../../test/native/collect-values';
import { testOnAndroid, testOnIos } from '../../test/native/platform-test';
import { createNetworkService } from './network';

jest.useFakeTimers();

const SERVER_URL = 'https://server.test';

async function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

async function createOfflineService() {
  const service = createNetworkService(SERVER_URL);
  await emitNativeState({ type: 'none', isConnected: false });
  return service;
}

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
});

test('the phone counts as online until the system reports its state', () => {
  expect(collectValues(createNetworkService(SERVER_URL).isOnline$).values).toEqual([true]);
});

test('each change of connectivity is emitted once', async () => {
  const service = await createOfflineService();
  const { values } = collectValues(service.isOnline$);

  await emitNativeState({ type: 'wifi', isConnected: true });
  await emitNativeState({ type: 'cellular', isConnected: true });
  await emitNativeState({ type: 'none', isConnected: false });

  expect(values).toEqual([false, true, false]);
});

testOnIos('reachability is probed only on our server', async () => {
  await createOfflineService();

  await emitNativeState({ type: 'wifi', isConnected: true });

  expect(fetch.mock.calls).toMatchObject([[`${SERVER_URL}/ping`, { method: 'HEAD' }]]);
});

testOnIos('a captive portal counts as offline', async () => {
  const service = await createOfflineService();
  fetch.mockResolvedValue({ status: 200 });

  await emitNativeState({ type: 'wifi', isConnected: true });

  expect(await firstValueFrom(service.isOnline$)).toBe(false);
});

testOnAndroid('a network that the system could not validate counts as offline', async () => {
  const service = await createOfflineService();

  await emitNativeState({ type: 'wifi', isConnected: true, isInternetReachable: false });

  expect(await firstValueFrom(service.isOnline$)).toBe(false);
});

test('requests use the global fetch', async () => {
  const service = await createOfflineService();

  await service.fetch(`${SERVER_URL}/health`, { method: 'GET' });

  expect(fetch).toHaveBeenCalledWith(`${SERVER_URL}/health`, { method: 'GET' });
});
