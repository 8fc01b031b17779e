import { getProfileName, type Profile } from '@boat-logging/core/profiles/profile';
import { Badge } from '../../ui/badge';
import { BoatProfile } from '../boats/boat-profile';
import { MemberBadge } from '../members/member-badge';

/** The user's boat, or their initial if they have none. */
export function ProfileBadge({ profile }: { profile: Profile }) {
  if (!profile.boat) return <MemberBadge name={getProfileName(profile)} />;
  return (
    <Badge>
      <BoatProfile type={profile.boat.type} width={34} isOnPanel />
    </Badge>
  );
}
