import { getProfileName, type Profile } from '@boat-logging/core/profiles/profile';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ProfileBadge } from './profile-badge';

/** A user's badge and name, which open their profile. It fills the free width of its row. */
export function ProfileLink({ profile, caption }: { profile: Profile; caption?: string }) {
  const name = getProfileName(profile);
  return (
    <Touchable
      label={caption === undefined ? name : `${name}, ${caption}`}
      onPress={() => router.navigate(`/profiles/${profile.id}`)}
      style={styles.link}
    >
      <ProfileBadge profile={profile} />
      <Column isFlexible>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        {caption !== undefined && (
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
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
  },
});
