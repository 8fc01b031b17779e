import { getCalendars } from 'expo-localization';
import { clock } from './clock';

jest.mock('expo-localization');

test('the time is the system time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(clock.now()).toBe(1_800_000_000_000);
});

test('the time zone follows the phone while the app runs', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  expect(clock.getTimeZone()).toBe('Europe/London');

  getCalendars.mockReturnValue([{ timeZone: 'Europe/Paris' }]);
  expect(clock.getTimeZone()).toBe('Europe/Paris');
});

test('an unknown time zone is UTC', () => {
  getCalendars.mockReturnValue([{ timeZone: null }]);

  expect(clock.getTimeZone()).toBe('UTC');
});
