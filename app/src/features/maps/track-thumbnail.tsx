import { layoutGridChart } from '@boat-logging/core/chart/grid-chart';
import { decodeOutline } from '@boat-logging/core/track/outline';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { radius, useColors } from '../../ui/theme';
import { GridChartDrawing } from './grid-chart-drawing';

const SIZE = { width: 64, height: 64 };
const DOT_RADIUS = 3;

export function TrackThumbnail({ outline }: { outline: string }) {
  const colors = useColors();
  const { units } = useUser();
  const chart = useMemo(
    () => layoutGridChart({ segments: decodeOutline(outline), units, ...SIZE }),
    [outline, units],
  );
  return (
    <View style={[styles.frame, { backgroundColor: colors.accentSurface }]}>
      <GridChartDrawing chart={chart} trackWidth={2} {...SIZE} />
      {chart.end && (
        <View
          style={[
            styles.arrival,
            { left: chart.end.x, top: chart.end.y, backgroundColor: colors.text },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control, overflow: 'hidden' },
  arrival: {
    position: 'absolute',
    margin: -DOT_RADIUS,
    padding: DOT_RADIUS,
    borderRadius: DOT_RADIUS,
  },
});
