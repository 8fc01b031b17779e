import { formatDuration, formatTime } from '@boat-logging/core/format/time';
import { formatDistance, joinMeasurement } from '@boat-logging/core/format/units';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useUser } from '../../hooks/use-account';
import type { Synced } from '../../store/records';
import { IconLabel } from '../../ui/icon-label';
import { ListRow, RadioIcon } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { TrackThumbnail } from '../maps/track-thumbnail';
import type { BoatMember } from '../members/queries';
import { getSkipperName } from '../members/skipper-names';
import { SYNC_STATE_LABELS, SyncStateLabel } from '../sync-status/sync-state-label';

interface TripRowProps {
  trip: Synced<Trip>;
  /** What the surrounding list does not already say, such as the boat or the date. */
  context?: string;
  /** The members of the trip's boat. */
  members?: BoatMember[];
  /** Makes the row a radio button instead of a link to Trip Detail. */
  selection?: { isChecked: boolean; onPress: () => void };
}

export function TripRow({ trip, context, members, selection }: TripRowProps) {
  const distance = formatDistance(trip.distanceNm, useUser().units);
  const details =
    trip.hasTimes === false
      ? [context, 'No times']
      : [
          context,
          formatTime(trip.startedAt, trip.timezone),
          formatDuration(trip.endedAt - trip.startedAt),
        ];
  const skipperName = getSkipperName(trip, members);
  const accessibilityDetails = [
    skipperName && `Skipper: ${skipperName}`,
    joinMeasurement(distance),
    SYNC_STATE_LABELS[trip.syncState].text,
  ];
  return (
    <ListRow
      title={getTripTitle(trip)}
      subtitle={details.filter(Boolean).join(' · ')}
      accessibilityDetail={accessibilityDetails.filter(Boolean).join(', ')}
      leading={
        <>
          {selection && <RadioIcon isChecked={selection.isChecked} />}
          <TrackThumbnail outline={trip.outline} />
        </>
      }
      trailing={
        <View style={{ alignItems: 'flex-end' }}>
          <Text variant="figureSmall">{distance.value}</Text>
          <Text variant="caption" color="textMuted">
            {distance.unit}
          </Text>
        </View>
      }
      onPress={() => router.push(`/trips/${trip.id}`)}
      {...selection}
    >
      {skipperName !== undefined && <IconLabel icon="ship-wheel" text={skipperName} />}
      {trip.syncState !== 'synced' && <SyncStateLabel syncState={trip.syncState} />}
    </ListRow>
  );
}
