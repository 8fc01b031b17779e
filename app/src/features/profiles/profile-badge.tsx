import { getProfileName, type Profile } from '@boat-logging/core/profiles/profile';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../ui/theme';
import { BoatProfile } from '../boats/boat-profile';
import { MemberBadge } from '../members/member-badge';

/** The user's boat, or their initial if they have none. */
export function ProfileBadge({ profile }: { profile: Profile }) {
  const colors = useColors();
  if (!profile.boat) return <MemberBadge name={getProfileName(profile)} />;
  return (
    <View style={[styles.badge, { backgroundColor: colors.panelBorder }]}>
      <BoatProfile type={profile.boat.type} width={34} isOnPanel />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
