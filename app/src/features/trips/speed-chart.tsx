import { layoutSpeedChart } from '@boat-logging/core/chart/speed-chart';
import { formatSpeed, joinMeasurement, UNIT_DEFINITIONS } from '@boat-logging/core/format/units';
import type { SpeedProfile } from '@boat-logging/core/track/speed-profile';
import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripTime, formatTripTimeRange } from '@boat-logging/core/trips/trip-labels';
import { useMemo, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useUser } from '../../hooks/use-account';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { getSpeedBandColor, maxFontScales, space, useColors } from '../../ui/theme';
import { ChartText } from '../maps/chart-text';
import { ScrubArea } from './scrub-area';

const HEIGHT = 76;
const CURSOR_WIDTH = 3;

/** Scales like the readouts around it, so that a drag never wraps a line and moves the chart. */
function Caption(props: ComponentProps<typeof Text>) {
  return (
    <Text
      variant="caption"
      color="onPanelMuted"
      maxFontSizeMultiplier={maxFontScales.figure}
      {...props}
    />
  );
}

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
    () => layoutSpeedChart({ trip, profile, width, height: HEIGHT, units }),
    [trip, profile, width, units],
  );
  const times = formatTripTimeRange(trip);
  const formatSpeedText = (speedKn: number) => joinMeasurement(formatSpeed(speedKn, units));

  return (
    <Column
      gap="xs"
      style={[styles.panel, { backgroundColor: colors.panel, borderColor: colors.panelBorder }]}
    >
      <Row style={styles.captions}>
        <Caption variant="label">{`Speed, ${UNIT_DEFINITIONS[units].speedUnit}`}</Caption>
        {cursorTime === null ? (
          <Caption>Drag to retrace the trip</Caption>
        ) : (
          <Caption color="onPanel">
            {`${formatTripTime(cursorTime, trip)} · ${formatSpeedText(profile.getSpeedKn(cursorTime))}`}
          </Caption>
        )}
      </Row>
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
          <Svg width={width} height={HEIGHT} fill="none">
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
                d={`M${chart.getX(cursorTime)} 0V${HEIGHT}`}
                stroke={colors.signal}
                strokeWidth={CURSOR_WIDTH}
              />
            )}
          </Svg>
        </View>
      </ScrubArea>
      <Row style={styles.captions}>
        <Caption>{times.from}</Caption>
        <Caption>{times.to}</Caption>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1 },
  captions: { justifyContent: 'space-between' },
});
