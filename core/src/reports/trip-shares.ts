import { maxBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { BoatType } from '../boats/boat';
import type { LocalDay, TimeRange } from '../time/calendar';
import { decodeActivity, getProgressAt, type Activity } from '../track/activity';
import type { Trip } from '../trips/trip';
import { estimateEngineMs, getEngineTime } from './engine-time';
import { hasDuration, type Outing } from './outings';
import { divideUsage, type Usage } from './usage';

/** What a trip adds to its boat's usage on `date`. A trip can have several shares in one day. */
export interface TripShare extends Usage {
  trip: Trip;
  date: string;
}

interface DecodedTrip {
  trip: Trip;
  activity: Activity;
}

/** A part of an outing in which no trip starts or ends. */
interface Span extends TimeRange {
  trips: DecodedTrip[];
  /** The activity of the trip that logged most distance: a phone that loses fixes logs less. */
  activity: Activity;
  /** The outing's moving time before the span. */
  priorMovingMs: number;
}

/** Counts the outing's time within `days` once, divided equally among the trips that recorded it. */
export function getTripShares(
  outing: Outing,
  boatType: BoatType,
  days: readonly LocalDay[],
): TripShare[] {
  if (!hasDuration(outing[0])) return getZeroDurationShares(outing[0], boatType, days);

  const spans = splitIntoSpans(outing);
  const totalMovingMs = sumBy(spans, (span) => measureRange(span.activity, span).movingMs);

  function estimateEngineMsUntil(span: Span, to: number): number {
    const { movingMs } = measureRange(span.activity, { from: span.from, to });
    return estimateEngineMs(boatType, span.priorMovingMs + movingMs, totalMovingMs);
  }

  function getDayShares(span: Span, day: LocalDay): TripShare[] {
    const range = { from: Math.max(span.from, day.from), to: Math.min(span.to, day.to) };
    const typedTimesMs = span.trips.flatMap((trip) => getTypedEngineMs(trip, range) ?? []);
    const isTyped = typedTimesMs.length > 0;
    const engineMs = isTyped
      ? Math.max(...typedTimesMs)
      : estimateEngineMsUntil(span, range.to) - estimateEngineMsUntil(span, range.from);
    const usage = {
      durationMs: range.to - range.from,
      ...measureRange(span.activity, range),
      engineMs,
      isEngineEstimate: !isTyped && engineMs > 0,
    };
    const share = divideUsage(usage, span.trips.length);
    return span.trips.map(({ trip }) => ({ trip, date: day.date, ...share }));
  }

  return spans.flatMap((span) =>
    days
      .filter((day) => day.from < span.to && day.to > span.from)
      .flatMap((day) => getDayShares(span, day)),
  );
}

function getZeroDurationShares(
  trip: Trip,
  boatType: BoatType,
  days: readonly LocalDay[],
): TripShare[] {
  const { engineMs, isEstimate } = getEngineTime(trip, boatType);
  const isEngineEstimate = isEstimate && engineMs > 0;
  const usage = {
    durationMs: 0,
    movingMs: 0,
    distanceNm: trip.distanceNm,
    engineMs,
    isEngineEstimate,
  };
  const day = days.find(({ from, to }) => from <= trip.startedAt && trip.startedAt < to);
  return day ? [{ trip, date: day.date, ...usage }] : [];
}

function splitIntoSpans(outing: Outing): Span[] {
  const decodedTrips = outing.map((trip) => ({ trip, activity: decodeActivity(trip) }));
  const bounds = uniq(outing.flatMap((trip) => [trip.startedAt, trip.endedAt]));
  bounds.sort((first, second) => first - second);

  const spans: Span[] = [];
  let priorMovingMs = 0;
  for (const [index, from] of bounds.entries()) {
    const to = bounds[index + 1] ?? Infinity;
    const trips = decodedTrips.filter(({ trip }) => trip.startedAt <= from && trip.endedAt >= to);
    const source = maxBy(trips, ({ activity }) => measureRange(activity, { from, to }).distanceNm);
    if (!source) continue;
    spans.push({ from, to, trips, activity: source.activity, priorMovingMs });
    priorMovingMs += measureRange(source.activity, { from, to }).movingMs;
  }
  return spans;
}

function measureRange(activity: Activity, { from, to }: TimeRange) {
  const start = getProgressAt(activity, from);
  const end = getProgressAt(activity, to);
  return { distanceNm: end.distanceNm - start.distanceNm, movingMs: end.movingMs - start.movingMs };
}

/** Typed time is spread over the trip's moving time, or over its duration if it never moved. */
function getTypedEngineMs({ trip, activity }: DecodedTrip, range: TimeRange): number | null {
  if (trip.engineMs === null) return null;
  return trip.movingMs > 0
    ? (trip.engineMs * measureRange(activity, range).movingMs) / trip.movingMs
    : (trip.engineMs * (range.to - range.from)) / (trip.endedAt - trip.startedAt);
}
