import type { Boat } from '@boat-logging/core/boats/boat';
import type { ReactNode } from 'react';
import type { Synced } from '../../store/records';
import { RecordLoader } from '../../ui/record-loader';
import { observeBoat } from './queries';

export function BoatLoader({ render }: { render: (boat: Synced<Boat>) => ReactNode }) {
  return (
    <RecordLoader title="Boat" parentPath="/boats" observeRecord={observeBoat} render={render} />
  );
}
