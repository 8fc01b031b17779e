import { groupBy, orderBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Boat } from '../boats/boat';
import type { Cost } from '../costs/cost';
import { addMonths, getMonthDays, getMonthStart, type TimeRange } from '../time/calendar';
import type { Trip } from '../trips/trip';
import { groupIntoOutings } from './outings';
import { getSkipperUsage, type SkipperUsage } from './skipper-usage';
import { getSpending, type Spending } from './spending';
import { getTripShares } from './trip-shares';
import { sumUsage, type ReportTotals, type Usage } from './usage';

export interface MonthReport {
  /** "2026-10". */
  month: string;
  totals: ReportTotals;
  /** The boats that were used, most hours first. */
  boats: (ReportTotals & { boat: Boat; skippers: SkipperUsage[] })[];
  /** Every day of the month. */
  days: (Usage & { date: string })[];
  /** Every trip in order of departure, with what it adds to `totals`. */
  trips: (Usage & { trip: Trip; boat: Boat })[];
  /** One entry for each boat and currency that has costs, whether or not the boat was used. */
  spending: (Spending & { boat: Boat })[];
}

interface MonthReportSource {
  /** The user whose part of the costs is reported. */
  readerId: string;
  month: string;
  timeZone: string;
  /** Trips outside the month, and those of a boat that is not in `boats`, are ignored. */
  trips: readonly Trip[];
  /** Costs are ignored on the same conditions. */
  costs: readonly Cost[];
  boats: readonly Boat[];
}

/** A report needs the trips with `startedAt < to` and `endedAt >= from`. */
export function getMonthRange(month: string, timeZone: string): TimeRange {
  return { from: getMonthStart(month, timeZone), to: getMonthStart(addMonths(month, 1), timeZone) };
}

export function buildMonthReport({
  readerId,
  month,
  timeZone,
  trips,
  costs,
  boats,
}: MonthReportSource): MonthReport {
  const range = getMonthRange(month, timeZone);
  const days = getMonthDays(month, timeZone);
  const monthTrips = trips.filter((trip) => isTripInRange(trip, range));
  const tripsByBoatId = groupBy(monthTrips, (trip) => trip.boatId);

  const usedBoats = boats.flatMap((boat) => {
    const boatTrips = tripsByBoatId[boat.id];
    if (!boatTrips) return [];
    const outings = groupIntoOutings(boatTrips);
    const shares = outings.flatMap((outing) => getTripShares(outing, boat.type, days));
    return { boat, boatTrips, tripCount: outings.length, shares };
  });
  const allShares = usedBoats.flatMap(({ shares }) => shares);
  const sharesByDate = groupBy(allShares, (share) => share.date);
  const sharesByTripId = groupBy(allShares, (share) => share.trip.id);

  const boatRows = usedBoats.map(({ boat, tripCount, shares }) => ({
    boat,
    tripCount,
    skippers: getSkipperUsage(shares),
    ...sumUsage(shares),
  }));
  const tripRows = usedBoats.flatMap(({ boat, boatTrips }) =>
    boatTrips.map((trip) => ({ trip, boat, ...sumUsage(sharesByTripId[trip.id] ?? []) })),
  );
  const monthCosts = costs.filter((cost) => cost.date.startsWith(month));
  const spending = boats.flatMap((boat) => {
    const boatCosts = monthCosts.filter((cost) => cost.boatId === boat.id);
    const movingMs = boatRows.find((row) => row.boat === boat)?.movingMs ?? 0;
    return getSpending(boatCosts, { readerId, movingMs }).map((entry) => ({ boat, ...entry }));
  });
  return {
    month,
    totals: { tripCount: sumBy(boatRows, (row) => row.tripCount), ...sumUsage(boatRows) },
    boats: orderBy(boatRows, ['durationMs', (row) => row.boat.name], ['desc', 'asc']),
    days: days.map(({ date }) => ({ date, ...sumUsage(sharesByDate[date] ?? []) })),
    trips: sortBy(tripRows, [(row) => row.trip.startedAt]),
    spending,
  };
}

function isTripInRange({ startedAt, endedAt }: Trip, { from, to }: TimeRange): boolean {
  return startedAt < to && (startedAt >= from || endedAt > from);
}
