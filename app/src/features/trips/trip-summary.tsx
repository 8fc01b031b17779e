import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripDate, getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { useQuery } from '../../hooks/use-observable';
import type { Synced } from '../../store/records';
import { IconLabel } from '../../ui/icon-label';
import { Column, Row } from '../../ui/layout';
import { SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { observeBoat } from '../boats/queries';
import { observeMembers } from '../members/queries';
import { getSkipperName } from '../members/skipper-names';
import { SyncStateLabel } from '../sync-status/sync-state-label';
import { TripFigures } from './trip-figures';

export function TripSummary({ trip }: { trip: Synced<Trip> }) {
  const boat = useQuery(observeBoat, trip.boatId);
  const skipperName = getSkipperName(trip, useQuery(observeMembers, trip.boatId));
  const date = formatTripDate(trip);
  return (
    <>
      <SectionBody>
        <Column>
          <Text role="heading" variant="title">
            {getTripTitle(trip)}
          </Text>
          <Text color="textMuted">{boat ? `${date} · ${boat.name}` : date}</Text>
        </Column>
        <Row gap="md" style={{ flexWrap: 'wrap' }}>
          {skipperName !== undefined && (
            <IconLabel icon="ship-wheel" text={`Skipper: ${skipperName}`} />
          )}
          <SyncStateLabel syncState={trip.syncState} />
          {trip.endReason === 'autostop' && <IconLabel icon="anchor" text="Ended by Auto-Stop" />}
          {trip.endReason === null && (
            <IconLabel icon="crosshairs-off" text="Ended when GPS was lost" />
          )}
          {trip.origin === 'imported' && (
            <IconLabel
              icon="file-import-outline"
              text={trip.hasTimes === false ? 'Imported without times' : 'Imported'}
            />
          )}
        </Row>
        {trip.syncState === 'failed' && (
          <Text variant="caption" color="alert">
            {trip.syncError}
          </Text>
        )}
        {trip.notes !== '' && <Text selectable>{trip.notes}</Text>}
      </SectionBody>
      <TripFigures trip={trip} boatType={boat?.type ?? 'other'} />
    </>
  );
}
