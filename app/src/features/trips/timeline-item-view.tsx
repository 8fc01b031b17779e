import { formatDate, formatTime, formatTimeRange } from '@boat-logging/core/format/time';
import { formatDistance, joinMeasurement } from '@boat-logging/core/format/units';
import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import type { TimelineItem } from '@boat-logging/core/trips/timeline';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripEndpoints } from '@boat-logging/core/trips/trip-labels';
import { useUser } from '../../hooks/use-account';
import { SectionHeader } from '../../ui/section';
import { Text } from '../../ui/text';
import { DeleteEntryButton } from '../log-entries/delete-entry-button';
import { PhotoPreview } from '../photos/photo-preview';
import { WeatherText } from '../weather/weather-text';
import { TimelineRow } from './timeline-row';

function DayHeader({ date, distanceNm }: { date: string; distanceNm: number }) {
  const distance = joinMeasurement(formatDistance(distanceNm, useUser().units));
  return <SectionHeader title={formatDate(date)} detail={`Day's run ${distance}`} />;
}

interface EntryRowProps {
  entry: LogEntry;
  time: string | null;
  onOpenPhoto: (photoId: string) => void;
}

function EntryRow({ entry, time, onOpenPhoto }: EntryRowProps) {
  const { content } = entry;
  const deleteButton = <DeleteEntryButton entry={entry} />;
  switch (content.kind) {
    case 'weather':
      return (
        <TimelineRow kind="Weather" time={time} icon="weather-windy">
          <WeatherText weather={content.weather} barometerReadingsHpa={[content.barometerHpa]} />
        </TimelineRow>
      );
    case 'note':
      return (
        <TimelineRow kind="Note" time={time} icon="pencil-outline" trailing={deleteButton}>
          <Text selectable>{content.text}</Text>
        </TimelineRow>
      );
    case 'photo':
      return (
        <TimelineRow kind="Photo" time={time} icon="camera-outline" trailing={deleteButton}>
          <PhotoPreview photo={content.photo} onPress={() => onOpenPhoto(content.photo.id)} />
        </TimelineRow>
      );
  }
}

interface TimelineItemViewProps extends Pick<EntryRowProps, 'onOpenPhoto'> {
  item: TimelineItem;
  trip: Trip;
}

export function TimelineItemView({ item, trip, onOpenPhoto }: TimelineItemViewProps) {
  const hasTimes = trip.hasTimes !== false;
  const time = hasTimes ? formatTime(item.t, trip.timezone) : null;
  const getEndpointTimes = () =>
    hasTimes
      ? formatTimeRange(trip.startedAt, trip.endedAt, trip.timezone)
      : { from: null, to: null };
  switch (item.type) {
    case 'departure':
      return (
        <TimelineRow
          kind="Departure"
          time={getEndpointTimes().from}
          icon="navigation-variant"
          isEndpoint
        >
          <Text variant="strong">{`Departed ${getTripEndpoints(trip).start}`}</Text>
        </TimelineRow>
      );
    case 'arrival':
      return (
        <TimelineRow kind="Arrival" time={getEndpointTimes().to} icon="anchor" isEndpoint>
          <Text variant="strong">{`Arrived ${getTripEndpoints(trip).end}`}</Text>
        </TimelineRow>
      );
    case 'day':
      return <DayHeader date={item.date} distanceNm={item.distanceNm} />;
    case 'missingWeather': {
      const endTime = formatTime(item.endsAt, trip.timezone);
      const missingText =
        item.endsAt === item.t ? 'No weather' : `No weather, ${time} to ${endTime}`;
      return (
        <TimelineRow kind="Missing weather" time={time} icon="cloud-off-outline">
          <WeatherText
            weather={null}
            barometerReadingsHpa={item.barometerReadingsHpa}
            missingText={missingText}
          />
        </TimelineRow>
      );
    }
    case 'entry':
      return <EntryRow entry={item.entry} time={time} onOpenPhoto={onOpenPhoto} />;
  }
}
