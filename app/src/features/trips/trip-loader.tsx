import type { Trip } from '@boat-logging/core/trips/trip';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/use-account';
import type { Synced } from '../../store/records';
import { RecordLoader } from '../../ui/record-loader';
import { observeTrip } from './queries';

export function TripLoader({ render }: { render: (trip: Synced<Trip>) => ReactNode }) {
  return (
    <RecordLoader title="Trip" parentPath="/logbook" observeRecord={observeTrip} render={render} />
  );
}

/** For screens that only a trip's skipper may use. Other members go to Trip Detail. */
export function OwnTripLoader({ render }: { render: (trip: Synced<Trip>) => ReactNode }) {
  const { userId } = useAccount();
  return (
    <TripLoader
      render={(trip) =>
        trip.userId === userId ? render(trip) : <Redirect href={`/trips/${trip.id}`} />
      }
    />
  );
}
