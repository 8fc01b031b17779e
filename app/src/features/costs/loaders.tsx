import type { ReactNode } from 'react';
import { RecordLoader } from '../../ui/record-loader';
import {
  observeSyndicate,
  observeSyndicateCost,
  type Syndicate,
  type SyndicateCost,
} from './queries';

export function SyndicateLoader({ render }: { render: (syndicate: Syndicate) => ReactNode }) {
  return (
    <RecordLoader
      title="Boat"
      parentPath="/boats"
      observeRecord={observeSyndicate}
      render={render}
    />
  );
}

export function CostLoader({ render }: { render: (record: SyndicateCost) => ReactNode }) {
  return (
    <RecordLoader
      title="Cost"
      parentPath="/boats"
      observeRecord={observeSyndicateCost}
      render={render}
    />
  );
}
