import { getLocalDate } from '@boat-logging/core/time/time-zone';
import type { Clock } from '../../services/services';

export function getToday(clock: Clock): string {
  return getLocalDate(clock.now(), clock.getTimeZone());
}
