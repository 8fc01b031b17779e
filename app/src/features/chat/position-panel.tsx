import { formatCoordinates } from '@boat-logging/core/format/coordinates';
import { formatTime } from '@boat-logging/core/format/time';
import type { Position } from '@boat-logging/core/positions/position';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/use-runtime';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';

/** A position in figures large enough to read out over the radio. */
export function PositionPanel({ position }: { position: Position | null }) {
  const colors = useColors();
  const timeZone = useServices().clock.getTimeZone();
  return (
    <Column style={[styles.panel, { backgroundColor: colors.panel }]}>
      <Text variant="label" color="onPanelMuted">
        {position ? `Position at ${formatTime(position.updatedAt, timeZone)}` : 'Position'}
      </Text>
      <Text variant="figureSmall" color="onPanel">
        {position ? formatCoordinates(position) : 'No position yet'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
