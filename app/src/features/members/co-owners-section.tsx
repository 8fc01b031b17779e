import type { Boat } from '@boat-logging/core/boats/boat';
import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { InvitationRow } from './invitation-row';
import { InviteeBadge } from './member-badge';
import { MemberRow } from './member-row';
import { observeInvitations, observeMembers } from './queries';

export function CoOwnersSection({ boat }: { boat: Boat }) {
  const isOwner = boat.ownerId === useAccount().userId;
  const members = useQuery(observeMembers, boat.id)?.filter(({ isActive }) => isActive);
  const invitations = useQuery(observeInvitations, boat.id);
  return (
    <Section title="Co-owners">
      {members?.map((member) => (
        <MemberRow key={member.userId} boat={boat} member={member} />
      ))}
      {invitations?.map((invitation) => (
        <InvitationRow key={invitation.id} boat={boat} invitation={invitation} />
      ))}
      {isOwner && (
        <ListRow
          title="Invite a co-owner"
          subtitle="Share the logbook and split the costs"
          leading={<InviteeBadge icon="plus" color="accent" />}
          onPress={() => router.push(`/boats/${boat.id}/invite`)}
        />
      )}
    </Section>
  );
}
