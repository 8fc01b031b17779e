import type { Trip } from '@boat-logging/core/trips/trip';
import { useMemo, type ComponentType } from 'react';
import { LoadingState } from '../../ui/empty-state';
import { useTripPoints } from '../trips/use-trip-points';
import { EditorScreen, NoEditState } from './editor-screen';
import { createTrackPreview, type TrackPreview } from './track-preview';

/** A cut needs a point between the departure and the arrival. */
const MIN_POINT_COUNT = 3;

export interface TrackEditorProps {
  trip: Trip;
  track: TrackPreview;
}

type TrackEditor = ComponentType<TrackEditorProps>;

function TrackLoader({ trip, Editor }: { trip: Trip; Editor: TrackEditor }) {
  const points = useTripPoints(trip.id);
  const track = useMemo(() => createTrackPreview(trip.ranges, points ?? []), [trip.ranges, points]);
  if (!points) {
    return (
      <LoadingState message="Loading the track. A trip from another phone needs a signal the first time." />
    );
  }
  if (points.length < MIN_POINT_COUNT) {
    return (
      <NoEditState
        tripId={trip.id}
        icon="content-cut"
        title="This track is too short to cut"
        message="You can merge it with another trip, or delete it."
      />
    );
  }
  // The key resets the editor's point indexes when another phone changes the track.
  return <Editor key={points.length} trip={trip} track={track} />;
}

/** The screen around Trim and Split, which renders `Editor` once the track is available. */
export function TrackEditorScreen({ title, Editor }: { title: string; Editor: TrackEditor }) {
  return (
    <EditorScreen title={title} render={(trip) => <TrackLoader trip={trip} Editor={Editor} />} />
  );
}
