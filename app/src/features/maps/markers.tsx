import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import type { TrackSegment } from '@boat-logging/core/track/types';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MapMarker } from '../../services/tile-map';
import { Icon } from '../../ui/icon';
import { useColors, type ColorName } from '../../ui/theme';

const ENDPOINT_SIZE = 18;
export const BOAT_SIZE = 44;
/** One element for every position, since Android redraws a marker whose icon changes. */
const CURSOR_ICON = <CursorIcon />;

function EndpointIcon({ isStart }: { isStart: boolean }) {
  const colors = useColors();
  return (
    <Svg width={ENDPOINT_SIZE} height={ENDPOINT_SIZE} viewBox="-9 -9 18 18">
      <Circle
        r={isStart ? 6 : 7}
        strokeWidth={3}
        fill={isStart ? colors.surface : colors.text}
        stroke={isStart ? colors.accent : colors.surface}
      />
    </Svg>
  );
}

function CursorIcon() {
  const colors = useColors();
  return (
    <Svg width={ENDPOINT_SIZE} height={ENDPOINT_SIZE} viewBox="-9 -9 18 18">
      <Circle r={7.5} strokeWidth={2} fill={colors.signal} stroke={colors.panel} />
    </Svg>
  );
}

export function BoatIcon({ cogDeg, color }: { cogDeg: number | null; color: ColorName }) {
  const colors = useColors();
  const paint = { fill: colors[color], stroke: colors.panel, strokeWidth: 2 };
  return (
    <Svg width={BOAT_SIZE} height={BOAT_SIZE} viewBox="-22 -22 44 44">
      <Circle r={20} fill={colors[color]} opacity={0.18} />
      {cogDeg === null ? (
        <Circle r={7} {...paint} />
      ) : (
        <Path
          d="M0-13L9 10L0 5L-9 10Z"
          strokeLinejoin="round"
          transform={`rotate(${cogDeg})`}
          {...paint}
        />
      )}
    </Svg>
  );
}

/** Empty for a track without points. */
export function createEndpointMarkers(
  segments: TrackSegment[],
  endpoint: 'Departure' | 'Arrival',
): MapMarker[] {
  const isStart = endpoint === 'Departure';
  const index = isStart ? 0 : -1;
  const position = segments.at(index)?.coordinates.at(index);
  if (!position) return [];
  const icon = <EndpointIcon isStart={isStart} />;
  return [{ id: endpoint, accessibilityLabel: endpoint, position, icon, size: ENDPOINT_SIZE }];
}

export function createTripEndMarkers(segments: TrackSegment[]): MapMarker[] {
  return [
    ...createEndpointMarkers(segments, 'Departure'),
    ...createEndpointMarkers(segments, 'Arrival'),
  ];
}

export function createBoatMarker(position: Coordinates, cogDeg: number | null): MapMarker {
  const icon = <BoatIcon cogDeg={cogDeg} color="signal" />;
  return { id: 'boat', accessibilityLabel: 'Your position', position, icon, size: BOAT_SIZE };
}

export function createCursorMarker(position: Coordinates): MapMarker {
  return {
    id: 'cursor',
    accessibilityLabel: 'Selected position',
    position,
    icon: CURSOR_ICON,
    size: ENDPOINT_SIZE,
  };
}

export function createHomePortMarker(position: Coordinates): MapMarker {
  const icon = <Icon name="anchor" color="accent" size={ENDPOINT_SIZE} />;
  return { id: 'homePort', accessibilityLabel: 'Home port', position, icon, size: ENDPOINT_SIZE };
}
