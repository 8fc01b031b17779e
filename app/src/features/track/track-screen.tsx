import { useQuery } from '../../hooks/use-observable';
import type { Account } from '../../runtime/account';
import { observeInForeground } from '../../runtime/observe-in-foreground';
import { LoadingState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/screen';
import { NoBoatsState } from '../boats/no-boats-state';
import { observeSelectedBoat } from '../boats/queries';
import { PublishingStatus } from '../sharing/publishing-status';
import { IdleView } from './idle-view';
import { RecordingView } from './recording-view';
import { TrackNotices } from './track-notices';

function observeVisibleTrip({ services, recorder }: Account) {
  return observeInForeground(services, recorder.activeTrip$);
}

export function TrackScreen() {
  const trip = useQuery(observeVisibleTrip);
  const boat = useQuery(observeSelectedBoat);

  if (trip === undefined || boat === undefined) return <LoadingState />;
  if (trip) return <RecordingView trip={trip} />;
  if (boat) return <IdleView boat={boat} />;
  return (
    <ScrollScreen title="Track">
      <PublishingStatus />
      <TrackNotices trip={null} />
      <NoBoatsState />
    </ScrollScreen>
  );
}
