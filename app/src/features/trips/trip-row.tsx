import type { Trip } from '@boat-logging/core/trips/trip';
import { router } from 'expo-router';
import type { Synced } from '../../store/records';
import { IconLabel } from '../../ui/icon-label';
import type { BoatMember } from '../members/queries';
import { getSkipperName } from '../members/skipper-names';
import { SyncStateLabel } from '../sync-status/sync-state-label';
import { TripSummaryRow, type TripSummaryRowProps } from './trip-summary-row';

interface TripRowProps extends Pick<TripSummaryRowProps, 'context'> {
  trip: Synced<Trip>;
  /** The members of the trip's boat. */
  members?: BoatMember[];
}

/** Opens Trip Detail. */
export function TripRow({ trip, context, members }: TripRowProps) {
  const skipperName = getSkipperName(trip, members);
  return (
    <TripSummaryRow trip={trip} context={context} onPress={() => router.push(`/trips/${trip.id}`)}>
      {skipperName !== undefined && <IconLabel icon="ship-wheel" text={skipperName} />}
      {trip.syncState !== 'synced' && <SyncStateLabel syncState={trip.syncState} />}
    </TripSummaryRow>
  );
}
