import type { Trip } from '@boat-logging/core/trips/trip';
import type { ReactNode } from 'react';
import type { Synced } from '../../store/records';
import { RecordLoader } from '../../ui/record-loader';
import { observeTrip } from './queries';

export function TripLoader({ render }: { render: (trip: Synced<Trip>) => ReactNode }) {
  return (
    <RecordLoader title="Trip" parentPath="/logbook" observeRecord={observeTrip} render={render} />
  );
}
