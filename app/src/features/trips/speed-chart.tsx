import { createPathData } from '@boat-logging/core/chart/geometry';
import { formatTimeRange } from '@boat-logging/core/format/time';
import { formatSpeed, joinMeasurement } from '@boat-logging/core/format/units';
import { getSpeedSeriesKn } from '@boat-logging/core/track/speed-series';
import type { TrackPoint } from '@boat-logging/core/track/types';
import type { Trip } from '@boat-logging/core/trips/trip';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useUser } from '../../hooks/use-account';
import { Column, Row } from '../../ui/layout';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const BUCKET_COUNT = 90;
const HEIGHT = 96;
const STROKE_WIDTH = 2;

export function SpeedChart({ trip, points }: { trip: Trip; points: TrackPoint[] }) {
  const colors = useColors();
  const { units } = useUser();
  const [width, setWidth] = useState(0);
  const speedsKn = useMemo(() => getSpeedSeriesKn(points, trip, BUCKET_COUNT), [points, trip]);

  const getY = (speedKn: number) => HEIGHT - (speedKn / trip.maxSogKn) * (HEIGHT - STROKE_WIDTH);
  const linePath = createPathData([
    speedsKn.map((speedKn, index) => ({
      x: (index / (BUCKET_COUNT - 1)) * width,
      y: getY(speedKn),
    })),
  ]);
  const topSpeed = joinMeasurement(formatSpeed(trip.maxSogKn, units));
  const times = formatTimeRange(trip.startedAt, trip.endedAt, trip.timezone);

  return (
    <Section title="Speed">
      <SectionBody>
        <Column
          accessible
          role="img"
          aria-label={`Speed from ${times.from} to ${times.to}, up to ${topSpeed}`}
          gap="xs"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <Text variant="caption" color="textMuted">
            {topSpeed}
          </Text>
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
          </Svg>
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
    </Section>
  );
}

const styles = StyleSheet.create({ axis: { justifyContent: 'space-between' } });
