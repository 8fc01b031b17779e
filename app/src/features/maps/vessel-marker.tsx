import type { Position } from '@boat-logging/core/positions/position';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MapMarker } from '../../services/tile-map';
import { useColors } from '../../ui/theme';
import { BOAT_SIZE, BoatIcon } from './markers';

/** Smaller than the user's own `BoatIcon`, so that a fleet stays apart and the user stands out. */
function VesselIcon({ cogDeg, isStale }: { cogDeg: number | null; isStale: boolean }) {
  const colors = useColors();
  const fill = isStale ? colors.controlBorder : colors.accent;
  const paint = { fill, stroke: colors.surface, strokeWidth: 1.5 };
  return (
    <Svg width={BOAT_SIZE} height={BOAT_SIZE} viewBox="-22 -22 44 44">
      {cogDeg === null || isStale ? (
        <Circle r={7} {...paint} />
      ) : (
        <Path
          d="M0-11L7.5 9L0 5L-7.5 9Z"
          strokeLinejoin="round"
          transform={`rotate(${cogDeg})`}
          {...paint}
        />
      )}
    </Svg>
  );
}

interface VesselMarkerOptions extends Pick<MapMarker, 'id' | 'onPress'> {
  name: string;
  position: Position;
  kind: 'own' | 'live' | 'stale';
}

export function createVesselMarker({ kind, ...marker }: VesselMarkerOptions): MapMarker {
  const { cogDeg } = marker.position;
  const icon =
    kind === 'own' ? (
      <BoatIcon cogDeg={cogDeg} color="signal" />
    ) : (
      <VesselIcon cogDeg={cogDeg} isStale={kind === 'stale'} />
    );
  return { ...marker, accessibilityLabel: `Position of ${marker.name}`, icon, size: BOAT_SIZE };
}
