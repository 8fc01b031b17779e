import { formatCoordinates } from '@boat-logging/core/format/coordinates';
import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useGazetteer } from '../places/use-gazetteer';

export function PositionLine({ position }: { position: Coordinates | undefined }) {
  const gazetteer = useGazetteer();
  const place = position && gazetteer?.findNearestPlace(position);
  return (
    <Row gap="md">
      <Icon name={position ? 'crosshairs-gps' : 'crosshairs'} color="onPanelAccent" />
      <Column isFlexible>
        <Text variant="heading" color="onPanel" numberOfLines={1}>
          {place ? `Near ${place.name}` : 'Ready when you are'}
        </Text>
        <Text variant="caption" color="onPanelMuted" style={{ fontVariant: ['tabular-nums'] }}>
          {position ? formatCoordinates(position) : 'Tap Start and put the phone away'}
        </Text>
      </Column>
    </Row>
  );
}
