import { profileRoutes, type ProfileDetail } from '@boat-logging/core/profiles/routes';
import { useLocalSearchParams } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../hooks/use-account';
import { useServerQuery } from '../../hooks/use-server-query';
import { Column } from '../../ui/layout';
import { QueryState } from '../../ui/query-state';
import { Screen, ScreenScrollView } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { Text } from '../../ui/text';
import { PostList } from '../feed/post-list';
import { useAuthorPosts } from '../feed/use-posts';
import { useFlags } from '../flags/use-flags';
import { ProfileSummary } from './profile-summary';

function describeEmptyList(detail: ProfileDetail, viewerId: string) {
  if (detail.isBlocked) return 'You have blocked this boater, so their posts are hidden.';
  if (detail.isFollowed || detail.profile.id === viewerId) return 'No posts yet.';
  return detail.canFollow ? 'Follow to see their posts.' : 'Their posts are private.';
}

function ProfileWithPosts({ detail }: { detail: ProfileDetail }) {
  const { userId } = useAccount();
  const insets = useSafeAreaInsets();
  const query = useAuthorPosts(detail.profile.id);
  return (
    <PostList
      query={query}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <>
          <ProfileSummary detail={detail} />
          <SectionHeader title="Posts" />
        </>
      }
      ListEmptyComponent={
        <Column padding="xl">
          <Text color="textMuted" isCentered>
            {describeEmptyList(detail, userId)}
          </Text>
        </Column>
      }
    />
  );
}

export function ProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { feedEnabled } = useFlags();
  const query = useServerQuery(profileRoutes.getProfile, { params: { id } });
  return (
    <Screen title="Profile" parentPath="/community">
      <QueryState query={query}>
        {(detail) =>
          feedEnabled ? (
            <ProfileWithPosts detail={detail} />
          ) : (
            <ScreenScrollView>
              <ProfileSummary detail={detail} />
            </ScreenScrollView>
          )
        }
      </QueryState>
    </Screen>
  );
}
