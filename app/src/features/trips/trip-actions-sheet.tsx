import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import type { Synced } from '../../store/records';
import type { IconName } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useColors } from '../../ui/theme';
import { exportTripGpx } from '../gpx/export-trip';
import { PrintErrorBanner } from '../ships-log/print-log-button';
import { usePrintLog } from '../ships-log/use-print-log';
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

interface ActionRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  isBusy?: boolean;
  onPress: () => void;
}

function ActionRow({ icon, isBusy, onPress, ...texts }: ActionRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...texts}
      icon={icon}
      trailing={isBusy ? <ActivityIndicator aria-label="Working" color={colors.accent} /> : null}
      onPress={isBusy ? undefined : onPress}
    />
  );
}

interface TripActionsSheetProps {
  trip: Synced<Trip>;
  onClose: () => void;
}

function EditRows({ trip, onClose }: TripActionsSheetProps) {
  const undo = useUndo(trip.id);
  return (
    <>
      {undo && (
        <ActionRow
          title={undo.label}
          icon="undo"
          onPress={() => {
            onClose();
            undo.onPress();
          }}
        />
      )}
      {EDITS.map(({ route, ...row }) => (
        <ActionRow
          key={route}
          {...row}
          onPress={() => {
            onClose();
            router.push(`/trips/${trip.id}/${route}`);
          }}
        />
      ))}
    </>
  );
}

function ExportRows({ trip }: { trip: Trip }) {
  const account = useAccount();
  const [exportGpx, isExporting] = useAction(() => exportTripGpx(account, trip));
  const { label, errorMessage, isPrinting, printLog } = usePrintLog(getTripTitle(trip), [trip]);
  return (
    <>
      <ActionRow
        title="Export GPX"
        icon="export-variant"
        isBusy={isExporting}
        onPress={exportGpx}
      />
      <PrintErrorBanner message={errorMessage} />
      <ActionRow title={label} icon="printer-outline" isBusy={isPrinting} onPress={printLog} />
    </>
  );
}

export function TripActionsSheet({ trip, onClose }: TripActionsSheetProps) {
  const isAuthor = trip.userId === useAccount().userId;
  return (
    <Sheet title="Trip actions" onClose={onClose}>
      {isAuthor && trip.syncState !== 'rejected' && <EditRows trip={trip} onClose={onClose} />}
      <ExportRows trip={trip} />
    </Sheet>
  );
}
