import { formatCount } from '@boat-logging/core/format/count';
import type { ImportedTrip } from '@boat-logging/core/gpx/imported-trip';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { navigateBack } from '../../ui/navigate-back';
import { getNewTrips } from './queries';
import { readGpxFiles, type FileResult, type ImportProgress } from './read-files';
import { saveImportedTrips } from './save-trips';

export interface Preview {
  files: FileResult[];
  /** The trips of `files` that are not in the logbook yet. */
  newTrips: ImportedTrip[];
}

/** The state of the import screen. Leaving the screen aborts the reading, but not the saving. */
export function useGpxImport(boatId: string) {
  const account = useAccount();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);
  const [datesByTripId, setDatesByTripId] = useState<Record<string, string>>({});
  const unmountController = useRef(new AbortController());

  useEffect(() => {
    const controller = new AbortController();
    unmountController.current = controller;
    return () => controller.abort();
  }, []);

  const [chooseFiles, isChoosing] = useAction(async () => {
    setProgress(null);
    const documents = await account.services.pickDocuments();
    if (documents.length === 0) return;
    const { signal } = unmountController.current;
    const files = await readGpxFiles(account, documents, {
      boatId,
      signal,
      onProgress: setProgress,
    });
    if (!files) return;
    const imports = files.flatMap((file) => file.trips);
    setPreview({ files, newTrips: await getNewTrips(account, imports) });
  });

  const [saveTrips, isSaving] = useAction(async (imports: ImportedTrip[]) => {
    setProgress(null);
    const options = { boatId, datesByTripId, onProgress: setProgress };
    const tripCount = await saveImportedTrips(account, imports, options);
    const message = `${formatCount(tripCount, 'trip')} imported`;
    account.services.showToast({ kind: 'success', message });
    if (!unmountController.current.signal.aborted) navigateBack('/logbook');
  });

  return {
    progress: isChoosing || isSaving ? progress : null,
    preview,
    datesByTripId,
    isChoosing,
    isSaving,
    chooseFiles,
    saveTrips,
    setDate: (tripId: string, date: string) =>
      setDatesByTripId((dates) => ({ ...dates, [tripId]: date })),
  };
}
