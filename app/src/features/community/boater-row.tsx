import { BOAT_TYPE_LABELS } from '@boat-logging/core/boats/boat-labels';
import type { Profile } from '@boat-logging/core/profiles/profile';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { BoatProfile } from '../boats/boat-profile';
import { getVesselName } from './vessel-labels';

const PICTURE_WIDTH = 48;

export interface BoaterRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  profile: Profile;
  /** Precede the boater's name, as "Group owner" does. */
  tags?: string[];
}

export function BoaterRow({ profile, tags = [], children, ...row }: BoaterRowProps) {
  const { boat, displayName } = profile;
  const details = boat ? [...tags, displayName || BOAT_TYPE_LABELS[boat.type]] : tags;
  return (
    <ListRow
      {...row}
      title={getVesselName(profile)}
      leading={
        <Column style={styles.picture}>
          {boat ? (
            <BoatProfile type={boat.type} width={PICTURE_WIDTH} />
          ) : (
            <Icon name="account-outline" size={32} />
          )}
        </Column>
      }
    >
      {details.length > 0 && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {details.join(' · ')}
        </Text>
      )}
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({ picture: { width: PICTURE_WIDTH, alignItems: 'center' } });
