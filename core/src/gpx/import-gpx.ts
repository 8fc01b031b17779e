import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { formatCount } from '../format/count';
import type { BatchListener } from './batches';
import { selectNewTrips } from './duplicates';
import { GPX_CREATOR } from './format-gpx';
import { GpxError } from './gpx-error';
import { groupTracks, type TimedTrack } from './group-tracks';
import {
  buildImportedTrip,
  type ImportedTrip,
  type TripContext,
  type FoundTrack,
} from './imported-trip';
import { parseGpx, type GpxDocument } from './parse-gpx';
import { splitIntoTrips } from './split-trips';
import { filterFixes, samplePoints, sequenceUntimedPoints } from './track-points';

export const GPX_SIZE_LIMIT_MB = 50;
const MAX_QUOTED_LENGTH = 40;
/** Filtering, sampling and encoding each visit a point at most once. */
const PASS_COUNT = 3;

export interface GpxFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

interface ImportOptions extends TripContext {
  /** Awaited between batches of work, with a fraction from 0 to 1. A rejection aborts the import. */
  onProgress?: (fraction: number) => Promise<void>;
}

interface ImportResult {
  trips: ImportedTrip[];
  /** Tells the user about points that lack a valid position or time. */
  warning: string | null;
}

/** Finds the trips in `file`. Throws `GpxError` if there is none. */
export async function importGpx(file: GpxFile, options: ImportOptions): Promise<ImportResult> {
  if (file.sizeBytes >= GPX_SIZE_LIMIT_MB * 1e6) {
    throw new GpxError(
      `This file is too large: it must be under ${GPX_SIZE_LIMIT_MB} MB. Export fewer tracks at a time.`,
    );
  }
  const bytes = await file.readBytes();
  if (bytes.length === 0) throw new GpxError('This file is empty. Export or download it again.');

  // Parsing is the first half of the progress, and the passes over the points are the second.
  let progress = 0;
  const createListener = (totalCount: number) => async (itemCount: number) => {
    progress += itemCount / totalCount / 2;
    await options.onProgress?.(Math.min(progress, 1));
  };

  const document = await parseGpx(bytes, createListener(bytes.length));
  const pointCount = sumBy(document.tracks, (track) => track.points.length);
  if (pointCount === 0) throw new GpxError(describeMissingTrack(document));
  const { sequences, untimedTracks, skippedPointCount } = groupTracks(document.tracks);
  if (skippedPointCount > pointCount / 2) throw new GpxError(describeInvalidPoints(document));

  const onBatch = createListener(pointCount * PASS_COUNT);
  const tracks: FoundTrack[] = [];
  for (const sequence of sequences) {
    tracks.push(...(await findTimedTrips(sequence, document.creator, onBatch)));
  }
  for (const { name, points } of untimedTracks) {
    tracks.push({ name, hasTimes: false, points: await sequenceUntimedPoints(points, onBatch) });
  }

  const trips: ImportedTrip[] = [];
  for (const track of tracks) {
    const imported = await buildImportedTrip(track, options, onBatch);
    if (imported) trips.push(imported);
  }
  if (trips.length === 0) throw new GpxError('This file holds no trip: its track never moves.');
  return { trips: selectNewTrips(trips, []), warning: describeSkippedPoints(skippedPointCount) };
}

async function findTimedTrips(
  sequence: TimedTrack[],
  creator: string,
  onBatch: BatchListener,
): Promise<FoundTrack[]> {
  // A track can begin with the last point of the one before it.
  const fixes = uniqBy(
    sequence.flatMap((track) => track.fixes),
    (fix) => fix.t,
  );
  const filteredPoints = await filterFixes(fixes, onBatch);
  // This app exports one trip per file, and a merged trip can have a gap of any length.
  const pointsByTrip = creator === GPX_CREATOR ? [filteredPoints] : splitIntoTrips(filteredPoints);
  const tracks: FoundTrack[] = [];
  for (const points of pointsByTrip) {
    const startedAt = points[0]?.t ?? 0;
    const name = sequence.find((track) => track.endedAt > startedAt)?.name ?? '';
    tracks.push({ name, hasTimes: true, points: await samplePoints(points, onBatch) });
  }
  return tracks;
}

function describeMissingTrack({ hasRoutes, hasWaypoints }: GpxDocument): string {
  if (hasRoutes) return 'This file holds a planned route, not a recorded track.';
  if (hasWaypoints) return 'This file holds only waypoints, not a recorded track.';
  return 'This file holds no recorded track.';
}

function describeInvalidPoints({ firstInvalidValue }: GpxDocument): string {
  if (!firstInvalidValue) return 'Most points in this file have an impossible position or time.';
  const { field, text } = firstInvalidValue;
  const example = field === 'time' ? '2026-06-01T09:30:00Z' : '-3.2098';
  return `The ${field} "${text.slice(0, MAX_QUOTED_LENGTH)}" in this file can't be read. GPX writes it like ${example}.`;
}

function describeSkippedPoints(pointCount: number): string | null {
  if (pointCount === 0) return null;
  return `Left out ${formatCount(pointCount, 'point')} without a valid position or time.`;
}
