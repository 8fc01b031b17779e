import { createPathData } from '@boat-logging/core/chart/geometry';
import { formatDate, formatTime, formatTimeRange } from '@boat-logging/core/format/time';
import { formatSpeed, joinMeasurement } from '@boat-logging/core/format/units';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { getLocalDate } from '@boat-logging/core/time/time-zone';
import type { SpeedProfile } from '@boat-logging/core/track/speed-profile';
import type { Trip } from '@boat-logging/core/trips/trip';
import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useUser } from '../../hooks/use-account';
import { Column, Row } from '../../ui/layout';
import { SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { ScrubArea } from './scrub-area';
import { SpeedLegend } from './speed-legend';

const HEIGHT = 64;
const STROKE_WIDTH = 2;

interface SpeedChartProps {
  trip: Trip;
  profile: SpeedProfile;
  cursorTime: number | null;
  onCursorTimeChange: (t: number | null) => void;
}

function formatCursorTime(t: number, { startedAt, endedAt, timezone }: Trip): string {
  const time = formatTime(t, timezone);
  return endedAt - startedAt < DAY_MS ? time : `${formatDate(getLocalDate(t, timezone))}, ${time}`;
}

export function SpeedChart({ trip, profile, cursorTime, onCursorTimeChange }: SpeedChartProps) {
  const colors = useColors();
  const { units } = useUser();
  const [width, setWidth] = useState(0);

  const durationMs = trip.endedAt - trip.startedAt;
  const getTime = (x: number) => trip.startedAt + Math.round(clamp(x / width, 0, 1) * durationMs);
  const getX = (t: number) => ((t - trip.startedAt) / durationMs) * width;
  const getY = (speedKn: number) => HEIGHT - (speedKn / trip.maxSogKn) * (HEIGHT - STROKE_WIDTH);
  const linePath = createPathData([
    profile.speedsKn.map((speedKn, index) => ({
      x: (index / (profile.speedsKn.length - 1)) * width,
      y: getY(speedKn),
    })),
  ]);
  const formatSpeedText = (speedKn: number) => joinMeasurement(formatSpeed(speedKn, units));
  const topSpeed = formatSpeedText(trip.maxSogKn);
  const times = formatTimeRange(trip.startedAt, trip.endedAt, trip.timezone);

  return (
    <SectionBody>
      <SpeedLegend bandMinimumsKn={profile.bandMinimumsKn} />
      <Column gap="xs" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Row style={styles.axis}>
          <Text variant="caption" color="textMuted">
            {topSpeed}
          </Text>
          {cursorTime === null ? (
            <Text variant="caption" color="textMuted">
              Drag to retrace the trip
            </Text>
          ) : (
            <Text variant="caption">
              {`${formatCursorTime(cursorTime, trip)} · ${formatSpeedText(profile.getSpeedKn(cursorTime))}`}
            </Text>
          )}
        </Row>
        <ScrubArea
          onScrub={(x) => onCursorTimeChange(getTime(x))}
          onCancel={() => onCursorTimeChange(null)}
        >
          <View
            accessible
            role="img"
            aria-label={`Speed from ${times.from} to ${times.to}, up to ${topSpeed}`}
          >
            <Svg width={width} height={HEIGHT} fill="none">
              <Path d={`${linePath}V${HEIGHT}H0Z`} fill={colors.accentSurface} />
              <Path
                d={`M0 ${STROKE_WIDTH}H${width}M0 ${HEIGHT / 2}H${width}M0 ${HEIGHT}H${width}`}
                stroke={colors.border}
              />
              <Path
                d={linePath}
                stroke={colors.accent}
                strokeWidth={STROKE_WIDTH}
                strokeLinejoin="round"
              />
              {cursorTime !== null && (
                <Path
                  d={`M${getX(cursorTime)} 0V${HEIGHT}`}
                  stroke={colors.signal}
                  strokeWidth={STROKE_WIDTH}
                />
              )}
            </Svg>
          </View>
        </ScrubArea>
        <Row style={styles.axis}>
          <Text variant="caption" color="textMuted">
            {times.from}
          </Text>
          <Text variant="caption" color="textMuted">
            {times.to}
          </Text>
        </Row>
      </Column>
    </SectionBody>
  );
}

const styles = StyleSheet.create({ axis: { flexWrap: 'wrap', justifyContent: 'space-between' } });
