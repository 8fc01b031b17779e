import { toIanaTimeZone } from '@boat-logging/core/time/time-zone';
import { getCalendars } from 'expo-localization';
import type { Clock } from '../services/services';

export const clock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => toIanaTimeZone(getCalendars()[0].timeZone, -new Date().getTimezoneOffset()),
};
