import type { Trip } from '@boat-logging/core/trips/trip';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { usePrintLog } from './use-print-log';

export function PrintErrorBanner({ message }: { message: string | null }) {
  return (
    message !== null && (
      <Banner isAlert icon="printer-alert" title="Not printed" message={message} />
    )
  );
}

export function PrintLogButton({ title, trips }: { title: string; trips: readonly Trip[] }) {
  const { label, errorMessage, isPrinting, printLog } = usePrintLog(title, trips);
  return (
    <Column gap="sm">
      <PrintErrorBanner message={errorMessage} />
      <Button
        label={label}
        icon="printer-outline"
        variant="secondary"
        isBusy={isPrinting}
        onPress={printLog}
      />
    </Column>
  );
}
