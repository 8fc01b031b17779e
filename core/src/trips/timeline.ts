import { difference } from 'es-toolkit/array';
import type { LogEntry } from '../log-entries/log-entry';
import { decodeActivity, getProgressAt } from '../track/activity';
import type { Trip } from './trip';
import { getTripDays } from './trip-days';

/** Twelve hours of observations. More would bury the notes and photos between them. */
const MAX_LISTED_OBSERVATION_COUNT = 24;
/** One observation in three hours. */
const OBSERVATION_STRIDE = 6;

interface MissingWeatherRun {
  type: 'missingWeather';
  endsAt: number;
  barometerReadingsHpa: number[];
}

export type TimelineItem = { key: string; t: number } & (
  | { type: 'departure' | 'arrival' }
  | { type: 'day'; date: string; distanceNm: number }
  | { type: 'entry'; entry: LogEntry }
  | MissingWeatherRun
);

/** Only an observation that has weather ends a run: a note or a photo does not. */
function collapseMissingWeather(items: TimelineItem[]): TimelineItem[] {
  const collapsed: TimelineItem[] = [];
  let run: (TimelineItem & MissingWeatherRun) | null = null;
  for (const item of items) {
    const { key, t } = item;
    const content = item.type === 'entry' ? item.entry.content : null;
    if (content?.kind !== 'weather' || content.weather) {
      collapsed.push(item);
      if (content?.kind === 'weather') run = null;
      continue;
    }
    if (!run) {
      run = { type: 'missingWeather', key, t, endsAt: t, barometerReadingsHpa: [] };
      collapsed.push(run);
    }
    run.endsAt = t;
    if (content.barometerHpa !== null) run.barometerReadingsHpa.push(content.barometerHpa);
  }
  return collapsed;
}

/**
 * `entries` must be in time order. Those made while waiting for Auto-Stop follow the arrival. In a
 * trip of several days, each day with a distance or an entry starts with a `day` item.
 */
export function buildTimeline(trip: Trip, entries: readonly LogEntry[]): TimelineItem[] {
  const items: TimelineItem[] = [
    { type: 'departure', key: 'departure', t: trip.startedAt },
    ...entries.map((entry): TimelineItem => ({ type: 'entry', key: entry.id, t: entry.t, entry })),
    { type: 'arrival', key: 'arrival', t: trip.endedAt },
  ];
  items.sort((first, second) => first.t - second.t);

  const days = getTripDays({
    startedAt: items[0]?.t ?? trip.startedAt,
    endedAt: items.at(-1)?.t ?? trip.endedAt,
    timezone: trip.timezone,
  });
  if (days.length === 1 || trip.hasTimes === false) return collapseMissingWeather(items);

  const activity = decodeActivity(trip);
  const getDistanceNm = (t: number) => getProgressAt(activity, t).distanceNm;
  return days.flatMap(({ date, from, to }): TimelineItem[] => {
    const dayItems = collapseMissingWeather(items.filter(({ t }) => from <= t && t < to));
    const distanceNm = getDistanceNm(to) - getDistanceNm(from);
    if (dayItems.length === 0 && distanceNm === 0) return [];
    return [{ type: 'day', key: date, t: from, date, distanceNm }, ...dayItems];
  });
}

/** Keeps only the last and every `OBSERVATION_STRIDE`th observation of a long trip. */
export function decimateWeather(items: TimelineItem[]): TimelineItem[] {
  const observations = items.filter(
    (item) => item.type === 'entry' && item.entry.content.kind === 'weather',
  );
  if (observations.length <= MAX_LISTED_OBSERVATION_COUNT) return items;
  const omitted = observations.slice(0, -1).filter((_, index) => index % OBSERVATION_STRIDE !== 0);
  return difference(items, omitted);
}
