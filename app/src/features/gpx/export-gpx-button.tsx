import type { Trip } from '@boat-logging/core/trips/trip';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { exportTripGpx } from './export-trip';

export function ExportGpxButton({ trip }: { trip: Trip }) {
  const account = useAccount();
  const [handleExport, isExporting] = useAction(() => exportTripGpx(account, trip));
  return (
    <Button
      label="Export GPX"
      icon="export-variant"
      variant="secondary"
      isBusy={isExporting}
      onPress={handleExport}
    />
  );
}
