import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import { isPositionStale } from '@boat-logging/core/nearby/nearby';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import type { TrackSegment } from '@boat-logging/core/track/types';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import type { MapMarker } from '../../services/tile-map';
import { openDirectChat } from '../chat/open-chat';
import { createBoatMarker } from '../maps/markers';
import { TrackMap } from '../maps/track-map';
import { createVesselMarker } from '../maps/vessel-marker';
import { getVesselName } from './vessel-labels';

const NO_SEGMENTS: TrackSegment[] = [];
/** Leaves the first rows of the list in view on a small phone. */
const WINDOW_HEIGHT_FRACTION = 0.4;

function createMarkers(vessel: Vessel, userId: string, now: number): MapMarker[] {
  const { id, position } = vessel;
  if (!position) return [];
  const marker = { id, position, name: getVesselName(vessel) };
  if (id === userId) return [createVesselMarker({ ...marker, kind: 'own' })];
  const kind = isPositionStale(position, now) ? 'stale' : 'live';
  return [createVesselMarker({ ...marker, kind, onPress: () => openDirectChat(vessel) })];
}

interface VesselMapProps {
  vessels: Vessel[];
  /** Marks the user's position when `vessels` does not include it. */
  ownPosition?: Coordinates;
  now: number;
}

export function VesselMap({ vessels, ownPosition, now }: VesselMapProps) {
  const { userId } = useAccount();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const hasOwnMarker = vessels.some(({ id, position }) => id === userId && position);
  const markers = useMemo(
    () => [
      ...(ownPosition && !hasOwnMarker ? [createBoatMarker(ownPosition, null)] : []),
      ...vessels.flatMap((vessel) => createMarkers(vessel, userId, now)),
    ],
    [vessels, ownPosition, hasOwnMarker, userId, now],
  );
  return <TrackMap segments={NO_SEGMENTS} markers={markers} style={{ height }} />;
}
