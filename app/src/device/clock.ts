import { getCalendars } from 'expo-localization';
import type { Clock } from '../services/services';

export const clock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
