import type { Boat } from '@boat-logging/core/boats/boat';
import type { Invitation } from '@boat-logging/core/members/member';
import { useAccount } from '../../hooks/use-account';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { ExpandableRow } from '../../ui/expandable-row';
import { ListRow } from '../../ui/list-row';
import { deleteInvitation, inviteMember } from './actions';
import { InviteeBadge } from './member-badge';

export function InvitationRow({
  boat,
  invitation: { id, email },
}: {
  boat: Boat;
  invitation: Invitation;
}) {
  const account = useAccount();
  const row = {
    title: email,
    subtitle: 'Invited, waiting for an answer',
    leading: <InviteeBadge icon="email-outline" color="textMuted" />,
  };
  if (boat.ownerId !== account.userId) return <ListRow {...row} />;

  const actions = (
    <>
      <ConfirmActionButton
        label="Resend invitation"
        variant="secondary"
        confirmation={{
          title: 'Resend the invitation?',
          message: `${email} gets another email with a new code. The earlier code stops working.`,
          confirmLabel: 'Resend',
          isDestructive: false,
        }}
        runAction={() => inviteMember(account, boat.id, email)}
        successMessage="Invitation sent"
      />
      <ConfirmActionButton
        label="Withdraw invitation"
        variant="destructive"
        confirmation={{
          title: 'Withdraw the invitation?',
          message: `${email} won't be able to join ${boat.name} unless you invite them again.`,
          confirmLabel: 'Withdraw',
        }}
        runAction={() => deleteInvitation(account, id)}
        successMessage="Invitation withdrawn"
      />
    </>
  );
  return <ExpandableRow {...row} actions={actions} />;
}
