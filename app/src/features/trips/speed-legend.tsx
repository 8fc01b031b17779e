import { formatSpeed } from '@boat-logging/core/format/units';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { getSpeedBandColor, useColors } from '../../ui/theme';

export function SpeedLegend({ bandMinimumsKn }: { bandMinimumsKn: number[] }) {
  const colors = useColors();
  const { units } = useUser();
  return (
    <Row role="group" aria-label="Track colours by speed" gap="xs" style={styles.legend}>
      {bandMinimumsKn.map((minimumKn, speedBand) => {
        const { value, unit } = formatSpeed(minimumKn, units);
        const backgroundColor = getSpeedBandColor(colors, speedBand);
        return (
          <Row key={speedBand} gap="xs">
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="caption" color="textMuted">{`${value}+ ${unit}`}</Text>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', justifyContent: 'space-between' },
  swatch: { width: 16, height: 6, borderRadius: 3 },
});
