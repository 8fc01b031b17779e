import { getPositionAt } from '@boat-logging/core/track/interpolation';
import { decodeOutline } from '@boat-logging/core/track/outline';
import { getTrackSegments } from '@boat-logging/core/track/segments';
import type { TrackPoint } from '@boat-logging/core/track/types';
import { useMemo } from 'react';
import { createEndpointMarkers } from '../maps/markers';
import { TrackMap } from '../maps/track-map';
import { createPhotoMarker } from '../photos/photo-marker';

const MAX_DRAWN_POINT_COUNT = 2000;

interface TripMapProps {
  /** Drawn until `points` are available. */
  outline: string;
  points: TrackPoint[] | undefined;
  photos: { id: string; t: number; caption: string }[];
  onOpenPhoto: (photoId: string) => void;
}

export function TripMap({ outline, points, photos, onOpenPhoto }: TripMapProps) {
  const segments = useMemo(
    () =>
      points?.length ? getTrackSegments(points, MAX_DRAWN_POINT_COUNT) : decodeOutline(outline),
    [points, outline],
  );
  const markers = useMemo(
    () => [
      ...createEndpointMarkers(segments, 'Departure'),
      ...createEndpointMarkers(segments, 'Arrival'),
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
  return <TrackMap segments={segments} markers={markers} style={{ aspectRatio: 4 / 3 }} />;
}
