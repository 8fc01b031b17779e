import { AppState } from 'react-native';
import { collectValues } from '../../test/native/collect-values';
import { isForeground$ } from './app-state';

const emitAppState = (state) => AppState.addEventListener.mock.lastCall[1](state);

beforeEach(() => {
  AppState.currentState = 'active';
});

test.each([
  ['active', true],
  ['background', false],
  ['unknown', false],
])('subscribing in the state "%s" emits %p', (state, expected) => {
  AppState.currentState = state;

  expect(collectValues(isForeground$).values).toEqual([expected]);
});

test('leaving the app and returning emits both changes', () => {
  const { values } = collectValues(isForeground$);

  emitAppState('background');
  emitAppState('active');

  expect(values).toEqual([true, false, true]);
});

test('the "inactive" state is still the foreground', () => {
  const { values } = collectValues(isForeground$);

  emitAppState('inactive');

  expect(values).toEqual([true]);
});
