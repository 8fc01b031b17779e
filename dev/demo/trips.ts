import { randomUUID } from 'node:crypto';
import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import { WEATHER_INTERVAL_MS } from '@boat-logging/core/log-entries/weather-schedule';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import type { Mutation } from '@boat-logging/core/sync/mutations';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { parseLocalTime } from '@boat-logging/core/time/local-time';
import type { TrackPoint } from '@boat-logging/core/track/types';
import { buildTrip } from '@boat-logging/core/trips/build-trip';
import type { Trip } from '@boat-logging/core/trips/trip';
import { uniqBy } from 'es-toolkit';
import { pushMutations } from '../client/push';
import { createUploadMutations } from '../client/trips';
import type { ApiUser } from '../client/users';
import { replayFixes } from '../simulation/replay';
import { estimateWeather } from '../weather/estimate-weather';
import { generateCourseFixes } from './courses';
import { uploadSeascape } from './photos';
import { DEMO_TIME_ZONE, getPastDate, TRIP_PLANS, type TripPlan } from './season';
import type { Syndicate } from './syndicate';

type TimedContent = Pick<LogEntry, 't' | 'content'>;

function createObservations({ startedAt }: Trip, points: TrackPoint[]): TimedContent[] {
  const duePoints = uniqBy(points, ({ t }) => Math.floor((t - startedAt) / WEATHER_INTERVAL_MS));
  return [...duePoints, ...points.slice(-1)].map(({ lat, lon, t }) => ({
    t,
    content: { kind: 'weather', weather: estimateWeather(lat, lon, t), barometerHpa: null },
  }));
}

async function createNotesWithPhotos(skipper: ApiUser, trip: Trip, notes: string[], seed: number) {
  const intervalMs = Math.floor((trip.endedAt - trip.startedAt) / (notes.length + 1));
  const entries: TimedContent[] = [];
  for (const [index, text] of notes.entries()) {
    const t = trip.startedAt + (index + 1) * intervalMs;
    const photo = await uploadSeascape(skipper, seed + index);
    entries.push(
      { t, content: { kind: 'note', text } },
      { t: t + MINUTE_MS, content: { kind: 'photo', photo } },
    );
  }
  return entries;
}

async function seedTrip(syndicate: Syndicate, plan: TripPlan, seed: number, now: number) {
  const skipper = syndicate.members[plan.skipper];
  const { userId } = skipper;
  const boatId = syndicate.boatIds[plan.boat ?? 'yacht'];
  const recordingId = randomUUID();
  const startedAt = parseLocalTime(getPastDate(now, plan.daysAgo), plan.time, DEMO_TIME_ZONE);
  const fixes = generateCourseFixes(plan.course, seed, startedAt);
  const { points, finish } = replayFixes(fixes, { autoStopMinutes: null });
  const { getPlaceName } = await loadGazetteer();
  const ids = { id: randomUUID(), userId, boatId, recordingId };
  const trip = buildTrip({ ...ids, timezone: DEMO_TIME_ZONE, points, finish, getPlaceName });
  if (!trip) throw new Error(`The course "${plan.course}" produced no points`);

  const entries = [
    ...createObservations(trip, points),
    ...(await createNotesWithPhotos(skipper, trip, plan.notes ?? [], seed)),
  ];
  await pushMutations(skipper, [
    ...createUploadMutations({ ...trip, title: plan.title ?? '' }, recordingId, points),
    ...entries.map<Mutation>((entry) => ({
      name: 'logEntry.create',
      scopeId: boatId,
      entityId: randomUUID(),
      fields: { userId, recordingId, ...entry },
    })),
  ]);
  return trip;
}

export function seedTrips(syndicate: Syndicate, now: number): Promise<Trip[]> {
  return Promise.all(TRIP_PLANS.map((plan, index) => seedTrip(syndicate, plan, index, now)));
}
