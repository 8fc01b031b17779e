import type { Trip } from '@boat-logging/core/trips/trip';
import {
  formatTripDates,
  getForeignZoneLabel,
  getTripTitle,
} from '@boat-logging/core/trips/trip-labels';
import { StyleSheet } from 'react-native';
import { useQuery } from '../../hooks/use-observable';
import { useServices } from '../../hooks/use-runtime';
import type { Synced } from '../../store/records';
import { IconLabel } from '../../ui/icon-label';
import { Column, Row } from '../../ui/layout';
import { SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { observeBoat } from '../boats/queries';
import { observeMembers } from '../members/queries';
import { getSkipperName } from '../members/skipper-names';
import { SyncStateLabel } from '../sync-status/sync-state-label';

function TripLabels({ trip }: { trip: Synced<Trip> }) {
  const { clock } = useServices();
  const skipperName = getSkipperName(trip, useQuery(observeMembers, trip.boatId));
  const hasTimes = trip.hasTimes !== false;
  const zoneLabel = hasTimes ? getForeignZoneLabel(trip, clock.getTimeZone()) : null;
  return (
    <Row isWrapping style={styles.labels}>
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
          text={hasTimes ? 'Imported' : 'Imported without times'}
        />
      )}
      {zoneLabel !== null && <IconLabel icon="clock-outline" text={`Times in ${zoneLabel}`} />}
    </Row>
  );
}

export function TripSummary({ trip }: { trip: Synced<Trip> }) {
  const boat = useQuery(observeBoat, trip.boatId);
  const dates = formatTripDates(trip);
  return (
    <SectionBody>
      <Column>
        <Text role="heading" variant="title">
          {getTripTitle(trip)}
        </Text>
        <Text color="textMuted">{boat ? `${dates} · ${boat.name}` : dates}</Text>
        <TripLabels trip={trip} />
      </Column>
      {trip.syncState === 'failed' && (
        <Text variant="caption" color="alert">
          {trip.syncError}
        </Text>
      )}
    </SectionBody>
  );
}

const styles = StyleSheet.create({
  labels: { marginTop: space.xs, columnGap: space.md, rowGap: space.xs },
});
