import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripDate } from '@boat-logging/core/trips/trip-labels';
import { IconLabel } from '../../ui/icon-label';
import { TripSummaryRow } from '../trips/trip-summary-row';

export function PreviewRow({ trip, isNew }: { trip: Trip; isNew: boolean }) {
  const date = trip.hasTimes === false ? undefined : formatTripDate(trip);
  return (
    <TripSummaryRow trip={trip} context={date}>
      {!isNew && <IconLabel icon="check" text="You already have this trip" color="accent" />}
    </TripSummaryRow>
  );
}
