import { formatCoordinates } from '@boat-logging/core/format/coordinates';
import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useGazetteer } from '../places/use-gazetteer';

export function PositionLine({ position }: { position: Coordinates | undefined }) {
  const gazetteer = useGazetteer();
  const place = position && gazetteer?.findNearestPlace(position);
  const placeLabel = place ? `Near ${place.name}` : 'Your position';
  return (
    <Row gap="md" padding="lg" style={{ paddingBottom: 0 }}>
      <Icon name={position ? 'crosshairs-gps' : 'crosshairs'} color="onPanelAccent" />
      <Column isFlexible>
        <Text variant="heading" color="onPanel" numberOfLines={1}>
          {position ? placeLabel : 'No position yet'}
        </Text>
        <Text variant="caption" color="onPanelMuted" style={{ fontVariant: ['tabular-nums'] }}>
          {position ? formatCoordinates(position) : 'Tap Start and the log writes itself'}
        </Text>
      </Column>
    </Row>
  );
}
