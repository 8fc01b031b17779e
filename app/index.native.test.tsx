import './test/native/native-modules';
import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { isTaskDefined } from 'expo-task-manager';
import path from 'node:path';
import { AppRegistry } from 'react-native';

jest.mock('burnt', () => ({}));
jest.mock('expo-constants', () => ({
  ExecutionEnvironment: { Bare: 'bare' },
  executionEnvironment: 'bare',
  expoConfig: { scheme: 'boatlogging', extra: { serverUrl: 'https://server.test' } },
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));

// `require.context` is a Metro feature. Jest gives each module its own `require` function.
const requirePrototype = Object.getPrototypeOf(require);
let RootComponent;

beforeAll(() => {
  requirePrototype.context = (directory) => getMockContext(path.join(__dirname, 'src', directory));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('./index');

  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  RootComponent = getComponent();
});

afterAll(() => {
  delete requirePrototype.context;
});

test('the entry defines the background task before any view is mounted', () => {
  expect(isTaskDefined('trip-location')).toBe(true);
});

test('a fresh install opens on the sign-in screen', async () => {
  render(<RootComponent />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }, { timeout: 120_000 }),
  ).toBeOnTheScreen();
});
