import { getProfileName, type Profile } from '@boat-logging/core/profiles/profile';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { space, TOUCH_TARGET, useColors } from '../../ui/theme';
import { FollowButton } from './follow-button';
import { ProfileLink } from './profile-link';

interface PeopleSectionProps {
  title: string;
  profiles: Profile[];
  isFollowed: boolean;
}

export function PeopleSection({ title, profiles, isFollowed }: PeopleSectionProps) {
  const colors = useColors();
  if (profiles.length === 0) return null;
  return (
    <Section title={title}>
      <View role="list">
        {profiles.map((profile) => (
          <Row
            key={profile.id}
            role="listitem"
            aria-label={getProfileName(profile)}
            isWrapping
            gap="sm"
            style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.border }]}
          >
            <ProfileLink profile={profile} />
            <FollowButton
              userId={profile.id}
              isFollowed={isFollowed}
              variant="secondary"
              style={styles.button}
            />
          </Row>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  button: { minWidth: 96, minHeight: TOUCH_TARGET },
});
