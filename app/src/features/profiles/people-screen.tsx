import type { Profile } from '@boat-logging/core/profiles/profile';
import { profileRoutes } from '@boat-logging/core/profiles/routes';
import { useServerQuery } from '../../hooks/use-server-query';
import { EmptyState } from '../../ui/empty-state';
import { QueryState } from '../../ui/query-state';
import { ScrollScreen } from '../../ui/screen';
import { PeopleSection } from './people-section';

function PeopleList({ followed, suggested }: Record<'followed' | 'suggested', Profile[]>) {
  if (followed.length === 0 && suggested.length === 0) {
    return (
      <EmptyState
        icon="binoculars"
        title="No one to follow yet"
        message="Join a group or look in Nearby. You can follow any public boat."
      />
    );
  }
  return (
    <>
      <PeopleSection title="People to follow" profiles={suggested} isFollowed={false} />
      <PeopleSection title="Following" profiles={followed} isFollowed />
    </>
  );
}

export function PeopleScreen() {
  const query = useServerQuery(profileRoutes.getFollows, {});
  return (
    <ScrollScreen title="People" parentPath="/community">
      <QueryState query={query}>{(people) => <PeopleList {...people} />}</QueryState>
    </ScrollScreen>
  );
}
