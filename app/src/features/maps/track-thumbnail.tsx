import { layoutGridChart } from '@boat-logging/core/chart/grid-chart';
import { decodeOutline } from '@boat-logging/core/track/outline';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { radius, useColors } from '../../ui/theme';
import { GridChartDrawing } from './grid-chart-drawing';

const SIZE = { width: 64, height: 64 };

export function TrackThumbnail({ outline }: { outline: string }) {
  const colors = useColors();
  const { units } = useUser();
  const chart = useMemo(
    () => layoutGridChart({ segments: decodeOutline(outline), units, ...SIZE }),
    [outline, units],
  );
  return (
    <View
      style={{ backgroundColor: colors.water, borderRadius: radius.control, overflow: 'hidden' }}
    >
      <GridChartDrawing chart={chart} trackWidth={2} {...SIZE} />
    </View>
  );
}
