import { formatDuration, formatTime } from '@boat-logging/core/format/time';
import { formatDistance } from '@boat-logging/core/format/units';
import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripDate, getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { useUser } from '../../hooks/use-account';
import { IconLabel } from '../../ui/icon-label';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { TrackThumbnail } from '../maps/track-thumbnail';

function describeTimes(trip: Trip): string {
  if (trip.hasTimes === false) return 'No times';
  return [
    formatTripDate(trip),
    formatTime(trip.startedAt, trip.timezone),
    formatDuration(trip.endedAt - trip.startedAt),
  ].join(' · ');
}

export function PreviewRow({ trip, isNew }: { trip: Trip; isNew: boolean }) {
  const distance = formatDistance(trip.distanceNm, useUser().units);
  return (
    <ListRow
      title={getTripTitle(trip)}
      subtitle={describeTimes(trip)}
      leading={<TrackThumbnail outline={trip.outline} />}
      trailing={
        <Column style={{ alignItems: 'flex-end' }}>
          <Text variant="figureSmall" color={isNew ? 'text' : 'textMuted'}>
            {distance.value}
          </Text>
          <Text variant="caption" color="textMuted">
            {distance.unit}
          </Text>
        </Column>
      }
    >
      {!isNew && <IconLabel icon="check" text="You already have this trip" color="accent" />}
    </ListRow>
  );
}
