import { formatBearing } from '@boat-logging/core/format/coordinates';
import { formatDistance } from '@boat-logging/core/format/units';
import { getBearingDeg, getDistanceNm, type Coordinates } from '@boat-logging/core/geo/coordinates';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import { StyleSheet } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BoaterRow, type BoaterRowProps } from './boater-row';
import { describeLastSeen } from './vessel-labels';

interface VesselRowProps extends Pick<BoaterRowProps, 'tags' | 'isExpanded' | 'onPress'> {
  vessel: Vessel;
  /** Distance and bearing are measured from here. */
  origin?: Coordinates;
  now: number;
}

export function VesselRow({ vessel, origin, now, ...row }: VesselRowProps) {
  const { units } = useUser();
  const { position } = vessel;
  const lastSeen = describeLastSeen(position, now, units);
  const range = origin &&
    position && {
      distance: formatDistance(getDistanceNm(origin, position), units),
      bearing: formatBearing(getBearingDeg(origin, position)),
    };
  return (
    <BoaterRow
      {...row}
      profile={vessel}
      trailing={
        range && (
          <Column style={styles.range}>
            <Text variant="figureSmall">
              {range.distance.value}
              <Text variant="caption" color="textMuted">{` ${range.distance.unit}`}</Text>
            </Text>
            <Text variant="caption" color="textMuted">
              {range.bearing} T
            </Text>
          </Column>
        )
      }
    >
      <Text variant="caption" color="textMuted">
        {lastSeen}
      </Text>
    </BoaterRow>
  );
}

const styles = StyleSheet.create({
  range: { alignItems: 'flex-end' },
});
