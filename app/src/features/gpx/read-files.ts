import { GpxError } from '@boat-logging/core/gpx/gpx-error';
import { importGpx } from '@boat-logging/core/gpx/import-gpx';
import type { ImportedTrip } from '@boat-logging/core/gpx/imported-trip';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import { delay } from 'es-toolkit/promise';
import type { Account } from '../../runtime/account';
import { logFailure } from '../../runtime/log-failure';
import type { PickedDocument } from '../../services/files';

/** A timer fires on the next frame, so shorter slices would spend most of the time waiting. */
const TIME_SLICE_MS = 32;

export interface FileResult {
  fileName: string;
  trips: ImportedTrip[];
  /** Tells the user why the file gave no trip, or what was left out of it. */
  message: string | null;
}

export interface ImportProgress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

interface ReadOptions {
  boatId: string;
  signal: AbortSignal;
  onProgress: (progress: ImportProgress) => void;
}

/** Saves nothing. One file's failure does not affect the others. Returns null if aborted. */
export async function readGpxFiles(
  { userId, services }: Account,
  documents: readonly PickedDocument[],
  { boatId, signal, onProgress }: ReadOptions,
): Promise<FileResult[] | null> {
  let sliceEndsAt = 0;
  async function yieldIfDue(progress: ImportProgress) {
    if (performance.now() < sliceEndsAt) return;
    onProgress(progress);
    await delay(0, { signal });
    sliceEndsAt = performance.now() + TIME_SLICE_MS;
  }

  const gazetteer = await loadGazetteer();
  const results: FileResult[] = [];
  for (const [index, document] of documents.entries()) {
    const fileName = document.name;
    try {
      const { trips, warning } = await importGpx(document, {
        userId,
        boatId,
        generateUuid: services.generateUuid,
        getPlaceName: gazetteer.getPlaceName,
        onProgress: (fraction) =>
          yieldIfDue({
            label: `Reading ${fileName}`,
            fraction: (index + fraction) / documents.length,
          }),
      });
      results.push({ fileName, trips, message: warning });
    } catch (error) {
      if (signal.aborted) return null;
      results.push({ fileName, trips: [], message: describeFailure(error) });
    }
  }
  return results;
}

function describeFailure(error: unknown): string {
  if (error instanceof GpxError) return error.message;
  logFailure('importGpx')(error);
  return "This file couldn't be opened. Save it on this phone and choose it again.";
}
