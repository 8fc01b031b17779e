import { getGpxFileName } from '@boat-logging/core/gpx/format-gpx';
import type { Trip } from '@boat-logging/core/trips/trip';

export interface ArchiveFile {
  /** The path in the archive. */
  name: string;
  input: string | Uint8Array<ArrayBuffer>;
}

/** The id's prefix separates two trips with the same date and title. */
export function getTrackPath(trip: Trip): string {
  return `tracks/${getGpxFileName(trip).replace(/\.gpx$/, `-${trip.id.slice(0, 8)}.gpx`)}`;
}

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

export function formatUtcTime(t: number): string {
  return new Date(t).toISOString();
}
