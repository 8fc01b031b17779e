import { profileRoutes } from '@boat-logging/core/profiles/routes';
import { useServerQuery } from '../../hooks/use-server-query';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { BoatProfile } from '../boats/boat-profile';
import { PeopleSection } from '../profiles/people-section';
import { FeedToolbar } from './feed-toolbar';
import { PostList } from './post-list';
import { useFeed } from './use-posts';

function EmptyFeed() {
  const suggested = useServerQuery(profileRoutes.getFollows, {}).data?.suggested ?? [];
  return (
    <Column style={{ flexGrow: 1 }}>
      <EmptyState
        illustration={
          <Row style={{ alignItems: 'flex-end' }}>
            <BoatProfile type="kayak" width={64} />
            <BoatProfile type="sail" width={96} />
            <BoatProfile type="power" width={64} />
          </Row>
        }
        title="No posts yet"
        message="Follow other boaters or join a group, and their news and photos appear here."
      />
      <PeopleSection title="People to follow" profiles={suggested} isFollowed={false} />
    </Column>
  );
}

export function FeedView() {
  const query = useFeed();
  return (
    <>
      <FeedToolbar />
      <PostList query={query} ListEmptyComponent={EmptyFeed} />
    </>
  );
}
