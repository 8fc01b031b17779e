import { getProfileName, type Profile } from '@boat-logging/core/profiles/profile';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ProfileBadge } from './profile-badge';

interface ProfileLinkProps {
  profile: Profile;
  /** Follow the boat's name in the caption. */
  details?: string[];
}

/** A user's badge and name, which open their profile. It fills the free width of its row. */
export function ProfileLink({ profile, details = [] }: ProfileLinkProps) {
  // Without a display name, the name already includes the boat's.
  const caption = compact([profile.displayName && profile.boat?.name, ...details]).join(' · ');
  return (
    <Touchable onPress={() => router.navigate(`/profiles/${profile.id}`)} style={styles.link}>
      <ProfileBadge profile={profile} />
      <Column isFlexible>
        <Text variant="strong" numberOfLines={2}>
          {getProfileName(profile)}
        </Text>
        {caption !== '' && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
  },
});
