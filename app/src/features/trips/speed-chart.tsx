import { layoutSpeedChart } from '@boat-logging/core/chart/speed-chart';
import { formatSpeed, joinMeasurement } from '@boat-logging/core/format/units';
import type { SpeedProfile } from '@boat-logging/core/track/speed-profile';
import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripTime, formatTripTimeRange } from '@boat-logging/core/trips/trip-labels';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useUser } from '../../hooks/use-account';
import { getSpeedBandColor, useColors } from '../../ui/theme';
import { ChartText } from '../maps/chart-text';
import { ScrubArea } from './scrub-area';
import { SPEED_CHART_HEIGHT, SpeedPanel } from './speed-panel';

const CURSOR_WIDTH = 3;

interface SpeedChartProps {
  trip: Trip;
  profile: SpeedProfile;
  cursorTime: number | null;
  onCursorTimeChange: (t: number | null) => void;
}

export function SpeedChart({ trip, profile, cursorTime, onCursorTimeChange }: SpeedChartProps) {
  const colors = useColors();
  const { units } = useUser();
  const [width, setWidth] = useState(0);
  const chart = useMemo(
    () => layoutSpeedChart({ trip, profile, width, height: SPEED_CHART_HEIGHT, units }),
    [trip, profile, width, units],
  );
  const times = formatTripTimeRange(trip);
  const formatSpeedText = (speedKn: number) => joinMeasurement(formatSpeed(speedKn, units));
  const status =
    cursorTime === null
      ? 'Drag to retrace the trip'
      : `${formatTripTime(cursorTime, trip)} · ${formatSpeedText(profile.getSpeedKn(cursorTime))}`;

  return (
    <SpeedPanel trip={trip} status={status}>
      <ScrubArea
        onScrub={(x) => onCursorTimeChange(chart.getTime(x))}
        onCancel={() => onCursorTimeChange(null)}
      >
        <View
          accessible
          role="img"
          aria-label={`Speed from ${times.from} to ${times.to}, up to ${formatSpeedText(trip.maxSogKn)}`}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <Svg width={width} height={SPEED_CHART_HEIGHT} fill="none">
            <Path d={chart.gridPath} stroke={colors.panelBorder} />
            {chart.barPaths.map((path, speedBand) => (
              <Path
                key={speedBand}
                d={path}
                stroke={getSpeedBandColor(colors, speedBand)}
                strokeWidth={chart.barWidth}
              />
            ))}
            {chart.labels.map((label, index) => (
              <ChartText key={index} label={label} color={colors.onPanelMuted} />
            ))}
            {cursorTime !== null && (
              <Path
                d={`M${chart.getX(cursorTime)} 0V${SPEED_CHART_HEIGHT}`}
                stroke={colors.signal}
                strokeWidth={CURSOR_WIDTH}
              />
            )}
          </Svg>
        </View>
      </ScrubArea>
    </SpeedPanel>
  );
}
