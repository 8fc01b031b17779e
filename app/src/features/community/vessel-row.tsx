import { BOAT_TYPE_LABELS } from '@boat-logging/core/boats/boat-labels';
import { formatBearing } from '@boat-logging/core/format/coordinates';
import { formatDistance } from '@boat-logging/core/format/units';
import { getBearingDeg, getDistanceNm, type Coordinates } from '@boat-logging/core/geo/coordinates';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import type { Profile } from '@boat-logging/core/profiles/profile';
import { StyleSheet } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { BoatProfile } from '../boats/boat-profile';
import { describeLastSeen, getVesselName } from './vessel-labels';

const PICTURE_WIDTH = 48;

interface BoaterRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  profile: Profile;
  /** Follow the boater's name, as "Owner" does. */
  tags?: string[];
}

export function BoaterRow({ profile, tags = [], ...row }: BoaterRowProps) {
  const { boat, displayName } = profile;
  const details = boat ? [displayName || BOAT_TYPE_LABELS[boat.type], ...tags] : tags;
  return (
    <ListRow
      title={getVesselName(profile)}
      subtitle={details.join(' · ') || undefined}
      leading={
        <Column style={styles.picture}>
          {boat ? (
            <BoatProfile type={boat.type} width={PICTURE_WIDTH} />
          ) : (
            <Icon name="account-outline" size={32} />
          )}
        </Column>
      }
      {...row}
    />
  );
}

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
  picture: { width: PICTURE_WIDTH, alignItems: 'center' },
  range: { alignItems: 'flex-end' },
});
