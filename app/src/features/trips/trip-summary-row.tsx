import { formatDuration, formatTime } from '@boat-logging/core/format/time';
import { formatDistance } from '@boat-logging/core/format/units';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { useUser } from '../../hooks/use-account';
import { Column, Row } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { TrackThumbnail } from '../maps/track-thumbnail';

export interface TripSummaryRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'trailing'> {
  trip: Trip;
  /** What the surrounding list does not already say, such as the boat or the date. */
  context?: string;
}

function describeTimes({ hasTimes, startedAt, endedAt, timezone }: Trip): string {
  if (hasTimes === false) return 'No times';
  return `${formatTime(startedAt, timezone)} · ${formatDuration(endedAt - startedAt)}`;
}

/** A trip's outline, title and figures. The trip need not be saved. */
export function TripSummaryRow({ trip, context, leading, children, ...row }: TripSummaryRowProps) {
  const distance = formatDistance(trip.distanceNm, useUser().units);
  return (
    <ListRow
      {...row}
      title={getTripTitle(trip)}
      leading={
        <>
          {leading}
          <TrackThumbnail outline={trip.outline} />
        </>
      }
      trailing={
        <Column style={{ alignItems: 'flex-end' }}>
          <Text variant="figureSmall">{distance.value}</Text>
          <Text variant="caption" color="textMuted">
            {distance.unit}
          </Text>
        </Column>
      }
    >
      <Row isWrapping style={{ columnGap: space.sm }}>
        {context !== undefined && (
          <Text variant="caption" numberOfLines={1} style={{ flexShrink: 1 }}>
            {context}
          </Text>
        )}
        <Text variant="caption" color="textMuted" style={{ flexShrink: 1 }}>
          {describeTimes(trip)}
        </Text>
      </Row>
      {children}
    </ListRow>
  );
}
