import { UNIT_DEFINITIONS } from '@boat-logging/core/format/units';
import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripTimeRange } from '@boat-logging/core/trips/trip-labels';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { useObservable } from '../../hooks/use-observable';
import { useServices } from '../../hooks/use-runtime';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { maxFontScales, space, useColors } from '../../ui/theme';

export const SPEED_CHART_HEIGHT = 76;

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

interface SpeedPanelProps {
  trip: Trip;
  status: string;
  children: ReactNode;
}

/** The captions around the speed chart. */
export function SpeedPanel({ trip, status, children }: SpeedPanelProps) {
  const colors = useColors();
  const { speedUnit } = UNIT_DEFINITIONS[useUser().units];
  const times = formatTripTimeRange(trip);
  return (
    <Column
      gap="xs"
      style={[styles.panel, { backgroundColor: colors.panel, borderColor: colors.panelBorder }]}
    >
      <Row style={styles.captions}>
        <Caption variant="label">{`Speed, ${speedUnit}`}</Caption>
        <Caption color="onPanel">{status}</Caption>
      </Row>
      <View style={styles.chart}>{children}</View>
      <Row style={styles.captions}>
        <Caption>{times.from}</Caption>
        <Caption>{times.to}</Caption>
      </Row>
    </Column>
  );
}

/** Reserves the chart's height until the points are read or downloaded. */
export function PendingSpeedPanel({ trip }: { trip: Trip }) {
  const isOffline = useObservable(useServices().network.isOnline$) === false;
  return (
    <SpeedPanel trip={trip} status="Loading the track">
      {isOffline && (
        <Caption isCentered>A trip from another phone needs a signal the first time.</Caption>
      )}
    </SpeedPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1 },
  captions: { justifyContent: 'space-between' },
  chart: { height: SPEED_CHART_HEIGHT, justifyContent: 'center' },
});
