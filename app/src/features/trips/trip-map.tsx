import { getPositionAt } from '@boat-logging/core/track/interpolation';
import { decodeOutline } from '@boat-logging/core/track/outline';
import { getTrackSegments } from '@boat-logging/core/track/segments';
import { createSpeedProfile } from '@boat-logging/core/track/speed-profile';
import type { TrackPoint } from '@boat-logging/core/track/types';
import type { Trip } from '@boat-logging/core/trips/trip';
import { useMemo, useState, type ReactNode } from 'react';
import { createCursorMarker, createTripEndMarkers } from '../maps/markers';
import { TrackMap } from '../maps/track-map';
import { createPhotoMarker } from '../photos/photo-marker';
import { SpeedChart } from './speed-chart';
import { PendingSpeedPanel } from './speed-panel';

const MAX_DRAWN_POINT_COUNT = 2000;
/** Smaller deviations are receiver error, so a track that must be simplified loses them first. */
const MIN_TOLERANCE_M = 5;

interface TripMapProps {
  /** Its outline is drawn until `points` are available. */
  trip: Trip;
  points: TrackPoint[] | undefined;
  photos: { id: string; t: number; caption: string }[];
  onOpenPhoto: (photoId: string) => void;
  /** Shown between the map and the chart. */
  children: ReactNode;
}

/** The map and its speed chart. The cursor's state is here so that a drag renders only these two. */
export function TripMap({ trip, points, photos, onOpenPhoto, children }: TripMapProps) {
  const [cursorTime, setCursorTime] = useState<number | null>(null);
  const { outline, startedAt, endedAt, maxSogKn } = trip;
  const hasSpeeds = trip.hasTimes !== false && maxSogKn > 0;
  const profile = useMemo(
    () =>
      points && hasSpeeds ? createSpeedProfile(points, { startedAt, endedAt, maxSogKn }) : null,
    [points, hasSpeeds, startedAt, endedAt, maxSogKn],
  );
  const segments = useMemo(
    () =>
      points?.length
        ? getTrackSegments(points, MAX_DRAWN_POINT_COUNT, {
            bandRuns: profile?.bandRuns,
            minToleranceM: MIN_TOLERANCE_M,
          })
        : decodeOutline(outline),
    [points, profile, outline],
  );
  const markers = useMemo(
    () => [
      ...createTripEndMarkers(segments),
      ...photos.flatMap(({ id, t, caption }) => {
        const position = getPositionAt(points ?? [], t);
        const onPress = () => onOpenPhoto(id);
        return position
          ? createPhotoMarker({ id, position, accessibilityLabel: caption, onPress })
          : [];
      }),
    ],
    [segments, points, photos, onOpenPhoto],
  );
  const cursorPosition = cursorTime === null ? null : getPositionAt(points ?? [], cursorTime);

  return (
    <>
      <TrackMap
        segments={segments}
        markers={markers}
        cursor={cursorPosition ? createCursorMarker(cursorPosition) : undefined}
        style={{ aspectRatio: 4 / 3 }}
      />
      {children}
      {hasSpeeds && !points && <PendingSpeedPanel trip={trip} />}
      {profile && (
        <SpeedChart
          trip={trip}
          profile={profile}
          cursorTime={cursorTime}
          onCursorTimeChange={setCursorTime}
        />
      )}
    </>
  );
}
