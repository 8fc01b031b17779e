import { formatBearing } from '@boat-logging/core/format/coordinates';
import { formatDistance } from '@boat-logging/core/format/units';
import { getBearingDeg, getDistanceNm } from '@boat-logging/core/geo/coordinates';
import type { Position } from '@boat-logging/core/positions/position';
import { useUser } from '../../hooks/use-account';
import { Icon } from '../../ui/icon';
import { NO_VALUE, Readout, ReadoutRow } from '../../ui/readout';
import { Sheet } from '../../ui/sheet';
import { useOwnPosition } from '../community/use-own-position';
import { createBoatMarker } from '../maps/markers';
import { TrackMap } from '../maps/track-map';
import { PositionPanel } from './position-panel';

const MARKER_SIZE = 32;

interface PositionSheetProps {
  title: string;
  position: Position;
  onClose: () => void;
}

/** Where a request for assistance came from, with its distance and bearing from this phone. */
export function PositionSheet({ title, position, onClose }: PositionSheetProps) {
  const { units } = useUser();
  const ownPosition = useOwnPosition();
  const distance = ownPosition
    ? formatDistance(getDistanceNm(ownPosition, position), units)
    : { value: NO_VALUE };
  const bearing = ownPosition ? formatBearing(getBearingDeg(ownPosition, position)) : NO_VALUE;
  const marker = {
    id: 'assist',
    accessibilityLabel: title,
    position,
    size: MARKER_SIZE,
    icon: <Icon name="lifebuoy" color="alert" size={MARKER_SIZE} />,
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <TrackMap
        style={{ height: 280 }}
        segments={ownPosition ? [{ isGap: true, coordinates: [ownPosition, position] }] : []}
        markers={ownPosition ? [createBoatMarker(ownPosition, null), marker] : [marker]}
      />
      <PositionPanel position={position} />
      <ReadoutRow>
        <Readout label="From you" {...distance} />
        <Readout label="True bearing" value={bearing} />
      </ReadoutRow>
    </Sheet>
  );
}
