import type { UserSettings } from '@boat-logging/core/accounts/user';
import { formatBearing, formatCoordinates } from '@boat-logging/core/format/coordinates';
import { formatElapsed } from '@boat-logging/core/format/time';
import { formatDistance, formatSpeed } from '@boat-logging/core/format/units';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { getRecorderReadout, type RecorderReadout } from '@boat-logging/core/track/recorder';
import type { Trip } from '@boat-logging/core/trips/trip';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { useNow } from '../../hooks/use-now';
import { IconLabel, type IconLabelProps } from '../../ui/icon-label';
import { Row } from '../../ui/layout';
import { NO_VALUE, Readout, ReadoutRow } from '../../ui/readout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import type { ActiveTrip } from './active-trip';

/** On a shorter screen, large figures leave no room for the map. */
const MIN_HEIGHT_FOR_LARGE_FIGURES = 700;

function describeStatus(
  { status, stillSince }: RecorderReadout,
  { autoStop }: UserSettings,
): IconLabelProps {
  if (status === 'acquiring')
    return { icon: 'crosshairs-question', text: 'Finding GPS', color: 'signal' };
  if (status === 'paused') return { icon: 'pause', text: 'Paused, no GPS', color: 'signal' };
  if (stillSince === null)
    return { icon: 'record-circle-outline', text: 'Logging', color: 'onPanelAccent' };
  return {
    icon: 'anchor',
    text: autoStop ? 'Still, Auto-Stop on' : 'Still',
    color: 'onPanelAccent',
  };
}

interface LiveReadoutsProps {
  trip: ActiveTrip;
  /** The earlier trip that `trip` has been added to. */
  mergeTarget?: Trip | null;
}

export function LiveReadouts({ trip, mergeTarget }: LiveReadoutsProps) {
  const user = useUser();
  const now = useNow(SECOND_MS);
  const size =
    useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_FIGURES ? 'figure' : 'figureLarge';
  const readout = getRecorderReadout(trip.state, now);
  const { sogKn, cogDeg, lastFix } = readout;
  const distanceNm = readout.distanceNm + (mergeTarget?.distanceNm ?? 0);
  const { startedAt } = mergeTarget ?? trip;
  const speed = sogKn === null ? { value: NO_VALUE } : formatSpeed(sogKn, user.units);
  return (
    <>
      <Row style={styles.status}>
        <IconLabel {...describeStatus(readout, user)} />
        {lastFix && (
          <Text variant="caption" color="onPanelMuted" style={styles.coordinates}>
            {formatCoordinates(lastFix)}
          </Text>
        )}
      </Row>
      <ReadoutRow>
        <Readout label="Speed" size={size} {...speed} />
        <Readout label="Distance" size={size} {...formatDistance(distanceNm, user.units)} />
      </ReadoutRow>
      <ReadoutRow>
        <Readout label="Course" value={cogDeg === null ? NO_VALUE : formatBearing(cogDeg)} />
        <Readout label="Elapsed" value={formatElapsed(now - startedAt)} />
      </ReadoutRow>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  coordinates: { fontVariant: ['tabular-nums'] },
});
