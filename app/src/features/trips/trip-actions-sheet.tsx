import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import type { Synced } from '../../store/records';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { ExportGpxButton } from '../gpx/export-gpx-button';
import { PrintLogButton } from '../ships-log/print-log-button';
import { useUndo } from '../trip-edits/use-undo';

const EDITS = [
  {
    route: 'trim',
    icon: 'arrow-collapse-horizontal',
    title: 'Trim',
    subtitle: 'Cut off the start or the end',
  },
  { route: 'split', icon: 'content-cut', title: 'Split', subtitle: 'Make two trips of it' },
  {
    route: 'merge',
    icon: 'call-merge',
    title: 'Merge',
    subtitle: 'Join it to the previous or next trip',
  },
  { route: 'move', icon: 'swap-horizontal', title: 'Move', subtitle: 'Log it to another boat' },
] as const;

interface TripActionsSheetProps {
  trip: Synced<Trip>;
  onClose: () => void;
}

function EditRows({ trip, onClose }: TripActionsSheetProps) {
  const undo = useUndo(trip.id);
  return (
    <>
      {EDITS.map(({ route, icon, ...texts }) => (
        <ListRow
          key={route}
          {...texts}
          leading={<Icon name={icon} color="accent" />}
          onPress={() => {
            onClose();
            router.push(`/trips/${trip.id}/${route}`);
          }}
        />
      ))}
      {undo && (
        <ListRow
          title={undo.label}
          leading={<Icon name="undo" color="accent" />}
          trailing={null}
          onPress={() => {
            onClose();
            undo.onPress();
          }}
        />
      )}
    </>
  );
}

export function TripActionsSheet({ trip, onClose }: TripActionsSheetProps) {
  const isAuthor = trip.userId === useAccount().userId;
  return (
    <Sheet title="Trip actions" onClose={onClose}>
      {isAuthor && trip.syncState !== 'rejected' && <EditRows trip={trip} onClose={onClose} />}
      <Column gap="md" padding="lg">
        <ExportGpxButton trip={trip} />
        <PrintLogButton title={getTripTitle(trip)} trips={[trip]} />
      </Column>
    </Sheet>
  );
}
