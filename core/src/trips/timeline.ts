import type { LogEntry } from '../log-entries/log-entry';
import { getLocalDate } from '../time/time-zone';
import type { Trip } from './trip';

interface MissingWeatherRun {
  type: 'missingWeather';
  endsAt: number;
  barometerReadingsHpa: number[];
}

export type TimelineItem = { key: string; t: number } & (
  | { type: 'departure' | 'arrival' }
  | { type: 'newDay'; date: string }
  | { type: 'entry'; entry: LogEntry }
  | MissingWeatherRun
);

/** Only an observation that has weather ends a run: a note or a photo does not. */
function collapseMissingWeather(entries: readonly LogEntry[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let run: (TimelineItem & MissingWeatherRun) | null = null;
  for (const entry of entries) {
    const { id: key, t, content } = entry;
    if (content.kind !== 'weather' || content.weather) {
      items.push({ type: 'entry', key, t, entry });
      if (content.kind === 'weather') run = null;
      continue;
    }
    if (!run) {
      run = { type: 'missingWeather', key, t, endsAt: t, barometerReadingsHpa: [] };
      items.push(run);
    }
    run.endsAt = t;
    if (content.barometerHpa !== null) run.barometerReadingsHpa.push(content.barometerHpa);
  }
  return items;
}

function insertDayBreaks(items: TimelineItem[], timeZone: string): TimelineItem[] {
  let previousDate: string | undefined;
  return items.flatMap((item): TimelineItem[] => {
    const date = getLocalDate(item.t, timeZone);
    const isNewDay = previousDate !== undefined && date !== previousDate;
    previousDate = date;
    return isNewDay ? [{ type: 'newDay', key: date, t: item.t, date }, item] : [item];
  });
}

/** `entries` must be in time order. Those made while waiting for Auto-Stop follow the arrival. */
export function buildTimeline(
  trip: Pick<Trip, 'startedAt' | 'endedAt' | 'timezone'>,
  entries: readonly LogEntry[],
): TimelineItem[] {
  const items: TimelineItem[] = [
    { type: 'departure', key: 'departure', t: trip.startedAt },
    ...collapseMissingWeather(entries),
    { type: 'arrival', key: 'arrival', t: trip.endedAt },
  ];
  return insertDayBreaks(
    items.sort((first, second) => first.t - second.t),
    trip.timezone,
  );
}
