import type { Trip } from '@boat-logging/core/trips/trip';
import { useState } from 'react';
import { describeError } from '../../hooks/error-message';
import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { printShipsLog, type PrintProgress } from './actions';

function describeProgress({ tripNumber, tripCount, isDownloading }: PrintProgress): string {
  if (tripCount === 1) return isDownloading ? 'Downloading the track' : 'Preparing the log';
  return `${isDownloading ? 'Downloading' : 'Preparing'} trip ${tripNumber} of ${tripCount}`;
}

/** The state of a control that prints `trips`. Its `label` reports the progress. */
export function usePrintLog(title: string, trips: readonly Trip[]) {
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
  const label = progress ? describeProgress(progress) : "Print ship's log";
  return { label, errorMessage, isPrinting, printLog };
}
