import { randomUUID } from 'expo-crypto';
import { generateUuid } from './uuid';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));

test('a UUID comes from the native generator', () => {
  randomUUID.mockReturnValue('3b241101-e2bb-4255-8caf-4136c566a962');

  expect(generateUuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});
