import { DateTime } from 'luxon';
import type { BoatType } from '../boats/boat';
import { groupIntoOutings } from '../reports/outings';
import { getSkipperUsage } from '../reports/skipper-usage';
import { getTripShares } from '../reports/trip-shares';
import type { TimeRange } from '../time/calendar';
import { SECOND_MS } from '../time/durations';
import { resolveZone } from '../time/time-zone';
import type { Trip } from '../trips/trip';
import type { Period, Weights } from './cost';

export function getEqualWeights(userIds: readonly string[]): Weights {
  return userIds.map((userId) => ({ userId, weight: '1' }));
}

export function getPeriodRange({ from, to }: Period, timeZone: string): TimeRange {
  const options = { zone: resolveZone(timeZone), locale: 'en-US' };
  return {
    from: DateTime.fromISO(from, options).toMillis(),
    to: DateTime.fromISO(to, options).plus({ days: 1 }).startOf('day').toMillis(),
  };
}

interface HourWeightsSource {
  /** One boat's trips. Their time outside `period` is ignored. */
  trips: readonly Trip[];
  boatType: BoatType;
  period: Period;
  timeZone: string;
}

/** Each skipper's logged seconds. Hours would make 20 minutes a recurring decimal. */
export function getHourWeights({ trips, boatType, period, timeZone }: HourWeightsSource): Weights {
  const wholePeriod = { date: period.from, ...getPeriodRange(period, timeZone) };
  const shares = groupIntoOutings(trips).flatMap((outing) =>
    getTripShares(outing, boatType, [wholePeriod]),
  );
  return getSkipperUsage(shares).flatMap(({ userId, durationMs }) => {
    const seconds = Math.round(durationMs / SECOND_MS);
    return seconds > 0 ? { userId, weight: String(seconds) } : [];
  });
}
