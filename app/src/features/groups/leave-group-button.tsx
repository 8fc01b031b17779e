import type { Group } from '@boat-logging/core/groups/group';
import { useNavigation } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { navigateBack } from '../../ui/navigate-back';
import { removeGroupMember } from './actions';

function describeLeaving({ ownerId, memberCount }: Group, userId: string): string {
  if (memberCount === 1) {
    return 'You are its only member, so the group is deleted with its chat and posts.';
  }
  const effect = 'The group stops seeing your boat, and you lose its map, chat and posts.';
  return ownerId === userId ? `${effect} Its longest-standing member becomes the owner.` : effect;
}

export function LeaveGroupButton({ group }: { group: Group }) {
  const account = useAccount();
  const navigation = useNavigation();
  return (
    <ConfirmActionButton
      label="Leave group"
      variant="destructive"
      confirmation={{
        title: `Leave ${group.name}?`,
        message: describeLeaving(group, account.userId),
        confirmLabel: 'Leave',
      }}
      runAction={async () => {
        await removeGroupMember(account, group.id, account.userId);
        if (navigation.isFocused()) navigateBack('/community');
      }}
      successMessage="You left the group"
    />
  );
}
