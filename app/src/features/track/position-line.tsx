import { formatCoordinates } from '@boat-logging/core/format/coordinates';
import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { useGazetteer } from '../places/use-gazetteer';
import { PanelText } from './panel-text';

export function PositionLine({ position }: { position: Coordinates | undefined }) {
  const gazetteer = useGazetteer();
  const place = position && gazetteer?.findNearestPlace(position);
  const placeLabel = place ? `Near ${place.name}` : 'Your position';
  return (
    <Row gap="md">
      <Icon name={position ? 'crosshairs-gps' : 'crosshairs'} color="onPanelAccent" />
      <Column isFlexible>
        <PanelText variant="heading" color="onPanel" numberOfLines={1}>
          {position ? placeLabel : 'No position yet'}
        </PanelText>
        <PanelText>
          {position ? formatCoordinates(position) : 'Tap Start and the log writes itself'}
        </PanelText>
      </Column>
    </Row>
  );
}
