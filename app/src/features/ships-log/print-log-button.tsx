import type { Trip } from '@boat-logging/core/trips/trip';
import { useState } from 'react';
import { describeError } from '../../hooks/error-message';
import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { printShipsLog, type PrintProgress } from './actions';

function describeProgress({ tripNumber, tripCount, isDownloading }: PrintProgress): string {
  if (tripCount === 1) return isDownloading ? 'Downloading the track' : 'Preparing the log';
  return `${isDownloading ? 'Downloading' : 'Preparing'} trip ${tripNumber} of ${tripCount}`;
}

export function PrintLogButton({ title, trips }: { title: string; trips: readonly Trip[] }) {
  const account = useAccount();
  const { units } = useUser();
  const [progress, setProgress] = useState<PrintProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [printLog, isPrinting] = useAction(async () => {
    setErrorMessage(null);
    try {
      await printShipsLog(account, { title, trips, units, onProgress: setProgress });
    } catch (error) {
      // A toast would truncate the message about a missing track.
      setErrorMessage(describeError(error));
    }
    setProgress(null);
  });

  return (
    <Column gap="sm">
      {errorMessage !== null && (
        <Banner isAlert icon="printer-alert" title="Not printed" message={errorMessage} />
      )}
      <Button
        label={progress ? describeProgress(progress) : "Print ship's log"}
        icon="printer-outline"
        variant="secondary"
        isBusy={isPrinting}
        onPress={printLog}
      />
    </Column>
  );
}
