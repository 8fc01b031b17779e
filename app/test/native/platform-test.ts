import { Platform } from 'react-native';

export function testOnAndroid(name, runTest) {
  if (Platform.OS === 'android') test(name, runTest);
}

export function testOnIos(name, runTest) {
  if (Platform.OS === 'ios') test(name, runTest);
}
