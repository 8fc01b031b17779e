import type { Boat } from '@boat-logging/core/boats/boat';
import { router } from 'expo-router';
import { useAccount, useUser } from '../../hooks/use-account';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { ExpandableRow } from '../../ui/expandable-row';
import { ListRow } from '../../ui/list-row';
import { removeMember, transferOwnership } from './actions';
import { MemberBadge } from './member-badge';
import type { BoatMember } from './queries';

interface MemberRowProps {
  boat: Boat;
  member: BoatMember;
}

function OwnerActions({ boat, member: { userId, name } }: MemberRowProps) {
  const account = useAccount();
  return (
    <>
      <ConfirmActionButton
        label="Hand over ownership"
        variant="secondary"
        confirmation={{
          title: `Make ${name} the owner?`,
          message: `Only ${name} will be able to invite and remove co-owners, hand ${boat.name} back or delete it. You stay on as a co-owner.`,
          confirmLabel: 'Hand over',
        }}
        runAction={() => transferOwnership(account, boat.id, userId)}
        successMessage="Ownership handed over"
      />
      <ConfirmActionButton
        label="Remove from boat"
        variant="destructive"
        confirmation={{
          title: `Remove ${name}?`,
          message: `${name} will no longer see ${boat.name}, its trips or its costs. The trips they logged stay with the boat, and their balance stays in the ledger.`,
          confirmLabel: 'Remove',
        }}
        runAction={() => removeMember(account, boat.id, userId)}
        successMessage="Co-owner removed"
      />
    </>
  );
}

export function MemberRow({ boat, member }: MemberRowProps) {
  const user = useUser();
  const role = member.isOwner ? 'Owner' : 'Co-owner';
  const row = { title: member.name, subtitle: role, leading: <MemberBadge name={member.name} /> };
  if (member.isSelf && user.displayName === '') {
    return (
      <ListRow
        title="You"
        subtitle={`${role} · Add your name`}
        leading={<MemberBadge name="You" />}
        onPress={() => router.push('/display-name')}
      />
    );
  }
  if (member.isSelf) return <ListRow {...row} subtitle={`${role} · You`} />;
  if (boat.ownerId !== user.id) return <ListRow {...row} />;
  return <ExpandableRow {...row} actions={<OwnerActions boat={boat} member={member} />} />;
}
