import { isPostEmpty } from '@boat-logging/core/feed/post';
import { profileRoutes } from '@boat-logging/core/profiles/routes';
import { router } from 'expo-router';
import { useQuery } from '../../hooks/use-observable';
import { useServerQuery } from '../../hooks/use-server-query';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ConnectionBanner } from '../community/connection-banner';
import { FlotillaPicture } from '../community/flotilla-picture';
import { PeopleSection } from '../profiles/people-section';
import { observeDraft } from './drafts';
import { PostList } from './post-list';
import { useFeed } from './use-posts';

const openPostForm = () => router.push('/posts/new');

function DraftRow() {
  const draft = useQuery(observeDraft);
  if (!draft || isPostEmpty(draft)) return null;
  return <ListRow title="Finish your draft" icon="pencil-outline" onPress={openPostForm} />;
}

function EmptyFeed() {
  const suggested = useServerQuery(profileRoutes.getFollows, {}).data?.suggested ?? [];
  return (
    <Column style={{ flexGrow: 1 }}>
      <EmptyState
        illustration={<FlotillaPicture />}
        title="No posts yet"
        message="Follow other boaters or join a group, and their news and photos appear here."
        action={{ label: 'Write a post', onPress: openPostForm }}
      />
      <PeopleSection title="People to follow" profiles={suggested} isFollowed={false} />
    </Column>
  );
}

export function FeedView() {
  const query = useFeed();
  return (
    <PostList
      query={query}
      ListHeaderComponent={
        <>
          <ConnectionBanner subject="posts" />
          <DraftRow />
        </>
      }
      ListEmptyComponent={EmptyFeed}
    />
  );
}
