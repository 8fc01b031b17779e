import type { Boat } from '@boat-logging/core/boats/boat';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { Banner } from '../../ui/banner';
import { inviteMember } from './actions';
import {
  deleteUnsentInvitation,
  observeUnsentInvitations,
  type UnsentInvitation,
} from './unsent-invitations';

function UnsentInvitationBanner({
  boatId,
  invitation: { email, error },
}: {
  boatId: string;
  invitation: UnsentInvitation;
}) {
  const account = useAccount();
  const [discardInvitation] = useAction(() => deleteUnsentInvitation(account, boatId, email));
  const [sendInvitation, isSending] = useAction(async () => {
    await inviteMember(account, boatId, email);
    account.services.showToast({ kind: 'success', message: 'Invitation sent' });
  });

  if (isSending) return <Banner icon="email-fast-outline" title={`Inviting ${email}`} />;
  return (
    <Banner
      isAlert
      icon="email-alert-outline"
      title={email}
      message={error === null ? 'Not invited yet' : `Not invited yet. ${error}`}
      actions={[
        { label: 'Send invitation', onPress: sendInvitation },
        { label: "Don't invite", onPress: discardInvitation },
      ]}
    />
  );
}

export function UnsentInvitationBanners({ boat }: { boat: Boat }) {
  const invitations = useQuery(observeUnsentInvitations, boat.id);
  return invitations?.map((invitation) => (
    <UnsentInvitationBanner key={invitation.email} boatId={boat.id} invitation={invitation} />
  ));
}
