import {
  EMPTY_LIVE_TRACK,
  extendLiveTrack,
  type LiveTrack,
} from '@boat-logging/core/track/live-track';
import type { RecorderState } from '@boat-logging/core/track/recorder';
import type { TrackSegment } from '@boat-logging/core/track/types';
import { map, mergeScan, shareReplay, type Observable } from 'rxjs';
import type { Store } from '../../store/store';
import { getChunkPoints, type Recording } from './active-recording';

export interface ActiveTrip extends Pick<Recording, 'isUnansweredLeg' | 'mergeTargetId'> {
  tripId: string;
  boatId: string;
  startedAt: number;
  state: RecorderState;
  /** At most `LIVE_TRACK_MAX_POINTS` coordinates. */
  segments: TrackSegment[];
  /** True while the latest points are only in memory. Each later event retries the write. */
  hasSaveError: boolean;
}

export interface Progress {
  recording: Recording;
  hasSaveError: boolean;
}

type ProgressWithTrack = Progress & { track: LiveTrack };

/** Builds the line only while subscribed, so a background launch never reads the whole track. */
export function observeActiveTrip(
  store: Store,
  progress$: Observable<Progress | null>,
): Observable<ActiveTrip | null> {
  const concurrency = 1;
  return progress$.pipe(
    mergeScan(
      async (previous: ProgressWithTrack | null, progress) =>
        progress && { ...progress, track: await extendTrack(store, previous, progress.recording) },
      null,
      concurrency,
    ),
    map((progress) => progress && toActiveTrip(progress)),
    shareReplay({ bufferSize: 1, refCount: true }),
  );
}

async function extendTrack(
  store: Store,
  previous: ProgressWithTrack | null,
  { recordingId, sealedChunkCount, unsealedPoints }: Recording,
): Promise<LiveTrack> {
  const isSameRecording = previous?.recording.recordingId === recordingId;
  const track = isSameRecording ? previous.track : EMPTY_LIVE_TRACK;
  const startIndex = isSameRecording ? previous.recording.sealedChunkCount : 0;
  const sealedPoints = await getChunkPoints(store, recordingId, startIndex, sealedChunkCount);
  const lastTime = track.lastPoint?.t ?? -Infinity;
  const newPoints = sealedPoints.concat(unsealedPoints).filter((point) => point.t > lastTime);
  return extendLiveTrack(track, newPoints);
}

function toActiveTrip({ recording, track, hasSaveError }: ProgressWithTrack): ActiveTrip {
  const { tripId, boatId, state, isUnansweredLeg, mergeTargetId } = recording;
  const { segments } = track;
  return {
    tripId,
    boatId,
    startedAt: state.startedAt,
    state,
    segments,
    hasSaveError,
    isUnansweredLeg,
    mergeTargetId,
  };
}
